import { screen } from '@testing-library/react-native';

import { pickEntities } from '../../../src/domain/model/document';
import { openProject, pressButton, restartApp } from '../../support/appDriver';
import { getByName } from '../../support/fixtures';
import { HomeBuilder } from '../../support/HomeBuilder';
import { launchPanel } from '../../support/panelDriver';
import { CURRENT_TIME } from '../../support/testContext';
import {
  openFindCircuits,
  openFirstBreaker,
  pressDevice,
  SAFETY_CONFIRMATION,
  turnOffFirstBreaker,
} from './findCircuitsDriver';

const TESTED_ON_FIRST_CIRCUIT = { circuitId: 'c1', circuitVerifiedAt: CURRENT_TIME.toISOString() };

function createHome() {
  return new HomeBuilder()
    .addBranch(1)
    .addBranch(2)
    .addDevice('Island')
    .addDevice('Pendant')
    .addDevice('Stove', { circuitId: 'c2' });
}

it('records only the devices that came back, and moves on to the next breaker', async () => {
  const { getStoredDocument } = await turnOffFirstBreaker(createHome().build());
  await pressDevice('Island');
  await pressDevice('Pendant');
  await pressButton('1 is back on · 2 found');
  await pressDevice('Pendant');
  await pressButton('Record 1 of 2');

  expect(getStoredDocument().devices.slice(0, 2)).toMatchObject([
    TESTED_ON_FIRST_CIRCUIT,
    { circuitId: null, additionalCircuitIds: [], circuitVerifiedAt: null },
  ]);
  expect(screen.getByRole('button', { name: 'They work · Test 2' })).toBeOnTheScreen();
});

it('adds and marks a new device with one tap', async () => {
  const { getStoredDocument } = await turnOffFirstBreaker(createHome().build());
  await pressButton('Add outlet in Kitchen');
  await pressButton('1 is back on · 1 found');
  await pressButton('It came back');

  expect(getByName(getStoredDocument().devices, 'Outlet 1')).toMatchObject(TESTED_ON_FIRST_CIRCUIT);
});

it('asks about a device that is recorded on another breaker', async () => {
  const { getStoredDocument } = await turnOffFirstBreaker(createHome().build());
  await pressDevice('Stove');
  await pressButton(/^Move it to breaker 1/);
  await pressButton('1 is back on · 1 found');
  await pressButton('It came back');

  expect(getByName(getStoredDocument().devices, 'Stove')).toMatchObject(TESTED_ON_FIRST_CIRCUIT);
});

it('changes no record when the round is skipped', async () => {
  const home = createHome().build();
  const { getStoredDocument } = await turnOffFirstBreaker(home);
  await pressDevice('Island');
  await pressButton('Skip');
  await pressButton('1 is back on');

  expect(pickEntities(getStoredDocument())).toEqual(pickEntities(home));
});

it('undoes a tap and still lists the breaker as off', async () => {
  await turnOffFirstBreaker(createHome().build());
  await pressDevice('Island');
  await pressButton('Undo last tap');

  expect(screen.getByRole('checkbox', { name: /^Island/ })).not.toBeChecked();
  expect(screen.getByRole('button', { name: 'Off now: breaker 1' })).toBeOnTheScreen();
});

it('turns a recorded round back into an unfinished test on undo', async () => {
  const { getStoredDocument } = await turnOffFirstBreaker(createHome().build());
  await pressDevice('Island');
  await pressButton('1 is back on · 1 found');
  await pressButton('It came back');
  await pressButton('Undo last change');

  expect(getStoredDocument().devices[0]).toMatchObject({ circuitId: null, circuitVerifiedAt: null });
  expect(screen.getByText('Unfinished test of breaker 1')).toBeOnTheScreen();
});

it('leads from a feeder into its panel', async () => {
  const home = createHome().addBranch(3).addPanel('Garage', { fedFromBreakerId: 'b3' });
  await openFirstBreaker(home.addBreaker('g1', { panelId: 'Garage', slot: 1 }).build());
  await pressButton('Choose another breaker');
  await pressButton(/^Breaker 3/);
  await pressButton('Test Garage');

  expect(screen.getByRole('button', { name: 'They work · Test G1' })).toBeOnTheScreen();
});

it('resumes with its taps from the banner after a restart', async () => {
  const { services } = await turnOffFirstBreaker(createHome().build());
  await pressDevice('Island');
  await restartApp(services);
  await openProject('Test home');
  await pressButton('Still off: breaker 1, Turn back on');
  await pressButton(/Keep testing$/);

  expect(screen.getByRole('checkbox', { name: /^Island/ })).toBeChecked();
});

it('does not ask to turn a breaker off when the list of what is off cannot be saved', async () => {
  const { services } = await openFirstBreaker(createHome().build());
  services.projectStore.failNextWrite();
  await pressButton(/^They work/);

  expect(screen.queryByText('Turn off breaker 1')).toBeNull();
  expect(screen.getByText('Could not save. Turn nothing off, and try again.')).toBeOnTheScreen();
});

it('leads from Back to the list of what to turn back on', async () => {
  const { getStoredDeenergizedIds } = await turnOffFirstBreaker(createHome().build());
  await pressButton('Back');
  expect(await getStoredDeenergizedIds()).toEqual(['b1']);

  await pressButton('It is back on');
  expect(await getStoredDeenergizedIds()).toEqual([]);
});

it('starts nothing until a critical load without a breaker may lose power', async () => {
  await openFindCircuits(createHome().addDevice('Oxygen', { isCriticalLoad: true }).build());
  await pressButton('One breaker at a time');
  expect(screen.getByRole('button', { name: SAFETY_CONFIRMATION })).toBeDisabled();

  await pressDevice('Oxygen');
  expect(screen.getByRole('button', { name: SAFETY_CONFIRMATION })).toBeEnabled();
});

it('warns before the breaker of a critical load is turned off', async () => {
  const home = createHome().addDevice('Pump', { circuitId: 'c1', isCriticalLoad: true }).build();
  const { getStoredDeenergizedIds } = await turnOffFirstBreaker(home);

  expect(screen.getByText('Cut the power to Pump?')).toBeOnTheScreen();
  expect(await getStoredDeenergizedIds()).toEqual([]);
});

it('offers no breaker rounds on a Federal Pacific panel', async () => {
  await openFindCircuits(
    new HomeBuilder({}, { manufacturer: 'FPE' }).addBranch(1).addDevice('Island').build(),
  );

  expect(screen.getByRole('button', { name: 'One breaker at a time' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Which breaker is this outlet on?' })).toBeDisabled();
});

it('keeps the screen awake until it is left', async () => {
  const { services } = await openFindCircuits(createHome().build());
  expect(services.keepScreenAwake).toHaveBeenCalledTimes(1);
  expect(services.releaseKeepAwake).not.toHaveBeenCalled();

  await pressButton('Back');
  expect(services.releaseKeepAwake).toHaveBeenCalledTimes(1);
});

it('connects what lost power with a GFCI to its load side', async () => {
  const home = createHome().addDevice('Vanity', { type: 'gfci_outlet', circuitId: 'c1' }).build();
  const { getStoredDocument } = await openFindCircuits(home);
  await pressButton('What does this GFCI protect?');
  await pressButton(/^Vanity, /);
  await pressButton(SAFETY_CONFIRMATION);
  await pressButton(/^They work/);
  await pressDevice('Island');
  await pressButton('It is reset · 1 found');
  await pressButton('It came back');

  expect(getStoredDocument().connections).toMatchObject([
    { fromId: 'Vanity', toId: 'Island', sourceTerminal: 'load' },
  ]);
});

it('starts at the breaker whose editor opened it', async () => {
  await launchPanel(createHome().build());
  await pressButton(/^Breaker 2, /);
  await pressButton('Find what is on this breaker');
  await pressButton(SAFETY_CONFIRMATION);

  expect(screen.getByRole('button', { name: 'They work · Test 2' })).toBeOnTheScreen();
});
