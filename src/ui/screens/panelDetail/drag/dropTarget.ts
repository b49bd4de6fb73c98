import type { GridPosition } from '../../../../domain/panelLayout/dropPlacement';
import type { PanelGeometry } from '../panelGeometry';

const EDGE_ZONE_HEIGHT = 64;
/** In dp per millisecond. */
const MAX_SCROLL_SPEED = 0.9;

export interface Point {
  readonly x: number;
  readonly y: number;
}

export type DropTarget = { kind: 'none' } | { kind: 'tray' } | ({ kind: 'grid' } & GridPosition);

export function getDropTargetKey(target: DropTarget): string {
  'worklet';
  return target.kind === 'grid' ? `${target.side}${target.halfRowIndex}` : target.kind;
}

/** `frameOrigin` is the top left corner of the dragged breaker, relative to the grid. */
export function findGridTarget(geometry: PanelGeometry, frameOrigin: Point, halfRowStep: number): DropTarget {
  'worklet';
  const stepIndex = Math.round(frameOrigin.y / ((halfRowStep * geometry.rowHeight) / 2));
  const halfRowIndex = stepIndex * halfRowStep;
  if (halfRowIndex < 0 || halfRowIndex >= geometry.rowCount * 2) return { kind: 'none' };
  const side = frameOrigin.x + geometry.columnWidth / 2 < geometry.enclosureWidth / 2 ? 'left' : 'right';
  return { kind: 'grid', side, halfRowIndex };
}

/** Returns dp per millisecond: negative near the top edge, positive just above the tray, and zero elsewhere. */
export function getEdgeScrollSpeed(pointerY: number, trayTop: number): number {
  'worklet';
  if (pointerY >= trayTop) return 0;
  const topDepth = Math.min((EDGE_ZONE_HEIGHT - pointerY) / EDGE_ZONE_HEIGHT, 1);
  const bottomDepth = (EDGE_ZONE_HEIGHT - (trayTop - pointerY)) / EDGE_ZONE_HEIGHT;
  if (topDepth > 0) return -MAX_SCROLL_SPEED * topDepth;
  return bottomDepth > 0 ? MAX_SCROLL_SPEED * bottomDepth : 0;
}
