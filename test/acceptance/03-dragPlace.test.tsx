import { screen } from '@testing-library/react-native';

import { openProject, restartApp } from '../support/appDriver';
import { HomeBuilder } from '../support/HomeBuilder';
import { dragBreaker, getGridPoint, getTrayPoint, launchPanel, openPanel } from '../support/panelDriver';

it('shows a breaker that was dragged to slot 5 there, also after a restart', async () => {
  const home = new HomeBuilder({}, { slotCount: 20 })
    .addBreaker('porch', { label: 'Porch', amps: 15 })
    .build();
  const { services } = await launchPanel(home);

  await dragBreaker('porch', getTrayPoint(), getGridPoint('Slot 5, empty'));
  expect(screen.getByRole('button', { name: 'Breaker 5, Porch, 15 amps' })).toBeOnTheScreen();

  await restartApp(services);
  await openProject('Test home');
  await openPanel();
  expect(screen.getByRole('button', { name: 'Breaker 5, Porch, 15 amps' })).toBeOnTheScreen();
});
