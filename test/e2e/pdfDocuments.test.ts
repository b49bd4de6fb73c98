import type { Browser } from 'playwright-core';

import { generateHome } from '../../dev/generateHome';
import { createEmptyDocument } from '../../src/domain/model/document';
import { createPdfRequest } from '../../src/formats/pdf/base/pdfRequest';
import { DOOR_CARD_SIZES, type DoorCardSize } from '../../src/formats/pdf/doorCardPdf';
import { HomeBuilder } from '../support/HomeBuilder';
import { layOutHome } from '../support/pdfContext';
import {
  buildAllTandemPanel,
  buildFullPanel,
  buildMixedPanel,
  buildStaggeredPanel,
} from '../support/pdfHomes';
import { HOMES } from './screenshots/homes';
import { launchChromium } from './support/chromium';
import { printPdf } from './support/printPdf';

const PDF_KINDS = ['breaker_map', 'report', 'door_card', 'plate_labels'] as const;

let browser: Browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

function printHome(...layoutArguments: Parameters<typeof layOutHome>) {
  return printPdf(browser, createPdfRequest(layOutHome(...layoutArguments)));
}

describe.each(['letter', 'a4'] as const)('on %s paper', (paperSize) => {
  const settings = { paperSize, preparerName: 'Acme Electric' };

  it.each([
    [42, 1],
    [84, 2],
  ])(
    'prints %i slots with 40-character labels, rooms and amperages on %i pages',
    async (slotCount, pageCount) => {
      const home = buildFullPanel(slotCount).build();

      const { pageTexts, text, layoutErrors } = await printHome(home, 'breaker_map', { settings });

      const expectedCells = home.breakers.map(
        ({ slot, label }) => `${slot} ${label} AFCI · Kitchen, Dining room 20 A`,
      );
      expect(expectedCells.filter((cell) => !text.includes(cell))).toEqual([]);
      expect(pageTexts).toHaveLength(pageCount);
      expect(layoutErrors).toEqual([]);
    },
  );

  it('prints 42 slots that all hold tandems on one page', async () => {
    const home = buildAllTandemPanel(42).build();

    const { pageTexts, text, layoutErrors } = await printHome(home, 'breaker_map', { settings });

    expect(home.breakers.filter(({ label }) => !text.includes(`${label} Kitchen 15 A`))).toEqual([]);
    expect(pageTexts).toHaveLength(1);
    expect(layoutErrors).toEqual([]);
  });

  it('keeps a two-pole breaker at a page break above the footer', async () => {
    const { layoutErrors } = await printHome(buildStaggeredPanel().build(), 'breaker_map', { settings });

    expect(layoutErrors).toEqual([]);
  });

  describe.each([
    ['a usual home', () => generateHome(1, 5)],
    ['long text', () => HOMES.long()[0]!],
  ])('with %s', (_, createHome) => {
    it.each(PDF_KINDS)('prints each page of the %s on one sheet, without overflow', async (kind) => {
      const pdf = layOutHome(createHome(), kind, { settings });

      const { pageTexts, layoutErrors } = await printPdf(browser, createPdfRequest(pdf));

      expect(pageTexts).toHaveLength(pdf.pages.length);
      expect(layoutErrors).toEqual([]);
    });
  });

  it.each(Object.keys(DOOR_CARD_SIZES) as DoorCardSize[])(
    'prints all 84 labels on %s door cards',
    async (cardSize) => {
      const home = buildFullPanel(84).build();

      const { text, layoutErrors } = await printHome(home, 'door_card', { settings, cardSize });

      expect(home.breakers.filter(({ label }) => !text.includes(label))).toEqual([]);
      expect(layoutErrors).toEqual([]);
    },
  );
});

it.each([
  ['a tandem', '5a Bedroom 15 A 5b Office 20 A'],
  ['a quad of two pairs', '2a Dryer · tied to 4b 30 A 2b 4a Water heater 25 A 4b Dryer · tied to 2a 30 A'],
  ['a quad with single poles', '6a Attic 15 A 6b 8a Well pump 20 A'],
])('prints the numbers, labels and amperages of %s', async (_, expectedText) => {
  const { text } = await printHome(buildMixedPanel().build(), 'breaker_map');

  expect(text).toContain(expectedText);
});

it('prints a label of 40 wide letters and the longest units label without overlap', async () => {
  const home = new HomeBuilder().addBranch(1, { label: 'W'.repeat(40), amps: 400 }).build();
  const options = { settings: { unitsLabel: 'AMPERAGE' }, cardSize: 'small' } as const;

  const { text, layoutErrors } = await printHome(home, 'door_card', options);

  expect(text.replace(/ /g, '')).toContain(`${'W'.repeat(40)}400AMPERAGE`);
  expect(layoutErrors).toEqual([]);
});

it('continues notes that are longer than a page without losing a word', async () => {
  const words = Array.from({ length: 2000 }, (_, index) => `word${index}`);
  const notes = words.join(' ');
  const home = new HomeBuilder({ notes }, { notes }).addBranch(1, { notes }).addDevice('Island', { notes });

  const { text, layoutErrors } = await printHome(home.build(), 'report');

  expect(text.match(/word\d+/g)).toEqual([...words, ...words, ...words, ...words]);
  expect(layoutErrors).toEqual([]);
});

it('says "No panels documented" on the one page of an empty report', async () => {
  const { pageTexts } = await printHome(createEmptyDocument(new HomeBuilder().build().project), 'report');

  expect(pageTexts).toEqual([expect.stringContaining('No panels documented')]);
});

it.each(PDF_KINDS)('prints a script element as text in the %s', async (kind) => {
  const label = '<script>a()</script>';
  const home = new HomeBuilder().addBranch(1, { label }).addDevice(label, { circuitId: 'c1' });

  const { text } = await printHome(home.build(), kind);

  expect(text).toContain(label);
});
