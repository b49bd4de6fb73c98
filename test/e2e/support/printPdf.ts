import { execFileSync } from 'node:child_process';
import type { Browser } from 'playwright-core';

import { PAGE_MARGIN } from '../../../src/formats/pdf/base/paper';
import type { PdfRequest } from '../../../src/formats/pdf/base/pdfRequest';

export interface PrintedPdf {
  readonly bytes: Buffer;
  /** The text of each page in drawing order, with each run of whitespace collapsed to one space. */
  readonly pageTexts: string[];
  readonly text: string;
  /** Text that leaves the margins or overlaps other text. Empty for a correct layout. */
  readonly layoutErrors: string[];
}

/** Runs in the browser. Lengths are in points. */
function findLayoutErrors({ margin, pageWidth }: { margin: number; pageWidth: number }) {
  const tolerance = 3;
  return [...document.querySelectorAll('svg')].flatMap((svg, pageIndex) => {
    const page = svg.getBoundingClientRect();
    const scale = pageWidth / page.width;
    const boxes = [...svg.querySelectorAll('text')]
      .filter((element) => element.textContent)
      .map((element) => ({ text: element.textContent, rect: element.getBoundingClientRect() }));
    return boxes.flatMap(({ text, rect }, index) => {
      const insets = [rect.left - page.left, page.right - rect.right, rect.top - page.top];
      const isOutside =
        Math.min(...insets) * scale < margin - tolerance || (page.bottom - rect.bottom) * scale < margin / 2;
      const overlapped = boxes.slice(index + 1).find(({ rect: other }) => {
        const overlapWidth = Math.min(rect.right, other.right) - Math.max(rect.left, other.left);
        const overlapHeight = Math.min(rect.bottom, other.bottom) - Math.max(rect.top, other.top);
        return overlapWidth > 0 && overlapHeight * scale > tolerance;
      });
      if (isOutside) return [`page ${pageIndex + 1}: "${text}" leaves the margins`];
      return overlapped ? [`page ${pageIndex + 1}: "${text}" overlaps "${overlapped.text}"`] : [];
    });
  });
}

/** Prints `request` with Chromium and reads the PDF back with poppler's pdftotext. */
export async function printPdf(browser: Browser, { html, pageSize }: PdfRequest): Promise<PrintedPdf> {
  const page = await browser.newPage();
  try {
    await page.setContent(html);
    const layoutErrors = await page.evaluate(findLayoutErrors, {
      margin: PAGE_MARGIN,
      pageWidth: pageSize.width,
    });
    const bytes = await page.pdf({ preferCSSPageSize: true });
    const output = execFileSync('pdftotext', ['-raw', '-', '-'], { input: bytes, maxBuffer: Infinity });
    // pdftotext ends every page with a form feed.
    const pageTexts = output
      .toString()
      .split('\f')
      .slice(0, -1)
      .map((pageText) => pageText.replace(/\s+/g, ' ').trim());
    return { bytes, pageTexts, text: pageTexts.join(' '), layoutErrors };
  } finally {
    await page.close();
  }
}
