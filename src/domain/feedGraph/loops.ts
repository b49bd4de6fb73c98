import type { FeedNode } from './feedNode';

/**
 * Returns the nodes that close a cycle: the sources of back edges in an iterative depth-first search.
 * A second path to a visited node is not a cycle, which a visited set alone cannot determine.
 */
export function findLoopNodes(
  startNodes: Iterable<FeedNode>,
  getNeighbors: (node: FeedNode) => FeedNode[],
): Set<FeedNode> {
  const loopNodes = new Set<FeedNode>();
  const isOnPathByNode = new Map<FeedNode, boolean>();
  const path: { node: FeedNode; pendingNeighbors: FeedNode[] }[] = [];

  function enterNode(node: FeedNode): void {
    isOnPathByNode.set(node, true);
    path.push({ node, pendingNeighbors: getNeighbors(node) });
  }

  for (const startNode of startNodes) {
    if (!isOnPathByNode.has(startNode)) enterNode(startNode);
    for (let frame = path.at(-1); frame; frame = path.at(-1)) {
      const neighbor = frame.pendingNeighbors.pop();
      if (!neighbor) {
        isOnPathByNode.set(frame.node, false);
        path.pop();
      } else if (!isOnPathByNode.has(neighbor)) {
        enterNode(neighbor);
      } else if (isOnPathByNode.get(neighbor)) {
        loopNodes.add(frame.node);
      }
    }
  }
  return loopNodes;
}
