import { removeDuplicates } from '../collections';
import { acceptEdit, combineEdits, updateWhere, type DocumentEdit } from '../edits/editResult';
import { moveItemsToCircuit } from '../edits/wiredItemEdits';
import { getItemNodes, type FeedGraph } from '../feedGraph/feedNode';
import { findEffectiveCircuit } from '../feedGraph/queries';

/** `both` keeps the recorded circuit, and adds the tested one as an additional circuit. */
export type ConflictResolution = 'move' | 'both';
export type ResolutionsByDeviceId = ReadonlyMap<string, ConflictResolution>;

export interface TestResult {
  readonly interrupterId: string;
  /** The devices that lost power and then regained it. */
  readonly deviceIds: readonly string[];
  readonly resolutions: ResolutionsByDeviceId;
}

/** True when `deviceId` is recorded on a circuit or breaker other than that of `interrupterId`. */
export function hasCircuitConflict(graph: FeedGraph, interrupterId: string, deviceId: string): boolean {
  const isBreaker = graph.breakersById.has(interrupterId);
  const gfciCircuit = isBreaker ? undefined : findEffectiveCircuit(graph, interrupterId);
  if (!isBreaker && !gfciCircuit) return false;
  const breakerId = gfciCircuit ? gfciCircuit.breakerId : interrupterId;

  const circuit = findEffectiveCircuit(graph, deviceId);
  if (circuit) return circuit !== gfciCircuit && (breakerId === null || circuit.breakerId !== breakerId);
  const supplies = getItemNodes(graph, deviceId)[0]?.supplies ?? [];
  return supplies.some((supply) => supply.breakerId !== breakerId);
}

export interface PartitionedDeviceIds {
  readonly consistentIds: string[];
  readonly movedIds: string[];
  readonly sharedIds: string[];
}

/** Omits a device that no longer exists, and a conflicting device that has no resolution. */
export function partitionDevices(graph: FeedGraph, result: TestResult): PartitionedDeviceIds {
  const { interrupterId, resolutions } = result;
  const deviceIds = result.deviceIds.filter((id) => graph.devicesById.has(id) && id !== interrupterId);
  const conflictingIds = deviceIds.filter((id) => hasCircuitConflict(graph, interrupterId, id));
  return {
    consistentIds: deviceIds.filter((id) => !hasCircuitConflict(graph, interrupterId, id)),
    movedIds: conflictingIds.filter((id) => resolutions.get(id) === 'move'),
    sharedIds: conflictingIds.filter((id) => resolutions.get(id) === 'both'),
  };
}

/** Adds the additional circuit first, so that the move keeps the connections between the two groups. */
export function assignCircuit(
  circuitId: string,
  movedIds: readonly string[],
  sharedIds: readonly string[],
): DocumentEdit {
  const sharedIdSet = new Set(sharedIds);
  const addAdditionalCircuit: DocumentEdit = (document) =>
    acceptEdit({
      ...document,
      devices: updateWhere(
        document.devices,
        ({ id }) => sharedIdSet.has(id),
        (device) => ({ additionalCircuitIds: removeDuplicates([...device.additionalCircuitIds, circuitId]) }),
      ),
    });
  return combineEdits(addAdditionalCircuit, moveItemsToCircuit(movedIds, circuitId));
}
