import { splitIntoGroups } from '../../../domain/collections';
import { listRoomItems, type ProjectIndex } from '../../../domain/model/projectIndex';
import type { Floor, Room, WiredItem } from '../../../domain/model/schemas';

/** A larger room is split over several list rows, so that only its visible chips render. */
const MAX_CHIPS_PER_ROW = 24;

export interface RoomRow {
  readonly kind: 'room';
  readonly key: string;
  readonly room: Room;
  readonly items: readonly WiredItem[];
  readonly isFirstPart: boolean;
  readonly isLastPart: boolean;
}

export type MapRow =
  | { readonly kind: 'floor'; readonly key: string; readonly floor: Floor; readonly hasRooms: boolean }
  | RoomRow;

function getRoomRows(index: ProjectIndex, room: Room): RoomRow[] {
  const items = listRoomItems(index, room.id);
  const parts = items.length > 0 ? splitIntoGroups(items, MAX_CHIPS_PER_ROW) : [[]];
  return parts.map((partItems, partIndex) => ({
    kind: 'room',
    key: `${room.id}/${partIndex}`,
    room,
    items: partItems,
    isFirstPart: partIndex === 0,
    isLastPart: partIndex === parts.length - 1,
  }));
}

export function getMapRows(index: ProjectIndex): MapRow[] {
  return index.sortedFloors.flatMap((floor): MapRow[] => {
    const rooms = index.roomsByFloorId.get(floor.id) ?? [];
    return [
      { kind: 'floor', key: floor.id, floor, hasRooms: rooms.length > 0 },
      ...rooms.flatMap((room) => getRoomRows(index, room)),
    ];
  });
}
