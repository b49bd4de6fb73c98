import type { JSX } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/metrics';
import { AppText } from './AppText';

export interface Choice<Value> {
  readonly value: Value;
  readonly label: string;
}

interface SegmentedControlProps<Value> {
  readonly label: string;
  readonly isLabelHidden?: boolean;
  readonly choices: readonly Choice<Value>[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
}

/** One choice among a few. The segments wrap when they do not fit on one line. */
export function SegmentedControl<Value>({
  label,
  isLabelHidden,
  choices,
  value,
  onChange,
}: SegmentedControlProps<Value>): JSX.Element {
  return (
    <View style={layoutStyles.tightStack}>
      {!isLabelHidden && <AppText variant="caption">{label}</AppText>}
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {choices.map((choice) => {
          const isSelected = choice.value === value;
          return (
            <Pressable
              key={String(choice.value)}
              role="radio"
              aria-label={choice.label}
              aria-checked={isSelected}
              onPress={() => onChange(choice.value)}
              style={({ pressed }) => [styles.segment, pressed && layoutStyles.pressed]}
            >
              <View style={[styles.face, isSelected && styles.selectedFace]}>
                <AppText
                  variant="strong"
                  color={isSelected ? 'text' : 'textSecondary'}
                  numberOfLines={2}
                  style={styles.label}
                >
                  {choice.label}
                </AppText>
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  segment: { flexGrow: 1, minWidth: MIN_TOUCH_SIZE, maxWidth: '100%', minHeight: MIN_TOUCH_SIZE, padding: 3 },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control - 2,
  },
  selectedFace: { backgroundColor: colors.primary },
  label: { fontSize: 15, textAlign: 'center' },
});
