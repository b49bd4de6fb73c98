import type { Breaker, Panel } from '../model/schemas';
import { getPrintedSlotNumber } from './numbering';
import { getOccupiedHalfSlots, type BreakerSlotSpec, type HalfSlot } from './occupancy';

// All coordinates are as the user sees the panel: an inverted panel is rotated by 180 degrees.

export type PanelSide = 'left' | 'right';
export type PanelOrientation = Pick<Panel, 'slotCount' | 'isInverted'>;

export interface SlotCell {
  readonly slot: number;
  readonly printedNumber: number;
  readonly side: PanelSide;
  readonly rowIndex: number;
}

/** A contiguous vertical range, in half rows from the top. */
export interface HalfRowSpan {
  readonly halfRowIndex: number;
  readonly halfRowCount: number;
}

export interface BreakerBounds {
  readonly side: PanelSide;
  /** One span, or two for the outer part of a quad, from top to bottom. */
  readonly spans: readonly [HalfRowSpan, ...HalfRowSpan[]];
}

export interface BreakerCell extends BreakerBounds {
  readonly breaker: Breaker;
}

export interface PanelLayout {
  readonly rowCount: number;
  readonly slotCells: readonly SlotCell[];
  readonly breakerCells: readonly BreakerCell[];
}

function getSlotSide(panel: PanelOrientation, slot: number): PanelSide {
  const isOddSlot = slot % 2 === 1;
  return isOddSlot === panel.isInverted ? 'right' : 'left';
}

function getHalfRowIndex(panel: PanelOrientation, { slot, half }: HalfSlot): number {
  const uprightIndex = Math.floor((slot - 1) / 2) * 2 + (half === 'a' ? 0 : 1);
  return panel.isInverted ? panel.slotCount - 1 - uprightIndex : uprightIndex;
}

export function getBreakerBounds(
  panel: PanelOrientation,
  breaker: BreakerSlotSpec,
  slot: number,
): BreakerBounds {
  const indexes = getOccupiedHalfSlots(breaker, slot).map((halfSlot) => getHalfRowIndex(panel, halfSlot));
  const side = getSlotSide(panel, slot);
  const firstIndex = Math.min(...indexes);
  if (breaker.slotPosition !== 'outer') {
    return { side, spans: [{ halfRowIndex: firstIndex, halfRowCount: indexes.length }] };
  }
  return {
    side,
    spans: [
      { halfRowIndex: firstIndex, halfRowCount: 1 },
      { halfRowIndex: Math.max(...indexes), halfRowCount: 1 },
    ],
  };
}

/** The one layout behind the panel screen, the thumbnails and the PDFs. */
export function getPanelLayout(panel: Panel, panelBreakers: readonly Breaker[]): PanelLayout {
  const slots = Array.from({ length: panel.slotCount }, (_, slotIndex) => slotIndex + 1);
  return {
    rowCount: panel.slotCount / 2,
    slotCells: slots.map((slot) => ({
      slot,
      printedNumber: getPrintedSlotNumber(panel, slot),
      side: getSlotSide(panel, slot),
      rowIndex: Math.floor(getHalfRowIndex(panel, { slot, half: 'a' }) / 2),
    })),
    breakerCells: panelBreakers.flatMap((breaker) =>
      breaker.slot === null ? [] : [{ breaker, ...getBreakerBounds(panel, breaker, breaker.slot) }],
    ),
  };
}

export interface BreakerPosition {
  readonly side: PanelSide;
  /** One-based row of the breaker's top edge. A two-pole breaker also covers the next row. */
  readonly rowNumber: number;
  readonly visiblePosition: Breaker['slotPosition'];
}

export function getBreakerPosition(panel: PanelOrientation, breaker: Breaker): BreakerPosition | null {
  if (breaker.slot === null) return null;
  const { side, spans } = getBreakerBounds(panel, breaker, breaker.slot);
  const { halfRowIndex } = spans[0];
  const isTandemHalf = breaker.slotPosition === 'upper' || breaker.slotPosition === 'lower';
  const visibleHalf = halfRowIndex % 2 === 0 ? 'upper' : 'lower';
  return {
    side,
    rowNumber: Math.floor(halfRowIndex / 2) + 1,
    visiblePosition: isTandemHalf ? visibleHalf : breaker.slotPosition,
  };
}
