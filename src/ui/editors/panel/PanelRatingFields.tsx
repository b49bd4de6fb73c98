import type { JSX } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { selectUnitsLabel } from '../../../app/selectors';
import type { Breaker } from '../../../domain/model/schemas';
import { describeBusOverrating } from '../../../formats/text/panelText';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAppSelector } from '../../hooks/storeHooks';
import { COMMON_MAIN_AMPS } from '../breaker/breakerForm';
import { FormNumberField } from '../form/FormFields';
import { PresetNumberField } from '../form/PresetNumberField';
import type { PanelFormValues } from './panelForm';

const MAIN_BREAKER_CHOICES = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
  { value: null, label: 'Not sure' },
];
const RATING_FIELD_PROPS = {
  placeholder: 'Not recorded',
  invalidMessage: 'Enter a whole number above 0, or leave it empty',
  returnKeyType: 'done',
  maxLength: 5,
} as const;

interface PanelRatingFieldsProps {
  readonly form: UseFormReturn<PanelFormValues>;
  readonly panelBreakers: readonly Breaker[];
}

export function PanelRatingFields({ form, panelBreakers }: PanelRatingFieldsProps): JSX.Element {
  const { control } = form;
  const unitsLabel = useAppSelector(selectUnitsLabel);
  const [hasMainBreaker, mainAmps, busAmps] = useWatch({
    control,
    name: ['hasMainBreaker', 'mainAmps', 'busAmps'],
  });
  const largestAmps = panelBreakers
    .filter(({ type }) => type !== 'main')
    .reduce((largest, { amps }) => Math.max(largest, amps ?? 0), mainAmps || 0);
  const busWarning = describeBusOverrating(largestAmps, busAmps, unitsLabel);
  const isMainRemoved = !hasMainBreaker && panelBreakers.some(({ type }) => type === 'main');

  function changeHasMainBreaker(value: boolean | null): void {
    if (value === hasMainBreaker) return;
    const savedMainAmps = form.formState.defaultValues?.mainAmps ?? null;
    form.setValue('hasMainBreaker', value, { shouldDirty: true });
    form.setValue('mainAmps', value ? savedMainAmps : null, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <SegmentedControl
        label="Has a main breaker"
        choices={MAIN_BREAKER_CHOICES}
        value={hasMainBreaker}
        onChange={changeHasMainBreaker}
      />
      {isMainRemoved && <Notice message="Saving deletes the recorded main breaker" />}
      {hasMainBreaker && (
        <PresetNumberField
          {...RATING_FIELD_PROPS}
          control={control}
          name="mainAmps"
          label={`Main rating (${unitsLabel})`}
          presetsLabel="Common main ratings"
          presets={COMMON_MAIN_AMPS}
        />
      )}
      <FormNumberField
        {...RATING_FIELD_PROPS}
        control={control}
        name="busAmps"
        label={`Bus rating (${unitsLabel})`}
      />
      {busWarning !== undefined && (
        <Notice
          tone="warning"
          message={busWarning}
          detail="That is its largest breaker. You can still save."
        />
      )}
    </>
  );
}
