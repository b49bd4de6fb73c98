import type { ResetOutcome } from '../model/troubleshootSchemas';
import {
  listLooseConnections,
  listMapConflicts,
  type LooseConnection,
  type MapConflict,
} from './powerObservations';
import {
  includesReset,
  isBreakerStep,
  isTraceComplete,
  listFeedPath,
  type SessionStep,
  type SessionView,
} from './sessionView';
import { isOutageSymptom } from './symptoms';

export type Conclusion =
  | { code: 'fault_point' | 'downstream_fault' | 'unrepaired_fault' | 'dead_panel'; step: SessionStep }
  | { code: 'several_circuits'; panelStep: SessionStep | undefined }
  | { code: 'unchecked_steps'; steps: SessionStep[] }
  | { code: 'unknown_breaker' | 'trip_not_reproduced' | 'flicker_not_located' }
  | LooseConnection
  | MapConflict;

export interface Diagnosis {
  /** The first failed step that the user has not answered with "Still not working". */
  readonly faultStep: SessionStep | undefined;
  /** True when no step is left, or when a repeated trip makes further resets unsafe. */
  readonly isConcluded: boolean;
  /** Most important first. */
  readonly conclusions: readonly Conclusion[];
}

/** Returns the answers that the user can give after a Fail, or none when the step includes no reset. */
export function listResetOutcomes(
  { session, isResetAllowed }: SessionView,
  step: SessionStep,
): ResetOutcome[] {
  if (!isResetAllowed || !includesReset(session.symptom, step)) return [];
  const trips: ResetOutcome[] = ['tripped_loaded', 'tripped_unloaded'];
  if (session.symptom === 'breaker_trips') return trips;
  return isBreakerStep(step) ? ['held', ...trips] : ['held', ...trips, 'not_latched'];
}

/** For a breaker that keeps tripping, Fail itself means that it tripped again. */
function hasTrippedAgain({ session }: SessionView, step: SessionStep): boolean {
  if (session.symptom === 'breaker_trips' && includesReset(session.symptom, step)) return true;
  return step.resetOutcome === 'tripped_loaded' || step.resetOutcome === 'tripped_unloaded';
}

/** Returns the nearest panel that feeds every mapped affected device. */
export function findSharedPanel({ affectedDevices }: SessionView): SessionStep | undefined {
  const [firstPanels, ...otherPanels] = affectedDevices
    .filter((device) => device.source && !device.isStep)
    .map((device) => listFeedPath(device.source).filter((step) => step.kind === 'panel'));
  return firstPanels?.find((panel) => otherPanels.every((panels) => panels.includes(panel)));
}

/** Returns the likely causes when no step explains the symptom. */
function listRemainingCauses(view: SessionView): Conclusion[] {
  const { session, steps } = view;
  const deadPanels = steps.filter((step) => step.kind === 'panel' && step.powerObservation === 'deenergized');
  const farthestDeadPanel = deadPanels.at(-1);
  if (farthestDeadPanel) return [{ code: 'dead_panel', step: farthestDeadPanel }];
  if (session.affectedCircuitCount > 1)
    return [{ code: 'several_circuits', panelStep: findSharedPanel(view) }];

  const reachesPanel = steps.some((step) => step.kind === 'panel' || isBreakerStep(step));
  const gaps: Conclusion[] = reachesPanel ? [] : [{ code: 'unknown_breaker' }];
  if (isOutageSymptom(session.symptom)) return [...gaps, ...listLooseConnections(view)];
  return [
    ...gaps,
    { code: session.symptom === 'flickering' ? 'flicker_not_located' : 'trip_not_reproduced' },
  ];
}

function listFinalConclusions(view: SessionView, failedSteps: readonly SessionStep[]): Conclusion[] {
  const { steps } = view;
  const uncheckedSteps = steps.filter(({ result }) => result === 'skip' || result === 'pending');
  const hasCheckedTrace = steps.some(({ result, isTargetCheck }) => !isTargetCheck && result !== 'skip');
  const conclusions = failedSteps
    .filter((step) => step.resetOutcome !== 'held')
    .map((step): Conclusion => ({ code: 'unrepaired_fault', step }));
  if (uncheckedSteps.length > 0) conclusions.push({ code: 'unchecked_steps', steps: uncheckedSteps });
  return hasCheckedTrace ? [...conclusions, ...listRemainingCauses(view)] : conclusions;
}

/** Reads only the session's snapshot, so later edits to the project do not move the fault point. */
export function diagnoseSession(view: SessionView): Diagnosis {
  const failedSteps = view.steps.filter((step) => step.result === 'fail');
  // A GFCI that does not latch may have no supply, so the search continues past it.
  const faultStep = failedSteps.find(
    (step) => !step.hasSymptomPersisted && step.resetOutcome !== 'not_latched',
  );
  const conclusions = failedSteps.flatMap((step): Conclusion[] => {
    if (hasTrippedAgain(view, step)) return [{ code: 'downstream_fault', step }];
    return step === faultStep ? [{ code: 'fault_point', step }] : [];
  });
  const isExhausted = conclusions.length === 0 && isTraceComplete(view.steps);
  return {
    faultStep,
    isConcluded: isTraceComplete(view.steps) || conclusions.some(({ code }) => code === 'downstream_fault'),
    conclusions: [
      ...conclusions,
      ...listMapConflicts(view),
      ...(isExhausted ? listFinalConclusions(view, failedSteps) : []),
    ],
  };
}
