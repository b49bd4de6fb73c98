import {
  canTestInterrupter,
  getExclusionReason,
  listBreakerCriticalLoads,
  listGfciCriticalLoads,
  listUnlocatedCriticalLoads,
} from '../../../src/domain/circuitIdentification/breakerSafety';
import { findNextBreaker } from '../../../src/domain/circuitIdentification/breakerSequence';
import { rankRooms } from '../../../src/domain/circuitIdentification/likelyRooms';
import type { Breaker } from '../../../src/domain/model/schemas';
import { HomeBuilder } from '../../support/HomeBuilder';
import { CURRENT_TIME } from '../../support/testContext';

const listIds = (records: readonly { id: string }[]) => records.map(({ id }) => id);

it.each<[Partial<Breaker>, string | null]>([
  [{}, null],
  [{ type: 'main' }, 'main'],
  [{ role: 'backfeed' }, 'backfeed'],
  [{ slot: null }, 'unplaced'],
  [{ state: 'off' }, 'recorded_off'],
  [{ state: 'tripped' }, 'recorded_off'],
])('gives a breaker with %j the exclusion reason %s', (fields, expectedReason) => {
  const graph = new HomeBuilder().addBranch(1, fields).buildGraph();
  expect(getExclusionReason(graph, graph.breakers[0]!)).toBe(expectedReason);
});

it('excludes the breakers of a Federal Pacific panel', () => {
  const graph = new HomeBuilder({}, { manufacturer: 'Federal Pacific' }).addBranch(1).buildGraph();
  expect(getExclusionReason(graph, graph.breakers[0]!)).toBe('suspect_panel');
});

it('gives a feeder no round of its own', () => {
  const graph = new HomeBuilder().addBranch(1).addPanel('Garage', { fedFromBreakerId: 'b1' }).buildGraph();
  expect(canTestInterrupter(graph, 'b1')).toBe(false);
});

describe('critical loads', () => {
  const createHome = () =>
    new HomeBuilder().addBranch(1).addDevice('Pump', { circuitId: 'c1', isCriticalLoad: true });

  it('count for a shared-neutral partner', () => {
    const graph = createHome().addBranch(3, {}, { sharedNeutralCircuitId: 'c1' }).buildGraph();
    expect(listIds(listBreakerCriticalLoads(graph, 'b3'))).toEqual(['Pump']);
  });

  it('count for a GFCI on their circuit', () => {
    const graph = createHome().addDevice('GFCI', { type: 'gfci_outlet', circuitId: 'c1' }).buildGraph();
    expect(listIds(listGfciCriticalLoads(graph, graph.devicesById.get('GFCI')!))).toEqual(['Pump']);
  });

  it('are unlocated without a breaker', () => {
    const graph = createHome().addDevice('Freezer', { isCriticalLoad: true }).buildGraph();
    expect(listIds(listUnlocatedCriticalLoads(graph))).toEqual(['Freezer']);
  });

  it('are unlocated in a sub-panel without a recorded feeder', () => {
    const graph = createHome()
      .addPanel('Garage')
      .addBranch(2, { panelId: 'Garage' })
      .addDevice('Freezer', { circuitId: 'c2', isCriticalLoad: true })
      .buildGraph();
    expect(listIds(listUnlocatedCriticalLoads(graph))).toEqual(['Freezer']);
  });
});

describe('the next breaker', () => {
  it('is neither done, nor a spare, nor a feeder', () => {
    const graph = new HomeBuilder()
      .addBranch(1)
      .addDevice('Lamp', { circuitId: 'c1', circuitVerifiedAt: CURRENT_TIME.toISOString() })
      .addBranch(2, { role: 'spare' })
      .addBranch(3)
      .addPanel('Garage', { fedFromBreakerId: 'b3' })
      .addBranch(4)
      .buildGraph();
    expect(findNextBreaker(graph, [])?.id).toBe('b4');
  });

  it('wraps around to a breaker that was not visited', () => {
    const graph = new HomeBuilder().addBranch(1).addBranch(2).addBranch(3).buildGraph();
    expect(findNextBreaker(graph, ['b2', 'b3'])?.id).toBe('b1');
  });
});

it('ranks rooms by recorded devices, then by the label, then by unmapped devices', () => {
  const graph = new HomeBuilder()
    .addRoom('Attic')
    .addRoom('Bathroom')
    .addRoom('Hall')
    .addBranch(1, { label: 'Bath plugs' })
    .addDevice('Fan', { roomId: 'Attic' })
    .addDevice('Lamp', { roomId: 'Hall', circuitId: 'c1' })
    .buildGraph();
  expect(listIds(rankRooms(graph, 'b1'))).toEqual(['Hall', 'Bathroom', 'Attic', 'Kitchen']);
});
