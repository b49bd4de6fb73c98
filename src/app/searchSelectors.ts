import { createSelector } from '@reduxjs/toolkit';

import { createSearchIndex } from '../domain/search/projectSearch';
import { listSearchEntries } from '../formats/text/searchEntries';
import { selectFeedGraph } from './selectors';

export const selectSearchIndex = createSelector([selectFeedGraph], (graph) =>
  createSearchIndex(listSearchEntries(graph)),
);
