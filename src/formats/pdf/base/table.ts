import type { Block } from './pagination';
import { PAPER_COLORS } from './paper';
import { drawLines, drawRule, stackDrawings, translateShapes, type Drawing, type Shape } from './shapes';
import { createParagraph, createSpacer, keepWithNext, styleText, TEXT_STYLES } from './textBlocks';
import { measureLines, truncateText, wrapText, type StyledText } from './textLayout';

export interface TableColumn {
  readonly title: string;
  /** The column's share of the table width, relative to the other columns. */
  readonly weight: number;
}

/** A string is body text. The entries of a list are paragraphs, and blank ones are omitted. */
export type TableCell = string | readonly StyledText[];
export type TableRow = readonly TableCell[];

export interface AnnotatedRow {
  readonly cells: TableRow;
  /** Printed below the cells, across all columns. */
  readonly note: string;
}

export interface TableGroup {
  /** Printed above the rows, and again after a page break. */
  readonly title?: string;
  /** Printed once, below the title. */
  readonly note?: string;
  readonly rows: readonly (TableRow | AnnotatedRow)[];
}

interface ColumnBounds {
  readonly x: number;
  readonly width: number;
}

const CELL_PADDING = { x: 4, y: 3 };
const NOTE_INDENT = 14;
const GROUP_TITLE_STYLE = { fontSize: 10, isBold: true };
const CONTINUED_SUFFIX_WIDTH = 70;
/** A taller row is split into blocks of this many lines, between which a page can break. */
const MAX_BLOCK_LINE_COUNT = 12;

function getColumnBounds(columns: readonly TableColumn[], tableWidth: number): ColumnBounds[] {
  const totalWeight = columns.reduce((sum, { weight }) => sum + weight, 0);
  let left = 0;
  return columns.map(({ weight }) => {
    const width = (tableWidth * weight) / totalWeight;
    const bounds = { x: left + CELL_PADDING.x, width: width - 2 * CELL_PADDING.x };
    left += width;
    return bounds;
  });
}

function wrapCell(cell: TableCell, width: number): StyledText[] {
  if (typeof cell === 'string') return wrapText(cell, TEXT_STYLES.body, width);
  return cell.flatMap(({ text, style }) => wrapText(text, style, width));
}

/** Returns the cells in parts of at most `MAX_BLOCK_LINE_COUNT` lines. */
function drawCells(row: TableRow, columns: readonly ColumnBounds[]): Drawing[] {
  const cells = columns.map(({ x, width }, index) => ({ x, lines: wrapCell(row[index] ?? '', width) }));
  const lineCount = Math.max(...cells.map(({ lines }) => lines.length));
  const parts: Drawing[] = [];
  for (let startIndex = 0; startIndex < lineCount; startIndex += MAX_BLOCK_LINE_COUNT) {
    const shapes: Shape[] = [];
    let height = 0;
    for (const { x, lines } of cells) {
      const partLines = lines.slice(startIndex, startIndex + MAX_BLOCK_LINE_COUNT);
      shapes.push(...drawLines(partLines, { x, y: 0 }));
      height = Math.max(height, measureLines(partLines));
    }
    parts.push({ height, shapes });
  }
  return parts;
}

/** Returns the row, with its padding and rule, in parts between which a page can break. */
function drawRow(
  row: TableRow | AnnotatedRow,
  columns: readonly ColumnBounds[],
  tableWidth: number,
): Drawing[] {
  const { cells, note } = 'cells' in row ? row : { cells: row, note: '' };
  const noteColumn = { x: NOTE_INDENT, width: tableWidth - NOTE_INDENT - CELL_PADDING.x };
  const noteParts = note ? drawCells([[styleText(note, 'caption')]], [noteColumn]) : [];
  return [...drawCells(cells, columns), ...noteParts].map((part, index, parts) => {
    const top = index === 0 ? CELL_PADDING.y : 0;
    const isLast = index === parts.length - 1;
    const height = top + part.height + (isLast ? CELL_PADDING.y : 0);
    const content = translateShapes(part.shapes, { x: 0, y: top });
    return { height, shapes: isLast ? [content, drawRule(height, tableWidth)] : [content] };
  });
}

function drawHeaderRow(columns: readonly TableColumn[], tableWidth: number): Drawing {
  const row = columns.map(({ title }) => [styleText(title.toUpperCase(), 'label')]);
  const { height, shapes } = stackDrawings(drawRow(row, getColumnBounds(columns, tableWidth), tableWidth));
  return {
    height,
    shapes: [{ kind: 'rect', x: 0, y: 0, width: tableWidth, height, fill: PAPER_COLORS.tint }, ...shapes],
  };
}

export function createGroupTitle(title: string, width: number, note = ''): Block[] {
  return [
    createSpacer(8),
    ...createParagraph({ text: title, style: GROUP_TITLE_STYLE }, width),
    ...createParagraph(styleText(note, 'caption'), width),
    createSpacer(2),
  ];
}

export function drawContinuedTitle(title: string, width: number): Drawing {
  const { text } = truncateText(title, GROUP_TITLE_STYLE, width - CONTINUED_SUFFIX_WIDTH);
  return stackDrawings(createGroupTitle(`${text} (continued)`, width));
}

/** Each group has its own header row, which repeats on every page. Groups without rows are omitted. */
export function createTable(
  columns: readonly TableColumn[],
  groups: readonly TableGroup[],
  width: number,
): Block[] {
  const columnBounds = getColumnBounds(columns, width);
  const headerRow = drawHeaderRow(columns, width);
  return groups.flatMap(({ title, note = '', rows }) => {
    if (rows.length === 0) return [];
    const continuationHeader = title
      ? stackDrawings([drawContinuedTitle(title, width), headerRow])
      : headerRow;
    return [
      ...keepWithNext([...(title ? createGroupTitle(title, width, note) : []), headerRow]),
      ...rows.flatMap((row) =>
        drawRow(row, columnBounds, width).map((part, index, parts) => ({
          ...part,
          continuationHeader,
          keepsWithNext: index < parts.length - 1,
        })),
      ),
    ];
  });
}

/** Returns a row of equal columns, each with a small label above its value. */
export function createFieldRow(fields: readonly { label: string; value: string }[], width: number): Block[] {
  const columns = fields.map(({ label }) => ({ title: label, weight: 1 }));
  const row = fields.map(({ label, value }) => [styleText(label.toUpperCase(), 'label'), styleText(value)]);
  return drawRow(row, getColumnBounds(columns, width), width);
}
