import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useEffect, type JSX } from 'react';

import { commitEdit } from '../../app/editThunks';
import { saveRoom } from '../../domain/edits/homeEdits';
import { COMMON_ROOM_NAMES } from '../../domain/model/commonNames';
import { getNumberedName, suggestRoomCategory } from '../../domain/model/recordDefaults';
import { ROOM_CATEGORIES, roomSchema, type Room } from '../../domain/model/schemas';
import { capitalizeText } from '../../formats/text/quantityText';
import { RowGroup } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { useAppDispatch } from '../hooks/storeHooks';
import type { RootScreenProps } from '../navigation/routes';
import { EditorScaffold } from './form/EditorScaffold';
import { FormEntityRow } from './form/EntityPickerRow';
import { FormChoiceRow, FormTextField } from './form/FormFields';
import { requiredNameSchema } from './form/formSchemas';
import { NameField } from './form/NameField';
import { useEditedRecord } from './form/useEditedRecord';
import { useEditorForm } from './form/useEditorForm';

const roomFormSchema = roomSchema.extend({ name: requiredNameSchema });

const CATEGORY_CHOICES = [
  { value: null, label: 'Not recorded' },
  ...ROOM_CATEGORIES.map((value) => ({ value, label: capitalizeText(value) })),
];

export function RoomEditor({ route, navigation }: RootScreenProps<'RoomEditor'>): JSX.Element {
  const dispatch = useAppDispatch();
  const { record: room, isNew } = useEditedRecord(
    'rooms',
    route.params.id,
    (id, { floors, rooms }): Room => ({
      id,
      floorId: route.params.floorId ?? floors[0]?.id ?? '',
      name: getNumberedName('Room', rooms),
      category: null,
      notes: '',
    }),
  );
  const editor = useEditorForm({
    schema: roomFormSchema,
    defaultValues: room,
    save: (values) => dispatch(commitEdit(saveRoom(values), `Saved ${values.name}`)),
  });
  const { control, subscribe, getFieldState, setValue } = editor.form;

  // A new room's kind follows its name until the user chooses one.
  useEffect(
    () =>
      subscribe({
        name: 'name',
        formState: { values: true },
        callback({ name, values }) {
          if (isNew && name === 'name' && !getFieldState('category').isTouched)
            setValue('category', suggestRoomCategory(values.name));
        },
      }),
    [isNew, subscribe, getFieldState, setValue],
  );

  const entity = isNew ? undefined : ({ type: 'room', id: room.id } as const);
  return (
    <EditorScaffold
      title={isNew ? 'New room' : room.name}
      subtitle={entity && 'Room'}
      editor={editor}
      entity={entity}
    >
      <NameField control={control} name="name" suggestions={isNew ? COMMON_ROOM_NAMES : []} />
      <RowGroup>
        <FormEntityRow control={control} name="floorId" label="Floor" type="floor" canCreate />
        <FormChoiceRow control={control} name="category" label="Kind of room" choices={CATEGORY_CHOICES} />
      </RowGroup>
      <FormTextField control={control} name="notes" label="Notes" multiline />
      {entity && (
        <RowGroup>
          <ListRow
            title="Troubleshoot this room"
            icon={LifeBuoy}
            onPress={() => navigation.navigate('TroubleshootStart', { target: entity })}
          />
        </RowGroup>
      )}
    </EditorScaffold>
  );
}
