import { PAPER_COLORS } from '../base/paper';
import { drawCenteredLines, type Bounds, type Shape } from '../base/shapes';
import { getLineHeight, measureLines, wrapText, type StyledText } from '../base/textLayout';
import type { GridCell } from './gridCells';

export interface GridMetrics {
  readonly fontSize: number;
  /** The width of one side of the panel. */
  readonly cellWidth: number;
  readonly numberWidth: number;
  readonly handleWidth: number;
}

export interface CellContent {
  readonly lines: readonly StyledText[];
  readonly inlineDetail: StyledText | undefined;
  readonly ampsLines: readonly StyledText[];
  readonly circuitColor: string | undefined;
}

const TEXT_PADDING = 3;
const STRIPE_WIDTH = 2.5;
const HANDLE_INSET = 1.5;
const EMPTY_SLOT_INSET = 1.2;
const BREAKER_BORDER_WIDTH = 0.7;

export function getCellTextWidth({ cellWidth, numberWidth, handleWidth }: GridMetrics): number {
  return cellWidth - numberWidth - handleWidth - STRIPE_WIDTH - 2 * TEXT_PADDING;
}

export function wrapAmpsText(ampsText: string, { fontSize, handleWidth }: GridMetrics): StyledText[] {
  return wrapText(ampsText, { fontSize, isBold: true }, handleWidth - 2 * HANDLE_INSET);
}

export function getMinCellHeight(
  cell: GridCell,
  content: CellContent | null,
  { fontSize }: GridMetrics,
): number {
  const padding = fontSize * 0.4;
  const numbersHeight = (getLineHeight({ fontSize }) + padding) * cell.numbers.length;
  if (!content) return numbersHeight;
  return Math.max(
    numbersHeight,
    measureLines(content.lines) + padding,
    measureLines(content.ampsLines) + padding,
  );
}

export function drawHandle(ampsLines: readonly StyledText[], bounds: Bounds): Shape[] {
  const { x, y, width, height } = bounds;
  return [
    {
      kind: 'rect',
      x: x + HANDLE_INSET,
      y: y + HANDLE_INSET,
      width: width - 2 * HANDLE_INSET,
      height: height - 2 * HANDLE_INSET,
      radius: 2,
      fill: PAPER_COLORS.tint,
      stroke: PAPER_COLORS.rule,
    },
    ...drawCenteredLines(ampsLines, bounds),
  ];
}

/** Draws the numbers on the outer edge of the panel and the handle beside the bus bar. */
export function drawCell(
  cell: GridCell,
  content: CellContent | null,
  bounds: Bounds,
  metrics: GridMetrics,
): Shape[] {
  const { fontSize, numberWidth, handleWidth, cellWidth } = metrics;
  function getColumn(outerOffset: number, width: number): Bounds {
    return {
      ...bounds,
      width,
      x: bounds.x + (cell.side === 'left' ? outerOffset : cellWidth - outerOffset - width),
    };
  }
  const poleHeight = bounds.height / cell.numbers.length;
  const numberStyle = content ? { fontSize, isBold: true } : { fontSize, color: PAPER_COLORS.muted };
  const numberShapes = cell.numbers.flatMap((text, poleIndex) =>
    drawCenteredLines([{ text, style: numberStyle }], {
      ...getColumn(0, numberWidth),
      y: bounds.y + poleIndex * poleHeight,
      height: poleHeight,
    }),
  );
  const body = getColumn(numberWidth, cellWidth - numberWidth);
  if (!content) {
    const outline = { ...body, y: body.y + EMPTY_SLOT_INSET, height: body.height - 2 * EMPTY_SLOT_INSET };
    return [...numberShapes, { kind: 'rect', ...outline, radius: 2, stroke: PAPER_COLORS.rule }];
  }

  const textColumn = getColumn(numberWidth + TEXT_PADDING, getCellTextWidth(metrics));
  const stripe = getColumn(cellWidth - handleWidth - STRIPE_WIDTH, STRIPE_WIDTH);
  return [
    { kind: 'rect', ...stripe, fill: content.circuitColor ?? PAPER_COLORS.tint },
    { kind: 'rect', ...body, stroke: PAPER_COLORS.ink, strokeWidth: BREAKER_BORDER_WIDTH },
    ...numberShapes,
    ...drawCenteredLines(content.lines, textColumn, 'start'),
    ...drawCenteredLines(content.inlineDetail ? [content.inlineDetail] : [], textColumn, 'end'),
    ...drawHandle(content.ampsLines, getColumn(cellWidth - handleWidth, handleWidth)),
  ];
}
