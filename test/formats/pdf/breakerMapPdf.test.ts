import type { Settings } from '../../../src/domain/model/settings';
import { listGridCells } from '../../../src/formats/pdf/panelGrid/gridCells';
import { HomeBuilder } from '../../support/HomeBuilder';
import { getPdfText, layOutHome, listTextLines } from '../../support/pdfContext';
import { buildMixedPanel, buildStaggeredPanel } from '../../support/pdfHomes';

function getMapText(home: HomeBuilder, settings: Partial<Settings> = {}) {
  return getPdfText(layOutHome(home.build(), 'breaker_map', { settings }));
}

function listLeftNumbers(home: HomeBuilder) {
  const { panels, breakers } = home.build();
  return listGridCells(panels[0]!, breakers)
    .filter(({ side }) => side === 'left')
    .map(({ numbers }) => numbers.join('/'));
}

describe('grid cells', () => {
  it('numbers two-pole breakers, tandem halves and empty half-slots', () => {
    expect(listLeftNumbers(buildMixedPanel())).toEqual(['1/3', '5a', '5b', '7a', '7b', '9', '11']);
  });

  it('turns an inverted panel by 180 degrees, poles and halves included', () => {
    const expected = ['12', '10', '8b', '8a/6b', '6a', '4b', '4a/2b', '2a'];

    expect(listLeftNumbers(buildMixedPanel({ isInverted: true }))).toEqual(expected);
  });

  it('follows column-sequential numbering', () => {
    const home = buildMixedPanel({ numberingScheme: 'column_sequential' });

    expect(listLeftNumbers(home)).toEqual(['1/2', '3a', '3b', '4a', '4b', '5', '6']);
  });
});

it('prints the six specification fields', () => {
  const home = new HomeBuilder(
    {},
    { mainAmps: 100, busAmps: 125, manufacturer: 'Eaton', location: 'Kitchen' },
  );

  expect(getMapText(home)).toContain(
    'MAIN RATING 100 A BUS RATING 125 A SLOTS 40 · Main panel MANUFACTURER Eaton LOCATION Kitchen FED FROM Utility service',
  );
});

it('tells a panel without a main from one whose main is not recorded', () => {
  expect(getMapText(new HomeBuilder({}, { hasMainBreaker: false }))).toContain('MAIN RATING No main breaker');
  expect(getMapText(new HomeBuilder())).toContain('MAIN RATING Not recorded');
});

it('prints an unrecorded amperage as a question mark, in the units label', () => {
  const home = new HomeBuilder().addBranch(1, { label: 'Hall', amps: null });

  expect(getMapText(home, { unitsLabel: 'amps' })).toContain('1 Hall ? amps');
});

it('derives the label of an unlabeled breaker and names its rooms', () => {
  const home = new HomeBuilder().addBranch(1).addDevice('Island', { circuitId: 'c1' });

  expect(getMapText(home)).toContain('1 Kitchen outlets Kitchen 20 A');
});

it('marks a breaker that feeds a critical load', () => {
  const home = new HomeBuilder()
    .addBranch(1, { label: 'Freezer' })
    .addDevice('Freezer', { circuitId: 'c1', isCriticalLoad: true });

  expect(getMapText(home)).toContain('Freezer Must stay on');
});

it('names the partner on both breakers of a shared neutral', () => {
  const text = getMapText(new HomeBuilder().addBranch(1).addBranch(3, {}, { sharedNeutralCircuitId: 'c1' }));

  expect(text).toContain('1 No label Shares a neutral with 3');
  expect(text).toContain('3 No label Shares a neutral with 1');
});

it('lists unplaced breakers below the grid', () => {
  const home = new HomeBuilder().addBreaker('porch', { label: 'Porch', amps: 15 });

  expect(getMapText(home)).toMatch(/Not placed in a slot .* No slot Porch 15 A/);
});

it('moves a room list that is too long for its cell to a footnote table', () => {
  const home = new HomeBuilder().addBranch(1, { label: 'Smoke alarms' });
  const roomNames = Array.from({ length: 40 }, (_, index) => `Bedroom ${index}`);
  for (const roomId of roomNames)
    home.addRoom(roomId).addDevice(`Alarm in ${roomId}`, { roomId, circuitId: 'c1' });

  const [gridText, tableText] = getMapText(home).split('* Details and rooms served');

  expect(gridText).toContain('1 Smoke alarms * 20 A');
  expect(tableText).toContain(roomNames.join(', '));
});

it('keeps both poles of every two-pole breaker on one page', () => {
  const home = buildStaggeredPanel().build();
  const pageTexts = layOutHome(home, 'breaker_map').pages.map((shapes) => listTextLines(shapes).join(' '));

  const splitBreakers = home.breakers.filter(
    ({ slot, label }) => !pageTexts.some((text) => text.includes(`${slot} ${slot! + 2} ${label} 20 A`)),
  );

  expect(pageTexts).toHaveLength(2);
  expect(splitBreakers).toEqual([]);
});
