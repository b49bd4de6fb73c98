import type { ItemRef } from '../model/document';
import type { Connection } from '../model/schemas';
import {
  listSourceNodes,
  listTargetNodes,
  type FeedGraph,
  type FeedNode,
  type ItemNodes,
  type TraceDirection,
} from './feedNode';
import { findLoopNodes } from './loops';
import { isFedFromTwoBreakers } from './queries';

export interface TraceRow {
  readonly item: ItemRef;
  /** Zero for the start item. */
  readonly depth: number;
  readonly parentItem: ItemRef | null;
  /** The circuit on which the trace passes through a device or junction box. */
  readonly circuitId: string | null;
  /** The connection between this row and its parent row. */
  readonly connection: Connection | null;
  readonly hasLoop: boolean;
  readonly hasTwoBreakers: boolean;
}

interface TreeNode {
  readonly node: FeedNode;
  readonly parent: TreeNode | null;
  readonly depth: number;
  readonly connection: Connection | null;
  readonly children: TreeNode[];
}

interface SpanningTree {
  readonly root: TreeNode;
  /** False when every edge led to a new node, in which case there is no loop. */
  readonly hasRevisitedNode: boolean;
}

function buildBreadthFirstTree(startNodes: ItemNodes, direction: TraceDirection): SpanningTree {
  const root: TreeNode = { node: startNodes[0], parent: null, depth: 0, connection: null, children: [] };
  const visited = new Set(startNodes);
  let hasRevisitedNode = false;
  // The start item is one row, so all of its nodes share one list of children.
  const queue = startNodes.map((node): TreeNode => ({ ...root, node }));
  for (const parent of queue) {
    for (const edge of direction === 'upstream' ? parent.node.incomingEdges : parent.node.outgoingEdges) {
      const node = direction === 'upstream' ? edge.source : edge.target;
      if (visited.has(node)) {
        hasRevisitedNode = true;
        continue;
      }
      visited.add(node);
      const child = { node, parent, depth: parent.depth + 1, connection: edge.connection, children: [] };
      parent.children.push(child);
      queue.push(child);
    }
  }
  return { root, hasRevisitedNode };
}

/**
 * Returns the trace as an indented tree in display order, with the start item in the first row.
 * An item has one row for each of its circuits that the trace passes through.
 */
export function traceItem(graph: FeedGraph, itemId: string, direction: TraceDirection): TraceRow[] {
  const startNodes = graph.nodesByItemId.get(itemId);
  if (!startNodes) return [];
  const { root, hasRevisitedNode } = buildBreadthFirstTree(startNodes, direction);
  const loopNodes = findLoopNodes(
    hasRevisitedNode ? startNodes : [],
    direction === 'upstream' ? listSourceNodes : listTargetNodes,
  );
  const isLoopNode = (node: FeedNode): boolean => loopNodes.has(node);
  const hasTwoBreakers = (node: FeedNode): boolean => isFedFromTwoBreakers(graph, node);

  const rows: TraceRow[] = [];
  const stack = [root];
  for (let treeNode = stack.pop(); treeNode; treeNode = stack.pop()) {
    const { node, parent, depth, connection, children } = treeNode;
    rows.push({
      item: node.item,
      depth,
      parentItem: parent && parent.node.item,
      circuitId: node.circuitId,
      connection,
      hasLoop: parent ? isLoopNode(node) : startNodes.some(isLoopNode),
      hasTwoBreakers: parent ? hasTwoBreakers(node) : startNodes.some(hasTwoBreakers),
    });
    for (const child of children.reverse()) stack.push(child);
  }
  return rows;
}
