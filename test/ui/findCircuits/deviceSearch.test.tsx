import { screen } from '@testing-library/react-native';

import { launchProject, pressButton } from '../../support/appDriver';
import { HomeBuilder } from '../../support/HomeBuilder';
import { CURRENT_TIME } from '../../support/testContext';
import { openFindCircuits, SAFETY_CONFIRMATION } from './findCircuitsDriver';

function createHome() {
  return new HomeBuilder().addBranch(1).addBranch(2).addBranch(3).addBranch(4).addDevice('Island');
}

async function startSearch(home = createHome()) {
  const app = await openFindCircuits(home.build());
  await pressButton('Which breaker is this outlet on?');
  await pressButton(/^Island, /);
  await pressButton(SAFETY_CONFIRMATION);
  await pressButton('It has power');
  return app;
}

/** Answers that breakers 1 and 2 cut the power and that breaker 1 alone does not. */
async function reachConfirmationOfSecondBreaker() {
  const app = await startSearch();
  await pressButton('No power');
  await pressButton('It is back on');
  await pressButton('Has power');
  await pressButton('It is back on');
  return app;
}

it('records the breaker that the confirmation shows', async () => {
  const { getStoredDocument } = await reachConfirmationOfSecondBreaker();
  await pressButton('No power');
  await pressButton('It came back');

  expect(screen.getByText('Island is on breaker 2')).toBeOnTheScreen();
  expect(getStoredDocument().devices).toMatchObject([
    { circuitId: 'c2', circuitVerifiedAt: CURRENT_TIME.toISOString() },
  ]);
});

it('records nothing when the confirmation fails', async () => {
  const { getStoredDocument } = await reachConfirmationOfSecondBreaker();
  await pressButton('Has power');
  await pressButton('It is back on');

  expect(screen.getByText('The last check did not confirm it')).toBeOnTheScreen();
  expect(getStoredDocument().devices).toMatchObject([{ circuitId: null }]);
});

it('records nothing when the power does not come back', async () => {
  const { getStoredDocument } = await reachConfirmationOfSecondBreaker();
  await pressButton('No power');
  await pressButton('Still dead');

  expect(getStoredDocument().devices).toMatchObject([{ circuitId: null, circuitVerifiedAt: null }]);
});

it('lists a breaker as off until the user says that it is back on', async () => {
  const { getStoredDeenergizedIds } = await startSearch();
  await pressButton('No power');
  expect(await getStoredDeenergizedIds()).toEqual(['b1', 'b2']);

  await pressButton('It is back on');
  expect(await getStoredDeenergizedIds()).toEqual(['b1']);
});

it('turns the breakers of a round off again when its answer is undone', async () => {
  const { getStoredDeenergizedIds } = await startSearch();
  await pressButton('No power');
  await pressButton('It is back on');
  await pressButton('Undo last answer');

  expect(screen.getByText('Turn off these 2 breakers')).toBeOnTheScreen();
  expect(await getStoredDeenergizedIds()).toEqual(['b1', 'b2']);
});

it('warns before a feeder is turned off', async () => {
  const { getStoredDeenergizedIds } = await startSearch(
    createHome().addPanel('Garage', { fedFromBreakerId: 'b4' }),
  );

  expect(screen.getByText('This turns off all of Garage')).toBeOnTheScreen();
  expect(await getStoredDeenergizedIds()).toEqual([]);
});

it('keeps its result when the editor of the device is saved afterwards', async () => {
  const { getStoredDocument } = await launchProject(
    new HomeBuilder().addBranch(1).addDevice('Island').build(),
  );
  await pressButton(/^Island, /);
  await pressButton('Find its breaker');
  await pressButton(SAFETY_CONFIRMATION);
  await pressButton('It has power');
  await pressButton('No power');
  await pressButton('It came back');
  await pressButton('Finish');
  await pressButton('Done');
  await pressButton('Save');

  expect(getStoredDocument().devices).toMatchObject([
    { circuitId: 'c1', circuitVerifiedAt: CURRENT_TIME.toISOString() },
  ]);
});
