import { HomeBuilder } from '../../support/HomeBuilder';
import { loadMapleStreet } from '../../support/fixtures';
import { getPdfText, layOutHome, listTextLines } from '../../support/pdfContext';

function getReportText(home: HomeBuilder) {
  return getPdfText(layOutHome(home.build(), 'report'));
}

it('opens with the project, address, date and preparer', () => {
  const document = new HomeBuilder({ addressLabel: '18 Maple Street' }).build();

  const text = getPdfText(layOutHome(document, 'report', { settings: { preparerName: 'Acme Electric' } }));

  expect(text).toMatch(
    /^Electrical report Test home · 18 Maple Street Prepared Jan 11, 2027 by Acme Electric/,
  );
});

it('gives the page of each section in the contents', () => {
  const pages = layOutHome(loadMapleStreet(), 'report').pages.map(listTextLines);
  const [firstPage = []] = pages;
  const titles = ['Garage breaker map', 'Circuits', 'Room by room', 'Connections', 'Worth checking'];

  const listedNumbers = titles.map((title) => Number(firstPage[firstPage.indexOf(title) + 1]));

  expect(listedNumbers).toEqual(
    titles.map((title) => pages.findIndex((lines, index) => index > 0 && lines.includes(title)) + 1),
  );
});

it('lists each panel after the panel that feeds it', () => {
  const home = new HomeBuilder()
    .addPanel('Shed', { fedFromPanelId: 'Garage' })
    .addPanel('Garage', { fedFromBreakerId: 'b30' })
    .addBranch(30, { poles: 2 });

  expect(getReportText(home)).toMatch(
    /Utility service Garage Garage .* Breaker 30\/32, Main Panel Shed Shed .* Garage, feed-through lugs/,
  );
});

it('lists what a circuit feeds by room, inherited circuits included', () => {
  const home = new HomeBuilder()
    .addRoom('Hall')
    .addBranch(1, {}, { name: 'Counter', wireGauge: '12' })
    .addDevice('Island', { circuitId: 'c1' })
    .addDevice('Sconce', { roomId: 'Hall' })
    .addConnection('Island', 'Sconce');

  expect(getReportText(home)).toContain('1 20 A Counter 12 AWG Kitchen: Island Hall: Sconce');
});

it('lists a circuit without a breaker', () => {
  expect(getReportText(new HomeBuilder().addCircuit('Old wiring'))).toMatch(
    /No breaker recorded .* Unknown Old wiring Nothing recorded/,
  );
});

it('gives every breaker of a device in the room index', () => {
  const home = new HomeBuilder()
    .addBranch(1)
    .addBranch(3)
    .addDevice('Island', { circuitId: 'c1', additionalCircuitIds: ['c3'] });

  expect(getReportText(home)).toContain('Island Outlet 1 · Main Panel 3 · Main Panel');
});

it('says that a connection from the line side of a GFCI is not protected', () => {
  const home = new HomeBuilder()
    .addDevice('Sink', { type: 'gfci_outlet' })
    .addDevice('Fridge')
    .addConnection('Sink', 'Fridge', { sourceTerminal: 'line', wireNote: '12/2' });

  expect(getReportText(home)).toContain(
    'Sink (Kitchen) Fridge (Kitchen) 12/2 GFCI line side, not protected by it',
  );
});

it.each(['project', 'panel', 'room', 'breaker', 'circuit', 'device', 'box'])(
  'prints the notes of a %s',
  (type) => {
    const home = new HomeBuilder({ notes: 'project-note' }, { notes: 'panel-note' })
      .addRoom('Attic', { notes: 'room-note' })
      .addBranch(1, { notes: 'breaker-note' }, { notes: 'circuit-note' })
      .addDevice('Island', { notes: 'device-note' })
      .addJunctionBox('JB1', { notes: 'box-note' });

    expect(getReportText(home)).toContain(`${type}-note`);
  },
);

it('describes each finding under "Worth checking"', () => {
  const home = new HomeBuilder().addBranch(1, { amps: 30 }, { wireGauge: '14', wireMaterial: 'copper' });

  expect(getReportText(home)).toMatch(/not an inspection.* Breaker is large for its wire/);
});

it('says that the checks found nothing', () => {
  expect(getReportText(new HomeBuilder())).toContain('The checks found nothing in what was recorded.');
});
