import type { Breaker, Panel, SlotPosition } from '../model/schemas';
import { getStoredSlot, type PanelNumbering } from './numbering';
import { buildOccupancy, getHalfSlotKey, type BreakerSlotSpec } from './occupancy';
import { checkPlacement } from './placement';

export interface SlotPlacement {
  readonly slot: number;
  readonly slotPosition: SlotPosition;
}

function listSlotsInPrintedOrder(panel: PanelNumbering): number[] {
  return Array.from({ length: panel.slotCount }, (_, slotIndex) => getStoredSlot(panel, slotIndex + 1));
}

/** Returns each empty slot and each empty half of a partly occupied slot, in printed order. */
export function listVacancies(panel: PanelNumbering, panelBreakers: readonly Breaker[]): SlotPlacement[] {
  const occupancy = buildOccupancy(panelBreakers);
  return listSlotsInPrintedOrder(panel).flatMap((slot): SlotPlacement[] => {
    const isUpperEmpty = !occupancy.has(getHalfSlotKey({ slot, half: 'a' }));
    const isLowerEmpty = !occupancy.has(getHalfSlotKey({ slot, half: 'b' }));
    if (isUpperEmpty) return [{ slot, slotPosition: isLowerEmpty ? 'full' : 'upper' }];
    return isLowerEmpty ? [{ slot, slotPosition: 'lower' }] : [];
  });
}

export function isTandemHalf({ slotPosition }: Pick<Breaker, 'slotPosition'>): boolean {
  return slotPosition === 'upper' || slotPosition === 'lower';
}

/** Returns every valid placement of `breaker`, in printed order. A tandem half can take either half. */
export function listValidPlacements(
  panel: Pick<Panel, 'slotCount' | 'numberingScheme'>,
  panelBreakers: readonly Breaker[],
  breaker: BreakerSlotSpec & Pick<Breaker, 'id'>,
): SlotPlacement[] {
  const positions: SlotPosition[] = isTandemHalf(breaker) ? ['upper', 'lower'] : [breaker.slotPosition];
  return listSlotsInPrintedOrder(panel)
    .flatMap((slot) => positions.map((slotPosition) => ({ slot, slotPosition })))
    .filter(
      ({ slot, slotPosition }) =>
        checkPlacement(panel, panelBreakers, { ...breaker, slotPosition }, slot).status === 'valid',
    );
}
