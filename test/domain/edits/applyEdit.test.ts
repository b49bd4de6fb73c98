import { acceptEdit, upsertRecord, type DocumentEdit } from '../../../src/domain/edits/editResult';
import { moveFloor, saveCircuit } from '../../../src/domain/edits/homeEdits';
import { addCircuitForEachBreaker, addFloor, addRoom } from '../../../src/domain/edits/quickAdd';
import { moveItemsToRoom, setItemsCircuit } from '../../../src/domain/edits/wiredItemEdits';
import { MAX_RECORD_COUNT } from '../../../src/domain/model/limits';
import { getProjectIndex } from '../../../src/domain/model/projectIndex';
import { HomeBuilder } from '../../support/HomeBuilder';
import { CURRENT_TIME, getEditedDocument, runEdit } from '../../support/testContext';

const TESTED_AT = '2027-01-05T00:00:00.000Z';
const home = new HomeBuilder()
  .addRoom('Hall')
  .addBranch(1)
  .addBranch(2)
  .addDevice('A', { circuitId: 'c1', circuitVerifiedAt: TESTED_AT })
  .build();

function getVerificationTime(edit: DocumentEdit) {
  return getEditedDocument(home, edit).devices[0]!.circuitVerifiedAt;
}

it('refreshes updatedAt on an edit of a child record', () => {
  expect(getEditedDocument(home, addFloor('Attic')).project.updatedAt).toBe(CURRENT_TIME.toISOString());
});

it('rejects an edit past the record limit', () => {
  const floors = Array.from({ length: MAX_RECORD_COUNT }, (_, order) => ({
    ...home.floors[0]!,
    id: `f${order}`,
    order,
  }));
  expect(runEdit(home, (document) => acceptEdit({ ...document, floors }))).toMatchObject({
    violation: { code: 'record_limit_exceeded' },
  });
});

describe('circuitVerifiedAt', () => {
  it('is cleared when the device changes circuit', () => {
    expect(getVerificationTime(setItemsCircuit(['A'], 'c2'))).toBeNull();
  });

  it('is cleared when its circuit changes breaker', () => {
    expect(getVerificationTime(saveCircuit({ ...home.circuits[0]!, breakerId: 'b2' }, null))).toBeNull();
  });

  it('is kept when the device changes room', () => {
    expect(getVerificationTime(moveItemsToRoom(['A'], 'Hall'))).toBe(TESTED_AT);
  });

  it('is kept when the edit that changes the breaker sets it', () => {
    const device = { ...home.devices[0]!, circuitId: 'c2', circuitVerifiedAt: CURRENT_TIME.toISOString() };
    expect(getVerificationTime((document) => acceptEdit(upsertRecord(document, 'devices', device)))).toBe(
      device.circuitVerifiedAt,
    );
  });
});

it('numbers a second room of the same name', () => {
  expect(getEditedDocument(home, addRoom('Main floor', 'Hall')).rooms.at(-1)!.name).toBe('Hall 2');
});

it('moves a floor up', () => {
  const next = getEditedDocument(new HomeBuilder().addFloor('Attic').build(), moveFloor('Attic', -1));
  expect(getProjectIndex(next).sortedFloors.map(({ name }) => name)).toEqual(['Attic', 'Main floor']);
});

it('creates circuits for branch breakers only', () => {
  const panelHome = new HomeBuilder()
    .addBreaker('branch', { slot: 1 })
    .addBreaker('spare', { slot: 2, role: 'spare' })
    .addBreaker('feeder', { slot: 3 })
    .addBreaker('main', { type: 'main' })
    .addPanel('Sub', { fedFromBreakerId: 'feeder' });
  expect(getEditedDocument(panelHome.build(), addCircuitForEachBreaker()).circuits).toMatchObject([
    { breakerId: 'branch' },
  ]);
});
