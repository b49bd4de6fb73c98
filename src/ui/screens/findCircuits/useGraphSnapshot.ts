import { useState } from 'react';

import { selectFeedGraph } from '../../../app/selectors';
import type { FeedGraph } from '../../../domain/feedGraph/feedNode';
import { useAppStore } from '../../hooks/storeHooks';

/** Returns the graph as it was when the component mounted, so that later edits cause no render. */
export function useGraphSnapshot(): FeedGraph {
  const store = useAppStore();
  const [graph] = useState(() => selectFeedGraph(store.getState()));
  return graph;
}
