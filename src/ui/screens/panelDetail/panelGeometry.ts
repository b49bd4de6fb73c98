import type { Breaker, Panel } from '../../../domain/model/schemas';
import type { BreakerBounds, HalfRowSpan, PanelSide } from '../../../domain/panelLayout/layout';
import { isTandemHalf } from '../../../domain/panelLayout/vacancies';
import { spacing } from '../../theme/metrics';

/** A label card cannot widen, and at a larger scale common words no longer fit on a line. */
export const MAX_LABEL_FONT_SCALE = 1.15;
export const BUS_BAR_WIDTH = 4;
export const COLUMN_GAP = 8;
export const MODULE_RADIUS = 7;
const ROW_HEIGHT = 54;
const ROW_GAP = 5;
const HALF_ROW_GAP = 2;
const MAIN_AREA_HEIGHT = 66;
const END_PADDING = 12;
const MAX_ENCLOSURE_WIDTH = 520;
const MIN_REGULAR_WINDOW_WIDTH = 360;

/** Sizes in dp. It holds numbers only, so that worklets can capture it. */
export interface PanelGeometry {
  readonly enclosureLeft: number;
  readonly enclosureWidth: number;
  readonly gutterWidth: number;
  readonly columnWidth: number;
  readonly mechanismWidth: number;
  readonly labelFontSize: number;
  readonly rowHeight: number;
  readonly rowCount: number;
  readonly mainAreaHeight: number;
  /** The distances from the enclosure's top and bottom edges to the grid. */
  readonly gridTopInset: number;
  readonly gridBottomInset: number;
}

export interface Rectangle {
  readonly left: number;
  readonly top: number;
  readonly width: number;
  readonly height: number;
}

export function getPanelGeometry(
  panel: Pick<Panel, 'slotCount' | 'isInverted'>,
  windowWidth: number,
  fontScale: number,
): PanelGeometry {
  const isNarrow = windowWidth < MIN_REGULAR_WINDOW_WIDTH;
  const scale = Math.min(Math.max(fontScale, 1), MAX_LABEL_FONT_SCALE);
  const enclosureWidth = Math.min(
    windowWidth - 2 * (isNarrow ? spacing.xs : spacing.md),
    MAX_ENCLOSURE_WIDTH,
  );
  const gutterWidth = isNarrow ? 21 : 24;
  const mainAreaHeight = Math.round(MAIN_AREA_HEIGHT * scale);
  return {
    enclosureLeft: (windowWidth - enclosureWidth) / 2,
    enclosureWidth,
    gutterWidth,
    columnWidth: (enclosureWidth - 2 * gutterWidth - COLUMN_GAP) / 2,
    mechanismWidth: isNarrow ? 42 : 50,
    labelFontSize: isNarrow ? 13 : 14,
    rowHeight: 2 * Math.round((ROW_HEIGHT * scale) / 2),
    rowCount: panel.slotCount / 2,
    mainAreaHeight,
    gridTopInset: panel.isInverted ? END_PADDING : mainAreaHeight,
    gridBottomInset: panel.isInverted ? mainAreaHeight : END_PADDING,
  };
}

export function getColumnLeft(geometry: PanelGeometry, side: PanelSide): number {
  'worklet';
  return geometry.gutterWidth + (side === 'left' ? 0 : geometry.columnWidth + COLUMN_GAP);
}

/** Returns the rectangle of `span` relative to the grid, inset by the gaps between breakers. */
export function getSpanRectangle(geometry: PanelGeometry, side: PanelSide, span: HalfRowSpan): Rectangle {
  const getGap = (halfRowIndex: number): number => (halfRowIndex % 2 === 0 ? ROW_GAP : HALF_ROW_GAP) / 2;
  const endIndex = span.halfRowIndex + span.halfRowCount;
  const top = (span.halfRowIndex * geometry.rowHeight) / 2 + getGap(span.halfRowIndex);
  const bottom = (endIndex * geometry.rowHeight) / 2 - getGap(endIndex);
  return { left: getColumnLeft(geometry, side), top, width: geometry.columnWidth, height: bottom - top };
}

/** A tandem half moves by half rows, and every other breaker by whole rows. */
export function getHalfRowStep(breaker: Pick<Breaker, 'slotPosition'>): 1 | 2 {
  return isTandemHalf(breaker) ? 1 : 2;
}

/** Returns the first half row of the frame that is dragged. The frame of a quad's inner pair is two rows. */
export function getFrameHalfRowIndex(breaker: Pick<Breaker, 'slotPosition'>, bounds: BreakerBounds): number {
  const { halfRowIndex } = bounds.spans[0];
  return halfRowIndex - (halfRowIndex % getHalfRowStep(breaker));
}
