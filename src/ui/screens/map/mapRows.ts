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
  const partCount = Math.max(Math.ceil(items.length / MAX_CHIPS_PER_ROW), 1);
  return Array.from({ length: partCount }, (_, partIndex) => ({
    kind: 'room',
    key: `${room.id}/${partIndex}`,
    room,
    items: items.slice(partIndex * MAX_CHIPS_PER_ROW, (partIndex + 1) * MAX_CHIPS_PER_ROW),
    isFirstPart: partIndex === 0,
    isLastPart: partIndex === partCount - 1,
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
