import { PAPER_COLORS, type Size } from './paper';
import { getLineHeight, measureLines, type StyledText } from './textLayout';

// A page is a list of positioned shapes. The PDF and the on-screen preview both draw that list, so no
// browser engine decides where a line or a page breaks.

export interface Point {
  readonly x: number;
  readonly y: number;
}

export type Bounds = Point & Size;
export type TextAnchor = 'start' | 'middle' | 'end';

export interface Paint {
  readonly fill?: string;
  readonly stroke?: string;
  readonly strokeWidth?: number;
}

export type Shape =
  /** `y` is the baseline. */
  | ({ readonly kind: 'text'; readonly anchor: TextAnchor } & Point & StyledText)
  | ({ readonly kind: 'rect'; readonly radius?: number } & Bounds & Paint)
  | ({ readonly kind: 'line'; readonly start: Point; readonly end: Point } & Omit<Paint, 'fill'>)
  | ({ readonly kind: 'group'; readonly shapes: readonly Shape[] } & Point);

/** Shapes whose origin is their top left corner. */
export interface Drawing {
  readonly height: number;
  readonly shapes: readonly Shape[];
}

export const HAIRLINE_WIDTH = 0.5;
/** The distance from the middle of a line to its baseline, in ems. */
const BASELINE_OFFSET = 0.35;

/** Draws `lines` below each other. `y` is the top of the first line. */
export function drawLines(
  lines: readonly StyledText[],
  { x, y }: Point,
  anchor: TextAnchor = 'start',
): Shape[] {
  let top = y;
  return lines.map(({ text, style }) => {
    const lineHeight = getLineHeight(style);
    const baseline = top + lineHeight / 2 + style.fontSize * BASELINE_OFFSET;
    top += lineHeight;
    return { kind: 'text', x, y: baseline, text, style, anchor };
  });
}

/** Draws `lines` at the middle height of `bounds`. */
export function drawCenteredLines(
  lines: readonly StyledText[],
  bounds: Bounds,
  anchor: TextAnchor = 'middle',
): Shape[] {
  const x = bounds.x + bounds.width * { start: 0, middle: 0.5, end: 1 }[anchor];
  return drawLines(lines, { x, y: bounds.y + (bounds.height - measureLines(lines)) / 2 }, anchor);
}

export function drawRule(
  y: number,
  width: number,
  stroke: string = PAPER_COLORS.rule,
  strokeWidth = HAIRLINE_WIDTH,
): Shape {
  return { kind: 'line', start: { x: 0, y }, end: { x: width, y }, stroke, strokeWidth };
}

export function translateShapes(shapes: readonly Shape[], { x, y }: Point): Shape {
  return { kind: 'group', x, y, shapes };
}

export function stackDrawings(drawings: readonly Drawing[]): Drawing {
  let height = 0;
  const shapes = drawings.map((drawing) => {
    const group = translateShapes(drawing.shapes, { x: 0, y: height });
    height += drawing.height;
    return group;
  });
  return { height, shapes };
}
