import { getFeedGraph } from '../../src/domain/feedGraph/buildFeedGraph';
import type { ProjectDocument } from '../../src/domain/model/document';
import { DEFAULT_SETTINGS, type Settings } from '../../src/domain/model/settings';
import type { PdfContext, PdfDocument } from '../../src/formats/pdf/base/pageShell';
import type { Shape } from '../../src/formats/pdf/base/shapes';
import type { DoorCardSize } from '../../src/formats/pdf/doorCardPdf';
import { layOutPdf, type PdfKind } from '../../src/formats/pdf/pdfChoice';
import { CURRENT_TIME } from './testContext';

export function createPdfContext({ project }: ProjectDocument, settings: Partial<Settings> = {}): PdfContext {
  return { project, settings: { ...DEFAULT_SETTINGS, ...settings }, createdAt: CURRENT_TIME };
}

/** Lays out a PDF of the first panel, or of the whole home with its findings. */
export function layOutHome(
  document: ProjectDocument,
  kind: PdfKind,
  { settings, cardSize = 'medium' }: { settings?: Partial<Settings>; cardSize?: DoorCardSize } = {},
) {
  const choice = { kind, panel: document.panels[0]!, cardSize, includesFindings: true };
  return layOutPdf(getFeedGraph(document), createPdfContext(document, settings), choice);
}

/** Returns the lines of text among `shapes`, in drawing order. */
export function listTextLines(shapes: readonly Shape[]): string[] {
  return shapes.flatMap((shape) => {
    if (shape.kind === 'group') return listTextLines(shape.shapes);
    return shape.kind === 'text' ? [shape.text] : [];
  });
}

/** Returns the lines of all pages, joined by spaces. */
export function getPdfText({ pages }: PdfDocument) {
  return listTextLines(pages.flat()).join(' ');
}

/** Returns the lines in the HTML of a PDF request, joined by spaces. */
export function getHtmlText(html: string) {
  return [...html.matchAll(/<text [^>]*>([^<]*)<\/text>/g)].map(([, line]) => line).join(' ');
}
