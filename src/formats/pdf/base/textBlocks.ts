import type { Block } from './pagination';
import { PAPER_COLORS } from './paper';
import { drawLines, drawRule } from './shapes';
import { getLineHeight, wrapText, type StyledText, type TextStyle } from './textLayout';

export const TEXT_STYLES = {
  title: { fontSize: 20, isBold: true },
  heading: { fontSize: 13, isBold: true },
  subtitle: { fontSize: 11 },
  strong: { fontSize: 9, isBold: true },
  body: { fontSize: 9 },
  caption: { fontSize: 8, color: PAPER_COLORS.muted },
  label: { fontSize: 7, isBold: true, color: PAPER_COLORS.muted },
} as const satisfies Record<string, TextStyle>;

export function styleText(text: string, styleName: keyof typeof TEXT_STYLES = 'body'): StyledText {
  return { text, style: TEXT_STYLES[styleName] };
}

export function createSpacer(height: number): Block {
  return { height, shapes: [] };
}

export function keepWithNext(blocks: readonly Block[]): Block[] {
  return blocks.map((block) => ({ ...block, keepsWithNext: true }));
}

/** Returns one block for each line, so that text of any length continues on the next page. */
export function createParagraph({ text, style }: StyledText, width: number): Block[] {
  return wrapText(text, style, width).map((line) => ({
    height: getLineHeight(style),
    shapes: drawLines([line], { x: 0, y: 0 }),
  }));
}

export function createHeading(text: string, width: number): Block[] {
  return keepWithNext([
    createSpacer(18),
    ...createParagraph(styleText(text, 'heading'), width),
    { height: 7, shapes: [drawRule(2, width, PAPER_COLORS.ink, 1)] },
  ]);
}
