import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '../theme/metrics';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  readonly label: string;
  readonly query: string;
  readonly onChange: (query: string) => void;
  readonly autoFocus?: boolean;
}

export function SearchField({ label, query, onChange, autoFocus }: SearchFieldProps): JSX.Element {
  return (
    <View>
      <TextField
        label={label}
        isLabelHidden
        placeholder={label}
        value={query}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      <View style={[styles.overlay, styles.searchIcon]}>
        <Search size={18} color={colors.textSecondary} />
      </View>
      {query !== '' && (
        <View style={[styles.overlay, styles.clearButton]}>
          <IconButton icon={X} label="Clear search" color="textSecondary" onPress={() => onChange('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingLeft: 40, paddingRight: MIN_TOUCH_SIZE },
  overlay: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  searchIcon: { left: spacing.md, pointerEvents: 'none' },
  clearButton: { right: 0 },
});
