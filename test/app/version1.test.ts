import { importFile } from '../../src/app/importThunks';
import { openProject } from '../../src/app/projectThunks';
import { selectDeenergizedBreakerIds, selectDocument } from '../../src/app/selectors';
import type { ProjectDocument } from '../../src/domain/model/document';
import { AsyncStorageSettingsStore } from '../../src/storage/AsyncStorageSettingsStore';
import { createPickedFile } from '../fakes/createFakeServices';
import { FakeStorageBackend } from '../fakes/FakeStorageBackend';
import { readFixture } from '../support/fixtures';
import { normalizeIds } from '../support/normalizeIds';
import { startStore } from '../support/startStore';
import { readAllDocuments } from '../support/storedBackend';

// Every release must open these fixtures. Never regenerate them; add a directory for a new version.

const storedValues: Record<string, string> = JSON.parse(readFixture('version1/storage.json'));
const expectedDocument = JSON.parse(storedValues['busbar/project/v1-1/1/0']!);
delete expectedDocument.formatVersion;

const createBackend = () => new FakeStorageBackend(new Map(Object.entries(storedValues)));

async function openStoredProject() {
  const store = await startStore(createBackend());
  await store.dispatch(openProject('v1-1'));
  return store.getState();
}

it('opens a stored version 1 project whole', async () => {
  expect(selectDocument(await openStoredProject())).toMatchObject(expectedDocument);
});

it('reads its list of de-energized breakers', async () => {
  expect(selectDeenergizedBreakerIds(await openStoredProject())).toEqual([expectedDocument.breakers[2].id]);
});

it('reads version 1 settings', async () => {
  expect(await new AsyncStorageSettingsStore(createBackend()).load()).toMatchObject({
    unitsLabel: 'amps',
    defaultSlotCount: 42,
    paperSize: 'a4',
  });
});

it.each(['home.bbproj.json', 'all.bbbackup.json'])(
  'imports the version 1 file %s whole',
  async (fileName) => {
    const backend = new FakeStorageBackend();
    await (
      await startStore(backend)
    ).dispatch(importFile(createPickedFile(fileName, readFixture(`version1/${fileName}`))));
    const documents = (await readAllDocuments(backend)) as ProjectDocument[];
    expect(documents.map(normalizeIds)).toMatchObject([normalizeIds(expectedDocument)]);
  },
);
