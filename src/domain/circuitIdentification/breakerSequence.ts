import { memoizeByIdentity } from '../collections';
import type { FeedGraph } from '../feedGraph/feedNode';
import { findEffectiveCircuit } from '../feedGraph/queries';
import type { Breaker } from '../model/schemas';
import { isFeeder, listTestableBreakers } from './breakerSafety';

export interface BreakerSequence {
  /** The breakers that are tested one at a time: the testable ones, without feeders and spares. */
  readonly breakers: readonly Breaker[];
  /** The members of `breakers` that have at least one tested device. */
  readonly doneIds: ReadonlySet<string>;
}

export const getBreakerSequence = memoizeByIdentity((graph: FeedGraph): BreakerSequence => {
  const breakers = listTestableBreakers(graph).filter(
    ({ id, role }) => role === 'branch' && !isFeeder(graph, id),
  );
  const verifiedIds = new Set(
    graph.devices
      .filter((device) => device.circuitVerifiedAt !== null)
      .map((device) => findEffectiveCircuit(graph, device.id)?.breakerId),
  );
  return { breakers, doneIds: new Set(breakers.map(({ id }) => id).filter((id) => verifiedIds.has(id))) };
});

/** Returns the first breaker after the last of `visitedIds` that is neither done nor visited, wrapping around. */
export function findNextBreaker(graph: FeedGraph, visitedIds: readonly string[]): Breaker | undefined {
  const { breakers, doneIds } = getBreakerSequence(graph);
  const startIndex = breakers.findIndex(({ id }) => id === visitedIds.at(-1)) + 1;
  return [...breakers.slice(startIndex), ...breakers.slice(0, startIndex)].find(
    ({ id }) => !doneIds.has(id) && !visitedIds.includes(id),
  );
}

/** Returns the first breaker of `panelId` that is not done, or else its first breaker. */
export function findFirstPanelBreaker(graph: FeedGraph, panelId: string): Breaker | undefined {
  const { breakers, doneIds } = getBreakerSequence(graph);
  const panelBreakers = breakers.filter((breaker) => breaker.panelId === panelId);
  return panelBreakers.find(({ id }) => !doneIds.has(id)) ?? panelBreakers[0];
}
