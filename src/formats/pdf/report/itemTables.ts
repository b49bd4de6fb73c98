import { isDefined } from '../../../domain/collections';
import type { FeedGraph } from '../../../domain/feedGraph/feedNode';
import type { EntityRef } from '../../../domain/model/document';
import { listSortedRooms } from '../../../domain/model/projectIndex';
import { DEVICE_TYPE_NAMES } from '../../../domain/model/recordDefaults';
import type { Connection, Device, WiredItem } from '../../../domain/model/schemas';
import { describeEntity } from '../../text/entityText';
import { formatNameList, formatWatts, joinDetails } from '../../text/quantityText';
import type { Block } from '../base/pagination';
import { createTable, type AnnotatedRow, type TableCell, type TableRow } from '../base/table';
import { styleText } from '../base/textBlocks';
import { formatRoomTitle, listItemBreakers } from '../itemBreakers';

const BREAKER_COLUMNS = [
  { title: 'Turn off', weight: 7 },
  { title: 'Tested', weight: 7 },
];
const DEVICE_COLUMNS = [{ title: 'Device', weight: 8 }, { title: 'Type', weight: 5 }, ...BREAKER_COLUMNS];
const JUNCTION_BOX_COLUMNS = [{ title: 'Box', weight: 8 }, { title: 'Room', weight: 5 }, ...BREAKER_COLUMNS];
const CONNECTION_COLUMNS = [
  { title: 'From', weight: 1 },
  { title: 'To', weight: 1 },
  { title: 'Wire', weight: 1 },
];

/** Returns the cells of the "Turn off" and "Tested" columns. */
function createBreakerCells(graph: FeedGraph, item: WiredItem): TableCell[] {
  const breakers = listItemBreakers(graph, item);
  return [
    breakers.map(({ badge, location }) => styleText(joinDetails(badge, location), 'strong')),
    breakers.map(({ badge, status, isVerified }) =>
      styleText(
        breakers.length > 1 && status ? `${badge}: ${status}` : status,
        isVerified ? 'body' : 'caption',
      ),
    ),
  ];
}

function createDeviceRow(graph: FeedGraph, device: Device): AnnotatedRow {
  const switchNames = device.controllingSwitchIds
    .map((id) => graph.devicesById.get(id)?.name)
    .filter(isDefined);
  const nameCell = [
    styleText(device.name),
    styleText(device.isCriticalLoad ? 'Must stay on' : '', 'strong'),
    styleText(switchNames.length > 0 ? `Switched by ${formatNameList(switchNames)}` : '', 'caption'),
  ];
  const typeText = joinDetails(
    DEVICE_TYPE_NAMES[device.type],
    device.loadWatts !== null && formatWatts(device.loadWatts),
  );
  return {
    cells: [nameCell, [styleText(typeText, 'caption')], ...createBreakerCells(graph, device)],
    note: device.notes,
  };
}

export function createRoomIndex(graph: FeedGraph, width: number): Block[] {
  const groups = listSortedRooms(graph).map((room) => ({
    title: formatRoomTitle(graph, room),
    note: room.notes,
    rows: graph.devicesByRoomId.get(room.id)?.map((device) => createDeviceRow(graph, device)) ?? [
      [[styleText('No devices recorded', 'caption')]],
    ],
  }));
  return createTable(DEVICE_COLUMNS, groups, width);
}

export function createJunctionBoxTable(graph: FeedGraph, width: number): Block[] {
  const rows = listSortedRooms(graph).flatMap((room) =>
    (graph.junctionBoxesByRoomId.get(room.id) ?? []).map((box) => ({
      cells: [box.name, room.name, ...createBreakerCells(graph, box)],
      note: box.notes,
    })),
  );
  return createTable(JUNCTION_BOX_COLUMNS, [{ rows }], width);
}

function createConnectionRow(graph: FeedGraph, connection: Connection): TableRow {
  function formatEnd(entity: EntityRef): string {
    const { name, location } = describeEntity(graph, entity);
    return location ? `${name} (${location})` : name;
  }
  const isFromGfci = graph.devicesById.get(connection.fromId)?.type === 'gfci_outlet';
  const terminalText =
    connection.sourceTerminal === 'load' ? 'GFCI load side' : 'GFCI line side, not protected by it';
  return [
    formatEnd({ type: connection.fromType, id: connection.fromId }),
    formatEnd({ type: connection.toType, id: connection.toId }),
    [styleText(connection.wireNote), styleText(isFromGfci ? terminalText : '', 'caption')],
  ];
}

export function createConnectionTable(graph: FeedGraph, width: number): Block[] {
  const rows = graph.connections.map((connection) => createConnectionRow(graph, connection));
  return createTable(CONNECTION_COLUMNS, [{ rows }], width);
}
