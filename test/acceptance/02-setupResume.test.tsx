import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { enterText, launchApp, openProject, pressButton, restartApp } from '../support/appDriver';

it('resumes setup at the Panels step after a restart', async () => {
  const services = await launchApp(createFakeServices());
  await pressButton('Create');
  await enterText('Name', 'Cabin');
  await pressButton('Save');
  await pressButton('Skip');
  await pressButton('Skip');

  await restartApp(services);
  await openProject('Cabin');
  await pressButton(/Resume setup/);

  expect(screen.getByText('Step 3 of 7 · Panels')).toBeOnTheScreen();
});
