import type { ProjectDocument, RecordType } from '../../domain/model/document';

export type ImportError =
  | { code: 'file_too_large' }
  | { code: 'read_failed' }
  | { code: 'invalid_encoding' }
  | { code: 'malformed_json' }
  | { code: 'not_a_project' }
  | { code: 'unknown_version'; version: string }
  | { code: 'too_many_records'; recordCount: number }
  | { code: 'missing_collection'; recordType: RecordType }
  | { code: 'invalid_field'; recordType: RecordType | 'project'; recordName: string; field: string }
  | { code: 'duplicate_id'; recordType: RecordType; recordName: string }
  | { code: 'missing_parent'; recordType: RecordType; recordName: string; parentType: RecordType };

/** How many times the import repaired each kind of inconsistency. */
export interface ImportWarnings {
  readonly danglingReferenceCount: number;
  readonly circuitConflictCount: number;
  readonly misplacedBreakerCount: number;
  readonly invalidPanelFeedCount: number;
}

export type ProjectImportResult =
  | { status: 'parsed'; document: ProjectDocument; warnings: ImportWarnings }
  | { status: 'rejected'; error: ImportError };
