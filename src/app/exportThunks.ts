import { exceedsUtf8Size } from '../formats/encoding';
import { createFileName } from '../formats/fileName';
import { MAX_BACKUP_FILE_BYTES, serializeBackupFile } from '../formats/projectFile/backupFile';
import { PROJECT_FILE_EXTENSION, serializeProjectFile } from '../formats/projectFile/exportProjectFile';
import type { ExportedFile } from '../platform/AppServices';
import { selectDocument, selectProjectSummaries } from './selectors';
import type { AppThunk } from './store';

/** Writes the open project's file, after any pending edit. Rejects when the write fails. */
export function writeProjectFile(): AppThunk<ExportedFile> {
  return (_, getState, { services, enqueue }) =>
    enqueue(() => {
      const document = selectDocument(getState());
      const text = serializeProjectFile(document, services.getCurrentTime());
      return services.exportCache.writeTextFile(
        createFileName(document.project.name, PROJECT_FILE_EXTENSION),
        text,
        'application/json',
      );
    });
}

/** Writes a project's stored text as it is. Rejects when the read or the write fails. */
export function writeRawProjectFile(projectId: string, projectName: string): AppThunk<ExportedFile> {
  return (_, __, { services, enqueue }) =>
    enqueue(async () => {
      const result = await services.projectStore.readRawDocument(projectId);
      if (result.status !== 'read') throw new Error(`readRawDocument failed for projectId ${projectId}`);
      return services.exportCache.writeTextFile(
        createFileName(projectName, PROJECT_FILE_EXTENSION),
        result.text,
        'application/json',
      );
    });
}

export type BackupResult =
  | { status: 'serialized'; text: string; projectCount: number; skippedNames: string[] }
  | { status: 'too_large' };

/** Projects that cannot be read are left out and named in `skippedNames`. */
export function serializeAllProjects(): AppThunk<BackupResult> {
  return (_, getState, { services, enqueue }) =>
    enqueue(async () => {
      const exportedAt = services.getCurrentTime();
      const projectTexts: string[] = [];
      const skippedNames: string[] = [];
      let totalLength = 0;
      for (const { id, name } of selectProjectSummaries(getState())) {
        const result = await services.projectStore.load(id);
        if (result.status !== 'loaded') {
          skippedNames.push(name);
          continue;
        }
        const projectText = serializeProjectFile(result.document, exportedAt);
        totalLength += projectText.length;
        if (totalLength > MAX_BACKUP_FILE_BYTES) return { status: 'too_large' };
        projectTexts.push(projectText);
      }
      const text = serializeBackupFile(projectTexts, exportedAt);
      if (exceedsUtf8Size(text, MAX_BACKUP_FILE_BYTES)) return { status: 'too_large' };
      return { status: 'serialized', text, projectCount: projectTexts.length, skippedNames };
    });
}
