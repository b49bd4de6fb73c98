import { z } from 'zod';

import type { ProjectDocument } from '../domain/model/document';
import { MAX_PROJECT_COUNT } from '../domain/model/limits';
import { summarizeProject } from '../domain/model/projectSummary';
import { parseJson } from '../formats/json';
import { serializeStoredDocument } from '../formats/projectFile/storedDocument';
import { readChunks, readDocument, splitIntoChunks } from './documentChunks';
import type {
  InitializeResult,
  LoadResult,
  ProjectStore,
  RawReadResult,
  SaveResult,
  StorageFailure,
  WriteResult,
} from './ProjectStore';
import { serializePadded, type StorageBackend } from './StorageBackend';
import {
  getChunkKey,
  getDeenergizedKey,
  INDEX_KEY,
  isProjectKey,
  listChunkKeys,
  listStoredRevisions,
} from './storageKeys';
import { parseIndex, rebuildIndex, serializeIndex, type IndexEntry } from './storedIndex';

const FAILED: StorageFailure = { status: 'failed' };
const breakerIdsSchema = z.array(z.string());

/**
 * Writes each document in chunks under a new revision, commits it with one write of the index, and
 * then removes the previous revision. docs/file-formats.md gives the reasons.
 */
export class AsyncStorageProjectStore implements ProjectStore {
  /** The committed index. It is never read back, because iOS serves a failed write from its cache. */
  private entries: readonly IndexEntry[] | null = null;
  private nextRevision = 1;
  private readonly unreadableProjectIds = new Set<string>();

  constructor(private readonly backend: StorageBackend) {}

  async initialize(): Promise<InitializeResult> {
    try {
      this.entries ??= await this.readIndex();
      return { status: 'ready', summaries: this.entries.map((entry) => entry.summary) };
    } catch {
      return FAILED;
    }
  }

  async load(projectId: string): Promise<LoadResult> {
    const entry = this.findEntry(projectId);
    if (!entry) return FAILED;
    const result = await readDocument(this.backend, entry).catch(() => FAILED);
    if (result.status === 'unreadable') this.unreadableProjectIds.add(projectId);
    return result;
  }

  async readRawDocument(projectId: string): Promise<RawReadResult> {
    const entry = this.findEntry(projectId);
    const chunks = entry && (await readChunks(this.backend, entry).catch(() => undefined));
    return chunks ? { status: 'read', text: chunks.join('') } : FAILED;
  }

  async save(document: ProjectDocument): Promise<SaveResult> {
    const projectId = document.project.id;
    if (!this.entries || this.unreadableProjectIds.has(projectId)) return FAILED;
    const previousEntry = this.findEntry(projectId);
    if (!previousEntry && this.entries.length >= MAX_PROJECT_COUNT) return { status: 'too_many_projects' };
    const text = serializeStoredDocument(document);
    if (text === null) return { status: 'too_large' };

    const chunks = splitIntoChunks(text);
    const summary = summarizeProject(document);
    const entry = { projectId, revision: this.nextRevision, chunkCount: chunks.length, summary };
    this.nextRevision += 1;
    if (!(await this.writeChunks(entry, chunks))) return FAILED;
    // The chunks stay after a failed commit, in case the index reached the disk regardless.
    if (!(await this.commitIndex([...this.entries.filter((each) => each !== previousEntry), entry])))
      return FAILED;
    if (previousEntry) await this.removeKeys(listChunkKeys(previousEntry));
    return { status: 'saved', summary };
  }

  deleteProject(projectId: string): Promise<WriteResult> {
    return this.keepProjects((entry) => entry.projectId !== projectId);
  }

  deleteAllProjects(): Promise<WriteResult> {
    return this.keepProjects(() => false);
  }

  async loadDeenergizedBreakerIds(projectId: string): Promise<string[] | null> {
    try {
      const text = await this.backend.getItem(getDeenergizedKey(projectId));
      return breakerIdsSchema.safeParse(parseJson(text ?? '')).data ?? [];
    } catch {
      return null;
    }
  }

  async saveDeenergizedBreakerIds(projectId: string, breakerIds: readonly string[]): Promise<WriteResult> {
    if (!this.findEntry(projectId)) return FAILED;
    try {
      await this.backend.setItem(getDeenergizedKey(projectId), serializePadded(breakerIds));
      return { status: 'saved' };
    } catch {
      return FAILED;
    }
  }

  private findEntry(projectId: string): IndexEntry | undefined {
    return this.entries?.find((entry) => entry.projectId === projectId);
  }

  private async readIndex(): Promise<IndexEntry[]> {
    const entries = parseIndex(await this.backend.getItem(INDEX_KEY));
    const revisions = listStoredRevisions(await this.backend.getAllKeys());
    this.nextRevision = [...revisions, ...(entries ?? [])].reduce(
      (next, { revision }) => Math.max(next, revision + 1),
      1,
    );
    if (entries) {
      await this.removeUnreferencedKeys(entries);
      return entries;
    }
    const rebuiltEntries = await rebuildIndex(this.backend, revisions);
    // Without an index on disk, the next start would recover the chunks of an uncommitted first project.
    await this.commitIndex(rebuiltEntries);
    return rebuiltEntries;
  }

  private async writeChunks(entry: IndexEntry, chunks: readonly string[]): Promise<boolean> {
    try {
      for (const [chunkIndex, chunk] of chunks.entries())
        await this.backend.setItem(getChunkKey(entry, chunkIndex), chunk);
      return true;
    } catch {
      await this.removeKeys(listChunkKeys(entry));
      return false;
    }
  }

  private async commitIndex(entries: readonly IndexEntry[]): Promise<boolean> {
    try {
      await this.backend.setItem(INDEX_KEY, serializeIndex(entries));
      this.entries = entries;
      return true;
    } catch {
      return false;
    }
  }

  private async keepProjects(shouldKeep: (entry: IndexEntry) => boolean): Promise<WriteResult> {
    const entries = this.entries?.filter(shouldKeep);
    if (!entries || !(await this.commitIndex(entries))) return FAILED;
    await this.removeUnreferencedKeys(entries);
    return { status: 'saved' };
  }

  private async removeUnreferencedKeys(entries: readonly IndexEntry[]): Promise<void> {
    const referencedKeys = new Set(
      entries.flatMap((entry) => [...listChunkKeys(entry), getDeenergizedKey(entry.projectId)]),
    );
    const keys = await this.backend.getAllKeys().catch(() => []);
    await this.removeKeys(keys.filter((key) => isProjectKey(key) && !referencedKeys.has(key)));
  }

  /** A failure is ignored: the next start removes whatever the index does not reference. */
  private async removeKeys(keys: readonly string[]): Promise<void> {
    if (keys.length > 0) await this.backend.multiRemove(keys).catch(() => undefined);
  }
}
