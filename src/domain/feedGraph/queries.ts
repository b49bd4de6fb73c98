import { collectReachable, isDefined, removeDuplicates } from '../collections';
import type { ItemRef } from '../model/document';
import type { Breaker, Circuit, Device, Panel } from '../model/schemas';
import {
  getItemNodes,
  listSourceNodes,
  listTargetNodes,
  type FeedGraph,
  type FeedNode,
  type Supply,
} from './feedNode';

/** Returns the recorded circuit of a device or junction box, or else the one that it inherits. */
export function findEffectiveCircuit(graph: FeedGraph, itemId: string): Circuit | undefined {
  return graph.circuitsById.get(getItemNodes(graph, itemId)[0]?.circuitId ?? '');
}

/** Returns the supplies of an item, with that of its own circuit first. */
export function listSupplies(graph: FeedGraph, itemId: string): Supply[] {
  const nodes = getItemNodes(graph, itemId);
  const supplies = removeDuplicates(nodes.flatMap((node) => node.supplies));
  const isOwnSupply = (supply: Supply): boolean => supply.circuitId === nodes[0]?.circuitId;
  return supplies.sort((first, second) => Number(isOwnSupply(second)) - Number(isOwnSupply(first)));
}

/** Returns the nearest breaker on every path to a circuit, device, junction box or panel. */
export function listFeedingBreakers(graph: FeedGraph, itemId: string): Breaker[] {
  const breakers = listSupplies(graph, itemId).map(({ breakerId }) =>
    graph.breakersById.get(breakerId ?? ''),
  );
  return removeDuplicates(breakers.filter(isDefined));
}

/** Additional circuits do not count: they share the box, but do not identify the item's own breaker. */
export function hasKnownBreaker(graph: FeedGraph, itemId: string): boolean {
  return graph.nodesByItemId.get(itemId)?.[0].supplies.some((supply) => supply.breakerId !== null) ?? false;
}

export function listUnmappedDevices(graph: FeedGraph): Device[] {
  return graph.devices.filter((device) => !hasKnownBreaker(graph, device.id));
}

const mappedDeviceCounts = new WeakMap<FeedGraph['nodesByItemId'], number>();

/** Every save needs this count, which changes only with the wiring. */
export function countMappedDevices(graph: FeedGraph): number {
  const count =
    mappedDeviceCounts.get(graph.nodesByItemId) ?? graph.devices.length - listUnmappedDevices(graph).length;
  mappedDeviceCounts.set(graph.nodesByItemId, count);
  return count;
}

function listReachableItems(
  graph: FeedGraph,
  itemId: string,
  getNeighbors: (node: FeedNode) => FeedNode[],
): ItemRef[] {
  const startNodes = getItemNodes(graph, itemId);
  const items = [...collectReachable(startNodes, getNeighbors)].map((node) => node.item);
  return removeDuplicates(items).filter((item) => item !== startNodes[0]?.item);
}

/** Nearest first, through panels, without the item itself. */
export function listUpstreamItems(graph: FeedGraph, itemId: string): ItemRef[] {
  return listReachableItems(graph, itemId, listSourceNodes);
}

/** Nearest first, through sub-panels, without the item itself. */
export function listDownstreamItems(graph: FeedGraph, itemId: string): ItemRef[] {
  return listReachableItems(graph, itemId, listTargetNodes);
}

export function listDownstreamDevices(graph: FeedGraph, itemId: string): Device[] {
  return listDownstreamItems(graph, itemId)
    .map(({ id }) => graph.devicesById.get(id))
    .filter(isDefined);
}

/** Returns the panels for which `breakerId` is a feeder. */
export function listFedPanels(graph: FeedGraph, breakerId: string): Panel[] {
  return graph.panels.filter((panel) =>
    getItemNodes(graph, panel.id)[0]?.supplies.some((supply) => supply.breakerId === breakerId),
  );
}

/** Returns the sub-panels whose feeder is unrecorded. */
export function listUnfedSubPanels(graph: FeedGraph): Panel[] {
  return graph.panels.filter(
    ({ id, kind }) => kind === 'sub' && getItemNodes(graph, id)[0]?.incomingEdges.length === 0,
  );
}

/** A panel cannot be fed from itself or from a panel below it. */
export function canFeedPanel(graph: FeedGraph, sourcePanelId: string, panelId: string): boolean {
  return (
    sourcePanelId !== panelId && !listUpstreamItems(graph, sourcePanelId).some(({ id }) => id === panelId)
  );
}

/** True when two breakers reach `node` and neither is upstream of the other. */
export function isFedFromTwoBreakers(graph: FeedGraph, node: FeedNode): boolean {
  if (node.supplies.length < 2) return false;
  const breakerIds = removeDuplicates(node.supplies.map((supply) => supply.breakerId).filter(isDefined));
  const upstreamNodes = new Set(
    breakerIds.flatMap((breakerId) => {
      const breakerNodes = getItemNodes(graph, breakerId);
      return [...collectReachable(breakerNodes.flatMap(listSourceNodes), listSourceNodes)];
    }),
  );
  const independentIds = breakerIds.filter(
    (id) => !getItemNodes(graph, id).some((each) => upstreamNodes.has(each)),
  );
  return independentIds.length > 1;
}
