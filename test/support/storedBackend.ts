import type { ProjectDocument } from '../../src/domain/model/document';
import { AsyncStorageProjectStore } from '../../src/storage/AsyncStorageProjectStore';
import { FakeStorageBackend } from '../fakes/FakeStorageBackend';

/** Returns a backend as it is after saving `documents` in order and restarting. */
export async function createStoredBackend(documents: readonly ProjectDocument[]) {
  const backend = new FakeStorageBackend();
  const store = new AsyncStorageProjectStore(backend);
  await store.initialize();
  for (const document of documents) await store.save(document);
  return backend.restart();
}

/** Restarts on what reached the disk, and returns each project's document or else its load result. */
export async function readAllDocuments(backend: FakeStorageBackend) {
  const store = new AsyncStorageProjectStore(backend.restart());
  const index = await store.initialize();
  if (index.status !== 'ready') throw new Error('initialize failed after a restart');
  const results = await Promise.all(index.summaries.map(({ id }) => store.load(id)));
  return results.map((result) => (result.status === 'loaded' ? result.document : result));
}
