import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import { Children, type JSX, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';
import { FIXED_LAYOUT_FONT_SCALE, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { RAISED_TONES, RaisedPressable } from './RaisedPressable';

interface TileProps {
  readonly label: string;
  readonly icon: LucideIcon;
  readonly onPress: () => void;
  readonly role?: 'button' | 'radio' | 'checkbox';
  readonly isSelected?: boolean;
  readonly accessibilityLabel?: string;
}

export function Tile({
  label,
  icon: Icon,
  onPress,
  role = 'button',
  isSelected = false,
  accessibilityLabel,
}: TileProps): JSX.Element {
  const tone = isSelected ? 'selected' : 'neutral';
  const contentColor = RAISED_TONES[tone].content;
  return (
    <RaisedPressable
      tone={tone}
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.tile}
      faceStyle={styles.face}
    >
      <Icon size={22} color={colors[contentColor]} />
      <AppText
        variant="captionStrong"
        color={contentColor}
        numberOfLines={3}
        style={layoutStyles.centeredText}
      >
        {label}
      </AppText>
      {role === 'checkbox' && isSelected && (
        <View style={styles.checkMark}>
          <Check size={16} color={colors[contentColor]} />
        </View>
      )}
    </RaisedPressable>
  );
}

/** Three columns, or two at a large font scale. */
export function useTileColumnCount(): number {
  return useWindowDimensions().fontScale > FIXED_LAYOUT_FONT_SCALE ? 2 : 3;
}

export function TileGrid({ children }: PropsWithChildren): JSX.Element {
  const width = useTileColumnCount() === 2 ? '50%' : '33.33%';
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => tile && <View style={[styles.cell, { width }]}>{tile}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  face: { minHeight: 66, gap: spacing.xs, padding: spacing.sm },
  checkMark: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
