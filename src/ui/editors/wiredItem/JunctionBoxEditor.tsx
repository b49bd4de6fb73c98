import type { JSX } from 'react';
import { FormProvider } from 'react-hook-form';

import { createNumberedJunctionBox } from '../../../domain/edits/quickAdd';
import { joinDetails } from '../../../formats/text/quantityText';
import { ShutoffList } from '../../components/ShutoffList';
import { useFeedGraph } from '../../hooks/storeHooks';
import type { RootScreenProps } from '../../navigation/routes';
import { EditorScaffold } from '../form/EditorScaffold';
import { FormTextField } from '../form/FormFields';
import { NameField } from '../form/NameField';
import { TraceButton } from '../form/TraceButton';
import { useEditedRecord } from '../form/useEditedRecord';
import { useEditorForm } from '../form/useEditorForm';
import { useSaveWiredItem } from './useSaveWiredItem';
import { junctionBoxFormSchema } from './wiredItemForm';
import { WiringFields } from './WiringFields';

export function JunctionBoxEditor({ route: { params } }: RootScreenProps<'JunctionBoxEditor'>): JSX.Element {
  const graph = useFeedGraph();
  const saveItem = useSaveWiredItem();
  const { record: box, isNew } = useEditedRecord('junctionBoxes', params.id, (id, document) =>
    createNumberedJunctionBox(document, { id, roomId: params.roomId ?? '', circuitId: null }),
  );
  const editor = useEditorForm({
    schema: junctionBoxFormSchema,
    defaultValues: { ...box, sources: [...(graph.connectionsByTargetId.get(box.id) ?? [])] },
    save: ({ sources, ...values }) => saveItem(values, sources),
  });
  const item = isNew ? undefined : ({ type: 'junction', id: box.id } as const);

  return (
    <EditorScaffold
      title={isNew ? 'New junction box' : box.name}
      subtitle={item && joinDetails('Junction box', graph.roomsById.get(box.roomId)?.name)}
      actions={item && <TraceButton item={item} />}
      editor={editor}
      entity={item}
    >
      {item && <ShutoffList item={item} />}
      <NameField control={editor.form.control} name="name" />
      <FormProvider {...editor.form}>
        <WiringFields itemType="junction" />
      </FormProvider>
      <FormTextField
        control={editor.form.control}
        name="notes"
        label="Notes"
        placeholder="Where it is and how to reach it"
        multiline
      />
    </EditorScaffold>
  );
}
