import { getFeedGraph } from '../../../src/domain/feedGraph/buildFeedGraph';
import { formatDeviceWithRoom } from '../../../src/formats/troubleshooting/sessionText';
import { getByName, loadMapleStreet } from '../../support/fixtures';
import { HomeBuilder } from '../../support/HomeBuilder';
import { createChainHome, listDeviceNames, SessionDriver } from '../../support/SessionDriver';

it('words the steps for a junction box, a GFCI and a breaker', () => {
  const home = new HomeBuilder()
    .addBranch(14, { label: 'Kitchen counter' })
    .addDevice('Kitchen GFCI', { type: 'gfci_outlet', circuitId: 'c14' })
    .addJunctionBox('Attic JB1')
    .addDevice('Target')
    .addConnection('Kitchen GFCI', 'Attic JB1')
    .addConnection('Attic JB1', 'Target');

  const steps = SessionDriver.start(home, 'device_dead', 'Target').listNumberedSteps();

  expect(steps.map(({ text }) => text)).toEqual([
    "Check junction box 'Attic JB1'",
    "Check upstream GFCI device 'Kitchen GFCI'",
    "Check circuit 'c14'",
    "Check breaker 14 'Kitchen counter' in Main Panel slot 14",
    "Check panel 'Main Panel'",
  ]);
});

describe('the dead Porch outlet of Maple Street', () => {
  const home = loadMapleStreet();
  const porchOutlet = getByName(home.devices, 'Porch outlet');
  const session = SessionDriver.start(home, 'device_dead', porchOutlet.id);

  it('has three steps', () => {
    expect(session.listNumberedSteps().map(({ kind }) => kind)).toEqual(['circuit', 'breaker', 'panel']);
  });

  it('names Vanity GFCI in the Bathroom in its circuit step', () => {
    const gfcis = session.getGuidance(porchOutlet.circuitId!).deviceLists.flatMap(({ devices }) => devices);

    expect(gfcis.map((gfci) => formatDeviceWithRoom(getFeedGraph(home), gfci))).toEqual([
      'Vanity GFCI (Bathroom)',
    ]);
  });
});

describe('device lists', () => {
  const createGfciHome = () =>
    createChainHome()
      .addBranch(2)
      .addDevice('Unmapped GFCI', { type: 'gfci_outlet' })
      .addDevice('Same circuit GFCI', { type: 'gfci_outlet', circuitId: 'c14' })
      .addDevice('Other circuit GFCI', { type: 'gfci_outlet', circuitId: 'c2' })
      .addDevice('Loose');

  it('name the GFCIs on the circuit that are not steps, then those without a circuit', () => {
    const { deviceLists } = SessionDriver.start(createGfciHome(), 'device_dead', 'Target').getGuidance('c14');

    expect(listDeviceNames(deviceLists)).toEqual([['Same circuit GFCI'], ['Unmapped GFCI']]);
  });

  it('name every GFCI under the link step', () => {
    const { deviceLists } = SessionDriver.start(createGfciHome(), 'device_dead', 'Loose').getGuidance(
      'Loose',
    );

    expect(listDeviceNames(deviceLists)).toEqual([
      ['GFCI', 'Unmapped GFCI', 'Same circuit GFCI', 'Other circuit GFCI'],
    ]);
  });

  it('name everything to unplug for a tripping breaker', () => {
    const { deviceLists } = SessionDriver.start(createChainHome(), 'breaker_trips', 'b14').getGuidance('c14');

    expect(listDeviceNames(deviceLists)).toEqual([['GFCI', 'A', 'B', 'Target']]);
  });
});

it('gives the recorded load for a tripping breaker', () => {
  const home = createChainHome().addDevice('Heater', { circuitId: 'c14', loadWatts: 1500 });

  expect(SessionDriver.start(home, 'breaker_trips', 'b14').getGuidance('c14').hints).toEqual([
    'Recorded load: 1,500 W if all run at once, against a limit of 2,400 W.',
  ]);
});

describe('the breaker step', () => {
  it.each([
    ['on its circuit', 'c14', [expect.stringContaining('Must stay on: Freezer (Kitchen)')]],
    ['with an unknown breaker', null, [expect.stringContaining('Must stay on: Freezer (Kitchen)')]],
    ['on another breaker', 'c2', []],
  ])('warns as expected about a critical load %s', (_, circuitId, expectedWarnings) => {
    const home = createChainHome().addBranch(2).addDevice('Freezer', { circuitId, isCriticalLoad: true });

    expect(SessionDriver.start(home, 'device_dead', 'Target').getGuidance('b14').warnings).toEqual(
      expectedWarnings,
    );
  });

  it('warns against a reset after another check failed', () => {
    const session = SessionDriver.start(createChainHome(), 'breaker_trips', 'Target').updateStep('A', {
      result: 'fail',
    });

    expect(session.getGuidance('b14').warnings).toEqual([expect.stringContaining('do not reset')]);
  });

  it.each([
    [null, [expect.stringContaining('another may serve it')]],
    ['2027-01-05T12:00:00.000Z', []],
  ])(
    'with circuitVerifiedAt %s has the expected hint about other breakers',
    (circuitVerifiedAt, expectedHints) => {
      const home = new HomeBuilder().addBranch(1).addDevice('Target', { circuitId: 'c1', circuitVerifiedAt });

      expect(SessionDriver.start(home, 'device_dead', 'Target').getGuidance('b1').hints).toEqual(
        expectedHints,
      );
    },
  );

  it('does not cycle the breaker for flickering', () => {
    const { instruction } = SessionDriver.start(createChainHome(), 'flickering', 'Target').getGuidance('b14');

    expect(instruction).toContain('Do not turn it off and on');
  });
});

it.each(['GFCI', 'c14', 'b14'])('forbids the reset of %s behind a Zinsco panel', (itemId) => {
  const home = createChainHome().build();
  const panels = home.panels.map((panel) => ({ ...panel, manufacturer: 'Zinsco' }));

  const { instruction } = SessionDriver.start({ ...home, panels }, 'device_dead', 'Target').getGuidance(
    itemId,
  );

  expect(instruction).toMatch(/^Only look.*Do not reset/);
});
