import { launchProject } from '../support/appDriver';
import { HomeBuilder } from '../support/HomeBuilder';
import { listTraceNames, startTrace } from '../support/homeDriver';

it('shows the circuit, breaker 14 and Main Panel in that order', async () => {
  await launchProject(
    new HomeBuilder()
      .addBranch(14, { label: 'Counter' }, { name: 'Kitchen' })
      .addDevice('Island', { circuitId: 'c14' })
      .build(),
  );

  await startTrace('island', /^Island, Outlet/);

  expect(listTraceNames()).toEqual(['Island', 'Kitchen', 'Breaker 14 · Counter', 'Main Panel']);
});
