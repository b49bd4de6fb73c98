import type { DeviceType } from '../../../src/domain/model/schemas';
import { markStep } from '../../../src/domain/troubleshooting/sessionEdits';
import { HomeBuilder } from '../../support/HomeBuilder';
import { createChainHome, listDeviceNames, SessionDriver } from '../../support/SessionDriver';
import { getEditedDocument } from '../../support/testContext';

const WORKING = { result: 'pass', powerObservation: 'energized' } as const;
const DEAD = { result: 'pass', powerObservation: 'deenergized' } as const;

function startOutage(home = createChainHome()) {
  return SessionDriver.start(home, 'device_dead', 'Target');
}

describe('a failed step', () => {
  it('blames a tripped breaker behind two dead outlets, not the nearest outlet', () => {
    const session = startOutage()
      .updateStep('B', DEAD)
      .updateStep('A', DEAD)
      .updateStep('b14', { result: 'fail' });

    expect(session.listConclusionTexts()).toMatchObject([
      { label: 'Likely fault point', title: "Breaker 14 'Kitchen counter' in Main Panel slot 14" },
    ]);
  });

  it('is the fault point when it is the nearest of several', () => {
    const session = startOutage().updateStep('b14', { result: 'fail' }).updateStep('A', { result: 'fail' });

    expect(session.getDiagnosis().faultStep?.refId).toBe('A');
  });

  it('gives way to the next Fail after "Still not working"', () => {
    const session = startOutage()
      .updateStep('A', { result: 'fail', hasSymptomPersisted: true })
      .updateStep('b14', { result: 'fail' });

    expect(session.getDiagnosis().faultStep?.refId).toBe('b14');
  });

  it('is named again when no later step explains the symptom', () => {
    const session = startOutage()
      .markAll('pass')
      .updateStep('A', { result: 'fail', hasSymptomPersisted: true });

    expect(session.getDiagnosis().conclusions[0]).toMatchObject({
      code: 'unrepaired_fault',
      step: { refId: 'A' },
    });
  });

  it('is not named again when its reset held', () => {
    const session = startOutage()
      .markAll('pass')
      .updateStep('GFCI', { result: 'fail', resetOutcome: 'held', hasSymptomPersisted: true });

    expect(session.listConclusionCodes()).toEqual(['loose_connection']);
  });

  it('is passed over when it is a GFCI that will not latch', () => {
    const session = startOutage()
      .updateStep('GFCI', { result: 'fail', resetOutcome: 'not_latched' })
      .updateStep('b14', { result: 'fail' });

    expect(session.getDiagnosis().faultStep?.refId).toBe('b14');
  });

  it('loses its follow-up answers when it is marked again', () => {
    const session = startOutage().updateStep('b14', {
      result: 'fail',
      resetOutcome: 'held',
      hasSymptomPersisted: true,
    });

    session.document = getEditedDocument(session.document, markStep(session.getStep('b14').id, 'fail'));

    expect(session.getStep('b14')).toMatchObject({ resetOutcome: null, hasSymptomPersisted: false });
  });

  it('names a tripped GFCI in another room that has no connections', () => {
    const home = new HomeBuilder()
      .addBranch(1)
      .addRoom('Bathroom')
      .addDevice('Vanity GFCI', { type: 'gfci_outlet', roomId: 'Bathroom', circuitId: 'c1' })
      .addDevice('Target', { circuitId: 'c1' });

    const [text] = startOutage(home).updateStep('c1', { result: 'fail' }).listConclusionTexts();

    expect(text).toMatchObject({
      title: "A GFCI on circuit 'c1'",
      deviceLists: [{ devices: [{ name: 'Vanity GFCI' }] }],
    });
  });
});

describe('a breaker or GFCI that trips again', () => {
  it('points downstream and is left off when it trips with everything unplugged', () => {
    const session = SessionDriver.start(createChainHome(), 'breaker_trips', 'b14');

    const [text] = session
      .updateStep('b14', { result: 'fail', resetOutcome: 'tripped_unloaded' })
      .listConclusionTexts();

    expect(text?.title).toMatch(/^A fault or overload downstream of breaker 14/);
    expect(text?.advice).toMatch(/suspect the wiring.*Leave it off and call an electrician/);
  });

  it('points downstream on Fail alone when the symptom is a tripping breaker', () => {
    const session = SessionDriver.start(createChainHome(), 'breaker_trips', 'Target');

    expect(session.updateStep('b14', { result: 'fail' }).listConclusionCodes()).toEqual(['downstream_fault']);
  });

  it('concludes the session while steps remain', () => {
    const session = startOutage().updateStep('GFCI', { result: 'fail', resetOutcome: 'tripped_unloaded' });

    expect(session.getDiagnosis().isConcluded).toBe(true);
  });

  it('keeps its warning after "Still not working"', () => {
    const session = startOutage()
      .markAll('pass')
      .updateStep('b14', { result: 'fail', resetOutcome: 'tripped_unloaded', hasSymptomPersisted: true });

    expect(session.listConclusionCodes()).toEqual(['downstream_fault']);
  });

  it.each([
    ['Shed', 'outdoors'],
    ['Back porch', null],
  ] as const)('lists what it protects in %s first', (roomId, category) => {
    const home = createChainHome()
      .addRoom(roomId, { category })
      .addDevice('Outdoor', { roomId })
      .addConnection('Target', 'Outdoor');

    const [text] = startOutage(home)
      .updateStep('GFCI', { result: 'fail', resetOutcome: 'tripped_loaded' })
      .listConclusionTexts();

    expect(listDeviceNames(text?.deviceLists)).toEqual([['Outdoor', 'A', 'B', 'Target']]);
  });

  it('lists a device of unknown order separately, and omits one on the line side', () => {
    const home = createChainHome()
      .addDevice('Unordered', { circuitId: 'c14' })
      .addDevice('Line side')
      .addConnection('GFCI', 'Line side', { sourceTerminal: 'line' });

    const [text] = startOutage(home)
      .updateStep('GFCI', { result: 'fail', resetOutcome: 'tripped_loaded' })
      .listConclusionTexts();

    expect(listDeviceNames(text?.deviceLists)).toEqual([['A', 'B', 'Target'], ['Unordered']]);
  });
});

describe('with no Fail', () => {
  it('concludes nothing while a numbered step is pending', () => {
    expect(
      startOutage().markAll('pass').updateStep('b14', { result: 'pending' }).listConclusionCodes(),
    ).toEqual([]);
  });

  it('names both the working outlet and the dead one after it', () => {
    const session = startOutage().markAll('pass').updateStep('A', WORKING).updateStep('B', DEAD);

    expect(session.listConclusionTexts()).toMatchObject([
      { title: "From outlet 'A' to outlet 'B'", advice: expect.stringMatching(/either end.*electrician/) },
    ]);
  });

  it('ends at the target, and names the unobserved items between', () => {
    const session = startOutage().markAll('pass').updateStep('GFCI', WORKING);

    expect(session.listConclusionTexts()).toMatchObject([
      {
        title: "From GFCI device 'GFCI' to 'Target'",
        advice: expect.stringContaining("outlet 'A' and outlet 'B'"),
      },
    ]);
  });

  it('starts at the breaker when nothing was seen working', () => {
    const session = startOutage().markAll('pass').updateStep('GFCI', DEAD).updateStep('c14', DEAD);

    expect(session.listConclusionTexts()[0]?.title).toMatch(/^From breaker 14 .* to GFCI device 'GFCI'$/);
  });

  it('reports a skipped step before any other cause', () => {
    const session = startOutage().markAll('pass').updateStep('GFCI', { result: 'skip' });

    expect(session.listConclusionCodes()).toEqual(['unchecked_steps', 'loose_connection']);
  });

  it('suspects nothing when every step was skipped', () => {
    expect(startOutage().markAll('skip').listConclusionCodes()).toEqual(['unchecked_steps']);
  });

  it('does not rule out the breaker of a circuit that has none recorded', () => {
    const home = new HomeBuilder().addCircuit('Orphan').addDevice('Target', { circuitId: 'Orphan' });

    expect(startOutage(home).markAll('pass').listConclusionCodes()[0]).toBe('unknown_breaker');
  });

  it('points to the supply when the rest of the panel is dead', () => {
    expect(startOutage().markAll('pass').updateStep('Main Panel', DEAD).listConclusionCodes()).toEqual([
      'dead_panel',
    ]);
  });

  it('points to the panel when several circuits are dead', () => {
    const home = createChainHome().addBranch(2).addDevice('Lamp', { circuitId: 'c2' });

    const session = SessionDriver.start(home, 'room_dead', 'Kitchen').markAll('pass');

    expect(session.listConclusionTexts()).toMatchObject([
      { title: "This points to panel 'Main Panel' or its supply" },
    ]);
  });

  it('counts two circuits on one breaker as one', () => {
    const home = createChainHome()
      .addCircuit('Second', { breakerId: 'b14' })
      .addDevice('Lamp', { circuitId: 'Second' });

    const session = SessionDriver.start(home, 'room_dead', 'Kitchen').markAll('pass');

    expect(session.listConclusionCodes()).toEqual(['loose_connection']);
  });

  it.each([
    ['flickering', 'flicker_not_located'],
    ['breaker_trips', 'trip_not_reproduced'],
  ] as const)('concludes %s with %s', (symptom, expectedCode) => {
    const session = SessionDriver.start(createChainHome(), symptom, 'Target').markAll('pass');

    expect(session.listConclusionCodes()).toEqual([expectedCode]);
  });
});

describe('a working item behind a dead one', () => {
  function createHome(middleType: DeviceType, sourceTerminal: 'load' | 'line') {
    return new HomeBuilder()
      .addBranch(1)
      .addDevice('Far', { type: 'gfci_outlet', circuitId: 'c1' })
      .addDevice('Middle', { type: middleType })
      .addDevice('Near')
      .addDevice('Target')
      .addConnection('Far', 'Middle', { sourceTerminal })
      .addConnection('Middle', 'Near')
      .addConnection('Near', 'Target');
  }

  function observePower(home: HomeBuilder) {
    return startOutage(home).updateStep('Near', WORKING).updateStep('Far', DEAD);
  }

  it('means that the map is wrong', () => {
    expect(observePower(createHome('outlet', 'load')).listConclusionTexts()).toMatchObject([
      {
        label: 'The map is wrong',
        title: "Outlet 'Near' works, but is recorded behind dead GFCI device 'Far'",
      },
    ]);
  });

  it.each([
    ['outlet', 'line'],
    ['switch', 'load'],
    ['light', 'load'],
  ] as const)('is no conflict across a %s on the %s terminals', (middleType, sourceTerminal) => {
    expect(observePower(createHome(middleType, sourceTerminal)).listConclusionCodes()).toEqual([]);
  });

  it('is no conflict when it has a second recorded feed', () => {
    const home = createHome('outlet', 'load')
      .addDevice('Other', { circuitId: 'c1' })
      .addConnection('Other', 'Near');

    expect(observePower(home).listConclusionCodes()).toEqual([]);
  });
});
