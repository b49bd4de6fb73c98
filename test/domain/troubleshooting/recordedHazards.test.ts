import type { Breaker, Circuit } from '../../../src/domain/model/schemas';
import type { Symptom } from '../../../src/domain/model/troubleshootSchemas';
import { HomeBuilder } from '../../support/HomeBuilder';
import { SessionDriver } from '../../support/SessionDriver';

function listHazardCodes(home: HomeBuilder, symptom: Symptom = 'device_dead', targetId = 'Target') {
  const { recordedHazards } = SessionDriver.start(home, symptom, targetId).getView();
  return recordedHazards.map(({ code }) => code);
}

function createHome(breaker: Partial<Breaker>, circuit: Partial<Circuit>, manufacturer = '') {
  return new HomeBuilder({}, { manufacturer })
    .addBranch(1, breaker, circuit)
    .addDevice('Target', { circuitId: 'c1' });
}

it.each([
  [15, null, ['aluminum_branch']],
  [20, null, ['aluminum_branch']],
  [null, '12', ['aluminum_branch']],
  [null, '2', []],
  [50, null, []],
] as const)('for aluminum with amps %s and gauge %s reports %j', (amps, wireGauge, expectedCodes) => {
  expect(listHazardCodes(createHome({ amps }, { wireMaterial: 'aluminum', wireGauge }))).toEqual(
    expectedCodes,
  );
});

it.each([
  ['Federal Pacific', ['suspect_panel']],
  ['Zinsco', ['suspect_panel']],
  ['Square D', []],
])('for a %s panel reports %j', (manufacturer, expectedCodes) => {
  expect(listHazardCodes(createHome({}, {}, manufacturer))).toEqual(expectedCodes);
});

it('reports any suspect panel for a device without a circuit', () => {
  expect(listHazardCodes(createHome({}, {}, 'Zinsco').addDevice('Loose'), 'device_dead', 'Loose')).toEqual([
    'suspect_panel',
  ]);
});

it.each([
  ['flickering', ['shared_neutral']],
  ['device_dead', []],
] as const)('for %s on a shared neutral reports %j', (symptom, expectedCodes) => {
  const home = createHome({}, {}).addBranch(3, {}, { sharedNeutralCircuitId: 'c1' });

  expect(listHazardCodes(home, symptom)).toEqual(expectedCodes);
});

it('reports a backfeed breaker', () => {
  expect(listHazardCodes(createHome({ role: 'backfeed' }, {}), 'breaker_trips', 'b1')).toEqual(['backfeed']);
});
