import { createAction } from '@reduxjs/toolkit';

import type { ProjectDocument, ProjectEntities } from '../domain/model/document';
import type { ProjectSummary } from '../domain/model/projectSummary';
import type { Settings } from '../domain/model/settings';

// Each action is dispatched after its storage operation has succeeded.

export interface UndoEntry {
  /** Names the edit in the user's words, such as "Moved Dryer". */
  readonly description: string;
  readonly entities: ProjectEntities;
}

export const storageLoaded = createAction<{ summaries: ProjectSummary[]; settings: Settings }>(
  'storageLoaded',
);
export const storageLoadFailed = createAction('storageLoadFailed');
export const settingsSaved = createAction<Settings>('settingsSaved');
export const projectsAdded = createAction<ProjectSummary[]>('projectsAdded');
export const projectOpened = createAction<{ document: ProjectDocument; deenergizedBreakerIds: string[] }>(
  'projectOpened',
);
export const projectClosed = createAction('projectClosed');
export const projectsDeleted = createAction<string[]>('projectsDeleted');
export const deenergizedBreakersSaved = createAction<string[]>('deenergizedBreakersSaved');
export const documentCommitted = createAction<{
  document: ProjectDocument;
  summary: ProjectSummary;
  undoStack: UndoEntry[];
}>('documentCommitted');
