import * as fc from 'fast-check';

import { getFeedGraph } from '../../../src/domain/feedGraph/buildFeedGraph';
import type { FeedGraph } from '../../../src/domain/feedGraph/feedNode';
import { getShutoffList, listAffectedDevices } from '../../../src/domain/feedGraph/shutoffList';
import type { ItemType } from '../../../src/domain/model/document';
import { HomeBuilder } from '../../support/HomeBuilder';
import { wiredHomeArbitrary } from '../../support/wiredHomeArbitrary';

function listEntryNames(graph: FeedGraph, id: string, type: ItemType = 'device') {
  return getShutoffList(graph, { type, id }).map((entry) => {
    if (entry.kind === 'unknown') return 'unknown';
    return entry.kind === 'breaker' ? entry.breaker.id : `main of ${entry.panel.id}`;
  });
}

const createHome = () => new HomeBuilder().addBranch(1).addBranch(3).addDevice('X', { circuitId: 'c1' });

describe('for a device', () => {
  it('lists its own breaker', () => {
    expect(listEntryNames(createHome().buildGraph(), 'X')).toEqual(['b1']);
  });

  it('reads unknown without a circuit', () => {
    expect(listEntryNames(createHome().addDevice('Y').buildGraph(), 'Y')).toEqual(['unknown']);
  });

  it('reads unknown when its circuit has no breaker', () => {
    expect(
      listEntryNames(createHome().addCircuit('c').addDevice('Y', { circuitId: 'c' }).buildGraph(), 'Y'),
    ).toEqual(['unknown']);
  });

  it('keeps the unknown entry beside a known additional circuit', () => {
    expect(
      listEntryNames(
        createHome()
          .addDevice('Y', { additionalCircuitIds: ['c3'] })
          .buildGraph(),
        'Y',
      ),
    ).toEqual(['unknown', 'b3']);
  });

  it('lists a breaker that is connected directly', () => {
    expect(listEntryNames(createHome().addConnection('b3', 'X').buildGraph(), 'X')).toEqual(['b1', 'b3']);
  });

  it('lists the circuit of a connection that leaves it', () => {
    expect(
      listEntryNames(
        createHome().addDevice('Y', { circuitId: 'c3' }).addConnection('X', 'Y').buildGraph(),
        'X',
      ),
    ).toEqual(['b1', 'b3']);
  });

  it.each([
    ['Y', ['b5', 'b1']],
    ['X', ['b1', 'b5']],
  ])('lists the shared-neutral partner of %s', (id, expectedNames) => {
    const graph = createHome()
      .addBranch(5, {}, { sharedNeutralCircuitId: 'c1' })
      .addDevice('Y', { circuitId: 'c5' })
      .buildGraph();
    expect(listEntryNames(graph, id)).toEqual(expectedNames);
  });

  it('lists both circuits of its source box when its own circuit is not recorded', () => {
    const home = createHome()
      .addJunctionBox('box', { circuitId: 'c1', additionalCircuitIds: ['c3'] })
      .addDevice('Y')
      .addConnection('box', 'Y');
    expect(listEntryNames(home.buildGraph(), 'Y')).toEqual(['b1', 'b3']);
  });

  it('omits the other circuit of its source box when its own circuit is recorded', () => {
    const home = createHome()
      .addJunctionBox('box', { circuitId: 'c3', additionalCircuitIds: ['c1'] })
      .addConnection('box', 'X');
    expect(listEntryNames(home.buildGraph(), 'X')).toEqual(['b1']);
  });

  it('names the other devices that lose power', () => {
    const graph = createHome().addDevice('pump', { circuitId: 'c1' }).buildGraph();
    const [entry] = getShutoffList(graph, { type: 'device', id: 'X' });
    expect(listAffectedDevices(graph, entry!, 'X')).toMatchObject([{ id: 'pump' }]);
  });

  it('marks only its own breaker as tested', () => {
    const graph = createHome()
      .addDevice('Y', {
        circuitId: 'c1',
        additionalCircuitIds: ['c3'],
        circuitVerifiedAt: '2027-01-01T00:00:00Z',
      })
      .buildGraph();
    expect(getShutoffList(graph, { type: 'device', id: 'Y' })).toMatchObject([
      { isVerified: true },
      { isVerified: false },
    ]);
  });

  it('includes, in any wiring, every recorded circuit and directly connected breaker', () => {
    fc.assert(
      fc.property(wiredHomeArbitrary, (home) => {
        const graph = getFeedGraph(home);
        for (const { id, circuitId, additionalCircuitIds } of home.devices) {
          const circuitBreakerIds = [circuitId, ...additionalCircuitIds].flatMap((each) =>
            each ? (graph.circuitsById.get(each)!.breakerId ?? 'unknown') : [],
          );
          const directIds = home.connections
            .filter((each) => each.toId === id && each.fromType === 'breaker')
            .map((each) => each.fromId);
          expect(listEntryNames(graph, id)).not.toEqual([]);
          expect(listEntryNames(graph, id)).toEqual(
            expect.arrayContaining([...circuitBreakerIds, ...directIds]),
          );
        }
      }),
      { seed: 3, numRuns: 300 },
    );
  });
});

describe('for a panel', () => {
  it('names its feeder', () => {
    expect(
      listEntryNames(createHome().addPanel('Sub', { fedFromBreakerId: 'b3' }).buildGraph(), 'Sub', 'panel'),
    ).toEqual(['b3']);
  });

  it('names the main of a service panel', () => {
    expect(
      listEntryNames(new HomeBuilder({}, { mainAmps: 200 }).buildGraph(), 'Main Panel', 'panel'),
    ).toEqual(['main of Main Panel']);
  });

  it('names the main ahead of feed-through lugs', () => {
    const graph = new HomeBuilder({}, { mainAmps: 200 })
      .addPanel('Inside', { fedFromPanelId: 'Main Panel', mainAmps: 100 })
      .buildGraph();
    expect(listEntryNames(graph, 'Inside', 'panel')).toEqual(['main of Main Panel']);
  });

  it('reads unknown for an unfed sub-panel, even one with a main', () => {
    expect(
      listEntryNames(createHome().addPanel('Sub', { mainAmps: 60 }).buildGraph(), 'Sub', 'panel'),
    ).toEqual(['unknown']);
  });

  it('lists a backfeed breaker in a panel below it', () => {
    const home = createHome()
      .addPanel('Sub', { fedFromBreakerId: 'b3' })
      .addBreaker('solar', { panelId: 'Sub', role: 'backfeed' });
    expect(listEntryNames(home.buildGraph(), 'Main Panel', 'panel')).toContain('solar');
  });
});
