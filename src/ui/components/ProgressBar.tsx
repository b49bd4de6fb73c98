import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type ColorName } from '../theme/colors';

interface ProgressBarProps {
  /** From 0 to 1; larger values fill the bar. */
  readonly fraction: number;
  readonly label: string;
  readonly color?: ColorName;
}

export function ProgressBar({ fraction, label, color = 'accent' }: ProgressBarProps): JSX.Element {
  const percentage = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 1, minWidth: 48, height: 6, borderRadius: 3, backgroundColor: colors.track },
  fill: { height: 6, borderRadius: 3 },
});
