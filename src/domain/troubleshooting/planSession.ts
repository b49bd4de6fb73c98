import { isDefined, removeDuplicates } from '../collections';
import {
  getItemNodes,
  listSourceNodes,
  type FeedEdge,
  type FeedGraph,
  type FeedNode,
} from '../feedGraph/feedNode';
import { findEffectiveCircuit, listFedPanels } from '../feedGraph/queries';
import type { EntityRef } from '../model/document';
import type { Device, DeviceType } from '../model/schemas';
import type { StepKind, Symptom, TroubleshootSession, TroubleshootStep } from '../model/troubleshootSchemas';
import { mergeTraces } from './mergeTraces';
import { isOutageSymptom, type SessionTarget } from './symptoms';

export interface SessionRequest {
  readonly symptom: Symptom;
  readonly target: SessionTarget;
  /** The devices of a room target that show the symptom. The default is all of them. */
  readonly deviceIds?: readonly string[];
}

export interface PlannedStep extends Partial<
  Pick<TroubleshootStep, 'isTargetCheck' | 'sourceOrder' | 'canBypassSource' | 'powerObservation'>
> {
  readonly item: EntityRef;
  readonly kind: StepKind;
  /** Numbered steps count from 1. Target checks count up to 0. */
  readonly order: number;
}

export interface SessionPlan extends Pick<TroubleshootSession, 'affectedDevices' | 'affectedCircuitCount'> {
  readonly steps: readonly PlannedStep[];
}

const STEP_KIND_BY_DEVICE_TYPE: Record<DeviceType, StepKind> = {
  outlet: 'outlet',
  gfci_outlet: 'gfci',
  switch: 'switch',
  light: 'light',
  appliance: 'appliance',
  other: 'appliance',
};

/** `item` may be deleted, or of a type that only an imported file uses. */
export function getStepKind(
  graph: FeedGraph,
  item: { type: string; id: string },
  targetId: string,
): StepKind {
  switch (item.type) {
    case 'breaker':
      return item.id !== targetId && listFedPanels(graph, item.id).length > 0 ? 'feeder' : 'breaker';
    case 'room':
    case 'junction':
    case 'circuit':
    case 'panel':
      return item.type;
    default:
      return STEP_KIND_BY_DEVICE_TYPE[graph.devicesById.get(item.id)?.type ?? 'other'];
  }
}

function listAffectedDevices(graph: FeedGraph, { target, deviceIds }: SessionRequest): readonly Device[] {
  if (target.type === 'room' && !deviceIds) return graph.devicesByRoomId.get(target.id) ?? [];
  return (deviceIds ?? [target.id]).map((id) => graph.devicesById.get(id)).filter(isDefined);
}

/** A breaker's trace starts at its circuits, because their steps list what to unplug. */
function listStartNodes(graph: FeedGraph, target: SessionTarget, devices: readonly Device[]): FeedNode[] {
  if (target.type !== 'breaker') {
    return devices.flatMap(({ id }) => getItemNodes(graph, id)).flatMap(listSourceNodes);
  }
  const circuits = graph.circuitsByBreakerId.get(target.id) ?? [];
  return [...circuits, target].flatMap(({ id }) => getItemNodes(graph, id));
}

function canBypassSource(graph: FeedGraph, edges: readonly FeedEdge[]): boolean {
  const isLineEdge = ({ source, connection }: FeedEdge): boolean =>
    connection?.sourceTerminal === 'line' && graph.devicesById.get(source.item.id)?.type === 'gfci_outlet';
  return edges.some(isLineEdge) || removeDuplicates(edges.map(({ source }) => source.item)).length > 1;
}

function listTargetCheckItems(
  graph: FeedGraph,
  { symptom, target }: SessionRequest,
  devices: readonly Device[],
): EntityRef[] {
  if (devices.length === 0) return [];
  const toDeviceRef = (id: string): EntityRef => ({ type: 'device', id });
  const ownItems = devices.length > 1 ? [target] : devices.map(({ id }) => toDeviceRef(id));
  if (symptom === 'breaker_trips') return ownItems;
  const switchIds = removeDuplicates(devices.flatMap((device) => device.controllingSwitchIds));
  return [...ownItems, ...switchIds.map(toDeviceRef)];
}

function countAffectedCircuits(graph: FeedGraph, devices: readonly Device[]): number {
  const circuits = devices.map(({ id }) => findEffectiveCircuit(graph, id)).filter(isDefined);
  return new Set(circuits.map(({ id, breakerId }) => breakerId ?? id)).size;
}

/** Returns the target checks followed by the upstream trace, nearest first, with one step for each item. */
export function planSession(graph: FeedGraph, request: SessionRequest): SessionPlan {
  const { symptom, target } = request;
  const devices = listAffectedDevices(graph, request);
  const trace = mergeTraces(
    listStartNodes(graph, target, devices),
    target.type === 'device' ? target.id : null,
  );
  const ordersByItemId = new Map(trace.map(({ item }, traceIndex) => [item.id, traceIndex + 1]));
  const findSourceOrder = (edges: readonly FeedEdge[], minOrder: number): number | null =>
    edges.map(({ source }) => ordersByItemId.get(source.item.id) ?? 0).find((order) => order >= minOrder) ??
    null;

  const deadIds = new Set(isOutageSymptom(symptom) ? devices.map(({ id }) => id) : []);
  const traceSteps = trace.map(({ item, incomingEdges }, traceIndex): PlannedStep => {
    const order = traceIndex + 1;
    return {
      item,
      kind: getStepKind(graph, item, target.id),
      order,
      sourceOrder: findSourceOrder(incomingEdges, order + 1),
      canBypassSource: canBypassSource(graph, incomingEdges),
      powerObservation: deadIds.has(item.id) ? 'deenergized' : 'unknown',
    };
  });
  const targetChecks = listTargetCheckItems(graph, request, devices)
    .filter(({ id }) => !ordersByItemId.has(id))
    .map((item, checkIndex, items): PlannedStep => ({
      item,
      kind: getStepKind(graph, item, target.id),
      order: checkIndex + 1 - items.length,
      isTargetCheck: true,
    }));

  return {
    steps:
      trace.length > 0
        ? [...targetChecks, ...traceSteps]
        : [{ item: target, kind: 'link_circuit', order: 1 }],
    affectedDevices: devices.map(({ id, name }) => ({
      name,
      sourceOrder: findSourceOrder(
        getItemNodes(graph, id).flatMap((node) => node.incomingEdges),
        1,
      ),
      isStep: ordersByItemId.has(id),
    })),
    affectedCircuitCount: countAffectedCircuits(graph, devices),
  };
}
