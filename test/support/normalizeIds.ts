import type { ProjectDocument } from '../../src/domain/model/document';
import { assignNewIds } from '../../src/formats/projectFile/assignNewIds';
import { createIdGenerator } from './testContext';

/** Two documents are equal after this exactly when they differ only in their IDs. */
export function normalizeIds(document: ProjectDocument) {
  return assignNewIds(document, createIdGenerator('id'));
}
