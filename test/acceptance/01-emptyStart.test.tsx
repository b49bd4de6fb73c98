import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { launchApp } from '../support/appDriver';

it('shows "No projects yet" and a Create button on a fresh install', async () => {
  await launchApp(createFakeServices());

  expect(screen.getByText('No projects yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create' })).toBeOnTheScreen();
});
