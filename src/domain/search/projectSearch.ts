import type MiniSearch from 'minisearch';

import { isDefined } from '../collections';
import type { EntityRef } from '../model/document';
import { indexById } from '../model/projectIndex';
import { createTextIndex, searchTextIndex } from './textIndex';

interface SearchedFields {
  readonly id: string;
  readonly name: string;
  /** The entity's type, location and breaker numbers. */
  readonly context: string;
  readonly notes: string;
}

export interface SearchEntry extends SearchedFields, EntityRef {}

export interface SearchIndex {
  readonly textIndex: MiniSearch<SearchedFields>;
  readonly entitiesById: ReadonlyMap<string, EntityRef>;
}

export function createSearchIndex(entries: readonly SearchEntry[]): SearchIndex {
  return {
    textIndex: createTextIndex<SearchedFields>(entries, { name: 4, context: 1, notes: 0.5 }),
    entitiesById: indexById(entries.map(({ type, id }) => ({ type, id }))),
  };
}

/** Returns the matches, best first. */
export function searchEntities({ textIndex, entitiesById }: SearchIndex, query: string): EntityRef[] {
  return searchTextIndex(textIndex, query)
    .map((id) => entitiesById.get(id))
    .filter(isDefined);
}

/** Returns the members of `entities` that match `query`, best first. */
export function filterEntities(
  { textIndex }: SearchIndex,
  entities: readonly EntityRef[],
  query: string,
): EntityRef[] {
  return searchEntities({ textIndex, entitiesById: indexById(entities) }, query);
}
