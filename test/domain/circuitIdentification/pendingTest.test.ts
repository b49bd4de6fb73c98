import {
  addMarkedDevice,
  discardPendingTest,
  listMarkedDevices,
  listPendingInterrupterIds,
  toggleDeviceMark,
} from '../../../src/domain/circuitIdentification/pendingTest';
import { combineEdits } from '../../../src/domain/edits/editResult';
import { getFeedGraph } from '../../../src/domain/feedGraph/buildFeedGraph';
import { listFeedingBreakers } from '../../../src/domain/feedGraph/queries';
import { pickEntities } from '../../../src/domain/model/document';
import { HomeBuilder } from '../../support/HomeBuilder';
import { getEditedDocument } from '../../support/testContext';

const home = new HomeBuilder()
  .addBranch(1)
  .addBranch(2)
  .addDevice('Island')
  .addDevice('Lamp', { circuitId: 'c2', circuitVerifiedAt: '2027-01-01T00:00:00.000Z' })
  .build();
const markBoth = combineEdits(toggleDeviceMark('b1', 'Island'), toggleDeviceMark('b1', 'Lamp'));

it('puts no marked device on the breaker under test', () => {
  const graph = getFeedGraph(getEditedDocument(home, markBoth));
  const breakerIds = ['Island', 'Lamp'].map((id) =>
    listFeedingBreakers(graph, id).map((breaker) => breaker.id),
  );
  expect(breakerIds).toEqual([[], ['b2']]);
});

it('restores every record when the test is discarded', () => {
  const document = getEditedDocument(getEditedDocument(home, markBoth), discardPendingTest('b1'));
  expect(pickEntities(document)).toEqual(pickEntities(home));
});

it('leaves no pending test once the last mark is removed', () => {
  const document = getEditedDocument(getEditedDocument(home, markBoth), markBoth);
  expect(listPendingInterrupterIds(document)).toEqual([]);
});

it('keeps the marks of two tests apart', () => {
  const edit = combineEdits(toggleDeviceMark('b1', 'Island'), toggleDeviceMark('b2', 'Lamp'));
  expect(listMarkedDevices(getEditedDocument(home, edit), 'b2')).toMatchObject([{ id: 'Lamp' }]);
});

it('adds a device that is marked and has no circuit', () => {
  const document = getEditedDocument(home, addMarkedDevice('b1', { roomId: 'Kitchen', type: 'light' }));
  expect(listMarkedDevices(document, 'b1')).toMatchObject([{ name: 'Light 1', circuitId: null }]);
});
