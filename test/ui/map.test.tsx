import { screen } from '@testing-library/react-native';

import { launchProject, pressButton, pressControl } from '../support/appDriver';
import { HomeBuilder } from '../support/HomeBuilder';

const home = new HomeBuilder()
  .addFloor('Attic')
  .addRoom('Hall')
  .addBranch(1)
  .addBreaker('unlinked', { slot: 2 })
  .addDevice('Desk')
  .addDevice('Shelf')
  .build();

async function selectBothDevices() {
  await pressButton('Select');
  await pressControl('checkbox', /^Desk, /);
  await pressControl('checkbox', /^Shelf, /);
}

it('counts the devices that have no breaker', async () => {
  await launchProject(home);
  expect(screen.getByText('2 devices have no breaker yet')).toBeOnTheScreen();
});

it('assigns a circuit to the selected devices', async () => {
  await launchProject(home);
  await selectBothDevices();
  await pressButton('Set circuit');
  await pressButton(/^c1, /);
  expect(screen.getAllByRole('button', { name: /, breaker 1, Main Panel$/ })).toHaveLength(2);
});

it('moves the selected devices to a room', async () => {
  const { getStoredDocument } = await launchProject(home);
  await selectBothDevices();
  await pressButton('Move to room');
  await pressButton(/^Hall, /);
  expect(getStoredDocument().devices.map((device) => device.roomId)).toEqual(['Hall', 'Hall']);
});

it('creates the circuit when quick add picks a breaker that has none', async () => {
  await launchProject(home);
  for (const name of ['Add to Hall', /^Circuit, /, /^Breaker 2, /, 'Add Light', 'Done'])
    await pressButton(name);
  expect(screen.getByRole('button', { name: 'Light 1, breaker 2, Main Panel' })).toBeOnTheScreen();
});

it('reorders floors', async () => {
  const { getStoredDocument } = await launchProject(home);
  for (const name of ['Reorder floors', 'Move Attic up']) await pressButton(name);
  expect(getStoredDocument().floors).toMatchObject([
    { name: 'Attic', order: 0 },
    { name: 'Main floor', order: 1 },
  ]);
});
