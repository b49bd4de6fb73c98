import type { Scene } from '../Scene';

export const SCENES: Scene[] = [
  {
    name: 'projects',
    homes: ['none'],
    async run(preview, capture) {
      await capture('list');
      await preview.importFile('broken.bbproj.json', '{"formatVersion":');
      await capture('import-error');
    },
  },
  {
    name: 'projects',
    homes: ['usual', 'long'],
    async run(preview, capture) {
      await capture('list');
      await preview.tapButton(/^Options for/);
      await capture('menu');
      await preview.tapButton('Delete project');
      await capture('delete');
      await preview.failWrites();
      await preview.tapButton('Delete');
      await capture('delete-error');
    },
  },
];
