import { generateHome } from '../../dev/generateHome';
import type { ProjectDocument } from '../../src/domain/model/document';
import { AsyncStorageProjectStore } from '../../src/storage/AsyncStorageProjectStore';
import { MAX_CHUNK_LENGTH, splitIntoChunks } from '../../src/storage/documentChunks';
import { INDEX_KEY } from '../../src/storage/storageKeys';
import { FakeStorageBackend } from '../fakes/FakeStorageBackend';
import { HomeBuilder } from '../support/HomeBuilder';
import { createStoredBackend, readAllDocuments } from '../support/storedBackend';

const home = new HomeBuilder({ id: 'home', notes: 'n'.repeat(2 * MAX_CHUNK_LENGTH) }).build();
const renameHome = (name: string): ProjectDocument => ({ ...home, project: { ...home.project, name } });

async function openStore(backend: FakeStorageBackend) {
  const store = new AsyncStorageProjectStore(backend);
  await store.initialize();
  return store;
}

it('stores a ten-times home in values that Android can read', async () => {
  const largeHome = generateHome(10, 1);
  expect(await readAllDocuments(await createStoredBackend([largeHome]))).toEqual([largeHome]);
});

it('never splits a surrogate pair', () => {
  const prefix = 'a'.repeat(MAX_CHUNK_LENGTH - 1);
  expect(splitIntoChunks(`${prefix}🔌`)).toEqual([prefix, '🔌']);
});

it('reads only the index to list projects', async () => {
  const backend = await createStoredBackend([home]);
  await openStore(backend);
  expect(backend.readKeys).toEqual([INDEX_KEY]);
});

it('leaves only an empty index after deleting all projects', async () => {
  const backend = await createStoredBackend([home]);
  const store = await openStore(backend);
  await store.saveDeenergizedBreakerIds('home', ['b1']);
  await store.deleteAllProjects();
  expect([...backend.values.keys()]).toEqual([INDEX_KEY]);
});

it('removes the chunks of an interrupted save at the next start', async () => {
  const backend = await createStoredBackend([home]);
  const expectedKeys = [...backend.values.keys()];
  const store = await openStore(backend);
  backend.injectFault({ kind: 'crash', writeIndex: 2 });
  await store.save(renameHome('Interrupted'));
  const restartedBackend = backend.restart();
  await openStore(restartedBackend);
  expect([...restartedBackend.values.keys()]).toEqual(expectedKeys);
});

it('reports a missing middle chunk as corrupt', async () => {
  const backend = await createStoredBackend([home]);
  backend.values.delete('busbar/project/home/1/1');
  expect(await (await openStore(backend)).load('home')).toEqual({ status: 'unreadable', reason: 'corrupt' });
});

describe('when the index cannot be read', () => {
  it('writes nothing', async () => {
    const backend = await createStoredBackend([home]);
    backend.isReadFailing = true;
    const store = await openStore(backend);
    await store.save(renameHome('Lost'));
    await store.deleteAllProjects();
    expect(backend.writeCount).toBe(0);
  });

  it('succeeds on a retry', async () => {
    const backend = await createStoredBackend([home]);
    backend.isReadFailing = true;
    const store = await openStore(backend);
    backend.isReadFailing = false;
    expect(await store.initialize()).toMatchObject({ summaries: [{ id: 'home' }] });
  });
});

describe('when the index is corrupt', () => {
  it('recovers the newest complete revision', async () => {
    const backend = await createStoredBackend([home, renameHome('Newest')]);
    backend.values.set('busbar/project/home/9/0', '{"formatVersion":1,"project":');
    backend.values.set(INDEX_KEY, '{"entries":');
    expect(await readAllDocuments(backend)).toEqual([renameHome('Newest')]);
  });

  it('keeps a project that has no readable revision', async () => {
    const backend = new FakeStorageBackend(new Map([['busbar/project/home/1/0', 'damaged']]));
    await openStore(backend);
    expect(await (await openStore(backend.restart())).readRawDocument('home')).toEqual({
      status: 'read',
      text: 'damaged',
    });
  });
});
