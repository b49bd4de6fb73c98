import { withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { GridPosition } from '../../../../domain/panelLayout/dropPlacement';
import { getColumnLeft, type PanelGeometry } from '../panelGeometry';
import { findGridTarget, getDropTargetKey, type DropTarget, type Point } from './dropTarget';
import type { DragValues, Grip } from './useDragValues';

const LIFT_DURATION_MS = 120;

/** These run on the React Native runtime. */
export interface DragListeners {
  readonly onTargetChange: (breakerId: string, target: DropTarget) => void;
  /** `startPointer` is where the finger lifted the breaker, relative to the stage. */
  readonly onDrop: (breakerId: string, target: DropTarget, startPointer: Point) => void;
}

export interface DragSession {
  readonly values: DragValues;
  readonly geometry: PanelGeometry;
  readonly listeners: DragListeners;
}

interface GesturePoint {
  readonly absoluteX: number;
  readonly absoluteY: number;
}

// A worklet captures the functions that it calls when it is defined, so each one follows its callees.

/** Returns the top left corner of a breaker's frame at `position`, relative to the scrolled content. */
export function getFrameOrigin(values: DragValues, geometry: PanelGeometry, position: GridPosition): Point {
  'worklet';
  return {
    x: geometry.enclosureLeft + getColumnLeft(geometry, position.side),
    y: values.enclosureTop.get() + geometry.gridTopInset + (position.halfRowIndex * geometry.rowHeight) / 2,
  };
}

/** A breaker from the tray is held by the center of its first pole. */
export function getTrayPointerOffset(geometry: PanelGeometry, halfRowStep: number): Point {
  'worklet';
  return { x: geometry.columnWidth / 2, y: (halfRowStep * geometry.rowHeight) / 4 };
}

function getStagePoint(values: DragValues, { absoluteX, absoluteY }: GesturePoint): Point {
  'worklet';
  const origin = values.stageOrigin.get();
  return { x: absoluteX - origin.x, y: absoluteY - origin.y };
}

/** Moves the frame under the finger, and returns what a drop there would hit. */
function followPointer({ values, geometry }: DragSession, grip: Grip): DropTarget {
  'worklet';
  const pointer = values.pointer.get();
  const frameX = pointer.x - grip.pointerOffset.x;
  const frameY = pointer.y - grip.pointerOffset.y + values.scrollOffset.get();
  values.frameX.set(frameX);
  values.frameY.set(frameY);
  if (pointer.y >= values.trayTop.get()) return { kind: 'tray' };
  if (pointer.y < 0) return { kind: 'none' };
  const gridOrigin = {
    x: frameX - geometry.enclosureLeft,
    y: frameY - values.enclosureTop.get() - geometry.gridTopInset,
  };
  return findGridTarget(geometry, gridOrigin, grip.halfRowStep);
}

/** Notifies React only when the target differs from the previous one. */
export function updateTarget(session: DragSession, grip: Grip): void {
  'worklet';
  const target = followPointer(session, grip);
  const targetKey = getDropTargetKey(target);
  if (targetKey === session.values.targetKey.get()) return;
  session.values.targetKey.set(targetKey);
  scheduleOnRN(session.listeners.onTargetChange, grip.breakerId, target);
}

export interface DragSourceSpec {
  readonly breakerId: string;
  readonly halfRowStep: number;
  /** Null for a breaker in the tray. */
  readonly position: GridPosition | null;
}

export function startDrag(session: DragSession, source: DragSourceSpec, event: GesturePoint): void {
  'worklet';
  const { values, geometry } = session;
  if (values.isBusy.get()) return;
  const pointer = getStagePoint(values, event);
  const origin = source.position && getFrameOrigin(values, geometry, source.position);
  const pointerOffset = origin
    ? { x: pointer.x - origin.x, y: pointer.y + values.scrollOffset.get() - origin.y }
    : getTrayPointerOffset(geometry, source.halfRowStep);
  const { breakerId, halfRowStep } = source;
  const grip = { breakerId, halfRowStep, pointerOffset, startPointer: pointer };
  values.isBusy.set(true);
  values.grip.set(grip);
  values.pointer.set(pointer);
  values.targetKey.set('');
  values.edgeDwellMs.set(0);
  values.liftProgress.set(withTiming(1, { duration: LIFT_DURATION_MS }));
  updateTarget(session, grip);
}

export function moveDrag(session: DragSession, breakerId: string, event: GesturePoint): void {
  'worklet';
  const grip = session.values.grip.get();
  if (grip?.breakerId !== breakerId) return;
  session.values.pointer.set(getStagePoint(session.values, event));
  updateTarget(session, grip);
}

/** `isReleased` is false when the system cancels the gesture, which never moves the breaker. */
export function endDrag(session: DragSession, breakerId: string, isReleased: boolean): void {
  'worklet';
  const grip = session.values.grip.get();
  if (grip?.breakerId !== breakerId) return;
  const target: DropTarget = isReleased ? followPointer(session, grip) : { kind: 'none' };
  session.values.grip.set(null);
  scheduleOnRN(session.listeners.onDrop, breakerId, target, grip.startPointer);
}
