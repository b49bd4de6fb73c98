import { useDispatch, useSelector, useStore } from 'react-redux';

import { selectFeedGraph } from '../../app/selectors';
import type { AppDispatch, AppStore, RootState } from '../../app/store';
import type { FeedGraph } from '../../domain/feedGraph/feedNode';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Returns the open project's entities, lookup tables and feed graph. */
export function useFeedGraph(): FeedGraph {
  return useAppSelector(selectFeedGraph);
}
