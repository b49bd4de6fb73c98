export interface TextStyle {
  readonly fontSize: number;
  readonly isBold?: boolean;
  readonly color?: string;
}

export interface StyledText {
  readonly text: string;
  readonly style: TextStyle;
}

const LINE_HEIGHT_RATIO = 1.25;
const ELLIPSIS = '…';
/** Matches a control character, which includes a line break, and a run of spaces. */
const IRREGULAR_SPACING = /\p{Cc}|\s\s/u;
/** Android substitutes Roboto for Helvetica, and some of its glyphs are wider. */
const FONT_WIDTH_TOLERANCE = 1.05;

// Advance widths of Helvetica for the code points 32 to 126, in thousandths of an em.
const FIRST_TABLE_CODE_POINT = 32;
const REGULAR_WIDTHS = [
  278, 278, 355, 556, 556, 889, 667, 191, 333, 333, 389, 584, 278, 333, 278, 278, 556, 556, 556, 556, 556,
  556, 556, 556, 556, 556, 278, 278, 584, 584, 584, 556, 1015, 667, 667, 722, 722, 667, 611, 778, 722, 278,
  500, 667, 556, 833, 722, 778, 667, 778, 722, 667, 611, 722, 667, 944, 667, 667, 611, 278, 278, 278, 469,
  556, 333, 556, 556, 500, 556, 556, 278, 556, 556, 222, 222, 500, 222, 833, 556, 556, 556, 556, 333, 500,
  278, 556, 500, 722, 500, 500, 500, 334, 260, 334, 584,
];
const BOLD_WIDTHS = [
  278, 333, 474, 556, 556, 889, 722, 238, 333, 333, 389, 584, 278, 333, 278, 278, 556, 556, 556, 556, 556,
  556, 556, 556, 556, 556, 333, 333, 584, 584, 584, 611, 975, 722, 722, 722, 722, 667, 611, 778, 722, 278,
  556, 722, 611, 833, 722, 778, 667, 778, 722, 667, 611, 722, 667, 944, 667, 667, 611, 333, 278, 333, 584,
  556, 333, 556, 611, 556, 611, 556, 333, 611, 611, 278, 278, 556, 278, 889, 611, 611, 611, 611, 389, 556,
  333, 611, 556, 778, 556, 556, 500, 389, 280, 389, 584,
];

/** Returns an upper bound for a character outside the width tables. */
function estimateCharacterWidth(character: string): number {
  if (/[\p{Mn}\p{Cf}]/u.test(character)) return 0;
  if (/[·‘’“”]/.test(character)) return 500;
  // A character outside the Basic Multilingual Plane is usually an emoji.
  return character.length > 1 || /\p{So}/u.test(character) ? 1300 : 1000;
}

export function measureText(text: string, { fontSize, isBold }: TextStyle): number {
  const widths = isBold ? BOLD_WIDTHS : REGULAR_WIDTHS;
  let totalWidth = 0;
  for (const character of text) {
    totalWidth +=
      widths[character.charCodeAt(0) - FIRST_TABLE_CODE_POINT] ?? estimateCharacterWidth(character);
  }
  return (totalWidth / 1000) * fontSize * FONT_WIDTH_TOLERANCE;
}

export function getLineHeight({ fontSize }: TextStyle): number {
  return fontSize * LINE_HEIGHT_RATIO;
}

export function measureLines(lines: readonly StyledText[]): number {
  return lines.reduce((height, { style }) => height + getLineHeight(style), 0);
}

/** Joins `tokens` with `separator` into lines of at most `maxWidth`. A wider token is split by character. */
function fillLines(
  tokens: readonly string[],
  separator: string,
  style: TextStyle,
  maxWidth: number,
): string[] {
  const separatorWidth = measureText(separator, style);
  const lines: string[] = [];
  let remainingWidth = -Infinity;
  for (const token of tokens) {
    const tokenWidth = measureText(token, style);
    if (separatorWidth + tokenWidth <= remainingWidth) {
      lines[lines.length - 1] += separator + token;
      remainingWidth -= separatorWidth + tokenWidth;
      continue;
    }
    const needsSplit = tokenWidth > maxWidth && separator !== '';
    for (const part of needsSplit ? fillLines([...token], '', style, maxWidth) : [token]) {
      lines.push(part);
      remainingWidth = maxWidth - measureText(part, style);
    }
  }
  return lines;
}

function splitWords(text: string): string[] {
  return text.split(/[\s\p{Cc}]+/u).filter(Boolean);
}

/** Breaks `text` into lines of at most `maxWidth`. Line breaks are kept, and blank text gives no lines. */
export function wrapText(text: string, style: TextStyle, maxWidth: number): StyledText[] {
  const trimmedText = text.trim();
  if (trimmedText === '') return [];
  if (!IRREGULAR_SPACING.test(trimmedText) && measureText(trimmedText, style) <= maxWidth) {
    return [{ text: trimmedText, style }];
  }
  return trimmedText
    .split(/\r\n?|\n/)
    .flatMap((paragraph) => {
      const words = splitWords(paragraph);
      return words.length === 0 ? [''] : fillLines(words, ' ', style, maxWidth);
    })
    .map((line) => ({ text: line, style }));
}

/** Returns one line, with an ellipsis if needed. Use it only for text that is printed in full elsewhere. */
export function truncateText(text: string, style: TextStyle, maxWidth: number): StyledText {
  const line = splitWords(text).join(' ');
  if (measureText(line, style) <= maxWidth) return { text: line, style };
  const [prefix = ''] = fillLines([...line], '', style, maxWidth - measureText(ELLIPSIS, style));
  return { text: prefix.trimEnd() + ELLIPSIS, style };
}

/** Like `wrapText`, but ends with an ellipsis after `maxLineCount` lines. For a space that cannot continue. */
export function wrapTextWithLimit(
  { text, style }: StyledText,
  maxWidth: number,
  maxLineCount: number,
): StyledText[] {
  const lines = wrapText(text, style, maxWidth);
  if (lines.length <= maxLineCount) return lines;
  const remainingText = lines.slice(maxLineCount - 1).map((line) => line.text);
  return [...lines.slice(0, maxLineCount - 1), truncateText(remainingText.join(' '), style, maxWidth)];
}
