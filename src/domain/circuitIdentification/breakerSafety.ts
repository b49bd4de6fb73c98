import { isDefined, removeDuplicates } from '../collections';
import { acceptEdit, updateWhere, type DocumentEdit } from '../edits/editResult';
import type { FeedGraph } from '../feedGraph/feedNode';
import {
  findEffectiveCircuit,
  hasKnownBreaker,
  listDownstreamDevices,
  listFedPanels,
  listUnfedSubPanels,
  listUpstreamItems,
} from '../feedGraph/queries';
import { listSortedBreakers } from '../model/entityLists';
import { listSharedNeutralPartners } from '../model/projectIndex';
import type { Breaker, Device } from '../model/schemas';
import { isSuspectPanel } from '../wiringRules/suspectPanel';

export type ExclusionReason = 'main' | 'backfeed' | 'suspect_panel' | 'unplaced' | 'recorded_off';

/** Returns why no test may operate `breaker`, or null when a test may. */
export function getExclusionReason(graph: FeedGraph, breaker: Breaker): ExclusionReason | null {
  const panel = graph.panelsById.get(breaker.panelId);
  if (panel && isSuspectPanel(panel)) return 'suspect_panel';
  if (breaker.type === 'main') return 'main';
  if (breaker.role === 'backfeed') return 'backfeed';
  if (breaker.slot === null) return 'unplaced';
  // Every test ends by turning its breaker on, which could energize a fault or unfinished work.
  if (breaker.state === 'off' || breaker.state === 'tripped') return 'recorded_off';
  return null;
}

/** Returns the breakers that a test may operate, by panel and then by printed number. */
export function listTestableBreakers(graph: FeedGraph): Breaker[] {
  return listSortedBreakers(graph).filter((breaker) => getExclusionReason(graph, breaker) === null);
}

export function isFeeder(graph: FeedGraph, breakerId: string): boolean {
  return listFedPanels(graph, breakerId).length > 0;
}

/** True for a GFCI outlet, and for a breaker on which a test may record devices. */
export function canTestInterrupter(graph: FeedGraph, interrupterId: string): boolean {
  const breaker = graph.breakersById.get(interrupterId);
  if (!breaker) return graph.devicesById.get(interrupterId)?.type === 'gfci_outlet';
  return getExclusionReason(graph, breaker) === null && !isFeeder(graph, breaker.id);
}

/** Returns the other breakers whose circuits share a neutral with a circuit of `breakerId`. */
export function listSharedNeutralBreakers(graph: FeedGraph, breakerId: string): Breaker[] {
  const partners = (graph.circuitsByBreakerId.get(breakerId) ?? [])
    .flatMap((circuit) => listSharedNeutralPartners(graph, circuit))
    .map((circuit) => graph.breakersById.get(circuit.breakerId ?? ''));
  return removeDuplicates(partners.filter(isDefined)).filter(({ id }) => id !== breakerId);
}

function listCriticalLoadsBelow(graph: FeedGraph, itemIds: readonly string[]): Device[] {
  const devices = itemIds.flatMap((itemId) => listDownstreamDevices(graph, itemId));
  return removeDuplicates(devices.filter((device) => device.isCriticalLoad));
}

/** Includes the loads of shared-neutral partners, because a handle tie turns those breakers off too. */
export function listBreakerCriticalLoads(graph: FeedGraph, breakerId: string): Device[] {
  const partnerIds = listSharedNeutralBreakers(graph, breakerId).map(({ id }) => id);
  return listCriticalLoadsBelow(graph, [breakerId, ...partnerIds]);
}

/** Includes the whole circuit, because the load side of the GFCI is unknown before the test. */
export function listGfciCriticalLoads(graph: FeedGraph, gfci: Device): Device[] {
  const itemIds = [gfci.id, findEffectiveCircuit(graph, gfci.id)?.id].filter(isDefined);
  return removeDuplicates([
    ...(gfci.isCriticalLoad ? [gfci] : []),
    ...listCriticalLoadsBelow(graph, itemIds),
  ]);
}

/** Returns the critical loads that a test could turn off with no warning: their breaker or feeder is unknown. */
export function listUnlocatedCriticalLoads(graph: FeedGraph): Device[] {
  const unfedPanelIds = new Set(listUnfedSubPanels(graph).map(({ id }) => id));
  return graph.devices.filter(
    ({ id, isCriticalLoad }) =>
      isCriticalLoad &&
      (!hasKnownBreaker(graph, id) ||
        listUpstreamItems(graph, id).some((item) => unfedPanelIds.has(item.id))),
  );
}

/** Makes `deviceIds` the only critical loads. */
export function setCriticalLoads(deviceIds: readonly string[]): DocumentEdit {
  const criticalIds = new Set(deviceIds);
  return (document) =>
    acceptEdit({
      ...document,
      devices: updateWhere(
        document.devices,
        ({ id, isCriticalLoad }) => isCriticalLoad !== criticalIds.has(id),
        ({ id }) => ({ isCriticalLoad: criticalIds.has(id) }),
      ),
    });
}
