import Footprints from 'lucide-react-native/icons/footprints';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { JSX } from 'react';
import { FormProvider, useController } from 'react-hook-form';

import { createNumberedDevice, getDefaultDeviceName } from '../../../domain/edits/quickAdd';
import { COMMON_DEVICE_NAMES } from '../../../domain/model/commonNames';
import { DEVICE_TYPE_NAMES, isNumberedName } from '../../../domain/model/recordDefaults';
import type { DeviceType } from '../../../domain/model/schemas';
import { joinDetails } from '../../../formats/text/quantityText';
import { RowGroup } from '../../components/Card';
import { DeviceTypeTiles } from '../../components/DeviceTypeTiles';
import { ListRow } from '../../components/ListRow';
import { ShutoffList } from '../../components/ShutoffList';
import { useFeedGraph } from '../../hooks/storeHooks';
import type { RootScreenProps } from '../../navigation/routes';
import { EditorScaffold } from '../form/EditorScaffold';
import { FormTextField } from '../form/FormFields';
import { NameField } from '../form/NameField';
import { TraceButton } from '../form/TraceButton';
import { useEditedRecord } from '../form/useEditedRecord';
import { useEditorForm } from '../form/useEditorForm';
import { DeviceDetails } from './DeviceDetails';
import { useSaveWiredItem } from './useSaveWiredItem';
import { deviceFormSchema } from './wiredItemForm';
import { WiringFields } from './WiringFields';

export function DeviceEditor({
  route: { params },
  navigation,
}: RootScreenProps<'DeviceEditor'>): JSX.Element {
  const graph = useFeedGraph();
  const saveItem = useSaveWiredItem();
  const { record: device, isNew } = useEditedRecord('devices', params.id, (id, document) =>
    createNumberedDevice(document, {
      id,
      type: 'outlet',
      roomId: params.roomId ?? '',
      circuitId: params.circuitId ?? null,
    }),
  );
  const { circuitVerifiedAt, pendingInterrupterIds, ...editableFields } = device;
  const editor = useEditorForm({
    schema: deviceFormSchema,
    defaultValues: { ...editableFields, sources: [...(graph.connectionsByTargetId.get(device.id) ?? [])] },
    save: ({ sources, ...values }) =>
      saveItem({ ...values, circuitVerifiedAt, pendingInterrupterIds }, sources),
  });
  const { control, getValues, setValue } = editor.form;
  const { field: typeField } = useController({ control, name: 'type' });

  /** A default name follows the type, so that a light is not called "Outlet 1". */
  function changeType(type: DeviceType): void {
    if (type !== typeField.value && isNumberedName(DEVICE_TYPE_NAMES[typeField.value], getValues('name'))) {
      setValue('name', getDefaultDeviceName(graph.devices, { roomId: getValues('roomId'), type }), {
        shouldDirty: true,
      });
    }
    typeField.onChange(type);
  }

  const item = isNew ? undefined : ({ type: 'device', id: device.id } as const);
  const hasDefaultName = isNumberedName(DEVICE_TYPE_NAMES[device.type], device.name);
  return (
    <EditorScaffold
      title={isNew ? 'New device' : device.name}
      subtitle={item && joinDetails(DEVICE_TYPE_NAMES[device.type], graph.roomsById.get(device.roomId)?.name)}
      actions={item && <TraceButton item={item} />}
      editor={editor}
      entity={item}
    >
      {item && <ShutoffList item={item} />}
      <NameField
        control={control}
        name="name"
        suggestions={hasDefaultName ? COMMON_DEVICE_NAMES[typeField.value] : []}
      />
      <DeviceTypeTiles selectedType={typeField.value} onPress={changeType} />
      <FormProvider {...editor.form}>
        <WiringFields itemType="device" />
      </FormProvider>
      <FormTextField control={control} name="notes" label="Notes" multiline />
      <DeviceDetails control={control} />
      {item && (
        <RowGroup>
          <ListRow
            title="Find its breaker"
            icon={Footprints}
            onPress={() => navigation.navigate('FindCircuits', { deviceId: item.id })}
          />
          <ListRow
            title="Troubleshoot"
            icon={LifeBuoy}
            onPress={() => navigation.navigate('TroubleshootStart', { target: item })}
          />
        </RowGroup>
      )}
    </EditorScaffold>
  );
}
