import { screen } from '@testing-library/react-native';

import { launchProject, pressButton, pressControl } from '../support/appDriver';
import { HomeBuilder } from '../support/HomeBuilder';
import { longPressButton } from '../support/homeDriver';

it('shows "Loop detected" after a connection forms a cycle', async () => {
  const home = new HomeBuilder()
    .addBranch(1)
    .addDevice('Desk', { circuitId: 'c1' })
    .addDevice('Shelf', { circuitId: 'c1' })
    .addConnection('Desk', 'Shelf');
  await launchProject(home.build());
  await pressButton(/^Desk, /);
  await pressButton(/^Gets power from/);
  await pressControl('checkbox', /^Shelf, /);
  await pressButton('Done');
  await pressButton('Save');

  await longPressButton(/^Desk, /);

  expect(screen.getByText('Loop detected')).toBeOnTheScreen();
});
