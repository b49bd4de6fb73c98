import { createContext, useContext, useMemo, type JSX, type PropsWithChildren } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Breaker } from '../../../../domain/model/schemas';
import type { PanelSide } from '../../../../domain/panelLayout/layout';
import { getHalfRowStep } from '../panelGeometry';
import { endDrag, moveDrag, startDrag, type DragSession } from './dragWorklets';

/** Long enough for a scroll to claim the touch first. */
const LONG_PRESS_DURATION_MS = 200;

export const DragSessionContext = createContext<DragSession | null>(null);

interface DragSourceProps {
  readonly breaker: Breaker;
  /** The position of the breaker's frame in the grid. A breaker in the tray has none. */
  readonly side?: PanelSide;
  readonly halfRowIndex?: number;
}

/** Makes its one child lift `breaker` on a short long-press. */
export function DragSource({
  breaker,
  side,
  halfRowIndex = 0,
  children,
}: PropsWithChildren<DragSourceProps>): JSX.Element {
  const session = useContext(DragSessionContext);
  if (!session) throw new Error('DragSource requires a DragSessionContext provider');
  const breakerId = breaker.id;
  const halfRowStep = getHalfRowStep(breaker);

  const gesture = useMemo(() => {
    const source = { breakerId, halfRowStep, position: side ? { side, halfRowIndex } : null };
    return Gesture.Pan()
      .withTestId(`drag-${breakerId}`)
      .maxPointers(1)
      .activateAfterLongPress(LONG_PRESS_DURATION_MS)
      .onStart((event) => {
        'worklet';
        startDrag(session, source, event);
      })
      .onUpdate((event) => {
        'worklet';
        moveDrag(session, breakerId, event);
      })
      .onEnd((_event, isReleased) => {
        'worklet';
        endDrag(session, breakerId, isReleased);
      });
  }, [session, breakerId, halfRowStep, side, halfRowIndex]);

  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}
