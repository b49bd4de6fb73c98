import { screen } from '@testing-library/react-native';

import { generateHome } from '../../dev/generateHome';
import { COLLECTION_NAMES, type ProjectDocument } from '../../src/domain/model/document';
import { createPickedFile } from '../fakes/createFakeServices';
import { launchProject, openTab, pressButton } from '../support/appDriver';

function countRecordsByCollection(document: ProjectDocument) {
  return Object.fromEntries(COLLECTION_NAMES.map((name) => [name, document[name].length]));
}

function listIds(document: ProjectDocument) {
  return [document.project.id, ...COLLECTION_NAMES.flatMap((name) => document[name].map(({ id }) => id))];
}

it('imports an exported project file as a new project with equal counts and new IDs', async () => {
  const original = generateHome(1, 3);
  const { services } = await launchProject(original);
  await openTab('Export');
  await pressButton(/^Export project file/);
  const { name, text } = services.sharedFiles[0]!;
  services.filePicker.pickFile.mockResolvedValueOnce(createPickedFile(name, text));

  await pressButton('Back');
  await pressButton('Import file');

  const imported = services.projectStore
    .listDocuments()
    .find(({ project }) => project.id !== original.project.id)!;
  const originalIds = new Set(listIds(original));
  expect(name).toBe(`${original.project.name}.bbproj.json`);
  expect(screen.getAllByRole('button', { name: /, Edited / })).toHaveLength(2);
  expect(countRecordsByCollection(imported)).toEqual(countRecordsByCollection(original));
  expect(listIds(imported).filter((id) => originalIds.has(id))).toEqual([]);
});
