import type { ProjectDocument } from '../../../../src/domain/model/document';
import type { Preview } from '../../support/Preview';
import type { Scene } from '../Scene';

async function openSearchResult(preview: Preview, query: string, resultName: RegExp) {
  await preview.tapButton('Search this home');
  await preview.enterText('Name, room, note or breaker', query);
  await preview.tapButton(resultName);
}

function addWiringFaults(home: ProjectDocument): ProjectDocument {
  return {
    ...home,
    circuits: home.circuits.map((circuit) =>
      circuit.name.startsWith('Fridge') ? { ...circuit, wireGauge: '14', wireMaterial: 'copper' } : circuit,
    ),
    devices: home.devices.map((device) =>
      /^(Island|By the sink)/.test(device.name) ? { ...device, loadWatts: 1500 } : device,
    ),
  };
}

export const SCENES: Scene[] = [
  {
    name: 'home',
    homes: ['empty', 'usual', 'crowded', 'long'],
    transformHome: addWiringFaults,
    async run(preview, capture) {
      await preview.openProject();
      await capture('map');
      await preview.openTab('Trace');
      await capture('trace-start');
      await preview.tapButton('Search this home');
      await preview.enterText('Name, room, note or breaker', 'kitchen');
      await capture('search');
      await preview.tapButton('Back');
      await preview.tapButton('Project menu');
      await capture('menu');
      await preview.tapButton('Worth checking');
      await capture('findings');
      await preview.tapButton('Back');
      await preview.tapButton(/devices ›/);
      await capture('counts');
      await preview.tapButton(/^Circuits/);
      await capture('circuits');
    },
  },
  {
    name: 'map',
    homes: ['usual', 'long'],
    async run(preview, capture) {
      await preview.openProject();
      await preview.tapButton(/^Add to /);
      await preview.tapButton('Add Outlet');
      await capture('quick-add');
      await preview.tapButton(/^Circuit/);
      await capture('picker');
      await preview.tapButton('Close');
      await preview.tapButton('Done');
      await preview.tapButton('Select');
      await preview.tapControl('checkbox', /^Furnace/);
      await capture('select');
      await preview.tapButton('Cancel');
      await preview.tapButton(/^Edit room/);
      await capture('room');
      await preview.tapButton('Back');
      await preview.tapButton('Project menu');
      await preview.tapButton('Reorder floors');
      await capture('floor-order');
    },
  },
  {
    name: 'editor',
    homes: ['usual', 'long'],
    transformHome: addWiringFaults,
    async run(preview, capture) {
      await preview.openProject();
      await openSearchResult(preview, 'sink', /^By the sink/);
      await capture('device');
      await preview.tapButton('More details');
      await preview.getControl('button', 'Delete device').scrollIntoViewIfNeeded();
      await capture('device-details');
      await preview.tapButton('Delete device');
      await capture('delete-blocked');
      await preview.tapButton('Cancel');
      await preview.tapButton('Trace');
      await capture('trace-upstream');
      await preview.tapButton(/^Kitchen counter.*Circuit/);
      await capture('circuit');
      await preview.enterText('Name', '');
      await preview.tapButton('Save');
      await capture('invalid');
      await preview.failWrites();
      await preview.enterText('Name', 'Counter');
      await preview.tapButton('Save');
      await capture('save-error');
    },
  },
  {
    name: 'editor',
    homes: ['usual', 'long'],
    async run(preview, capture) {
      await preview.openProject();
      await preview.tapButton(/^Edit floor/);
      await capture('floor');
      await preview.tapButton('Back');
      await openSearchResult(preview, 'JB1', /^Attic JB1/);
      await capture('junction-box');
      await preview.tapButton(/^Circuit, /);
      await preview.tapButton(/^Range/);
      await preview.tapButton('Save');
      await capture('circuit-move');
    },
  },
  {
    name: 'trace',
    homes: ['usual', 'crowded', 'long'],
    async run(preview, capture) {
      await preview.openProject();
      await preview.openTab('Trace');
      await preview.tapButton('Choose where to start');
      await preview.enterText('Search', 'main panel');
      await preview.tapButton(/^Main Panel.*, Panel/);
      await capture('downstream');
      await preview.tapControl('radio', 'What feeds this');
      await capture('panel-shutoff');
    },
  },
  {
    name: 'setup',
    homes: ['empty', 'usual', 'long'],
    transformHome: (home) => ({ ...home, project: { ...home.project, setupStep: 0 } }),
    async run(preview, capture) {
      await preview.openProject();
      await capture('0-banner');
      await preview.tapButton(/Resume setup/);
      for (let stepNumber = 1; stepNumber < 7; stepNumber += 1) {
        await capture(`${stepNumber}`);
        await preview.tapButton('Skip');
      }
      await capture('7');
    },
  },
  {
    name: 'settings',
    homes: ['usual'],
    async run(preview, capture) {
      await preview.tapButton('New project');
      await capture('new-project');
      await preview.tapButton('Back');
      await preview.tapButton('Settings');
      await capture('index');
      await preview.tapButton(/^Default slot count/);
      await preview.enterText('Default slot count', '7');
      await preview.tapButton('Save');
      await capture('invalid');
    },
  },
];
