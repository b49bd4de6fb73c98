import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { launchApp, pressButton } from '../support/appDriver';
import { HomeBuilder } from '../support/HomeBuilder';
import { CURRENT_TIME } from '../support/testContext';

it('restarts after a render error, with the projects intact', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const getCurrentTime = jest.fn((): Date => {
    throw new Error('Injected render error');
  });
  await launchApp({ ...createFakeServices([new HomeBuilder().build()]), getCurrentTime });
  getCurrentTime.mockReturnValue(CURRENT_TIME);

  await pressButton('Restart Busbar');

  expect(screen.getByText('Test home')).toBeOnTheScreen();
});
