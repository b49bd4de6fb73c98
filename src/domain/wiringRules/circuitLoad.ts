import { groupByKey, memoizeByIdentity } from '../collections';
import type { FeedGraph } from '../feedGraph/feedNode';
import { findEffectiveCircuit } from '../feedGraph/queries';
import type { Circuit } from '../model/schemas';

const LEG_VOLTS = 120;
const CONTINUOUS_LOAD_FACTOR = 0.8;

export interface CircuitLoad {
  readonly totalWatts: number;
  /** Null when the amperage is not recorded, or the load type follows other sizing rules. */
  readonly capacityWatts: number | null;
}

const groupLoadsByCircuitId = memoizeByIdentity((graph: FeedGraph) =>
  groupByKey(graph.devices, ({ id, loadWatts }) =>
    loadWatts === null ? null : (findEffectiveCircuit(graph, id)?.id ?? null),
  ),
);

function getCapacityWatts(graph: FeedGraph, circuit: Circuit): number | null {
  const breaker = graph.breakersById.get(circuit.breakerId ?? '');
  if (!breaker?.amps || circuit.loadType === 'motor' || circuit.loadType === 'cooking') return null;
  const hasOtherCircuit = graph.circuitsByBreakerId.get(breaker.id)?.some(({ id }) => id !== circuit.id);
  const volts = breaker.poles === 2 && !hasOtherCircuit ? 2 * LEG_VOLTS : LEG_VOLTS;
  return Math.round(breaker.amps * volts * (circuit.loadType === 'continuous' ? CONTINUOUS_LOAD_FACTOR : 1));
}

export function getCircuitLoad(graph: FeedGraph, circuit: Circuit): CircuitLoad {
  const devices = groupLoadsByCircuitId(graph).get(circuit.id) ?? [];
  return {
    totalWatts: devices.reduce((totalWatts, device) => totalWatts + (device.loadWatts ?? 0), 0),
    capacityWatts: getCapacityWatts(graph, circuit),
  };
}
