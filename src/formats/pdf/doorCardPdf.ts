import { memoizeByIdentity } from '../../domain/collections';
import type { FeedGraph } from '../../domain/feedGraph/feedNode';
import type { Breaker, Panel } from '../../domain/model/schemas';
import { isUnplaced } from '../../domain/panelLayout/occupancy';
import { formatAmps, joinDetails } from '../text/quantityText';
import {
  createPdfDocument,
  formatByline,
  getContentSize,
  SAFETY_NOTICE,
  type PdfContext,
  type PdfDocument,
} from './base/pageShell';
import { listPageStarts, measureBlocks, paginateBlocks, type Block } from './base/pagination';
import { PAPER_COLORS, POINTS_PER_INCH, type Size } from './base/paper';
import { drawLines, stackDrawings, translateShapes, type Drawing, type Shape } from './base/shapes';
import { createParagraph, createSpacer, styleText } from './base/textBlocks';
import { formatPanelFeed, summarizeBreaker } from './panelText';
import { createPanelGrid, getUsableHeight } from './panelGrid/panelGrid';

export const DOOR_CARD_SIZES = {
  small: { widthInches: 4, heightInches: 6 },
  medium: { widthInches: 5, heightInches: 7 },
  narrow: { widthInches: 4, heightInches: 9 },
  large: { widthInches: 6, heightInches: 9 },
} as const;

export type DoorCardSize = keyof typeof DOOR_CARD_SIZES;

/** In order of preference. */
const DENSITIES = [
  { fontSize: 9, showsRooms: true },
  { fontSize: 8, showsRooms: true },
  { fontSize: 7, showsRooms: true },
  { fontSize: 8, showsRooms: false },
  { fontSize: 7, showsRooms: false },
  { fontSize: 6, showsRooms: false },
];
/** With more cards than these, the smallest type is used. */
const FITTED_CARD_COUNTS = [1, 2, 3];
const CARD_PADDING = 9;
const CUT_MARK_GAP = 3;
const CUT_MARK_EXTENT = 13;
const INSTRUCTION_HEIGHT = 16;
const FINE_PRINT_STYLE = { fontSize: 6, color: PAPER_COLORS.muted };
const CENTIMETERS_PER_INCH = 2.54;

/** Returns "5 × 7 in" and "12.7 × 17.8 cm". */
export function formatDoorCardSize(size: DoorCardSize): { inches: string; centimeters: string } {
  const sides = [DOOR_CARD_SIZES[size].widthInches, DOOR_CARD_SIZES[size].heightInches];
  return {
    inches: `${sides.join(' × ')} in`,
    centimeters: `${sides.map((side) => (side * CENTIMETERS_PER_INCH).toFixed(1)).join(' × ')} cm`,
  };
}

function createCardHeader(graph: FeedGraph, panel: Panel, { project }: PdfContext, width: number): Block[] {
  const details = joinDetails(
    project.addressLabel || project.name,
    `Fed from: ${formatPanelFeed(graph, panel)}`,
  );
  return [
    ...createParagraph({ text: panel.name, style: { fontSize: 12, isBold: true } }, width),
    ...createParagraph({ text: details, style: { ...FINE_PRINT_STYLE, fontSize: 7 } }, width),
    createSpacer(5),
  ];
}

function drawCardFooter(context: PdfContext, cardLabel: string, width: number): Drawing {
  return stackDrawings([
    createSpacer(4),
    ...createParagraph({ text: SAFETY_NOTICE, style: { fontSize: 6, isBold: true } }, width),
    ...createParagraph(
      { text: joinDetails(formatByline(context), cardLabel), style: FINE_PRINT_STYLE },
      width,
    ),
  ]);
}

/** Returns the blocks that take the fewest cards, in the largest type that allows it. */
function createCardBlocks(
  graph: FeedGraph,
  panel: Panel,
  context: PdfContext,
  { width, height }: Size,
): Block[] {
  const { unitsLabel } = context.settings;
  const getSummary = memoizeByIdentity((breaker: Breaker) => summarizeBreaker(graph, breaker));
  const header = createCardHeader(graph, panel, context, width);
  const unplacedText = (graph.breakersByPanelId.get(panel.id) ?? [])
    .filter(isUnplaced)
    .map((breaker) => `${getSummary(breaker).label} (${formatAmps(breaker.amps, unitsLabel)})`)
    .join(', ');
  const unplacedNote = { text: `Not placed in a slot: ${unplacedText}`, style: { fontSize: 7 } };
  const footer = unplacedText ? [createSpacer(3), ...createParagraph(unplacedNote, width)] : [];

  let blocks: Block[] = [];
  for (const cardCount of FITTED_CARD_COUNTS) {
    for (const { fontSize, showsRooms } of DENSITIES) {
      const grid = createPanelGrid(graph, panel, {
        width,
        targetHeight: getUsableHeight(height, cardCount) - measureBlocks([...header, ...footer]),
        fontSize,
        unitsLabel,
        getText(breaker) {
          const { label, detail, remarks } = getSummary(breaker);
          return { label, detail: showsRooms ? detail : remarks };
        },
      });
      blocks = [...header, ...grid, ...footer];
      if (listPageStarts(blocks, height).length <= cardCount) return blocks;
    }
  }
  return blocks;
}

/** Draws two marks outside each corner, in line with the card's edges. */
function drawCutMarks({ width, height }: Size): Shape[] {
  return [0, width].flatMap((x) =>
    [0, height].flatMap((y) =>
      [
        { x: x === 0 ? -1 : 1, y: 0 },
        { x: 0, y: y === 0 ? -1 : 1 },
      ].map((direction): Shape => ({
        kind: 'line',
        start: { x: x + direction.x * CUT_MARK_GAP, y: y + direction.y * CUT_MARK_GAP },
        end: { x: x + direction.x * CUT_MARK_EXTENT, y: y + direction.y * CUT_MARK_EXTENT },
        stroke: PAPER_COLORS.ink,
      })),
    ),
  );
}

/** Lays out one card on each page, at its true size. */
export function layOutDoorCard(
  graph: FeedGraph,
  panel: Panel,
  context: PdfContext,
  size: DoorCardSize,
): PdfDocument {
  const { widthInches, heightInches } = DOOR_CARD_SIZES[size];
  const card = { width: widthInches * POINTS_PER_INCH, height: heightInches * POINTS_PER_INCH };
  const width = card.width - 2 * CARD_PADDING;
  const footerHeight = drawCardFooter(context, 'Card 00 of 00', width).height;
  const height = card.height - 2 * CARD_PADDING - footerHeight;
  const pageWidth = getContentSize(context).width;
  const { inches, centimeters } = formatDoorCardSize(size);
  const instruction = `Print at 100% (actual size) and cut along the marks. The card measures ${inches} (${centimeters}).`;

  const bodies = paginateBlocks(createCardBlocks(graph, panel, context, { width, height }), height);
  const pages = bodies.map((body, index): Block => {
    const footer = drawCardFooter(
      context,
      bodies.length > 1 ? `Card ${index + 1} of ${bodies.length}` : '',
      width,
    );
    const { shapes } = stackDrawings([{ height, shapes: body.shapes }, footer]);
    return {
      height: INSTRUCTION_HEIGHT + card.height + 2 * CUT_MARK_EXTENT,
      startsPage: true,
      shapes: [
        ...drawLines([styleText(instruction, 'caption')], { x: pageWidth / 2, y: 0 }, 'middle'),
        translateShapes(
          [...drawCutMarks(card), translateShapes(shapes, { x: CARD_PADDING, y: CARD_PADDING })],
          {
            x: (pageWidth - card.width) / 2,
            y: INSTRUCTION_HEIGHT + CUT_MARK_EXTENT,
          },
        ),
      ],
    };
  });
  return createPdfDocument(context, `Door card - ${panel.name}`, pages);
}
