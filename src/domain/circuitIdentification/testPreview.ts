import type { DocumentEdit } from '../edits/editResult';
import type { ProjectDocument } from '../model/document';
import type { Connection } from '../model/schemas';

/** Returns the document that `edit` would produce, with placeholder IDs, or `document` if it is rejected. */
function previewEdit(document: ProjectDocument, edit: DocumentEdit): ProjectDocument {
  let idCount = 0;
  const context = { createId: () => `preview-${(idCount += 1)}`, timestamp: document.project.updatedAt };
  const result = edit(document, context);
  return result.status === 'applied' ? result.document : document;
}

export function listRemovedConnections(document: ProjectDocument, edit: DocumentEdit): Connection[] {
  const keptIds = new Set(previewEdit(document, edit).connections.map(({ id }) => id));
  return document.connections.filter(({ id }) => !keptIds.has(id));
}
