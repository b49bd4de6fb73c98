import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { enterText, launchApp, openProject, pressButton } from '../support/appDriver';
import { MAPLE_STREET_FILE_NAME, readFixture } from '../support/fixtures';
import { importFileContent, listTraceNames, openEntityList, startTrace } from '../support/homeDriver';

beforeEach(async () => {
  const services = await launchApp(createFakeServices());
  await importFileContent(services, MAPLE_STREET_FILE_NAME, readFixture(MAPLE_STREET_FILE_NAME));
  await openProject('Maple Street');
});

it('traces Island upstream', async () => {
  await startTrace('island', /^Island, Outlet/);
  expect(listTraceNames()).toEqual([
    'Island',
    'By the sink',
    'Kitchen GFCI',
    'Kitchen counter',
    'Breaker 14 · Kitchen counter',
    'Main Panel',
  ]);
});

it('ends an upstream trace with the shutoff list', async () => {
  await startTrace('island', /^Island, Outlet/);
  expect(screen.getByText('Right side, 7th from the top')).toBeOnTheScreen();
  expect(screen.getByText('Test before touching.')).toBeOnTheScreen();
});

it('blocks the delete of the circuit Bedroom', async () => {
  await openEntityList('Circuits');
  await pressButton(/^Bedroom, /);
  await pressButton('Delete circuit');
  expect(screen.getByText('Used by 4 items; reassign first')).toBeOnTheScreen();
});

it('shows the breaker in a search result', async () => {
  await pressButton('Search this home');
  await enterText('Name, room, note or breaker', 'frige');
  expect(
    screen.getByRole('button', { name: 'Fridge, Appliance, Kitchen, breaker 9, Main Panel' }),
  ).toBeOnTheScreen();
});

it('opens the item of a finding', async () => {
  await pressButton('Worth checking');
  await pressButton(/^No circuit yet, Mirror light/);
  expect(screen.getByText('Breaker unknown')).toBeOnTheScreen();
});
