import type { Breaker, Panel } from '../../../domain/model/schemas';
import {
  getPanelLayout,
  type BreakerCell,
  type HalfRowSpan,
  type PanelSide,
  type SlotCell,
} from '../../../domain/panelLayout/layout';
import { getBreakerNumber } from '../../../domain/panelLayout/numbering';

/** A rectangle of the printed grid. The outer part of a quad has two. */
export interface GridCell extends HalfRowSpan {
  readonly side: PanelSide;
  /** The printed number of each pole in the cell, from top to bottom. */
  readonly numbers: readonly string[];
  /** The number of the other pole, when that is in another cell. */
  readonly tiedNumber?: string;
  /** Null for an empty slot or half-slot. */
  readonly breaker: Breaker | null;
  /** The row whose block draws the cell. Both cells of a quad's outer part have the same one. */
  readonly ownerRowIndex: number;
}

function createBreakerCells(panel: Panel, { breaker, side, spans }: BreakerCell): GridCell[] {
  const numbers = getBreakerNumber(panel, breaker)?.split('/') ?? [];
  if (panel.isInverted) numbers.reverse();
  return spans.map((span, spanIndex) => ({
    ...span,
    side,
    breaker,
    numbers: spans.length === 1 ? numbers : numbers.slice(spanIndex, spanIndex + 1),
    tiedNumber: spans.length === 1 ? undefined : numbers[1 - spanIndex],
    ownerRowIndex: Math.floor(spans[0].halfRowIndex / 2),
  }));
}

function createEmptyCells(panel: Panel, slotCell: SlotCell, breakerCells: readonly GridCell[]): GridCell[] {
  const { side, rowIndex, printedNumber } = slotCell;
  const emptyOffsets = [0, 1].filter((offset) => {
    const index = rowIndex * 2 + offset;
    return !breakerCells.some(
      (cell) =>
        cell.side === side && index >= cell.halfRowIndex && index < cell.halfRowIndex + cell.halfRowCount,
    );
  });
  const [firstOffset] = emptyOffsets;
  if (firstOffset === undefined) return [];
  const halfName = (firstOffset === 0) === panel.isInverted ? 'b' : 'a';
  return [
    {
      side,
      halfRowIndex: rowIndex * 2 + firstOffset,
      halfRowCount: emptyOffsets.length,
      numbers: [`${printedNumber}${emptyOffsets.length === 1 ? halfName : ''}`],
      breaker: null,
      ownerRowIndex: rowIndex,
    },
  ];
}

/** Returns cells that cover every half-slot once: the left side and then the right, from top to bottom. */
export function listGridCells(panel: Panel, panelBreakers: readonly Breaker[]): GridCell[] {
  const layout = getPanelLayout(panel, panelBreakers);
  const breakerCells = layout.breakerCells.flatMap((cell) => createBreakerCells(panel, cell));
  const emptyCells = layout.slotCells.flatMap((slotCell) => createEmptyCells(panel, slotCell, breakerCells));
  return [...breakerCells, ...emptyCells].sort(
    (first, second) =>
      Number(first.side === 'right') - Number(second.side === 'right') ||
      first.halfRowIndex - second.halfRowIndex,
  );
}
