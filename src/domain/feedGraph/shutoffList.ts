import { collectReachable } from '../collections';
import type { ItemRef } from '../model/document';
import { getMainSpecification } from '../model/mainSpecification';
import { listSharedNeutralPartners } from '../model/projectIndex';
import type { Breaker, Circuit, Device, Panel } from '../model/schemas';
import { getItemNodes, listTargetNodes, type FeedGraph, type FeedNode, type Supply } from './feedNode';
import { listJoinedSupplies } from './joinedWiring';
import { listDownstreamDevices } from './queries';

export type ShutoffReason = 'feeds_item' | 'same_box' | 'connected_wiring' | 'shared_neutral' | 'backfeed';

export type ShutoffEntry =
  | {
      kind: 'breaker';
      breaker: Breaker;
      reason: ShutoffReason;
      /** True when a test saw the item lose power with this breaker. */
      isVerified: boolean;
    }
  | { kind: 'panel_main'; panel: Panel }
  | { kind: 'unknown'; circuit: Circuit | null; reason: ShutoffReason };

interface ReasonedSupply extends Supply {
  readonly reason: ShutoffReason;
}

const UNKNOWN_SUPPLY: ReasonedSupply = { circuitId: null, breakerId: null, reason: 'feeds_item' };

function listNodeSupplies(nodes: Iterable<FeedNode>, reason: ShutoffReason): ReasonedSupply[] {
  return [...nodes].flatMap((node) => node.supplies.map((supply) => ({ ...supply, reason })));
}

function listConnectedSupplies(graph: FeedGraph, nodes: readonly FeedNode[]): ReasonedSupply[] {
  return listJoinedSupplies(graph, nodes).map((supply) => ({ ...supply, reason: 'connected_wiring' }));
}

function listWiredItemSupplies(graph: FeedGraph, itemId: string): ReasonedSupply[] {
  const nodes = getItemNodes(graph, itemId);
  const primarySupplies = listNodeSupplies(nodes.slice(0, 1), 'feeds_item');
  const ownSupplies = primarySupplies.filter((supply) => supply.circuitId === nodes[0]?.circuitId);
  const fedPanelNodes = nodes.flatMap(listTargetNodes).filter((node) => node.item.type === 'panel');
  return [
    ...ownSupplies,
    ...(primarySupplies.length > 0 ? primarySupplies : [UNKNOWN_SUPPLY]),
    ...listNodeSupplies(nodes.slice(1), 'same_box'),
    ...listConnectedSupplies(graph, nodes),
    ...listNodeSupplies(fedPanelNodes, 'connected_wiring'),
  ];
}

function listCircuitSupplies(graph: FeedGraph, circuitId: string): ReasonedSupply[] {
  const nodes = getItemNodes(graph, circuitId);
  return [
    ...listNodeSupplies(nodes, 'feeds_item'),
    ...listConnectedSupplies(graph, nodes.flatMap(listTargetNodes)),
  ];
}

function listBreakerSupplies(graph: FeedGraph, breakerId: string): ReasonedSupply[] {
  const circuits = graph.circuitsByBreakerId.get(breakerId) ?? [];
  return [
    { circuitId: null, breakerId, reason: 'feeds_item' },
    ...circuits.flatMap((circuit) => listCircuitSupplies(graph, circuit.id)),
  ];
}

function listSharedNeutralSupplies(graph: FeedGraph, supplies: readonly Supply[]): ReasonedSupply[] {
  const circuits = supplies.flatMap(({ circuitId, breakerId }) =>
    circuitId === null
      ? (graph.circuitsByBreakerId.get(breakerId ?? '') ?? [])
      : (graph.circuitsById.get(circuitId) ?? []),
  );
  return [...collectReachable(circuits, (circuit) => listSharedNeutralPartners(graph, circuit))].map(
    ({ id, breakerId }) => ({ circuitId: id, breakerId, reason: 'shared_neutral' }),
  );
}

/** Returns one entry for each breaker, and for each circuit without one. The first reason is kept. */
function createEntries(
  graph: FeedGraph,
  itemId: string,
  supplies: readonly ReasonedSupply[],
): ShutoffEntry[] {
  const isDeviceVerified = Boolean(graph.devicesById.get(itemId)?.circuitVerifiedAt);
  const ownCircuit = graph.circuitsById.get(getItemNodes(graph, itemId)[0]?.circuitId ?? '');
  const entriesByKey = new Map<string | null, ShutoffEntry>();
  for (const { circuitId, breakerId, reason } of [
    ...supplies,
    ...listSharedNeutralSupplies(graph, supplies),
  ]) {
    const key = breakerId ?? circuitId;
    if (entriesByKey.has(key)) continue;
    const breaker = graph.breakersById.get(breakerId ?? '');
    if (!breaker) {
      entriesByKey.set(key, {
        kind: 'unknown',
        circuit: graph.circuitsById.get(circuitId ?? '') ?? null,
        reason,
      });
      continue;
    }
    entriesByKey.set(key, {
      kind: 'breaker',
      breaker,
      reason,
      isVerified: isDeviceVerified && ownCircuit?.breakerId === breaker.id,
    });
  }
  return [...entriesByKey.values()];
}

/** Follows feed-through lugs upstream to the first feeder or main breaker. */
function listPanelFeedEntries(graph: FeedGraph, panel: Panel): ShutoffEntry[] {
  const lugChain = collectReachable([panel], ({ fedFromPanelId }) => {
    const sourcePanel = graph.panelsById.get(fedFromPanelId ?? '');
    return sourcePanel ? [sourcePanel] : [];
  });
  for (const current of lugChain) {
    const feeders = listNodeSupplies(getItemNodes(graph, current.id), 'feeds_item');
    const isServicePanel = current.kind === 'main' && feeders.length === 0 && current.fedFromPanelId === null;
    if ((current !== panel || isServicePanel) && getMainSpecification(graph, current).hasMainBreaker) {
      return [{ kind: 'panel_main', panel: current }];
    }
    if (feeders.length > 0) return createEntries(graph, panel.id, feeders);
  }
  return createEntries(graph, panel.id, [UNKNOWN_SUPPLY]);
}

/** A backfeed breaker in a sub-panel energizes the panels above it too. */
function listBackfeedEntries(graph: FeedGraph, panel: Panel): ShutoffEntry[] {
  return [...collectReachable(getItemNodes(graph, panel.id), listTargetNodes)].flatMap(
    ({ item }): ShutoffEntry[] => {
      const breaker = graph.breakersById.get(item.id);
      if (breaker?.role !== 'backfeed') return [];
      return [{ kind: 'breaker', breaker, reason: 'backfeed', isVerified: false }];
    },
  );
}

/** Returns what to turn off before working on `item`. The list is never empty. */
export function getShutoffList(graph: FeedGraph, item: ItemRef): ShutoffEntry[] {
  // The node of a main breaker is the node of its panel.
  const { type, id } = getItemNodes(graph, item.id)[0]?.item ?? item;
  const panel = graph.panelsById.get(id);
  if (panel) return [...listPanelFeedEntries(graph, panel), ...listBackfeedEntries(graph, panel)];
  if (type === 'breaker') return createEntries(graph, id, listBreakerSupplies(graph, id));
  if (type === 'circuit' && graph.circuitsById.has(id))
    return createEntries(graph, id, listCircuitSupplies(graph, id));
  return createEntries(graph, id, listWiredItemSupplies(graph, id));
}

/** Returns the devices, other than `itemId`, that lose power when `entry` is turned off. */
export function listAffectedDevices(graph: FeedGraph, entry: ShutoffEntry, itemId: string): Device[] {
  if (entry.kind === 'unknown') return [];
  const sourceId = entry.kind === 'breaker' ? entry.breaker.id : entry.panel.id;
  return listDownstreamDevices(graph, sourceId).filter((device) => device.id !== itemId);
}
