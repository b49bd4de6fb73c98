import { acceptEdit, removeWhere, updateWhere, type DocumentEdit } from '../edits/editResult';
import type { Hazard, StepResult, TroubleshootSession, TroubleshootStep } from '../model/troubleshootSchemas';

export type StepChanges = Partial<
  Pick<TroubleshootStep, 'result' | 'note' | 'powerObservation' | 'resetOutcome' | 'hasSymptomPersisted'>
>;
type SessionChanges = Partial<Pick<TroubleshootSession, 'status' | 'acknowledgedSafety' | 'hazard'>>;

export function updateStep(stepId: string, changes: StepChanges): DocumentEdit {
  return (document) =>
    acceptEdit({
      ...document,
      troubleshootSteps: updateWhere<TroubleshootStep>(
        document.troubleshootSteps,
        ({ id }) => id === stepId,
        () => changes,
      ),
    });
}

/** Also clears the answers that followed an earlier Fail of the step. */
export function markStep(stepId: string, result: StepResult): DocumentEdit {
  return updateStep(stepId, { result, resetOutcome: null, hasSymptomPersisted: false });
}

export function updateSession(sessionId: string, changes: SessionChanges): DocumentEdit {
  return (document) =>
    acceptEdit({
      ...document,
      troubleshootSessions: updateWhere<TroubleshootSession>(
        document.troubleshootSessions,
        ({ id }) => id === sessionId,
        () => changes,
      ),
    });
}

export function reportHazard(sessionId: string, hazard: Hazard): DocumentEdit {
  return updateSession(sessionId, { status: 'abandoned', hazard });
}

/** A session that a hazard ended asks the safety questions again. */
export function resumeSession({ id, hazard, acknowledgedSafety }: TroubleshootSession): DocumentEdit {
  return updateSession(id, { status: 'open', acknowledgedSafety: acknowledgedSafety && hazard === null });
}

/** Records that the user read the safety notice and reported no hazard. */
export function acknowledgeSafety(sessionId: string): DocumentEdit {
  return updateSession(sessionId, { acknowledgedSafety: true, hazard: null });
}

export function deleteSession(sessionId: string): DocumentEdit {
  return (document) =>
    acceptEdit({
      ...document,
      troubleshootSessions: removeWhere(document.troubleshootSessions, ({ id }) => id === sessionId),
      troubleshootSteps: removeWhere(document.troubleshootSteps, (step) => step.sessionId === sessionId),
    });
}
