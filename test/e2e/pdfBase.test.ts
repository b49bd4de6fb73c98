import { execFileSync } from 'node:child_process';
import type { Browser } from 'playwright-core';

import type { Settings } from '../../src/domain/model/settings';
import { createPdfDocument, createTitleBlocks, getContentSize } from '../../src/formats/pdf/base/pageShell';
import { createPdfRequest } from '../../src/formats/pdf/base/pdfRequest';
import { createTable, type TableRow } from '../../src/formats/pdf/base/table';
import { createHeading } from '../../src/formats/pdf/base/textBlocks';
import { HomeBuilder } from '../support/HomeBuilder';
import { createPdfContext } from '../support/pdfContext';
import { launchChromium } from './support/chromium';
import { printPdf } from './support/printPdf';

const COLUMNS = [
  { title: 'Item', weight: 1 },
  { title: 'Note', weight: 3 },
];
const MANY_ROWS = Array.from({ length: 100 }, (_, index) => [`Item ${index}`, 'Checked']);

let browser: Browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

function printTable(rows: TableRow[], settings: Partial<Settings> = {}) {
  const context = createPdfContext(new HomeBuilder().build(), settings);
  const { width } = getContentSize(context);
  const pdf = createPdfDocument(context, 'Checklist', [
    ...createTitleBlocks(context, 'Checklist'),
    ...createHeading('Items', width),
    ...createTable(COLUMNS, [{ rows }], width),
  ]);
  return printPdf(browser, createPdfRequest(pdf));
}

it.each(['letter', 'a4'] as const)('prints each numbered page on one %s sheet', async (paperSize) => {
  const { pageTexts } = await printTable(MANY_ROWS, { paperSize });

  expect(pageTexts.map((text) => text.match(/Page \d+ of \d+/g))).toEqual([
    ['Page 1 of 3'],
    ['Page 2 of 3'],
    ['Page 3 of 3'],
  ]);
});

it.each([
  ['letter', '(letter)'],
  ['a4', '(A4)'],
] as const)('uses the %s paper size', async (paperSize, expectedName) => {
  const { bytes } = await printTable([], { paperSize });

  expect(execFileSync('pdfinfo', ['-'], { input: bytes }).toString()).toContain(expectedName);
});

it.each([
  ['the widest letter', 'W'.repeat(300)],
  ['Cyrillic', 'Щиток в подвале '.repeat(30)],
  ['Chinese', '厨房插座'.repeat(60)],
  ['accented letters', 'Éclairage extérieur, façade '.repeat(20)],
])('keeps text in %s inside its column', async (_, text) => {
  const { layoutErrors } = await printTable([[text, text]]);

  expect(layoutErrors).toEqual([]);
});
