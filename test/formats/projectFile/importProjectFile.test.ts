import * as fc from 'fast-check';

import { generateHome } from '../../../dev/generateHome';
import type { ProjectDocument } from '../../../src/domain/model/document';
import { MAX_RECORD_COUNT } from '../../../src/domain/model/limits';
import { serializeProjectFile } from '../../../src/formats/projectFile/exportProjectFile';
import { importProjectFile } from '../../../src/formats/projectFile/importProjectFile';
import { describeImportError } from '../../../src/formats/text/importText';
import { getByName, loadMapleStreet, MAPLE_STREET_FILE_NAME, readFixture } from '../../support/fixtures';
import { normalizeIds } from '../../support/normalizeIds';
import { createIdGenerator, CURRENT_TIME } from '../../support/testContext';
import { wiredHomeArbitrary } from '../../support/wiredHomeArbitrary';

type FileJson = ReturnType<typeof JSON.parse>;

function importChangedSample(change: (file: FileJson) => unknown) {
  const file = JSON.parse(readFixture(MAPLE_STREET_FILE_NAME));
  change(file);
  return importProjectFile(file, createIdGenerator('maple'));
}

function importRepairedSample(change: (file: FileJson) => unknown) {
  const result = importChangedSample(change);
  if (result.status === 'rejected') throw new Error(`Import rejected: ${JSON.stringify(result.error)}`);
  return result;
}

function expectRoundTrip(document: ProjectDocument) {
  const result = importProjectFile(
    JSON.parse(serializeProjectFile(document, CURRENT_TIME)),
    createIdGenerator('id'),
  );
  expect(result).toMatchObject({ document: normalizeIds(document) });
}

it('round-trips a usual home', () => expectRoundTrip(generateHome(1, 1)));

it('round-trips any wiring', () =>
  fc.assert(fc.property(wiredHomeArbitrary, expectRoundTrip), { seed: 10, numRuns: 100 }));

it('keeps none of the IDs in the file', () => {
  expect(JSON.stringify(loadMapleStreet())).not.toMatch(
    /"(project|floor|room|panel|breaker|circuit|device|box|connection)-/,
  );
});

it('ignores unknown fields', () => {
  expect(
    importRepairedSample((file) => Object.assign(file, { app: 1 }) && (file.rooms[0].area = 12)).document,
  ).toEqual(loadMapleStreet());
});

it('accepts the version as text', () => {
  expect(importRepairedSample((file) => (file.formatVersion = '1')).document).toEqual(loadMapleStreet());
});

it('accepts one ID in two record types', () => {
  expect(importRepairedSample((file) => (file.connections[0].id = file.rooms[0].id)).document).toEqual(
    loadMapleStreet(),
  );
});

it.each<[string, (file: FileJson) => unknown, string]>([
  ['an unknown version', (file) => (file.formatVersion = 2), 'format version 2'],
  ['a missing version', (file) => delete file.formatVersion, 'not a Busbar project'],
  ['a missing list', (file) => delete file.panels, 'no list of panels'],
  [
    'a missing parent',
    (file) => (file.devices[0].roomId = 'gone'),
    'Device ‘Furnace’ belongs to a room that is not in the file',
  ],
  [
    'an invalid field',
    (file) => (file.breakers[1].amps = 5000),
    'Breaker ‘Range’ has a missing or unusable value for “amps”',
  ],
  ['a color that is not hexadecimal', (file) => (file.circuits[0].color = 'red;}'), '“color”'],
  ['a duplicate ID', (file) => (file.rooms[1].id = file.rooms[0].id), 'Room ‘Laundry’ has the same ID'],
  ['too many records', (file) => (file.rooms = new Array(MAX_RECORD_COUNT).fill(0)), 'holds up to 50,000'],
])('rejects %s with a reason', (_, change, expectedText) => {
  const result = importChangedSample(change);
  expect(result.status === 'rejected' && describeImportError(result.error)).toContain(expectedText);
});

describe('repairs', () => {
  it('nulls a dangling optional reference', () => {
    const { document, warnings } = importRepairedSample((file) => (file.devices[0].circuitId = 'gone'));
    expect([document.devices[0]!.circuitId, warnings.danglingReferenceCount]).toEqual([null, 1]);
  });

  it('drops a connection with a missing end', () => {
    expect(
      importRepairedSample((file) => (file.connections[0].fromId = 'gone')).document.connections,
    ).toHaveLength(9);
  });

  it('fills a missing Circuit.breakerId from Breaker.circuitId', () => {
    expect(importRepairedSample((file) => (file.circuits[0].breakerId = null)).document).toEqual(
      loadMapleStreet(),
    );
  });

  it('resolves a conflict in favor of the circuit', () => {
    const { document, warnings } = importRepairedSample(
      (file) => (file.breakers[1].circuitId = file.circuits[3].id),
    );
    expect([document.circuits, warnings.circuitConflictCount]).toEqual([loadMapleStreet().circuits, 1]);
  });

  it.each([3, 0, 33])('moves a breaker in impossible slot %i to the tray', (slot) => {
    const { document, warnings } = importRepairedSample((file) => (file.breakers[2].slot = slot));
    expect([document.breakers[2]!.slot, warnings.misplacedBreakerCount]).toEqual([null, 1]);
  });

  it('clears the feed of a panel that feeds itself', () => {
    const { document } = importRepairedSample(
      (file) => (file.panels[1].fedFromBreakerId = 'breaker-garage-1'),
    );
    expect(getByName(document.panels, 'Garage').fedFromBreakerId).toBeNull();
  });
});
