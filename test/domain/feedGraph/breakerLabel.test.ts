import { getBreakerLabel } from '../../../src/domain/feedGraph/breakerLabel';
import { HomeBuilder } from '../../support/HomeBuilder';

function getLabel(home: HomeBuilder) {
  const graph = home.buildGraph();
  return getBreakerLabel(graph, graph.breakersById.get('b1')!);
}

it('prefers the typed label', () => {
  expect(
    getLabel(new HomeBuilder().addBranch(1, { label: 'Counter' }).addDevice('A', { circuitId: 'c1' })),
  ).toBe('Counter');
});

it('derives a label from the rooms and device types', () => {
  const home = new HomeBuilder()
    .addRoom('Dining room')
    .addBranch(1)
    .addDevice('A', { circuitId: 'c1' })
    .addDevice('B', { circuitId: 'c1' })
    .addDevice('C', { circuitId: 'c1', roomId: 'Dining room' })
    .addDevice('D', { circuitId: 'c1', roomId: 'Dining room', type: 'light' });
  expect(getLabel(home)).toBe('Kitchen outlets, Dining room');
});

it('names a feeder after its panel, not after the devices below it', () => {
  const home = new HomeBuilder()
    .addBranch(1)
    .addPanel('Shed', { fedFromBreakerId: 'b1' })
    .addBranch(2, { panelId: 'Shed' })
    .addDevice('A', { circuitId: 'c2' });
  expect(getLabel(home)).toBe('Shed');
});
