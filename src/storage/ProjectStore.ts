import type { ProjectDocument } from '../domain/model/document';
import type { ProjectSummary } from '../domain/model/projectSummary';
import type { StoredDocumentResult } from '../formats/projectFile/storedDocument';

export type StorageFailure = { status: 'failed' };
export type WriteResult = { status: 'saved' } | StorageFailure;
export type InitializeResult = { status: 'ready'; summaries: ProjectSummary[] } | StorageFailure;
export type LoadResult = StoredDocumentResult | StorageFailure;
export type RawReadResult = { status: 'read'; text: string } | StorageFailure;
export type SaveResult =
  | { status: 'saved'; summary: ProjectSummary }
  | { status: 'too_large' }
  | { status: 'too_many_projects' }
  | StorageFailure;

/**
 * Every write is all-or-nothing, and no method rejects. Writes fail until `initialize` has succeeded.
 * The caller must run one method at a time.
 */
export interface ProjectStore {
  /** Reads the index of project cards, and no document. */
  initialize(): Promise<InitializeResult>;
  load(projectId: string): Promise<LoadResult>;
  /** Returns the stored text unvalidated, so that an unreadable project can be exported. */
  readRawDocument(projectId: string): Promise<RawReadResult>;
  /** Creates or replaces a project. Fails for a project that `load` found unreadable. */
  save(document: ProjectDocument): Promise<SaveResult>;
  deleteProject(projectId: string): Promise<WriteResult>;
  deleteAllProjects(): Promise<WriteResult>;
  /** Returns the breakers that a test asked the user to turn off, or null when the read fails. */
  loadDeenergizedBreakerIds(projectId: string): Promise<string[] | null>;
  saveDeenergizedBreakerIds(projectId: string, breakerIds: readonly string[]): Promise<WriteResult>;
}
