import { appendToGroup, groupByKey, isDefined, removeDuplicates } from '../../../domain/collections';
import type { FeedGraph } from '../../../domain/feedGraph/feedNode';
import { listSupplies } from '../../../domain/feedGraph/queries';
import { listRoomItems, listSortedRooms } from '../../../domain/model/projectIndex';
import type { Circuit, WiredItem } from '../../../domain/model/schemas';
import { sortBreakers } from '../../../domain/panelLayout/numbering';
import { getCircuitLoad } from '../../../domain/wiringRules/circuitLoad';
import { BREAKER_TYPE_NAMES, formatBreakerBadge } from '../../text/breakerText';
import { formatWire } from '../../text/entityText';
import { formatAmps, formatWatts, joinDetails } from '../../text/quantityText';
import type { Block } from '../base/pagination';
import { createTable, type AnnotatedRow, type TableCell } from '../base/table';
import { styleText } from '../base/textBlocks';
import { formatSharedNeutral } from '../panelText';

const COLUMNS = [
  { title: 'Breaker', weight: 4 },
  { title: 'Circuit', weight: 8 },
  { title: 'What it feeds', weight: 11 },
];
const LOAD_TYPE_REMARKS: Record<Circuit['loadType'], string> = {
  general: '',
  motor: 'Motor load',
  cooking: 'Cooking load',
  continuous: 'Continuous load',
};

function groupByCircuitId<Item extends { id: string }>(
  graph: FeedGraph,
  items: readonly Item[],
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const circuitIds = listSupplies(graph, item.id).map((supply) => supply.circuitId);
    for (const circuitId of removeDuplicates(circuitIds.filter(isDefined)))
      appendToGroup(groups, circuitId, item);
  }
  return groups;
}

function createBreakerCell(graph: FeedGraph, circuit: Circuit, unitsLabel: string): TableCell {
  const breaker = graph.breakersById.get(circuit.breakerId ?? '');
  if (!breaker) return 'Unknown';
  const typeName = breaker.type !== 'standard' && BREAKER_TYPE_NAMES[breaker.type];
  return [
    styleText(formatBreakerBadge(graph, breaker), 'strong'),
    styleText(joinDetails(formatAmps(breaker.amps, unitsLabel), typeName), 'caption'),
  ];
}

function createCircuitCell(graph: FeedGraph, circuit: Circuit): TableCell {
  const { totalWatts } = getCircuitLoad(graph, circuit);
  const details = joinDetails(
    formatWire(circuit),
    LOAD_TYPE_REMARKS[circuit.loadType],
    totalWatts > 0 && `${formatWatts(totalWatts)} recorded`,
    formatSharedNeutral(graph, [circuit]),
  );
  return [styleText(circuit.name, 'strong'), styleText(details, 'caption')];
}

/** Returns one line for each room: "Kitchen: Island, By the sink". */
function formatItemsByRoom(graph: FeedGraph, items: readonly WiredItem[]): string[] {
  return [...groupByKey(items, (item) => item.roomId)].map(
    ([roomId, roomItems]) =>
      `${graph.roomsById.get(roomId)?.name}: ${roomItems.map(({ name }) => name).join(', ')}`,
  );
}

/** Lists the circuits by panel and breaker number, followed by those without a breaker. */
export function createCircuitTable(graph: FeedGraph, unitsLabel: string, width: number): Block[] {
  const wiredItems = listSortedRooms(graph).flatMap((room) => listRoomItems(graph, room.id));
  const itemsByCircuitId = groupByCircuitId(graph, wiredItems);
  const panelsByCircuitId = groupByCircuitId(graph, graph.panels);

  function createRow(circuit: Circuit): AnnotatedRow {
    const fedLines = [
      ...(panelsByCircuitId.get(circuit.id) ?? []).map((panel) => `Panel: ${panel.name}`),
      ...formatItemsByRoom(graph, itemsByCircuitId.get(circuit.id) ?? []),
    ];
    const cells = [
      createBreakerCell(graph, circuit, unitsLabel),
      createCircuitCell(graph, circuit),
      fedLines.length > 0 ? fedLines.join('\n') : [styleText('Nothing recorded', 'caption')],
    ];
    return { cells, note: circuit.notes };
  }

  const panelGroups = graph.panels.map((panel) => ({
    title: panel.name,
    rows: sortBreakers(panel, graph.breakersByPanelId.get(panel.id) ?? [])
      .flatMap((breaker) => graph.circuitsByBreakerId.get(breaker.id) ?? [])
      .map(createRow),
  }));
  const unlinkedRows = graph.circuits.filter((circuit) => circuit.breakerId === null).map(createRow);
  return createTable(COLUMNS, [...panelGroups, { title: 'No breaker recorded', rows: unlinkedRows }], width);
}
