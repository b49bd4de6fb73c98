import { memoizeByIdentity } from '../collections';
import {
  acceptEdit,
  combineEdits,
  rejectEdit,
  removeWhere,
  updateWhere,
  upsertRecord,
  type DocumentEdit,
} from '../edits/editResult';
import { createNumberedDevice } from '../edits/quickAdd';
import { reassignDependents } from '../edits/reassignDependents';
import type { ProjectEntities } from '../model/document';
import { getNextCircuitColor } from '../model/recordDefaults';
import { createCircuit } from '../model/recordFactories';
import type { Circuit, Device } from '../model/schemas';

// A test turns off one interrupter (a breaker or a GFCI outlet), and the user marks the devices that lose
// power. A mark must be saved and undoable, but must not name a breaker until the power has returned.
// Marks are therefore stored as membership of a pending circuit: an additional circuit that has no breaker.
// Whatever reads the document meanwhile sees the device's previous record, plus "breaker unknown".

const PENDING_ID_PREFIX = 'pending-test';
const PENDING_ID_PATTERN = new RegExp(`^${PENDING_ID_PREFIX}:[^:]+:(.+)$`);
const PENDING_CIRCUIT_NAME = 'Unfinished test';

/** A pending circuit to which the user has assigned a breaker is an ordinary circuit from then on. */
const getPendingCircuitIds = memoizeByIdentity((circuits: Circuit[]) => {
  const circuitIdsByInterrupterId = new Map<string, string>();
  for (const { id, breakerId } of circuits) {
    const interrupterId = breakerId === null ? PENDING_ID_PATTERN.exec(id)?.[1] : undefined;
    if (interrupterId) circuitIdsByInterrupterId.set(interrupterId, id);
  }
  return circuitIdsByInterrupterId;
});

/** Returns the IDs of the interrupters whose test has been neither recorded nor discarded. */
export function listPendingInterrupterIds(entities: ProjectEntities): string[] {
  return [...getPendingCircuitIds(entities.circuits).keys()];
}

export function isDeviceMarked(entities: ProjectEntities, interrupterId: string, device: Device): boolean {
  const circuitId = getPendingCircuitIds(entities.circuits).get(interrupterId);
  return circuitId !== undefined && device.additionalCircuitIds.includes(circuitId);
}

export function listMarkedDevices(entities: ProjectEntities, interrupterId: string): Device[] {
  return entities.devices.filter((device) => isDeviceMarked(entities, interrupterId, device));
}

/** Removes the marks of the test, which leaves every device as it was recorded before. */
export function discardPendingTest(interrupterId: string): DocumentEdit {
  return (document, context) => {
    const circuitId = getPendingCircuitIds(document.circuits).get(interrupterId);
    if (circuitId === undefined) return acceptEdit(document);
    return combineEdits(reassignDependents({ type: 'circuit', id: circuitId }, null), (next) =>
      acceptEdit({ ...next, circuits: removeWhere(next.circuits, ({ id }) => id === circuitId) }),
    )(document, context);
  };
}

export function toggleDeviceMark(interrupterId: string, deviceId: string): DocumentEdit {
  return (document, context) => {
    const device = document.devices.find(({ id }) => id === deviceId);
    if (!device) return rejectEdit({ code: 'record_not_found' });
    const isMarked = isDeviceMarked(document, interrupterId, device);
    if (isMarked && listMarkedDevices(document, interrupterId).length === 1) {
      return discardPendingTest(interrupterId)(document, context);
    }

    const existingId = getPendingCircuitIds(document.circuits).get(interrupterId);
    const circuitId = existingId ?? `${PENDING_ID_PREFIX}:${context.createId()}:${interrupterId}`;
    const devices = updateWhere(
      document.devices,
      (each) => each === device,
      ({ additionalCircuitIds }) => ({
        additionalCircuitIds: isMarked
          ? additionalCircuitIds.filter((id) => id !== circuitId)
          : [...additionalCircuitIds, circuitId],
      }),
    );
    if (existingId) return acceptEdit({ ...document, devices });
    const circuit = createCircuit({
      id: circuitId,
      projectId: document.project.id,
      name: PENDING_CIRCUIT_NAME,
      color: getNextCircuitColor(document.circuits),
    });
    return acceptEdit(upsertRecord({ ...document, devices }, 'circuits', circuit));
  };
}

export function addMarkedDevice(
  interrupterId: string,
  fields: Pick<Device, 'roomId' | 'type'>,
): DocumentEdit {
  return (document, context) => {
    const device = createNumberedDevice(document, { ...fields, id: context.createId(), circuitId: null });
    return toggleDeviceMark(interrupterId, device.id)(upsertRecord(document, 'devices', device), context);
  };
}
