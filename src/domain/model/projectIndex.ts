import { groupByKey, memoizeByIdentity } from '../collections';
import type { ProjectEntities, RecordRef } from './document';
import {
  isDevice,
  type Breaker,
  type Circuit,
  type Connection,
  type Device,
  type Floor,
  type JunctionBox,
  type Panel,
  type Room,
  type WiredItem,
} from './schemas';

type RecordsById<Value> = ReadonlyMap<string, Value>;
type GroupsById<Value> = ReadonlyMap<string, readonly Value[]>;

/** The entities of one project with lookup tables. */
export interface ProjectIndex extends ProjectEntities {
  readonly sortedFloors: readonly Floor[];
  readonly floorsById: RecordsById<Floor>;
  readonly roomsById: RecordsById<Room>;
  readonly roomsByFloorId: GroupsById<Room>;
  readonly panelsById: RecordsById<Panel>;
  readonly breakersById: RecordsById<Breaker>;
  readonly breakersByPanelId: GroupsById<Breaker>;
  readonly circuitsById: RecordsById<Circuit>;
  readonly circuitsByBreakerId: GroupsById<Circuit>;
  readonly devicesById: RecordsById<Device>;
  readonly devicesByRoomId: GroupsById<Device>;
  readonly junctionBoxesById: RecordsById<JunctionBox>;
  readonly junctionBoxesByRoomId: GroupsById<JunctionBox>;
  readonly connectionsBySourceId: GroupsById<Connection>;
  readonly connectionsByTargetId: GroupsById<Connection>;
}

export function indexById<Value extends { id: string }>(records: readonly Value[]): Map<string, Value> {
  const recordsById = new Map<string, Value>();
  for (const record of records) recordsById.set(record.id, record);
  return recordsById;
}

// Each collection is indexed on its own, so an edit re-indexes only the collections that it replaced.
const indexFloors = memoizeByIdentity((floors: Floor[]) => ({
  floors,
  floorsById: indexById(floors),
  sortedFloors: [...floors].sort((first, second) => first.order - second.order),
}));
const indexRooms = memoizeByIdentity((rooms: Room[]) => ({
  rooms,
  roomsById: indexById(rooms),
  roomsByFloorId: groupByKey(rooms, (room) => room.floorId),
}));
const indexPanels = memoizeByIdentity((panels: Panel[]) => ({ panels, panelsById: indexById(panels) }));
const indexBreakers = memoizeByIdentity((breakers: Breaker[]) => ({
  breakers,
  breakersById: indexById(breakers),
  breakersByPanelId: groupByKey(breakers, (breaker) => breaker.panelId),
}));
const indexCircuits = memoizeByIdentity((circuits: Circuit[]) => ({
  circuits,
  circuitsById: indexById(circuits),
  circuitsByBreakerId: groupByKey(circuits, (circuit) => circuit.breakerId),
}));
const indexDevices = memoizeByIdentity((devices: Device[]) => ({
  devices,
  devicesById: indexById(devices),
  devicesByRoomId: groupByKey(devices, (device) => device.roomId),
}));
const indexJunctionBoxes = memoizeByIdentity((junctionBoxes: JunctionBox[]) => ({
  junctionBoxes,
  junctionBoxesById: indexById(junctionBoxes),
  junctionBoxesByRoomId: groupByKey(junctionBoxes, (box) => box.roomId),
}));
const indexConnections = memoizeByIdentity((connections: Connection[]) => ({
  connections,
  connectionsBySourceId: groupByKey(connections, (connection) => connection.fromId),
  connectionsByTargetId: groupByKey(connections, (connection) => connection.toId),
}));

export function getProjectIndex(entities: ProjectEntities): ProjectIndex {
  return {
    ...indexFloors(entities.floors),
    ...indexRooms(entities.rooms),
    ...indexPanels(entities.panels),
    ...indexBreakers(entities.breakers),
    ...indexCircuits(entities.circuits),
    ...indexDevices(entities.devices),
    ...indexJunctionBoxes(entities.junctionBoxes),
    ...indexConnections(entities.connections),
  };
}

export function findWiredItem(index: ProjectIndex, id: string): WiredItem | undefined {
  return index.devicesById.get(id) ?? index.junctionBoxesById.get(id);
}

export function getWiredItemRef(item: WiredItem): RecordRef<'device' | 'junction'> {
  return { type: isDevice(item) ? 'device' : 'junction', id: item.id };
}

/** Returns all rooms in map order: by floor, then in creation order. */
export function listSortedRooms(index: ProjectIndex): Room[] {
  return index.sortedFloors.flatMap((floor) => index.roomsByFloorId.get(floor.id) ?? []);
}

export function listRoomItems(index: ProjectIndex, roomId: string): WiredItem[] {
  return [...(index.devicesByRoomId.get(roomId) ?? []), ...(index.junctionBoxesByRoomId.get(roomId) ?? [])];
}

export function findMainBreaker(index: ProjectIndex, panelId: string): Breaker | undefined {
  return index.breakersByPanelId.get(panelId)?.find((breaker) => breaker.type === 'main');
}

const groupSharedNeutralReferences = memoizeByIdentity((circuits: Circuit[]) =>
  groupByKey(circuits, (circuit) => circuit.sharedNeutralCircuitId),
);

/** Reads `sharedNeutralCircuitId` in both directions. */
export function listSharedNeutralPartners(index: ProjectIndex, circuit: Circuit): Circuit[] {
  const partners = new Set(groupSharedNeutralReferences(index.circuits).get(circuit.id));
  const namedPartner = index.circuitsById.get(circuit.sharedNeutralCircuitId ?? '');
  if (namedPartner) partners.add(namedPartner);
  partners.delete(circuit);
  return [...partners];
}
