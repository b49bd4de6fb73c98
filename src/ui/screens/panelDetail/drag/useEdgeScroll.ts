import { useCallback, useEffect } from 'react';
import {
  clamp,
  scrollTo,
  useFrameCallback,
  type AnimatedRef,
  type FrameInfo,
  type default as Animated,
} from 'react-native-reanimated';

import { updateTarget, type DragSession } from './dragWorklets';
import { getEdgeScrollSpeed } from './dropTarget';

/** A finger that only crosses the edge zone on its way from or to the tray does not scroll. */
const MIN_DWELL_MS = 250;
/** A breaker that is lifted inside an edge zone does not scroll until it has moved. */
const MIN_TRAVEL = 12;
const MAX_FRAME_DURATION_MS = 50;

/** Scrolls the panel on the UI thread while a breaker is held near its top or bottom edge. */
export function useEdgeScroll(
  session: DragSession,
  scrollRef: AnimatedRef<Animated.ScrollView>,
  isActive: boolean,
): void {
  const scrollFrame = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const { values } = session;
      const grip = values.grip.get();
      if (!grip) return;
      const pointerY = values.pointer.get().y;
      const hasMoved = Math.abs(pointerY - grip.startPointer.y) >= MIN_TRAVEL;
      const speed = hasMoved ? getEdgeScrollSpeed(pointerY, values.trayTop.get()) : 0;
      const durationMs = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS);
      values.edgeDwellMs.set(speed === 0 ? 0 : values.edgeDwellMs.get() + durationMs);
      if (values.edgeDwellMs.get() < MIN_DWELL_MS) return;

      const maxOffset = Math.max(values.contentHeight.get() - values.stageHeight.get(), 0);
      const offset = clamp(values.scrollOffset.get() + speed * durationMs, 0, maxOffset);
      if (offset === values.scrollOffset.get()) return;
      values.scrollOffset.set(offset);
      scrollTo(scrollRef, 0, offset, false);
      updateTarget(session, grip);
    },
    [session, scrollRef],
  );
  const frameCallback = useFrameCallback(scrollFrame, false);
  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);
}
