import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { JSX } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { SessionStep } from '../../../domain/troubleshooting/sessionView';
import { joinDetails } from '../../../formats/text/quantityText';
import { RESULT_NAMES } from '../../../formats/troubleshooting/sessionText';
import { AppText } from '../../components/AppText';
import { colors } from '../../theme/colors';
import { layoutStyles } from '../../theme/layoutStyles';
import { FIXED_LAYOUT_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';

const RESULT_STYLES = {
  pending: { icon: Eye, marker: 'surfaceRaised', markerContent: 'textSecondary', text: 'textSecondary' },
  pass: { icon: Check, marker: 'success', markerContent: 'textOnLight', text: 'success' },
  fail: { icon: X, marker: 'danger', markerContent: 'text', text: 'dangerText' },
  skip: { icon: Minus, marker: 'surfaceRaised', markerContent: 'textSecondary', text: 'textSecondary' },
} as const;

const POWER_TEXTS = { energized: 'It works', deenergized: 'No power here either', unknown: '' } as const;

interface StepRowProps {
  readonly step: SessionStep;
  readonly onPress: () => void;
}

/** A collapsed step. */
export function StepRow({ step, onPress }: StepRowProps): JSX.Element {
  const { result, stepNumber, text } = step;
  const { icon: Icon, marker, markerContent, text: textColor } = RESULT_STYLES[result];
  const isPending = result === 'pending';
  const details = joinDetails(POWER_TEXTS[step.powerObservation], step.note);
  const spokenParts = [stepNumber !== null && `Step ${stepNumber}`, text, RESULT_NAMES[result], details];
  return (
    <Pressable
      role="button"
      aria-label={spokenParts.filter(Boolean).join(', ')}
      aria-expanded={false}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && layoutStyles.pressed]}
    >
      <View style={[styles.marker, { backgroundColor: colors[marker] }]}>
        {isPending && stepNumber !== null ? (
          <AppText
            variant="captionStrong"
            color={markerContent}
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          >
            {stepNumber}
          </AppText>
        ) : (
          <Icon size={16} color={colors[markerContent]} />
        )}
      </View>
      <View style={layoutStyles.fill}>
        <AppText
          variant={isPending ? 'body' : 'label'}
          color={isPending ? 'textSecondary' : 'text'}
          numberOfLines={3}
        >
          {text}
        </AppText>
        {details !== '' && (
          <AppText variant="caption" numberOfLines={2}>
            {details}
          </AppText>
        )}
      </View>
      {!isPending && (
        <AppText variant="strong" color={textColor} maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
          {RESULT_NAMES[result]}
        </AppText>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    ...layoutStyles.row,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  marker: {
    minWidth: 26,
    height: 26,
    paddingHorizontal: spacing.xs,
    borderRadius: 13,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
