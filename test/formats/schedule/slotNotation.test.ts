import * as fc from 'fast-check';

import { SLOT_POSITIONS_BY_POLE_COUNT } from '../../../src/domain/panelLayout/occupancy';
import { getBreakerNumber } from '../../../src/domain/panelLayout/numbering';
import { parseSlotNotation } from '../../../src/formats/schedule/slotNotation';

const SUFFIX_LETTERS = { upper: 'a', lower: 'b', l: 'L', r: 'R' };

/** Returns "prefix:7b/9a" for slots, "date 1/3" for a date, and otherwise the kind. */
function formatParsed(text: string) {
  const notation = parseSlotNotation(text);
  if (!('poles' in notation)) return notation.kind;
  const poles = notation.poles
    .map(({ number, suffix }) => number + (suffix ? SUFFIX_LETTERS[suffix] : ''))
    .join('/');
  if (notation.kind === 'date') return `date ${poles}`;
  return notation.prefix ? `${notation.prefix}:${poles}` : poles;
}

describe('parseSlotNotation', () => {
  it.each(['7', '07', '#7', '7.', '7.0', 'Ckt 7', 'Breaker #7', 'No. 7', '７'])(
    'reads %j as one slot',
    (text) => {
      expect(formatParsed(text)).toBe('7');
    },
  );

  it.each(['1/3', '1+3', '1-3', '1–3', '1 & 3', '1, 3', '1 and 3', '3/1', '01/03'])(
    'reads %j as two poles',
    (text) => {
      expect(formatParsed(text)).toBe('1/3');
    },
  );

  it.each([
    ['5A', '5a'],
    ['5-b', '5b'],
    ['5t', '5a'],
    ['5 (top)', '5a'],
    ['5 bottom', '5b'],
    ['7L', '7L'],
    ['7B/9A', '7b/9a'],
    ['7/9 inner', '7b/9a'],
    ['7/9 outer', '7a/9b'],
    ['W1', 'W:1'],
    ['W2/W4', 'W:2/4'],
    ['W2/4', 'W:2/4'],
    ['Sub-5a', 'Sub:5a'],
    ['Garage 3', 'Garage:3'],
    ['P2:14', 'P2:14'],
    ['North 3', 'North:3'],
    ['MAIN', 'main'],
    ['No slot', 'unplaced'],
    ['?', 'unknown'],
    ['', 'unknown'],
  ])('reads %j as %s', (text, expected) => {
    expect(formatParsed(text)).toBe(expected);
  });

  it.each([
    '3-Jan',
    'Jan-03',
    '1-Mar',
    'January 3, 2027',
    '1/3/2027',
    '03/01/27',
    '03.01.2027',
    '2027-01-03',
    '2027-01-03 00:00:00',
    '46390',
  ])('recognizes %j as a date', (text) => {
    expect(formatParsed(text)).toBe('date 1/3');
  });

  it.each(['0', '1/3/5', '8/10/12', '7c', '1.3', '4?', '4 or 6', 'W2/G4', '#REF!', '7:00 AM', '-3'])(
    'does not guess at %j',
    (text) => {
      expect(formatParsed(text)).toBe('unreadable');
    },
  );

  it('never throws', () => {
    const notationLike = fc.string({ unit: fc.constantFrom(...'0123456789abLRW/+-&,.:#()[\\* ') });
    fc.assert(
      fc.property(
        fc.oneof(notationLike, fc.string({ unit: 'binary' })),
        fc.boolean(),
        (text, isPrefixNumbered) => {
          expect(parseSlotNotation(text, isPrefixNumbered).kind).toBeDefined();
        },
      ),
      { seed: 5, numRuns: 2000 },
    );
  });

  it('reads back every number that the app prints', () => {
    const shapes = ([1, 2] as const).flatMap((poles) =>
      SLOT_POSITIONS_BY_POLE_COUNT[poles].map((slotPosition) => ({ poles, slotPosition })),
    );
    fc.assert(
      fc.property(
        fc.constantFrom(...shapes),
        fc.integer({ min: 1, max: 82 }),
        fc.constantFrom('odd_even', 'column_sequential'),
        (shape, slot, numberingScheme) => {
          const text = getBreakerNumber({ slotCount: 84, numberingScheme }, { ...shape, slot })!;
          expect(formatParsed(text)).toBe(text);
        },
      ),
      { seed: 5, numRuns: 500 },
    );
  });
});
