import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { getFeedGraph } from '../domain/feedGraph/buildFeedGraph';
import type { FeedGraph } from '../domain/feedGraph/feedNode';
import type { ProjectDocument } from '../domain/model/document';
import type { Project } from '../domain/model/schemas';
import type { Settings } from '../domain/model/settings';
import type { UndoEntry } from './actions';
import type { RootState } from './store';

export function selectProject(state: RootState): Project {
  return state.setup;
}

export function selectSettings(state: RootState): Settings {
  return state.settings;
}

export function selectUnitsLabel(state: RootState): string {
  return state.settings.unitsLabel;
}

// The default memoizer would keep a graph for every state in the undo stack.
const getLatestFeedGraph = lruMemoize(getFeedGraph);

export function selectFeedGraph(state: RootState): FeedGraph {
  return getLatestFeedGraph(state.entities);
}

export function selectLastUndoEntry(state: RootState): UndoEntry | undefined {
  return state.undoStack.at(-1);
}

export function selectDeenergizedBreakerIds(state: RootState): readonly string[] {
  return state.deenergizedBreakerIds;
}

export const selectDocument = createSelector(
  [selectProject, (state: RootState) => state.entities, (state: RootState) => state.troubleshoot],
  (project, entities, troubleshoot): ProjectDocument => ({ project, ...entities, ...troubleshoot }),
);

/** Most recently edited first. */
export const selectProjectSummaries = createSelector(
  [(state: RootState) => state.projectList.summariesById],
  (summariesById) =>
    Object.values(summariesById).sort(
      (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
    ),
);
