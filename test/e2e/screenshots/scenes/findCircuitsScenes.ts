import type { ProjectDocument } from '../../../../src/domain/model/document';
import type { Preview } from '../../support/Preview';
import type { Scene } from '../Scene';

const SAFETY_CONFIRMATION = 'It is all taken care of';

async function openMenu(preview: Preview) {
  await preview.openProject();
  await preview.tapButton('Project menu');
  await preview.tapButton('Find circuits');
}

function tapTile(preview: Preview, tileIndex: number) {
  return preview.page.getByRole('checkbox').nth(tileIndex).tap();
}

/** Makes the first device critical without a breaker, and the devices of the first circuit critical. */
function addCriticalLoads(document: ProjectDocument): ProjectDocument {
  const firstBreaker = document.breakers.find(({ slot }) => slot === 1);
  const circuitId = document.circuits.find(({ breakerId }) => breakerId === firstBreaker?.id)?.id;
  const devices = document.devices.map((device, deviceIndex) =>
    deviceIndex === 0
      ? { ...device, name: 'Sump pump', circuitId: null, isCriticalLoad: true }
      : { ...device, isCriticalLoad: device.circuitId === circuitId },
  );
  return { ...document, devices, connections: [] };
}

export const SCENES: Scene[] = [
  {
    name: 'find-menu',
    homes: ['empty', 'usual', 'crowded', 'long'],
    async run(preview, capture) {
      await openMenu(preview);
      await capture('menu');
    },
  },
  {
    name: 'find-suspect',
    homes: ['usual'],
    transformHome: (document) => ({
      ...document,
      panels: document.panels.map((panel) => ({ ...panel, manufacturer: 'Zinsco' })),
    }),
    async run(preview, capture) {
      await openMenu(preview);
      await capture('menu');
    },
  },
  {
    name: 'find-critical',
    homes: ['usual'],
    transformHome: addCriticalLoads,
    async run(preview, capture) {
      await openMenu(preview);
      await preview.tapButton('One breaker at a time');
      await capture('1-safety');
      await preview.tapControl('checkbox', /^Sump pump/);
      await preview.tapButton(SAFETY_CONFIRMATION);
      await capture('2-check');
    },
  },
  {
    name: 'find-round',
    homes: ['usual', 'crowded', 'long'],
    async run(preview, capture) {
      await openMenu(preview);
      await preview.tapButton('One breaker at a time');
      await capture('1-safety');
      await preview.tapButton(SAFETY_CONFIRMATION);
      await capture('2-check');
      await preview.tapButton(/^They work/);
      await preview.tapButton(/^Add outlet in/);
      await preview.tapButton(/^Add light in/);
      await capture('3-mark');
      await preview.tapButton('Back');
      await capture('4-restore');
      await preview.tapButton('It is back on');
      await tapTile(preview, 1);
      await capture('5-confirm');
      await preview.tapButton('Record 1 of 2');
      await preview.tapButton('Finish');
      await capture('6-closing');
    },
  },
  {
    name: 'find-error',
    homes: ['usual'],
    async run(preview, capture) {
      await openMenu(preview);
      await preview.tapButton('One breaker at a time');
      await preview.tapButton(SAFETY_CONFIRMATION);
      await preview.tapButton(/^They work/);
      await preview.tapControl('checkbox', /recorded on breaker 14/);
      await capture('1-conflict');
      await preview.failWrites();
      await preview.tapButton(/^Move it to/);
      await capture('2-save');
      await preview.tapButton('Back');
      await preview.tapButton('Later');
      await capture('3-banner');
    },
  },
  {
    name: 'find-search',
    homes: ['usual', 'long'],
    async run(preview, capture) {
      await openMenu(preview);
      await preview.tapButton('Which breaker is this outlet on?');
      await preview.tapButton(/, (Outlet|Light), /);
      await preview.tapButton(SAFETY_CONFIRMATION);
      await capture('1-check');
      await preview.tapButton('It has power');
      await capture('2-feeder');
      await preview.tapButton('Skip this breaker');
      await capture('3-question');
      await preview.tapButton('No power');
      await capture('4-restore');
      while ((await preview.getControl('button', 'It came back').count()) === 0) {
        await preview.tapButton(/back on$/);
        await preview.tapButton('No power');
        await preview.getControl('button', 'Change my answer').waitFor();
      }
      await preview.tapButton('It came back');
      await preview.tapButton('No power');
      await capture('5-return');
      await preview.tapButton('It came back');
      await capture('6-result');
    },
  },
  {
    name: 'find-unconfirmed',
    homes: ['usual'],
    async run(preview, capture) {
      await openMenu(preview);
      await preview.tapButton('Which breaker is this outlet on?');
      await preview.tapButton(/, (Outlet|Light), /);
      await preview.tapButton(SAFETY_CONFIRMATION);
      await preview.tapButton('It has power');
      await preview.tapButton('It can lose power now');
      await preview.tapButton('No power');
      await preview.tapButton('Still dead');
      await capture('result');
    },
  },
  {
    name: 'find-gfci',
    homes: ['usual'],
    async run(preview, capture) {
      await openMenu(preview);
      await preview.tapButton('What does this GFCI protect?');
      await preview.tapButton(/^Kitchen GFCI, /);
      await preview.tapButton(SAFETY_CONFIRMATION);
      await preview.tapButton(/^They work/);
      await tapTile(preview, 0);
      await tapTile(preview, 1);
      await capture('mark');
    },
  },
];
