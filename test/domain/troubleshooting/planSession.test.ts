import { generateHome } from '../../../dev/generateHome';
import { getFeedGraph } from '../../../src/domain/feedGraph/buildFeedGraph';
import { traceItem } from '../../../src/domain/feedGraph/trace';
import { planSession } from '../../../src/domain/troubleshooting/planSession';
import { findNextStep } from '../../../src/domain/troubleshooting/sessionView';
import { listTargetCandidates } from '../../../src/domain/troubleshooting/symptoms';
import { HomeBuilder } from '../../support/HomeBuilder';
import { createChainHome, SessionDriver } from '../../support/SessionDriver';

describe('numbered steps', () => {
  it('follow the upstream trace, nearest first', () => {
    const session = SessionDriver.start(createChainHome(), 'device_dead', 'Target');

    expect(session.listNumberedItemIds()).toEqual(['B', 'A', 'GFCI', 'c14', 'b14', 'Main Panel']);
  });

  it('hold each item of the trace once, for every device of a generated home', () => {
    const graph = getFeedGraph(generateHome(1, 3));

    for (const { id } of graph.devices) {
      const { steps } = planSession(graph, { symptom: 'device_dead', target: { type: 'device', id } });
      const stepIds = steps
        .filter((step) => !step.isTargetCheck && step.kind !== 'link_circuit')
        .map(({ item }) => item.id);
      const traceIds = new Set(traceItem(graph, id, 'upstream').map(({ item }) => item.id));
      traceIds.delete(id);
      expect(stepIds.sort()).toEqual([...traceIds].sort());
    }
  });

  it('give each shared step once for a room on two circuits, after everything that it feeds', () => {
    const home = createChainHome().addBranch(2).addDevice('Lamp', { circuitId: 'c2' });

    const session = SessionDriver.start(home, 'room_dead', 'Kitchen', ['Target', 'Lamp']);

    expect(session.listNumberedItemIds()).toEqual(['B', 'c2', 'A', 'b2', 'GFCI', 'c14', 'b14', 'Main Panel']);
  });

  it('continue through a sub-panel to its feeder', () => {
    const home = new HomeBuilder()
      .addBreaker('Feeder', { slot: 1, poles: 2 })
      .addPanel('Garage', { fedFromBreakerId: 'Feeder' })
      .addBranch(3, { panelId: 'Garage' })
      .addDevice('Target', { circuitId: 'c3' });

    const steps = SessionDriver.start(home, 'device_dead', 'Target').listNumberedSteps();

    expect(steps.map(({ kind }) => kind)).toEqual(['circuit', 'breaker', 'panel', 'feeder', 'panel']);
  });

  it('list the items of a loop once, before their circuit', () => {
    const session = SessionDriver.start(createChainHome().addConnection('B', 'A'), 'device_dead', 'Target');

    expect(session.listNumberedItemIds()).toEqual(['B', 'A', 'GFCI', 'c14', 'b14', 'Main Panel']);
  });

  it('leave out a target that a loop feeds back into', () => {
    const home = createChainHome().addConnection('Target', 'A');

    expect(SessionDriver.start(home, 'device_dead', 'Target').listNumberedItemIds()).not.toContain('Target');
  });

  it('start at the circuit for a breaker target', () => {
    const session = SessionDriver.start(createChainHome(), 'breaker_trips', 'b14');

    expect(session.listNumberedItemIds()).toEqual(['c14', 'b14', 'Main Panel']);
  });

  it('cover a chain of 5,000 connections', () => {
    const home = new HomeBuilder().addBranch(1).addDevice('d0', { circuitId: 'c1' });
    for (let index = 1; index <= 5000; index += 1)
      home.addDevice(`d${index}`).addConnection(`d${index - 1}`, `d${index}`);

    expect(SessionDriver.start(home, 'device_dead', 'd5000').listNumberedSteps()).toHaveLength(5003);
  });

  it('record a dead device of the room that feeds another as de-energized, not as failed', () => {
    const session = SessionDriver.start(createChainHome(), 'room_dead', 'Kitchen', ['B', 'Target']);

    expect(session.getStep('B')).toMatchObject({ powerObservation: 'deenergized', result: 'pending' });
  });

  it.each(['Loose', 'Hall'])('are the single link step when %s has no upstream data', (targetId) => {
    const home = createChainHome().addDevice('Loose').addRoom('Hall');

    const { steps } = SessionDriver.start(home, 'flickering', targetId).getView();

    expect(steps.map(({ text }) => text)).toEqual([expect.stringMatching(/^Link a circuit first/)]);
  });
});

describe('target checks', () => {
  const createSwitchedHome = () =>
    new HomeBuilder()
      .addBranch(1)
      .addDevice('Switch', { type: 'switch', circuitId: 'c1' })
      .addDevice('Light', { type: 'light', circuitId: 'c1', controllingSwitchIds: ['Switch'] });

  it('cover the target and its recorded switches, unnumbered and first', () => {
    const { steps } = SessionDriver.start(createSwitchedHome(), 'device_dead', 'Light').getView();

    expect(steps.slice(0, 3).map(({ refId, stepNumber }) => [refId, stepNumber])).toEqual([
      ['Light', null],
      ['Switch', null],
      ['c1', 1],
    ]);
  });

  it('leave out a switch that has a numbered step', () => {
    const home = createSwitchedHome().addConnection('Switch', 'Light');

    const { steps } = SessionDriver.start(home, 'device_dead', 'Light').getView();

    expect(steps.filter(({ refId }) => refId === 'Switch').map(({ stepNumber }) => stepNumber)).toEqual([1]);
  });
});

describe('findNextStep', () => {
  it('continues after the farthest marked step', () => {
    const session = SessionDriver.start(createChainHome(), 'device_dead', 'Target').updateStep('A', {
      result: 'pass',
    });

    expect(findNextStep(session.getView().steps)?.refId).toBe('GFCI');
  });

  it('returns to a pending step after the last step is marked', () => {
    const session = SessionDriver.start(createChainHome(), 'device_dead', 'Target').markAll('pass');

    expect(findNextStep(session.updateStep('A', { result: 'pending' }).getView().steps)?.refId).toBe('A');
  });
});

describe('listTargetCandidates', () => {
  const graph = createChainHome().addRoom('Hall').addDevice('Hall light', { roomId: 'Hall' }).buildGraph();

  it.each([
    ['breaker_trips', { type: 'breaker', id: 'b14' }, ['b14']],
    ['room_dead', { type: 'device', id: 'Hall light' }, ['Hall']],
    ['device_dead', { type: 'room', id: 'Hall' }, ['Hall light']],
    ['device_dead', { type: 'breaker', id: 'b14' }, ['GFCI', 'A', 'B', 'Target']],
    ['room_dead', undefined, ['Kitchen', 'Hall']],
  ] as const)('for %s from %j returns %j', (symptom, origin, expectedIds) => {
    expect(listTargetCandidates(graph, symptom, origin).map(({ id }) => id)).toEqual(expectedIds);
  });
});
