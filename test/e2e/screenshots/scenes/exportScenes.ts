import type { Scene } from '../Scene';

const PREVIEW_BUTTON = /^Preview .*pages?$/;

export const SCENES: Scene[] = [
  {
    name: 'export',
    homes: ['usual', 'crowded', 'long'],
    async run(preview, capture) {
      await preview.openProject();
      await preview.openTab('Export');
      await capture('breaker-map');
      await preview.tapButton(PREVIEW_BUTTON);
      await capture('viewer');
      await preview.tapButton('Zoom in');
      await capture('viewer-zoomed');
      await preview.tapButton('Close');
      await preview.tapButton(/^Panel, /);
      await capture('panel-menu');
      await preview.tapButton('Cancel');
      for (const name of ['Full report', 'Plate labels', 'Door card']) {
        await preview.tapControl('radio', name);
        await preview.getControl('button', PREVIEW_BUTTON).waitFor();
        await capture(name.toLowerCase().replace(' ', '-'));
      }
      await preview.tapButton(/^Card size/);
      await capture('card-sizes');
      await preview.tapButton('Cancel');
      await preview.getControl('button', /^Export devices/).scrollIntoViewIfNeeded();
      await capture('data-files');
    },
  },
  {
    name: 'export',
    homes: ['empty'],
    async run(preview, capture) {
      await preview.openProject();
      await preview.openTab('Export');
      await capture('full-report');
      await preview.tapControl('radio', 'Breaker map');
      await capture('breaker-map');
      await preview.tapControl('radio', 'Plate labels');
      await capture('plate-labels');
    },
  },
  {
    name: 'export',
    homes: ['usual'],
    async run(preview, capture) {
      await preview.openProject();
      await preview.openTab('Export');
      await preview.page.evaluate(
        'URL.createObjectURL = () => { throw new Error("Injected export failure"); }; undefined',
      );
      await preview.tapButton('Export PDF');
      await capture('error');
    },
  },
];
