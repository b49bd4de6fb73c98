import type { ProjectDocument } from '../../src/domain/model/document';
import { DEFAULT_SETTINGS, type Settings } from '../../src/domain/model/settings';
import type { PdfContext, PdfDocument } from '../../src/formats/pdf/base/pageShell';
import type { Shape } from '../../src/formats/pdf/base/shapes';
import { CURRENT_TIME } from './testContext';

export function createPdfContext({ project }: ProjectDocument, settings: Partial<Settings> = {}): PdfContext {
  return { project, settings: { ...DEFAULT_SETTINGS, ...settings }, createdAt: CURRENT_TIME };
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
