import Plus from 'lucide-react-native/icons/plus';
import type { JSX } from 'react';

import { commitEdit } from '../../app/editThunks';
import { acceptEdit, upsertRecord } from '../../domain/edits/editResult';
import { createTopFloor } from '../../domain/edits/quickAdd';
import { COMMON_FLOOR_NAMES } from '../../domain/model/commonNames';
import { getNumberedName } from '../../domain/model/recordDefaults';
import { floorSchema } from '../../domain/model/schemas';
import { RowGroup } from '../components/Card';
import { ENTITY_ICONS } from '../components/icons';
import { ListRow } from '../components/ListRow';
import { SectionHeading } from '../components/SectionHeading';
import { useAppDispatch, useFeedGraph } from '../hooks/storeHooks';
import type { RootScreenProps } from '../navigation/routes';
import { colors } from '../theme/colors';
import { EditorScaffold } from './form/EditorScaffold';
import { requiredNameSchema } from './form/formSchemas';
import { NameField } from './form/NameField';
import { useEditedRecord } from './form/useEditedRecord';
import { useEditorForm } from './form/useEditorForm';

const floorFormSchema = floorSchema.pick({ name: true }).extend({ name: requiredNameSchema });

export function FloorEditor({ route, navigation }: RootScreenProps<'FloorEditor'>): JSX.Element {
  const dispatch = useAppDispatch();
  const { record: floor, isNew } = useEditedRecord('floors', route.params.id, (id, document) =>
    createTopFloor(document, id, getNumberedName('Floor', document.floors)),
  );
  const rooms = useFeedGraph().roomsByFloorId.get(floor.id) ?? [];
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
      {!isNew && (
        <>
          <SectionHeading title="Rooms" />
          <RowGroup>
            {rooms.map(({ id, name }) => (
              <ListRow
                key={id}
                title={name}
                icon={ENTITY_ICONS.room}
                onPress={() => navigation.navigate('RoomEditor', { id })}
              />
            ))}
            <ListRow
              title="Add room"
              titleColor="link"
              icon={Plus}
              iconColor={colors.link}
              trailing={null}
              onPress={() => navigation.navigate('RoomEditor', { floorId: floor.id })}
            />
          </RowGroup>
        </>
      )}
    </EditorScaffold>
  );
}
