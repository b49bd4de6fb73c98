import { z } from 'zod';

import {
  COLLECTION_NAME_BY_RECORD_TYPE,
  countRecords,
  projectDocumentSchema,
  RECORD_TYPES,
  type ProjectDocument,
} from '../../domain/model/document';
import { MAX_RECORD_COUNT } from '../../domain/model/limits';
import { breakerSchema, idSchema } from '../../domain/model/schemas';
import { isJsonObject } from '../json';
import { findVersionError } from './formatVersion';
import type { ImportError } from './importResult';

const projectFileSchema = projectDocumentSchema.extend({
  breakers: z.array(breakerSchema.extend({ circuitId: idSchema.nullable().default(null) })),
});

export type ProjectFile = z.infer<typeof projectFileSchema>;

export type ValidationResult =
  { status: 'valid'; file: ProjectFile } | { status: 'rejected'; error: ImportError };

/** Returns the record's name or label in quotes, or else its one-based position in the file. */
export function getRecordName(record: unknown, recordIndex: number): string {
  const name = isJsonObject(record) ? record.name || record.label : undefined;
  return typeof name === 'string' ? `‘${name.slice(0, 80)}’` : `number ${recordIndex + 1}`;
}

function getIssueError(value: Record<string, unknown>, path: readonly PropertyKey[]): ImportError {
  const [collectionName, key, field = 'id'] = path;
  const recordType = RECORD_TYPES.find((type) => COLLECTION_NAME_BY_RECORD_TYPE[type] === collectionName);
  if (!recordType)
    return { code: 'invalid_field', recordType: 'project', recordName: '', field: String(key) };
  const records = value[COLLECTION_NAME_BY_RECORD_TYPE[recordType]];
  if (!Array.isArray(records) || typeof key !== 'number') return { code: 'missing_collection', recordType };
  return {
    code: 'invalid_field',
    recordType,
    recordName: getRecordName(records[key], key),
    field: String(field),
  };
}

function findDuplicateId(file: ProjectDocument): ImportError | undefined {
  for (const recordType of RECORD_TYPES) {
    const ids = new Set<string>();
    for (const record of file[COLLECTION_NAME_BY_RECORD_TYPE[recordType]]) {
      if (ids.has(record.id))
        return { code: 'duplicate_id', recordType, recordName: getRecordName(record, ids.size) };
      ids.add(record.id);
    }
  }
  return undefined;
}

/** Checks the version and the record limit before the schema, so that both are refused quickly. */
export function validateProjectFile(value: unknown): ValidationResult {
  const reject = (error: ImportError): ValidationResult => ({ status: 'rejected', error });
  if (!isJsonObject(value) || value.formatVersion === undefined) return reject({ code: 'not_a_project' });
  const versionError = findVersionError(value.formatVersion);
  if (versionError) return reject(versionError);
  if (!isJsonObject(value.project)) return reject({ code: 'not_a_project' });
  const recordCount = countRecords(value);
  if (recordCount > MAX_RECORD_COUNT) return reject({ code: 'too_many_records', recordCount });

  const result = projectFileSchema.safeParse(value);
  if (!result.success) return reject(getIssueError(value, result.error.issues[0]?.path ?? []));
  const duplicateError = findDuplicateId(result.data);
  return duplicateError ? reject(duplicateError) : { status: 'valid', file: result.data };
}
