import { removeDuplicates } from '../collections';
import type { Breaker, Panel } from '../model/schemas';
import { getOccupiedHalfSlots, type BreakerSlotSpec } from './occupancy';

export type PanelNumbering = Pick<Panel, 'slotCount' | 'numberingScheme'>;

/** Converts a stored (odd/even) slot to the number that is printed on the panel. */
export function getPrintedSlotNumber(panel: PanelNumbering, slot: number): number {
  if (panel.numberingScheme === 'odd_even') return slot;
  return slot % 2 === 1 ? (slot + 1) / 2 : panel.slotCount / 2 + slot / 2;
}

/** The inverse of `getPrintedSlotNumber`. */
export function getStoredSlot(panel: PanelNumbering, printedNumber: number): number {
  if (panel.numberingScheme === 'odd_even') return printedNumber;
  const rowCount = panel.slotCount / 2;
  return printedNumber <= rowCount ? printedNumber * 2 - 1 : (printedNumber - rowCount) * 2;
}

/** Returns "14", "14/16", "7a" or "7b/9a", or null for a breaker without a slot. */
export function getBreakerNumber(
  panel: PanelNumbering,
  breaker: BreakerSlotSpec & Pick<Breaker, 'slot'>,
): string | null {
  if (breaker.slot === null) return null;
  const poleNumbers = getOccupiedHalfSlots(breaker, breaker.slot).map(
    ({ slot, half }) => `${getPrintedSlotNumber(panel, slot)}${breaker.slotPosition === 'full' ? '' : half}`,
  );
  return removeDuplicates(poleNumbers).join('/');
}

/** Sorts by printed number, then by half-slot, with a slotless main first and unplaced breakers last. */
export function sortBreakers(panel: PanelNumbering, panelBreakers: readonly Breaker[]): Breaker[] {
  function getSortKey(breaker: Breaker): number {
    if (breaker.slot === null) return breaker.type === 'main' ? 0 : Number.MAX_SAFE_INTEGER;
    const startsInLowerHalf = breaker.slotPosition === 'lower' || breaker.slotPosition === 'inner';
    return getPrintedSlotNumber(panel, breaker.slot) + (startsInLowerHalf ? 0.5 : 0);
  }
  return [...panelBreakers].sort((first, second) => getSortKey(first) - getSortKey(second));
}
