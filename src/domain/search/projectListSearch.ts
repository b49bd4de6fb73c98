import { isDefined, memoizeByIdentity } from '../collections';
import { indexById } from '../model/projectIndex';
import type { ProjectSummary } from '../model/projectSummary';
import { createTextIndex, searchTextIndex } from './textIndex';

type SearchedFields = Pick<ProjectSummary, 'id' | 'name' | 'addressLabel'>;

const getSummaryIndex = memoizeByIdentity((summaries: readonly ProjectSummary[]) =>
  createTextIndex<SearchedFields>(summaries, { name: 2, addressLabel: 1 }, { prefix: true }),
);

/** Searches names and addresses. A house number matches by prefix, unlike a breaker number. */
export function searchProjects(
  summaries: readonly ProjectSummary[],
  query: string,
): readonly ProjectSummary[] {
  if (query.trim() === '') return summaries;
  const summariesById = indexById(summaries);
  return searchTextIndex(getSummaryIndex(summaries), query)
    .map((id) => summariesById.get(id))
    .filter(isDefined);
}
