import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Plus from 'lucide-react-native/icons/plus';
import Rows2 from 'lucide-react-native/icons/rows-2';
import { useMemo } from 'react';
import type { AccessibilityProps } from 'react-native';

import { selectFeedGraph, selectUnitsLabel } from '../../../app/selectors';
import { getBreakerLabel } from '../../../domain/feedGraph/breakerLabel';
import type { Breaker, Panel } from '../../../domain/model/schemas';
import { sortBreakers } from '../../../domain/panelLayout/numbering';
import { getOccupiedHalfSlots, isUnplaced } from '../../../domain/panelLayout/occupancy';
import { isTandemHalf, listVacancies, type SlotPlacement } from '../../../domain/panelLayout/vacancies';
import { describeEntity } from '../../../formats/text/entityText';
import { formatSlotName } from '../../../formats/text/panelText';
import { formatAmps } from '../../../formats/text/quantityText';
import { ENTITY_ICONS } from '../../components/icons';
import { useDialogs, type MenuItem } from '../../dialogs/useDialogs';
import { choosePlacement } from '../../editors/breaker/choosePlacement';
import { useAppSelector, useAppStore } from '../../hooks/storeHooks';
import { useAppNavigator } from '../../navigation/routes';
import { useMoveBreaker } from './useMoveBreaker';

const MAX_LISTED_TRAY_BREAKER_COUNT = 5;

type ActionItem = MenuItem<() => unknown>;

export interface SlotActions {
  /** Opens the breaker's editor or, for a breaker that shares its slot, the slot's menu. */
  readonly openBreaker: (breaker: Breaker) => void;
  readonly showSlotMenu: (slot: number) => void;
  readonly showMoveMenu: (breaker: Breaker) => void;
}

/** The screen reader's alternative to a drag. */
export function getMoveActionProps(actions: SlotActions, breaker: Breaker): AccessibilityProps {
  return {
    accessibilityActions: [{ name: 'move', label: 'Move' }],
    onAccessibilityAction: ({ nativeEvent }) => {
      if (nativeEvent.actionName === 'move') actions.showMoveMenu(breaker);
    },
  };
}

function occupiesSlot(breaker: Breaker, slot: number): boolean {
  return (
    breaker.slot !== null && getOccupiedHalfSlots(breaker, breaker.slot).some((each) => each.slot === slot)
  );
}

/** What a tap in the grid or the tray does. The result changes only when `panel` does. */
export function useSlotActions(panel: Panel): SlotActions {
  const store = useAppStore();
  const navigator = useAppNavigator();
  const dialogs = useDialogs();
  const moveBreaker = useMoveBreaker(panel);
  const unitsLabel = useAppSelector(selectUnitsLabel);

  return useMemo(() => {
    function listBreakers(): Breaker[] {
      return sortBreakers(panel, selectFeedGraph(store.getState()).breakersByPanelId.get(panel.id) ?? []);
    }

    function placeBreaker(breaker: Breaker, { slot, slotPosition }: SlotPlacement): Promise<boolean> {
      const placement = { slot, slotPosition: slotPosition === 'full' ? breaker.slotPosition : slotPosition };
      return moveBreaker(breaker, placement, { hasUndoToast: true });
    }

    async function pickBreakerToPlace(candidates: Breaker[], vacancy: SlotPlacement): Promise<void> {
      const entities = candidates.map(({ id }) => ({ type: 'breaker', id }) as const);
      const result = await dialogs.pickEntities({ title: 'Move which breaker?', entities });
      const breaker =
        result?.status === 'picked' && candidates.find(({ id }) => id === result.entities[0]?.id);
      if (breaker) await placeBreaker(breaker, vacancy);
    }

    function listVacancyItems(vacancy: SlotPlacement): (ActionItem | false)[] {
      const graph = selectFeedGraph(store.getState());
      const isWholeSlot = vacancy.slotPosition === 'full';
      const candidates = listBreakers().filter((breaker) => isWholeSlot || isTandemHalf(breaker));
      const addBreaker = (placement: SlotPlacement): void =>
        navigator.navigate('BreakerEditor', { panelId: panel.id, ...placement });
      const trayItems = candidates
        .filter(isUnplaced)
        .slice(0, MAX_LISTED_TRAY_BREAKER_COUNT)
        .map((breaker) => ({
          label: `Place ${getBreakerLabel(graph, breaker) || 'the unlabeled breaker'}`,
          detail: formatAmps(breaker.amps, unitsLabel),
          icon: ArrowUpFromLine,
          value: () => placeBreaker(breaker, vacancy),
        }));
      return [
        {
          label: isWholeSlot ? 'Add a breaker' : 'Add a breaker in the empty half',
          icon: Plus,
          value: () => addBreaker(vacancy),
        },
        isWholeSlot && {
          label: 'Add a tandem half',
          detail: 'Two half-size breakers share the slot',
          icon: Rows2,
          value: () => addBreaker({ ...vacancy, slotPosition: 'upper' }),
        },
        ...trayItems,
        candidates.length > trayItems.length && {
          label: 'Move a breaker here…',
          icon: ArrowDownUp,
          value: () => pickBreakerToPlace(candidates, vacancy),
        },
      ];
    }

    function showSlotMenu(slot: number): void {
      const graph = selectFeedGraph(store.getState());
      const breakers = listBreakers();
      const vacancy = listVacancies(panel, breakers).find((each) => each.slot === slot);
      const occupantItems = breakers
        .filter((breaker) => occupiesSlot(breaker, slot))
        .map(({ id, amps }) => ({
          label: describeEntity(graph, { type: 'breaker', id }).name,
          detail: formatAmps(amps, unitsLabel),
          icon: ENTITY_ICONS.breaker,
          value: () => navigator.navigate('BreakerEditor', { id }),
        }));
      dialogs.showActionMenu({
        title: formatSlotName(panel, { slot, slotPosition: 'full', poles: 1 }),
        items: [...occupantItems, ...(vacancy ? listVacancyItems(vacancy) : [])],
      });
    }

    function openBreaker({ id, slot, slotPosition }: Breaker): void {
      if (slot !== null && slotPosition !== 'full') showSlotMenu(slot);
      else navigator.navigate('BreakerEditor', { id });
    }

    async function showMoveMenu(breaker: Breaker): Promise<void> {
      const placement = await choosePlacement(dialogs, panel, listBreakers(), breaker);
      if (placement !== undefined) await moveBreaker(breaker, placement, { hasUndoToast: true });
    }

    return { openBreaker, showSlotMenu, showMoveMenu };
  }, [store, navigator, dialogs, moveBreaker, unitsLabel, panel]);
}
