import { createContext, useContext } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { selectFeedGraph } from '../../app/selectors';
import type { AppDispatch, AppStore, RootState } from '../../app/store';
import type { FeedGraph } from '../../domain/feedGraph/feedNode';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** False inside a screen that another screen covers. */
export const IsScreenVisibleContext = createContext(true);

const isAlwaysEqual = (): boolean => true;

/** Keeps its last value while the screen is covered, so that an edit on the screen above does not render it. */
export function useVisibleSelector<Selected>(selector: (state: RootState) => Selected): Selected {
  return useAppSelector(selector, useContext(IsScreenVisibleContext) ? Object.is : isAlwaysEqual);
}

/** Returns the open project's entities, lookup tables and feed graph. */
export function useFeedGraph(): FeedGraph {
  return useVisibleSelector(selectFeedGraph);
}
