import type { FeedGraph } from '../../domain/feedGraph/feedNode';
import { listFeedingBreakers } from '../../domain/feedGraph/queries';
import type { EntityRef } from '../../domain/model/document';
import { listEntityRefs } from '../../domain/model/entityLists';
import { findWiredItem } from '../../domain/model/projectIndex';
import type { SearchEntry } from '../../domain/search/projectSearch';
import { findBreakerNumber, formatBreakerBadge } from './breakerText';
import { describeEntity } from './entityText';

function getNotes(graph: FeedGraph, id: string): string {
  const record =
    findWiredItem(graph, id) ??
    graph.breakersById.get(id) ??
    graph.circuitsById.get(id) ??
    graph.panelsById.get(id) ??
    graph.roomsById.get(id);
  const wireNotes = graph.connectionsByTargetId.get(id)?.map((connection) => connection.wireNote) ?? [];
  return [record?.notes, ...wireNotes].join(' ');
}

/** Returns the terms by which a user names a breaker: "breaker", "7a", "7" and "G7a". */
function getBreakerTerms(graph: FeedGraph, entity: EntityRef): string {
  const ownBreaker = graph.breakersById.get(entity.id);
  return (ownBreaker ? [ownBreaker] : listFeedingBreakers(graph, entity.id))
    .map((breaker) => {
      const breakerNumber = findBreakerNumber(graph, breaker);
      if (!breakerNumber) return '';
      return `breaker ${breakerNumber} ${breakerNumber.replace(/[ab]/g, '')} ${formatBreakerBadge(graph, breaker)}`;
    })
    .join(' ');
}

export function listSearchEntries(graph: FeedGraph): SearchEntry[] {
  return listEntityRefs(graph, 'device', 'junction', 'breaker', 'circuit', 'panel', 'room', 'floor').map(
    (entity) => {
      const { name, typeName, location } = describeEntity(graph, entity);
      return {
        ...entity,
        name,
        context: `${typeName} ${location} ${getBreakerTerms(graph, entity)}`,
        notes: getNotes(graph, entity.id),
      };
    },
  );
}
