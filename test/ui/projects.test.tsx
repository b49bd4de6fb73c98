import { screen } from '@testing-library/react-native';

import { serializeBackupFile } from '../../src/formats/projectFile/backupFile';
import { serializeProjectFile } from '../../src/formats/projectFile/exportProjectFile';
import { createFakeServices } from '../fakes/createFakeServices';
import { enterText, launchApp, openProject, pressButton } from '../support/appDriver';
import { HomeBuilder } from '../support/HomeBuilder';
import { importFileContent } from '../support/homeDriver';
import { CURRENT_TIME } from '../support/testContext';

const createHome = (name: string) => new HomeBuilder({ id: name, name }).build();
const launchTwoProjects = () => launchApp(createFakeServices(['Cabin', 'Duplex'].map(createHome)));

it('adds the sample home only when asked', async () => {
  const { projectStore } = await launchApp(createFakeServices());
  expect(projectStore.listDocuments()).toEqual([]);
  await pressButton('Look around a sample home');
  expect(screen.getByRole('button', { name: 'Island, breaker 14, Main Panel' })).toBeOnTheScreen();
});

it('filters the list by name', async () => {
  await launchTwoProjects();
  await enterText('Search homes', 'dup');
  expect(screen.getAllByText(/^(Cabin|Duplex)$/).map((text) => text.props.children)).toEqual(['Duplex']);
});

it('deletes a project after confirmation', async () => {
  const { projectStore } = await launchTwoProjects();
  await pressButton('Options for Cabin');
  await pressButton('Delete project');
  await pressButton('Delete');
  expect(projectStore.listDocuments()).toEqual([createHome('Duplex')]);
});

it('exports an unreadable project as it is', async () => {
  const services = await launchTwoProjects();
  services.projectStore.replaceStoredText('Cabin', '{"damaged');
  await openProject('Cabin');
  await pressButton('Export as it is');
  expect(services.sharedFiles).toMatchObject([{ name: 'Cabin.bbproj.json', text: '{"damaged' }]);
});

it('offers a retry when storage cannot be read', async () => {
  const services = createFakeServices([createHome('Cabin')]);
  jest.spyOn(services.projectStore, 'initialize').mockResolvedValueOnce({ status: 'failed' } as never);
  await launchApp(services);
  await pressButton('Try again');
  expect(screen.getByText('Cabin')).toBeOnTheScreen();
});

it('refuses a malformed file and writes nothing', async () => {
  const services = await launchTwoProjects();
  await importFileContent(services, 'home.bbproj.json', '{"formatVersion":');
  expect(screen.getByText(/not valid JSON/)).toBeOnTheScreen();
  expect(services.projectStore.writeCount).toBe(0);
});

it('says which projects arrived when a restore fails part-way', async () => {
  const services = await launchApp(createFakeServices());
  const projectTexts = ['Cabin', 'Duplex'].map((name) =>
    serializeProjectFile(createHome(name), CURRENT_TIME),
  );
  services.projectStore.failNextWrite(1);
  await importFileContent(services, 'backup.json', serializeBackupFile(projectTexts, CURRENT_TIME));
  expect(screen.getByText('Restored 1 of 2 projects')).toBeOnTheScreen();
  expect(screen.getByText(/Not restored:\s• ‘Duplex’.*Restored:\s• Cabin/s)).toBeOnTheScreen();
});
