import * as fc from 'fast-check';

import {
  answerSearchRound,
  startBreakerSearch,
  type RoundAnswer,
  type SearchRound,
} from '../../../src/domain/circuitIdentification/breakerSearch';
import type { FeedGraph } from '../../../src/domain/feedGraph/feedNode';
import type { Breaker } from '../../../src/domain/model/schemas';
import { HomeBuilder } from '../../support/HomeBuilder';

function runSearch(graph: FeedGraph, getAnswer: (round: SearchRound) => RoundAnswer) {
  const rounds: SearchRound[] = [];
  let state = startBreakerSearch(graph);
  while (state.status === 'searching') {
    rounds.push(state.round);
    state = answerSearchRound(state, getAnswer(state.round));
  }
  return { outcome: state, rounds };
}

/** Answers for a device that loses power when any breaker of `pathIds` is off. */
function createOracle(...pathIds: string[]) {
  return ({ breakerIds }: SearchRound): RoundAnswer =>
    pathIds.some((id) => breakerIds.includes(id)) ? 'deenergized' : 'energized';
}

function createHome(breakerCount: number) {
  const home = new HomeBuilder();
  for (let slot = 1; slot <= breakerCount; slot += 1) home.addBranch(slot);
  return home;
}

function createHomeWithSubPanel() {
  return createHome(4)
    .addPanel('Garage', { fedFromBreakerId: 'b4' })
    .addBreaker('g1', { panelId: 'Garage', slot: 1 })
    .addBreaker('g2', { panelId: 'Garage', slot: 2 });
}

/** Each layout fills the two slots `slot` and `slot + 2` of one column. */
const BLOCK_LAYOUTS: (Partial<Breaker> & { offset: number })[][] = [
  [],
  [{ offset: 0 }, { offset: 2 }],
  [{ offset: 0, poles: 2 }],
  [{ offset: 0, slotPosition: 'upper' }, { offset: 0, slotPosition: 'lower' }, { offset: 2 }],
  [
    { offset: 0, poles: 2, slotPosition: 'inner' },
    { offset: 0, poles: 2, slotPosition: 'outer' },
  ],
];
const USAGES = ['critical', 'backfeed', 'spare', 'main', ...Array<'ordinary'>(8).fill('ordinary')] as const;
const blockArbitrary = fc.record({
  layout: fc.constantFrom(...BLOCK_LAYOUTS),
  usages: fc.array(fc.constantFrom(...USAGES), { minLength: 3, maxLength: 3 }),
});
const panelsArbitrary = fc.array(
  fc.record({ blocks: fc.array(blockArbitrary, { maxLength: 42, size: 'max' }), feederIndex: fc.nat() }),
  { minLength: 1, maxLength: 4 },
);

/** Feeds each later panel from an ordinary breaker of an earlier one, and picks the device's breaker. */
const searchCaseArbitrary = fc
  .tuple(panelsArbitrary, fc.nat())
  .map(([panels, targetIndex]) => {
    const home = new HomeBuilder({}, { slotCount: 84 });
    const breakers: { id: string; usage: string; feederIds: string[] }[] = [];
    const listByUsage = (...usages: string[]) => breakers.filter(({ usage }) => usages.includes(usage));
    panels.forEach(({ blocks, feederIndex }, panelIndex) => {
      const feeder = listByUsage('ordinary')[feederIndex % listByUsage('ordinary').length];
      const panelId = panelIndex === 0 ? 'Main Panel' : `Panel ${panelIndex}`;
      if (feeder) feeder.usage = 'feeder';
      if (panelIndex > 0) home.addPanel(panelId, { slotCount: 84, fedFromBreakerId: feeder?.id });
      blocks.slice(0, 40).forEach(({ layout, usages }, blockIndex) =>
        layout.forEach(({ offset, ...fields }, breakerIndex) => {
          const usage = usages[breakerIndex]!;
          const id = `breaker-${breakers.length}`;
          const slot = 4 * Math.floor(blockIndex / 2) + (blockIndex % 2) + 1 + offset;
          const role = usage === 'backfeed' || usage === 'spare' ? usage : 'branch';
          home.addBreaker(id, {
            ...fields,
            panelId,
            slot,
            role,
            type: usage === 'main' ? 'main' : 'standard',
          });
          if (usage === 'critical') {
            home.addCircuit(`circuit-${id}`, { breakerId: id });
            home.addDevice(`load-${id}`, { circuitId: `circuit-${id}`, isCriticalLoad: true });
          }
          breakers.push({ id, usage, feederIds: feeder ? [feeder.id, ...feeder.feederIds] : [] });
        }),
      );
    });
    const targets = listByUsage('ordinary', 'spare', 'critical');
    const listIds = (...usages: string[]) => listByUsage(...usages).map(({ id }) => id);
    return { home, target: targets[targetIndex % targets.length], listIds };
  })
  .filter(({ target }) => target !== undefined)
  .map(({ home, target, listIds }) => ({
    ...runSearch(home.buildGraph(), createOracle(target!.id, ...target!.feederIds)),
    targetId: target!.id,
    ordinaryCount: listIds('ordinary', 'spare').length,
    isolatedIds: listIds('critical', 'feeder'),
    forbiddenIds: listIds('main', 'backfeed'),
  }));

describe('for any panels', () => {
  const options = { seed: 20270111, numRuns: 150 };

  it('finds the right breaker within ⌈log₂ n⌉ + k rounds and the confirmation', () => {
    fc.assert(
      fc.property(searchCaseArbitrary, ({ outcome, rounds, targetId, ordinaryCount, isolatedIds }) => {
        expect(outcome).toEqual({ status: 'found', breakerId: targetId });
        expect(rounds.at(-1)).toEqual({ kind: 'confirmation', breakerIds: [targetId] });
        const maxRoundCount = Math.ceil(Math.log2(Math.max(ordinaryCount, 1))) + isolatedIds.length;
        expect(rounds.length - 1).toBeLessThanOrEqual(maxRoundCount);
      }),
      options,
    );
  });

  it('never turns off a main or backfeed breaker', () => {
    fc.assert(
      fc.property(searchCaseArbitrary, ({ rounds, forbiddenIds }) => {
        expect(
          rounds.flatMap(({ breakerIds }) => breakerIds).filter((id) => forbiddenIds.includes(id)),
        ).toEqual([]);
      }),
      options,
    );
  });

  it('never puts a feeder or a critical breaker in a half round', () => {
    fc.assert(
      fc.property(searchCaseArbitrary, ({ rounds, isolatedIds }) => {
        const halfIds = rounds.filter(({ kind }) => kind === 'half').flatMap(({ breakerIds }) => breakerIds);
        expect(halfIds.filter((id) => isolatedIds.includes(id))).toEqual([]);
      }),
      options,
    );
  });
});

it('needs at most 6 rounds before the confirmation for 40 ordinary breakers', () => {
  const graph = createHome(40).buildGraph();
  const roundCounts = graph.breakers.map(({ id }) => runSearch(graph, createOracle(id)).rounds.length - 1);
  expect(Math.max(...roundCounts)).toBe(6);
});

it('leaves a critical breaker on when an ordinary breaker is the answer', () => {
  const graph = createHome(4).addDevice('Pump', { circuitId: 'c1', isCriticalLoad: true }).buildGraph();
  const { rounds } = runSearch(graph, createOracle('b4'));
  expect(rounds.flatMap(({ breakerIds }) => breakerIds)).not.toContain('b1');
});

it('does not confirm a device that stays on while either of two feeds is on', () => {
  const { outcome } = runSearch(createHome(8).buildGraph(), ({ breakerIds }) =>
    breakerIds.includes('b1') && breakerIds.includes('b3') ? 'deenergized' : 'energized',
  );
  expect(outcome).toEqual({ status: 'unconfirmed' });
});

it('does not confirm after a wrong answer', () => {
  const getTrueAnswer = createOracle('b8');
  const { outcome } = runSearch(createHome(8).buildGraph(), (round) =>
    round.breakerIds.length === 4 ? 'deenergized' : getTrueAnswer(round),
  );
  expect(outcome).toEqual({ status: 'unconfirmed' });
});

it('searches the breakers of a sub-panel whose feeder is skipped', () => {
  const { outcome } = runSearch(createHomeWithSubPanel().buildGraph(), (round) =>
    round.kind === 'feeder' ? 'skipped' : createOracle('g2')(round),
  );
  expect(outcome).toEqual({ status: 'found', breakerId: 'g2' });
});

it('never gives a feeder as the answer', () => {
  const { outcome } = runSearch(createHomeWithSubPanel().buildGraph(), createOracle('b4'));
  expect(outcome).toEqual({ status: 'not_found', feederId: 'b4' });
});

it('has no round on a Zinsco panel', () => {
  const graph = new HomeBuilder({}, { manufacturer: 'Zinsco' }).addBranch(1).buildGraph();
  expect(startBreakerSearch(graph)).toEqual({ status: 'not_found', feederId: null });
});
