import { HomeBuilder } from '../../support/HomeBuilder';
import {
  listBreakerLines,
  listProblems,
  listQuestionTitles,
  planSchedule,
  type PlanOptions,
} from '../../support/scheduleImport';

function planRows(rows: string, options?: PlanOptions) {
  return planSchedule(`Breaker,Label,Amps\n${rows}`, options);
}

describe('a two-pole number that became a date', () => {
  it('is restored after confirmation', () => {
    expect(listBreakerLines(planRows('3-Jan,Oven,40'))).toEqual(['1/3 Oven 40']);
  });

  it('is left out when the user declines', () => {
    expect(listProblems(planRows('3-Jan,Oven,40', { answers: { dates: 'exclude' } }))).toEqual([
      '2 slot_is_date',
    ]);
  });

  it('is reported when its day and month are not neighbours', () => {
    expect(listProblems(planRows('01/11/2013,Oven,40'))).toEqual(['2 slot_is_date']);
  });
});

describe('a breaker listed one slot at a time', () => {
  it.each([
    ['a ditto mark', '1,Dryer,30\n3,same,'],
    ['a merged cell', '1,Dryer,30\n3,,'],
    ['a merged cell and no amperage', '1,Dryer,\n3,,'],
    ['a mark of the pole', '1,Dryer,30\n3,Dryer (L2),30'],
    ['a stray period', '1,Dryer,30\n3,dryer.,30'],
    ['quad halves', '1b,Dryer,30\n3a,Dryer,30'],
  ])('is asked about when it has %s', (_, rows) => {
    expect(listQuestionTitles(planRows(rows))).toEqual(['Is ‘Dryer’ one two-pole breaker?']);
  });

  it('is not suspected of two spares', () => {
    expect(listQuestionTitles(planRows('1,Spare,20\n3,Spare,20'))).toEqual([]);
  });

  it('takes the next slot when it has two poles', () => {
    expect(listBreakerLines(planRows('1,Dryer,30A 2P'))).toEqual(['1/3 Dryer 30']);
  });
});

describe('a slot in two rows', () => {
  const rows = '5,Den,15\n5,Hall,15';

  it('can be a tandem', () => {
    expect(listBreakerLines(planRows(rows, { answers: { repeatedSlot: 'tandem' } }))).toEqual([
      '5a Den 15',
      '5b Hall 15',
    ]);
  });

  it('can be one breaker', () => {
    expect(listBreakerLines(planRows(rows, { answers: { repeatedSlot: 'merge' } }))).toEqual([
      '5 Den, Hall 15',
    ]);
  });

  it('is reported when the shapes overlap', () => {
    expect(listProblems(planRows('1/3,Oven,40\n3,Den,15'))).toEqual(['3 slot_occupied']);
  });
});

describe('panels', () => {
  it('starts another panel at a title between the rows', () => {
    expect(listBreakerLines(planRows('1,Den,15\nGarage panel\nBreaker,Label,Amps\n2,Saw,20'))).toEqual([
      '1 Den 15',
      'G2 Saw 20',
    ]);
  });

  it('takes the rows without a prefix for the main panel, wherever they are', () => {
    expect(listBreakerLines(planRows('W1,Saw,20\n1,Den,15'))).toEqual(['1 Den 15', 'W1 Saw 20']);
  });

  it('asks before taking a word for a panel', () => {
    expect(listQuestionTitles(planRows('1,Den,15\nmaybe 4,Hall,15'))).toEqual(['Which panel is ‘maybe’?']);
  });

  it('asks whether a digit belongs to the panel name', () => {
    expect(listQuestionTitles(planRows('P1-3,Den,15'))).toEqual(['What does ‘P1-3’ mean?']);
  });

  it('asks about an empty cell in the panel column', () => {
    expect(listQuestionTitles(planSchedule('Panel,Breaker,Label\nBarn,1,Saw\n,2,Lathe'))).toEqual([
      'Some rows name no panel. Where do they belong?',
    ]);
  });

  it('records a main breaker on its panel', () => {
    expect(planRows('Main,,200').document.panels[0]).toMatchObject({ hasMainBreaker: true, mainAmps: 200 });
  });

  it('reports a number that no panel has', () => {
    expect(listProblems(planRows('1,Den,15\n101,Hall,15'))).toEqual(['3 slot_out_of_range']);
  });
});

describe('into an existing project', () => {
  const destination = new HomeBuilder()
    .addBranch(1, { label: 'Den' })
    .addBranch(2, { amps: null })
    .addBranch(5, { poles: 2 })
    .build();
  const planIntoPanel = (rows: string, answers = {}) =>
    planRows(rows, { destination, answers: { panel: 'Main Panel', ...answers } });

  it('asks which panel the sheet describes', () => {
    expect(listQuestionTitles(planRows('9,Hall,15', { destination }))).toEqual([
      'Which panel does this sheet describe?',
    ]);
  });

  it('fills the gaps in a recorded breaker', () => {
    expect(listBreakerLines(planIntoPanel('2,Hall,15'))).toContain('2 Hall 15');
  });

  it('keeps and reports a recorded value that the sheet contradicts', () => {
    const plan = planIntoPanel('1,Den,15');
    expect([plan.document.breakers, listProblems(plan)]).toEqual([
      destination.breakers,
      ['2 differs_from_record'],
    ]);
  });

  it('replaces a recorded value on request', () => {
    expect(listBreakerLines(planIntoPanel('1,Den,15', { breakerConflict: 'replace' }))).toContain('1 Den 15');
  });

  it('reports a breaker that overlaps a recorded one', () => {
    expect(listProblems(planIntoPanel('7,Hall,15'))).toEqual(['2 slot_occupied']);
  });

  it('asks when the sheet implies another numbering', () => {
    expect(listQuestionTitles(planIntoPanel('11/12,Oven,40'))).toEqual([
      'Does the sheet number Main Panel as this project does?',
    ]);
  });

  it('keeps the recorded rating of the main', () => {
    const ratedHome = new HomeBuilder({}, { mainAmps: 200 }).build();
    expect(
      listProblems(planRows('Main,,100', { destination: ratedHome, answers: { panel: 'Main Panel' } })),
    ).toEqual(['2 differs_from_record']);
  });
});
