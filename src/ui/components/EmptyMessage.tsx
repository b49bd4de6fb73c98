import type { LucideIcon } from 'lucide-react-native';
import type { JSX, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';

interface EmptyMessageProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly message: string;
}

/** Explains an empty or failed state. Its children are the buttons for what to do next. */
export function EmptyMessage({
  icon: Icon,
  title,
  message,
  children,
}: PropsWithChildren<EmptyMessageProps>): JSX.Element {
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon size={34} color={colors.accent} strokeWidth={1.6} />
      </View>
      <AppText role="heading" variant="title" style={layoutStyles.centeredText}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={layoutStyles.centeredText}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  iconCircle: {
    width: 76,
    height: 76,
    marginBottom: spacing.sm,
    borderRadius: 38,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
  },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
});
