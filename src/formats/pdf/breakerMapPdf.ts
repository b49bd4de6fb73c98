import { memoizeByIdentity } from '../../domain/collections';
import type { FeedGraph } from '../../domain/feedGraph/feedNode';
import type { Breaker, Panel } from '../../domain/model/schemas';
import { sortBreakers } from '../../domain/panelLayout/numbering';
import { isUnplaced } from '../../domain/panelLayout/occupancy';
import { findBreakerNumber } from '../text/breakerText';
import { formatAmps, joinDetails } from '../text/quantityText';
import { PANEL_SHUTOFF_CAVEAT } from '../text/shutoffText';
import {
  createPdfDocument,
  createTitleBlocks,
  getContentSize,
  type PdfContext,
  type PdfDocument,
} from './base/pageShell';
import { listPageStarts, measureBlocks, type Block } from './base/pagination';
import { createFieldRow, createTable, type TableRow } from './base/table';
import { createParagraph, createSpacer, styleText } from './base/textBlocks';
import { layOutCellText, type BreakerText } from './panelGrid/cellText';
import { getCellTextWidth } from './panelGrid/drawCell';
import { createPanelGrid, getGridMetrics, getUsableHeight } from './panelGrid/panelGrid';
import {
  formatMainRating,
  formatPanelFeed,
  NOT_RECORDED,
  PANEL_KIND_NAMES,
  summarizeBreaker,
  type BreakerSummary,
} from './panelText';

interface Density {
  readonly fontSize: number;
  /** A breaker whose detail needs more lines has it in a table below the grid. */
  readonly maxDetailLineCounts: { readonly fullSize: number; readonly halfSize: number };
}

interface MapSource {
  readonly graph: FeedGraph;
  readonly panel: Panel;
  readonly context: PdfContext;
  readonly getSummary: (breaker: Breaker) => BreakerSummary;
}

const SLOTS_PER_PAGE = 42;
const FOOTNOTE_MARK = '*';
/** In order of preference. */
const DENSITIES: readonly Density[] = [
  { fontSize: 9.5, maxDetailLineCounts: { fullSize: 4, halfSize: 4 } },
  { fontSize: 8.5, maxDetailLineCounts: { fullSize: 4, halfSize: 4 } },
  { fontSize: 7.5, maxDetailLineCounts: { fullSize: 4, halfSize: 4 } },
  { fontSize: 6.5, maxDetailLineCounts: { fullSize: 4, halfSize: 4 } },
  { fontSize: 7.5, maxDetailLineCounts: { fullSize: 1, halfSize: 0 } },
  { fontSize: 6, maxDetailLineCounts: { fullSize: 0, halfSize: 0 } },
];
const BREAKER_COLUMNS = [
  { title: 'Breaker', weight: 2 },
  { title: 'Label', weight: 6 },
  { title: 'Rating', weight: 2 },
  { title: 'Details', weight: 10 },
];

function createSpecification({ graph, panel, context }: MapSource): Block[] {
  const { width } = getContentSize(context);
  const { unitsLabel } = context.settings;
  const roomName = graph.roomsById.get(panel.location ?? '')?.name;
  const fields = [
    { label: 'Main rating', value: formatMainRating(graph, panel, unitsLabel) },
    {
      label: 'Bus rating',
      value: panel.busAmps === null ? NOT_RECORDED : formatAmps(panel.busAmps, unitsLabel),
    },
    { label: 'Slots', value: joinDetails(String(panel.slotCount), PANEL_KIND_NAMES[panel.kind]) },
    { label: 'Manufacturer', value: `${panel.manufacturer} ${panel.model}`.trim() || NOT_RECORDED },
    { label: 'Location', value: roomName ?? NOT_RECORDED },
    { label: 'Fed from', value: formatPanelFeed(graph, panel) },
  ];
  return [...createFieldRow(fields, width), createSpacer(8)];
}

function createBreakerRow(
  { graph, context, getSummary }: MapSource,
  breaker: Breaker,
  detail: string,
): TableRow {
  const breakerNumber = findBreakerNumber(graph, breaker) ?? (isUnplaced(breaker) ? 'No slot' : 'Main');
  const ampsText = formatAmps(breaker.amps, context.settings.unitsLabel);
  return [[styleText(breakerNumber, 'strong')], getSummary(breaker).label, ampsText, detail];
}

function createNoteBlocks(source: MapSource, breakers: readonly Breaker[]): Block[] {
  const { notes } = source.panel;
  const { width } = getContentSize(source.context);
  const rows = breakers
    .filter((breaker) => breaker.notes.trim())
    .map((breaker) => createBreakerRow(source, breaker, breaker.notes));
  return [
    ...createTable(
      [{ title: 'Notes', weight: 1 }],
      [{ title: 'Panel notes', rows: notes.trim() ? [[notes]] : [] }],
      width,
    ),
    ...createTable(BREAKER_COLUMNS, [{ title: 'Breaker notes', rows }], width),
  ];
}

/** Returns the text that each cell shows, and the tables of what the grid cannot show. */
function splitDetails(
  source: MapSource,
  breakers: readonly Breaker[],
  { fontSize, maxDetailLineCounts }: Density,
): { getText: (breaker: Breaker) => BreakerText; tables: Block[] } {
  const { context, getSummary } = source;
  const { width } = getContentSize(context);
  const textWidth = getCellTextWidth(getGridMetrics(width, fontSize, context.settings.unitsLabel));
  const overflowingBreakers = breakers.filter((breaker) => {
    if (breaker.slot === null) return false;
    const { detailLines } = layOutCellText(breaker, getSummary(breaker), fontSize, textWidth);
    return (
      detailLines.length > maxDetailLineCounts[breaker.slotPosition === 'full' ? 'fullSize' : 'halfSize']
    );
  });
  const createRow = (breaker: Breaker): TableRow =>
    createBreakerRow(source, breaker, getSummary(breaker).detail);
  const groups = [
    { title: `${FOOTNOTE_MARK} Details and rooms served`, rows: overflowingBreakers.map(createRow) },
    { title: 'Not placed in a slot', rows: breakers.filter(isUnplaced).map(createRow) },
  ];
  return {
    getText: (breaker) =>
      overflowingBreakers.includes(breaker)
        ? { label: `${getSummary(breaker).label} ${FOOTNOTE_MARK}`, detail: '' }
        : getSummary(breaker),
    tables: createTable(BREAKER_COLUMNS, groups, width),
  };
}

/**
 * Returns `titleBlocks`, the specification and the grid, in the largest type at which each 42 slots take one
 * page. The tables after the grid share those pages when some density allows it.
 */
export function createBreakerMapBlocks(
  graph: FeedGraph,
  panel: Panel,
  context: PdfContext,
  { titleBlocks, includesNotes }: { titleBlocks: readonly Block[]; includesNotes: boolean },
): Block[] {
  const getSummary = memoizeByIdentity((breaker: Breaker) => summarizeBreaker(graph, breaker));
  const source = { graph, panel, context, getSummary };
  const { width, height } = getContentSize(context);
  const pageCount = Math.ceil(panel.slotCount / SLOTS_PER_PAGE);
  const breakers = sortBreakers(panel, graph.breakersByPanelId.get(panel.id) ?? []);
  const header = [...titleBlocks, ...createSpecification(source)];
  const caveat = [createSpacer(5), ...createParagraph(styleText(PANEL_SHUTOFF_CAVEAT, 'caption'), width)];
  const notes = includesNotes ? createNoteBlocks(source, breakers) : [];

  let blocks: Block[] = [];
  for (const reservesTableSpace of [true, false]) {
    for (const density of DENSITIES) {
      const { getText, tables } = splitDetails(source, breakers, density);
      const footer = [...caveat, ...tables, ...notes];
      const reservedFooter = reservesTableSpace ? footer : caveat;
      const grid = createPanelGrid(graph, panel, {
        width,
        targetHeight: getUsableHeight(height, pageCount) - measureBlocks([...header, ...reservedFooter]),
        fontSize: density.fontSize,
        unitsLabel: context.settings.unitsLabel,
        getText,
      });
      blocks = [...header, ...grid, ...footer];
      if (listPageStarts([...header, ...grid, ...reservedFooter], height).length <= pageCount) return blocks;
    }
  }
  return blocks;
}

export function layOutBreakerMap(graph: FeedGraph, panel: Panel, context: PdfContext): PdfDocument {
  const titleBlocks = createTitleBlocks(context, `${panel.name} breaker map`);
  const blocks = createBreakerMapBlocks(graph, panel, context, { titleBlocks, includesNotes: false });
  return createPdfDocument(context, `Breaker map - ${panel.name}`, blocks);
}
