import type { Browser } from 'playwright-core';

import type { Panel } from '../../src/domain/model/schemas';
import { HomeBuilder } from '../support/HomeBuilder';
import { launchChromium } from './support/chromium';
import { Preview } from './support/Preview';
import { getCenter, liftWithTouch } from './support/touchDrag';

type Name = string | RegExp;

let browser: Browser;
let preview: Preview;

beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());
afterEach(async () => {
  await preview.close();
  expect(preview.loggedProblems).toEqual([]);
});

async function navigateToPanel() {
  await preview.openProject();
  await preview.openTab('Panels');
  await preview.tapButton(/^Main Panel, /);
}

async function openPanel(panel: Partial<Panel>) {
  const home = new HomeBuilder({}, panel)
    .addBranch(7, { label: 'Bedroom' })
    .addBreaker('porch', { label: 'Porch', amps: 15 })
    .addBreaker('dryer', { label: 'Dryer', amps: 30, poles: 2 })
    .build();
  preview = await Preview.open(browser, { documents: [home] });
  await navigateToPanel();
}

function getButton(name: Name) {
  return preview.getControl('button', name);
}

async function dragBreaker(sourceName: Name, targetName: Name) {
  const finger = await liftWithTouch(preview.page, getButton(sourceName));
  await finger.moveTo(await getCenter(getButton(targetName)));
  await finger.release();
}

function getBreakerLabel(label: string) {
  return getButton(new RegExp(`^(Unplaced breaker|Breaker [^,]+), ${label}`)).getAttribute('aria-label');
}

it('keeps a breaker that was dragged from the tray in its slot after a reload', async () => {
  await openPanel({ slotCount: 20 });
  await dragBreaker(/^Unplaced breaker, Porch/, 'Slot 5, empty');
  await preview.page.reload();
  await navigateToPanel();

  expect(await getBreakerLabel('Porch')).toMatch(/^Breaker 5, /);
});

it('moves a breaker to the other column', async () => {
  await openPanel({ slotCount: 20 });
  await dragBreaker(/^Breaker 7, /, 'Slot 2, empty');

  expect(await getBreakerLabel('Bedroom')).toMatch(/^Breaker 2, /);
});

it('moves a breaker to the tray', async () => {
  await openPanel({ slotCount: 20 });
  await dragBreaker(/^Breaker 7, /, /^Unplaced breaker, Porch/);

  expect(await getBreakerLabel('Bedroom')).toMatch(/^Unplaced breaker, /);
});

it('rejects a two-pole breaker above an occupied slot, and gives the reason', async () => {
  await openPanel({ slotCount: 20 });
  await dragBreaker(/^Unplaced breaker, Dryer/, 'Slot 5, empty');

  expect(await preview.page.getByRole('alert').innerText()).toBe('Slot 7 is taken by Bedroom');
  expect(await getBreakerLabel('Dryer')).toMatch(/^Unplaced breaker, /);
});

it('covers the two rows under the breaker in an inverted panel', async () => {
  await openPanel({ slotCount: 12, isInverted: true });
  await dragBreaker(/^Unplaced breaker, Dryer/, 'Slot 6, empty');

  expect(await getBreakerLabel('Dryer')).toMatch(/^Breaker 4\/6, /);
});

it('drops into slot 83 after the edge has scrolled an 84-slot panel', async () => {
  await openPanel({ slotCount: 84 });
  const finger = await liftWithTouch(preview.page, getButton(/^Unplaced breaker, Porch/));
  const trayTitle = await getCenter(preview.getControl('heading', 'Unplaced breakers'));
  const edgeY = trayTitle.y - 40;
  await finger.moveTo({ x: 100, y: edgeY });
  const lastSlot = getButton('Slot 83, empty');
  while ((await getCenter(lastSlot)).y > edgeY - 40) await preview.page.waitForTimeout(100);
  await finger.moveTo({ x: 100, y: 300 });
  await finger.moveTo(await getCenter(lastSlot));
  await finger.release();

  expect(await getBreakerLabel('Porch')).toMatch(/^Breaker 83, /);
});
