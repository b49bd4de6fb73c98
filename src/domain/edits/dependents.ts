import type { EntityRef, EntityType, ProjectDocument } from '../model/document';
import { indexById } from '../model/projectIndex';
import { listReferences } from '../model/references';

/** Returns the IDs of the breakers that are deleted with `entity`. */
export function getOwnedBreakerIds(document: ProjectDocument, entity: EntityRef): Set<string> {
  const breakers = document.breakers.filter(({ id, panelId }) => id === entity.id || panelId === entity.id);
  return new Set(breakers.map(({ id }) => id));
}

/** Returns the ID of `entity` and, for a panel or breaker, the IDs of its breakers and circuits. */
export function getDeletionIds(document: ProjectDocument, entity: EntityRef): Set<string> {
  const breakerIds = getOwnedBreakerIds(document, entity);
  const circuits = document.circuits.filter(({ breakerId }) => breakerIds.has(breakerId ?? ''));
  return new Set([entity.id, ...breakerIds, ...circuits.map(({ id }) => id)]);
}

/** Returns the distinct items that block the deletion of `entity`. A connection counts as the item that it feeds. */
export function listDependents(document: ProjectDocument, entity: EntityRef): EntityRef[] {
  const deletionIds = getDeletionIds(document, entity);
  const connectionsById = indexById(document.connections);
  const dependentsById = new Map<string, EntityRef>();
  for (const { source, field, target } of listReferences(document)) {
    if (!deletionIds.has(target.id)) continue;
    if (field === 'sharedNeutralCircuitId' && entity.type !== 'circuit') continue;
    const connection = connectionsById.get(source.id);
    const dependent: EntityRef = connection
      ? { type: connection.toType, id: connection.toId }
      : { type: source.type as EntityType, id: source.id };
    if (!deletionIds.has(dependent.id)) dependentsById.set(dependent.id, dependent);
  }
  return [...dependentsById.values()];
}
