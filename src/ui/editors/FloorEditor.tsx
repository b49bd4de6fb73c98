import type { JSX } from 'react';

import { commitEdit } from '../../app/editThunks';
import { acceptEdit, upsertRecord } from '../../domain/edits/editResult';
import { createTopFloor } from '../../domain/edits/quickAdd';
import { COMMON_FLOOR_NAMES } from '../../domain/model/commonNames';
import { getNumberedName } from '../../domain/model/recordDefaults';
import { floorSchema } from '../../domain/model/schemas';
import { useAppDispatch } from '../hooks/storeHooks';
import type { RootScreenProps } from '../navigation/routes';
import { EditorScaffold } from './form/EditorScaffold';
import { requiredNameSchema } from './form/formSchemas';
import { NameField } from './form/NameField';
import { useEditedRecord } from './form/useEditedRecord';
import { useEditorForm } from './form/useEditorForm';

const floorFormSchema = floorSchema.pick({ name: true }).extend({ name: requiredNameSchema });

export function FloorEditor({ route }: RootScreenProps<'FloorEditor'>): JSX.Element {
  const dispatch = useAppDispatch();
  const { record: floor, isNew } = useEditedRecord('floors', route.params.id, (id, document) =>
    createTopFloor(document, id, getNumberedName('Floor', document.floors)),
  );
  const editor = useEditorForm({
    schema: floorFormSchema,
    defaultValues: { name: floor.name },
    save: (values) =>
      dispatch(
        commitEdit(
          (document) => acceptEdit(upsertRecord(document, 'floors', { ...floor, ...values })),
          `Saved ${values.name}`,
        ),
      ),
  });

  return (
    <EditorScaffold
      title={isNew ? 'New floor' : floor.name}
      subtitle={isNew ? undefined : 'Floor'}
      editor={editor}
      entity={isNew ? undefined : { type: 'floor', id: floor.id }}
    >
      <NameField control={editor.form.control} name="name" suggestions={isNew ? COMMON_FLOOR_NAMES : []} />
    </EditorScaffold>
  );
}
