import type { Breaker, Panel } from '../../../domain/model/schemas';
import { listValidPlacements, type SlotPlacement } from '../../../domain/panelLayout/vacancies';
import { formatSlotName } from '../../../formats/text/panelText';
import type { Dialogs } from '../../dialogs/useDialogs';

export function getNoSlotLabel(breaker: Pick<Breaker, 'type'>): string {
  return breaker.type === 'main' ? 'Outside the slots' : 'Unplaced';
}

/** Resolves to one of the placements that `breaker` fits, to null for no slot, or to undefined on cancel. */
export function choosePlacement(
  dialogs: Dialogs,
  panel: Panel,
  panelBreakers: readonly Breaker[],
  breaker: Breaker,
): Promise<SlotPlacement | null | undefined> {
  const placements = listValidPlacements(panel, panelBreakers, breaker);
  return dialogs.chooseItem<SlotPlacement | null>({
    title: 'Choose a slot',
    message: placements.length === 0 ? 'No free slot fits this breaker. Move another one first.' : undefined,
    items: [
      { label: getNoSlotLabel(breaker), value: null, isSelected: breaker.slot === null },
      ...placements.map((placement) => ({
        label: formatSlotName(panel, { ...breaker, ...placement }),
        value: placement,
        isSelected: placement.slot === breaker.slot && placement.slotPosition === breaker.slotPosition,
      })),
    ],
  });
}
