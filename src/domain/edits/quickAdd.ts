import { getFeedGraph } from '../feedGraph/buildFeedGraph';
import { listFedPanels } from '../feedGraph/queries';
import type { ProjectDocument } from '../model/document';
import {
  DEVICE_TYPE_NAMES,
  getNextCircuitColor,
  getNumberedName,
  getUniqueName,
  suggestRoomCategory,
} from '../model/recordDefaults';
import { createCircuit, createRoom } from '../model/recordFactories';
import {
  deviceSchema,
  junctionBoxSchema,
  type Breaker,
  type Circuit,
  type Device,
  type Floor,
  type JunctionBox,
} from '../model/schemas';
import { getBreakerNumber } from '../panelLayout/numbering';
import { acceptEdit, upsertRecord, type DocumentEdit } from './editResult';

// Edits that create a record with default values and no form.

const WIRED_ITEM_DEFAULTS = junctionBoxSchema.omit({ id: true, roomId: true, name: true }).parse({});
const DEVICE_DEFAULTS = deviceSchema.omit({ id: true, roomId: true, name: true, type: true }).parse({});

export function createTopFloor(document: ProjectDocument, id: string, name: string): Floor {
  const order = document.floors.reduce((highest, floor) => Math.max(highest, floor.order + 1), 0);
  return { id, projectId: document.project.id, name, order };
}

export function addFloor(name: string): DocumentEdit {
  return (document, { createId }) =>
    acceptEdit(
      upsertRecord(
        document,
        'floors',
        createTopFloor(document, createId(), getUniqueName(name, document.floors)),
      ),
    );
}

export function addRoom(floorId: string, name: string): DocumentEdit {
  return (document, { createId }) => {
    const room = createRoom({
      id: createId(),
      floorId,
      name: getUniqueName(name, document.rooms),
      category: suggestRoomCategory(name),
    });
    return acceptEdit(upsertRecord(document, 'rooms', room));
  };
}

/** Returns a name such as "Outlet 3" that is unique in the room. */
export function getDefaultDeviceName(
  devices: readonly Device[],
  { roomId, type }: Pick<Device, 'roomId' | 'type'>,
): string {
  return getNumberedName(
    DEVICE_TYPE_NAMES[type],
    devices.filter((device) => device.roomId === roomId),
  );
}

/** `roomId` is empty in a form whose room has not been chosen yet. */
export function createNumberedDevice(
  document: ProjectDocument,
  fields: Pick<Device, 'id' | 'roomId' | 'type' | 'circuitId'>,
): Device {
  return { ...DEVICE_DEFAULTS, ...fields, name: getDefaultDeviceName(document.devices, fields) };
}

export function addDevice(fields: Pick<Device, 'roomId' | 'type' | 'circuitId'>): DocumentEdit {
  return (document, { createId }) =>
    acceptEdit(
      upsertRecord(document, 'devices', createNumberedDevice(document, { ...fields, id: createId() })),
    );
}

/** Returns a new circuit on `breaker`, named after its label or, without one, after its number. */
export function createBreakerCircuit(document: ProjectDocument, breaker: Breaker, id: string): Circuit {
  const panel = document.panels.find((each) => each.id === breaker.panelId);
  const breakerNumber = panel && getBreakerNumber(panel, breaker);
  return createCircuit({
    id,
    projectId: document.project.id,
    name:
      breaker.label ||
      (breakerNumber ? `Circuit ${breakerNumber}` : getNumberedName('Circuit', document.circuits)),
    color: getNextCircuitColor(document.circuits),
    breakerId: breaker.id,
  });
}

/** Returns the branch breakers that have no circuit and feed no panel. */
export function listBreakersWithoutCircuit(document: ProjectDocument): Breaker[] {
  const graph = getFeedGraph(document);
  return graph.breakers.filter(
    ({ id, type, role }) =>
      type !== 'main' &&
      role === 'branch' &&
      !graph.circuitsByBreakerId.has(id) &&
      listFedPanels(graph, id).length === 0,
  );
}

export function addCircuitForEachBreaker(): DocumentEdit {
  return (document, { createId }) =>
    acceptEdit(
      listBreakersWithoutCircuit(document).reduce(
        (next, breaker) => upsertRecord(next, 'circuits', createBreakerCircuit(next, breaker, createId())),
        document,
      ),
    );
}

export function addBreakerCircuit(breaker: Breaker, circuitId: string): DocumentEdit {
  return (document) =>
    acceptEdit(upsertRecord(document, 'circuits', createBreakerCircuit(document, breaker, circuitId)));
}

export function createNumberedJunctionBox(
  document: ProjectDocument,
  fields: Pick<JunctionBox, 'id' | 'roomId' | 'circuitId'>,
): JunctionBox {
  const roomBoxes = document.junctionBoxes.filter((box) => box.roomId === fields.roomId);
  return { ...WIRED_ITEM_DEFAULTS, ...fields, name: getNumberedName('Junction box', roomBoxes) };
}

export function addJunctionBox(fields: Pick<JunctionBox, 'roomId' | 'circuitId'>): DocumentEdit {
  return (document, { createId }) =>
    acceptEdit(
      upsertRecord(
        document,
        'junctionBoxes',
        createNumberedJunctionBox(document, { ...fields, id: createId() }),
      ),
    );
}
