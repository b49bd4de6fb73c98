import { FORMAT_VERSION, projectDocumentSchema, type ProjectDocument } from '../../domain/model/document';
import { MAX_STORED_DOCUMENT_BYTES } from '../../domain/model/limits';
import { exceedsUtf8Size } from '../encoding';
import { isJsonObject, parseJson } from '../json';

export type UnreadableReason = 'corrupt' | 'newer_version';

export type StoredDocumentResult =
  { status: 'loaded'; document: ProjectDocument } | { status: 'unreadable'; reason: UnreadableReason };

/** Returns null when the document is too large for its export to be imported again. */
export function serializeStoredDocument(document: ProjectDocument): string | null {
  const text = JSON.stringify({ formatVersion: FORMAT_VERSION, ...document });
  return exceedsUtf8Size(text, MAX_STORED_DOCUMENT_BYTES) ? null : text;
}

export function parseStoredDocument(text: string): StoredDocumentResult {
  const value = parseJson(text);
  const version = isJsonObject(value) ? value.formatVersion : undefined;
  if (typeof version === 'number' && version > FORMAT_VERSION)
    return { status: 'unreadable', reason: 'newer_version' };
  const result = projectDocumentSchema.safeParse(value);
  if (version !== FORMAT_VERSION || !result.success) return { status: 'unreadable', reason: 'corrupt' };
  return { status: 'loaded', document: result.data };
}
