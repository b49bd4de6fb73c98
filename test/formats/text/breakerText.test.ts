import type { Breaker, Panel } from '../../../src/domain/model/schemas';
import { formatBreakerBadge, formatBreakerPosition } from '../../../src/formats/text/breakerText';
import { HomeBuilder } from '../../support/HomeBuilder';

it.each<[Partial<Panel>, Partial<Breaker>, string]>([
  [{}, { slot: 14 }, 'right side, 7th from the top'],
  [{}, { slot: 21, poles: 2 }, 'left side, 11th and 12th from the top'],
  [{}, { slot: 1, slotPosition: 'upper' }, 'left side, 1st from the top, upper half'],
  [{ isInverted: true }, { slot: 1, slotPosition: 'upper' }, 'right side, 20th from the top, lower half'],
  [{ isInverted: true }, { slot: 38, poles: 2 }, 'left side, 1st and 2nd from the top'],
])('describes the position in panel %j of breaker %j', (panel, breaker, expectedText) => {
  const graph = new HomeBuilder({}, panel).addBreaker('b', breaker).buildGraph();
  expect(formatBreakerPosition(graph, graph.breakers[0]!)).toBe(expectedText);
});

function listBadges(...panelNames: string[]) {
  const home = new HomeBuilder().addBreaker('first', { slot: 1 });
  for (const name of panelNames) home.addPanel(name).addBreaker(`in ${name}`, { panelId: name, slot: 1 });
  const graph = home.buildGraph();
  return graph.breakers.map((breaker) => formatBreakerBadge(graph, breaker));
}

it('prefixes a sub-panel breaker with the initial of its panel', () => {
  expect(listBadges('Garage')).toEqual(['1', 'G1']);
});

it('keeps the number in the name of a panel', () => {
  expect(listBadges('Sub-panel 1', 'Sub-panel 12')).toEqual(['1', 'SP1-1', 'SP12-1']);
});

it('gives distinct badges to panels with the same initial', () => {
  expect(
    new Set(listBadges('Garage', 'Guest house', 'Garden', 'Panel 2', 'Panel 21', '2nd floor')).size,
  ).toBe(7);
});
