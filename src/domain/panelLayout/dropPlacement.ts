import type { Breaker } from '../model/schemas';
import type { PanelOrientation, PanelSide } from './layout';
import { checkPlacement } from './placement';
import { isTandemHalf, type SlotPlacement } from './vacancies';

/** A position in the grid as the user sees it. */
export interface GridPosition {
  readonly side: PanelSide;
  readonly halfRowIndex: number;
}

/**
 * Returns the placement of `breaker` whose visible top edge is at `position`. The placement may be invalid.
 * A tandem half takes the other half of the slot when only that one is free.
 */
export function getDropPlacement(
  panel: PanelOrientation,
  panelBreakers: readonly Breaker[],
  breaker: Breaker,
  { side, halfRowIndex }: GridPosition,
): SlotPlacement {
  const visibleRowIndex = Math.floor(halfRowIndex / 2);
  const firstPoleRowIndex = panel.isInverted
    ? panel.slotCount / 2 - breaker.poles - visibleRowIndex
    : visibleRowIndex;
  const isOddColumn = (side === 'left') !== panel.isInverted;
  const slot = firstPoleRowIndex * 2 + (isOddColumn ? 1 : 2);
  if (!isTandemHalf(breaker)) return { slot, slotPosition: breaker.slotPosition };

  const isUpperTargeted = (halfRowIndex % 2 === 0) !== panel.isInverted;
  const halves = isUpperTargeted ? (['upper', 'lower'] as const) : (['lower', 'upper'] as const);
  const freeHalf = halves.find(
    (slotPosition) =>
      checkPlacement(panel, panelBreakers, { ...breaker, slotPosition }, slot).status === 'valid',
  );
  return { slot, slotPosition: freeHalf ?? halves[0] };
}
