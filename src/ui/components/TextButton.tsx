import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, type ColorName } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/metrics';
import { AppText } from './AppText';

interface TextButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly icon?: LucideIcon;
  readonly color?: ColorName;
  /** Draws a border, for a suggestion that is one of several. */
  readonly isOutlined?: boolean;
  readonly accessibilityLabel?: string;
}

export function TextButton({
  label,
  onPress,
  icon: Icon,
  color = 'link',
  isOutlined,
  accessibilityLabel,
}: TextButtonProps): JSX.Element {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, isOutlined && styles.outlined, pressed && layoutStyles.pressed]}
    >
      {Icon && (
        <View>
          <Icon size={18} color={colors[color]} />
        </View>
      )}
      <AppText
        variant={isOutlined ? 'label' : 'strong'}
        color={isOutlined ? 'text' : color}
        style={layoutStyles.shrink}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
  },
  outlined: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    paddingHorizontal: spacing.md,
  },
});
