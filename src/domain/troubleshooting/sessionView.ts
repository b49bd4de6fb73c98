import type { FeedGraph } from '../feedGraph/feedNode';
import type { StepKind, Symptom, TroubleshootSession, TroubleshootStep } from '../model/troubleshootSchemas';
import { getStepKind } from './planSession';
import { listRecordedHazards, type RecordedHazard } from './recordedHazards';
import { isOutageSymptom } from './symptoms';

export interface SessionStep extends Omit<TroubleshootStep, 'kind'> {
  readonly kind: StepKind;
  readonly hasSnapshot: boolean;
  /** Null for a target check. */
  readonly stepNumber: number | null;
  /** Always a later step, so following `source` terminates. */
  readonly source: SessionStep | null;
}

export interface AffectedDevice {
  readonly name: string;
  readonly source: SessionStep | null;
  readonly isStep: boolean;
}

/** A stored session with its steps sorted, numbered and linked to their sources. */
export interface SessionView {
  readonly session: TroubleshootSession;
  readonly steps: readonly SessionStep[];
  readonly affectedDevices: readonly AffectedDevice[];
  /** From the current record, not from the snapshot. */
  readonly recordedHazards: readonly RecordedHazard[];
  readonly isResetAllowed: boolean;
}

/** Steps without a snapshot are read as one chain, each fed by the next. */
function linkSteps(graph: FeedGraph, targetId: string, records: readonly TroubleshootStep[]): SessionStep[] {
  const steps: SessionStep[] = [];
  const stepsByOrder = new Map<number | null, SessionStep>();
  let stepNumber = records.filter((record) => !record.isTargetCheck).length;
  for (const record of [...records].sort((first, second) => first.order - second.order).reverse()) {
    const step: SessionStep = {
      ...record,
      kind: record.kind ?? getStepKind(graph, { type: record.refType, id: record.refId }, targetId),
      hasSnapshot: record.kind !== null,
      itemName: record.itemName || record.text.replace(/^Check /, ''),
      stepNumber: record.isTargetCheck ? null : stepNumber--,
      source: (record.kind === null ? steps.at(-1) : stepsByOrder.get(record.sourceOrder)) ?? null,
    };
    steps.push(step);
    stepsByOrder.set(step.order, step);
  }
  return steps.reverse();
}

function linkAffectedDevices(
  graph: FeedGraph,
  session: TroubleshootSession,
  steps: readonly SessionStep[],
): AffectedDevice[] {
  if (session.affectedDevices.length === 0) {
    const name = graph.devicesById.get(session.targetId)?.name ?? '';
    return [{ name, source: steps.find((step) => !step.isTargetCheck) ?? null, isStep: false }];
  }
  const stepsByOrder = new Map<number | null, SessionStep>(steps.map((step) => [step.order, step]));
  return session.affectedDevices.map(({ name, sourceOrder, isStep }) => ({
    name,
    source: stepsByOrder.get(sourceOrder) ?? null,
    isStep,
  }));
}

/** `allSteps` may include the steps of other sessions. */
export function getSessionView(
  graph: FeedGraph,
  session: TroubleshootSession,
  allSteps: readonly TroubleshootStep[],
): SessionView {
  const records = allSteps.filter((step) => step.sessionId === session.id);
  const steps = linkSteps(graph, session.targetId, records);
  const recordedHazards = listRecordedHazards(graph, session, records);
  return {
    session,
    steps,
    affectedDevices: linkAffectedDevices(graph, session, steps),
    recordedHazards,
    isResetAllowed: recordedHazards.length === 0 && session.hazard === null,
  };
}

/** Returns `step` and its sources, nearest first. */
export function listFeedPath(step: SessionStep | null): SessionStep[] {
  const path: SessionStep[] = [];
  for (let current = step; current; current = current.source) path.push(current);
  return path;
}

export function isBreakerStep({ kind }: SessionStep): boolean {
  return kind === 'breaker' || kind === 'feeder';
}

/** True when the step asks for a breaker or GFCI reset, unless a hazard forbids it. */
export function includesReset(symptom: Symptom, step: SessionStep): boolean {
  if (isBreakerStep(step) || step.kind === 'link_circuit') return symptom !== 'flickering';
  return isOutageSymptom(symptom) && (step.kind === 'gfci' || step.kind === 'circuit');
}

/** True when every numbered step has a result. */
export function isTraceComplete(steps: readonly SessionStep[]): boolean {
  return steps.every((step) => step.isTargetCheck || step.result !== 'pending');
}

/** Returns the first pending step after the farthest marked one, or else the first pending step. */
export function findNextStep(steps: readonly SessionStep[]): SessionStep | undefined {
  if (isTraceComplete(steps)) return undefined;
  const isPending = (step: SessionStep): boolean => step.result === 'pending';
  return steps.slice(steps.map(isPending).lastIndexOf(false) + 1).find(isPending) ?? steps.find(isPending);
}
