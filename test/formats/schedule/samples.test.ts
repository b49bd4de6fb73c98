import Papa from 'papaparse';

import { decodeText } from '../../../src/formats/encoding';
import type { ImportPlan } from '../../../src/formats/schedule/planImport';
import {
  listBreakerLines,
  listDeviceLines,
  listProblems,
  listQuestionTitles,
  planSchedule,
  readSchedule,
  runPlan,
} from '../../support/scheduleImport';

const ANSWERS = { twoPole: 'twoPole', sideSuffix: 'halves', sidePrefix: 'rows', slotCount: '22' };

function planSample(fileName: string, answers: Record<string, string> = ANSWERS) {
  return planSchedule(readSchedule(fileName), { answers });
}

function planUnanswered(fileName: string) {
  return runPlan(readSchedule(fileName)) as ImportPlan;
}

describe('tandem-quad-subpanel.csv', () => {
  const plan = planSample('tandem-quad-subpanel.csv');
  const findBreaker = (labelStart: string) =>
    plan.document.breakers.find(({ label }) => label.startsWith(labelStart));

  it('places two-pole, tandem and quad breakers in two panels, with no amperages', () => {
    expect(listBreakerLines(plan)).toEqual([
      '1/3 Wall oven',
      '2/4 Heat pump',
      '5a Pantry outlets',
      '5b Disposal',
      '6 Den outlets, den ceiling fan, hall…',
      '7a Microwave',
      '7b/9a Dryer',
      '8 SPARE',
      '9b Doorbell',
      '10/12 Workshop panel',
      'W1 Bench outlets',
      'W2/4 Compressor',
    ]);
  });

  it('marks the spare', () => {
    expect(findBreaker('SPARE')?.role).toBe('spare');
  });

  it('keeps a long description whole in the notes', () => {
    expect(findBreaker('Den')?.notes).toBe(
      'Den outlets, den ceiling fan, hall closet light, stair light, smoke alarms',
    );
  });

  it('asks which breaker feeds the second panel', () => {
    expect(listQuestionTitles(planUnanswered('tandem-quad-subpanel.csv'))).toContain(
      'Which breaker feeds W panel?',
    );
  });

  it('records the confirmed feed', () => {
    expect(plan.document.panels).toMatchObject([
      { kind: 'main', fedFromBreakerId: null },
      { kind: 'sub', fedFromBreakerId: findBreaker('Workshop')?.id },
    ]);
  });
});

describe('two-sided-semicolon.csv', () => {
  it('asks whether Cooktop is one breaker', () => {
    expect(listQuestionTitles(planSample('two-sided-semicolon.csv', {}))).toEqual([
      'Is ‘Cooktop’ one two-pole breaker?',
    ]);
  });

  it('gives five breakers when it is', () => {
    expect(listBreakerLines(planSample('two-sided-semicolon.csv'))).toEqual([
      '1/3 Cooktop 40',
      '2 Café lights 15',
      '4 Laundry 20',
      '6 Attic fan',
      '7 Well pump 20',
    ]);
  });

  it('gives six breakers when it is not', () => {
    const plan = planSample('two-sided-semicolon.csv', { twoPole: 'separate' });
    expect([plan.document.breakers.length, listQuestionTitles(plan)]).toEqual([6, []]);
  });

  it('reports the blank that has an amperage', () => {
    expect(listProblems(planSample('two-sided-semicolon.csv'))).toEqual(['8 blank_with_amps']);
  });
});

describe('pipe-table.md', () => {
  const plan = planSample('pipe-table.md', {});

  it('gives five breakers', () => {
    expect(listBreakerLines(plan)).toEqual([
      '1/3 Air conditioner 30',
      '2a Guest room 15',
      '2b Sewing room 15',
      '4 Bath outlets, Deck outlet 20',
      '5 Bedrooms 15',
    ]);
  });

  it('reads the protection types', () => {
    expect(plan.document.breakers.slice(-2).map(({ type }) => type)).toEqual(['gfci', 'afci']);
  });
});

describe('device-list.tsv', () => {
  const plan = planSample('device-list.tsv');

  it('asks what L and R mean', () => {
    expect(listQuestionTitles(planSample('device-list.tsv', {}))).toEqual([
      'Are 7L and 7R tandem halves or columns?',
    ]);
  });

  it('reads L and R as halves', () => {
    expect(listDeviceLines(plan)).toEqual([
      'Study, Outlet under window, 4',
      'Study, Ceiling light, 4',
      'Kitchen, GFCI left of sink, 7a',
      'Kitchen, Dishwasher, 7b',
      'Kitchen, Pantry switch, ?',
    ]);
  });

  it('reads L and R as columns', () => {
    expect(listBreakerLines(planSample('device-list.tsv', { sideSuffix: 'rows' }))).toEqual([
      '4',
      '13',
      '14',
    ]);
  });

  it('adds each floor and room once', () => {
    const { floors, rooms } = plan.document;
    expect([...floors, ...rooms].map(({ name }) => name)).toEqual(['Upper', 'Lower', 'Study', 'Kitchen']);
  });

  it('infers the device types', () => {
    expect(plan.document.devices.map(({ type }) => type)).toEqual([
      'outlet',
      'light',
      'gfci_outlet',
      'appliance',
      'switch',
    ]);
  });

  it('reads a thousands separator', () => {
    expect(plan.document.devices.map(({ loadWatts }) => loadWatts)).toEqual([300, null, 1200, null, null]);
  });

  it('reports the spreadsheet error value', () => {
    expect(listProblems(plan)).toEqual(['5 value_unreadable']);
  });
});

describe('column-sequential.csv', () => {
  it('proposes column-sequential numbering and asks for the slot count', () => {
    const questions = planUnanswered('column-sequential.csv').decisions.filter(
      ({ status }) => status === 'open',
    );
    expect(questions).toMatchObject([
      { id: 'numbering:Main Panel', value: 'column_sequential' },
      { id: 'slotCount:Main Panel', value: undefined },
    ]);
  });

  it('reports 11/12 in a panel of 22 slots', () => {
    expect(listProblems(planSample('column-sequential.csv'))).toEqual(['5 slots_span_columns']);
  });

  it('stores all four in the left column of a panel of 24 slots', () => {
    const { breakers } = planSample('column-sequential.csv', { slotCount: '24' }).document;
    expect(breakers.map(({ slot }) => slot)).toEqual([1, 3, 5, 21]);
  });
});

describe('side-and-row.csv', () => {
  it('asks without a suggestion, and places nothing meanwhile', () => {
    const plan = planSample('side-and-row.csv', {});
    expect([listQuestionTitles(plan), listBreakerLines(plan)]).toEqual([['What does A1 mean?'], []]);
  });

  it('reads the letters as sides', () => {
    expect(listBreakerLines(planSample('side-and-row.csv'))).toEqual([
      '1 Freezer',
      '2 Loft',
      '3 Foyer',
      '4 Nursery and closet',
    ]);
  });

  it('reads the letters as panels', () => {
    expect(listBreakerLines(planSample('side-and-row.csv', { sidePrefix: 'panels' }))).toEqual([
      '1 Freezer',
      '2 Foyer',
      'B1 Loft',
      'B2 Nursery and closet',
    ]);
  });
});

const DELIMITERS_BY_SAMPLE = {
  'column-sequential.csv': ',',
  'device-list.tsv': '\t',
  'pipe-table.md': '|',
  'side-and-row.csv': ',',
  'tandem-quad-subpanel.csv': ',',
  'two-sided-semicolon.csv': ';',
};

describe.each(Object.entries(DELIMITERS_BY_SAMPLE))('%s saved again', (fileName, delimiter) => {
  const text = readSchedule(fileName).replace('\uFEFF', '').replace(/\r/g, '');
  const rows = Papa.parse<string[]>(text, { delimiter }).data;
  const quoteCell = (cell: string) => `"${cell}"`;

  function getOutcome(content: string | Buffer) {
    const plan = planSchedule(decodeText(Buffer.from(content)), { answers: ANSWERS });
    const { breakers, devices } = plan.document;
    const fields = [
      ...breakers.map(({ type, role }) => type + role),
      ...devices.map(({ type, loadWatts }) => type + loadWatts),
    ];
    const lines = [listBreakerLines(plan), listDeviceLines(plan), listQuestionTitles(plan), fields];
    return [...lines, listProblems(plan).length].join('\n').toLowerCase();
  }

  const textForms = {
    'CRLF line ends': text.replace(/\n/g, '\r\n'),
    'CR line ends': text.replace(/\n/g, '\r'),
    'a byte-order mark': `\uFEFF${text}`,
    'UTF-16LE': Buffer.from(`\uFEFF${text}`, 'utf16le'),
    'UTF-16BE': Buffer.from(`\uFEFF${text}`, 'utf16le').swap16(),
    'upper case': text.toUpperCase(),
    'lower case': text.toLowerCase(),
    'a title and empty rows': `Our house\n\n${text}\n\n`,
  };
  const cellForms = {
    'every cell quoted': Papa.unparse(rows, { delimiter, quotes: true }),
    'spaces around quoted cells': rows.map((cells) => cells.map(quoteCell).join(` ${delimiter} `)).join('\n'),
    'spaces inside cells': Papa.unparse(
      rows.map((cells) => cells.map((cell) => ` ${cell}\u00A0`)),
      { delimiter },
    ),
    'reversed columns': Papa.unparse(
      rows.map((cells) => [...cells].reverse()),
      { delimiter },
    ),
    ...Object.fromEntries(
      [',', ';', '\t', '|'].map((other) => [
        `the delimiter ${JSON.stringify(other)}`,
        Papa.unparse(rows, { delimiter: other }),
      ]),
    ),
  };

  it.each(Object.entries({ ...textForms, ...cellForms }))('gives the same result with %s', (_, content) => {
    expect(getOutcome(content)).toBe(getOutcome(text));
  });
});
