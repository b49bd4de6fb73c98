import type { ConflictResolution } from '../../../src/domain/circuitIdentification/circuitConflicts';
import { toggleDeviceMark } from '../../../src/domain/circuitIdentification/pendingTest';
import { recordBreakerTest } from '../../../src/domain/circuitIdentification/recordBreakerTest';
import { listRemovedConnections } from '../../../src/domain/circuitIdentification/testPreview';
import { combineEdits } from '../../../src/domain/edits/editResult';
import { getByName } from '../../support/fixtures';
import { HomeBuilder } from '../../support/HomeBuilder';
import { CURRENT_TIME, getEditedDocument, runEdit } from '../../support/testContext';

const VERIFIED_AT = CURRENT_TIME.toISOString();

function createEdit(
  deviceIds: string[],
  resolutions: Record<string, ConflictResolution> = {},
  circuitId?: string,
) {
  const result = { interrupterId: 'b1', deviceIds, resolutions: new Map(Object.entries(resolutions)) };
  return recordBreakerTest(result, circuitId);
}

const createHome = () => new HomeBuilder().addBranch(1).addBranch(2);

it('creates the circuit and records the device as tested', () => {
  const home = new HomeBuilder().addBreaker('b1', { slot: 1 }).addDevice('Island').build();
  const { circuits, devices } = getEditedDocument(home, createEdit(['Island']));
  expect(circuits).toMatchObject([{ name: 'Circuit 1', breakerId: 'b1' }]);
  expect(devices).toMatchObject([{ circuitId: circuits[0]!.id, circuitVerifiedAt: VERIFIED_AT }]);
});

it('records nothing, not even a circuit, for a marked device that did not come back', () => {
  const home = new HomeBuilder().addBreaker('b1', { slot: 1 }).addDevice('Island').build();
  const document = getEditedDocument(home, combineEdits(toggleDeviceMark('b1', 'Island'), createEdit([])));
  expect([document.circuits, document.devices]).toEqual([[], home.devices]);
});

it('keeps a device on its own circuit when the breaker has several', () => {
  const home = createHome()
    .addCircuit('second', { breakerId: 'b1' })
    .addDevice('Island', { circuitId: 'second' });
  const { devices } = getEditedDocument(home.build(), createEdit(['Island']));
  expect(devices).toMatchObject([{ circuitId: 'second', circuitVerifiedAt: VERIFIED_AT }]);
});

it('puts a new device on the chosen circuit', () => {
  const home = createHome().addCircuit('second', { breakerId: 'b1' }).addDevice('Island').build();
  expect(getEditedDocument(home, createEdit(['Island'], {}, 'second')).devices[0]!.circuitId).toBe('second');
});

it('makes a spare that feeds a device a branch breaker', () => {
  const home = new HomeBuilder().addBranch(1, { role: 'spare' }).addDevice('Island').build();
  expect(getEditedDocument(home, createEdit(['Island'])).breakers[0]!.role).toBe('branch');
});

it('refuses to record a device on a feeder', () => {
  const home = createHome().addPanel('Garage', { fedFromBreakerId: 'b1' }).addDevice('Island').build();
  expect(runEdit(home, createEdit(['Island'])).status).toBe('rejected');
});

describe('a device on another circuit', () => {
  const home = createHome()
    .addDevice('First', { circuitId: 'c2' })
    .addDevice('Second', { circuitId: 'c2' })
    .addDevice('Third')
    .addConnection('First', 'Second')
    .addConnection('Second', 'Third')
    .build();

  it('stays as it is without an answer', () => {
    expect(getEditedDocument(home, createEdit(['Second'])).devices).toEqual(home.devices);
  });

  it('is tested on the new circuit after a move', () => {
    const { devices } = getEditedDocument(home, createEdit(['Second'], { Second: 'move' }));
    expect(getByName(devices, 'Second')).toMatchObject({ circuitId: 'c1', circuitVerifiedAt: VERIFIED_AT });
  });

  it('does not take along an untested device that it fed', () => {
    const { devices } = getEditedDocument(home, createEdit(['Second'], { Second: 'move' }));
    expect(getByName(devices, 'Third')).toMatchObject({ circuitId: 'c2', circuitVerifiedAt: null });
  });

  it('loses only the connections to devices that do not move with it', () => {
    const edit = createEdit(['Second', 'Third'], { Second: 'move', Third: 'move' });
    expect(listRemovedConnections(home, edit)).toMatchObject([{ id: 'First>Second' }]);
  });

  it('gains an additional circuit, and is not marked as tested, when it is on both', () => {
    const { devices } = getEditedDocument(home, createEdit(['Second'], { Second: 'both' }));
    expect(getByName(devices, 'Second')).toMatchObject({
      circuitId: 'c2',
      additionalCircuitIds: ['c1'],
      circuitVerifiedAt: null,
    });
  });
});
