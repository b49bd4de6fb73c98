import type { FeedGraph } from '../feedGraph/feedNode';
import { listDownstreamDevices } from '../feedGraph/queries';
import type { RecordRef } from '../model/document';
import { listEntityRefs } from '../model/entityLists';
import type { Symptom } from '../model/troubleshootSchemas';

export type SessionTarget = RecordRef<'device' | 'room' | 'breaker'>;

/** In the order in which the picker lists them. */
const TARGET_TYPES: Record<Symptom, SessionTarget['type'][]> = {
  room_dead: ['room'],
  device_dead: ['device'],
  breaker_trips: ['breaker', 'room', 'device'],
  flickering: ['room', 'device'],
};

export function isOutageSymptom(symptom: Symptom): boolean {
  return symptom === 'room_dead' || symptom === 'device_dead';
}

/** Returns the IDs of the devices that `origin` is, holds or feeds, and the IDs of their rooms. */
function getRelatedIds(graph: FeedGraph, origin: SessionTarget): Set<string> {
  const devices =
    origin.type === 'breaker'
      ? listDownstreamDevices(graph, origin.id)
      : graph.devices.filter(({ id, roomId }) => id === origin.id || roomId === origin.id);
  return new Set(devices.flatMap(({ id, roomId }) => [id, roomId]));
}

/**
 * Returns the possible targets for `symptom`. With the `origin` that troubleshooting was opened from,
 * returns that item when its type fits, or else the related targets when there are any.
 */
export function listTargetCandidates(
  graph: FeedGraph,
  symptom: Symptom,
  origin?: SessionTarget,
): SessionTarget[] {
  if (origin && TARGET_TYPES[symptom].includes(origin.type)) return [origin];
  const candidates = listEntityRefs(graph, ...TARGET_TYPES[symptom]);
  if (!origin) return candidates;
  const relatedIds = getRelatedIds(graph, origin);
  const relatedCandidates = candidates.filter(({ id }) => relatedIds.has(id));
  return relatedCandidates.length > 0 ? relatedCandidates : candidates;
}
