import Papa from 'papaparse';

import type { FeedGraph } from '../../domain/feedGraph/feedNode';
import {
  findEffectiveCircuit,
  hasKnownBreaker,
  listFedPanels,
  listFeedingBreakers,
} from '../../domain/feedGraph/queries';
import { listSortedBreakers } from '../../domain/model/entityLists';
import { listSortedRooms } from '../../domain/model/projectIndex';
import { DEVICE_TYPE_NAMES } from '../../domain/model/recordDefaults';
import type { Breaker, Device, Panel, Room } from '../../domain/model/schemas';
import { BREAKER_TYPE_NAMES, findBreakerNumber } from '../text/breakerText';
import { capitalizeText } from '../text/quantityText';
import { CONVERTED_CELL_PATTERN } from './cellEscaping';
import { getUniqueNamesByPanelId } from './panelNames';

type Cell = string | number | null | undefined;

/** Without it, a spreadsheet on Windows decodes the file in the system code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const PANEL_HEADINGS = ['Panel slots', 'Panel numbering'];
const BREAKER_HEADINGS = [
  'Panel',
  'Breaker',
  'Label',
  'Amps',
  'Poles',
  'Type',
  'Role',
  'Circuit name',
  'Feeds panel',
  'Notes',
];
const DEVICE_HEADINGS = [
  'Floor',
  'Room',
  'Device',
  'Device type',
  'Panel',
  'Breaker',
  'Circuit name',
  'Other breakers',
  'Watts',
  'Must stay on',
  'Notes',
];

function serializeRows(headings: readonly string[], rows: readonly Cell[][]): string {
  const csv = Papa.unparse([[...headings, ...PANEL_HEADINGS], ...rows], {
    escapeFormulae: CONVERTED_CELL_PATTERN,
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

function getPanelName(graph: FeedGraph, panelId: string): string | undefined {
  return getUniqueNamesByPanelId(graph.panels).get(panelId);
}

/** Joins the poles with "+", because a spreadsheet converts "1/3" and "1-3" to dates. */
function formatSlotCell(graph: FeedGraph, breaker: Breaker): string {
  const breakerNumber = findBreakerNumber(graph, breaker);
  return breakerNumber?.replace('/', '+') ?? (breaker.type === 'main' ? 'Main' : 'No slot');
}

function getPanelCells(panel: Panel | undefined): Cell[] {
  if (!panel) return [null, null];
  const scheme = panel.numberingScheme === 'odd_even' ? 'Odd and even' : 'Down each column';
  return [panel.slotCount, panel.isInverted ? `${scheme}, upside down` : scheme];
}

function getBreakerCells(graph: FeedGraph, breaker: Breaker): Cell[] {
  return [
    getPanelName(graph, breaker.panelId),
    formatSlotCell(graph, breaker),
    breaker.label,
    breaker.amps,
    breaker.poles,
    BREAKER_TYPE_NAMES[breaker.type],
    capitalizeText(breaker.role),
    (graph.circuitsByBreakerId.get(breaker.id) ?? []).map((circuit) => circuit.name).join('\n'),
    listFedPanels(graph, breaker.id)
      .map((panel) => getPanelName(graph, panel.id))
      .join('\n'),
    breaker.notes,
    ...getPanelCells(graph.panelsById.get(breaker.panelId)),
  ];
}

function getDeviceCells(graph: FeedGraph, room: Room, device: Device): Cell[] {
  const breakers = listFeedingBreakers(graph, device.id);
  const ownBreaker = hasKnownBreaker(graph, device.id) ? breakers[0] : undefined;
  return [
    graph.floorsById.get(room.floorId)?.name,
    room.name,
    device.name,
    DEVICE_TYPE_NAMES[device.type],
    ownBreaker && getPanelName(graph, ownBreaker.panelId),
    ownBreaker && formatSlotCell(graph, ownBreaker),
    findEffectiveCircuit(graph, device.id)?.name,
    breakers
      .filter((breaker) => breaker !== ownBreaker)
      .map((breaker) => `${getPanelName(graph, breaker.panelId)}: ${formatSlotCell(graph, breaker)}`)
      .join('\n'),
    device.loadWatts,
    device.isCriticalLoad ? 'Yes' : '',
    device.notes,
    ...getPanelCells(graph.panelsById.get(ownBreaker?.panelId ?? '')),
  ];
}

/** One row per breaker, by panel and printed number. */
export function serializeBreakerCsv(graph: FeedGraph): string {
  const rows = listSortedBreakers(graph).map((breaker) => getBreakerCells(graph, breaker));
  return serializeRows(BREAKER_HEADINGS, rows);
}

/** One row per device, in map order. */
export function serializeDeviceCsv(graph: FeedGraph): string {
  const rows = listSortedRooms(graph).flatMap((room) =>
    (graph.devicesByRoomId.get(room.id) ?? []).map((device) => getDeviceCells(graph, room, device)),
  );
  return serializeRows(DEVICE_HEADINGS, rows);
}
