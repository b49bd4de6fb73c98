import { appendToGroup, groupByKey } from '../../../domain/collections';
import { suggestRoomCategory } from '../../../domain/model/recordDefaults';
import { createRoom } from '../../../domain/model/recordFactories';
import type { Floor, Room } from '../../../domain/model/schemas';
import { joinLines } from '../cellValues';
import { getNameKey } from '../panelNames';
import { quoteText } from '../scheduleText';
import type { Entry } from '../table/readEntries';
import type { ImportContext } from './ImportContext';

const DEFAULT_FLOOR_NAME = 'Main floor';
const DEFAULT_ROOM_NAME = 'Unsorted';

/** Matches or adds the room of each entry. Entries must be passed in sheet order. */
export class RoomResolver {
  private readonly floorsByNameKey: Map<string, Floor>;
  private readonly roomsByNameKey: Map<string, Room[]>;
  private readonly previousNames = { floor: '', room: '' };
  private nextFloorOrder: number;

  constructor(private readonly context: ImportContext) {
    const { sortedFloors, rooms } = context.draft.recorded;
    this.floorsByNameKey = new Map(sortedFloors.map((floor) => [getNameKey(floor.name), floor]));
    this.roomsByNameKey = groupByKey(rooms, (room) => getNameKey(room.name));
    this.nextFloorOrder = (sortedFloors.at(-1)?.order ?? -1) + 1;
  }

  resolveRoom(entry: Entry): Room {
    const floorName = this.readName(entry, 'floor');
    const name = this.readName(entry, 'room') || DEFAULT_ROOM_NAME;
    const namesakes = this.roomsByNameKey.get(getNameKey(name)) ?? [];
    if (!floorName && namesakes[0]) return this.chooseNamesake(name, namesakes) ?? namesakes[0];

    const recordedRoom = this.askAboutRecordedRoom(name, floorName, namesakes);
    if (recordedRoom) return recordedRoom;

    const { draft } = this.context;
    const floorId = (floorName ? this.ensureFloor(floorName) : this.chooseDefaultFloor()).id;
    const existingRoom = namesakes.find((room) => room.floorId === floorId);
    if (existingRoom) return existingRoom;
    const room = createRoom({ id: draft.createId(), floorId, name, category: suggestRoomCategory(name) });
    draft.rooms.set(room.id, room);
    appendToGroup(this.roomsByNameKey, getNameKey(name), room);
    return room;
  }

  /** An empty cell under a filled one is usually the lower part of a merged cell. */
  readName(entry: Entry, meaning: 'floor' | 'room'): string {
    const name = joinLines(entry.values[meaning] ?? '');
    if (name) this.previousNames[meaning] = name;
    if (name || !this.previousNames[meaning]) return name;
    const reading = this.context.decisions.inferValue<'above' | 'unknown'>(
      {
        id: `missing:${meaning}`,
        topic: 'wiring',
        title: `Rows with no ${meaning}`,
        options: [
          { value: 'above', label: `They share the ${meaning} of the row above` },
          { value: 'unknown', label: `Their ${meaning} is not known` },
        ],
      },
      'above',
    );
    return reading === 'above' ? this.previousNames[meaning] : '';
  }

  /** A floor that the project lacks can be a recorded floor under another name. */
  private askAboutRecordedRoom(
    name: string,
    floorName: string,
    namesakes: readonly Room[],
  ): Room | undefined {
    const { decisions, draft } = this.context;
    const recordedRooms = namesakes.filter(({ id }) => draft.recorded.roomsById.has(id));
    const floorId = this.floorsByNameKey.get(getNameKey(floorName))?.id ?? '';
    if (recordedRooms.length === 0 || draft.recorded.floorsById.has(floorId)) return undefined;
    const answer = decisions.askQuestion({
      id: `recordedRoom:${getNameKey(floorName)}:${getNameKey(name)}`,
      topic: 'wiring',
      title: `Is ${quoteText(name)} on ${quoteText(floorName)} already in this project?`,
      options: [
        ...recordedRooms.map((room) => ({
          value: room.id,
          label: `Yes, the one on ${draft.floors.get(room.floorId)?.name}`,
        })),
        { value: 'new', label: 'No, it is another room' },
      ],
    });
    return recordedRooms.find(({ id }) => id === answer);
  }

  private chooseNamesake(name: string, namesakes: readonly Room[]): Room | undefined {
    if (namesakes.length < 2) return undefined;
    const { decisions, draft } = this.context;
    const answer = decisions.askQuestion({
      id: `room:${getNameKey(name)}`,
      topic: 'wiring',
      title: `Which ${quoteText(name)} does the sheet mean?`,
      options: namesakes.map(({ floorId }, index) => ({
        value: String(index),
        label: `On ${draft.floors.get(floorId)?.name}`,
      })),
    });
    return namesakes[Number(answer)];
  }

  private chooseDefaultFloor(): Floor {
    const { decisions, draft } = this.context;
    const recordedNames = draft.recorded.sortedFloors.map(({ name }) => name);
    const names = [...new Set([...recordedNames, DEFAULT_FLOOR_NAME, 'Unsorted'])];
    const name = decisions.inferValue(
      {
        id: 'defaultFloor',
        topic: 'wiring',
        title: 'Floor for new rooms that have none',
        options: names.map((value) => ({ value, label: value })),
      },
      (recordedNames.length === 1 && recordedNames[0]) || DEFAULT_FLOOR_NAME,
    );
    return this.ensureFloor(name);
  }

  private ensureFloor(name: string): Floor {
    const existingFloor = this.floorsByNameKey.get(getNameKey(name));
    if (existingFloor) return existingFloor;
    const { draft } = this.context;
    const floor = { id: draft.createId(), projectId: draft.projectId, name, order: this.nextFloorOrder++ };
    draft.floors.set(floor.id, floor);
    this.floorsByNameKey.set(getNameKey(name), floor);
    return floor;
  }
}
