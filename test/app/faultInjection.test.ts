import { commitEdit } from '../../src/app/editThunks';
import { importFile } from '../../src/app/importThunks';
import { createProject, deleteAllData, deleteProject, openProject } from '../../src/app/projectThunks';
import { selectProjectSummaries } from '../../src/app/selectors';
import type { AppStore } from '../../src/app/store';
import { updateProject } from '../../src/domain/edits/homeEdits';
import type { ProjectDocument } from '../../src/domain/model/document';
import { serializeBackupFile } from '../../src/formats/projectFile/backupFile';
import { serializeProjectFile } from '../../src/formats/projectFile/exportProjectFile';
import { MAX_CHUNK_LENGTH } from '../../src/storage/documentChunks';
import { createPickedFile } from '../fakes/createFakeServices';
import type { Fault } from '../fakes/FakeStorageBackend';
import { HomeBuilder } from '../support/HomeBuilder';
import { startStore } from '../support/startStore';
import { createStoredBackend, readAllDocuments } from '../support/storedBackend';
import { CURRENT_TIME } from '../support/testContext';

const TWO_CHUNK_NOTES = 'n'.repeat(MAX_CHUNK_LENGTH);
const createHome = (name: string) => new HomeBuilder({ id: name, name, notes: TWO_CHUNK_NOTES }).build();
const serializeHome = (name: string) => serializeProjectFile(createHome(name), CURRENT_TIME);

interface Operation {
  /** Resolves to the project names that the user was told exist. */
  readonly run: (store: AppStore) => Promise<string[]>;
  readonly allowedOutcomes: string[][];
}

const OLD_NAMES = ['A', 'B'];

function defineOperation(run: (store: AppStore) => Promise<boolean>, newNames: string[]): Operation {
  return {
    run: async (store) => ((await run(store)) ? newNames : OLD_NAMES),
    allowedOutcomes: [OLD_NAMES, newNames],
  };
}

const OPERATIONS: Record<string, Operation> = {
  create: defineOperation(
    async ({ dispatch }) => (await dispatch(createProject(createHome('C')))).status === 'saved',
    ['A', 'B', 'C'],
  ),
  edit: defineOperation(
    async ({ dispatch }) =>
      (await dispatch(commitEdit(updateProject({ name: 'A2' }), 'Renamed'))).status === 'saved',
    ['A2', 'B'],
  ),
  delete: defineOperation(
    async ({ dispatch }) => (await dispatch(deleteProject('A'))).status === 'saved',
    ['B'],
  ),
  'delete-all': defineOperation(async ({ dispatch }) => (await dispatch(deleteAllData())) !== 'failed', []),
  import: defineOperation(
    async ({ dispatch }) =>
      (await dispatch(importFile(createPickedFile('c.json', serializeHome('C'))))).status === 'imported',
    ['A', 'B', 'C'],
  ),
  restore: {
    async run({ dispatch }) {
      const report = await dispatch(
        importFile(
          createPickedFile('backup.json', serializeBackupFile(['C', 'D'].map(serializeHome), CURRENT_TIME)),
        ),
      );
      return [
        ...OLD_NAMES,
        ...(report.status === 'restored' ? report.importedProjects.map(({ summary }) => summary.name) : []),
      ];
    },
    allowedOutcomes: [[], ['C'], ['D'], ['C', 'D']].map((names) => [...OLD_NAMES, ...names]),
  },
};

async function runOperation(operation: Operation, fault?: Fault) {
  const backend = await createStoredBackend(OLD_NAMES.map(createHome));
  const store = await startStore(backend);
  await store.dispatch(openProject('A'));
  if (fault) backend.injectFault(fault);
  const reportedNames = await operation.run(store);
  const documents = (await readAllDocuments(backend)) as ProjectDocument[];
  return {
    writeCount: backend.writeCount,
    reportedNames,
    displayedNames: selectProjectSummaries(store.getState())
      .map(({ name }) => name)
      .sort(),
    storedNames: documents
      .map(({ project }) => (project?.notes === TWO_CHUNK_NOTES ? project.name : 'damaged'))
      .sort(),
  };
}

describe.each(Object.entries(OPERATIONS))('%s', (_, operation) => {
  it.each(['fail', 'crash'] as const)(
    'is atomic and reported truthfully after a %s at any write',
    async (kind) => {
      const { writeCount, storedNames: completeNames } = await runOperation(operation);
      expect(completeNames).toEqual(operation.allowedOutcomes.at(-1));
      for (let writeIndex = 0; writeIndex < writeCount; writeIndex += 1) {
        const { storedNames, reportedNames, displayedNames } = await runOperation(operation, {
          kind,
          writeIndex,
        });
        expect(operation.allowedOutcomes).toContainEqual(storedNames);
        expect({ writeIndex, reportedNames, displayedNames }).toEqual({
          writeIndex,
          reportedNames: storedNames,
          displayedNames: storedNames,
        });
      }
    },
  );
});
