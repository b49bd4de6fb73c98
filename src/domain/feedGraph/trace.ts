import type { ItemRef } from '../model/document';
import type { Connection } from '../model/schemas';
import {
  getItemNodes,
  listSourceNodes,
  listTargetNodes,
  type FeedGraph,
  type FeedNode,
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
  readonly nodes: readonly FeedNode[];
  readonly depth: number;
  readonly parentItem: ItemRef | null;
  readonly connection: Connection | null;
  readonly children: TreeNode[];
}

function buildBreadthFirstTree(startNodes: readonly FeedNode[], direction: TraceDirection): TreeNode {
  const root: TreeNode = { nodes: startNodes, depth: 0, parentItem: null, connection: null, children: [] };
  const visited = new Set(startNodes);
  const queue = [root];
  for (const parent of queue) {
    for (const node of parent.nodes) {
      for (const edge of direction === 'upstream' ? node.incomingEdges : node.outgoingEdges) {
        const neighbor = direction === 'upstream' ? edge.source : edge.target;
        if (visited.has(neighbor)) continue;
        visited.add(neighbor);
        const child = {
          nodes: [neighbor],
          depth: parent.depth + 1,
          parentItem: node.item,
          connection: edge.connection,
          children: [],
        };
        parent.children.push(child);
        queue.push(child);
      }
    }
  }
  return root;
}

/**
 * Returns the trace as an indented tree in display order, with the start item in the first row.
 * An item has one row for each of its circuits that the trace passes through.
 */
export function traceItem(graph: FeedGraph, itemId: string, direction: TraceDirection): TraceRow[] {
  const startNodes = getItemNodes(graph, itemId);
  const loopNodes = findLoopNodes(startNodes, direction === 'upstream' ? listSourceNodes : listTargetNodes);
  const isLoopNode = (node: FeedNode): boolean => loopNodes.has(node);
  const hasTwoBreakers = (node: FeedNode): boolean => isFedFromTwoBreakers(graph, node);

  const rows: TraceRow[] = [];
  const stack = [buildBreadthFirstTree(startNodes, direction)];
  for (let treeNode = stack.pop(); treeNode?.nodes[0]; treeNode = stack.pop()) {
    rows.push({
      item: treeNode.nodes[0].item,
      depth: treeNode.depth,
      parentItem: treeNode.parentItem,
      circuitId: treeNode.nodes[0].circuitId,
      connection: treeNode.connection,
      hasLoop: treeNode.nodes.some(isLoopNode),
      hasTwoBreakers: treeNode.nodes.some(hasTwoBreakers),
    });
    for (const child of treeNode.children.reverse()) stack.push(child);
  }
  return rows;
}
