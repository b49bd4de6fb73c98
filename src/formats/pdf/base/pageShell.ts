import type { Project } from '../../../domain/model/schemas';
import type { Settings } from '../../../domain/model/settings';
import { createFileName } from '../../fileName';
import { formatDate } from '../../text/dateText';
import { joinDetails } from '../../text/quantityText';
import { TEST_BEFORE_TOUCHING } from '../../text/shutoffText';
import { paginateBlocks, type Block } from './pagination';
import { PAGE_MARGIN, PAPER_COLORS, PAPER_SIZES, type Size } from './paper';
import { drawLines, drawRule, translateShapes, type Shape } from './shapes';
import { createParagraph, createSpacer, styleText } from './textBlocks';
import { truncateText } from './textLayout';

export interface PdfContext {
  readonly project: Project;
  readonly settings: Settings;
  readonly createdAt: Date;
}

export interface PdfDocument {
  readonly title: string;
  readonly fileName: string;
  readonly pageSize: Size;
  /** The shapes of each page, from the top left corner of the paper. */
  readonly pages: readonly (readonly Shape[])[];
}

export const SAFETY_NOTICE = `This shows what was recorded, which may be wrong. ${TEST_BEFORE_TOUCHING}`;

const FOOTER_HEIGHT = 26;
const FOOTER_STYLE = { fontSize: 7.5, color: PAPER_COLORS.muted };
const FOOTER_RIGHT_COLUMN_WIDTH = 80;

/** Returns the area inside the margins and above the footer. */
export function getContentSize({ settings }: PdfContext): Size {
  const { width, height } = PAPER_SIZES[settings.paperSize];
  return { width: width - 2 * PAGE_MARGIN, height: height - 2 * PAGE_MARGIN - FOOTER_HEIGHT };
}

/** Returns "Prepared Jan 4, 2027 by Acme Electric". */
export function formatByline({ settings, createdAt }: PdfContext): string {
  const preparerName = settings.preparerName.trim();
  return `Prepared ${formatDate(createdAt)}${preparerName && ` by ${preparerName}`}`;
}

/** Returns the heading of a first page: `title`, then the project, address, date and preparer. */
export function createTitleBlocks(context: PdfContext, title: string): Block[] {
  const { project } = context;
  const { width } = getContentSize(context);
  return [
    ...createParagraph(styleText(title, 'title'), width),
    ...createParagraph(styleText(joinDetails(project.name, project.addressLabel), 'subtitle'), width),
    createSpacer(1),
    ...createParagraph(styleText(formatByline(context), 'caption'), width),
    { height: 8, shapes: [drawRule(6, width, PAPER_COLORS.ink, 2)] },
  ];
}

function drawFooter(context: PdfContext, title: string, pageLabel: string): Shape {
  const { width, height } = getContentSize(context);
  const leftLines = [
    truncateText(title, FOOTER_STYLE, width - FOOTER_RIGHT_COLUMN_WIDTH),
    { text: SAFETY_NOTICE, style: { ...FOOTER_STYLE, isBold: true } },
  ];
  const rightLines = [formatDate(context.createdAt), pageLabel].map((text) => ({
    text,
    style: FOOTER_STYLE,
  }));
  return translateShapes(
    [
      drawRule(6, width),
      ...drawLines(leftLines, { x: 0, y: 9 }),
      ...drawLines(rightLines, { x: width, y: 9 }, 'end'),
    ],
    { x: 0, y: height },
  );
}

/** Paginates `blocks` and adds the footers. `name` follows the project name in the footer and the file name. */
export function createPdfDocument(context: PdfContext, name: string, blocks: readonly Block[]): PdfDocument {
  const title = joinDetails(context.project.name, name);
  const pages = paginateBlocks(blocks, getContentSize(context).height);
  return {
    title,
    fileName: createFileName(context.project.name, '.pdf', name),
    pageSize: PAPER_SIZES[context.settings.paperSize],
    pages: pages.map(({ shapes }, index) => [
      translateShapes([...shapes, drawFooter(context, title, `Page ${index + 1} of ${pages.length}`)], {
        x: PAGE_MARGIN,
        y: PAGE_MARGIN,
      }),
    ]),
  };
}
