import type { ProjectDocument } from '../../src/domain/model/document';
import { MAX_PROJECT_COUNT } from '../../src/domain/model/limits';
import { summarizeProject, type ProjectSummary } from '../../src/domain/model/projectSummary';
import { parseStoredDocument, serializeStoredDocument } from '../../src/formats/projectFile/storedDocument';
import type { ProjectStore } from '../../src/storage/ProjectStore';

const FAILED = { status: 'failed' } as const;
const SAVED = { status: 'saved' } as const;

interface StoredProject {
  text: string;
  summary: ProjectSummary;
  deenergizedBreakerIds: string[];
}

export class InMemoryProjectStore implements ProjectStore {
  writeCount = 0;
  private readonly projects = new Map<string, StoredProject>();
  private readonly unreadableProjectIds = new Set<string>();
  private failingWriteNumber = 0;

  constructor(documents: readonly ProjectDocument[] = []) {
    for (const document of documents) this.putProject(document, serializeStoredDocument(document)!);
  }

  /** Makes one write fail, after `successCount` more have succeeded. */
  failNextWrite(successCount = 0) {
    this.failingWriteNumber = this.writeCount + successCount + 1;
  }

  replaceStoredText(projectId: string, text: string) {
    this.projects.get(projectId)!.text = text;
  }

  /** Returns the readable documents in creation order. */
  listDocuments() {
    const results = [...this.projects.values()].map(({ text }) => parseStoredDocument(text));
    return results.flatMap((result) => (result.status === 'loaded' ? [result.document] : []));
  }

  async initialize() {
    return { status: 'ready' as const, summaries: [...this.projects.values()].map(({ summary }) => summary) };
  }

  async load(projectId: string) {
    const project = this.projects.get(projectId);
    const result = project ? parseStoredDocument(project.text) : FAILED;
    if (result.status === 'unreadable') this.unreadableProjectIds.add(projectId);
    return result;
  }

  async readRawDocument(projectId: string) {
    const project = this.projects.get(projectId);
    return project ? ({ status: 'read', text: project.text } as const) : FAILED;
  }

  async save(document: ProjectDocument) {
    const { id } = document.project;
    if (!this.projects.has(id) && this.projects.size >= MAX_PROJECT_COUNT)
      return { status: 'too_many_projects' } as const;
    const text = serializeStoredDocument(document);
    if (text === null) return { status: 'too_large' } as const;
    if (this.unreadableProjectIds.has(id) || !this.startWrite()) return FAILED;
    return { status: 'saved', summary: this.putProject(document, text) } as const;
  }

  async deleteProject(projectId: string) {
    if (!this.startWrite()) return FAILED;
    this.projects.delete(projectId);
    return SAVED;
  }

  async deleteAllProjects() {
    if (!this.startWrite()) return FAILED;
    this.projects.clear();
    return SAVED;
  }

  async loadDeenergizedBreakerIds(projectId: string) {
    return [...(this.projects.get(projectId)?.deenergizedBreakerIds ?? [])];
  }

  async saveDeenergizedBreakerIds(projectId: string, breakerIds: readonly string[]) {
    const project = this.projects.get(projectId);
    if (!project || !this.startWrite()) return FAILED;
    project.deenergizedBreakerIds = [...breakerIds];
    return SAVED;
  }

  private startWrite() {
    this.writeCount += 1;
    return this.writeCount !== this.failingWriteNumber;
  }

  private putProject(document: ProjectDocument, text: string) {
    const summary = summarizeProject(document);
    const deenergizedBreakerIds = this.projects.get(summary.id)?.deenergizedBreakerIds ?? [];
    this.projects.set(summary.id, { text, summary, deenergizedBreakerIds });
    return summary;
  }
}
