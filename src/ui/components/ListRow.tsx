import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { JSX, ReactNode } from 'react';
import { Pressable, StyleSheet, View, type PressableProps } from 'react-native';

import { colors, type ColorName } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';

export interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'disabled'
> {
  readonly title: string;
  readonly subtitle?: string;
  /** The current value, shown at the trailing edge. */
  readonly value?: string;
  readonly icon?: LucideIcon;
  readonly iconColor?: string;
  readonly titleColor?: ColorName;
  /** Shown before `value`, such as a breaker badge. */
  readonly accessory?: ReactNode;
  /** Replaces the chevron of a pressable row; null shows nothing. */
  readonly trailing?: ReactNode;
  readonly onPress?: () => void;
  /** Defaults to the title, subtitle and value, separated by commas. */
  readonly accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon: Icon,
  iconColor = colors.accent,
  titleColor,
  accessory,
  trailing = <ChevronRight size={18} color={colors.accent} />,
  onPress,
  accessibilityLabel,
  ...pressableProps
}: ListRowProps): JSX.Element {
  const content = (
    <>
      {Icon && (
        <View>
          <Icon size={20} color={iconColor} />
        </View>
      )}
      <View style={value ? styles.titlesBesideValue : layoutStyles.fill}>
        <AppText variant="label" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </View>
      {value ? (
        <View style={styles.valueGroup}>
          {accessory}
          <AppText color="textSecondary" numberOfLines={2} style={styles.value}>
            {value}
          </AppText>
        </View>
      ) : (
        accessory
      )}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      {...pressableProps}
      aria-label={accessibilityLabel ?? [title, subtitle, value].filter(Boolean).join(', ')}
      onPress={onPress}
      style={({ pressed }) => [styles.row, (pressed || pressableProps.disabled) && layoutStyles.pressed]}
    >
      {content}
      {trailing && <View>{trailing}</View>}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  titlesBesideValue: { maxWidth: '55%' },
  valueGroup: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  value: { flexShrink: 1, textAlign: 'right' },
});
