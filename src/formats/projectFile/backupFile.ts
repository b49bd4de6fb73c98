import { FORMAT_VERSION } from '../../domain/model/document';
import { BYTES_PER_MEGABYTE } from '../../domain/model/limits';
import { isJsonObject } from '../json';
import { findVersionError } from './formatVersion';
import type { ImportError } from './importResult';

export const BACKUP_FILE_EXTENSION = '.bbbackup.json';
export const MAX_BACKUP_FILE_BYTES = 128 * BYTES_PER_MEGABYTE;
export const BACKUP_KIND = 'busbar-backup';

/** Each of `projectFileTexts` is the text of a project file. */
export function serializeBackupFile(projectFileTexts: readonly string[], exportedAt: Date): string {
  const header = `"kind":"${BACKUP_KIND}","formatVersion":${FORMAT_VERSION},"exportedAt":"${exportedAt.toISOString()}"`;
  return `{${header},"projects":[${projectFileTexts.join(',')}]}`;
}

export function isBackupFile(value: unknown): value is Record<string, unknown> {
  return isJsonObject(value) && value.kind === BACKUP_KIND;
}

export type BackupContents =
  { status: 'valid'; projectFiles: unknown[] } | { status: 'rejected'; error: ImportError };

export function readBackupFile({ formatVersion, projects }: Record<string, unknown>): BackupContents {
  const versionError = findVersionError(formatVersion);
  if (versionError) return { status: 'rejected', error: versionError };
  return Array.isArray(projects)
    ? { status: 'valid', projectFiles: projects }
    : { status: 'rejected', error: { code: 'not_a_project' } };
}
