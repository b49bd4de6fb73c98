import { removeDuplicates } from '../collections';
import { acceptEdit, rejectEdit, updateWhere, upsertRecord, type DocumentEdit } from '../edits/editResult';
import { createNumberedDevice } from '../edits/quickAdd';
import type { ProjectEntities } from '../model/document';
import type { Device } from '../model/schemas';

// A test turns off one interrupter (a breaker or a GFCI outlet), and the user marks the devices that lose
// power. A mark is saved and undoable, but changes no circuit until the power has returned.

/** Returns the IDs of the interrupters whose test has been neither recorded nor discarded. */
export function listPendingInterrupterIds(entities: ProjectEntities): string[] {
  return removeDuplicates(entities.devices.flatMap((device) => device.pendingInterrupterIds));
}

export function isDeviceMarked(device: Device, interrupterId: string): boolean {
  return device.pendingInterrupterIds.includes(interrupterId);
}

export function listMarkedDevices(entities: ProjectEntities, interrupterId: string): Device[] {
  return entities.devices.filter((device) => isDeviceMarked(device, interrupterId));
}

function toggleMark(device: Device, interrupterId: string): Device {
  const otherIds = device.pendingInterrupterIds.filter((id) => id !== interrupterId);
  return {
    ...device,
    pendingInterrupterIds: isDeviceMarked(device, interrupterId) ? otherIds : [...otherIds, interrupterId],
  };
}

/** Removes the marks of the test, which leaves every device as it was recorded before. */
export function discardPendingTest(interrupterId: string): DocumentEdit {
  return (document) => {
    const devices = updateWhere(
      document.devices,
      (device) => isDeviceMarked(device, interrupterId),
      (device) => toggleMark(device, interrupterId),
    );
    return acceptEdit({ ...document, devices });
  };
}

export function toggleDeviceMark(interrupterId: string, deviceId: string): DocumentEdit {
  return (document) => {
    const device = document.devices.find(({ id }) => id === deviceId);
    return device
      ? acceptEdit(upsertRecord(document, 'devices', toggleMark(device, interrupterId)))
      : rejectEdit({ code: 'record_not_found' });
  };
}

export function addMarkedDevice(
  interrupterId: string,
  fields: Pick<Device, 'roomId' | 'type'>,
): DocumentEdit {
  return (document, { createId }) => {
    const device = createNumberedDevice(document, { ...fields, id: createId(), circuitId: null });
    return acceptEdit(upsertRecord(document, 'devices', toggleMark(device, interrupterId)));
  };
}
