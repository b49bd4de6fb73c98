import { groupByKey } from '../../../domain/collections';
import type { FeedGraph } from '../../../domain/feedGraph/feedNode';
import { MAX_BREAKER_AMPS } from '../../../domain/model/limits';
import type { Breaker, Panel } from '../../../domain/model/schemas';
import { formatAmps, joinDetails } from '../../text/quantityText';
import { measureBlocks, type Block } from '../base/pagination';
import { PAPER_COLORS } from '../base/paper';
import { drawLines, type Shape } from '../base/shapes';
import { drawContinuedTitle } from '../base/table';
import { measureLines, measureText, wrapTextWithLimit } from '../base/textLayout';
import { listSlotlessMains } from '../panelText';
import { layOutCellText, MAX_CELL_LINE_COUNT, type BreakerText } from './cellText';
import {
  drawCell,
  drawHandle,
  getCellTextWidth,
  getMinCellHeight,
  wrapAmpsText,
  type CellContent,
  type GridMetrics,
} from './drawCell';
import { listGridCells, type GridCell } from './gridCells';
import { getHalfRowOffsets } from './rowHeights';

export interface GridOptions {
  readonly width: number;
  /** Rows grow to fill this height. They exceed it when their text needs more. */
  readonly targetHeight: number;
  readonly fontSize: number;
  readonly unitsLabel: string;
  readonly getText: (breaker: Breaker) => BreakerText;
}

const BUS_GAP = 7;
const BUS_WIDTH = 2;
const MAIN_MARGIN = 4;
const HANDLE_PADDING = 3.5;
const NUMBER_PADDING = 3;
const WIDEST_SLOT_NUMBER = '84b';
/** A long units label wraps instead of taking the label's space. */
const MAX_HANDLE_WIDTH_RATIO = 0.3;
/** The height that a page break can take from the grid: its title, and rows that must stay together. */
const PAGE_BREAK_HEIGHT = 90;

/** Returns the height on which a grid can count when it spans `pageCount` pages. */
export function getUsableHeight(pageHeight: number, pageCount: number): number {
  return pageCount * pageHeight - (pageCount - 1) * PAGE_BREAK_HEIGHT;
}

export function getGridMetrics(width: number, fontSize: number, unitsLabel: string): GridMetrics {
  const style = { fontSize, isBold: true };
  const cellWidth = (width - BUS_GAP) / 2;
  const ampsWidth = measureText(formatAmps(MAX_BREAKER_AMPS, unitsLabel), style) + 2 * HANDLE_PADDING;
  return {
    fontSize,
    cellWidth,
    numberWidth: measureText(WIDEST_SLOT_NUMBER, style) + NUMBER_PADDING,
    handleWidth: Math.min(ampsWidth, cellWidth * MAX_HANDLE_WIDTH_RATIO),
  };
}

function getCellContent(
  graph: FeedGraph,
  { breaker, tiedNumber }: GridCell,
  options: GridOptions,
  metrics: GridMetrics,
): CellContent | null {
  if (!breaker) return null;
  const { label, detail } = options.getText(breaker);
  const text = { label: joinDetails(label, tiedNumber && `tied to ${tiedNumber}`), detail };
  const { labelLines, detailLines, inlineDetail } = layOutCellText(
    breaker,
    text,
    metrics.fontSize,
    getCellTextWidth(metrics),
  );
  return {
    lines: [...labelLines, ...detailLines],
    inlineDetail,
    ampsLines: wrapAmpsText(formatAmps(breaker.amps, options.unitsLabel), metrics),
    circuitColor: graph.circuitsByBreakerId.get(breaker.id)?.[0]?.color,
  };
}

function drawBusBar(gridWidth: number, y: number, height: number): Shape {
  return {
    kind: 'rect',
    x: (gridWidth - BUS_WIDTH) / 2,
    y,
    width: BUS_WIDTH,
    height,
    fill: PAPER_COLORS.rule,
  };
}

function createMainBlocks(
  graph: FeedGraph,
  panel: Panel,
  options: GridOptions,
  metrics: GridMetrics,
): Block[] {
  const { fontSize, cellWidth: width } = metrics;
  const handleWidth = metrics.handleWidth + fontSize;
  const x = (options.width - width) / 2;
  return listSlotlessMains(graph, panel).map(({ label, amps }) => {
    const style = { fontSize, isBold: true };
    const lines = wrapTextWithLimit(
      { text: label, style },
      width - handleWidth - 2 * MAIN_MARGIN,
      MAX_CELL_LINE_COUNT,
    );
    const ampsLines = wrapAmpsText(formatAmps(amps, options.unitsLabel), { ...metrics, handleWidth });
    const height = Math.max(measureLines(lines), measureLines(ampsLines)) + fontSize;
    const handleBounds = { x: x + width - handleWidth, y: 0, width: handleWidth, height };
    return {
      height: height + MAIN_MARGIN,
      keepsWithNext: true,
      shapes: [
        drawBusBar(options.width, height, MAIN_MARGIN),
        { kind: 'rect', x, y: 0, width, height, radius: 3, stroke: PAPER_COLORS.ink, strokeWidth: 1.2 },
        ...drawLines(lines, { x: x + MAIN_MARGIN, y: fontSize / 2 }),
        ...drawHandle(ampsLines, handleBounds),
      ],
    };
  });
}

/** Returns the main breaker and one block for each row. A two-pole breaker is in the block of its top row. */
export function createPanelGrid(graph: FeedGraph, panel: Panel, options: GridOptions): Block[] {
  const { width } = options;
  const metrics = getGridMetrics(width, options.fontSize, options.unitsLabel);
  const mainBlocks = createMainBlocks(graph, panel, options, metrics);
  const cells = listGridCells(panel, graph.breakersByPanelId.get(panel.id) ?? []).map((cell) => {
    const content = getCellContent(graph, cell, options, metrics);
    return { ...cell, content, minHeight: getMinCellHeight(cell, content, metrics) };
  });
  const offsets = getHalfRowOffsets(cells, panel.slotCount, options.targetHeight - measureBlocks(mainBlocks));
  const getOffset = (halfRowIndex: number): number => offsets[halfRowIndex] ?? 0;
  const getBottom = (cell: GridCell): number => getOffset(cell.halfRowIndex + cell.halfRowCount);
  const cellsByRowIndex = groupByKey(cells, (cell) => cell.ownerRowIndex);
  const continuationHeader = drawContinuedTitle(panel.name, width);

  const rowBlocks = Array.from({ length: panel.slotCount / 2 }, (_, rowIndex): Block => {
    const rowCells = cellsByRowIndex.get(rowIndex) ?? [];
    const top = getOffset(rowIndex * 2);
    const bottom = getOffset(rowIndex * 2 + 2);
    const overflowHeight = Math.max(bottom, ...rowCells.map(getBottom)) - bottom;
    const shapes = rowCells.flatMap((cell) => {
      const x = cell.side === 'left' ? 0 : width - metrics.cellWidth;
      const y = getOffset(cell.halfRowIndex);
      const bounds = { x, y: y - top, width: metrics.cellWidth, height: getBottom(cell) - y };
      return drawCell(cell, cell.content, bounds, metrics);
    });
    return {
      height: bottom - top,
      shapes: [drawBusBar(width, 0, bottom - top), ...shapes],
      overflowHeight,
      keepsWithNext: overflowHeight > 0,
      continuationHeader,
    };
  });
  return [...mainBlocks, ...rowBlocks];
}
