import type { JSX } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, type ColorName } from '../theme/colors';
import { typography, type TextVariant } from '../theme/typography';

interface AppTextProps extends TextProps {
  readonly variant?: TextVariant;
  readonly color?: ColorName;
}

export function AppText({ variant = 'body', color, style, ...props }: AppTextProps): JSX.Element {
  const defaultColor = variant === 'caption' ? 'textSecondary' : 'text';
  return <Text {...props} style={[typography[variant], { color: colors[color ?? defaultColor] }, style]} />;
}
