import { acceptEdit, rejectEdit, type DocumentEdit } from '../../domain/edits/editResult';
import { getFeedGraph } from '../../domain/feedGraph/buildFeedGraph';
import { hasEntity } from '../../domain/model/entityLists';
import { troubleshootSessionSchema, troubleshootStepSchema } from '../../domain/model/troubleshootSchemas';
import { planSession, type SessionRequest } from '../../domain/troubleshooting/planSession';
import { describeEntity } from '../text/entityText';
import { formatItemLocation, formatItemName, formatStepTitle } from './sessionText';

/** Adds an open session whose steps store the wording of their items at this moment. */
export function startSession(sessionId: string, request: SessionRequest): DocumentEdit {
  return (document, { createId, timestamp }) => {
    const graph = getFeedGraph(document);
    const { symptom, target } = request;
    if (!hasEntity(graph, target)) return rejectEdit({ code: 'record_not_found' });

    const { steps: plannedSteps, ...affected } = planSession(graph, request);
    const { name, location } = describeEntity(graph, target);
    const session = troubleshootSessionSchema.parse({
      ...affected,
      id: sessionId,
      projectId: document.project.id,
      symptom,
      targetType: target.type,
      targetId: target.id,
      targetName: name,
      targetLocation: location,
      startedAt: timestamp,
      status: 'open',
      acknowledgedSafety: false,
    });
    const steps = plannedSteps.map(({ item, ...step }) => {
      const itemName = formatItemName(graph, item, step.kind);
      return troubleshootStepSchema.parse({
        ...step,
        id: createId(),
        sessionId,
        text: formatStepTitle(step.kind, itemName, step.isTargetCheck ?? false),
        refType: item.type,
        refId: item.id,
        result: 'pending',
        itemName,
        itemLocation: formatItemLocation(graph, item),
      });
    });
    return acceptEdit({
      ...document,
      troubleshootSessions: [...document.troubleshootSessions, session],
      troubleshootSteps: [...document.troubleshootSteps, ...steps],
    });
  };
}
