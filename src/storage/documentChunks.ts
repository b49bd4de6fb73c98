import { parseStoredDocument, type StoredDocumentResult } from '../formats/projectFile/storedDocument';
import type { StorageBackend } from './StorageBackend';
import { listChunkKeys, type DocumentLocation } from './storageKeys';

/** In UTF-16 code units. Some Android devices cannot read a value of more than 1 MiB. */
export const MAX_CHUNK_LENGTH = 250_000;

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}

/** Never splits a surrogate pair, whose halves would not survive conversion to UTF-8. */
export function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    const limitIndex = startIndex + MAX_CHUNK_LENGTH;
    const endIndex = isHighSurrogate(text.charCodeAt(limitIndex - 1)) ? limitIndex - 1 : limitIndex;
    chunks.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}

export function readChunks(backend: StorageBackend, location: DocumentLocation): Promise<(string | null)[]> {
  return Promise.all(listChunkKeys(location).map((key) => backend.getItem(key)));
}

export async function readDocument(
  backend: StorageBackend,
  location: DocumentLocation,
): Promise<StoredDocumentResult> {
  const chunks = await readChunks(backend, location);
  // A missing middle chunk can leave well-formed JSON that lacks records.
  return chunks.includes(null)
    ? { status: 'unreadable', reason: 'corrupt' }
    : parseStoredDocument(chunks.join(''));
}
