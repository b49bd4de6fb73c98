import type { HalfRowSpan } from '../../../domain/panelLayout/layout';

export interface SpanRequirement extends HalfRowSpan {
  readonly minHeight: number;
}

const MAX_STRETCHED_HALF_ROW_HEIGHT = 16;
const STRETCH_STEP = 0.25;

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/**
 * Returns the top of each half row, followed by the bottom of the last. Every span gets its `minHeight`,
 * and the shortest half rows then grow evenly for as long as the total stays within `targetHeight`.
 */
export function getHalfRowOffsets(
  spans: readonly SpanRequirement[],
  halfRowCount: number,
  targetHeight: number,
): number[] {
  const minHeights = Array<number>(halfRowCount).fill(0);
  for (const span of spans) {
    for (let index = span.halfRowIndex; index < span.halfRowIndex + span.halfRowCount; index += 1) {
      minHeights[index] = Math.max(minHeights[index] ?? 0, span.minHeight / span.halfRowCount);
    }
  }
  const stretchTo = (lowerBound: number): number[] =>
    minHeights.map((height) => Math.max(height, lowerBound));
  let lowerBound = MAX_STRETCHED_HALF_ROW_HEIGHT;
  while (lowerBound > 0 && sumValues(stretchTo(lowerBound)) > targetHeight) lowerBound -= STRETCH_STEP;

  let offset = 0;
  return [0, ...stretchTo(lowerBound).map((height) => (offset += height))];
}
