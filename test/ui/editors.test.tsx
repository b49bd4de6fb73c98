import { act, fireEvent, screen } from '@testing-library/react-native';

import { enterText, flushUpdates, launchProject, pressButton, pressControl } from '../support/appDriver';
import { getByName } from '../support/fixtures';
import { HomeBuilder } from '../support/HomeBuilder';
import { openEntityList } from '../support/homeDriver';

const home = new HomeBuilder()
  .addBranch(1)
  .addBranch(2)
  .addDevice('Desk', { circuitId: 'c1' })
  .addDevice('Shelf', { circuitId: 'c1' })
  .addConnection('Desk', 'Shelf')
  .build();

async function launchDeskEditor() {
  const app = await launchProject(home);
  await pressButton(/^Desk, /);
  return app;
}

it('keeps the input and the stored document when a save fails', async () => {
  const { services, getStoredDocument } = await launchDeskEditor();
  await enterText('Name', 'Bench');
  services.projectStore.failNextWrite();
  await pressButton('Save');
  expect(screen.getByText('Could not save; changes kept in form')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bench');
  expect(getStoredDocument()).toEqual(home);
});

it('writes once for a double tap on Save', async () => {
  const { services } = await launchDeskEditor();
  const saveButton = screen.getByRole('button', { name: 'Save' });
  act(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await flushUpdates();
  expect(services.projectStore.writeCount).toBe(1);
});

it('shows an error beside an invalid field', async () => {
  await launchDeskEditor();
  await enterText('Name', '  ');
  await pressButton('Save');
  expect(screen.getByText('Enter a name')).toBeOnTheScreen();
});

it('asks before discarding input', async () => {
  await launchDeskEditor();
  await enterText('Name', 'Bench');
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bench');
});

it('leaves the editor after Discard', async () => {
  await launchDeskEditor();
  await enterText('Name', 'Bench');
  await pressButton('Back');
  await pressButton('Discard');
  expect(screen.getByRole('tab', { name: 'Map' })).toBeOnTheScreen();
});

it('closes a dialog with the Android back button', async () => {
  const { services } = await launchDeskEditor();
  await pressButton(/^Circuit, /);
  act(() => services.pressBackButton());
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

it('moves the fed devices with a device that changes circuit', async () => {
  const { getStoredDocument } = await launchDeskEditor();
  await pressButton(/^Circuit, /);
  await pressButton(/^c2, /);
  await pressButton('Save');
  await pressButton(/^Also move the 1 item/);
  expect(getStoredDocument().devices.map((device) => device.circuitId)).toEqual(['c2', 'c2']);
});

it('picks a circuit that was created from the picker', async () => {
  await launchDeskEditor();
  await pressButton(/^Circuit, /);
  await pressButton('New circuit…');
  await enterText('Name', 'Study');
  await pressButton('Save');
  expect(screen.getByRole('button', { name: 'Circuit, Study' })).toBeOnTheScreen();
});

it('offers to record an additional circuit on the other devices in the box', async () => {
  const { getStoredDocument } = await launchDeskEditor();
  await pressButton(/^Other circuits in the box/);
  await pressControl('checkbox', /^c2, /);
  await pressButton('Done');
  await pressButton('Save');
  await pressButton('Choose devices');
  await pressControl('checkbox', /^Shelf, /);
  await pressButton('Done');
  expect(getByName(getStoredDocument().devices, 'Shelf').additionalCircuitIds).toEqual(['c2']);
});

it('does not revert a change made on a screen above the editor', async () => {
  const { getStoredDocument } = await launchDeskEditor();
  await enterText('Notes', 'Under the window');
  await pressButton('Trace');
  await pressButton(/^Desk, /);
  await enterText('Name', 'Bench');
  for (const name of ['Save', 'Back', 'Save']) await pressButton(name);
  expect(getStoredDocument().devices[0]).toMatchObject({ name: 'Bench', notes: 'Under the window' });
});

it('enters a typical wattage with one tap', async () => {
  const { getStoredDocument } = await launchDeskEditor();
  for (const name of ['More details', 'Kettle 1,500 W', 'Save']) await pressButton(name);
  expect(getStoredDocument().devices[0]!.loadWatts).toBe(1500);
});

it('reassigns and deletes in one write', async () => {
  const { services, getStoredDocument } = await launchProject(home);
  await openEntityList('Circuits');
  for (const name of [/^c1, /, 'Delete circuit', 'Reassign all…', /^c2, /, 'Delete']) await pressButton(name);
  expect(getStoredDocument()).toMatchObject({
    circuits: [{ id: 'c2' }],
    devices: [{ circuitId: 'c2' }, { circuitId: 'c2' }],
  });
  expect(services.projectStore.writeCount).toBe(1);
});

it('undoes a delete from its toast', async () => {
  const { getStoredDocument } = await launchProject(home);
  for (const name of [/^Shelf, /, 'Delete device', 'Delete', 'Undo']) await pressButton(name);
  expect(getStoredDocument()).toMatchObject({ devices: home.devices, connections: home.connections });
});

it('derives the kind of a new room from its name', async () => {
  const { getStoredDocument } = await launchProject(home);
  for (const name of ['Add room to Main floor', 'Name it Bathroom', 'Save']) await pressButton(name);
  expect(getByName(getStoredDocument().rooms, 'Bathroom').category).toBe('bathroom');
});

it('adds a junction box from its list', async () => {
  const { getStoredDocument } = await launchProject(home);
  await openEntityList('Junction boxes');
  for (const name of ['Add junction box', /^Room, /, /^Kitchen, /, 'Save']) await pressButton(name);
  expect(getStoredDocument().junctionBoxes).toMatchObject([{ name: 'Junction box 1', roomId: 'Kitchen' }]);
});
