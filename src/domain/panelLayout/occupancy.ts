import type { Breaker, SlotPosition } from '../model/schemas';

export type BreakerSlotSpec = Pick<Breaker, 'poles' | 'slotPosition'>;

/** Half `a` is the upper half of a slot in an upright panel. */
export interface HalfSlot {
  readonly slot: number;
  readonly half: 'a' | 'b';
}

export const SLOT_POSITIONS_BY_POLE_COUNT: Record<Breaker['poles'], readonly SlotPosition[]> = {
  1: ['full', 'upper', 'lower'],
  2: ['full', 'inner', 'outer'],
};

export function hasValidPosition({ poles, slotPosition }: BreakerSlotSpec): boolean {
  return SLOT_POSITIONS_BY_POLE_COUNT[poles].includes(slotPosition);
}

/** Returns the half-slots that `breaker` occupies, in ascending order, when its first pole is in `slot`. */
export function getOccupiedHalfSlots(breaker: BreakerSlotSpec, slot: number): HalfSlot[] {
  const firstUpper: HalfSlot = { slot, half: 'a' };
  const firstLower: HalfSlot = { slot, half: 'b' };
  const secondUpper: HalfSlot = { slot: slot + 2, half: 'a' };
  const secondLower: HalfSlot = { slot: slot + 2, half: 'b' };
  switch (breaker.slotPosition) {
    case 'upper':
      return [firstUpper];
    case 'lower':
      return [firstLower];
    case 'inner':
      return [firstLower, secondUpper];
    case 'outer':
      return [firstUpper, secondLower];
    case 'full':
      return breaker.poles === 2
        ? [firstUpper, firstLower, secondUpper, secondLower]
        : [firstUpper, firstLower];
  }
}

export function getHalfSlotKey({ slot, half }: HalfSlot): string {
  return `${slot}${half}`;
}

/** Maps each occupied half-slot key to its breaker. `panelBreakers` must belong to one panel. */
export function buildOccupancy(panelBreakers: readonly Breaker[]): Map<string, Breaker> {
  const occupancy = new Map<string, Breaker>();
  for (const breaker of panelBreakers) {
    if (breaker.slot === null) continue;
    for (const halfSlot of getOccupiedHalfSlots(breaker, breaker.slot)) {
      occupancy.set(getHalfSlotKey(halfSlot), breaker);
    }
  }
  return occupancy;
}

/** A main breaker without a slot is drawn above the grid and is never unplaced. */
export function isUnplaced(breaker: Breaker): boolean {
  return breaker.slot === null && breaker.type !== 'main';
}
