import { generateHome } from '../../../../dev/generateHome';
import { getFeedGraph } from '../../../../src/domain/feedGraph/buildFeedGraph';
import { serializeDeviceCsv } from '../../../../src/formats/schedule/exportCsv';
import { readSchedule } from '../../../support/scheduleImport';
import type { Preview } from '../../support/Preview';
import type { Scene } from '../Scene';

const LONG_SCHEDULE = [
  'Panel,Breaker,Label,Amps,Colour of the cable where it leaves the panel',
  'Detached workshop behind the old orchard wall,1,"Outlets along the north wall, behind the built-in bookcase",20,Yellow',
  'Detached workshop behind the old orchard wall,3,"Outlets along the north wall, behind the built-in bookcase",20,Yellow',
  'Detached workshop behind the old orchard wall,the one under the main,Unknown cable that runs towards the pond,15,Grey',
].join('\n');

function importSample(preview: Preview, fileName: string) {
  return preview.importFile(fileName, readSchedule(fileName));
}

async function answerQuestion(preview: Preview, optionName: string | RegExp) {
  await preview.tapButton(/^Answer \d+ question/);
  await preview.tapButton(optionName);
}

async function scrollDown(preview: Preview, distance: number) {
  await preview.page.mouse.move(160, 400);
  await preview.page.mouse.wheel(0, distance);
}

export const SCENES: Scene[] = [
  {
    name: 'schedule-paste',
    homes: ['none'],
    async run(preview, capture) {
      await preview.tapButton('Paste spreadsheet cells');
      await capture('empty');
      await preview.tapButton('Preview');
      await capture('error');
      await preview.enterText('Spreadsheet cells', 'Fruit\tColour\nApple\tRed');
      await preview.tapButton('Preview');
      await capture('nothing-found');
    },
  },
  {
    name: 'schedule-refused',
    homes: ['none'],
    async run(preview, capture) {
      await preview.importFile('Panel schedule.xlsx', 'PK\u0003\u0004');
      await capture('workbook');
    },
  },
  {
    name: 'schedule-breakers',
    homes: ['none'],
    async run(preview, capture) {
      await importSample(preview, 'tandem-quad-subpanel.csv');
      await capture('questions');
      await answerQuestion(preview, /^Odd and even/);
      await answerQuestion(preview, /^Odd and even/);
      await preview.tapButton(/^Answer/);
      await capture('feed');
      await preview.tapButton(/^10\/12/);
      await capture('ready');
      await preview.tapButton(/^Assumptions/);
      await capture('assumptions');
      await preview.tapButton('Import');
      await capture('done');
    },
  },
  {
    name: 'schedule-sequential',
    homes: ['none'],
    async run(preview, capture) {
      await importSample(preview, 'column-sequential.csv');
      await answerQuestion(preview, /^Down each column/);
      await preview.tapButton(/^Answer/);
      await capture('slot-count');
      await preview.tapButton('22');
      await preview.tapButton(/^Not imported/);
      await preview.failWrites();
      await preview.tapButton('Import');
      await capture('save-error');
    },
  },
  {
    name: 'schedule-devices',
    homes: ['usual'],
    async run(preview, capture) {
      await importSample(preview, 'device-list.tsv');
      await preview.tapButton(/^Answer/);
      await capture('question');
      await preview.tapButton(/^Halves of one tandem/);
      await preview.tapButton(/^Import into/);
      await preview.tapButton(/^Maple Street/);
      await answerQuestion(preview, 'Main Panel');
      await answerQuestion(preview, /^Yes, the one on/);
      await preview.tapButton(/^Imported with a note/);
      await capture('existing');
      await preview.tapButton(/^Columns/);
      await capture('columns');
    },
  },
  {
    name: 'schedule-crowded',
    homes: ['none'],
    async run(preview, capture) {
      await preview.importFile('Estate - devices.csv', serializeDeviceCsv(getFeedGraph(generateHome(10, 7))));
      await capture('questions');
      await scrollDown(preview, 560);
      await capture('panel');
      await scrollDown(preview, 5000);
      await preview.tapButton(/^Devices/);
      await capture('devices');
    },
  },
  {
    name: 'schedule-long',
    homes: ['none'],
    async run(preview, capture) {
      await preview.importFile(
        'Schedule of the workshop as found on the day of the move, final.csv',
        LONG_SCHEDULE,
      );
      await capture('questions');
      await preview.tapButton(/^Not imported/);
      await capture('rows');
    },
  },
];
