import type { Breaker, Circuit, Panel } from '../../../src/domain/model/schemas';
import type { Finding } from '../../../src/domain/wiringRules/finding';
import { listFindings } from '../../../src/domain/wiringRules/listFindings';
import { HomeBuilder } from '../../support/HomeBuilder';

type Case = [description: string, home: HomeBuilder];

function describeCheck(code: Finding['code'], cases: { firing: Case[]; silent: Case[] }) {
  const countFindings = (home: HomeBuilder) =>
    listFindings(home.buildGraph()).filter((finding) => finding.code === code).length;
  describe(code, () => {
    it.each(cases.firing)('fires for %s', (_, home) => expect(countFindings(home)).toBe(1));
    it.each(cases.silent)('is silent for %s', (_, home) => expect(countFindings(home)).toBe(0));
  });
}

const createWire = (amps: number | null, circuit: Partial<Circuit>) =>
  new HomeBuilder().addBranch(1, { amps }, { wireMaterial: 'copper', ...circuit });

describeCheck('breaker_large_for_wire', {
  firing: [
    ['20 A on 14 AWG copper', createWire(20, { wireGauge: '14' })],
    ['20 A on 12 AWG aluminum', createWire(20, { wireGauge: '12', wireMaterial: 'aluminum' })],
    ['100 A on 4 AWG that feeds no panel', createWire(100, { wireGauge: '4' })],
  ],
  silent: [
    ['20 A on 12 AWG copper', createWire(20, { wireGauge: '12' })],
    ['a motor load', createWire(40, { wireGauge: '10', loadType: 'motor' })],
    ['a 100 A feeder', createWire(100, { wireGauge: '4' }).addPanel('Sub', { fedFromBreakerId: 'b1' })],
    ['an unrecorded amperage', createWire(null, { wireGauge: '14' })],
    ['an unrecorded material', createWire(20, { wireGauge: '14', wireMaterial: null })],
  ],
});

const createSubPanel = (panel: Partial<Panel>) =>
  new HomeBuilder()
    .addBreaker('feeder', { amps: 100 })
    .addPanel('Sub', { fedFromBreakerId: 'feeder', busAmps: 60, ...panel });

describeCheck('panel_not_protected', {
  firing: [
    ['a 100 A feeder to a 60 A bus with no main', createSubPanel({ hasMainBreaker: false })],
    ['a 100 A feeder and a 70 A main on a 60 A bus', createSubPanel({ mainAmps: 70 })],
    ['a 200 A service main on a 100 A bus', new HomeBuilder({}, { mainAmps: 200, busAmps: 100 })],
  ],
  silent: [
    ['a 100 A feeder to a 60 A bus with a 60 A main', createSubPanel({ mainAmps: 60 })],
    ['an unrecorded main', createSubPanel({})],
    ['a service panel with no main', new HomeBuilder({}, { hasMainBreaker: false, busAmps: 100 })],
  ],
});

const createPair = (first: Partial<Breaker>, second: Partial<Breaker>, panel: Partial<Panel> = {}) =>
  new HomeBuilder({}, panel).addBranch(1, first).addBranch(2, second, { sharedNeutralCircuitId: 'c1' });

describeCheck('shared_neutral_on_one_leg', {
  firing: [
    ['slots 1 and 2', createPair({}, {})],
    ['slots 1 and 5', createPair({}, { slot: 5 })],
    ['slots 7a and 7b', createPair({ slot: 7, slotPosition: 'upper' }, { slot: 7, slotPosition: 'lower' })],
  ],
  silent: [
    ['slots 1 and 3', createPair({}, { slot: 3 })],
    [
      'one two-pole breaker',
      new HomeBuilder()
        .addBranch(1, { poles: 2 })
        .addCircuit('other', { breakerId: 'b1', sharedNeutralCircuitId: 'c1' }),
    ],
    ['a 12-slot panel', createPair({}, {}, { slotCount: 12 })],
    ['a Federal Pacific panel', createPair({}, {}, { manufacturer: 'federal pacific' })],
  ],
});

const createBathroom = (breaker: Partial<Breaker> = {}) =>
  new HomeBuilder()
    .addRoom('Bath', { category: 'bathroom' })
    .addBranch(1, breaker)
    .addDevice('X', { roomId: 'Bath', circuitId: 'c1' });
const createGfciBathroom = () => createBathroom().addDevice('GFCI', { type: 'gfci_outlet', circuitId: 'c1' });

describeCheck('no_gfci_protection', {
  firing: [
    ['a bathroom outlet on a standard breaker', createBathroom()],
    [
      'an outlet on the line side of the GFCI',
      createGfciBathroom().addConnection('GFCI', 'X', { sourceTerminal: 'line' }),
    ],
    ['an outlet ahead of the GFCI', createGfciBathroom().addConnection('X', 'GFCI')],
  ],
  silent: [
    ['a dual breaker', createBathroom({ type: 'dual' })],
    ['an outlet on the load side of the GFCI', createGfciBathroom().addConnection('GFCI', 'X')],
    ['a GFCI on the circuit in unknown order', createGfciBathroom()],
    ['a room without a category', new HomeBuilder().addBranch(1).addDevice('X', { circuitId: 'c1' })],
  ],
});

const createLoad = (loadWatts: number, circuit: Partial<Circuit> = {}, breaker: Partial<Breaker> = {}) =>
  new HomeBuilder()
    .addBranch(1, breaker, circuit)
    .addDevice('A', { circuitId: 'c1', loadWatts: loadWatts - 100 })
    .addDevice('B', { loadWatts: 100 })
    .addConnection('A', 'B');

describeCheck('load_exceeds_breaker', {
  firing: [
    ['2,401 W on 20 A', createLoad(2401)],
    ['a continuous 2,000 W on 20 A', createLoad(2000, { loadType: 'continuous' })],
    [
      '3,000 W on one of two circuits of a two-pole breaker',
      createLoad(3000, {}, { poles: 2 }).addCircuit('other', { breakerId: 'b1' }),
    ],
  ],
  silent: [
    ['2,400 W on 20 A', createLoad(2400)],
    ['4,800 W on a two-pole 20 A', createLoad(4800, {}, { poles: 2 })],
    ['a motor circuit', createLoad(9000, { loadType: 'motor' })],
    ['a cooking circuit', createLoad(9000, { loadType: 'cooking' })],
  ],
});

describeCheck('unclear_label', {
  firing: [
    ['a blank label with nothing mapped', new HomeBuilder().addBranch(1)],
    ['the label "Lights"', new HomeBuilder().addBranch(1, { label: ' Lights' })],
  ],
  silent: [
    ['a spare', new HomeBuilder().addBranch(1, { role: 'spare' })],
    ['a blank label with a mapped device', createBathroom()],
  ],
});

it('reports both breakers that have the same label', () => {
  const findings = listFindings(
    new HomeBuilder().addBranch(1, { label: 'Den' }).addBranch(2, { label: 'den' }).buildGraph(),
  );
  expect(findings).toMatchObject([{ reason: 'duplicate' }, { reason: 'duplicate' }]);
});

const createMappedHome = () =>
  new HomeBuilder()
    .addBranch(1)
    .addBranch(2)
    .addDevice('A', { circuitId: 'c1' })
    .addDevice('B')
    .addConnection('A', 'B')
    .addPanel('Sub', { fedFromBreakerId: 'b2' });

const GAP_CASES: [Finding['code'], HomeBuilder][] = [
  ['loop', createMappedHome().addConnection('B', 'A')],
  ['two_feeds', createMappedHome().addConnection('b2', 'A')],
  ['device_without_circuit', createMappedHome().addDevice('C')],
  ['circuit_without_breaker', createMappedHome().addCircuit('loose')],
  ['unplaced_breaker', createMappedHome().addBreaker('tray')],
  ['unfed_sub_panel', createMappedHome().addPanel('Shed')],
];
for (const [code, home] of GAP_CASES) {
  describeCheck(code, { firing: [['that gap', home]], silent: [['a complete map', createMappedHome()]] });
}
