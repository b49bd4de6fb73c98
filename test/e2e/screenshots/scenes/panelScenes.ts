import type { ProjectDocument } from '../../../../src/domain/model/document';
import type { Panel } from '../../../../src/domain/model/schemas';
import { HomeBuilder } from '../../../support/HomeBuilder';
import type { Preview } from '../../support/Preview';
import { getCenter, liftWithTouch } from '../../support/touchDrag';
import type { Scene } from '../Scene';

/** A panel with every kind of breaker. */
function createMixedHome(panel: Partial<Panel>): ProjectDocument {
  return new HomeBuilder({}, { slotCount: 20, mainAmps: 200, busAmps: 200, location: 'Kitchen', ...panel })
    .addBreaker('main', { type: 'main', poles: 2, amps: 200 })
    .addBranch(1, { label: 'Range', poles: 2, amps: 40 })
    .addBranch(2, { label: 'Kitchen lights', amps: 15, type: 'afci' })
    .addBranch(4, { label: 'Bathroom', type: 'gfci', state: 'tripped' })
    .addBranch(5, { label: 'Bedroom', amps: 15, slotPosition: 'upper' })
    .addBreaker('office', { label: 'Office', amps: 15, slot: 5, slotPosition: 'lower' })
    .addBreaker('feeder', { slot: 6, poles: 2, amps: 100 })
    .addPanel('Garage', { fedFromBreakerId: 'feeder', slotCount: 2, hasMainBreaker: false })
    .addBranch(11, { label: 'Well pump', poles: 2, slotPosition: 'outer' })
    .addBreaker('heater', { label: 'Water heater', amps: 30, slot: 11, poles: 2, slotPosition: 'inner' })
    .addBranch(10, { label: 'Furnace', amps: 30, state: 'off' }, { wireGauge: '14', wireMaterial: 'copper' })
    .addBreaker('spare', { slot: 12, role: 'spare', amps: 20 })
    .addBreaker('solar', { label: 'Solar', slot: 14, poles: 2, role: 'backfeed', amps: 40 })
    .addBreaker('blank', { slot: 15, slotPosition: 'upper' })
    .addBreaker('dryer', { label: 'Dryer', poles: 2, amps: 30 })
    .addBreaker('porch', { label: 'Porch', amps: 15 })
    .addBreaker('sump', { label: 'Sump pump', amps: 20 })
    .build();
}

async function openPanelsTab(preview: Preview) {
  await preview.openProject();
  await preview.openTab('Panels');
}

function openPanel(preview: Preview, name = 'Main Panel') {
  return preview.tapButton(new RegExp(`^${name}.* slots used`));
}

export const SCENES: Scene[] = [
  {
    name: 'panels',
    homes: ['empty'],
    async run(preview, capture) {
      await openPanelsTab(preview);
      await capture('tab');
      await preview.tapButton('Add panel');
      await capture('editor');
      await preview.tapButton('Save');
      await openPanel(preview);
      await capture('detail');
      await preview.tapButton('Fill empty slots');
      await preview.enterText('Label of breaker 1', 'Kitchen counter');
      await preview.tapButton('20 amps, then next breaker');
      await capture('list');
      await preview.enterText('Amperage of breaker 2', '5');
      await preview.tapButton('Save');
      await capture('list-error');
    },
  },
  {
    name: 'panels',
    homes: ['usual', 'crowded', 'long'],
    async run(preview, capture) {
      await openPanelsTab(preview);
      await capture('tab');
      await openPanel(preview);
      await capture('detail');
      await preview.tapButton(/^Breaker 2, /);
      await capture('breaker');
      await preview.getControl('button', 'Delete breaker').scrollIntoViewIfNeeded();
      await capture('breaker-end');
      await preview.tapControl('radio', 'Two poles');
      await preview.enterText('Amperage (A)', '400');
      await preview.tapButton('Save');
      await capture('breaker-error');
      await preview.tapButton('Back');
      await preview.tapButton('Discard');
      await preview.tapButton('Panel menu');
      await capture('menu');
      await preview.tapButton('Label all breakers');
      await capture('list');
      await preview.tapButton('Back');
      await preview.tapButton(/^Specification/);
      await preview.enterText('Slots, both sides together', '12');
      await preview.tapButton('Save');
      await capture('editor-error');
      await preview.tapButton('More details');
      await preview.getControl('button', 'Delete panel').scrollIntoViewIfNeeded();
      await capture('editor-end');
    },
  },
  {
    name: 'panel-highlight',
    homes: ['usual'],
    async run(preview, capture) {
      await preview.openProject();
      await preview.tapButton('Search this home');
      await preview.enterText('Name, room, note or breaker', 'breaker 14');
      await preview.tapButton(/^Breaker 14 /);
      await preview.tapButton('Show in the panel');
      await capture('detail');
    },
  },
  {
    name: 'panel-mixed',
    homes: ['usual'],
    transformHome: () => createMixedHome({}),
    async run(preview, capture) {
      await openPanelsTab(preview);
      await openPanel(preview);
      await capture('detail');
      await preview
        .getControl('button', 'Slot 9, empty')
        .evaluate((slot) => slot.scrollIntoView({ block: 'nearest' }));
      const finger = await liftWithTouch(
        preview.page,
        preview.getControl('button', /^Unplaced breaker, Dryer/),
      );
      const { x, y } = await getCenter(preview.getControl('button', 'Slot 7, empty'));
      await finger.moveTo({ x: x + 14, y: y + 22 });
      await capture('drag');
      await finger.moveTo(await getCenter(preview.getControl('button', 'Slot 9, empty')));
      await capture('drag-invalid');
      await finger.release();
      await capture('drag-rejected');
      await preview.page.getByRole('alert').waitFor({ state: 'detached' });
      await preview.tapButton(/^Breaker 5a/);
      await capture('tandem');
      await preview.tapButton('Cancel');
      await preview.tapButton('Slot 7, empty');
      await capture('empty-slot');
      await preview.tapButton('Cancel');
      await preview.tapButton(/^Breaker 10, /);
      await capture('finding');
      await preview.tapButton('Back');
      await preview.tapButton('Back');
      await openPanel(preview, 'Garage');
      await capture('two-slots');
    },
  },
  {
    name: 'panel-inverted',
    homes: ['usual'],
    transformHome: () => createMixedHome({ isInverted: true, numberingScheme: 'column_sequential' }),
    async run(preview, capture) {
      await openPanelsTab(preview);
      await openPanel(preview);
      await preview.getControl('button', /^Main breaker/).evaluate((main) => main.scrollIntoView());
      await capture('detail');
      await liftWithTouch(preview.page, preview.getControl('button', /^Breaker 11, /));
      await capture('lifted');
    },
  },
];
