import { collectReachable } from '../collections';
import { acceptEdit, combineEdits, rejectEdit, updateWhere, type DocumentEdit } from '../edits/editResult';
import { getFeedGraph } from '../feedGraph/buildFeedGraph';
import { getItemNodes, listTargetNodes, type FeedGraph, type FeedNode } from '../feedGraph/feedNode';
import { findEffectiveCircuit, listUpstreamItems } from '../feedGraph/queries';
import { createConnection } from '../model/recordFactories';
import { assignCircuit, partitionDevices, type TestResult } from './circuitConflicts';
import { discardPendingTest } from './pendingTest';

/** Returns the members of `deviceIds` that are recorded as feeding the GFCI, which its TEST cannot turn off. */
export function listContradictedDeviceIds(
  graph: FeedGraph,
  gfciId: string,
  deviceIds: readonly string[],
): string[] {
  const upstreamIds = new Set(listUpstreamItems(graph, gfciId).map(({ id }) => id));
  return deviceIds.filter((id) => upstreamIds.has(id));
}

/** Returns the members of `deviceIds` that need a connection for all of them to be on the load side. */
function listChainHeadIds(graph: FeedGraph, gfciId: string, deviceIds: readonly string[]): string[] {
  const protectedNodes = new Set<FeedNode>();
  function addProtectedNodes(startNodes: readonly FeedNode[]): void {
    const listUnvisited = (node: FeedNode): FeedNode[] =>
      listTargetNodes(node).filter((target) => !protectedNodes.has(target));
    for (const node of collectReachable(startNodes, listUnvisited)) protectedNodes.add(node);
  }
  const hasNodeIn = (nodes: ReadonlySet<FeedNode>, id: string): boolean =>
    getItemNodes(graph, id).some((node) => nodes.has(node));
  const getPrimaryNodes = (id: string): FeedNode[] => getItemNodes(graph, id).slice(0, 1);

  addProtectedNodes(
    getItemNodes(graph, gfciId)
      .flatMap((node) => node.outgoingEdges)
      .filter((edge) => edge.connection?.sourceTerminal === 'load')
      .map((edge) => edge.target),
  );
  const fedNodes = collectReachable(
    deviceIds.flatMap(getPrimaryNodes).flatMap(listTargetNodes),
    listTargetNodes,
  );
  // A device below another one needs a connection only when it is part of a loop, so it comes last.
  return [...deviceIds]
    .sort((first, second) => Number(hasNodeIn(fedNodes, first)) - Number(hasNodeIn(fedNodes, second)))
    .filter((id) => {
      if (hasNodeIn(protectedNodes, id)) return false;
      addProtectedNodes(getPrimaryNodes(id));
      return true;
    });
}

function correctLineConnections(gfciId: string, deviceIds: readonly string[]): DocumentEdit {
  const protectedIds = new Set(deviceIds);
  return (document) =>
    acceptEdit({
      ...document,
      connections: updateWhere(
        document.connections,
        ({ fromId, toId, sourceTerminal }) =>
          fromId === gfciId && sourceTerminal === 'line' && protectedIds.has(toId),
        () => ({ sourceTerminal: 'load' as const }),
      ),
    });
}

function addLoadConnections(gfciId: string, deviceIds: readonly string[]): DocumentEdit {
  return (document, { createId }) => {
    const newConnections = listChainHeadIds(getFeedGraph(document), gfciId, deviceIds).map((toId) =>
      createConnection({
        id: createId(),
        projectId: document.project.id,
        fromType: 'device',
        fromId: gfciId,
        toType: 'device',
        toId,
        sourceTerminal: 'load',
      }),
    );
    if (newConnections.length === 0) return acceptEdit(document);
    return acceptEdit({ ...document, connections: [...document.connections, ...newConnections] });
  };
}

function recordDevices(result: TestResult): DocumentEdit {
  const gfciId = result.interrupterId;
  return (document, context) => {
    const graph = getFeedGraph(document);
    if (!graph.devicesById.has(gfciId)) return rejectEdit({ code: 'record_not_found' });
    const contradictedIds = new Set(listContradictedDeviceIds(graph, gfciId, result.deviceIds));
    const { consistentIds, movedIds, sharedIds } = partitionDevices(graph, {
      ...result,
      deviceIds: result.deviceIds.filter((id) => !contradictedIds.has(id)),
    });
    const protectedIds = [...consistentIds, ...movedIds, ...sharedIds];
    const circuit = findEffectiveCircuit(graph, gfciId);
    return combineEdits(
      ...(circuit ? [assignCircuit(circuit.id, movedIds, sharedIds)] : []),
      correctLineConnections(gfciId, protectedIds),
      addLoadConnections(gfciId, protectedIds),
    )(document, context);
  };
}

/**
 * Ends a GFCI's test: connects the head of each chain in `result` to the load side, and drops every mark.
 * The recorded order within a chain is kept. No breaker was operated, so no device is marked as tested.
 */
export function recordGfciTest(result: TestResult): DocumentEdit {
  return combineEdits(discardPendingTest(result.interrupterId), recordDevices(result));
}
