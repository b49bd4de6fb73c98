import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../fakes/createFakeServices';
import {
  enterText,
  launchApp,
  launchProject,
  openProject,
  openTab,
  pressButton,
  pressControl,
} from '../../support/appDriver';
import { HomeBuilder } from '../../support/HomeBuilder';
import { openPanel } from '../../support/panelDriver';

function createBuilder() {
  return new HomeBuilder({}, { slotCount: 12 })
    .addBranch(10, { poles: 2 })
    .addPanel('Garage', { slotCount: 4 })
    .addBreaker('garage breaker', { panelId: 'Garage', slot: 1, label: 'Workbench' });
}

async function openPanelEditor(panelName: string, builder = createBuilder()) {
  const app = await launchProject(builder.build());
  await openPanel(panelName);
  await pressButton(/^Specification/);
  return app;
}

it('creates "Main Panel" with the default slot count and its main breaker', async () => {
  const home = { ...new HomeBuilder().build(), panels: [] };
  const services = await launchApp(createFakeServices([home], { defaultSlotCount: 24 }));
  await openProject('Test home');
  await openTab('Panels');
  await pressButton('Add panel');
  await pressControl('radio', 'Yes');
  await pressControl('radio', '200');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Main Panel, 200 A · 24 slots/ })).toBeOnTheScreen();
  expect(services.projectStore.listDocuments()[0]?.breakers).toMatchObject([{ type: 'main', amps: 200 }]);
});

it('names the breaker that a smaller slot count would exclude', async () => {
  const { services } = await openPanelEditor('Main Panel');
  await enterText('Slots, both sides together', '10');
  await pressButton('Save');

  expect(screen.getByText('Too few slots for breaker 10/12. Move it first.')).toBeOnTheScreen();
  expect(services.projectStore.writeCount).toBe(0);
});

it('saves a new numbering only after the renumbering is confirmed', async () => {
  const { services } = await openPanelEditor('Main Panel');
  await pressButton('More details');
  await pressButton(/^Numbering/);
  await pressButton('One side, then the other');
  await pressButton('Save');
  expect(screen.getByText(/breaker 10\/12 becomes 11\/12\. Reprint/)).toBeOnTheScreen();
  expect(services.projectStore.writeCount).toBe(0);

  await pressButton('Renumber');
  expect(screen.getByRole('button', { name: /^Breaker 11\/12, / })).toBeOnTheScreen();
});

it('offers no breaker of the panel itself as its feeder', async () => {
  await openPanelEditor('Garage');
  await pressButton('Fed from breaker, None');

  expect(screen.getAllByRole('button', { name: /^Breaker \d/ })).toHaveLength(1);
  expect(screen.queryByText(/Workbench/)).toBeNull();
});

it('replaces the feed-through lugs when a feeder is picked', async () => {
  const builder = createBuilder().addPanel('Shed', { fedFromPanelId: 'Garage' });
  const { getStoredDocument } = await openPanelEditor('Shed', builder);
  await pressButton('Fed from breaker, None');
  await pressButton(/^Breaker 10\/12/);
  await pressButton('Save');

  expect(getStoredDocument().panels[2]).toMatchObject({ fedFromBreakerId: 'b10', fedFromPanelId: null });
});

it('removes a connection that feeds the panel', async () => {
  const builder = createBuilder().addJunctionBox('Pull box').addConnection('Pull box', 'Garage');
  const { getStoredDocument } = await openPanelEditor('Garage', builder);
  await pressButton('Remove the connection from Pull box');
  await pressButton('Save');

  expect(getStoredDocument().connections).toEqual([]);
});

it('returns to the Panels tab after a delete', async () => {
  await openPanelEditor('Garage');
  await pressButton('Delete panel');
  await pressButton('Delete');

  expect(screen.getByRole('button', { name: 'Add panel' })).toBeOnTheScreen();
});
