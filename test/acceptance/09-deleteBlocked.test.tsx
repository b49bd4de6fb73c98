import { screen } from '@testing-library/react-native';

import { launchProject, pressButton } from '../support/appDriver';
import { HomeBuilder } from '../support/HomeBuilder';
import { openEntityList } from '../support/homeDriver';

it('blocks the delete of a circuit that three devices use', async () => {
  const home = new HomeBuilder().addCircuit('Counter');
  for (const name of ['A', 'B', 'C']) home.addDevice(name, { circuitId: 'Counter' });
  const { getStoredDocument } = await launchProject(home.build());
  await openEntityList('Circuits');
  await pressButton(/^Counter, /);

  await pressButton('Delete circuit');

  expect(screen.getByText('Used by 3 items; reassign first')).toBeOnTheScreen();
  expect(getStoredDocument().circuits).toHaveLength(1);
});
