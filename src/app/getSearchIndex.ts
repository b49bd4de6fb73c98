import { memoizeByIdentity } from '../domain/collections';
import type { FeedGraph } from '../domain/feedGraph/feedNode';
import { createSearchIndex } from '../domain/search/projectSearch';
import { listSearchEntries } from '../formats/text/searchEntries';

export const getSearchIndex = memoizeByIdentity((graph: FeedGraph) =>
  createSearchIndex(listSearchEntries(graph)),
);
