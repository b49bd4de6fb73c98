import { circuitSchema } from '../../../domain/model/schemas';
import { buildHtml, type Html } from './html';
import type { PdfDocument } from './pageShell';
import { PAPER_COLORS, type Size } from './paper';
import { HAIRLINE_WIDTH, type Paint, type Shape } from './shapes';

export interface PdfRequest {
  readonly html: string;
  readonly fileName: string;
  /** In PostScript points. */
  readonly pageSize: Size;
}

/** A page element as tall as the paper can round up and add a blank page. */
const PAGE_HEIGHT_TOLERANCE = 6;
const CONSTANT_COLORS = new Set<string>(Object.values(PAPER_COLORS));

function sanitizeColor(color: string): string {
  const isValid = CONSTANT_COLORS.has(color) || circuitSchema.shape.color.safeParse(color).success;
  return isValid ? color : PAPER_COLORS.ink;
}

function renderPaint({ fill, stroke, strokeWidth = HAIRLINE_WIDTH }: Paint): Html {
  const fillValue = fill ? sanitizeColor(fill) : 'none';
  const strokeValue = stroke ? sanitizeColor(stroke) : 'none';
  return buildHtml`fill="${fillValue}" stroke="${strokeValue}" stroke-width="${strokeWidth}"`;
}

function renderShape(shape: Shape): Html {
  switch (shape.kind) {
    case 'text': {
      const { fontSize, isBold, color = PAPER_COLORS.ink } = shape.style;
      const font = buildHtml`font-size="${fontSize}" font-weight="${isBold ? 'bold' : 'normal'}"`;
      return buildHtml`<text x="${shape.x}" y="${shape.y}" ${font} text-anchor="${shape.anchor}" fill="${sanitizeColor(color)}">${shape.text}</text>`;
    }
    case 'rect':
      return buildHtml`<rect x="${shape.x}" y="${shape.y}" width="${shape.width}" height="${shape.height}" rx="${shape.radius ?? 0}" ${renderPaint(shape)}/>`;
    case 'line':
      return buildHtml`<line x1="${shape.start.x}" y1="${shape.start.y}" x2="${shape.end.x}" y2="${shape.end.y}" ${renderPaint(shape)}/>`;
    case 'group':
      return buildHtml`<g transform="translate(${shape.x} ${shape.y})">${shape.shapes.map(renderShape)}</g>`;
  }
}

/**
 * Each page element is exactly as wide as the paper and includes its own margins. Android's WebView prints
 * CSS points at their true size. WebKit would print them 6.7% larger, but shrinks a document that is wider
 * than the paper until it fits, which gives the true size too.
 */
export function createPdfRequest({ title, fileName, pageSize, pages }: PdfDocument): PdfRequest {
  const { width } = pageSize;
  const height = pageSize.height - PAGE_HEIGHT_TOLERANCE;
  const { markup } = buildHtml`<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${title}</title>
<style>
@page { size: ${width}pt ${pageSize.height}pt; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { margin: 0; width: ${width}pt; font-family: Helvetica, Arial, sans-serif; }
section + section { page-break-before: always; }
svg { display: block; width: ${width}pt; height: ${height}pt; text-rendering: geometricPrecision; }
</style>
</head>
<body>
${pages.map((shapes) => buildHtml`<section><svg viewBox="0 0 ${width} ${height}">${shapes.map(renderShape)}</svg></section>\n`)}
</body>
</html>`;
  return { html: markup, fileName, pageSize };
}
