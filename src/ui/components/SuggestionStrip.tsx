import type { JSX, PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SCREEN_PADDING, spacing } from '../theme/metrics';

/** A line of buttons that scrolls sideways, out to the edges of the screen. */
export function SuggestionStrip({ children }: PropsWithChildren): JSX.Element {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SCREEN_PADDING },
  content: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING },
});
