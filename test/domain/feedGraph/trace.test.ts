import * as fc from 'fast-check';

import { getFeedGraph } from '../../../src/domain/feedGraph/buildFeedGraph';
import type { TraceDirection } from '../../../src/domain/feedGraph/feedNode';
import {
  findEffectiveCircuit,
  listDownstreamItems,
  listUpstreamItems,
} from '../../../src/domain/feedGraph/queries';
import { traceItem } from '../../../src/domain/feedGraph/trace';
import { getByName, loadMapleStreet } from '../../support/fixtures';
import { HomeBuilder } from '../../support/HomeBuilder';
import { wiredHomeArbitrary } from '../../support/wiredHomeArbitrary';

function listTracedIds(home: HomeBuilder, itemId: string, direction: TraceDirection) {
  return traceItem(home.buildGraph(), itemId, direction)
    .slice(1)
    .map((row) => row.item.id);
}

function listWarnings(home: HomeBuilder, itemId: string, direction: TraceDirection) {
  return traceItem(home.buildGraph(), itemId, direction).flatMap((row) => [
    ...(row.hasLoop ? [`loop at ${row.item.id}`] : []),
    ...(row.hasTwoBreakers ? [`two breakers at ${row.item.id}`] : []),
  ]);
}

function createCircuitHome(...deviceNames: string[]) {
  return deviceNames.reduce(
    (home, name) => home.addDevice(name, { circuitId: 'c14' }),
    new HomeBuilder().addBranch(14),
  );
}

describe('a plain circuit', () => {
  const createHome = () => createCircuitHome('outlet').addBreaker('main', { type: 'main', poles: 2 });

  it('traces an outlet to its circuit, breaker and panel, without the main', () => {
    expect(listTracedIds(createHome(), 'outlet', 'upstream')).toEqual(['c14', 'b14', 'Main Panel']);
  });

  it('traces the panel when the start is its main breaker', () => {
    const graph = createHome().buildGraph();
    expect(traceItem(graph, 'main', 'downstream')).toEqual(traceItem(graph, 'Main Panel', 'downstream'));
  });

  it('shows the circuit once when a connection comes from its breaker', () => {
    expect(listTracedIds(createHome().addConnection('b14', 'outlet'), 'outlet', 'upstream')).toEqual([
      'c14',
      'b14',
      'Main Panel',
    ]);
  });
});

describe('a chain of connections', () => {
  const createHome = () =>
    createCircuitHome('B', 'outlet', 'GFCI', 'A')
      .addConnection('GFCI', 'A')
      .addConnection('A', 'B')
      .addConnection('B', 'outlet');

  it('is followed upstream before the circuit', () => {
    expect(listTracedIds(createHome(), 'outlet', 'upstream')).toEqual([
      'B',
      'A',
      'GFCI',
      'c14',
      'b14',
      'Main Panel',
    ]);
  });

  it('lists each item once downstream', () => {
    expect(listTracedIds(createHome(), 'b14', 'downstream')).toEqual(['c14', 'GFCI', 'A', 'B', 'outlet']);
  });

  it('passes its circuit on to a device that has none', () => {
    const graph = createHome().addDevice('lamp').addConnection('outlet', 'lamp').buildGraph();
    expect(findEffectiveCircuit(graph, 'lamp')?.id).toBe('c14');
  });

  it('completes at a length of 5,000', () => {
    const home = createCircuitHome('d0');
    for (let index = 1; index <= 5000; index += 1)
      home.addDevice(`d${index}`).addConnection(`d${index - 1}`, `d${index}`);
    expect(listTracedIds(home, 'd5000', 'upstream')).toHaveLength(5003);
  });
});

describe('two paths to one item', () => {
  const createTwoBreakerHome = () =>
    createCircuitHome('A').addBranch(10).addDevice('X', { circuitId: 'c10' }).addConnection('A', 'X');

  it('give no warning from one breaker', () => {
    const home = createCircuitHome('A', 'B', 'C', 'D')
      .addConnection('A', 'B')
      .addConnection('A', 'C')
      .addConnection('B', 'D')
      .addConnection('C', 'D');
    expect([...listWarnings(home, 'D', 'upstream'), ...listWarnings(home, 'b14', 'downstream')]).toEqual([]);
  });

  it('show both breakers', () => {
    expect(listTracedIds(createTwoBreakerHome(), 'X', 'upstream')).toEqual(
      expect.arrayContaining(['b10', 'b14']),
    );
  });

  it('warn of two breakers', () => {
    expect(listWarnings(createTwoBreakerHome(), 'X', 'upstream')).toEqual(['two breakers at X']);
  });

  it('give no warning when one breaker is upstream of the other', () => {
    const home = new HomeBuilder()
      .addBreaker('feeder', { slot: 1 })
      .addPanel('Sub', { fedFromBreakerId: 'feeder' })
      .addBranch(2, { panelId: 'Sub' })
      .addDevice('X', { circuitId: 'c2' })
      .addConnection('feeder', 'X');
    expect(listWarnings(home, 'X', 'upstream')).toEqual([]);
  });
});

describe('a loop', () => {
  const createHome = () =>
    createCircuitHome('tail', 'A', 'B')
      .addConnection('A', 'B')
      .addConnection('B', 'A')
      .addConnection('B', 'tail');

  it.each(['upstream', 'downstream'] as const)('is flagged %s', (direction) => {
    expect(listWarnings(createHome(), 'A', direction)).toEqual(['loop at B']);
  });

  it('still reaches its breaker', () => {
    expect(listTracedIds(createHome(), 'tail', 'upstream')).toEqual(['B', 'A', 'c14', 'b14', 'Main Panel']);
  });
});

describe('a box that holds two circuits', () => {
  const createHome = () =>
    new HomeBuilder()
      .addBranch(10)
      .addBranch(12)
      .addJunctionBox('box', { circuitId: 'c10', additionalCircuitIds: ['c12'] })
      .addDevice('X', { circuitId: 'c12' })
      .addConnection('box', 'X');

  it('passes only the matching circuit upstream', () => {
    expect(listTracedIds(createHome(), 'X', 'upstream')).toEqual(['box', 'c12', 'b12', 'Main Panel']);
  });

  it('excludes the device from the other circuit', () => {
    expect(listTracedIds(createHome(), 'c10', 'downstream')).toEqual(['box']);
  });

  it('includes the device in its own circuit', () => {
    expect(listTracedIds(createHome(), 'c12', 'downstream')).toEqual(['box', 'X']);
  });

  it('gives no two-breaker warning', () => {
    expect(listWarnings(createHome(), 'box', 'upstream')).toEqual([]);
  });
});

it('follows feed-through lugs', () => {
  expect(
    listTracedIds(
      new HomeBuilder().addPanel('Inside', { fedFromPanelId: 'Main Panel' }),
      'Inside',
      'upstream',
    ),
  ).toEqual(['Main Panel']);
});

it('traces the Maple Street feeder to a panel, three breakers, three circuits and six devices', () => {
  const graph = getFeedGraph(loadMapleStreet());
  const rows = traceItem(graph, getByName(graph.panels, 'Garage').fedFromBreakerId!, 'downstream').slice(1);
  const countRows = (type: string) => rows.filter((row) => row.item.type === type).length;
  expect(['panel', 'breaker', 'circuit', 'device'].map(countRows)).toEqual([1, 3, 3, 6]);
});

describe('in any wiring', () => {
  const options = { seed: 14, numRuns: 300 };

  it('an item is downstream of every breaker that is upstream of it', () => {
    fc.assert(
      fc.property(wiredHomeArbitrary, (home) => {
        const graph = getFeedGraph(home);
        for (const { id } of graph.devices) {
          const upstreamIds = listUpstreamItems(graph, id).map((item) => item.id);
          for (const breaker of graph.breakers) {
            expect(listDownstreamItems(graph, breaker.id).some((item) => item.id === id)).toBe(
              upstreamIds.includes(breaker.id),
            );
          }
        }
      }),
      options,
    );
  });

  it('the upstream trace includes every recorded circuit', () => {
    fc.assert(
      fc.property(wiredHomeArbitrary, (home) => {
        for (const { id, circuitId, additionalCircuitIds } of home.devices) {
          const tracedIds = traceItem(getFeedGraph(home), id, 'upstream').map((row) => row.item.id);
          expect(tracedIds).toEqual(expect.arrayContaining([circuitId ?? id, ...additionalCircuitIds]));
        }
      }),
      options,
    );
  });
});
