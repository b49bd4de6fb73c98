import { addEdge, listTargetNodes, type FeedGraph, type FeedNode } from './feedNode';

function markSameCircuitDescendants(startNode: FeedNode, visited: Set<FeedNode>): void {
  visited.add(startNode);
  if (startNode.outgoingEdges.length === 0) return;
  const queue = [startNode];
  for (const node of queue) {
    for (const { target } of node.outgoingEdges) {
      if (target.circuitId !== startNode.circuitId || visited.has(target)) continue;
      visited.add(target);
      queue.push(target);
    }
  }
}

/** Returns the `candidates` that are not reachable from `fedNodes` or from an earlier candidate. */
function filterUnreached(candidates: readonly FeedNode[], fedNodes: readonly FeedNode[]): FeedNode[] {
  const visited = new Set<FeedNode>();
  for (const node of fedNodes) markSameCircuitDescendants(node, visited);
  return candidates.filter((node) => {
    if (visited.has(node)) return false;
    markSameCircuitDescendants(node, visited);
    return true;
  });
}

/**
 * Adds an edge from each circuit to the members that no path of connections on that circuit reaches.
 * A forward pass drops members below an earlier one and a reverse pass drops members below a later one,
 * which leaves the head of each chain and exactly one member of each otherwise unfed cycle.
 */
export function addMembershipEdges(graph: FeedGraph): void {
  const fedNodes: FeedNode[] = [];
  const members: FeedNode[] = [];
  for (const nodes of graph.nodesByItemId.values()) {
    for (const node of nodes) {
      if (node.item.type === 'circuit') fedNodes.push(...listTargetNodes(node));
      else if (node.circuitId !== null && !node.isCircuitInherited) members.push(node);
    }
  }
  const forwardHeads = filterUnreached(members, fedNodes);
  const heads = filterUnreached(forwardHeads.reverse(), fedNodes).reverse();
  for (const head of heads) {
    const circuitNode = graph.nodesByItemId.get(head.circuitId ?? '')?.[0];
    if (circuitNode) addEdge(circuitNode, head);
  }
}
