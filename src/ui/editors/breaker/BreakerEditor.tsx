import { useState, type JSX } from 'react';
import { useWatch } from 'react-hook-form';

import { commitEdit } from '../../../app/editThunks';
import { selectUnitsLabel } from '../../../app/selectors';
import { checkBreaker } from '../../../domain/panelLayout/placement';
import { deriveBreakerLabel } from '../../../domain/feedGraph/breakerLabel';
import { MAX_BREAKER_LABEL_LENGTH } from '../../../domain/model/limits';
import { findMainBreaker } from '../../../domain/model/projectIndex';
import { createBreaker } from '../../../domain/model/recordFactories';
import { BREAKER_TYPES, type Breaker, type Panel } from '../../../domain/model/schemas';
import {
  BREAKER_TYPE_NAMES,
  formatBreakerName,
  formatBreakerPosition,
} from '../../../formats/text/breakerText';
import { describeBusOverrating } from '../../../formats/text/panelText';
import { capitalizeText, joinDetails } from '../../../formats/text/quantityText';
import { RowGroup } from '../../components/Card';
import { FindingNotices } from '../../components/FindingNotices';
import { Notice } from '../../components/Notice';
import { useAppDispatch, useAppSelector, useFeedGraph } from '../../hooks/storeHooks';
import { type RootScreenProps, type RootStackParams } from '../../navigation/routes';
import { MissingPanel } from '../../screens/panelDetail/MissingPanel';
import { EditorScaffold } from '../form/EditorScaffold';
import { FormChoiceRow, FormSegments, FormTextField } from '../form/FormFields';
import { PresetNumberField } from '../form/PresetNumberField';
import { TraceButton } from '../form/TraceButton';
import { useEditedRecord } from '../form/useEditedRecord';
import { useEditorForm } from '../form/useEditorForm';
import {
  breakerFormSchema,
  COMMON_BREAKER_AMPS,
  COMMON_MAIN_AMPS,
  createBreakerEdit,
  getBreakerFormValues,
  INVALID_AMPS_MESSAGE,
  INVALID_LABEL_MESSAGE,
  type BreakerFormValues,
} from './breakerForm';
import { BreakerLinks } from './BreakerLinks';
import { CircuitRow } from './CircuitRow';
import { PlacementRows } from './PlacementRows';

const STATE_CHOICES = [
  { value: 'unknown', label: 'Unknown' },
  { value: 'on', label: 'On' },
  { value: 'off', label: 'Off' },
  { value: 'tripped', label: 'Tripped' },
];
const ROLE_CHOICES = [
  { value: 'branch', label: 'Feeds the home' },
  { value: 'spare', label: 'Spare' },
  { value: 'backfeed', label: 'Solar, battery or generator' },
];

interface BreakerFormProps {
  readonly panel: Panel;
  readonly params: RootStackParams['BreakerEditor'];
}

function BreakerForm({ panel, params }: BreakerFormProps): JSX.Element {
  const { record: breaker, isNew } = useEditedRecord('breakers', params.id, (id) =>
    createBreaker({ id, panelId: panel.id, slot: params.slot, slotPosition: params.slotPosition }),
  );
  const dispatch = useAppDispatch();
  const graph = useFeedGraph();
  const unitsLabel = useAppSelector(selectUnitsLabel);
  const hasValidPlacement = (values: BreakerFormValues): boolean =>
    checkBreaker(panel, graph.breakersByPanelId.get(panel.id) ?? [], { ...breaker, ...values }).status ===
    'valid';
  const editor = useEditorForm({
    schema: breakerFormSchema.refine(hasValidPlacement, { path: ['slot'] }),
    defaultValues: getBreakerFormValues(breaker),
    save: (values) =>
      dispatch(
        commitEdit(
          createBreakerEdit(breaker, values),
          `Saved ${formatBreakerName(graph, { ...breaker, ...values })}`,
        ),
      ),
  });
  const { control } = editor.form;
  const draft: Breaker = { ...breaker, ...useWatch({ control }) };
  const isMain = draft.type === 'main';
  const canBeMain = breaker.type === 'main' || isMain || !findMainBreaker(graph, panel.id);
  const busWarning = describeBusOverrating(draft.amps, panel.busAmps, unitsLabel);
  const item = { type: 'breaker', id: breaker.id } as const;

  return (
    <EditorScaffold
      title={isNew ? 'New breaker' : capitalizeText(formatBreakerName(graph, breaker))}
      subtitle={joinDetails(panel.name, formatBreakerPosition(graph, breaker))}
      actions={!isNew && <TraceButton item={item} />}
      editor={editor}
      entity={isNew ? undefined : item}
    >
      {!isNew && <FindingNotices itemId={breaker.id} />}
      <FormTextField
        control={control}
        name="label"
        label="Label"
        placeholder={deriveBreakerLabel(graph, draft) || 'What it feeds'}
        maxLength={MAX_BREAKER_LABEL_LENGTH}
        invalidMessage={INVALID_LABEL_MESSAGE}
        returnKeyType="done"
      />
      <PresetNumberField
        control={control}
        name="amps"
        label={`Amperage (${unitsLabel})`}
        placeholder="Not recorded"
        invalidMessage={`${INVALID_AMPS_MESSAGE}, or leave it empty`}
        presetsLabel="Common ratings"
        presets={isMain ? COMMON_MAIN_AMPS : COMMON_BREAKER_AMPS}
      />
      {busWarning !== undefined && (
        <Notice tone="warning" message={busWarning} detail="You can still save it." />
      )}
      <FormSegments
        control={control}
        name="type"
        label="Type"
        choices={BREAKER_TYPES.filter((type) => type !== 'main' || canBeMain).map((value) => ({
          value,
          label: BREAKER_TYPE_NAMES[value],
        }))}
      />
      <PlacementRows form={editor.form} panel={panel} draft={draft} />
      <RowGroup>
        <CircuitRow control={control} breakerId={breaker.id} />
        <FormChoiceRow control={control} name="role" label="Use" choices={ROLE_CHOICES} />
      </RowGroup>
      <FormSegments control={control} name="state" label="State when last seen" choices={STATE_CHOICES} />
      <FormTextField control={control} name="notes" label="Notes" multiline />
      {!isNew && <BreakerLinks breaker={breaker} />}
    </EditorScaffold>
  );
}

export function BreakerEditor({ route: { params } }: RootScreenProps<'BreakerEditor'>): JSX.Element {
  const graph = useFeedGraph();
  // State, because the screen outlives a deleted breaker while it closes.
  const [panelId] = useState(() => graph.breakersById.get(params.id ?? '')?.panelId ?? params.panelId);
  const panel = graph.panelsById.get(panelId ?? '');
  return panel ? <BreakerForm panel={panel} params={params} /> : <MissingPanel />;
}
