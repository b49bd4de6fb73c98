import { PAPER_SIZES } from '../../../src/formats/pdf/base/paper';
import { createPdfRequest } from '../../../src/formats/pdf/base/pdfRequest';
import { drawLines, type Shape } from '../../../src/formats/pdf/base/shapes';
import { styleText } from '../../../src/formats/pdf/base/textBlocks';

const BOUNDS = { x: 0, y: 0, width: 10, height: 10 };

function renderHtml(shapes: Shape[], title = 'Map') {
  return createPdfRequest({ title, fileName: 'Map.pdf', pageSize: PAPER_SIZES.letter, pages: [shapes] }).html;
}

it('escapes markup in text', () => {
  const html = renderHtml(drawLines([styleText(`<b>"Tom's" & co</b>`)], BOUNDS));

  expect(html).toContain('>&#60;b&#62;&#34;Tom&#39;s&#34; &#38; co&#60;/b&#62;</text>');
});

it('escapes markup in the title', () => {
  expect(renderHtml([], '</title><script>')).toContain('<title>&#60;/title&#62;&#60;script&#62;</title>');
});

it('keeps a hex color', () => {
  expect(renderHtml([{ kind: 'rect', ...BOUNDS, fill: '#E3B341' }])).toContain('fill="#E3B341"');
});

it('replaces a color that is not a hex color', () => {
  expect(renderHtml([{ kind: 'rect', ...BOUNDS, fill: 'url(#pattern)' }])).toContain('fill="#111111"');
});

it('forbids scripts and every external resource', () => {
  expect(renderHtml([])).toContain(
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">`,
  );
});
