import { buildFeedGraph, getFeedGraph } from '../../../src/domain/feedGraph/buildFeedGraph';
import type { FeedGraph } from '../../../src/domain/feedGraph/feedNode';
import { HomeBuilder } from '../../support/HomeBuilder';

const home = new HomeBuilder()
  .addBranch(1)
  .addBranch(2)
  .addPanel('Sub')
  .addDevice('A', { circuitId: 'c1' })
  .addJunctionBox('box')
  .addConnection('A', 'box')
  .build();
const COLLECTION_NAMES = [
  'panels',
  'breakers',
  'circuits',
  'devices',
  'junctionBoxes',
  'connections',
] as const;
const REPLACEMENT_VALUES = ['main', 'b2', 'c2', 'Sub', 'Main Panel', 'A'];

function describeNodes({ nodesByItemId }: FeedGraph) {
  return [...nodesByItemId].map(([id, nodes]) =>
    nodes.map(({ circuitId, supplies, outgoingEdges }) => [
      id,
      circuitId,
      supplies,
      outgoingEdges.map((edge) => [edge.target.item, edge.connection]),
    ]),
  );
}

it('reuses the nodes after a rename', () => {
  const renamed = { ...home, devices: [{ ...home.devices[0]!, name: 'Renamed' }] };
  expect(getFeedGraph(renamed).nodesByItemId).toBe(getFeedGraph(home).nodesByItemId);
});

it.each(COLLECTION_NAMES)('equals a fresh build after a change to any field of the %s', (collectionName) => {
  const records = home[collectionName];
  for (const [field, oldValue] of Object.entries(records.at(-1)!)) {
    for (const value of REPLACEMENT_VALUES) {
      const changedRecord = { ...records.at(-1), [field]: Array.isArray(oldValue) ? [value] : value };
      const changedHome = { ...home, [collectionName]: [...records.slice(0, -1), changedRecord] };
      getFeedGraph(home);
      expect(describeNodes(getFeedGraph(changedHome))).toEqual(describeNodes(buildFeedGraph(changedHome)));
    }
  }
});
