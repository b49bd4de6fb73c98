import { useMemo, useState } from 'react';
import { withTiming } from 'react-native-reanimated';

import { selectFeedGraph } from '../../../../app/selectors';
import type { Breaker, Panel } from '../../../../domain/model/schemas';
import { getDropPlacement, type GridPosition } from '../../../../domain/panelLayout/dropPlacement';
import { getBreakerBounds } from '../../../../domain/panelLayout/layout';
import { checkPlacement } from '../../../../domain/panelLayout/placement';
import type { SlotPlacement } from '../../../../domain/panelLayout/vacancies';
import { useAppStore } from '../../../hooks/storeHooks';
import { useServices } from '../../../hooks/useServices';
import { getFrameHalfRowIndex, getHalfRowStep, type PanelGeometry } from '../panelGeometry';
import { useMoveBreaker } from '../useMoveBreaker';
import { getFrameOrigin, getTrayPointerOffset, type DragSession } from './dragWorklets';
import type { DropTarget, Point } from './dropTarget';
import { useDragValues, type DragValues } from './useDragValues';

const SEAT_DURATION_MS = 110;
const SNAP_BACK_DURATION_MS = 220;

/** What React draws of a drag. */
export interface DragState {
  /** The record as it was at the lift. */
  readonly breaker: Breaker;
  readonly isOverTray: boolean;
  /** Where a drop would put the breaker, while it is over the grid. */
  readonly candidate: { readonly placement: SlotPlacement; readonly isValid: boolean } | null;
}

function getGridPosition(
  panel: Panel,
  breaker: Breaker,
  { slot, slotPosition }: SlotPlacement,
): GridPosition {
  const bounds = getBreakerBounds(panel, { poles: breaker.poles, slotPosition }, slot);
  return { side: bounds.side, halfRowIndex: getFrameHalfRowIndex(breaker, bounds) };
}

function isMove(breaker: Breaker, placement: SlotPlacement | null): boolean {
  if (!placement) return breaker.slot !== null;
  return placement.slot !== breaker.slot || placement.slotPosition !== breaker.slotPosition;
}

/** Resolves when the frame has been lowered at `origin`. */
function animateFrame(values: DragValues, origin: Point, duration: number): Promise<void> {
  values.frameX.set(withTiming(origin.x, { duration }));
  values.frameY.set(withTiming(origin.y, { duration }));
  values.liftProgress.set(withTiming(0, { duration }));
  return new Promise((resolve) => setTimeout(resolve, duration));
}

/** Connects the worklets of a drag to the project: it previews the target, and commits or refuses the drop. */
export function useBreakerDrag(
  panel: Panel,
  geometry: PanelGeometry,
): { readonly session: DragSession; readonly drag: DragState | null } {
  const store = useAppStore();
  const { playHaptic } = useServices();
  const moveBreaker = useMoveBreaker(panel);
  const values = useDragValues();
  const [drag, setDrag] = useState<DragState | null>(null);

  const session = useMemo((): DragSession => {
    function getDragState(breakerId: string, target: DropTarget): DragState | null {
      const breakers = selectFeedGraph(store.getState()).breakersByPanelId.get(panel.id) ?? [];
      const breaker = breakers.find(({ id }) => id === breakerId);
      if (!breaker) return null;
      if (target.kind !== 'grid') return { breaker, isOverTray: target.kind === 'tray', candidate: null };
      const placement = getDropPlacement(panel, breakers, breaker, target);
      const { status } = checkPlacement(panel, breakers, { ...breaker, ...placement }, placement.slot);
      return { breaker, isOverTray: false, candidate: { placement, isValid: status === 'valid' } };
    }

    function getSourceOrigin(breaker: Breaker, startPointer: Point): Point {
      const { slot, slotPosition } = breaker;
      if (slot !== null) {
        return getFrameOrigin(values, geometry, getGridPosition(panel, breaker, { slot, slotPosition }));
      }
      const offset = getTrayPointerOffset(geometry, getHalfRowStep(breaker));
      return { x: startPointer.x - offset.x, y: startPointer.y - offset.y + values.scrollOffset.get() };
    }

    /** Holds the breaker on its target until the write settles. Resolves to true when it was saved. */
    async function commitDrop({ breaker, candidate, isOverTray }: DragState): Promise<boolean> {
      const placement = candidate?.placement ?? null;
      if ((!candidate && !isOverTray) || !isMove(breaker, placement)) return false;
      const position = candidate?.isValid && getGridPosition(panel, breaker, candidate.placement);
      const [isSaved] = await Promise.all([
        moveBreaker(breaker, placement),
        position && animateFrame(values, getFrameOrigin(values, geometry, position), SEAT_DURATION_MS),
      ]);
      return isSaved;
    }

    function onTargetChange(breakerId: string, target: DropTarget): void {
      playHaptic('selection');
      setDrag(getDragState(breakerId, target));
    }

    async function onDrop(breakerId: string, target: DropTarget, startPointer: Point): Promise<void> {
      const state = getDragState(breakerId, target);
      if (state && !(await commitDrop(state))) {
        await animateFrame(values, getSourceOrigin(state.breaker, startPointer), SNAP_BACK_DURATION_MS);
      }
      setDrag(null);
      values.liftProgress.set(0);
      values.isBusy.set(false);
    }

    return { values, geometry, listeners: { onTargetChange, onDrop } };
  }, [store, playHaptic, moveBreaker, values, panel, geometry]);

  return { session, drag };
}
