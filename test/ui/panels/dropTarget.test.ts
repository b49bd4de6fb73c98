import { findGridTarget, getEdgeScrollSpeed } from '../../../src/ui/screens/panelDetail/drag/dropTarget';
import { getPanelGeometry } from '../../../src/ui/screens/panelDetail/panelGeometry';

const GEOMETRY = getPanelGeometry({ slotCount: 8, isInverted: false }, 390, 1);
const TRAY_TOP = 600;

it('targets the nearest row', () => {
  const target = findGridTarget(GEOMETRY, { x: 200, y: 1.6 * GEOMETRY.rowHeight }, 2);
  expect(target).toEqual({ kind: 'grid', side: 'right', halfRowIndex: 4 });
});

it('targets the nearest half row for a tandem half', () => {
  const target = findGridTarget(GEOMETRY, { x: 20, y: 1.6 * GEOMETRY.rowHeight }, 1);
  expect(target).toEqual({ kind: 'grid', side: 'left', halfRowIndex: 3 });
});

it.each([-0.6, 3.6])('targets nothing %d rows from the top of a four-row grid', (rowOffset) => {
  expect(findGridTarget(GEOMETRY, { x: 20, y: rowOffset * GEOMETRY.rowHeight }, 2).kind).toBe('none');
});

it.each([
  ['up at the top edge', 10, -1],
  ['not in the middle', 300, 0],
  ['down just above the tray', 590, 1],
  ['not over the tray', 610, 0],
])('scrolls %s', (_description, pointerY, expectedSign) => {
  expect(Math.sign(getEdgeScrollSpeed(pointerY, TRAY_TOP))).toBe(expectedSign);
});
