import { removeDuplicates } from '../../domain/collections';
import type { FeedGraph } from '../../domain/feedGraph/feedNode';
import { listFeedingBreakers } from '../../domain/feedGraph/queries';
import { listEntityRefs } from '../../domain/model/entityLists';
import { findWiredItem } from '../../domain/model/projectIndex';
import type { Breaker } from '../../domain/model/schemas';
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
function getBreakerTerms(graph: FeedGraph, breaker: Breaker): string {
  const breakerNumber = findBreakerNumber(graph, breaker);
  if (!breakerNumber) return '';
  return removeDuplicates([
    'breaker',
    breakerNumber,
    breakerNumber.replace(/[ab]/g, ''),
    formatBreakerBadge(graph, breaker),
  ]).join(' ');
}

export function listSearchEntries(graph: FeedGraph): SearchEntry[] {
  const termsByBreakerId = new Map(
    graph.breakers.map((breaker) => [breaker.id, getBreakerTerms(graph, breaker)]),
  );
  return listEntityRefs(graph, 'device', 'junction', 'breaker', 'circuit', 'panel', 'room', 'floor').map(
    ({ type, id }) => {
      const { name, typeName, location } = describeEntity(graph, { type, id });
      const breakers = type === 'breaker' ? [{ id }] : listFeedingBreakers(graph, id);
      const context = [
        typeName,
        location,
        ...breakers.map((breaker) => termsByBreakerId.get(breaker.id)),
      ].join(' ');
      return { type, id, name, context, notes: getNotes(graph, id) };
    },
  );
}
