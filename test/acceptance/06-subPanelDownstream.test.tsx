import { launchProject, pressControl } from '../support/appDriver';
import { HomeBuilder } from '../support/HomeBuilder';
import { listTraceNames, startTrace } from '../support/homeDriver';

it('lists the Garage panel and its breakers below breaker 30', async () => {
  const home = new HomeBuilder()
    .addBreaker('feeder', { slot: 30, label: 'Feeder' })
    .addPanel('Garage', { fedFromBreakerId: 'feeder' })
    .addBreaker('bench', { panelId: 'Garage', slot: 1, label: 'Bench' })
    .addBreaker('door', { panelId: 'Garage', slot: 2, label: 'Door' });
  await launchProject(home.build());

  await startTrace('30', /^Breaker 30/);
  await pressControl('radio', 'What this feeds');

  expect(listTraceNames()).toEqual([
    'Breaker 30 · Feeder',
    'Garage',
    'Breaker 1 · Bench',
    'Breaker 2 · Door',
  ]);
});
