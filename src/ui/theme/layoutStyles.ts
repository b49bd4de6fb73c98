import { StyleSheet } from 'react-native';

import { PRESSED_OPACITY, SCREEN_PADDING, spacing } from './metrics';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  stack: { gap: spacing.md },
  tightStack: { gap: spacing.xs },
  screenPadding: { padding: SCREEN_PADDING },
  listItem: { paddingBottom: spacing.sm },
  centeredText: { textAlign: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
});
