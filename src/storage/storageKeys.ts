export const INDEX_KEY = 'busbar/index';
export const SETTINGS_KEY = 'busbar/settings';

const PROJECT_KEY_PREFIX = 'busbar/project/';
const CHUNK_KEY_PATTERN = /^busbar\/project\/([^/]+)\/(\d+)\/(\d+)$/;

/** Identifies one stored revision of a project's document. */
export interface DocumentLocation {
  readonly projectId: string;
  readonly revision: number;
  readonly chunkCount: number;
}

export function getChunkKey({ projectId, revision }: DocumentLocation, chunkIndex: number): string {
  return `${PROJECT_KEY_PREFIX}${projectId}/${revision}/${chunkIndex}`;
}

export function listChunkKeys(location: DocumentLocation): string[] {
  return Array.from({ length: location.chunkCount }, (_, chunkIndex) => getChunkKey(location, chunkIndex));
}

export function getDeenergizedKey(projectId: string): string {
  return `${PROJECT_KEY_PREFIX}${projectId}/deenergized`;
}

export function isProjectKey(key: string): boolean {
  return key.startsWith(PROJECT_KEY_PREFIX);
}

/** Returns every revision that has a chunk among `keys`, newest first. */
export function listStoredRevisions(keys: readonly string[]): DocumentLocation[] {
  const locations = new Map<string, DocumentLocation>();
  for (const key of keys) {
    const [, projectId, revision, chunkIndex] = CHUNK_KEY_PATTERN.exec(key) ?? [];
    if (projectId === undefined) continue;
    const locationKey = `${projectId}/${revision}`;
    const chunkCount = Math.max(locations.get(locationKey)?.chunkCount ?? 0, Number(chunkIndex) + 1);
    locations.set(locationKey, { projectId, revision: Number(revision), chunkCount });
  }
  return [...locations.values()].sort((first, second) => second.revision - first.revision);
}
