import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { createEmptyEntities, pickEntities, type ProjectDocument } from '../domain/model/document';
import type { ProjectSummary } from '../domain/model/projectSummary';
import { SETUP_COMPLETE_INDEX, type Project } from '../domain/model/schemas';
import { DEFAULT_SETTINGS } from '../domain/model/settings';
import {
  deenergizedBreakersSaved,
  documentCommitted,
  projectClosed,
  projectOpened,
  projectsAdded,
  projectsDeleted,
  settingsSaved,
  storageLoaded,
  storageLoadFailed,
  type UndoEntry,
} from './actions';

const isDocumentAction = isAnyOf(projectOpened, documentCommitted);

/** The value of the setup slice while no project is open. No stored project has an empty ID. */
const NO_PROJECT: Project = {
  id: '',
  name: '',
  addressLabel: '',
  notes: '',
  setupStep: SETUP_COMPLETE_INDEX,
  createdAt: '',
  updatedAt: '',
};

const NO_HISTORY: Pick<ProjectDocument, 'troubleshootSessions' | 'troubleshootSteps'> = {
  troubleshootSessions: [],
  troubleshootSteps: [],
};

interface ProjectListState {
  status: 'loading' | 'ready' | 'failed';
  summariesById: Record<string, ProjectSummary>;
}

function putSummaries(state: ProjectListState, summaries: readonly ProjectSummary[]): void {
  for (const summary of summaries) state.summariesById[summary.id] = summary;
}

export const projectListSlice = createSlice({
  name: 'projectList',
  initialState: (): ProjectListState => ({ status: 'loading', summariesById: {} }),
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(storageLoaded, (state, { payload }) => {
        state.status = 'ready';
        putSummaries(state, payload.summaries);
      })
      .addCase(storageLoadFailed, (state) => {
        state.status = 'failed';
      })
      .addCase(projectsAdded, (state, { payload }) => putSummaries(state, payload))
      .addCase(documentCommitted, (state, { payload }) => putSummaries(state, [payload.summary]))
      .addCase(projectsDeleted, (state, { payload }) => {
        for (const projectId of payload) delete state.summariesById[projectId];
      }),
});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(storageLoaded, (_, { payload }) => payload.settings)
      .addCase(settingsSaved, (_, { payload }) => payload),
});

/** The open project's own record, which holds its setup progress. */
export const setupSlice = createSlice({
  name: 'setup',
  initialState: NO_PROJECT,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(projectClosed, () => NO_PROJECT)
      .addMatcher(isDocumentAction, (_, { payload }) => payload.document.project),
});

export const entitiesSlice = createSlice({
  name: 'entities',
  initialState: createEmptyEntities,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(projectClosed, createEmptyEntities)
      .addMatcher(isDocumentAction, (_, { payload }) => pickEntities(payload.document)),
});

export const troubleshootSlice = createSlice({
  name: 'troubleshoot',
  initialState: NO_HISTORY,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(projectClosed, () => NO_HISTORY)
      .addMatcher(isDocumentAction, (_, { payload: { document } }) => ({
        troubleshootSessions: document.troubleshootSessions,
        troubleshootSteps: document.troubleshootSteps,
      })),
});

export const undoStackSlice = createSlice({
  name: 'undoStack',
  initialState: (): UndoEntry[] => [],
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(documentCommitted, (_, { payload }) => payload.undoStack)
      .addMatcher(isAnyOf(projectOpened, projectClosed), () => []),
});

export const deenergizedBreakerIdsSlice = createSlice({
  name: 'deenergizedBreakerIds',
  initialState: (): string[] => [],
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(projectOpened, (_, { payload }) => payload.deenergizedBreakerIds)
      .addCase(projectClosed, () => [])
      .addCase(deenergizedBreakersSaved, (_, { payload }) => payload),
});
