import type MiniSearch from 'minisearch';

import { isDefined } from '../collections';
import type { EntityRef } from '../model/document';
import { indexById } from '../model/projectIndex';
import { createTextIndex, searchTextIndex } from './textIndex';

export interface SearchEntry {
  readonly id: string;
  readonly name: string;
  /** The entity's type, location and breaker numbers. */
  readonly context: string;
  readonly notes: string;
}

export type SearchIndex = MiniSearch<SearchEntry>;

export function createSearchIndex(entries: readonly SearchEntry[]): SearchIndex {
  return createTextIndex(entries, { name: 4, context: 1, notes: 0.5 });
}

/** Returns the members of `entities` that match `query`, best first. */
export function filterEntities(
  index: SearchIndex,
  entities: readonly EntityRef[],
  query: string,
): EntityRef[] {
  const entitiesById = indexById(entities);
  return searchTextIndex(index, query)
    .map((id) => entitiesById.get(id))
    .filter(isDefined);
}
