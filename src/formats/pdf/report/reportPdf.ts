import type { FeedGraph } from '../../../domain/feedGraph/feedNode';
import { formatNumber } from '../../text/quantityText';
import {
  createPdfDocument,
  createTitleBlocks,
  getContentSize,
  type PdfContext,
  type PdfDocument,
} from '../base/pageShell';
import { listPageStarts, startNewPage, type Block } from '../base/pagination';
import { drawLines, drawRule } from '../base/shapes';
import { createFieldRow } from '../base/table';
import { createHeading, createParagraph, styleText, TEXT_STYLES } from '../base/textBlocks';
import { truncateText } from '../base/textLayout';
import { createBreakerMapBlocks } from '../breakerMapPdf';
import { createCircuitTable } from './circuitTable';
import { createFindingTable } from './findingTable';
import { createConnectionTable, createJunctionBoxTable, createRoomIndex } from './itemTables';
import { createPanelFeedTable } from './panelFeedTable';

export const NO_PANELS_MESSAGE = 'No panels documented';

export interface ReportOptions {
  readonly includesFindings: boolean;
}

interface Section {
  readonly title: string;
  readonly blocks: readonly Block[];
}

const REPORT_NAME = 'Electrical report';
const CONTENTS_ROW = { height: 17, padding: 3, pageNumberWidth: 40 };

function createCountRow(graph: FeedGraph, width: number): Block[] {
  const collections = {
    Panels: graph.panels,
    Breakers: graph.breakers,
    Circuits: graph.circuits,
    Rooms: graph.rooms,
    Devices: graph.devices,
    'Junction boxes': graph.junctionBoxes,
  };
  const fields = Object.entries(collections).map(([label, { length }]) => ({
    label,
    value: formatNumber(length),
  }));
  return createFieldRow(fields, width);
}

/** Returns no section when `body` is empty. */
function createSection(title: string, body: readonly Block[], width: number): Section[] {
  return body.length > 0 ? [{ title, blocks: [...createHeading(title, width), ...body] }] : [];
}

function listSections(graph: FeedGraph, context: PdfContext, { includesFindings }: ReportOptions): Section[] {
  const { width } = getContentSize(context);
  const { unitsLabel } = context.settings;
  const panelBody =
    graph.panels.length > 0
      ? createPanelFeedTable(graph, unitsLabel, width)
      : createParagraph(styleText(NO_PANELS_MESSAGE), width);
  const breakerMaps = graph.panels.map((panel) => {
    const title = `${panel.name} breaker map`;
    const options = { titleBlocks: createHeading(title, width), includesNotes: true };
    return { title, blocks: startNewPage(createBreakerMapBlocks(graph, panel, context, options)) };
  });
  return [
    ...createSection('Site notes', createParagraph(styleText(context.project.notes), width), width),
    ...createSection('Panels and how they are fed', panelBody, width),
    ...breakerMaps,
    ...createSection('Circuits', createCircuitTable(graph, unitsLabel, width), width),
    ...createSection('Room by room', createRoomIndex(graph, width), width),
    ...createSection('Junction boxes', createJunctionBoxTable(graph, width), width),
    ...createSection('Connections', createConnectionTable(graph, width), width),
    ...createSection(
      'Worth checking',
      includesFindings ? createFindingTable(graph, unitsLabel, width) : [],
      width,
    ),
  ];
}

function createContentsRow(title: string, pageNumber: number, width: number): Block {
  const { height, padding, pageNumberWidth } = CONTENTS_ROW;
  return {
    height,
    shapes: [
      ...drawLines([truncateText(title, TEXT_STYLES.body, width - pageNumberWidth)], { x: 0, y: padding }),
      ...drawLines([styleText(String(pageNumber), 'strong')], { x: width, y: padding }, 'end'),
      drawRule(height, width),
    ],
  };
}

export function layOutReport(graph: FeedGraph, context: PdfContext, options: ReportOptions): PdfDocument {
  const { width, height } = getContentSize(context);
  const sections = listSections(graph, context, options);
  const header = [
    ...createTitleBlocks(context, REPORT_NAME),
    ...createCountRow(graph, width),
    ...createHeading('Contents', width),
  ];
  const body = sections.flatMap((section) => section.blocks);

  // A contents row has a fixed height, so a first pass without page numbers finds the final page breaks.
  const blankContents = sections.map(() => ({ height: CONTENTS_ROW.height, shapes: [] }));
  const pageStarts = listPageStarts([...header, ...blankContents, ...body], height);
  let blockIndex = header.length + sections.length;
  const contents = sections.map(({ title, blocks }) => {
    const pageNumber = pageStarts.filter((startIndex) => startIndex <= blockIndex).length;
    blockIndex += blocks.length;
    return createContentsRow(title, pageNumber, width);
  });
  return createPdfDocument(context, REPORT_NAME, [...header, ...contents, ...body]);
}
