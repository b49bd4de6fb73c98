import type { Connection } from '../model/schemas';
import { addEdge, isWiredNode, type FeedGraph, type ItemNodes } from './feedNode';

function getSourceCircuitId(graph: FeedGraph, connection: Connection): string | null {
  if (connection.fromType !== 'breaker')
    return graph.nodesByItemId.get(connection.fromId)?.[0].circuitId ?? null;
  const circuits = graph.circuitsByBreakerId.get(connection.fromId);
  return circuits?.length === 1 ? (circuits[0]?.id ?? null) : null;
}

/** Gives each device or junction box without a circuit the circuit of its first source that has one. */
export function inheritCircuits(graph: FeedGraph): void {
  const queue = [...graph.connections];
  for (const connection of queue) {
    const target = graph.nodesByItemId.get(connection.toId)?.[0];
    if (!target || target.circuitId !== null || !isWiredNode(target)) continue;
    const circuitId = getSourceCircuitId(graph, connection);
    if (circuitId === null) continue;
    target.circuitId = circuitId;
    target.isCircuitInherited = true;
    for (const next of graph.connectionsBySourceId.get(connection.toId) ?? []) queue.push(next);
  }
}

/** Routes the connection through the target's circuit when that circuit is on the source breaker. */
function addEdgesThroughCircuit(graph: FeedGraph, connection: Connection, targets: ItemNodes): boolean {
  let hasMatch = false;
  for (const target of targets) {
    const circuit = graph.circuitsById.get(target.circuitId ?? '');
    const circuitNode = circuit?.breakerId === connection.fromId && graph.nodesByItemId.get(circuit.id)?.[0];
    if (!circuitNode) continue;
    addEdge(circuitNode, target, connection);
    hasMatch = true;
  }
  return hasMatch;
}

/** Joins each source node to the target node of the same circuit. */
function addEdgesWithinCircuit(connection: Connection, sources: ItemNodes, targets: ItemNodes): boolean {
  let hasMatch = false;
  for (const source of sources) {
    for (const target of targets) {
      if (source.circuitId === null || source.circuitId !== target.circuitId) continue;
      addEdge(source, target, connection);
      hasMatch = true;
    }
  }
  return hasMatch;
}

/** A connection whose two ends have no circuit in common joins their primary nodes. */
export function addConnectionEdges(graph: FeedGraph): void {
  for (const connection of graph.connections) {
    const sources = graph.nodesByItemId.get(connection.fromId);
    const targets = graph.nodesByItemId.get(connection.toId);
    if (!sources || !targets) continue;
    const hasMatch =
      connection.fromType === 'breaker'
        ? addEdgesThroughCircuit(graph, connection, targets)
        : addEdgesWithinCircuit(connection, sources, targets);
    if (!hasMatch) addEdge(sources[0], targets[0], connection);
  }
}
