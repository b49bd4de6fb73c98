import { useState } from 'react';

import { selectDeenergizedBreakerIds } from '../../../../app/selectors';
import {
  listBreakerCriticalLoads,
  listSharedNeutralBreakers,
} from '../../../../domain/circuitIdentification/breakerSafety';
import {
  answerSearchRound,
  startBreakerSearch,
  type BreakerSearch,
  type RoundAnswer,
  type SearchOutcome,
  type SearchRound,
  type SearchState,
} from '../../../../domain/circuitIdentification/breakerSearch';
import type { FeedGraph } from '../../../../domain/feedGraph/feedNode';
import { useAppStore } from '../../../hooks/storeHooks';
import { useDeenergizedList } from '../useDeenergizedList';

export type SearchResult = SearchOutcome | { readonly status: 'not_restored' };

export interface RestorePhase {
  readonly name: 'restore';
  readonly breakerIds: readonly string[];
  /** True when the device is off and must regain power once `breakerIds` are on. */
  readonly expectsPower: boolean;
  readonly nextState: SearchState;
}

export type SearchPhase =
  | { readonly name: 'check' }
  | { readonly name: 'warning'; readonly search: BreakerSearch }
  | { readonly name: 'question'; readonly search: BreakerSearch; readonly isAlreadyOff: boolean }
  | RestorePhase
  | { readonly name: 'result'; readonly result: SearchResult };

export interface BreakerSearchFlow {
  readonly phase: SearchPhase;
  readonly answerCount: number;
  readonly startSearch: () => Promise<void>;
  readonly startRound: (search: BreakerSearch) => Promise<void>;
  readonly answerRound: (search: BreakerSearch, answer: RoundAnswer) => Promise<void>;
  /** Resolves to false when the list of what is off could not be saved. */
  readonly confirmRestored: (phase: RestorePhase, hasPower: boolean) => Promise<boolean>;
  readonly undoAnswer: () => Promise<void>;
}

function needsWarning(graph: FeedGraph, { kind, breakerIds: [breakerId = ''] }: SearchRound): boolean {
  if (kind !== 'confirmation') return kind === 'feeder';
  return (
    listBreakerCriticalLoads(graph, breakerId).length > 0 ||
    listSharedNeutralBreakers(graph, breakerId).length > 0
  );
}

/** Runs the rounds of a search, and keeps the saved list of what is off ahead of each instruction. */
export function useBreakerSearch(graph: FeedGraph): BreakerSearchFlow {
  const store = useAppStore();
  const { addInterrupters, removeInterrupters } = useDeenergizedList();
  const [phase, setPhase] = useState<SearchPhase>({ name: 'check' });
  const [answeredSearches, setAnsweredSearches] = useState<readonly BreakerSearch[]>([]);
  const getDeenergizedIds = (): readonly string[] => selectDeenergizedBreakerIds(store.getState());

  async function startRound(search: BreakerSearch): Promise<void> {
    const { breakerIds } = search.round;
    const isAlreadyOff = breakerIds.every((id) => getDeenergizedIds().includes(id));
    const isSaved = isAlreadyOff || (await addInterrupters(breakerIds));
    // The warning phase has the button that tries the save again.
    setPhase(isSaved ? { name: 'question', search, isAlreadyOff } : { name: 'warning', search });
  }

  async function enterState(state: SearchState): Promise<void> {
    if (state.status !== 'searching') setPhase({ name: 'result', result: state });
    else if (needsWarning(graph, state.round)) setPhase({ name: 'warning', search: state });
    else await startRound(state);
  }

  /** Only a `half` round keeps breakers off. A breaker that is tested alone starts with everything on. */
  async function advanceTo(nextState: SearchState, isDeviceOff: boolean): Promise<void> {
    const isHalfRound = nextState.status === 'searching' && nextState.round.kind === 'half';
    const keptIds = isHalfRound ? nextState.round.breakerIds : [];
    const breakerIds = getDeenergizedIds().filter((id) => !keptIds.includes(id));
    if (breakerIds.length === 0) return enterState(nextState);
    const expectsPower = isDeviceOff && breakerIds.length === getDeenergizedIds().length;
    setPhase({ name: 'restore', breakerIds, expectsPower, nextState });
  }

  function answerRound(search: BreakerSearch, answer: RoundAnswer): Promise<void> {
    setAnsweredSearches([...answeredSearches, search]);
    return advanceTo(answerSearchRound(search, answer), answer === 'deenergized');
  }

  async function confirmRestored(
    { breakerIds, nextState }: RestorePhase,
    hasPower: boolean,
  ): Promise<boolean> {
    if (!(await removeInterrupters(breakerIds))) return false;
    if (hasPower) await enterState(nextState);
    else setPhase({ name: 'result', result: { status: 'not_restored' } });
    return true;
  }

  async function undoAnswer(): Promise<void> {
    const search = answeredSearches.at(-1);
    if (!search) return;
    setAnsweredSearches(answeredSearches.slice(0, -1));
    const { breakerIds } = search.round;
    const deenergizedIds = getDeenergizedIds();
    const isRoundStillOff =
      deenergizedIds.length === breakerIds.length && breakerIds.every((id) => deenergizedIds.includes(id));
    await (isRoundStillOff ? startRound(search) : advanceTo(search, false));
  }

  return {
    phase,
    answerCount: answeredSearches.length,
    startSearch: () => enterState(startBreakerSearch(graph)),
    startRound,
    answerRound,
    confirmRestored,
    undoAnswer,
  };
}
