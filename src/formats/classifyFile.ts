import { MAX_PROJECT_FILE_BYTES } from '../domain/model/limits';
import { decodeText } from './encoding';
import { parseJson } from './json';
import { BACKUP_KIND, isBackupFile, readBackupFile } from './projectFile/backupFile';
import type { ImportError } from './projectFile/importResult';

const HEADER_BYTE_COUNT = 1024;

export type ClassifiedFile =
  | { status: 'project'; value: unknown }
  | { status: 'backup'; projectFiles: unknown[] }
  | { status: 'table'; text: string }
  | { status: 'rejected'; error: ImportError };

/** Determines what a picked file holds from its content, because its reported type is unreliable. */
export function classifyFile(fileName: string, bytes: Uint8Array): ClassifiedFile {
  const header = decodeText(bytes.subarray(0, HEADER_BYTE_COUNT));
  if (bytes.length > MAX_PROJECT_FILE_BYTES && !header.includes(BACKUP_KIND)) {
    return { status: 'rejected', error: { code: 'file_too_large' } };
  }
  const text = decodeText(bytes);
  if (!/^\s*\{\s*"/.test(text) && !/\.json$/i.test(fileName)) return { status: 'table', text };
  if (text.includes('\uFFFD')) return { status: 'rejected', error: { code: 'invalid_encoding' } };

  const value = parseJson(text);
  if (value === undefined) return { status: 'rejected', error: { code: 'malformed_json' } };
  if (!isBackupFile(value)) return { status: 'project', value };
  const backup = readBackupFile(value);
  return backup.status === 'valid' ? { status: 'backup', projectFiles: backup.projectFiles } : backup;
}
