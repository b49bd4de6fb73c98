import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, flushUpdates, pressButton } from '../../support/appDriver';
import { loadMapleStreet } from '../../support/fixtures';
import { HomeBuilder } from '../../support/HomeBuilder';
import { launchPanel } from '../../support/panelDriver';

function createHome() {
  return new HomeBuilder({}, { slotCount: 6 })
    .addBranch(1, { label: 'Bedroom', slotPosition: 'upper' })
    .addBreaker('office', { label: 'Office', slot: 1, slotPosition: 'lower' })
    .addBranch(2, { amps: 30 }, { wireGauge: '14', wireMaterial: 'copper' })
    .addDevice('Ceiling light', { type: 'light', circuitId: 'c2' })
    .addBreaker('porch', { label: 'Porch', amps: 15 })
    .build();
}

function listLabels(name: RegExp) {
  return screen.getAllByRole('button', { name }).map((button) => button.props.accessibilityLabel);
}

it('shows the main of Maple Street above the grid, and only Porch light in the tray', async () => {
  await launchPanel(loadMapleStreet());

  expect(listLabels(/^(Main breaker|Breaker \d)/)[0]).toBe('Main breaker, 200 amps');
  expect(listLabels(/^Unplaced breaker/)).toEqual([expect.stringContaining('Porch light, 15 amps')]);
});

it('shows all six specification fields', async () => {
  await launchPanel(loadMapleStreet());

  expect(listLabels(/^Specification/)).toEqual([
    'Specification, Main rating 200 A, Bus rating 200 A, Slots 32, Manufacturer Square D, Location Utility room, Fed from Utility',
  ]);
});

it('marks an unlabeled breaker that has a finding, and explains it in the editor', async () => {
  await launchPanel(createHome());
  await pressButton('Breaker 2, Kitchen lights, 30 amps, worth checking');

  expect(screen.getByText('Worth checking: Breaker is large for its wire')).toBeOnTheScreen();
});

it('opens the halves of a tandem slot as rows', async () => {
  await launchPanel(createHome());
  await pressButton(/^Breaker 1a, /);
  await pressButton(/^Breaker 1b · Office/);

  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Office');
});

it('places a breaker from the tray with two taps', async () => {
  await launchPanel(createHome());
  await pressButton('Slot 5, empty');
  await pressButton(/^Place Porch/);

  expect(screen.getByRole('button', { name: 'Breaker 5, Porch, 15 amps' })).toBeOnTheScreen();
});

it('adds a breaker in a tapped slot, with its amperage unrecorded', async () => {
  await launchPanel(createHome());
  await pressButton('Slot 4, empty');
  await pressButton('Add a breaker');
  await enterText('Label', 'Attic');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Breaker 4, Attic, amperage not recorded' })).toBeOnTheScreen();
});

it('moves a breaker to the tray with the screen reader action', async () => {
  await launchPanel(createHome());
  fireEvent(screen.getByRole('button', { name: /^Breaker 1a, / }), 'accessibilityAction', {
    nativeEvent: { actionName: 'move' },
  });
  await flushUpdates();
  await pressButton('Unplaced');

  expect(screen.getByRole('button', { name: /^Unplaced breaker, Bedroom/ })).toBeOnTheScreen();
});
