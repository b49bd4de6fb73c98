import { useCallback } from 'react';

import { selectFeedGraph } from '../../../app/selectors';
import { updateBreaker } from '../../../domain/edits/breakerEdits';
import { getBreakerLabel } from '../../../domain/feedGraph/breakerLabel';
import type { Breaker, Panel } from '../../../domain/model/schemas';
import type { SlotPlacement } from '../../../domain/panelLayout/vacancies';
import { formatSlotName } from '../../../formats/text/panelText';
import { useAppStore } from '../../hooks/storeHooks';
import { useCommitEdit } from '../../hooks/useCommitEdit';
import { useServices } from '../../hooks/useServices';

/** Resolves to true when the move was saved. A `placement` of null takes the breaker out of the grid. */
export type MoveBreaker = (
  breaker: Breaker,
  placement: SlotPlacement | null,
  options?: { hasUndoToast: boolean },
) => Promise<boolean>;

function formatDestination(panel: Panel, breaker: Breaker, placement: SlotPlacement | null): string {
  if (placement) return `to ${formatSlotName(panel, { ...breaker, ...placement }).toLowerCase()}`;
  return breaker.type === 'main' ? 'out of its slot' : 'to the tray';
}

/** Returns a stable function that moves a breaker, with a haptic for the outcome and a toast for a refusal. */
export function useMoveBreaker(panel: Panel): MoveBreaker {
  const store = useAppStore();
  const commit = useCommitEdit();
  const { playHaptic } = useServices();
  return useCallback(
    async (breaker, placement, options) => {
      const label = getBreakerLabel(selectFeedGraph(store.getState()), breaker) || 'a breaker';
      const isSaved = await commit(
        updateBreaker(breaker.id, placement ?? { slot: null }),
        `Moved ${label} ${formatDestination(panel, breaker, placement)}`,
        options,
      );
      playHaptic(isSaved ? 'success' : 'error');
      return isSaved;
    },
    [store, commit, playHaptic, panel],
  );
}
