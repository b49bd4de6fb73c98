import type { FeedGraph } from '../feedGraph/feedNode';
import { listUpstreamItems } from '../feedGraph/queries';
import { isFeeder, listBreakerCriticalLoads, listTestableBreakers } from './breakerSafety';

interface Candidate {
  readonly breakerId: string;
  /** A feeder and a breaker with a critical load are only ever turned off alone. */
  readonly kind: 'feeder' | 'ordinary' | 'critical';
  readonly upstreamItemIds: readonly string[];
}

export interface SearchRound {
  /** `confirmation` turns off the one breaker that would be recorded. */
  readonly kind: 'feeder' | 'half' | 'confirmation';
  readonly breakerIds: readonly string[];
}

export interface BreakerSearch {
  readonly status: 'searching';
  readonly round: SearchRound;
  readonly candidates: readonly Candidate[];
  /** True once the device has lost power with a group of ordinary breakers. */
  readonly isNarrowed: boolean;
  /** The nearest feeder with which the device has lost power. */
  readonly feederId: string | null;
}

export type SearchOutcome =
  | { readonly status: 'found'; readonly breakerId: string }
  /** The answers contradict each other: the device has two feeds, or an answer was wrong. */
  | { readonly status: 'unconfirmed' }
  | { readonly status: 'not_found'; readonly feederId: string | null };

export type SearchState = BreakerSearch | SearchOutcome;
/** `skipped` does not apply to a `half` round. */
export type RoundAnswer = 'deenergized' | 'energized' | 'skipped';

/**
 * Feeders come first, so that halving starts only once, in the right panel. Critical breakers come last,
 * so that they stay on whenever an ordinary breaker is the answer.
 */
function planRound(candidates: readonly Candidate[]): SearchRound | null {
  const listIds = (kind: Candidate['kind']): string[] =>
    candidates.filter((candidate) => candidate.kind === kind).map(({ breakerId }) => breakerId);
  const [feederId] = listIds('feeder');
  if (feederId) return { kind: 'feeder', breakerIds: [feederId] };
  const ordinaryIds = listIds('ordinary');
  if (ordinaryIds.length > 1) {
    return { kind: 'half', breakerIds: ordinaryIds.slice(0, Math.floor(ordinaryIds.length / 2)) };
  }
  const lastId = ordinaryIds[0] ?? listIds('critical')[0];
  return lastId ? { kind: 'confirmation', breakerIds: [lastId] } : null;
}

function createSearchState(fields: Omit<BreakerSearch, 'status' | 'round'>): SearchState {
  const round = planRound(fields.candidates);
  return round
    ? { ...fields, status: 'searching', round }
    : { status: 'not_found', feederId: fields.feederId };
}

function getCandidateKind(graph: FeedGraph, breakerId: string): Candidate['kind'] {
  if (isFeeder(graph, breakerId)) return 'feeder';
  return listBreakerCriticalLoads(graph, breakerId).length > 0 ? 'critical' : 'ordinary';
}

/** Starts a binary search for the breaker of one device. What is recorded for that device is not trusted. */
export function startBreakerSearch(graph: FeedGraph): SearchState {
  const candidates = listTestableBreakers(graph).map(({ id, panelId }) => ({
    breakerId: id,
    kind: getCandidateKind(graph, id),
    upstreamItemIds: listUpstreamItems(graph, panelId).map((item) => item.id),
  }));
  // The stable sort keeps each panel's breakers together, and puts a feeder before the feeders below it.
  candidates.sort((first, second) => first.upstreamItemIds.length - second.upstreamItemIds.length);
  return createSearchState({ candidates, isNarrowed: false, feederId: null });
}

export function answerSearchRound(search: BreakerSearch, answer: RoundAnswer): SearchState {
  const { round, candidates, isNarrowed, feederId } = search;
  const [breakerId = ''] = round.breakerIds;
  const roundIds = new Set(round.breakerIds);
  const isInRound = (candidate: Candidate): boolean => roundIds.has(candidate.breakerId);
  const isBelowRound = (candidate: Candidate): boolean =>
    !isInRound(candidate) && candidate.upstreamItemIds.includes(breakerId);

  if (answer === 'deenergized') {
    if (round.kind === 'confirmation') return { status: 'found', breakerId };
    return round.kind === 'feeder'
      ? createSearchState({ candidates: candidates.filter(isBelowRound), isNarrowed, feederId: breakerId })
      : createSearchState({ candidates: candidates.filter(isInRound), isNarrowed: true, feederId });
  }
  if (answer === 'energized' && round.kind === 'confirmation' && isNarrowed) return { status: 'unconfirmed' };
  const isEliminated = (candidate: Candidate): boolean =>
    isInRound(candidate) || (answer === 'energized' && isBelowRound(candidate));
  return createSearchState({
    candidates: candidates.filter((candidate) => !isEliminated(candidate)),
    isNarrowed,
    feederId,
  });
}
