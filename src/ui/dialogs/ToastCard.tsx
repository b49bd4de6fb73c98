import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { JSX } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { TextButton } from '../components/TextButton';
import { colors } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';
import { radius, SCREEN_PADDING, spacing } from '../theme/metrics';

/** Clears the footer, so that a toast does not cover a screen's main action. A tap on the message closes it. */
const BOTTOM_OFFSET = 88;

export interface ToastContent {
  readonly message: string;
  readonly isError?: boolean;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

export function ToastCard({
  message,
  isError,
  action,
  onClose,
}: ToastContent & { readonly onClose: () => void }): JSX.Element {
  const width = useWindowDimensions().width - 2 * SCREEN_PADDING;
  const insets = useSafeAreaInsets();
  // The library wraps a toast in React Native's SafeAreaView, which pads only on iOS.
  const bottomInset = Platform.OS === 'android' ? insets.bottom : 0;
  const marginBottom = BOTTOM_OFFSET + bottomInset + useKeyboardState((keyboard) => keyboard.height);
  const Icon = isError ? CircleAlert : CircleCheck;

  function runAction(): void {
    onClose();
    action?.onPress();
  }

  return (
    <View role="alert" style={[styles.card, { width, marginBottom }, isError && styles.errorCard]}>
      <Icon size={20} color={isError ? colors.dangerText : colors.success} />
      <AppText
        variant="label"
        numberOfLines={4}
        onPress={onClose}
        role="none"
        style={[layoutStyles.fill, styles.message]}
      >
        {message}
      </AppText>
      {action && <TextButton label={action.label} onPress={runAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surfaceEdge,
  },
  errorCard: { borderColor: colors.dangerText },
  message: { paddingVertical: spacing.md },
});
