import { screen } from '@testing-library/react-native';

import { generateHome } from '../../../dev/generateHome';
import * as appTextModule from '../../../src/ui/components/AppText';
import { HomeBuilder } from '../../support/HomeBuilder';
import { pressDevice, turnOffFirstBreaker } from './findCircuitsDriver';

afterEach(() => jest.restoreAllMocks());

it('renders only the tapped tile and the counter for one tap', async () => {
  // Every tile, heading and button draws its text with AppText.
  const renderText = jest.spyOn(appTextModule, 'AppText');
  const home = new HomeBuilder().addBranch(1).addRoom('Hall').addDevice('Lamp', { roomId: 'Hall' });
  await turnOffFirstBreaker(home.addDevice('Island').addDevice('Pendant').addDevice('Stove').build());
  renderText.mockClear();

  await pressDevice('Island');

  const renderedTexts = renderText.mock.calls.map(([{ children }]) => [children].flat().join(''));
  expect(renderedTexts.sort()).toEqual(['1 is back on · 1 found', 'Island']);
});

it('mounts only the tiles near the viewport in a ten-times home', async () => {
  const home = generateHome(10, 1);
  await turnOffFirstBreaker(home);
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(home.devices.length / 10);
});
