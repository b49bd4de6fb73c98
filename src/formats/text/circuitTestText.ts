import {
  listSharedNeutralBreakers,
  type ExclusionReason,
} from '../../domain/circuitIdentification/breakerSafety';
import type { FeedGraph } from '../../domain/feedGraph/feedNode';
import { findEffectiveCircuit, listFeedingBreakers } from '../../domain/feedGraph/queries';
import type { ProjectIndex } from '../../domain/model/projectIndex';
import type { Breaker, Device } from '../../domain/model/schemas';
import { formatBreakerBadge, formatBreakerPosition } from './breakerText';
import { formatNameList } from './quantityText';

const MAX_LISTED_NAME_COUNT = 4;

export const EXCLUSION_MESSAGES: Record<ExclusionReason, string> = {
  main: 'The main breaker turns off the whole panel, so it is never part of a test.',
  backfeed:
    'This breaker brings in power from solar, a battery or a generator, so it is never part of a test.',
  suspect_panel:
    'Federal Pacific and Zinsco breakers can jam or stay live when they look off. Have an electrician map this panel.',
  unplaced: 'This breaker has no slot yet. Place it in its panel, so that you can be told where it is.',
  recorded_off:
    'This breaker is recorded as off or tripped, and a test would end by turning it on. If it is on now, change its state first.',
};

export function formatDeviceNames(devices: readonly Device[]): string {
  return formatNameList(
    devices.map(({ name }) => name),
    MAX_LISTED_NAME_COUNT,
  );
}

/** Returns "breaker 14", "breaker G1" or "‘Vanity GFCI’". */
export function formatInterrupterName(index: ProjectIndex, interrupterId: string): string {
  const breaker = index.breakersById.get(interrupterId);
  if (breaker) return `breaker ${formatBreakerBadge(index, breaker)}`;
  const gfci = index.devicesById.get(interrupterId);
  return gfci ? `‘${gfci.name}’` : 'a breaker or GFCI that was deleted';
}

/** Returns "breakers 1, 3 and 5", followed by any other interrupters. Names beyond `maxCount` are counted. */
export function formatInterrupterNames(
  index: ProjectIndex,
  interrupterIds: readonly string[],
  maxCount?: number,
): string {
  const breakers = interrupterIds.flatMap((id) => index.breakersById.get(id) ?? []);
  const otherIds = interrupterIds.filter((id) => !index.breakersById.has(id));
  const names = formatNameList(
    [
      ...breakers.map((breaker) => formatBreakerBadge(index, breaker)),
      ...otherIds.map((id) => formatInterrupterName(index, id)),
    ],
    maxCount,
  );
  if (breakers.length === 0) return names;
  return `${breakers.length === 1 ? 'breaker' : 'breakers'} ${names}`;
}

/** Returns "Main Panel, right side, 7th from the top". */
export function formatBreakerLocation(index: ProjectIndex, breaker: Breaker): string {
  const panelName = index.panelsById.get(breaker.panelId)?.name;
  return [panelName, formatBreakerPosition(index, breaker)].filter(Boolean).join(', ');
}

/** Returns "breaker 12" or, for a circuit without a breaker, "circuit ‘Attic’". */
export function formatRecordedSupply(graph: FeedGraph, deviceId: string): string {
  const circuit = findEffectiveCircuit(graph, deviceId);
  const breakerId = circuit ? circuit.breakerId : listFeedingBreakers(graph, deviceId)[0]?.id;
  return breakerId ? formatInterrupterName(graph, breakerId) : `circuit ‘${circuit?.name ?? ''}’`;
}

/** Returns null when no circuit of `breakerId` shares a neutral with another breaker. */
export function describeSharedNeutral(
  graph: FeedGraph,
  breakerId: string,
): { message: string; detail: string } | null {
  const partnerIds = listSharedNeutralBreakers(graph, breakerId).map(({ id }) => id);
  if (partnerIds.length === 0) return null;
  return {
    message: `Shares a neutral with ${formatInterrupterNames(graph, partnerIds)}`,
    detail: 'If their handles are tied, skip it: the test cannot tell them apart. Never remove a tie.',
  };
}
