import { screen } from '@testing-library/react-native';

import { HomeBuilder } from '../support/HomeBuilder';
import { dragBreaker, getGridPoint, getTrayPoint, launchPanel } from '../support/panelDriver';

it('returns a two-pole breaker dropped on slot 5 to the tray when slot 7 is occupied', async () => {
  const home = new HomeBuilder({}, { slotCount: 20 })
    .addBranch(7, { label: 'Bedroom' })
    .addBreaker('dryer', { label: 'Dryer', poles: 2, amps: 30 })
    .build();
  const { services } = await launchPanel(home);

  await dragBreaker('dryer', getTrayPoint(), getGridPoint('Slot 5, empty'));

  expect(screen.getByText('Slot 7 is taken by Bedroom')).toBeOnTheScreen();
  expect(services.playHaptic).toHaveBeenLastCalledWith('error');
  expect(screen.getByRole('button', { name: /^Unplaced breaker, Dryer/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Slot 5, empty' })).toBeOnTheScreen();
  expect(services.projectStore.writeCount).toBe(0);
});
