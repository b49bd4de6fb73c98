import {
  acceptEdit,
  combineEdits,
  rejectEdit,
  updateWhere,
  upsertRecord,
  type DocumentEdit,
} from '../edits/editResult';
import { createBreakerCircuit } from '../edits/quickAdd';
import { getFeedGraph } from '../feedGraph/buildFeedGraph';
import { findEffectiveCircuit } from '../feedGraph/queries';
import type { Breaker } from '../model/schemas';
import { canTestInterrupter } from './breakerSafety';
import { assignCircuit, partitionDevices, type TestResult } from './circuitConflicts';
import { discardPendingTest } from './pendingTest';

/** Also stores an inherited circuit, which the test has now shown for the device itself. */
function markVerified(deviceIds: readonly string[]): DocumentEdit {
  const verifiedIds = new Set(deviceIds);
  return (document, { timestamp }) => {
    const graph = getFeedGraph(document);
    const devices = updateWhere(
      document.devices,
      ({ id }) => verifiedIds.has(id),
      ({ id }) => ({ circuitId: findEffectiveCircuit(graph, id)?.id ?? null, circuitVerifiedAt: timestamp }),
    );
    return acceptEdit({ ...document, devices });
  };
}

function clearSpareRole(breaker: Breaker): DocumentEdit {
  return (document) =>
    acceptEdit(
      breaker.role === 'spare'
        ? upsertRecord(document, 'breakers', { ...breaker, role: 'branch' })
        : document,
    );
}

function recordDevices(result: TestResult, preferredCircuitId: string | undefined): DocumentEdit {
  return (document, context) => {
    const graph = getFeedGraph(document);
    const breaker = graph.breakersById.get(result.interrupterId);
    if (!breaker || !canTestInterrupter(graph, breaker.id)) {
      return rejectEdit({ code: 'record_not_found' });
    }
    const { consistentIds, movedIds, sharedIds } = partitionDevices(graph, result);
    if (consistentIds.length + movedIds.length + sharedIds.length === 0) return acceptEdit(document);

    const circuits = graph.circuitsByBreakerId.get(breaker.id) ?? [];
    const existingCircuit = circuits.find(({ id }) => id === preferredCircuitId) ?? circuits[0];
    const circuit = existingCircuit ?? createBreakerCircuit(document, breaker, context.createId());
    const unassignedIds = consistentIds.filter((id) => !findEffectiveCircuit(graph, id));
    return combineEdits(
      // Runs before the move, which can remove the connection through which a device inherits its circuit.
      markVerified(consistentIds),
      assignCircuit(circuit.id, [...unassignedIds, ...movedIds], sharedIds),
      markVerified(movedIds),
      clearSpareRole(breaker),
    )(existingCircuit ? document : upsertRecord(document, 'circuits', circuit), context);
  };
}

/**
 * Ends a breaker's test: puts the devices of `result` on the breaker as tested, and drops every other mark.
 * `preferredCircuitId` selects among several circuits of the breaker, for the devices that are on none.
 * A device on both circuits is not marked as tested, because that describes only its own circuit.
 */
export function recordBreakerTest(result: TestResult, preferredCircuitId?: string): DocumentEdit {
  return combineEdits(discardPendingTest(result.interrupterId), recordDevices(result, preferredCircuitId));
}
