import type { JSX } from 'react';
import { useWatch } from 'react-hook-form';

import { commitEdit } from '../../../app/editThunks';
import { selectSettings } from '../../../app/selectors';
import { createDefaultPanel } from '../../../domain/edits/panelEdits';
import { MAX_SLOT_COUNT, MIN_SLOT_COUNT } from '../../../domain/model/limits';
import { slotCountSchema } from '../../../domain/model/schemas';
import { findBreakerBeyondSlotCount } from '../../../domain/panelLayout/panelChanges';
import { describeViolation } from '../../../formats/text/violationText';
import { RowGroup } from '../../components/Card';
import { Disclosure } from '../../components/Disclosure';
import { useDialogs } from '../../dialogs/useDialogs';
import { useAppDispatch, useAppSelector, useFeedGraph } from '../../hooks/storeHooks';
import type { RootScreenProps } from '../../navigation/routes';
import { EditorScaffold } from '../form/EditorScaffold';
import { FormCheckRow, FormChoiceRow, FormSegments, FormTextField } from '../form/FormFields';
import { NameField } from '../form/NameField';
import { PresetNumberField } from '../form/PresetNumberField';
import { useEditedRecord } from '../form/useEditedRecord';
import { useEditorForm, type SaveOutcome } from '../form/useEditorForm';
import { PanelFeedRows } from './PanelFeedRows';
import {
  createPanelEdit,
  describeRenumbering,
  getPanelFormValues,
  panelFormSchema,
  type PanelFormValues,
} from './panelForm';
import { PanelRatingFields } from './PanelRatingFields';
import { useIsAbovePanelDetail } from './useIsAbovePanelDetail';

const COMMON_SLOT_COUNTS = [12, 20, 24, 30, 40, 42];
const KIND_CHOICES = [
  { value: 'main', label: 'Main panel' },
  { value: 'sub', label: 'Sub-panel' },
];
const NUMBERING_CHOICES = [
  { value: 'odd_even', label: 'Odd and even sides' },
  { value: 'column_sequential', label: 'One side, then the other' },
];

export function PanelEditor({ route, navigation }: RootScreenProps<'PanelEditor'>): JSX.Element {
  const dispatch = useAppDispatch();
  const graph = useFeedGraph();
  const { confirm } = useDialogs();
  const { defaultSlotCount } = useAppSelector(selectSettings);
  const { record: panel, isNew } = useEditedRecord('panels', route.params.id, (id, document) =>
    createDefaultPanel(document, id, defaultSlotCount),
  );
  const isAbovePanelDetail = useIsAbovePanelDetail(panel.id);
  const panelBreakers = graph.breakersByPanelId.get(panel.id) ?? [];

  async function saveValues(values: PanelFormValues): Promise<SaveOutcome> {
    const message = describeRenumbering(panel, values, panelBreakers);
    const isConfirmed =
      message === undefined ||
      (await confirm({ title: 'Renumber the breakers?', message, confirmLabel: 'Renumber' }));
    if (!isConfirmed) return { status: 'canceled' };
    return dispatch(commitEdit(createPanelEdit(panel, values), `Saved ${values.name}`));
  }

  const editor = useEditorForm({
    schema: panelFormSchema.extend({
      slotCount: slotCountSchema.refine((count) => !findBreakerBeyondSlotCount(panelBreakers, count)),
    }),
    defaultValues: getPanelFormValues(graph, panel),
    save: saveValues,
  });
  const { control } = editor.form;
  const slotCount = useWatch({ control, name: 'slotCount' });

  function describeInvalidSlotCount(): string {
    const breaker =
      slotCountSchema.safeParse(slotCount).success && findBreakerBeyondSlotCount(panelBreakers, slotCount);
    return breaker
      ? describeViolation(graph, { code: 'slot_count_too_small', panelId: panel.id, breakerId: breaker.id })
      : `Enter an even number from ${MIN_SLOT_COUNT} to ${MAX_SLOT_COUNT}`;
  }

  return (
    <EditorScaffold
      title={isNew ? 'New panel' : panel.name}
      subtitle={isNew ? undefined : 'Panel'}
      editor={editor}
      entity={isNew ? undefined : { type: 'panel', id: panel.id }}
      onDeleted={() => navigation.pop(isAbovePanelDetail ? 2 : 1)}
    >
      <NameField control={control} name="name" />
      <FormSegments control={control} name="kind" label="Kind" choices={KIND_CHOICES} />
      <PresetNumberField
        control={control}
        name="slotCount"
        label="Slots, both sides together"
        invalidMessage={describeInvalidSlotCount()}
        selectTextOnFocus
        presetsLabel="Common slot counts"
        presets={COMMON_SLOT_COUNTS}
      />
      <PanelRatingFields form={editor.form} panelBreakers={panelBreakers} />
      <PanelFeedRows form={editor.form} panelId={panel.id} />
      <FormTextField control={control} name="manufacturer" label="Manufacturer" autoCapitalize="words" />
      <Disclosure summary="Model, numbering, notes">
        <FormTextField control={control} name="model" label="Model" autoCorrect={false} />
        <RowGroup>
          <FormChoiceRow
            control={control}
            name="numberingScheme"
            label="Numbering"
            choices={NUMBERING_CHOICES}
          />
          <FormCheckRow
            control={control}
            name="isInverted"
            label="Mounted upside down"
            detail="Slot 1 is at the bottom right"
          />
        </RowGroup>
        <FormTextField control={control} name="notes" label="Notes" multiline />
      </Disclosure>
    </EditorScaffold>
  );
}
