import type { Shape } from '../../../src/formats/pdf/base/shapes';
import { HomeBuilder } from '../../support/HomeBuilder';
import { getPdfText, layOutHome, listTextLines } from '../../support/pdfContext';
import { buildFullPanel } from '../../support/pdfHomes';

/** Returns the inner end of each black line, relative to its group. */
function listCutMarkStarts(shapes: readonly Shape[]): { x: number; y: number }[] {
  return shapes.flatMap((shape) => {
    if (shape.kind === 'group') return listCutMarkStarts(shape.shapes);
    return shape.kind === 'line' && shape.stroke === '#111111' ? [shape.start] : [];
  });
}

it('draws two cut marks at each corner of the chosen size', () => {
  const { pages } = layOutHome(new HomeBuilder().build(), 'door_card', { cardSize: 'medium' });

  expect(listCutMarkStarts(pages[0]!).map(({ x, y }) => `${x},${y}`)).toEqual([
    ...['-3,0', '0,-3'],
    ...['-3,504', '0,507'],
    ...['363,0', '360,-3'],
    ...['363,504', '360,507'],
  ]);
});

it('fits 42 slots with long labels on one large card', () => {
  expect(layOutHome(buildFullPanel(42).build(), 'door_card', { cardSize: 'large' }).pages).toHaveLength(1);
});

it('numbers the cards of a panel that needs several', () => {
  const { pages } = layOutHome(buildFullPanel(42).build(), 'door_card', { cardSize: 'small' });

  expect(
    pages.map(
      (shapes) =>
        listTextLines(shapes)
          .join(' ')
          .match(/Card \d of \d/)?.[0],
    ),
  ).toEqual(['Card 1 of 2', 'Card 2 of 2']);
});

it('keeps a backfeed warning on a card that has no space for rooms', () => {
  const document = buildFullPanel(42).build();
  document.breakers[0]!.role = 'backfeed';

  const text = getPdfText(layOutHome(document, 'door_card', { cardSize: 'narrow' }));

  expect(text).not.toContain('Dining room');
  expect(text).toContain('Solar, battery or generator supply');
});

it('names the unplaced breakers', () => {
  const home = new HomeBuilder().addBreaker('porch', { label: 'Porch', amps: 15 });

  expect(getPdfText(layOutHome(home.build(), 'door_card'))).toContain('Not placed in a slot: Porch (15 A)');
});
