import type { Breaker } from '../../../domain/model/schemas';
import { PAPER_COLORS } from '../base/paper';
import { measureText, wrapTextWithLimit, type StyledText } from '../base/textLayout';

export interface BreakerText {
  readonly label: string;
  readonly detail: string;
}

export interface CellText {
  readonly labelLines: readonly StyledText[];
  readonly detailLines: readonly StyledText[];
  /** Replaces `detailLines` in a half-size breaker whose detail fits beside its label. */
  readonly inlineDetail?: StyledText;
}

/** Bounds a row's height. A typed label never needs this many lines. */
export const MAX_CELL_LINE_COUNT = 8;
/** The default minimum font size of Android's WebView. */
const MIN_FONT_SIZE = 6;
const INLINE_GAP = 6;

export function layOutCellText(
  breaker: Breaker,
  text: BreakerText,
  fontSize: number,
  width: number,
): CellText {
  const label = { text: text.label, style: { fontSize, isBold: true } };
  const detail = {
    text: text.detail,
    style: { fontSize: Math.max(MIN_FONT_SIZE, fontSize - 1.5), color: PAPER_COLORS.muted },
  };
  const labelLines = wrapTextWithLimit(label, width, MAX_CELL_LINE_COUNT);
  const detailLines = wrapTextWithLimit(detail, width, MAX_CELL_LINE_COUNT);
  const fitsInline =
    breaker.slotPosition !== 'full' &&
    labelLines.length === 1 &&
    detailLines.length === 1 &&
    measureText(label.text, label.style) + INLINE_GAP + measureText(detail.text, detail.style) <= width;
  return fitsInline
    ? { labelLines, detailLines: [], inlineDetail: detailLines[0] }
    : { labelLines, detailLines };
}
