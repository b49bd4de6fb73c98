import * as fc from 'fast-check';

import { saveBreaker } from '../../../src/domain/edits/breakerEdits';
import { createBreaker } from '../../../src/domain/model/recordFactories';
import { SLOT_POSITIONS, type Breaker } from '../../../src/domain/model/schemas';
import { getDropPlacement } from '../../../src/domain/panelLayout/dropPlacement';
import { getBreakerBounds, getPanelLayout } from '../../../src/domain/panelLayout/layout';
import { checkPlacement } from '../../../src/domain/panelLayout/placement';
import { listVacancies, listValidPlacements } from '../../../src/domain/panelLayout/vacancies';
import { HomeBuilder } from '../../support/HomeBuilder';
import { runEdit } from '../../support/testContext';

const PANEL = { slotCount: 8, isInverted: false, numberingScheme: 'odd_even' } as const;
const INVERTED_PANEL = { ...PANEL, isInverted: true };

function makeBreaker(id: string, fields: Partial<Breaker> = {}) {
  return createBreaker({ id, panelId: 'Main Panel', ...fields });
}

describe('checkPlacement', () => {
  it('rejects a two-pole breaker in slot 5 when slot 7 is occupied', () => {
    const result = checkPlacement(PANEL, [makeBreaker('a', { slot: 7 })], makeBreaker('b', { poles: 2 }), 5);
    expect(result).toEqual({ status: 'slot_occupied', slot: 7, conflictingBreakerId: 'a' });
  });

  it('accepts a two-pole breaker in slot 5 when slot 6 is occupied', () => {
    const result = checkPlacement(PANEL, [makeBreaker('a', { slot: 6 })], makeBreaker('b', { poles: 2 }), 5);
    expect(result.status).toBe('valid');
  });

  it.each([
    [0, 1],
    [9, 1],
    [7, 2],
  ] as const)('rejects slot %i for %i poles as out of range', (slot, poles) => {
    expect(checkPlacement(PANEL, [], makeBreaker('a', { poles }), slot).status).toBe('slot_out_of_range');
  });

  it('ignores the slots of the breaker that moves', () => {
    const breaker = makeBreaker('a', { slot: 1, poles: 2 });
    expect(checkPlacement(PANEL, [breaker], breaker, 3).status).toBe('valid');
  });

  it.each([
    ['upper', 'lower', 1],
    ['inner', 'outer', 2],
  ] as const)('lets %s and %s share a slot', (first, second, poles) => {
    const occupant = makeBreaker('a', { slot: 1, slotPosition: first, poles });
    const breaker = makeBreaker('b', { slotPosition: second, poles });
    expect(checkPlacement(PANEL, [occupant], breaker, 1).status).toBe('valid');
  });

  it('rejects a two-pole tandem half', () => {
    const breaker = makeBreaker('a', { slotPosition: 'upper', poles: 2 });
    expect(checkPlacement(PANEL, [], breaker, 1).status).toBe('position_pole_mismatch');
  });
});

describe('vacancies', () => {
  it('lists empty slots and the empty half of a tandem slot', () => {
    const breakers = [
      makeBreaker('a', { slot: 1, poles: 2 }),
      makeBreaker('b', { slot: 2, slotPosition: 'upper' }),
    ];
    expect(listVacancies({ ...PANEL, slotCount: 4 }, breakers)).toEqual([
      { slot: 2, slotPosition: 'lower' },
      { slot: 4, slotPosition: 'full' },
    ]);
  });

  it('offers a two-pole breaker only the slots that have a free slot below', () => {
    const placements = listValidPlacements(
      PANEL,
      [makeBreaker('a', { slot: 3 })],
      makeBreaker('b', { poles: 2 }),
    );
    expect(placements.map(({ slot }) => slot)).toEqual([2, 4, 5, 6]);
  });
});

describe('getDropPlacement', () => {
  it('puts the first pole in the lower visible row of an inverted panel', () => {
    const breaker = makeBreaker('a', { poles: 2 });
    expect(getDropPlacement(INVERTED_PANEL, [], breaker, { side: 'left', halfRowIndex: 0 }).slot).toBe(6);
  });

  it('gives a tandem half the other half when the targeted one is occupied', () => {
    const occupant = makeBreaker('a', { slot: 1, slotPosition: 'upper' });
    const breaker = makeBreaker('b', { slotPosition: 'upper' });
    expect(getDropPlacement(PANEL, [occupant], breaker, { side: 'left', halfRowIndex: 0 })).toEqual({
      slot: 1,
      slotPosition: 'lower',
    });
  });
});

describe('for any sequence of placements', () => {
  const PROPERTY_OPTIONS = { seed: 7, numRuns: 150 };
  const attemptArbitrary = fc.record({
    id: fc.integer({ min: 1, max: 16 }).map((value) => `b${value}`),
    slot: fc.integer({ min: -1, max: 22 }),
    poles: fc.constantFrom(1, 2),
    slotPosition: fc.constantFrom(...SLOT_POSITIONS),
  });
  const homeArbitrary = fc
    .tuple(
      fc.integer({ min: 1, max: 10 }),
      fc.boolean(),
      fc.array(attemptArbitrary, { minLength: 20, maxLength: 60 }),
    )
    .map(([rowCount, isInverted, attempts]) => {
      const { panels, breakers } = attempts.reduce(
        (document, attempt) => {
          const result = runEdit(document, saveBreaker(makeBreaker(attempt.id, attempt)));
          return result.status === 'applied' ? result.document : document;
        },
        new HomeBuilder({}, { slotCount: rowCount * 2, isInverted }).build(),
      );
      return { panel: panels[0]!, breakers };
    });

  it('breakers and vacancies cover each half row of the drawing exactly once', () => {
    fc.assert(
      fc.property(homeArbitrary, ({ panel, breakers }) => {
        const vacancyBounds = listVacancies(panel, breakers).map((vacancy) =>
          getBreakerBounds(panel, { ...vacancy, poles: 1 }, vacancy.slot),
        );
        const coveredKeys = [...getPanelLayout(panel, breakers).breakerCells, ...vacancyBounds].flatMap(
          ({ side, spans }) =>
            spans.flatMap((span) =>
              Array.from(
                { length: span.halfRowCount },
                (_, offset) => `${side}${span.halfRowIndex + offset}`,
              ),
            ),
        );
        const expectedKeys = ['left', 'right'].flatMap((side) =>
          Array.from({ length: panel.slotCount }, (_, halfRowIndex) => `${side}${halfRowIndex}`),
        );
        expect(coveredKeys.sort()).toEqual(expectedKeys.sort());
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('a drop where a breaker is drawn gives its stored placement', () => {
    fc.assert(
      fc.property(homeArbitrary, ({ panel, breakers }) => {
        for (const { breaker, side, spans } of getPanelLayout(panel, breakers).breakerCells) {
          const placement = getDropPlacement(panel, breakers, breaker, {
            side,
            halfRowIndex: spans[0].halfRowIndex,
          });
          expect(placement).toEqual({ slot: breaker.slot, slotPosition: breaker.slotPosition });
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});
