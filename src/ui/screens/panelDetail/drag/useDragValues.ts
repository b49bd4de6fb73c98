import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import type { Point } from './dropTarget';

/** A breaker under a finger. */
export interface Grip {
  readonly breakerId: string;
  readonly halfRowStep: number;
  /** From the top left corner of the breaker's frame to the finger. */
  readonly pointerOffset: Point;
  readonly startPointer: Point;
}

/** Positions are relative to the stage, which is the area under the header, unless stated otherwise. */
export interface DragValues {
  /** Relative to the window, as gesture events are. */
  readonly stageOrigin: SharedValue<Point>;
  readonly stageHeight: SharedValue<number>;
  readonly contentHeight: SharedValue<number>;
  /** Relative to the scrolled content. */
  readonly enclosureTop: SharedValue<number>;
  readonly trayTop: SharedValue<number>;
  readonly scrollOffset: SharedValue<number>;

  /** True from the lift until the dropped breaker has settled, which is longer than the grip lasts. */
  readonly isBusy: SharedValue<boolean>;
  readonly grip: SharedValue<Grip | null>;
  readonly pointer: SharedValue<Point>;
  readonly targetKey: SharedValue<string>;
  readonly edgeDwellMs: SharedValue<number>;

  readonly frameX: SharedValue<number>;
  /** Relative to the scrolled content, so that a dropped breaker scrolls with its slot. */
  readonly frameY: SharedValue<number>;
  /** From 0, seated, to 1, lifted. */
  readonly liftProgress: SharedValue<number>;
}

const ORIGIN: Point = { x: 0, y: 0 };

/** The state of a drag. It lives on the UI thread, so changing it renders nothing. */
export function useDragValues(): DragValues {
  const stageOrigin = useSharedValue(ORIGIN);
  const stageHeight = useSharedValue(0);
  const contentHeight = useSharedValue(0);
  const enclosureTop = useSharedValue(0);
  const trayTop = useSharedValue(Infinity);
  const scrollOffset = useSharedValue(0);
  const isBusy = useSharedValue(false);
  const grip = useSharedValue<Grip | null>(null);
  const pointer = useSharedValue(ORIGIN);
  const targetKey = useSharedValue('');
  const edgeDwellMs = useSharedValue(0);
  const frameX = useSharedValue(0);
  const frameY = useSharedValue(0);
  const liftProgress = useSharedValue(0);
  const [values] = useState({
    stageOrigin,
    stageHeight,
    contentHeight,
    enclosureTop,
    trayTop,
    scrollOffset,
    isBusy,
    grip,
    pointer,
    targetKey,
    edgeDwellMs,
    frameX,
    frameY,
    liftProgress,
  });
  return values;
}
