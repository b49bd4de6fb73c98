import { getFeedGraph } from '../feedGraph/buildFeedGraph';
import type { FeedGraph } from '../feedGraph/feedNode';
import { listFeedingBreakers } from '../feedGraph/queries';
import { countRecords, hasSameEntities, type ProjectDocument } from '../model/document';
import { MAX_RECORD_COUNT } from '../model/limits';
import type { Device } from '../model/schemas';
import {
  acceptEdit,
  rejectEdit,
  updateWhere,
  type DocumentEdit,
  type EditContext,
  type EditResult,
} from './editResult';

function getFeedSignature(graph: FeedGraph, deviceId: string): string {
  return listFeedingBreakers(graph, deviceId)
    .map((breaker) => breaker.id)
    .join();
}

/** Clears `circuitVerifiedAt` where the edit changed a device's breakers without setting a new time. */
function clearStaleVerifications(previous: ProjectDocument, next: ProjectDocument): ProjectDocument {
  if (hasSameEntities(previous, next) || !next.devices.some((device) => device.circuitVerifiedAt))
    return next;
  const previousGraph = getFeedGraph(previous);
  const nextGraph = getFeedGraph(next);
  const isStale = ({ id, circuitVerifiedAt }: Device): boolean =>
    circuitVerifiedAt !== null &&
    circuitVerifiedAt === previousGraph.devicesById.get(id)?.circuitVerifiedAt &&
    getFeedSignature(previousGraph, id) !== getFeedSignature(nextGraph, id);
  return { ...next, devices: updateWhere(next.devices, isStale, () => ({ circuitVerifiedAt: null })) };
}

/** Runs `edit`, then the rules that hold for every edit. */
export function applyEdit(document: ProjectDocument, edit: DocumentEdit, context: EditContext): EditResult {
  const result = edit(document, context);
  if (result.status === 'rejected') return result;
  if (countRecords(result.document) > MAX_RECORD_COUNT) return rejectEdit({ code: 'record_limit_exceeded' });
  const next = clearStaleVerifications(document, result.document);
  return acceptEdit({ ...next, project: { ...next.project, updatedAt: context.timestamp } });
}
