import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { colors, type ColorName } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE } from '../theme/metrics';

interface IconButtonProps {
  readonly icon: LucideIcon;
  readonly label: string;
  readonly onPress: () => void;
  readonly color?: ColorName;
  readonly isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  color = 'text',
  isDisabled,
}: IconButtonProps): JSX.Element {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={({ pressed }) => [styles.button, pressed && layoutStyles.pressed, isDisabled && styles.disabled]}
    >
      <Icon size={22} color={colors[color]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
});
