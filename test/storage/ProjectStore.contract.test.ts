import { MAX_STORED_DOCUMENT_BYTES } from '../../src/domain/model/limits';
import { AsyncStorageProjectStore } from '../../src/storage/AsyncStorageProjectStore';
import type { ProjectStore } from '../../src/storage/ProjectStore';
import { FakeStorageBackend } from '../fakes/FakeStorageBackend';
import { InMemoryProjectStore } from '../fakes/InMemoryProjectStore';
import { HomeBuilder } from '../support/HomeBuilder';

const first = new HomeBuilder({ id: 'first' }).addBranch(1).addDevice('A', { circuitId: 'c1' }).build();
const second = new HomeBuilder({ id: 'second' }).build();
const renamed = { ...first, project: { ...first.project, name: 'Renamed' } };

function createRealSubject() {
  const backend = new FakeStorageBackend();
  return {
    store: new AsyncStorageProjectStore(backend),
    failNextWrite: () => backend.injectFault({ kind: 'fail', writeIndex: 0 }),
    replaceFirstText: (text: string) => backend.values.set('busbar/project/first/1/0', text),
  };
}

function createFakeSubject() {
  const store = new InMemoryProjectStore();
  return {
    store,
    failNextWrite: () => store.failNextWrite(),
    replaceFirstText: (text: string) => store.replaceStoredText('first', text),
  };
}

async function listProjectIds(store: ProjectStore) {
  const result = await store.initialize();
  return result.status === 'ready' && result.summaries.map(({ id }) => id);
}

describe.each([
  ['AsyncStorageProjectStore', createRealSubject],
  ['InMemoryProjectStore', createFakeSubject],
])('%s', (_, createSubject) => {
  let subject: ReturnType<typeof createSubject>;
  let store: ProjectStore;

  beforeEach(async () => {
    subject = createSubject();
    store = subject.store;
    await store.initialize();
    await store.save(first);
    await store.save(second);
  });

  it('loads what was saved last', async () => {
    await store.save(renamed);
    expect(await store.load('first')).toEqual({ status: 'loaded', document: renamed });
  });

  it('returns the summary of a saved project', async () => {
    expect(await store.save(renamed)).toMatchObject({
      summary: { name: 'Renamed', deviceCount: 1, mappedDeviceCount: 1 },
    });
  });

  it('keeps the previous document after a failed write', async () => {
    subject.failNextWrite();
    expect(await store.save(renamed)).toEqual({ status: 'failed' });
    expect(await store.load('first')).toEqual({ status: 'loaded', document: first });
  });

  it('refuses a document whose export could not be imported', async () => {
    const notes = '家'.repeat(Math.ceil(MAX_STORED_DOCUMENT_BYTES / 3));
    expect(await store.save({ ...first, project: { ...first.project, notes } })).toEqual({
      status: 'too_large',
    });
  });

  it('deletes one project', async () => {
    await store.deleteProject('first');
    expect(await listProjectIds(store)).toEqual(['second']);
  });

  it('deletes all projects', async () => {
    await store.deleteAllProjects();
    expect(await listProjectIds(store)).toEqual([]);
  });

  it('keeps the de-energized breakers across a save', async () => {
    await store.saveDeenergizedBreakerIds('first', ['b1']);
    await store.save(renamed);
    expect(await store.loadDeenergizedBreakerIds('first')).toEqual(['b1']);
  });

  describe.each([
    ['corrupt', '{"formatVersion":1,"proj'],
    ['newer_version', '{"formatVersion":2}'],
  ])('with a %s document', (reason, text) => {
    beforeEach(() => void subject.replaceFirstText(text));

    it('reports the reason', async () => {
      expect(await store.load('first')).toEqual({ status: 'unreadable', reason });
    });

    it('never overwrites its text', async () => {
      await store.load('first');
      await store.save(renamed);
      expect(await store.readRawDocument('first')).toEqual({ status: 'read', text });
    });

    it('still opens the other projects', async () => {
      expect(await store.load('second')).toMatchObject({ status: 'loaded' });
    });
  });
});
