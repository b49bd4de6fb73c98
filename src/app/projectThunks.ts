import type { ProjectDocument } from '../domain/model/document';
import { DEFAULT_SETTINGS, type Settings } from '../domain/model/settings';
import type { LoadResult, SaveResult, WriteResult } from '../storage/ProjectStore';
import {
  projectClosed,
  projectOpened,
  projectsAdded,
  projectsDeleted,
  settingsSaved,
  storageLoaded,
  storageLoadFailed,
} from './actions';
import { selectDocument, selectProject, selectSettings } from './selectors';
import type { AppThunk } from './store';

export function loadStorage(): AppThunk<void> {
  return (dispatch, _, { services, enqueue }) =>
    enqueue(async () => {
      const result = await services.projectStore.initialize();
      const settings = await services.settingsStore.load();
      dispatch(
        result.status === 'ready' && settings
          ? storageLoaded({ summaries: result.summaries, settings })
          : storageLoadFailed(),
      );
    });
}

export function openProject(projectId: string): AppThunk<LoadResult> {
  return (dispatch, getState, { services: { projectStore }, enqueue }) =>
    enqueue(async (): Promise<LoadResult> => {
      if (selectProject(getState()).id === projectId)
        return { status: 'loaded', document: selectDocument(getState()) };
      const result = await projectStore.load(projectId);
      if (result.status !== 'loaded') return result;
      const deenergizedBreakerIds = await projectStore.loadDeenergizedBreakerIds(projectId);
      if (!deenergizedBreakerIds) return { status: 'failed' };
      dispatch(projectOpened({ document: result.document, deenergizedBreakerIds }));
      return result;
    });
}

/** Stores `document` as a new project and makes it the open project. */
export function createProject(document: ProjectDocument): AppThunk<SaveResult> {
  return (dispatch, _, { services, enqueue }) =>
    enqueue(async () => {
      const result = await services.projectStore.save(document);
      if (result.status !== 'saved') return result;
      dispatch(projectsAdded([result.summary]));
      dispatch(projectOpened({ document, deenergizedBreakerIds: [] }));
      return result;
    });
}

export function deleteProject(projectId: string): AppThunk<WriteResult> {
  return (dispatch, getState, { services, enqueue }) =>
    enqueue(async () => {
      const result = await services.projectStore.deleteProject(projectId);
      if (result.status !== 'saved') return result;
      dispatch(projectsDeleted([projectId]));
      if (selectProject(getState()).id === projectId) dispatch(projectClosed());
      return result;
    });
}

export function updateSettings(changes: Partial<Settings>): AppThunk<WriteResult> {
  return (dispatch, getState, { services, enqueue }) =>
    enqueue(async () => {
      const settings = { ...selectSettings(getState()), ...changes };
      const result = await services.settingsStore.save(settings);
      if (result.status === 'saved') dispatch(settingsSaved(settings));
      return result;
    });
}

/** `projects_deleted` means that the projects are gone, but the settings or the cached files remain. */
export type DeleteAllStatus = 'all_deleted' | 'projects_deleted' | 'failed';

export function deleteAllData(): AppThunk<DeleteAllStatus> {
  return (dispatch, getState, { services, enqueue }) =>
    enqueue(async () => {
      if ((await services.projectStore.deleteAllProjects()).status !== 'saved') return 'failed';
      dispatch(projectsDeleted(Object.keys(getState().projectList.summariesById)));
      dispatch(projectClosed());
      const areSettingsReset = (await services.settingsStore.save(DEFAULT_SETTINGS)).status === 'saved';
      if (areSettingsReset) dispatch(settingsSaved(DEFAULT_SETTINGS));
      const isCacheCleared = await services.exportCache.clear().then(
        () => true,
        () => false,
      );
      return areSettingsReset && isCacheCleared ? 'all_deleted' : 'projects_deleted';
    });
}
