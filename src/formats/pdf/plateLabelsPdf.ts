import { splitIntoGroups } from '../../domain/collections';
import type { FeedGraph } from '../../domain/feedGraph/feedNode';
import { listRoomItems, listSortedRooms } from '../../domain/model/projectIndex';
import type { Room, WiredItem } from '../../domain/model/schemas';
import { TEST_BEFORE_TOUCHING } from '../text/shutoffText';
import {
  createPdfDocument,
  createTitleBlocks,
  getContentSize,
  type PdfContext,
  type PdfDocument,
} from './base/pageShell';
import type { Block } from './base/pagination';
import { PAPER_COLORS } from './base/paper';
import {
  drawCenteredLines,
  drawLines,
  stackDrawings,
  translateShapes,
  type Drawing,
  type Shape,
} from './base/shapes';
import { createGroupTitle, drawContinuedTitle } from './base/table';
import { createParagraph, createSpacer, keepWithNext, styleText } from './base/textBlocks';
import { measureLines, measureText, wrapTextWithLimit, type StyledText } from './base/textLayout';
import { formatRoomTitle, listItemBreakers, type ItemBreaker } from './itemBreakers';

const COLUMN_COUNT = 4;
/** 1.75 inches, which fits a single-gang plate. */
const LABEL_WIDTH = 126;
const LABEL_PADDING = 5;
const TEXT_WIDTH = LABEL_WIDTH - 2 * LABEL_PADDING;
const ROW_GAP = 6;
const BADGE = { minWidth: 24, maxWidth: 52, height: 17, padding: 3, gap: 4, fontSize: 12 };
const FINE_PRINT_STYLE = { fontSize: 6, color: PAPER_COLORS.muted };
// These limits keep a label shorter than a page.
const MAX_NAME_LINE_COUNT = 8;
const MAX_BREAKERS_PER_LABEL = 6;

const LEGEND =
  'Print at 100% (actual size) and cut along the outlines. A number in a black box was tested: the device was seen to lose power with that breaker. A number in a white box was recorded but not tested.';

function drawText(text: StyledText, width: number): Drawing {
  const lines = wrapTextWithLimit(text, width, MAX_NAME_LINE_COUNT);
  return { height: measureLines(lines), shapes: drawLines(lines, { x: 0, y: 0 }) };
}

function drawBreaker({ badge, location, status, isVerified }: ItemBreaker): Drawing {
  const fullSizeWidth = measureText(badge, { fontSize: BADGE.fontSize, isBold: true });
  const width = Math.min(BADGE.maxWidth, Math.max(BADGE.minWidth, fullSizeWidth + 2 * BADGE.padding));
  const fontSize = BADGE.fontSize * Math.min(1, (width - 2 * BADGE.padding) / fullSizeWidth);
  const bounds = { x: 0, y: 2, width, height: BADGE.height };
  const [fill, color] = isVerified
    ? [PAPER_COLORS.ink, PAPER_COLORS.paper]
    : [PAPER_COLORS.paper, PAPER_COLORS.ink];
  const textWidth = TEXT_WIDTH - width - BADGE.gap;
  const texts = stackDrawings([
    drawText({ text: location, style: { fontSize: 6.5 } }, textWidth),
    drawText({ text: status, style: { fontSize: 6.5, isBold: isVerified } }, textWidth),
  ]);
  return {
    height: Math.max(BADGE.height, texts.height) + 2 * bounds.y,
    shapes: [
      { kind: 'rect', ...bounds, radius: 3, fill, stroke: PAPER_COLORS.ink, strokeWidth: 0.8 },
      ...drawCenteredLines([{ text: badge, style: { fontSize, isBold: true, color } }], bounds),
      translateShapes(texts.shapes, {
        x: width + BADGE.gap,
        y: bounds.y + Math.max(0, BADGE.height - texts.height) / 2,
      }),
    ],
  };
}

function drawItemLabels(graph: FeedGraph, item: WiredItem): Drawing[] {
  const breakers = listItemBreakers(graph, item);
  return splitIntoGroups(breakers, MAX_BREAKERS_PER_LABEL).map((chunk, index, chunks) => {
    const labelNumber = chunks.length > 1 ? ` (label ${index + 1} of ${chunks.length})` : '';
    const warning = breakers.length > 1 ? `TURN OFF ALL ${breakers.length}${labelNumber}` : '';
    return stackDrawings([
      drawText({ text: item.name, style: { fontSize: 7.5, isBold: true } }, TEXT_WIDTH),
      drawText({ text: warning, style: { fontSize: 6.5, isBold: true } }, TEXT_WIDTH),
      ...chunk.map(drawBreaker),
      drawText({ text: TEST_BEFORE_TOUCHING, style: FINE_PRINT_STYLE }, TEXT_WIDTH),
    ]);
  });
}

function drawLabelRow(labels: readonly Drawing[], width: number): Drawing {
  const columnPitch = (width - LABEL_WIDTH) / (COLUMN_COUNT - 1);
  const shapes = labels.flatMap((label, columnIndex): Shape[] => {
    const x = columnIndex * columnPitch;
    const height = label.height + 2 * LABEL_PADDING;
    return [
      { kind: 'rect', x, y: 0, width: LABEL_WIDTH, height, stroke: PAPER_COLORS.rule },
      translateShapes(label.shapes, { x: x + LABEL_PADDING, y: LABEL_PADDING }),
    ];
  });
  return { height: Math.max(...labels.map(({ height }) => height)) + 2 * LABEL_PADDING + ROW_GAP, shapes };
}

function createRoomBlocks(graph: FeedGraph, room: Room, width: number): Block[] {
  const labels = listRoomItems(graph, room.id).flatMap((item) => drawItemLabels(graph, item));
  if (labels.length === 0) return [];
  const title = formatRoomTitle(graph, room);
  const continuationHeader = drawContinuedTitle(title, width);
  return [
    ...keepWithNext(createGroupTitle(title, width)),
    ...splitIntoGroups(labels, COLUMN_COUNT).map((row) => ({
      ...drawLabelRow(row, width),
      continuationHeader,
    })),
  ];
}

/** Lays out a label for each device and junction box, grouped by room. */
export function layOutPlateLabels(graph: FeedGraph, context: PdfContext): PdfDocument {
  const name = 'Cover-plate labels';
  const { width } = getContentSize(context);
  return createPdfDocument(context, name, [
    ...createTitleBlocks(context, name),
    createSpacer(3),
    ...createParagraph(styleText(LEGEND, 'caption'), width),
    ...listSortedRooms(graph).flatMap((room) => createRoomBlocks(graph, room, width)),
  ]);
}
