import { sortBreakers } from '../panelLayout/numbering';
import type { EntityRef, EntityType, RecordRef } from './document';
import { listSortedRooms, type ProjectIndex } from './projectIndex';
import type { Breaker } from './schemas';

/** Returns every breaker, by panel and then by printed number. */
export function listSortedBreakers(index: ProjectIndex): Breaker[] {
  return index.panels.flatMap((panel) => sortBreakers(panel, index.breakersByPanelId.get(panel.id) ?? []));
}

function listSortedRecords(index: ProjectIndex, type: EntityType): readonly { id: string }[] {
  switch (type) {
    case 'floor':
      return index.sortedFloors;
    case 'room':
      return listSortedRooms(index);
    case 'panel':
      return index.panels;
    case 'breaker':
      return listSortedBreakers(index);
    case 'circuit':
      return [
        ...listSortedBreakers(index).flatMap((breaker) => index.circuitsByBreakerId.get(breaker.id) ?? []),
        ...index.circuits.filter((circuit) => circuit.breakerId === null),
      ];
    case 'device':
      return listSortedRooms(index).flatMap((room) => index.devicesByRoomId.get(room.id) ?? []);
    case 'junction':
      return listSortedRooms(index).flatMap((room) => index.junctionBoxesByRoomId.get(room.id) ?? []);
    case 'connection':
      return index.connections;
  }
}

/** Returns every entity of `types` in display order, for a list or a picker. */
export function listEntityRefs<Type extends EntityType>(
  index: ProjectIndex,
  ...types: Type[]
): RecordRef<Type>[] {
  return types.flatMap((type) => listSortedRecords(index, type).map(({ id }) => ({ type, id })));
}

export function hasEntity(index: ProjectIndex, { type, id }: EntityRef): boolean {
  if (type === 'floor') return index.floorsById.has(id);
  if (type === 'room') return index.roomsById.has(id);
  if (type === 'connection') return index.connections.some((connection) => connection.id === id);
  return [
    index.panelsById,
    index.breakersById,
    index.circuitsById,
    index.devicesById,
    index.junctionBoxesById,
  ].some((recordsById) => recordsById.has(id));
}
