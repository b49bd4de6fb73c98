import { applyEdit } from '../../src/domain/edits/applyEdit';
import type { DocumentEdit } from '../../src/domain/edits/editResult';
import type { ProjectDocument } from '../../src/domain/model/document';

export const CURRENT_TIME = new Date('2027-01-11T12:00:00.000Z');

export function createIdGenerator(prefix: string) {
  let idCount = 0;
  return () => `${prefix}-${(idCount += 1)}`;
}

const createEditId = createIdGenerator('edit');

export function runEdit(document: ProjectDocument, edit: DocumentEdit) {
  return applyEdit(document, edit, { createId: createEditId, timestamp: CURRENT_TIME.toISOString() });
}

/** Returns the edited document, and throws when the edit is rejected. */
export function getEditedDocument(document: ProjectDocument, edit: DocumentEdit) {
  const result = runEdit(document, edit);
  if (result.status === 'rejected') throw new Error(`Edit rejected: ${JSON.stringify(result.violation)}`);
  return result.document;
}
