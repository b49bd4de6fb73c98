import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { AppServices } from '../platform/AppServices';
import { createTaskQueue, type EnqueueTask } from './createTaskQueue';
import {
  deenergizedBreakerIdsSlice,
  entitiesSlice,
  projectListSlice,
  settingsSlice,
  setupSlice,
  troubleshootSlice,
  undoStackSlice,
} from './slices';

const rootReducer = combineSlices(
  projectListSlice,
  settingsSlice,
  setupSlice,
  entitiesSlice,
  troubleshootSlice,
  undoStackSlice,
  deenergizedBreakerIdsSlice,
);

export interface ThunkContext {
  readonly services: AppServices;
  /** The app's one queue for storage operations. A task must not wait for another queued task. */
  readonly enqueue: EnqueueTask;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result> = ThunkAction<Promise<Result>, RootState, ThunkContext, UnknownAction>;
export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: AppServices): AppStore {
  const extraArgument: ThunkContext = { services, enqueue: createTaskQueue() };
  return configureStore({
    reducer: rootReducer,
    // Both development checks walk the whole document on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
  });
}
