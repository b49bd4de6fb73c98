import type { Preview } from '../../support/Preview';
import type { Scene } from '../Scene';

async function openTroubleshootTab(preview: Preview) {
  await preview.openProject();
  await preview.openTab('Troubleshoot');
}

async function chooseTarget(preview: Preview, symptomName: string, targetName: string) {
  await preview.tapButton(symptomName);
  await preview.enterText('Search', targetName);
  await preview.page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${targetName}`) })
    .first()
    .tap();
}

async function acknowledgeSafety(preview: Preview) {
  await preview.tapButton('I understand');
  await preview.tapButton('None of these');
}

async function markStep(preview: Preview, result: string) {
  await preview.tapButton(result);
  await preview.page.waitForTimeout(200);
}

export const SCENES: Scene[] = [
  {
    name: 'troubleshoot-tab',
    homes: ['empty', 'usual', 'crowded'],
    async run(preview, capture) {
      await openTroubleshootTab(preview);
      await capture('start');
    },
  },
  {
    name: 'troubleshoot-outlet',
    homes: ['usual', 'long'],
    async run(preview, capture) {
      await openTroubleshootTab(preview);
      await chooseTarget(preview, 'Outlet or fixture dead', 'Island');
      await capture('1-safety');
      await preview.tapButton('I understand');
      await capture('2-hazards');
      await preview.tapButton('None of these');
      await capture('3-target-check');
      await markStep(preview, 'Pass');
      await preview.tapControl('radio', 'No power here either');
      await markStep(preview, 'Pass');
      await capture('4-step');
      await markStep(preview, 'Fail');
      await capture('5-fault');
      await preview.tapControl('radio', 'It trips with everything unplugged');
      await capture('6-downstream');
      await preview.tapButton('Mark resolved');
      await capture('7-resolved');
      await preview.tapButton('Back');
      await capture('8-history');
    },
  },
  {
    name: 'troubleshoot-porch',
    homes: ['usual'],
    async run(preview, capture) {
      await openTroubleshootTab(preview);
      await chooseTarget(preview, 'Outlet or fixture dead', 'Porch outlet');
      await acknowledgeSafety(preview);
      await markStep(preview, 'Skip');
      await capture('1-circuit');
      await markStep(preview, 'Pass');
      await capture('2-breaker');
      await markStep(preview, 'Pass');
      await markStep(preview, 'Pass');
      await capture('3-loose-connection');
      await preview.tapButton(/Stop now$/);
      await preview.tapButton(/^A burning smell/);
      await capture('4-hazard-advice');
      await preview.tapButton('Stop and save this');
      await capture('5-stopped');
    },
  },
  {
    name: 'troubleshoot-unmapped',
    homes: ['usual'],
    async run(preview, capture) {
      await openTroubleshootTab(preview);
      await chooseTarget(preview, 'Outlet or fixture dead', 'Closet light');
      await acknowledgeSafety(preview);
      await capture('1-link-step');
      await preview.failWrites();
      await preview.enterText('Note', 'Went out during the storm');
      await markStep(preview, 'Pass');
      await capture('2-save-error');
    },
  },
  {
    name: 'troubleshoot-aluminum',
    homes: ['usual'],
    transformHome: (home) => ({
      ...home,
      circuits: home.circuits.map((circuit) => ({ ...circuit, wireMaterial: 'aluminum' })),
    }),
    async run(preview, capture) {
      await openTroubleshootTab(preview);
      await chooseTarget(preview, 'Breaker trips', 'Breaker 14');
      await acknowledgeSafety(preview);
      await capture('circuit');
    },
  },
  {
    name: 'troubleshoot-room',
    homes: ['crowded'],
    async run(preview, capture) {
      await openTroubleshootTab(preview);
      await preview.tapButton('Whole room dead');
      await preview.tapButton(/, Room, /);
      await capture('1-devices');
      await preview.tapButton('Done');
      await acknowledgeSafety(preview);
      await capture('2-steps');
    },
  },
];
