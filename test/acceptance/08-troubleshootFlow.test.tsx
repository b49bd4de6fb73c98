import { screen } from '@testing-library/react-native';

import { launchProject, openProject, openTab, pressButton, restartApp } from '../support/appDriver';
import { HomeBuilder } from '../support/HomeBuilder';

async function failSecondStep() {
  const home = new HomeBuilder()
    .addBranch(14, { label: 'Counter' })
    .addDevice('Island', { circuitId: 'c14' });
  const { services } = await launchProject(home.build());
  await openTab('Troubleshoot');
  await pressButton('Outlet or fixture dead');
  await pressButton(/^Island, Outlet/);
  await pressButton('I understand');
  await pressButton('None of these');
  await pressButton(/^Step 2, Check breaker 14 'Counter' in Main Panel slot 14/);
  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
  await pressButton('Fail');
  return services;
}

it('offers "Mark resolved" when step 2 of 3 fails', async () => {
  await failSecondStep();

  expect(screen.getByText('Likely fault point')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark resolved' })).toBeOnTheScreen();
});

it('reopens the session from the history after a restart', async () => {
  const services = await failSecondStep();
  await pressButton('Mark resolved');

  await restartApp(services);
  await openProject('Test home');
  await openTab('Troubleshoot');
  await pressButton('Island, Outlet or fixture dead, Today, Resolved');

  expect(screen.getByRole('button', { name: /^Step 2, .*, Fail$/ })).toBeOnTheScreen();
});
