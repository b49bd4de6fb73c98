import type { ProjectSummary } from '../domain/model/projectSummary';
import { classifyFile } from '../formats/classifyFile';
import { isJsonObject } from '../formats/json';
import { MAX_BACKUP_FILE_BYTES } from '../formats/projectFile/backupFile';
import { importProjectFile } from '../formats/projectFile/importProjectFile';
import type { ImportError, ImportWarnings } from '../formats/projectFile/importResult';
import { getRecordName } from '../formats/projectFile/projectFileSchema';
import type { AppServices, PickedFile } from '../platform/AppServices';
import { projectsAdded } from './actions';
import type { SaveFailure } from './editThunks';
import type { AppThunk } from './store';

export type ImportedProject = { status: 'imported'; summary: ProjectSummary; warnings: ImportWarnings };
export type ImportFailure = { status: 'rejected'; error: ImportError } | SaveFailure;

export interface RestoreReport {
  readonly status: 'restored';
  readonly importedProjects: ImportedProject[];
  readonly failedProjects: { name: string; failure: ImportFailure }[];
}

export type FileImportResult =
  ImportedProject | ImportFailure | RestoreReport | { status: 'table'; text: string };

async function storeProjectFile(
  services: AppServices,
  value: unknown,
): Promise<ImportedProject | ImportFailure> {
  const parsed = importProjectFile(value, services.createId);
  if (parsed.status === 'rejected') return parsed;
  const result = await services.projectStore.save(parsed.document);
  return result.status === 'saved'
    ? { status: 'imported', summary: result.summary, warnings: parsed.warnings }
    : result;
}

/** Each project is its own write, so a failure leaves the others restored. */
async function restoreProjects(
  services: AppServices,
  projectFiles: readonly unknown[],
): Promise<RestoreReport> {
  const report: RestoreReport = { status: 'restored', importedProjects: [], failedProjects: [] };
  for (const [projectIndex, value] of projectFiles.entries()) {
    const result = await storeProjectFile(services, value);
    if (result.status === 'imported') report.importedProjects.push(result);
    else
      report.failedProjects.push({
        name: getRecordName(isJsonObject(value) && value.project, projectIndex),
        failure: result,
      });
  }
  return report;
}

/** Adds the projects in a project file or backup. The text of any other file is returned for the schedule import. */
export function importFile(file: PickedFile): AppThunk<FileImportResult> {
  return async (dispatch, _, { services, enqueue }) => {
    if (file.byteCount > MAX_BACKUP_FILE_BYTES)
      return { status: 'rejected', error: { code: 'file_too_large' } };
    const bytes = await file.readBytes().catch(() => null);
    if (!bytes) return { status: 'rejected', error: { code: 'read_failed' } };

    const content = classifyFile(file.name, bytes);
    if (content.status === 'table' || content.status === 'rejected') return content;
    return enqueue(async () => {
      if (content.status === 'backup') {
        const report = await restoreProjects(services, content.projectFiles);
        dispatch(projectsAdded(report.importedProjects.map(({ summary }) => summary)));
        return report;
      }
      const result = await storeProjectFile(services, content.value);
      if (result.status === 'imported') dispatch(projectsAdded([result.summary]));
      return result;
    });
  };
}
