import { createBreaker } from '../../../src/domain/model/recordFactories';
import type { Breaker } from '../../../src/domain/model/schemas';
import { getBreakerPosition } from '../../../src/domain/panelLayout/layout';
import {
  getBreakerNumber,
  getPrintedSlotNumber,
  getStoredSlot,
  sortBreakers,
} from '../../../src/domain/panelLayout/numbering';
import { listRenumberedBreakers } from '../../../src/domain/panelLayout/panelChanges';

const ODD_EVEN = { slotCount: 20, numberingScheme: 'odd_even' } as const;
const SEQUENTIAL = { slotCount: 20, numberingScheme: 'column_sequential' } as const;

function makeBreaker(fields: Partial<Breaker>) {
  return createBreaker({ id: 'breaker', panelId: 'panel', ...fields });
}

it.each([
  ['14', ODD_EVEN, { slot: 14 }],
  ['14/16', ODD_EVEN, { slot: 14, poles: 2 }],
  ['7a', ODD_EVEN, { slot: 7, slotPosition: 'upper' }],
  ['7b/9a', ODD_EVEN, { slot: 7, poles: 2, slotPosition: 'inner' }],
  ['7a/9b', ODD_EVEN, { slot: 7, poles: 2, slotPosition: 'outer' }],
  ['3/4', SEQUENTIAL, { slot: 5, poles: 2 }],
  ['11', SEQUENTIAL, { slot: 2 }],
  [null, ODD_EVEN, { slot: null }],
] as const)('numbers a breaker %s', (expected, panel, fields) => {
  expect(getBreakerNumber(panel, makeBreaker(fields))).toBe(expected);
});

it('converts each printed number back to its stored slot', () => {
  const slots = Array.from({ length: 20 }, (_, slotIndex) => slotIndex + 1);
  expect(slots.map((slot) => getStoredSlot(SEQUENTIAL, getPrintedSlotNumber(SEQUENTIAL, slot)))).toEqual(
    slots,
  );
});

it('sorts the main first, then by printed number, and unplaced breakers last', () => {
  const breakers = [
    makeBreaker({ id: 'unplaced' }),
    makeBreaker({ id: '11', slot: 2 }),
    makeBreaker({ id: '2b', slot: 3, slotPosition: 'lower' }),
    makeBreaker({ id: '2a', slot: 3, slotPosition: 'upper' }),
    makeBreaker({ id: 'main', type: 'main' }),
  ];
  expect(sortBreakers(SEQUENTIAL, breakers).map(({ id }) => id)).toEqual([
    'main',
    '2a',
    '2b',
    '11',
    'unplaced',
  ]);
});

it('shows half 1a of an inverted panel at the bottom right, in the lower half', () => {
  const breaker = makeBreaker({ slot: 1, slotPosition: 'upper' });
  expect(getBreakerPosition({ slotCount: 20, isInverted: true }, breaker)).toEqual({
    side: 'right',
    rowNumber: 10,
    visiblePosition: 'lower',
  });
});

describe('a larger slot count', () => {
  const breakers = [makeBreaker({ id: 'left', slot: 3 }), makeBreaker({ id: 'right', slot: 4 })];

  it('renumbers the second column of a column-sequential panel', () => {
    const renumbered = listRenumberedBreakers(SEQUENTIAL, { ...SEQUENTIAL, slotCount: 24 }, breakers);
    expect(renumbered.map(({ id }) => id)).toEqual(['right']);
  });

  it('renumbers nothing in an odd/even panel', () => {
    expect(listRenumberedBreakers(ODD_EVEN, { ...ODD_EVEN, slotCount: 24 }, breakers)).toEqual([]);
  });
});
