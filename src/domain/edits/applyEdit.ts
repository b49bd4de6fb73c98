import { getFeedGraph } from '../feedGraph/buildFeedGraph';
import { getItemNodes, type FeedGraph } from '../feedGraph/feedNode';
import { hasSameWiring } from '../feedGraph/wiringFields';
import { countRecords, type ProjectDocument } from '../model/document';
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

function listBreakerIds(graph: FeedGraph, deviceId: string): string[] {
  const breakerIds: string[] = [];
  for (const node of getItemNodes(graph, deviceId)) {
    for (const { breakerId } of node.supplies) if (breakerId !== null) breakerIds.push(breakerId);
  }
  return breakerIds;
}

function hasSameMembers(first: readonly string[], second: readonly string[]): boolean {
  return first.every((id) => second.includes(id)) && second.every((id) => first.includes(id));
}

/** Clears `circuitVerifiedAt` where the edit changed a device's breakers without setting a new time. */
function clearStaleVerifications(previous: ProjectDocument, next: ProjectDocument): ProjectDocument {
  if (hasSameWiring(previous, next) || !next.devices.some((device) => device.circuitVerifiedAt)) return next;
  const previousGraph = getFeedGraph(previous);
  const nextGraph = getFeedGraph(next);
  const isStale = ({ id, circuitVerifiedAt }: Device): boolean =>
    circuitVerifiedAt !== null &&
    circuitVerifiedAt === previousGraph.devicesById.get(id)?.circuitVerifiedAt &&
    !hasSameMembers(listBreakerIds(previousGraph, id), listBreakerIds(nextGraph, id));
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
