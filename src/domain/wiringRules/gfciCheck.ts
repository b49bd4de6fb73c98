import { collectReachable } from '../collections';
import { getItemNodes, listTargetNodes, type FeedGraph, type FeedNode } from '../feedGraph/feedNode';
import { hasKnownBreaker } from '../feedGraph/queries';
import type { Device } from '../model/schemas';
import type { Finding } from './finding';

function isGfciNode(graph: FeedGraph, node: FeedNode): boolean {
  return graph.devicesById.get(node.item.id)?.type === 'gfci_outlet';
}

function listProtectedStartNodes(graph: FeedGraph): FeedNode[] {
  const gfciBreakers = graph.breakers.filter(({ type }) => type === 'gfci' || type === 'dual');
  const gfciOutlets = graph.devices.filter(({ type }) => type === 'gfci_outlet');
  const loadSideEdges = gfciOutlets
    .flatMap(({ id }) => getItemNodes(graph, id))
    .flatMap((node) => node.outgoingEdges)
    .filter((edge) => edge.connection?.sourceTerminal === 'load');
  return [
    ...gfciBreakers.flatMap(({ id }) => getItemNodes(graph, id)),
    ...loadSideEdges.map((edge) => edge.target),
  ];
}

/** Returns the head of each chain whose source is not recorded, on a circuit with a GFCI outside that chain. */
function listPossiblyProtectedHeads(graph: FeedGraph): FeedNode[] {
  const countGfcis = (node: FeedNode): number =>
    [...collectReachable([node], listTargetNodes)].filter((each) => isGfciNode(graph, each)).length;
  return graph.circuits
    .flatMap(({ id }) => getItemNodes(graph, id))
    .flatMap((circuitNode) => {
      const gfciCount = countGfcis(circuitNode);
      if (gfciCount === 0) return [];
      return circuitNode.outgoingEdges
        .filter((edge) => edge.connection === null && countGfcis(edge.target) < gfciCount)
        .map((edge) => edge.target);
    });
}

export function checkGfciProtection(graph: FeedGraph): Finding[] {
  function needsProtection({ id, type, roomId }: Device): boolean {
    const category = graph.roomsById.get(roomId)?.category ?? 'other';
    return type === 'outlet' && category !== 'other' && hasKnownBreaker(graph, id);
  }
  const outlets = graph.devices.filter(needsProtection);
  if (outlets.length === 0) return [];
  const silentNodes = collectReachable(
    [...listProtectedStartNodes(graph), ...listPossiblyProtectedHeads(graph)],
    listTargetNodes,
  );
  return outlets
    .filter(({ id }) =>
      getItemNodes(graph, id)
        .slice(0, 1)
        .some((node) => !silentNodes.has(node)),
    )
    .map(({ id }) => ({ code: 'no_gfci_protection', item: { type: 'device', id }, breakerIds: [] }));
}
