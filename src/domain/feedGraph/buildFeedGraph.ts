import { hasSameEntities, type ItemRef, type ProjectEntities } from '../model/document';
import { getProjectIndex, type ProjectIndex } from '../model/projectIndex';
import type { WiredItem } from '../model/schemas';
import { addConnectionEdges, inheritCircuits } from './connectionEdges';
import { addEdge, createNode, type FeedGraph, type FeedNode, type ItemNodes, type Supply } from './feedNode';
import { addMembershipEdges } from './membershipEdges';
import { hasSameWiring } from './wiringFields';

function createWiredItemNodes(ref: ItemRef, item: WiredItem): ItemNodes {
  const nodes: [FeedNode, ...FeedNode[]] = [createNode(ref, item.circuitId)];
  for (const circuitId of item.additionalCircuitIds) {
    if (!nodes.some((node) => node.circuitId === circuitId)) nodes.push(createNode(ref, circuitId));
  }
  return nodes;
}

function createNodes(index: ProjectIndex): Map<string, ItemNodes> {
  const nodesByItemId = new Map<string, ItemNodes>();
  for (const { id } of index.panels) nodesByItemId.set(id, [createNode({ type: 'panel', id })]);
  for (const { id, type, panelId } of index.breakers) {
    const panelNodes = type === 'main' ? nodesByItemId.get(panelId) : undefined;
    nodesByItemId.set(id, panelNodes ?? [createNode({ type: 'breaker', id })]);
  }
  for (const { id } of index.circuits) nodesByItemId.set(id, [createNode({ type: 'circuit', id })]);
  for (const device of index.devices) {
    nodesByItemId.set(device.id, createWiredItemNodes({ type: 'device', id: device.id }, device));
  }
  for (const box of index.junctionBoxes) {
    nodesByItemId.set(box.id, createWiredItemNodes({ type: 'junction', id: box.id }, box));
  }
  return nodesByItemId;
}

function addDistributionEdges(graph: FeedGraph): void {
  function linkItems(sourceId: string | null, targetId: string): void {
    const source = graph.nodesByItemId.get(sourceId ?? '')?.[0];
    const target = graph.nodesByItemId.get(targetId)?.[0];
    if (source && target) addEdge(source, target);
  }
  for (const breaker of graph.breakers) {
    if (breaker.type !== 'main') linkItems(breaker.panelId, breaker.id);
  }
  for (const circuit of graph.circuits) linkItems(circuit.breakerId, circuit.id);
  for (const panel of graph.panels) linkItems(panel.fedFromBreakerId ?? panel.fedFromPanelId, panel.id);
}

/** Adds `supply` to `startNode` and to every node that it reaches. A panel is the last node of a path. */
function propagateSupply(startNode: FeedNode, supply: Supply): void {
  const queue = [startNode];
  for (const node of queue) {
    if (node.supplies.includes(supply)) continue;
    node.supplies.push(supply);
    if (node.item.type === 'panel') continue;
    for (const edge of node.outgoingEdges) queue.push(edge.target);
  }
}

function assignSupplies(graph: FeedGraph): void {
  for (const circuit of graph.circuits) {
    const node = graph.nodesByItemId.get(circuit.id)?.[0];
    if (node) propagateSupply(node, { circuitId: circuit.id, breakerId: circuit.breakerId });
  }
  for (const panel of graph.panels) {
    const node = graph.nodesByItemId.get(panel.id)?.[0];
    if (panel.fedFromBreakerId) node?.supplies.push({ circuitId: null, breakerId: panel.fedFromBreakerId });
  }
  for (const breaker of graph.breakers) {
    const supply = { circuitId: null, breakerId: breaker.id };
    for (const edge of graph.nodesByItemId.get(breaker.id)?.[0].outgoingEdges ?? []) {
      if (edge.connection?.fromId === breaker.id) propagateSupply(edge.target, supply);
    }
  }
}

export function buildFeedGraph(entities: ProjectEntities): FeedGraph {
  const index = getProjectIndex(entities);
  const graph: FeedGraph = { ...index, nodesByItemId: createNodes(index) };
  addDistributionEdges(graph);
  inheritCircuits(graph);
  addConnectionEdges(graph);
  addMembershipEdges(graph);
  assignSupplies(graph);
  return graph;
}

/** An edit alternates between the graphs before and after it. Holding more would pin every undo state's graph. */
const MAX_RECENT_GRAPH_COUNT = 3;
let recentGraphs: readonly FeedGraph[] = [];

/** Like `buildFeedGraph`, but reuses a recent graph, or its nodes when the wiring is unchanged. */
export function getFeedGraph(entities: ProjectEntities): FeedGraph {
  const cachedGraph = recentGraphs.find((recent) => hasSameEntities(recent, entities));
  if (cachedGraph) return cachedGraph;
  const nodesByItemId = recentGraphs.find((recent) => hasSameWiring(recent, entities))?.nodesByItemId;
  const graph = nodesByItemId ? { ...getProjectIndex(entities), nodesByItemId } : buildFeedGraph(entities);
  recentGraphs = [graph, ...recentGraphs].slice(0, MAX_RECENT_GRAPH_COUNT);
  return graph;
}
