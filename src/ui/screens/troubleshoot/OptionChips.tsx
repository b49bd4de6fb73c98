import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { JSX } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import type { Choice } from '../../components/SegmentedControl';
import { colors } from '../../theme/colors';
import { layoutStyles } from '../../theme/layoutStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';

interface OptionChipsProps<Value> {
  readonly question: string;
  readonly choices: readonly Choice<Value>[];
  readonly value: string | null;
  /** Receives null when the selected choice is pressed again. */
  readonly onChange: (value: Value | null) => void;
}

/** An optional question with one answer. */
export function OptionChips<Value extends string>({
  question,
  choices,
  value,
  onChange,
}: OptionChipsProps<Value>): JSX.Element {
  return (
    <View style={layoutStyles.tightStack}>
      <AppText variant="caption">{question}</AppText>
      <View
        role="radiogroup"
        aria-label={question}
        style={[styles.choices, choices.length <= 2 && styles.sideBySide]}
      >
        {choices.map((choice) => {
          const isSelected = choice.value === value;
          const Icon = isSelected ? CircleDot : Circle;
          return (
            <Pressable
              key={choice.value}
              role="radio"
              aria-label={choice.label}
              aria-checked={isSelected}
              onPress={() => onChange(isSelected ? null : choice.value)}
              style={({ pressed }) => [
                styles.chip,
                isSelected && styles.selected,
                pressed && layoutStyles.pressed,
              ]}
            >
              <View>
                <Icon size={18} color={isSelected ? colors.accent : colors.textSecondary} />
              </View>
              <AppText variant="label" style={styles.label}>
                {choice.label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm },
  sideBySide: { flexDirection: 'row' },
  chip: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: 104,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { flexShrink: 1, fontSize: 15 },
});
