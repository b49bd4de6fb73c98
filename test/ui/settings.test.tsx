import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { enterText, launchApp, pressButton, restartApp } from '../support/appDriver';
import { HomeBuilder } from '../support/HomeBuilder';

async function launchSettings() {
  const services = await launchApp(createFakeServices([new HomeBuilder().build()]));
  await pressButton('Settings');
  return services;
}

async function saveSlotCount(text: string) {
  await pressButton(/^Default slot count/);
  await enterText('Default slot count', text);
  await pressButton('Save');
}

it('keeps a setting after a restart', async () => {
  const services = await launchSettings();
  await saveSlotCount('42');
  await restartApp(services);
  await pressButton('Settings');
  expect(screen.getByRole('button', { name: 'Default slot count, 42' })).toBeOnTheScreen();
});

it('rejects an odd slot count', async () => {
  await launchSettings();
  await saveSlotCount('7');
  expect(screen.getByText('Enter an even number from 2 to 84')).toBeOnTheScreen();
});

it('shares one dated backup file', async () => {
  const { sharedFiles } = await launchSettings();
  await pressButton('Back up all projects');
  expect(sharedFiles).toMatchObject([
    { name: expect.stringMatching(/^Busbar backup 2027-01-1\d\.bbbackup\.json$/) },
  ]);
});

it('deletes all projects and cached exports after confirmation', async () => {
  const { projectStore, cachedFiles } = await launchSettings();
  await pressButton('Back up all projects');
  await pressButton('Delete all data');
  await pressButton('Delete everything');
  expect([projectStore.listDocuments(), cachedFiles.size]).toEqual([[], 0]);
});
