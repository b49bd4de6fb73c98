import type { JSX } from 'react';
import { useController } from 'react-hook-form';

import { commitEdit } from '../../../app/editThunks';
import { saveCircuit } from '../../../domain/edits/homeEdits';
import type { ProjectDocument } from '../../../domain/model/document';
import { listSharedNeutralPartners } from '../../../domain/model/projectIndex';
import { getNextCircuitColor, getNumberedName } from '../../../domain/model/recordDefaults';
import { createCircuit } from '../../../domain/model/recordFactories';
import { circuitSchema, WIRE_GAUGES, type Circuit } from '../../../domain/model/schemas';
import { formatWire } from '../../../formats/text/entityText';
import { RowGroup } from '../../components/Card';
import { Disclosure } from '../../components/Disclosure';
import { FindingNotices } from '../../components/FindingNotices';
import { useAppDispatch, useFeedGraph } from '../../hooks/storeHooks';
import type { RootScreenProps } from '../../navigation/routes';
import { EditorScaffold } from '../form/EditorScaffold';
import { FormEntityRow } from '../form/EntityPickerRow';
import { FormChoiceRow, FormTextField } from '../form/FormFields';
import { requiredNameSchema } from '../form/formSchemas';
import { NameField } from '../form/NameField';
import { TraceButton } from '../form/TraceButton';
import { useEditedRecord } from '../form/useEditedRecord';
import { useEditorForm } from '../form/useEditorForm';
import { CircuitLoadCard } from './CircuitLoadCard';
import { CircuitMembers } from './CircuitMembers';
import { ColorPicker } from './ColorPicker';

const circuitFormSchema = circuitSchema.extend({ name: requiredNameSchema });

const NOT_RECORDED = { value: null, label: 'Not recorded' };
const GAUGE_CHOICES = [NOT_RECORDED, ...WIRE_GAUGES.map((value) => ({ value, label: `${value} AWG` }))];
const MATERIAL_CHOICES = [
  NOT_RECORDED,
  { value: 'copper', label: 'Copper' },
  { value: 'aluminum', label: 'Aluminum' },
];
const LOAD_TYPE_CHOICES = [
  { value: 'general', label: 'General' },
  { value: 'motor', label: 'Motor, air conditioner or welder' },
  { value: 'cooking', label: 'Range, oven or cooktop' },
  { value: 'continuous', label: 'Runs three hours or more' },
];

function createNewCircuit(
  id: string,
  { project, circuits }: ProjectDocument,
  breakerId: string | undefined,
): Circuit {
  return createCircuit({
    id,
    projectId: project.id,
    name: getNumberedName('Circuit', circuits),
    color: getNextCircuitColor(circuits),
    breakerId,
  });
}

export function CircuitEditor({ route: { params } }: RootScreenProps<'CircuitEditor'>): JSX.Element {
  const graph = useFeedGraph();
  const dispatch = useAppDispatch();
  const { record: circuit, isNew } = useEditedRecord('circuits', params.id, (id, document) =>
    createNewCircuit(id, document, params.breakerId),
  );
  // The link may be stored on the partner, so the form shows it from either side.
  const partnerId =
    circuit.sharedNeutralCircuitId ?? listSharedNeutralPartners(graph, circuit)[0]?.id ?? null;
  const editor = useEditorForm({
    schema: circuitFormSchema,
    defaultValues: { ...circuit, sharedNeutralCircuitId: partnerId },
    save(values) {
      const removedPartnerId = values.sharedNeutralCircuitId === partnerId ? null : partnerId;
      return dispatch(commitEdit(saveCircuit(values, removedPartnerId), `Saved ${values.name}`));
    },
  });
  const { control } = editor.form;
  const { field: colorField } = useController({ control, name: 'color' });
  const item = isNew ? undefined : ({ type: 'circuit', id: circuit.id } as const);

  return (
    <EditorScaffold
      title={isNew ? 'New circuit' : circuit.name}
      subtitle={item && 'Circuit'}
      actions={item && <TraceButton item={item} />}
      editor={editor}
      entity={item}
    >
      {item && <FindingNotices itemId={item.id} />}
      <NameField control={control} name="name" />
      <RowGroup>
        <FormEntityRow
          control={control}
          name="breakerId"
          label="Breaker"
          type="breaker"
          noneLabel="Not known"
        />
      </RowGroup>
      {item && <CircuitLoadCard circuit={circuit} />}
      <FormTextField control={control} name="notes" label="Notes" multiline />
      <Disclosure summary={formatWire(circuit)}>
        <RowGroup>
          <FormChoiceRow control={control} name="wireGauge" label="Wire size" choices={GAUGE_CHOICES} />
          <FormChoiceRow
            control={control}
            name="wireMaterial"
            label="Wire material"
            choices={MATERIAL_CHOICES}
          />
          <FormChoiceRow control={control} name="loadType" label="Kind of load" choices={LOAD_TYPE_CHOICES} />
          <FormEntityRow
            control={control}
            name="sharedNeutralCircuitId"
            label="Shares a neutral with"
            type="circuit"
            noneLabel="None"
            isSelectable={({ id }) => id !== circuit.id}
          />
        </RowGroup>
        <ColorPicker value={colorField.value} onChange={colorField.onChange} />
      </Disclosure>
      {item && <CircuitMembers circuitId={item.id} />}
    </EditorScaffold>
  );
}
