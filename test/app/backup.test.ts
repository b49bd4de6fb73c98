import { generateHome } from '../../dev/generateHome';
import { serializeAllProjects } from '../../src/app/exportThunks';
import { importFile } from '../../src/app/importThunks';
import type { ProjectDocument } from '../../src/domain/model/document';
import { BYTES_PER_MEGABYTE } from '../../src/domain/model/limits';
import { MAX_BACKUP_FILE_BYTES } from '../../src/formats/projectFile/backupFile';
import { createPickedFile } from '../fakes/createFakeServices';
import { FakeStorageBackend } from '../fakes/FakeStorageBackend';
import { HomeBuilder } from '../support/HomeBuilder';
import { normalizeIds } from '../support/normalizeIds';
import { startStore } from '../support/startStore';
import { createStoredBackend, readAllDocuments } from '../support/storedBackend';

async function createBackup(backend: FakeStorageBackend) {
  return (await startStore(backend)).dispatch(serializeAllProjects());
}

async function restoreBackup(source: FakeStorageBackend, destination: FakeStorageBackend) {
  const backup = await createBackup(source);
  const file = createPickedFile('backup.json', backup.status === 'serialized' ? backup.text : '');
  await (await startStore(destination)).dispatch(importFile(file));
  return (await readAllDocuments(destination)) as ProjectDocument[];
}

it('restores 200 usual homes with equal contents', async () => {
  const homes = Array.from({ length: 200 }, (_, seed) => generateHome(1, seed));
  const restoredHomes = await restoreBackup(await createStoredBackend(homes), new FakeStorageBackend());
  expect(restoredHomes).toHaveLength(200);
  homes.forEach((home, homeIndex) =>
    expect(normalizeIds(restoredHomes[homeIndex]!)).toEqual(normalizeIds(home)),
  );
});

it('adds a copy beside an existing project', async () => {
  const home = new HomeBuilder().build();
  const backend = await createStoredBackend([home]);
  expect(await restoreBackup(backend, backend)).toEqual([
    home,
    expect.objectContaining({ rooms: [expect.objectContaining({ name: 'Kitchen' })] }),
  ]);
});

it('names a project that cannot be read', async () => {
  const backend = await createStoredBackend([new HomeBuilder({ name: 'Damaged' }).build()]);
  backend.values.set('busbar/project/project/1/0', '{');
  expect(await createBackup(backend)).toMatchObject({ projectCount: 0, skippedNames: ['Damaged'] });
});

it('writes no backup that it would refuse', async () => {
  const notes = '家'.repeat(15 * BYTES_PER_MEGABYTE);
  const backend = await createStoredBackend(
    ['A', 'B', 'C'].map((id) => new HomeBuilder({ id, notes }).build()),
  );
  expect((await createBackup(backend)).status).toBe('too_large');
});

it('refuses a file past the limit without reading it', async () => {
  const file = { name: 'backup.json', byteCount: MAX_BACKUP_FILE_BYTES + 1, readBytes: jest.fn() };
  const result = await (await startStore(new FakeStorageBackend())).dispatch(importFile(file));
  expect(result).toEqual({ status: 'rejected', error: { code: 'file_too_large' } });
  expect(file.readBytes).not.toHaveBeenCalled();
});
