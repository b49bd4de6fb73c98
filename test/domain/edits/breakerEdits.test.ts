import {
  fillEmptySlots,
  removeBlankBreakers,
  updateBreaker,
  updateBreakerCircuits,
  updateChangedFields,
} from '../../../src/domain/edits/breakerEdits';
import { HomeBuilder } from '../../support/HomeBuilder';
import { getEditedDocument, runEdit } from '../../support/testContext';

const NO_CIRCUIT_CHANGES = { linkedCircuitIds: [], unlinkedCircuitIds: [], shouldCreateCircuit: false };

describe('updateBreaker', () => {
  it('rejects a second pole in an occupied slot', () => {
    const home = new HomeBuilder().addBranch(5).addBranch(7).build();
    expect(runEdit(home, updateBreaker('b5', { poles: 2 }))).toMatchObject({
      violation: { code: 'invalid_placement', placement: { slot: 7, conflictingBreakerId: 'b7' } },
    });
  });

  it('rejects a quad position with one pole, also in the tray', () => {
    const home = new HomeBuilder().addBreaker('tray').build();
    expect(runEdit(home, updateBreaker('tray', { slotPosition: 'inner' }))).toMatchObject({
      violation: { placement: { status: 'position_pole_mismatch' } },
    });
  });

  it('rejects a breaker that no longer exists', () => {
    expect(runEdit(new HomeBuilder().build(), updateBreaker('deleted', { amps: 20 }))).toMatchObject({
      violation: { code: 'record_not_found' },
    });
  });

  it('accepts an amperage above busAmps', () => {
    const home = new HomeBuilder({}, { busAmps: 60 }).addBranch(1).build();
    expect(getEditedDocument(home, updateBreaker('b1', { amps: 100 })).breakers[0]?.amps).toBe(100);
  });

  it('keeps the identity of the collection when no field differs', () => {
    const home = new HomeBuilder().addBranch(1).build();
    const edit = updateChangedFields(home.breakers[0]!, { label: '', amps: 20 });
    expect(getEditedDocument(home, edit).breakers).toBe(home.breakers);
  });
});

describe('the main breaker', () => {
  const createHome = () =>
    new HomeBuilder({}, { mainAmps: 100, hasMainBreaker: true })
      .addBreaker('main', { type: 'main', amps: 100 })
      .addBranch(1)
      .build();

  it('writes its amperage to mainAmps', () => {
    expect(getEditedDocument(createHome(), updateBreaker('main', { amps: 150 })).panels[0]?.mainAmps).toBe(
      150,
    );
  });

  it('leaves the main unrecorded when it becomes a branch breaker', () => {
    const [panel] = getEditedDocument(createHome(), updateBreaker('main', { type: 'standard' })).panels;
    expect(panel).toMatchObject({ mainAmps: null, hasMainBreaker: null });
  });

  it('cannot be added twice', () => {
    expect(runEdit(createHome(), updateBreaker('b1', { type: 'main' }))).toMatchObject({
      violation: { code: 'duplicate_main_breaker' },
    });
  });

  it('keeps a recorded mainAmps when it is added without an amperage', () => {
    const home = new HomeBuilder({}, { mainAmps: 200 }).addBreaker('new').build();
    const [panel] = getEditedDocument(home, updateBreaker('new', { type: 'main' })).panels;
    expect(panel).toMatchObject({ mainAmps: 200, hasMainBreaker: true });
  });
});

describe('updateBreakerCircuits', () => {
  const createHome = () => new HomeBuilder().addBranch(1, { label: 'Hall' }).addBranch(2).build();
  const getBreakerIds = (changes: Parameters<typeof updateBreakerCircuits>[1]) =>
    getEditedDocument(createHome(), updateBreakerCircuits('b1', changes)).circuits.map(
      ({ breakerId }) => breakerId,
    );

  it('lets two circuits name one breaker', () => {
    expect(getBreakerIds({ ...NO_CIRCUIT_CHANGES, linkedCircuitIds: ['c2'] })).toEqual(['b1', 'b1']);
  });

  it('unlinks only circuits that are still on the breaker', () => {
    expect(getBreakerIds({ ...NO_CIRCUIT_CHANGES, unlinkedCircuitIds: ['c1', 'c2'] })).toEqual([null, 'b2']);
  });

  it('names a new circuit after the label', () => {
    const edit = updateBreakerCircuits('b1', { ...NO_CIRCUIT_CHANGES, shouldCreateCircuit: true });
    expect(getEditedDocument(createHome(), edit).circuits.at(-1)).toMatchObject({
      name: 'Hall',
      breakerId: 'b1',
    });
  });
});

describe('fillEmptySlots', () => {
  it('adds an unrated breaker to each empty slot and half-slot', () => {
    const home = new HomeBuilder({}, { slotCount: 4 })
      .addBranch(1, { poles: 2 })
      .addBranch(2, { slotPosition: 'upper' })
      .build();
    expect(getEditedDocument(home, fillEmptySlots('Main Panel')).breakers.slice(2)).toMatchObject([
      { slot: 2, slotPosition: 'lower', amps: null, label: '' },
      { slot: 4, slotPosition: 'full', amps: null, label: '' },
    ]);
  });

  it('changes nothing in a full panel', () => {
    const home = new HomeBuilder({}, { slotCount: 2 }).addBranch(1).addBranch(2).build();
    expect(getEditedDocument(home, fillEmptySlots('Main Panel')).breakers).toBe(home.breakers);
  });
});

it('removeBlankBreakers keeps each breaker that records or feeds something', () => {
  const home = new HomeBuilder()
    .addBreaker('blank', { slot: 1 })
    .addBreaker('labeled', { slot: 2, label: 'Hall' })
    .addBreaker('rated', { slot: 3, amps: 15 })
    .addBreaker('spare', { slot: 4, role: 'spare' })
    .addBranch(5, { amps: null })
    .addBreaker('feeder', { slot: 6 })
    .addPanel('Garage', { fedFromBreakerId: 'feeder' })
    .addBreaker('connected', { slot: 7 })
    .addDevice('Outlet')
    .addConnection('connected', 'Outlet')
    .addBreaker('other panel', { panelId: 'Garage', slot: 1 })
    .build();
  const { breakers } = getEditedDocument(home, removeBlankBreakers('Main Panel'));
  expect(breakers).toEqual(home.breakers.filter(({ id }) => id !== 'blank'));
});
