import * as fc from 'fast-check';

import {
  measureText,
  truncateText,
  wrapText,
  wrapTextWithLimit,
} from '../../../src/formats/pdf/base/textLayout';

const STYLE = { fontSize: 10 };
const PROPERTY_OPTIONS = { seed: 11 };
const anyText = fc.string({ unit: 'grapheme', size: 'medium' });
const anyWidth = fc.integer({ min: 20, max: 300 });

function wrapToStrings(text: string, maxWidth: number) {
  return wrapText(text, STYLE, maxWidth).map((line) => line.text);
}

it('breaks lines between words', () => {
  expect(wrapToStrings('Kitchen counter outlets', 80)).toEqual(['Kitchen counter', 'outlets']);
});

it('keeps typed line breaks and blank lines', () => {
  expect(wrapToStrings('First\r\n\r\nSecond', 200)).toEqual(['First', '', 'Second']);
});

it('replaces a control character with a space', () => {
  expect(wrapToStrings('Hall\u0000light', 200)).toEqual(['Hall light']);
});

it('keeps every visible character, in order', () => {
  const removeSpacing = (text: string) => text.replace(/[\s\p{Cc}]/gu, '');
  fc.assert(
    fc.property(anyText, anyWidth, (text, maxWidth) => {
      expect(removeSpacing(wrapToStrings(text, maxWidth).join(''))).toBe(removeSpacing(text));
    }),
    PROPERTY_OPTIONS,
  );
});

it('never returns a line wider than maxWidth', () => {
  fc.assert(
    fc.property(anyText, anyWidth, (text, maxWidth) =>
      wrapToStrings(text, maxWidth).every((line) => measureText(line, STYLE) <= maxWidth + 1e-6),
    ),
    PROPERTY_OPTIONS,
  );
});

it('marks truncated text with an ellipsis', () => {
  expect(truncateText('Kitchen counter outlets', STYLE, 48).text).toBe('Kitchen…');
});

it('marks the last line when text exceeds the line limit', () => {
  const lines = wrapTextWithLimit({ text: 'Kitchen Kitchen Kitchen', style: STYLE }, 48, 2);

  expect(lines.map(({ text }) => text)).toEqual(['Kitchen', 'Kitchen…']);
});
