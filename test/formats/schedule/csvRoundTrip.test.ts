import { generateHome } from '../../../dev/generateHome';
import { getFeedGraph } from '../../../src/domain/feedGraph/buildFeedGraph';
import { hasSameEntities, type ProjectDocument } from '../../../src/domain/model/document';
import { serializeBreakerCsv, serializeDeviceCsv } from '../../../src/formats/schedule/exportCsv';
import { loadMapleStreet } from '../../support/fixtures';
import { HomeBuilder } from '../../support/HomeBuilder';
import { listQuestionTitles, planSchedule } from '../../support/scheduleImport';

const UNUSUAL_HOME = new HomeBuilder(
  {},
  { numberingScheme: 'column_sequential', isInverted: true, slotCount: 24 },
)
  .addBreaker('main', { type: 'main', poles: 2, amps: 100 })
  .addBranch(1, { poles: 2, label: '=1+1', notes: 'Two lines,\n"quoted"' })
  .addBranch(2, { slotPosition: 'upper', label: '1/2', type: 'dual' })
  .addBranch(6, { label: 'Spare', amps: null })
  .addBranch(8, { label: 'Spare' })
  .addBranch(9, { poles: 2, slotPosition: 'inner', label: "'=quoted" })
  .addBreaker('solar', { slot: 14, poles: 2, role: 'backfeed', label: 'Roof' })
  .addBreaker('feeder', { slot: 18, poles: 2 })
  .addBreaker('unplaced', { label: 'Porch' })
  .addCircuit('Porch circuit', { breakerId: 'unplaced' })
  .addCircuit('Unknown circuit')
  .addPanel('SP1', { fedFromBreakerId: 'feeder', slotCount: 8 })
  .addBranch(3, { panelId: 'SP1' })
  .addDevice('@Split', {
    circuitId: 'c2',
    additionalCircuitIds: ['c3'],
    loadWatts: 1200,
    isCriticalLoad: true,
  })
  .addDevice('Saw', { circuitId: 'c3', type: 'other', notes: '- loud' })
  .addDevice('Porch light', { circuitId: 'Porch circuit', type: 'light' })
  .addDevice('Mystery', { circuitId: 'Unknown circuit', type: 'gfci_outlet' })
  .build();

const exportBreakers = (document: ProjectDocument) => serializeBreakerCsv(getFeedGraph(document));
const exportDevices = (document: ProjectDocument) => serializeDeviceCsv(getFeedGraph(document));

describe.each([
  ['Maple Street', loadMapleStreet()],
  ['a generated home', generateHome(1, 3)],
  ['an unusual home', UNUSUAL_HOME],
])('%s', (_, home) => {
  it('keeps its breakers through export and import', () => {
    expect(exportBreakers(planSchedule(exportBreakers(home)).document)).toBe(exportBreakers(home));
  });

  it('keeps its devices through export and import', () => {
    expect(exportDevices(planSchedule(exportDevices(home)).document)).toBe(exportDevices(home));
  });

  it('is rebuilt from its two files', () => {
    const destination = planSchedule(exportBreakers(home)).document;
    const { document } = planSchedule(exportDevices(home), { destination });
    expect([exportBreakers(document), exportDevices(document)]).toEqual([
      exportBreakers(home),
      exportDevices(home),
    ]);
  });

  it.each([
    ['breaker', exportBreakers],
    ['device', exportDevices],
  ])('is unchanged by its own %s file', (_, exportCsv) => {
    const plan = planSchedule(exportCsv(home), { destination: home });
    expect([listQuestionTitles(plan), hasSameEntities(plan.document, home)]).toEqual([[], true]);
  });
});
