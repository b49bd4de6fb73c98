import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type JSX } from 'react';

import { selectDeenergizedBreakerIds, selectFeedGraph } from '../../../app/selectors';
import type { RootState } from '../../../app/store';
import {
  canTestInterrupter,
  listTestableBreakers,
  listUnlocatedCriticalLoads,
} from '../../../domain/circuitIdentification/breakerSafety';
import { findNextBreaker } from '../../../domain/circuitIdentification/breakerSequence';
import type { Device } from '../../../domain/model/schemas';
import { useAppSelector, useAppStore } from '../../hooks/storeHooks';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps, RootStackParams } from '../../navigation/routes';
import { ClosingStep } from './ClosingStep';
import { ProcedureMenu } from './ProcedureMenu';
import { InterrupterRound, type RoundPhase } from './round/InterrupterRound';
import { SafetyStep } from './SafetyStep';
import { DeviceSearch } from './search/DeviceSearch';

type ProcedureStep =
  | { name: 'round'; interrupterId: string; phase: RoundPhase }
  /** A new `attemptCount` starts the search again. */
  | { name: 'search'; device: Device; attemptCount: number };
type Step = ProcedureStep | { name: 'menu' } | { name: 'closing' } | { name: 'safety'; next: ProcedureStep };

function selectIsAnythingOff(state: RootState): boolean {
  return selectDeenergizedBreakerIds(state).length > 0;
}

/** Returns `next`, or the step that must come before it. `acknowledgedLoadIds` is null until the safety step. */
function getEntryStep(
  state: RootState,
  next: ProcedureStep,
  acknowledgedLoadIds: readonly string[] | null,
): Step {
  const graph = selectFeedGraph(state);
  if (selectIsAnythingOff(state)) return { name: 'closing' };
  // Such a round only explains why it cannot run.
  if (next.name === 'round' && !canTestInterrupter(graph, next.interrupterId)) return next;
  const isSafetyConfirmed =
    acknowledgedLoadIds !== null &&
    listUnlocatedCriticalLoads(graph).every(({ id }) => acknowledgedLoadIds.includes(id));
  return isSafetyConfirmed ? next : { name: 'safety', next };
}

function getInitialStep(state: RootState, { breakerId, deviceId }: RootStackParams['FindCircuits']): Step {
  const graph = selectFeedGraph(state);
  const device = graph.devicesById.get(deviceId ?? '');
  if (breakerId && graph.rooms.length > 0) {
    return getEntryStep(state, { name: 'round', interrupterId: breakerId, phase: 'check' }, null);
  }
  // A GFCI outlet has two procedures, and the menu says why no breaker can be tested.
  if (device && device.type !== 'gfci_outlet' && listTestableBreakers(graph).length > 0) {
    return getEntryStep(state, { name: 'search', device, attemptCount: 0 }, null);
  }
  return { name: selectIsAnythingOff(state) ? 'closing' : 'menu' };
}

export function FindCircuitsScreen({ navigation, route }: RootScreenProps<'FindCircuits'>): JSX.Element {
  const store = useAppStore();
  const { keepScreenAwake } = useServices();
  const [initialStep] = useState(() => getInitialStep(store.getState(), route.params));
  const [step, setStep] = useState(initialStep);
  const [acknowledgedLoadIds, setAcknowledgedLoadIds] = useState<readonly string[] | null>(null);
  const [visitedBreakerIds, setVisitedBreakerIds] = useState<readonly string[]>([]);
  const [hasCutPower, setHasCutPower] = useState(false);
  const isAnythingOff = useAppSelector(selectIsAnythingOff);
  if (isAnythingOff && !hasCutPower) setHasCutPower(true);

  useEffect(() => keepScreenAwake(), [keepScreenAwake]);

  const showMenu = (): void => setStep({ name: 'menu' });
  const showClosing = (): void => setStep({ name: 'closing' });
  const isInProcedure = step.name !== 'menu' && step.name !== 'closing';
  usePreventRemove(isInProcedure && (hasCutPower || initialStep.name === 'menu'), () =>
    hasCutPower ? showClosing() : showMenu(),
  );

  function startProcedure(next: ProcedureStep): void {
    setStep(getEntryStep(store.getState(), next, acknowledgedLoadIds));
  }

  function startRound(interrupterId: string): void {
    startProcedure({ name: 'round', interrupterId, phase: 'check' });
  }

  function startSearch(deviceId: string, attemptCount = 0): void {
    const device = selectFeedGraph(store.getState()).devicesById.get(deviceId);
    if (device) startProcedure({ name: 'search', device, attemptCount });
  }

  function finishRound(interrupterId: string): void {
    const graph = selectFeedGraph(store.getState());
    const visitedIds = [...visitedBreakerIds, interrupterId];
    const nextBreaker = graph.breakersById.has(interrupterId) && findNextBreaker(graph, visitedIds);
    setVisitedBreakerIds(nextBreaker ? visitedIds : []);
    if (nextBreaker) startRound(nextBreaker.id);
    else showClosing();
  }

  switch (step.name) {
    case 'menu':
      return (
        <ProcedureMenu
          deviceId={hasCutPower ? undefined : route.params.deviceId}
          onStartRound={startRound}
          onStartSearch={startSearch}
        />
      );
    case 'safety':
      return (
        <SafetyStep
          onConfirm={(loadIds) => {
            setAcknowledgedLoadIds(loadIds);
            setStep(step.next);
          }}
        />
      );
    case 'round':
      return (
        <InterrupterRound
          key={step.interrupterId}
          interrupterId={step.interrupterId}
          phase={step.phase}
          onPhaseChange={(phase) =>
            phase === 'check' ? startRound(step.interrupterId) : setStep({ ...step, phase })
          }
          onFinish={() => finishRound(step.interrupterId)}
          onStop={showClosing}
          onSelectInterrupter={startRound}
          onShowMenu={showMenu}
        />
      );
    case 'search':
      return (
        <DeviceSearch
          key={step.attemptCount}
          device={step.device}
          onRestart={() => startSearch(step.device.id, step.attemptCount + 1)}
          onFinish={showClosing}
        />
      );
    case 'closing':
      return (
        <ClosingStep
          onResumeRound={(interrupterId, phase) => setStep({ name: 'round', interrupterId, phase })}
          onRepeatRound={startRound}
          onShowMenu={showMenu}
          onExit={() => navigation.goBack()}
        />
      );
  }
}
