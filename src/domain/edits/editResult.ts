import type { CollectionName, EntityRef, ProjectDocument } from '../model/document';
import type { PlacementViolation } from '../panelLayout/placement';

export type RuleViolation =
  | { code: 'invalid_placement'; panelId: string; placement: PlacementViolation }
  | { code: 'slot_count_too_small'; panelId: string; breakerId: string }
  | { code: 'duplicate_main_breaker'; panelId: string }
  | { code: 'panel_feed_cycle'; panelId: string }
  | { code: 'record_in_use'; dependents: EntityRef[] }
  | { code: 'record_not_found' }
  | { code: 'record_limit_exceeded' };

export type EditResult =
  { status: 'applied'; document: ProjectDocument } | { status: 'rejected'; violation: RuleViolation };

export interface EditContext {
  readonly createId: () => string;
  /** ISO 8601 time of the commit. */
  readonly timestamp: string;
}

/** A pure function of the latest document. Records that it does not change must keep their identity. */
export type DocumentEdit = (document: ProjectDocument, context: EditContext) => EditResult;

export function acceptEdit(document: ProjectDocument): EditResult {
  return { status: 'applied', document };
}

export function rejectEdit(violation: RuleViolation): EditResult {
  return { status: 'rejected', violation };
}

/** Replaces the record that has the ID of `record`, or appends `record`. */
export function upsertRecord<Name extends CollectionName>(
  document: ProjectDocument,
  collectionName: Name,
  record: ProjectDocument[Name][number],
): ProjectDocument {
  const records: { id: string }[] = [...document[collectionName]];
  const recordIndex = records.findIndex(({ id }) => id === record.id);
  records[recordIndex === -1 ? records.length : recordIndex] = record;
  return { ...document, [collectionName]: records };
}

/** Merges `getChanges(record)` into each record that satisfies `predicate`. */
export function updateWhere<Value extends object>(
  records: Value[],
  predicate: (record: Value) => boolean,
  getChanges: (record: Value) => Partial<Value>,
): Value[] {
  if (!records.some(predicate)) return records;
  return records.map((record) => (predicate(record) ? { ...record, ...getChanges(record) } : record));
}

/** Returns `records` itself when no record satisfies `predicate`. */
export function removeWhere<Value>(records: Value[], predicate: (record: Value) => boolean): Value[] {
  return records.some(predicate) ? records.filter((record) => !predicate(record)) : records;
}

/** Applies `edits` in order as one edit, and stops at the first rejection. */
export function combineEdits(...edits: DocumentEdit[]): DocumentEdit {
  return (document, context) =>
    edits.reduce<EditResult>(
      (result, edit) => (result.status === 'applied' ? edit(result.document, context) : result),
      acceptEdit(document),
    );
}
