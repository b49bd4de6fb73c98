import type { ConflictResolution } from '../../../src/domain/circuitIdentification/circuitConflicts';
import { recordGfciTest } from '../../../src/domain/circuitIdentification/recordGfciTest';
import { HomeBuilder } from '../../support/HomeBuilder';
import { getEditedDocument } from '../../support/testContext';

function createHome() {
  return new HomeBuilder()
    .addBranch(1)
    .addDevice('GFCI', { type: 'gfci_outlet', circuitId: 'c1' })
    .addDevice('A', { circuitId: 'c1' })
    .addDevice('B', { circuitId: 'c1' });
}

function recordTest(
  home: HomeBuilder,
  deviceIds: string[],
  resolutions: Record<string, ConflictResolution> = {},
) {
  const result = { interrupterId: 'GFCI', deviceIds, resolutions: new Map(Object.entries(resolutions)) };
  const { connections, devices } = getEditedDocument(home.build(), recordGfciTest(result));
  return { devices, links: connections.map((each) => `${each.fromId}>${each.toId} ${each.sourceTerminal}`) };
}

it('connects each device in unknown order to the load side', () => {
  expect(recordTest(createHome(), ['A', 'B']).links).toEqual(['GFCI>A load', 'GFCI>B load']);
});

it('connects only the head of a recorded chain', () => {
  expect(recordTest(createHome().addConnection('B', 'A'), ['A', 'B']).links).toEqual([
    'B>A load',
    'GFCI>B load',
  ]);
});

it('adds nothing for devices that are already on the load side', () => {
  const home = createHome().addConnection('GFCI', 'A').addConnection('A', 'B');
  expect(recordTest(home, ['B']).links).toEqual(['GFCI>A load', 'A>B load']);
});

it('connects one device of a recorded loop', () => {
  const home = createHome().addConnection('A', 'B').addConnection('B', 'A');
  expect(recordTest(home, ['A', 'B']).links).toEqual(['A>B load', 'B>A load', 'GFCI>A load']);
});

it('moves a line connection to the load side', () => {
  const home = createHome().addConnection('GFCI', 'A', { sourceTerminal: 'line' });
  expect(recordTest(home, ['A']).links).toEqual(['GFCI>A load']);
});

it('creates no loop through a device that is recorded as feeding the GFCI', () => {
  expect(recordTest(createHome().addConnection('A', 'GFCI'), ['A']).links).toEqual(['A>GFCI load']);
});

it('moves a device from another breaker without marking it as tested', () => {
  const home = createHome().addBranch(2).addDevice('C', { circuitId: 'c2' });
  const { devices } = recordTest(home, ['C'], { C: 'move' });
  expect(devices.at(-1)).toMatchObject({ circuitId: 'c1', circuitVerifiedAt: null });
});
