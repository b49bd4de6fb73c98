import { BYTES_PER_MEGABYTE, MAX_PROJECT_FILE_BYTES, MAX_RECORD_COUNT } from '../../domain/model/limits';
import { MAX_BACKUP_FILE_BYTES } from '../projectFile/backupFile';
import type { ImportError, ImportWarnings } from '../projectFile/importResult';
import { RECORD_TYPE_NAMES } from './entityText';
import { capitalizeText, formatCount, formatNumber } from './quantityText';

export function formatMegabytes(byteCount: number): string {
  return `${byteCount / BYTES_PER_MEGABYTE} MB`;
}

export function describeImportError(error: ImportError): string {
  switch (error.code) {
    case 'file_too_large':
      return `The file is too large. A project file can be up to ${formatMegabytes(MAX_PROJECT_FILE_BYTES)}, and a backup up to ${formatMegabytes(MAX_BACKUP_FILE_BYTES)}.`;
    case 'read_failed':
      return 'The file could not be read. Save it to this phone and try again.';
    case 'invalid_encoding':
      return 'Some letters in the file cannot be read. Save it again as UTF-8.';
    case 'malformed_json':
      return 'The file is damaged or incomplete: it is not valid JSON. Export it again.';
    case 'not_a_project':
      return 'This is not a Busbar project or backup.';
    case 'unknown_version':
      return `The file uses format version ${error.version}, which this version of Busbar cannot read. Update the app and try again.`;
    case 'too_many_records':
      return `The file has ${formatNumber(error.recordCount)} records. A project holds up to ${formatNumber(MAX_RECORD_COUNT)}.`;
    case 'missing_collection':
      return `The file has no list of ${RECORD_TYPE_NAMES[error.recordType].plural}.`;
    case 'invalid_field': {
      const subject =
        error.recordType === 'project'
          ? 'The project'
          : `${capitalizeText(RECORD_TYPE_NAMES[error.recordType].singular)} ${error.recordName}`;
      return `${subject} has a missing or unusable value for “${error.field}”.`;
    }
    case 'duplicate_id':
      return `${capitalizeText(RECORD_TYPE_NAMES[error.recordType].singular)} ${error.recordName} has the same ID as another one.`;
    case 'missing_parent':
      return `${capitalizeText(RECORD_TYPE_NAMES[error.recordType].singular)} ${error.recordName} belongs to a ${RECORD_TYPE_NAMES[error.parentType].singular} that is not in the file.`;
  }
}

export function describeImportWarnings(warnings: ImportWarnings): string[] {
  const { danglingReferenceCount, circuitConflictCount, misplacedBreakerCount, invalidPanelFeedCount } =
    warnings;
  return [
    danglingReferenceCount > 0 &&
      `Cleared ${formatCount(danglingReferenceCount, 'link')} to something that is not in the file.`,
    circuitConflictCount > 0 &&
      `${formatCount(circuitConflictCount, 'breaker')} named a circuit that is recorded on another breaker. The circuit’s own record was kept.`,
    misplacedBreakerCount > 0 &&
      `Moved ${formatCount(misplacedBreakerCount, 'breaker')} from an impossible slot to the unplaced breakers.`,
    invalidPanelFeedCount > 0 &&
      `Cleared an impossible feed on ${formatCount(invalidPanelFeedCount, 'panel')}.`,
  ].filter((sentence) => sentence !== false);
}
