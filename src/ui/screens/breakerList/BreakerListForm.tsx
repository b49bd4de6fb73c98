import { useCallback, useState, type JSX, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { commitEdit } from '../../../app/editThunks';
import type { Breaker, Panel } from '../../../domain/model/schemas';
import { formatCount, joinDetails } from '../../../formats/text/quantityText';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { ScreenFrame, ScrollBody } from '../../components/ScreenFrame';
import { useEditorForm } from '../../editors/form/useEditorForm';
import { useAppDispatch } from '../../hooks/storeHooks';
import { layoutStyles } from '../../theme/layoutStyles';
import { spacing } from '../../theme/metrics';
import { breakerListSchema, createBreakerListEdit } from './breakerListValues';
import { BreakerListRow } from './BreakerListRow';
import { RatingButtons } from './RatingButtons';

interface BreakerListFormProps {
  readonly panel: Panel;
  /** In display order. The form keeps the records that it was mounted with. */
  readonly initialBreakers: readonly Breaker[];
  /** Shown under the rows until something is typed. */
  readonly pristineFooter: ReactNode;
}

export function BreakerListForm({
  panel,
  initialBreakers,
  pristineFooter,
}: BreakerListFormProps): JSX.Element {
  const dispatch = useAppDispatch();
  const [breakers] = useState(initialBreakers);
  const firstBlankIndex = breakers.findIndex(
    ({ label, amps, type }) => label === '' && amps === null && type !== 'main',
  );
  const [activeIndex, setActiveIndex] = useState(firstBlankIndex === -1 ? undefined : firstBlankIndex);
  const { form, submit, isSaving, saveError } = useEditorForm({
    schema: breakerListSchema,
    defaultValues: { rows: breakers.map(({ label, amps }) => ({ label, amps })) },
    save: (values) => dispatch(commitEdit(createBreakerListEdit(breakers, values), `Labeled ${panel.name}`)),
  });
  const { control, setFocus } = form;

  const activateNextRow = useCallback(
    (rowIndex: number) => {
      const isLast = rowIndex === breakers.length - 1;
      setActiveIndex(isLast ? undefined : rowIndex + 1);
      if (isLast) Keyboard.dismiss();
      else setFocus(`rows.${rowIndex + 1}.label`);
    },
    [breakers, setFocus],
  );

  function rateActiveRow(amps: number): void {
    if (activeIndex === undefined) return;
    form.setValue(`rows.${activeIndex}.amps`, amps, { shouldDirty: true, shouldValidate: true });
    activateNextRow(activeIndex);
  }

  return (
    <ScreenFrame
      title="Label breakers"
      subtitle={joinDetails(panel.name, formatCount(breakers.length, 'breaker'))}
      footer={
        <>
          {saveError !== undefined && <Notice tone="danger" message={saveError} />}
          <View style={layoutStyles.row}>
            {activeIndex !== undefined && <RatingButtons onRate={rateActiveRow} />}
            <ActionButton
              label="Save"
              tone="primary"
              isBusy={isSaving}
              onPress={submit}
              style={activeIndex === undefined && layoutStyles.fill}
            />
          </View>
        </>
      }
    >
      <ScrollBody>
        <AppText variant="caption">
          Type a label, then tap its amperage to move on. The return key moves on too.
        </AppText>
        <View style={styles.rows}>
          {breakers.map((breaker, rowIndex) => (
            <BreakerListRow
              key={breaker.id}
              control={control}
              setFocus={setFocus}
              breaker={breaker}
              rowIndex={rowIndex}
              isActive={rowIndex === activeIndex}
              isLast={rowIndex === breakers.length - 1}
              hasInitialFocus={rowIndex === firstBlankIndex}
              onActivate={setActiveIndex}
              onComplete={activateNextRow}
            />
          ))}
        </View>
        {!form.formState.isDirty && pristineFooter}
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm },
});
