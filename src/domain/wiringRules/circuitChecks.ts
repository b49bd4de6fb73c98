import type { FeedGraph } from '../feedGraph/feedNode';
import { listFedPanels } from '../feedGraph/queries';
import { listSharedNeutralPartners } from '../model/projectIndex';
import type { Breaker, Circuit } from '../model/schemas';
import { getCircuitLoad } from './circuitLoad';
import type { Finding } from './finding';
import { isSuspectPanel } from './suspectPanel';

/** Warning thresholds from NEC 240.4, by AWG. They are not a sizing guide. */
const MAX_AMPS_BY_GAUGE: Record<NonNullable<Circuit['wireMaterial']>, Record<string, number>> = {
  copper: { 14: 15, 12: 20, 10: 30, 8: 50, 6: 70, 4: 90, 3: 100, 2: 125, 1: 150 },
  aluminum: { 12: 15, 10: 25, 8: 40, 6: 50, 4: 70, 3: 80, 2: 90, 1: 100 },
};
/** NEC 310.12 allows smaller wire from this feeder rating up. */
const MIN_DWELLING_FEEDER_AMPS = 100;
/** In a panel of this size or less, the legs may not alternate by row. */
const MAX_SMALL_PANEL_SLOT_COUNT = 12;

export function checkWireSize(graph: FeedGraph, circuit: Circuit): Finding[] {
  const breaker = graph.breakersById.get(circuit.breakerId ?? '');
  if (!breaker?.amps || !circuit.wireMaterial || !circuit.wireGauge || circuit.loadType === 'motor')
    return [];
  const maxAmps = MAX_AMPS_BY_GAUGE[circuit.wireMaterial][circuit.wireGauge];
  if (maxAmps === undefined || breaker.amps <= maxAmps) return [];
  if (breaker.amps >= MIN_DWELLING_FEEDER_AMPS && listFedPanels(graph, breaker.id).length > 0) return [];
  return [
    {
      code: 'breaker_large_for_wire',
      amps: breaker.amps,
      maxAmps,
      item: { type: 'circuit', id: circuit.id },
      breakerIds: [breaker.id],
    },
  ];
}

export function checkLoad(graph: FeedGraph, circuit: Circuit): Finding[] {
  const { totalWatts, capacityWatts } = getCircuitLoad(graph, circuit);
  if (circuit.breakerId === null || capacityWatts === null || totalWatts <= capacityWatts) return [];
  const isContinuous = circuit.loadType === 'continuous';
  return [
    {
      code: 'load_exceeds_breaker',
      totalWatts,
      capacityWatts,
      isContinuous,
      item: { type: 'circuit', id: circuit.id },
      breakerIds: [circuit.breakerId],
    },
  ];
}

function getLegIndex(slot: number): number {
  return Math.floor((slot - 1) / 2) % 2;
}

function isOnSameLeg(graph: FeedGraph, first: Breaker, second: Breaker): boolean {
  const panel = graph.panelsById.get(first.panelId);
  if (!panel || first.panelId !== second.panelId || first.poles === 2 || second.poles === 2) return false;
  if (first.slot === null || second.slot === null) return false;
  if (first.slot === second.slot) return true;
  if (panel.slotCount <= MAX_SMALL_PANEL_SLOT_COUNT || isSuspectPanel(panel)) return false;
  return getLegIndex(first.slot) === getLegIndex(second.slot);
}

/** Reports each pair once, on the circuit with the lower ID. */
export function checkSharedNeutral(graph: FeedGraph, circuit: Circuit): Finding[] {
  const breaker = graph.breakersById.get(circuit.breakerId ?? '');
  return listSharedNeutralPartners(graph, circuit).flatMap((partner): Finding[] => {
    const partnerBreaker = graph.breakersById.get(partner.breakerId ?? '');
    if (
      partner.id < circuit.id ||
      !breaker ||
      !partnerBreaker ||
      !isOnSameLeg(graph, breaker, partnerBreaker)
    )
      return [];
    return [
      {
        code: 'shared_neutral_on_one_leg',
        partnerCircuitId: partner.id,
        item: { type: 'circuit', id: circuit.id },
        breakerIds: [breaker.id, partnerBreaker.id],
      },
    ];
  });
}
