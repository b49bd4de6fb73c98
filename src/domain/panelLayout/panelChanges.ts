import type { Breaker } from '../model/schemas';
import { getBreakerNumber, sortBreakers, type PanelNumbering } from './numbering';
import { getOccupiedHalfSlots } from './occupancy';

/** Returns a breaker that has a pole beyond `slotCount`, if there is one. */
export function findBreakerBeyondSlotCount(
  panelBreakers: readonly Breaker[],
  slotCount: number,
): Breaker | undefined {
  return panelBreakers.find(
    (breaker) =>
      breaker.slot !== null &&
      getOccupiedHalfSlots(breaker, breaker.slot).some(({ slot }) => slot > slotCount),
  );
}

/** Returns the breakers whose printed number differs between `previous` and `next`, in previous order. */
export function listRenumberedBreakers(
  previous: PanelNumbering,
  next: PanelNumbering,
  panelBreakers: readonly Breaker[],
): Breaker[] {
  return sortBreakers(previous, panelBreakers).filter(
    (breaker) => getBreakerNumber(previous, breaker) !== getBreakerNumber(next, breaker),
  );
}
