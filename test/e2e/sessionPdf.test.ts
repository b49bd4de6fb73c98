import type { Browser } from 'playwright-core';

import type { Settings } from '../../src/domain/model/settings';
import { reportHazard } from '../../src/domain/troubleshooting/sessionEdits';
import { createPdfRequest } from '../../src/formats/pdf/base/pdfRequest';
import { layOutSessionPdf } from '../../src/formats/pdf/sessionPdf';
import { HomeBuilder } from '../support/HomeBuilder';
import { createPdfContext } from '../support/pdfContext';
import { createChainHome, SESSION_ID, SessionDriver } from '../support/SessionDriver';
import { getEditedDocument } from '../support/testContext';
import { launchChromium } from './support/chromium';
import { printPdf } from './support/printPdf';

let browser: Browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

function printSession({ document }: SessionDriver, settings: Partial<Settings> = {}) {
  const pdf = layOutSessionPdf(document, createPdfContext(document, settings), SESSION_ID);
  return printPdf(browser, createPdfRequest(pdf));
}

function startOutage() {
  return SessionDriver.start(createChainHome(), 'device_dead', 'Target');
}

/** Returns a session of 104 steps with the widest names and notes, whose 90th junction box failed. */
function createOversizedSession() {
  const wideText = 'W'.repeat(2000);
  const home = new HomeBuilder(
    { name: wideText.slice(0, 80), addressLabel: wideText.slice(0, 120) },
    { name: wideText, manufacturer: 'Zinsco' },
  )
    .addBranch(1, {}, { name: wideText, wireMaterial: 'aluminum' })
    .addJunctionBox('j0', { circuitId: 'c1' });
  for (let index = 1; index < 100; index += 1)
    home.addJunctionBox(`j${index}`).addConnection(`j${index - 1}`, `j${index}`);
  home.addDevice('Target', { name: wideText }).addConnection('j99', 'Target');
  const session = SessionDriver.start(home, 'device_dead', 'Target').markAll('pass');
  for (const { refId } of session.getView().steps) session.updateStep(refId, { note: `${wideText}\n\n` });
  return session.updateStep('j10', { result: 'fail' });
}

it('prints the finding, every step and the notes on one page', async () => {
  const session = startOutage()
    .markAll('pass')
    .updateStep('GFCI', { result: 'fail', note: 'Tripped after rain' });

  const { pageTexts, text, layoutErrors } = await printSession(session);

  expect(pageTexts).toHaveLength(1);
  expect(layoutErrors).toEqual([]);
  expect(text).toContain("Likely fault point: GFCI device 'GFCI'");
  expect(text).toMatch(/1 Check outlet 'B'.*Fail.*Tripped after rain.*6 Check panel 'Main Panel'/);
});

it.each(['letter', 'a4'] as const)('fits an oversized session on one %s page', async (paperSize) => {
  const { pageTexts, layoutErrors } = await printSession(createOversizedSession(), { paperSize });

  expect(pageTexts).toHaveLength(1);
  expect(layoutErrors).toEqual([]);
});

it('keeps the failed step and counts the omitted ones', async () => {
  const { text } = await printSession(createOversizedSession());

  expect(text).toMatch(/90 Check junction box 'j10'.*Not shown, to fit one page: \d+ checks/);
});

it('prints a reported hazard', async () => {
  const session = new SessionDriver(
    getEditedDocument(startOutage().document, reportHazard(SESSION_ID, 'burning')),
  );

  expect((await printSession(session)).text).toContain('Hazard reported: A burning smell');
});

it('prints markup in a note as text', async () => {
  const session = startOutage().updateStep('A', { note: '<script>x</script>' });

  expect((await printSession(session)).text).toContain('<script>x</script>');
});
