import { z } from 'zod';

import { groupByKey } from '../domain/collections';
import { FORMAT_VERSION } from '../domain/model/document';
import { projectSummarySchema, summarizeProject, type ProjectSummary } from '../domain/model/projectSummary';
import { SETUP_COMPLETE_INDEX } from '../domain/model/schemas';
import { parseJson } from '../formats/json';
import { readDocument } from './documentChunks';
import { serializePadded, type StorageBackend } from './StorageBackend';
import type { DocumentLocation } from './storageKeys';

const indexEntrySchema = z.object({
  projectId: z.string(),
  revision: z.int().nonnegative(),
  chunkCount: z.int().positive(),
  summary: projectSummarySchema,
});

const storedIndexSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  entries: z.array(indexEntrySchema),
});

export type IndexEntry = z.infer<typeof indexEntrySchema>;

export function serializeIndex(entries: readonly IndexEntry[]): string {
  return serializePadded({ formatVersion: FORMAT_VERSION, entries });
}

/** Returns null for a missing or invalid index. */
export function parseIndex(text: string | null): IndexEntry[] | null {
  return storedIndexSchema.safeParse(parseJson(text ?? '')).data?.entries ?? null;
}

function createUnreadableSummary(id: string): ProjectSummary {
  return {
    id,
    name: 'Unreadable project',
    addressLabel: '',
    setupStep: SETUP_COMPLETE_INDEX,
    updatedAt: new Date(0).toISOString(),
    deviceCount: 0,
    mappedDeviceCount: 0,
    thumbnailColors: [],
  };
}

/** Returns the newest revision that is not corrupt. A document from a newer version is kept as it is. */
async function recoverEntry(
  backend: StorageBackend,
  revisions: readonly DocumentLocation[],
): Promise<IndexEntry | undefined> {
  for (const location of revisions) {
    const result = await readDocument(backend, location);
    if (result.status === 'loaded') return { ...location, summary: summarizeProject(result.document) };
    if (result.reason === 'newer_version')
      return { ...location, summary: createUnreadableSummary(location.projectId) };
  }
  const [newest] = revisions;
  return newest && { ...newest, summary: createUnreadableSummary(newest.projectId) };
}

/** Returns one entry for each project in `revisions`, which must be sorted newest first. */
export async function rebuildIndex(
  backend: StorageBackend,
  revisions: readonly DocumentLocation[],
): Promise<IndexEntry[]> {
  const entries: IndexEntry[] = [];
  for (const projectRevisions of groupByKey(revisions, (location) => location.projectId).values()) {
    const entry = await recoverEntry(backend, projectRevisions);
    if (entry) entries.push(entry);
  }
  return entries;
}
