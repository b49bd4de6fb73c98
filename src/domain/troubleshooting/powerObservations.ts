import { groupByKey, removeDuplicates } from '../collections';
import {
  isBreakerStep,
  listFeedPath,
  type AffectedDevice,
  type SessionStep,
  type SessionView,
} from './sessionView';

export interface MapConflict {
  readonly code: 'map_conflict';
  readonly workingStep: SessionStep;
  readonly deadStep: SessionStep;
}

export interface LooseConnection {
  readonly code: 'loose_connection';
  /** The nearest working item, or else the breaker. Null when the path has neither. */
  readonly startStep: SessionStep | null;
  /** The items between the two ends, in the direction of the feed. */
  readonly innerSteps: readonly SessionStep[];
  /** The first dead item on each path from `startStep`. */
  readonly deadItems: readonly (SessionStep | AffectedDevice)[];
}

/** A junction box or a breaker shows its power only to a probe, which no step asks for. */
export function canObservePower(step: SessionStep): boolean {
  return (
    !step.isTargetCheck && !isBreakerStep(step) && step.kind !== 'junction' && step.kind !== 'link_circuit'
  );
}

/** Returns each dead item that is recorded as the only feed of a working one, with the farthest such item. */
export function listMapConflicts({ steps }: SessionView): MapConflict[] {
  const deadSources = new Map<SessionStep, SessionStep>();
  const conflicts = new Map<SessionStep, MapConflict>();
  for (const step of [...steps].reverse()) {
    const { source } = step;
    // The box of a switch or a light can pass power on while the switch or light itself seems dead.
    if (!source || step.canBypassSource || source.kind === 'switch' || source.kind === 'light') continue;
    const deadStep = source.powerObservation === 'deenergized' ? source : deadSources.get(source);
    if (!deadStep) continue;
    deadSources.set(step, deadStep);
    if (step.powerObservation === 'energized' && !conflicts.has(deadStep)) {
      conflicts.set(deadStep, { code: 'map_conflict', workingStep: step, deadStep });
    }
  }
  return [...conflicts.values()];
}

function findLooseConnection(device: AffectedDevice): LooseConnection {
  const path = listFeedPath(device.source);
  const startStep = path.find((step) => step.powerObservation === 'energized' || isBreakerStep(step)) ?? null;
  // A circuit is not a physical location, so it is neither the dead end nor an inner item.
  const spanSteps = (startStep ? path.slice(0, path.indexOf(startStep)) : path)
    .filter((step) => step.kind !== 'circuit')
    .reverse();
  const deadStep = spanSteps.find((step) => step.powerObservation === 'deenergized');
  return {
    code: 'loose_connection',
    startStep,
    innerSteps: deadStep ? spanSteps.slice(0, spanSteps.indexOf(deadStep)) : spanSteps,
    deadItems: [deadStep ?? device],
  };
}

/** Returns the spans from a working item to the first dead one, merging those with the same start. */
export function listLooseConnections({ affectedDevices }: SessionView): LooseConnection[] {
  const spans = affectedDevices.filter((device) => device.source && !device.isStep).map(findLooseConnection);
  return [...groupByKey(spans, ({ startStep }) => startStep?.id ?? '').values()].map((group) => ({
    code: 'loose_connection',
    startStep: group[0]?.startStep ?? null,
    innerSteps: removeDuplicates(group.flatMap((span) => span.innerSteps)),
    deadItems: removeDuplicates(group.flatMap((span) => span.deadItems)),
  }));
}
