import { memo, type JSX } from 'react';
import { useWatch, type Control, type UseFormSetFocus } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { selectUnitsLabel } from '../../../app/selectors';
import { deriveBreakerLabel } from '../../../domain/feedGraph/breakerLabel';
import { MAX_BREAKER_LABEL_LENGTH } from '../../../domain/model/limits';
import type { Breaker } from '../../../domain/model/schemas';
import { findBreakerNumber, formatBreakerName } from '../../../formats/text/breakerText';
import { describeBusOverrating } from '../../../formats/text/panelText';
import { formatAmps } from '../../../formats/text/quantityText';
import { AppText } from '../../components/AppText';
import { INVALID_AMPS_MESSAGE, INVALID_LABEL_MESSAGE } from '../../editors/breaker/breakerForm';
import { FormNumberField, FormTextField } from '../../editors/form/FormFields';
import { useAppSelector, useFeedGraph } from '../../hooks/storeHooks';
import { colors } from '../../theme/colors';
import { layoutStyles } from '../../theme/layoutStyles';
import { FIXED_LAYOUT_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';
import type { BreakerListValues } from './breakerListValues';

const AMPS_FIELD_WIDTH = 64;

interface BreakerListRowProps {
  readonly control: Control<BreakerListValues>;
  readonly setFocus: UseFormSetFocus<BreakerListValues>;
  readonly breaker: Breaker;
  readonly rowIndex: number;
  readonly isActive: boolean;
  readonly isLast: boolean;
  readonly hasInitialFocus: boolean;
  readonly onActivate: (rowIndex: number) => void;
  readonly onComplete: (rowIndex: number) => void;
}

export const BreakerListRow = memo(function BreakerListRow({
  control,
  setFocus,
  breaker,
  rowIndex,
  isActive,
  isLast,
  hasInitialFocus,
  onActivate,
  onComplete,
}: BreakerListRowProps): JSX.Element {
  const graph = useFeedGraph();
  const unitsLabel = useAppSelector(selectUnitsLabel);
  const { fontScale } = useWindowDimensions();
  const amps = useWatch({ control, name: `rows.${rowIndex}.amps` });
  const busWarning = describeBusOverrating(
    amps,
    graph.panelsById.get(breaker.panelId)?.busAmps ?? null,
    unitsLabel,
  );
  const breakerName = formatBreakerName(graph, breaker);
  const fieldProps = {
    control,
    isLabelHidden: true,
    submitBehavior: 'submit',
    onFocus: () => onActivate(rowIndex),
  } as const;

  return (
    <View style={layoutStyles.tightStack}>
      <View style={styles.row}>
        <View aria-hidden style={[styles.number, isActive && styles.activeNumber]}>
          <AppText
            variant="captionStrong"
            color={isActive ? 'textOnLight' : 'text'}
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
            style={layoutStyles.centeredText}
          >
            {findBreakerNumber(graph, breaker) ?? (breaker.type === 'main' ? 'Main' : 'No slot')}
          </AppText>
        </View>
        <View style={layoutStyles.fill}>
          <FormTextField
            {...fieldProps}
            name={`rows.${rowIndex}.label`}
            label={`Label of ${breakerName}`}
            placeholder={deriveBreakerLabel(graph, breaker) || 'Label'}
            maxLength={MAX_BREAKER_LABEL_LENGTH}
            invalidMessage={INVALID_LABEL_MESSAGE}
            autoFocus={hasInitialFocus}
            returnKeyType="next"
            onSubmitEditing={() => setFocus(`rows.${rowIndex}.amps`)}
          />
        </View>
        <View style={{ width: AMPS_FIELD_WIDTH * Math.min(Math.max(fontScale, 1), 1.5) }}>
          <FormNumberField
            {...fieldProps}
            name={`rows.${rowIndex}.amps`}
            label={`Amperage of ${breakerName}`}
            placeholder={formatAmps(null, unitsLabel)}
            maxLength={3}
            invalidMessage={INVALID_AMPS_MESSAGE}
            selectTextOnFocus
            returnKeyType={isLast ? 'done' : 'next'}
            onSubmitEditing={() => onComplete(rowIndex)}
            style={styles.ampsInput}
          />
        </View>
      </View>
      {busWarning !== undefined && (
        <AppText role="alert" variant="caption" color="warning">
          {busWarning}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  number: {
    width: 52,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceRaised,
  },
  activeNumber: { backgroundColor: colors.accent },
  ampsInput: { paddingHorizontal: spacing.xs, textAlign: 'center' },
});
