import { summarizeProject } from '../../../src/domain/model/projectSummary';
import { searchProjects } from '../../../src/domain/search/projectListSearch';
import { createSearchIndex, searchEntities } from '../../../src/domain/search/projectSearch';
import { listSearchEntries } from '../../../src/formats/text/searchEntries';
import { HomeBuilder } from '../../support/HomeBuilder';

const graph = new HomeBuilder()
  .addRoom('Café')
  .addBranch(1)
  .addBranch(14)
  .addBranch(7, { slotPosition: 'upper' })
  .addDevice('Fridge', { circuitId: 'c14', type: 'appliance' })
  .addDevice('Bridge lamp', { circuitId: 'c1', roomId: 'Café', notes: 'Behind the piano' })
  .addDevice('Kid’s oven', { circuitId: 'c7' })
  .buildGraph();
const index = createSearchIndex(listSearchEntries(graph));

function listDeviceIds(query: string) {
  return searchEntities(index, query).flatMap(({ type, id }) => (type === 'device' ? id : []));
}

it.each([
  ['case', 'FRIDGE', 'Fridge'],
  ['a prefix', 'fri', 'Fridge'],
  ['a missing letter', 'frige', 'Fridge'],
  ['swapped letters', 'ovne', 'Kid’s oven'],
  ['a missing accent', 'cafe', 'Bridge lamp'],
  ['a missing apostrophe', 'kids', 'Kid’s oven'],
  ['a note', 'piano', 'Bridge lamp'],
  ['a room and a name', 'kitchen oven', 'Kid’s oven'],
  ['a breaker number', 'breaker 14', 'Fridge'],
  ['a number that prefixes another', '1', 'Bridge lamp'],
  ['a tandem number without its half', '7', 'Kid’s oven'],
])('finds exactly one device by %s', (_, query, expectedId) => {
  expect(listDeviceIds(query)).toEqual([expectedId]);
});

it('finds a project by the start of its address', () => {
  const summaries = ['18 Maple Street', '402 Alder Avenue'].map((addressLabel) =>
    summarizeProject(new HomeBuilder({ id: addressLabel, addressLabel }).build()),
  );
  expect(searchProjects(summaries, '40 ald').map(({ id }) => id)).toEqual(['402 Alder Avenue']);
});
