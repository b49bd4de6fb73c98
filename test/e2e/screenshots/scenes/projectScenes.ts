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
    homes: ['usual', 'clients', 'long'],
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
  {
    name: 'storage',
    homes: ['usual'],
    async run(preview, capture) {
      await preview.page.evaluate(
        `Object.keys(localStorage).filter((key) => key.includes('/project/')).forEach((key) => localStorage.setItem(key, '{'))`,
      );
      await preview.openProject();
      await capture('unreadable-project');
      await preview.page.addInitScript(
        'Storage.prototype.getItem = () => { throw new Error("Injected read failure"); }',
      );
      await preview.page.reload();
      await preview.getControl('button', 'Try again').waitFor();
      await capture('read-error');
    },
  },
];
