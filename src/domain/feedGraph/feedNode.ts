import type { ItemRef } from '../model/document';
import type { ProjectIndex } from '../model/projectIndex';
import type { Connection } from '../model/schemas';

/** Where a node's power leaves a panel. At most one of the two IDs is null. */
export interface Supply {
  readonly circuitId: string | null;
  readonly breakerId: string | null;
}

/**
 * A panel, breaker or circuit is one node. A device or junction box is one primary node plus one node
 * for each additional circuit, because circuits that share a box are not joined to each other.
 */
export interface FeedNode {
  readonly item: ItemRef;
  /** The recorded or inherited circuit of a device or junction box node. */
  circuitId: string | null;
  isCircuitInherited: boolean;
  readonly incomingEdges: FeedEdge[];
  readonly outgoingEdges: FeedEdge[];
  /** The supplies that reach this node without passing through a panel. */
  readonly supplies: Supply[];
}

export interface FeedEdge {
  readonly source: FeedNode;
  readonly target: FeedNode;
  /** Null for an edge that a field implies, such as `circuitId`. */
  readonly connection: Connection | null;
}

/** The primary node, followed by the nodes of the additional circuits. */
export type ItemNodes = readonly [FeedNode, ...FeedNode[]];

export interface FeedGraph extends ProjectIndex {
  /** The ID of a main breaker maps to the nodes of its panel. */
  readonly nodesByItemId: ReadonlyMap<string, ItemNodes>;
}

export type TraceDirection = 'upstream' | 'downstream';

export function createNode(item: ItemRef, circuitId: string | null = null): FeedNode {
  return { item, circuitId, isCircuitInherited: false, incomingEdges: [], outgoingEdges: [], supplies: [] };
}

export function addEdge(source: FeedNode, target: FeedNode, connection: Connection | null = null): void {
  const edge = { source, target, connection };
  source.outgoingEdges.push(edge);
  target.incomingEdges.push(edge);
}

export function isWiredNode({ item }: FeedNode): boolean {
  return item.type === 'device' || item.type === 'junction';
}

export function getItemNodes(graph: FeedGraph, itemId: string): readonly FeedNode[] {
  return graph.nodesByItemId.get(itemId) ?? [];
}

export function listSourceNodes(node: FeedNode): FeedNode[] {
  return node.incomingEdges.map((edge) => edge.source);
}

export function listTargetNodes(node: FeedNode): FeedNode[] {
  return node.outgoingEdges.map((edge) => edge.target);
}
