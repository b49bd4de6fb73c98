import { collectReachable, isDefined, removeDuplicates } from '../collections';
import { getItemNodes, listTargetNodes, type FeedGraph } from '../feedGraph/feedNode';
import {
  findEffectiveCircuit,
  listDownstreamDevices,
  listUnmappedDevices,
  listUpstreamItems,
} from '../feedGraph/queries';
import { suggestRoomCategory } from '../model/recordDefaults';
import type { Device } from '../model/schemas';
import { isBreakerStep, type SessionStep, type SessionView } from './sessionView';

function isOnCircuit(graph: FeedGraph, device: Device, circuitId: string): boolean {
  return getItemNodes(graph, device.id).some((node) => node.circuitId === circuitId);
}

export function listGfcis(graph: FeedGraph): Device[] {
  return graph.devices.filter((device) => device.type === 'gfci_outlet');
}

/** Returns the GFCIs without a step of their own that could have cut the power on `circuitId`. */
export function listOtherGfcis(
  graph: FeedGraph,
  { steps }: SessionView,
  circuitId: string,
): { onCircuit: Device[]; withoutCircuit: Device[] } {
  const stepItemIds = new Set(steps.map((step) => step.refId));
  const gfcis = listGfcis(graph).filter(({ id }) => !stepItemIds.has(id));
  return {
    onCircuit: gfcis.filter((gfci) => isOnCircuit(graph, gfci, circuitId)),
    withoutCircuit: gfcis.filter(
      (gfci) => !findEffectiveCircuit(graph, gfci.id) && !isOnCircuit(graph, gfci, circuitId),
    ),
  };
}

function sortOutdoorsFirst(graph: FeedGraph, devices: readonly Device[]): Device[] {
  function isOutdoors(device: Device): boolean {
    const room = graph.roomsById.get(device.roomId);
    return room !== undefined && (room.category ?? suggestRoomCategory(room.name)) === 'outdoors';
  }
  return [...devices.filter(isOutdoors), ...devices.filter((device) => !isOutdoors(device))];
}

function listLoadSideDevices(graph: FeedGraph, gfciId: string): Device[] {
  const loadNodes = getItemNodes(graph, gfciId)
    .flatMap((node) => node.outgoingEdges)
    .filter((edge) => edge.connection?.sourceTerminal !== 'line')
    .map((edge) => edge.target);
  const nodes = [...collectReachable(loadNodes, listTargetNodes)];
  return removeDuplicates(nodes.map(({ item }) => graph.devicesById.get(item.id)).filter(isDefined));
}

/** Returns the devices on the GFCI's circuit that are recorded neither upstream nor downstream of it. */
function listUnorderedDevices(graph: FeedGraph, gfciId: string): Device[] {
  const circuit = findEffectiveCircuit(graph, gfciId);
  if (!circuit) return [];
  const orderedItems = [...listUpstreamItems(graph, gfciId), ...listDownstreamDevices(graph, gfciId)];
  const orderedIds = new Set([gfciId, ...orderedItems.map(({ id }) => id)]);
  return listDownstreamDevices(graph, circuit.id).filter(({ id }) => !orderedIds.has(id));
}

/** Returns the devices behind the step's breaker, circuit or GFCI, outdoors first. */
export function listProtectedDevices(
  graph: FeedGraph,
  { kind, refId }: SessionStep,
): { recorded: Device[]; possible: Device[] } {
  const isGfci = kind === 'gfci';
  return {
    recorded: sortOutdoorsFirst(graph, (isGfci ? listLoadSideDevices : listDownstreamDevices)(graph, refId)),
    possible: isGfci ? sortOutdoorsFirst(graph, listUnorderedDevices(graph, refId)) : [],
  };
}

/** Returns the critical loads that the step can interrupt. A breaker can feed any unmapped device. */
export function listCriticalLoads(graph: FeedGraph, step: SessionStep): Device[] {
  const { recorded, possible } = listProtectedDevices(graph, step);
  const ownDevice = graph.devicesById.get(step.refId);
  const unmappedDevices =
    isBreakerStep(step) || step.kind === 'link_circuit' ? listUnmappedDevices(graph) : [];
  const devices = [ownDevice, ...recorded, ...possible, ...unmappedDevices].filter(isDefined);
  return removeDuplicates(devices.filter((device) => device.isCriticalLoad));
}

/** True when a device of the session's target is recorded on `breakerId` but was never tested there. */
export function hasUntestedTarget(graph: FeedGraph, { session }: SessionView, breakerId: string): boolean {
  return listDownstreamDevices(graph, breakerId).some(
    ({ id, roomId, circuitVerifiedAt }) =>
      (id === session.targetId || roomId === session.targetId) && circuitVerifiedAt === null,
  );
}
