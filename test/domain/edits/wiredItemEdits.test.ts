import {
  listFedItemIds,
  moveItemsToCircuit,
  saveWiredItem,
  shareBoxCircuits,
} from '../../../src/domain/edits/wiredItemEdits';
import { getByName } from '../../support/fixtures';
import { HomeBuilder } from '../../support/HomeBuilder';
import { getEditedDocument, runEdit } from '../../support/testContext';

const createChain = () =>
  new HomeBuilder()
    .addBranch(1)
    .addBranch(2)
    .addDevice('A', { circuitId: 'c1' })
    .addDevice('B', { circuitId: 'c1' })
    .addDevice('C')
    .addConnection('A', 'B')
    .addConnection('B', 'C');

it('removes the connections that would join a moved device to its old circuit', () => {
  expect(getEditedDocument(createChain().build(), moveItemsToCircuit(['B'], 'c2')).connections).toEqual([]);
});

it('keeps the connections between items that move together', () => {
  const { connections } = getEditedDocument(createChain().build(), moveItemsToCircuit(['B', 'C'], 'c2'));
  expect(connections.map(({ id }) => id)).toEqual(['B>C']);
});

it('records the inherited circuit on a device that is left behind', () => {
  const { devices } = getEditedDocument(createChain().build(), moveItemsToCircuit(['B'], 'c2'));
  expect(getByName(devices, 'C').circuitId).toBe('c1');
});

it('removes a connection from the old breaker', () => {
  const { connections } = getEditedDocument(
    createChain().addConnection('b1', 'A').build(),
    moveItemsToCircuit(['A', 'B', 'C'], 'c2'),
  );
  expect(connections.map(({ id }) => id)).toEqual(['A>B', 'B>C']);
});

it('lists everything that an item feeds', () => {
  expect(listFedItemIds(createChain().buildGraph(), 'A')).toEqual(['B', 'C']);
});

it('records each circuit of a shared box on the other devices', () => {
  const { devices } = getEditedDocument(
    createChain().addDevice('D', { circuitId: 'c2' }).build(),
    shareBoxCircuits(['A', 'D']),
  );
  expect(['A', 'D'].map((name) => getByName(devices, name).additionalCircuitIds)).toEqual([['c2'], ['c1']]);
});

it('refuses to save a reference to a deleted circuit', () => {
  const home = createChain().build();
  expect(runEdit(home, saveWiredItem({ ...home.devices[0]!, circuitId: 'deleted' }, []))).toMatchObject({
    violation: { code: 'record_not_found' },
  });
});
