import { loadStorage } from '../../src/app/projectThunks';
import { createAppStore } from '../../src/app/store';
import { AsyncStorageProjectStore } from '../../src/storage/AsyncStorageProjectStore';
import { createFakeServices } from '../fakes/createFakeServices';
import type { FakeStorageBackend } from '../fakes/FakeStorageBackend';

/** Returns a started Redux store that uses the real project store on `backend`. */
export async function startStore(backend: FakeStorageBackend) {
  const store = createAppStore({
    ...createFakeServices(),
    projectStore: new AsyncStorageProjectStore(backend),
  });
  await store.dispatch(loadStorage());
  return store;
}
