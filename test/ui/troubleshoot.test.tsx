import { screen } from '@testing-library/react-native';

import { createEmptyEntities } from '../../src/domain/model/document';
import { acknowledgeSafety } from '../../src/domain/troubleshooting/sessionEdits';
import { enterText, launchProject, openTab, pressButton, pressControl } from '../support/appDriver';
import { createChainHome, SESSION_ID, SessionDriver } from '../support/SessionDriver';
import { getEditedDocument } from '../support/testContext';

function createOpenSession(targetId = 'Target') {
  const { document } = SessionDriver.start(createChainHome().addDevice('Loose'), 'device_dead', targetId);
  return getEditedDocument(document, acknowledgeSafety(SESSION_ID));
}

async function openSession(document = createOpenSession()) {
  const app = await launchProject(document);
  await openTab('Troubleshoot');
  await pressButton(/, Today, Open$/);
  return { ...app, getStoredSession: () => new SessionDriver(app.getStoredDocument()) };
}

it('builds the steps of a room from the devices that stay checked', async () => {
  const { getStoredDocument } = await launchProject(createChainHome().build());
  await openTab('Troubleshoot');

  await pressButton('Whole room dead');
  await pressButton(/^Kitchen, Room/);
  await pressControl('checkbox', /^Target,/);
  await pressControl('checkbox', /^B,/);
  await pressButton('Done');

  expect(new SessionDriver(getStoredDocument()).listNumberedItemIds()).toEqual([
    'GFCI',
    'c14',
    'b14',
    'Main Panel',
  ]);
});

it('leads to the panel step when several circuits are dead', async () => {
  const home = createChainHome().addBranch(2).addDevice('Lamp', { circuitId: 'c2' });
  const { document } = SessionDriver.start(home, 'room_dead', 'Kitchen');
  await openSession(getEditedDocument(document, acknowledgeSafety(SESSION_ID)));

  await pressButton(/^2 circuits are affected/);

  expect(screen.getByText('Step 8 of 8')).toBeOnTheScreen();
});

it('starts from a device without asking for it again', async () => {
  const { getStoredDocument } = await launchProject(createChainHome().build());

  await pressButton(/^Target,/);
  await pressButton('Troubleshoot');
  await pressButton('Flickering');

  expect(getStoredDocument().troubleshootSessions).toMatchObject([
    { symptom: 'flickering', targetId: 'Target' },
  ]);
});

it('shows no step before the safety notice is acknowledged', async () => {
  await openSession(SessionDriver.start(createChainHome(), 'device_dead', 'Target').document);

  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Step 1/ })).toBeNull();
});

it('stops the session for a hazard reported from a step', async () => {
  const { getStoredDocument } = await openSession();

  await pressButton(/Stop now$/);
  await pressButton('The panel is hot, buzzing or wet');
  await pressButton('Stop and save this');

  expect(screen.getByText('Do not touch the panel')).toBeOnTheScreen();
  expect(getStoredDocument().troubleshootSessions).toMatchObject([
    { status: 'abandoned', hazard: 'panel_damage' },
  ]);
});

it('asks the safety questions again when a stopped session is continued', async () => {
  await openSession();
  await pressButton(/Stop now$/);
  await pressButton(/^A burning smell/);
  await pressButton('Stop and save this');

  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});

it('records "No power here either" without marking the step', async () => {
  const { getStoredSession } = await openSession();

  await pressButton(/^Step 1,/);
  await pressControl('radio', 'No power here either');

  expect(getStoredSession().getStep('B')).toMatchObject({
    powerObservation: 'deenergized',
    result: 'pending',
  });
});

it('opens the next step after "Still not working"', async () => {
  await openSession();
  await pressButton(/^Step 3,/);
  await pressButton('Fail');

  await pressButton('Still not working');

  expect(screen.getByText('Step 4 of 6')).toBeOnTheScreen();
});

it('saves a typed note when the user leaves', async () => {
  const { getStoredSession } = await openSession();

  await enterText('Note', 'Lamp stays dark');
  await pressButton('Back');

  expect(getStoredSession().getStep('Target').note).toBe('Lamp stays dark');
  expect(screen.getByText('What is wrong?')).toBeOnTheScreen();
});

it('keeps the note and the step open when the save fails', async () => {
  const { services } = await openSession();
  await enterText('Note', 'Lamp stays dark');
  services.projectStore.failNextWrite();

  await pressButton('Pass');

  expect(screen.getByText('Could not save; changes kept in form')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Lamp stays dark');
});

it('shares a PDF that includes the note being typed', async () => {
  const { services } = await openSession();
  await enterText('Note', 'Lamp stays dark');

  await pressButton('Share as PDF');

  expect(services.sharedFiles).toMatchObject([
    { name: 'Test home - Troubleshooting 2027-01-11.pdf', text: expect.stringContaining('Lamp stays dark') },
  ]);
});

it('reopens a session whose items were all deleted', async () => {
  await openSession({ ...createOpenSession(), ...createEmptyEntities() });

  await pressButton(/^Step 5, Check breaker 14 'Kitchen counter'/);

  expect(screen.getByText('It has since been deleted from this project.')).toBeOnTheScreen();
});

it('opens the editor of a device that has no circuit', async () => {
  await openSession(createOpenSession('Loose'));

  await pressButton('Link a circuit');

  expect(screen.getByDisplayValue('Loose')).toBeOnTheScreen();
});

it('deletes an abandoned session after confirmation', async () => {
  const { getStoredDocument } = await openSession();
  await pressButton('Abandon session');

  await pressButton('Delete session');
  await pressButton('Delete');

  expect(getStoredDocument().troubleshootSessions).toEqual([]);
});
