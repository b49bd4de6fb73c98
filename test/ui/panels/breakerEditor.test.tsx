import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from '../../support/appDriver';
import { HomeBuilder } from '../../support/HomeBuilder';
import { launchPanel } from '../../support/panelDriver';

async function openBreaker(name: RegExp) {
  const app = await launchPanel(
    new HomeBuilder({}, { slotCount: 8, busAmps: 60 })
      .addBranch(1, { label: 'Fridge' })
      .addBranch(2, { label: 'Dryer' })
      .addBranch(3, { label: 'Office' })
      .addBreaker('blank', { slot: 4 })
      .build(),
  );
  await pressButton(name);
  return app;
}

it('warns about an amperage above the bus rating and still saves it', async () => {
  const { getStoredDocument } = await openBreaker(/^Breaker 1, /);
  await enterText('Amperage (A)', '100');
  expect(screen.getByText('100 A is more than the panel’s bus rating of 60 A')).toBeOnTheScreen();

  await pressButton('Save');
  expect(getStoredDocument().breakers[0]?.amps).toBe(100);
});

it('refuses a second pole in an occupied slot', async () => {
  const { services } = await openBreaker(/^Breaker 1, /);
  await pressControl('radio', 'Two poles');
  await pressButton('Save');

  expect(screen.getByText('Slot 3 is taken by Office')).toBeOnTheScreen();
  expect(services.projectStore.writeCount).toBe(0);
});

it('makes room for a second pole by removing a blank breaker', async () => {
  await openBreaker(/^Breaker 2, /);
  await pressControl('radio', 'Two poles');
  await pressButton(/Remove the blank one$/);
  await pressButton('Delete');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Breaker 2\/4, Dryer/ })).toBeOnTheScreen();
});

it('moves the breaker with its Position row', async () => {
  const { getStoredDocument } = await openBreaker(/^Breaker 1, /);
  await pressButton('Position, Slot 1');
  await pressButton('Slot 7');
  await pressButton('Save');

  expect(getStoredDocument().breakers[0]?.slot).toBe(7);
});

it('asks before it takes a circuit from another breaker, and keeps its own', async () => {
  const { getStoredDocument } = await openBreaker(/^Breaker 1, /);
  await pressButton('Circuit, c1');
  await pressControl('checkbox', /^c2, /);
  await pressButton('Done');
  expect(screen.getByText('c2 is on breaker 2, Main Panel.')).toBeOnTheScreen();

  await pressButton('Move');
  await pressButton('Save');
  expect(getStoredDocument().circuits.map(({ breakerId }) => breakerId)).toEqual(['b1', 'b1', 'b3']);
});

it('asks before it discards a change of poles', async () => {
  await openBreaker(/^Breaker 3, /);
  await pressControl('radio', 'Two poles');
  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('returns to the panel after a delete', async () => {
  await openBreaker(/^Breaker 1, /);
  await pressButton('Delete breaker');
  await pressButton('Delete');

  expect(screen.getByRole('button', { name: 'Slot 1, empty' })).toBeOnTheScreen();
});

it('starts troubleshooting from the breaker', async () => {
  await openBreaker(/^Breaker 1, /);
  await pressButton('Troubleshoot');

  expect(screen.queryByLabelText('Label')).toBeNull();
  expect(screen.getByText(/Breaker 1 · Fridge/)).toBeOnTheScreen();
});
