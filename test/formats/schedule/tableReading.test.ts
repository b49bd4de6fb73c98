import * as fc from 'fast-check';
import Papa from 'papaparse';

import { projectDocumentSchema } from '../../../src/domain/model/document';
import { checkPlacement } from '../../../src/domain/panelLayout/placement';
import { decodeText } from '../../../src/formats/encoding';
import { MAX_ROW_COUNT, MAX_TEXT_LENGTH } from '../../../src/formats/schedule/limits';
import type { ImportPlan } from '../../../src/formats/schedule/planImport';
import { loadMapleStreet } from '../../support/fixtures';
import {
  listBreakerLines,
  listDeviceLines,
  listProblems,
  listQuestionTitles,
  planSchedule,
  runPlan,
} from '../../support/scheduleImport';

describe('text that is refused', () => {
  it.each([
    ['an .xlsx file', 'workbook', decodeText(Buffer.from('504b030414000600', 'hex'))],
    ['an .xls file', 'workbook', decodeText(Buffer.from('d0cf11e0a1b11ae10000', 'hex'))],
    ['a Windows code page', 'undecodable', decodeText(Buffer.from('1,Café,15', 'latin1'))],
    ['UTF-16 without a byte-order mark', 'undecodable', decodeText(Buffer.from('1,Den', 'utf16le'))],
    ['only empty cells', 'empty', ',,\n \n'],
    ['too many characters', 'too_large', 'x'.repeat(MAX_TEXT_LENGTH + 1)],
    ['too many rows', 'too_large', '1,Den\n'.repeat(MAX_ROW_COUNT + 1)],
  ])('names the cause for %s', (_, code, text) => {
    expect(runPlan(text)).toEqual({ status: 'rejected', error: { code } });
  });

  it('names the row of an unclosed quote, which would absorb the rows after it', () => {
    expect(runPlan('Breaker,Label\n1,Den\n2,"Hall\n3,Loft')).toMatchObject({
      error: { code: 'unbalanced_quotes', rowNumber: 3 },
    });
  });
});

describe('column meanings', () => {
  it('reads a "Breaker" column of ratings as the amperage', () => {
    expect(listBreakerLines(planSchedule('Circuit,Description,Breaker\n1,Den,20A\n2,Hall,15A'))).toEqual([
      '1 Den 20',
      '2 Hall 15',
    ]);
  });

  it('reads a "Circuit" column of words as the label', () => {
    expect(listBreakerLines(planSchedule('Breaker,Circuit\n1,Den\n2,Hall'))).toEqual(['1 Den', '2 Hall']);
  });

  it('asks when two columns can hold the breaker number', () => {
    expect(listQuestionTitles(planSchedule('#,Breaker,Label\n1,7,Den\n2,9,Hall'))).toEqual([
      'Which column holds the breaker numbers?',
    ]);
  });

  it('asks before reading ratings as tandem halves', () => {
    expect(listQuestionTitles(planSchedule('Room,Device,Breaker\nDen,Lamp,15A\nDen,TV,20A'))).toEqual([
      'Which column holds the breaker numbers?',
    ]);
  });

  it('does not take the row ID of a device list for its breaker', () => {
    expect(listDeviceLines(planSchedule('ID,Room,Device\n1,Den,Lamp'))).toEqual(['Den, Lamp, ?']);
  });

  it('reads a table without headings once the number column is confirmed', () => {
    expect(
      listBreakerLines(planSchedule('1\tDen\t20\n2\tHall\t15', { answers: { slotColumn: '0' } })),
    ).toEqual(['1 Den 20', '2 Hall 15']);
  });

  it('applies a corrected meaning', () => {
    const plan = planSchedule('Breaker,Label,Sicherung\n1,Den,20', {
      answers: { 'column:2:Sicherung': 'amps' },
    });
    expect(listBreakerLines(plan)).toEqual(['1 Den 20']);
  });

  it('keeps an unknown column in the notes', () => {
    expect(planSchedule('Breaker,Label,Wire\n1,Den,12 AWG').document.breakers[0]?.notes).toBe('Wire: 12 AWG');
  });

  it('does not take a breaker above the headings for a title', () => {
    expect(listProblems(planSchedule('1,Den\nBreaker,Label\n2,Hall'))).toEqual(['1 above_headings']);
  });

  it('reports a row that an unquoted comma has shifted', () => {
    expect(listProblems(planSchedule('Room,Device,Breaker\nDen,Outlet,2,14'))).toEqual(['2 extra_cells']);
  });
});

describe('a two-sided schedule', () => {
  it.each([
    ['at the centre', 'Load,Amps,#,#,Amps,Load\nDen,20,1,2,15,Hall'],
    ['first on each side', 'Slot,Load,Amps,,Slot,Load,Amps\n1,Den,20,,2,Hall,15'],
  ])('can have its numbers %s', (_, text) => {
    expect(listBreakerLines(planSchedule(text))).toEqual(['1 Den 20', '2 Hall 15']);
  });

  it('never moves labels to the other side when one side has unreadable numbers', () => {
    expect(listBreakerLines(planSchedule('CKT,Load,Load,CKT\none,Den,Hall,2\nthree,Loft,Bath,4'))).toEqual([
      '2 Hall',
      '4 Bath',
    ]);
  });

  it('can have one row number for both sides', () => {
    expect(
      listBreakerLines(planSchedule('Left,Slot,Right\nDen,2,Hall', { answers: { sharedNumber: 'two' } })),
    ).toEqual(['3 Den', '4 Hall']);
  });

  it('can number the rows of each side', () => {
    expect(listBreakerLines(planSchedule('#,Left,Right,#\n1,Den,Hall,1\n2,Loft,Bath,2'))).toEqual([
      '1 Den',
      '2 Hall',
      '3 Loft',
      '4 Bath',
    ]);
  });
});

describe('properties', () => {
  const heading = fc.constantFrom(
    'Breaker',
    'Breaker',
    'Label',
    'Amps',
    'Poles',
    'Type',
    'Panel',
    'Room',
    'Floor',
    'Device',
    'Watts',
    'Other breakers',
    'Feeds panel',
    'Circuit name',
    'Wire',
    '',
  );
  const cell = fc.oneof(
    fc.constantFrom(
      '1',
      '2',
      '3',
      '5',
      '1/3',
      '3/4',
      '5a',
      '5b',
      '5b/7a',
      '7L',
      'A1',
      'B1',
      'W2',
      'P1-3',
      '3-Jan',
      '84',
      '99',
      'Main',
      'No slot',
    ),
    fc.constantFrom(
      '',
      '',
      '',
      '?',
      '20',
      '40 A',
      '2 pole',
      'Tandem',
      'Spare',
      'Blank',
      'Kitchen',
      'Dryer',
      'Garage panel',
      '"',
      'a\nb',
    ),
    fc.string({ maxLength: 60 }).filter((text) => !text.includes("'")),
  );
  const table = fc
    .tuple(
      fc.array(heading, { minLength: 2, maxLength: 6 }),
      fc.array(fc.array(cell, { minLength: 1, maxLength: 6 }), { maxLength: 12 }),
    )
    .map(([headings, rows]) => [headings, ...rows]);
  const choices = fc.array(fc.nat(), { minLength: 1, maxLength: 8 });
  const mapleStreet = loadMapleStreet();

  /** Answers every decision about the content arbitrarily, three times over, so that follow-ups are reached. */
  function planWithChoices(rows: string[][], choiceIndexes: number[], isIntoExisting: boolean) {
    const text = Papa.unparse(rows, { quotes: true });
    const answers = new Map([['delimiter', ',']]);
    const plans: ImportPlan[] = [];
    for (let round = 0; round < 4; round += 1) {
      const plan = runPlan(text, answers, isIntoExisting ? mapleStreet : undefined);
      if (plan.status === 'rejected') return plans;
      plans.push(plan);
      for (const [index, { id, topic, status, options }] of plan.decisions.entries()) {
        if (status !== 'open' && topic !== 'wiring') continue;
        if (!answers.has(id))
          answers.set(id, options[choiceIndexes[index % choiceIndexes.length]! % options.length]!.value);
      }
    }
    return plans;
  }

  it('never throws on arbitrary text', () => {
    const tableLike = fc.string({ unit: fc.constantFrom(...'127ab,;|\t"\'\n\r -/#'), maxLength: 80 });
    fc.assert(
      fc.property(fc.oneof(tableLike, fc.string({ unit: 'binary' })), (text) => {
        expect(['planned', 'rejected']).toContain(runPlan(text).status);
      }),
      { seed: 5, numRuns: 1000 },
    );
  });

  it('imports or reports every row that is not empty', () => {
    fc.assert(
      fc.property(table, choices, fc.boolean(), (rows, choiceIndexes, isIntoExisting) => {
        const filledRowNumbers = rows.flatMap((cells, index) => (cells.join('').trim() ? index + 1 : []));
        for (const plan of planWithChoices(rows, choiceIndexes, isIntoExisting)) {
          const handled = new Set([
            ...plan.importedRowNumbers,
            ...plan.reports.map(({ source }) => source.rowNumber),
          ]);
          expect(handled).toEqual(new Set(filledRowNumbers));
        }
      }),
      { seed: 5, numRuns: 400 },
    );
  });

  it('yields a valid document with no overlapping breakers', () => {
    fc.assert(
      fc.property(table, choices, fc.boolean(), (rows, choiceIndexes, isIntoExisting) => {
        for (const plan of planWithChoices(rows, choiceIndexes, isIntoExisting).slice(-1)) {
          const { panels, breakers } = projectDocumentSchema.parse(plan.document);
          for (const breaker of breakers.filter(({ slot }) => slot !== null)) {
            const panel = panels.find(({ id }) => id === breaker.panelId)!;
            const panelBreakers = breakers.filter(({ panelId }) => panelId === panel.id);
            expect(checkPlacement(panel, panelBreakers, breaker, breaker.slot!).status).toBe('valid');
          }
        }
      }),
      { seed: 6, numRuns: 400 },
    );
  });
});
