import type { JSX } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { groupByKey } from '../../domain/collections';
import type { Breaker, Panel } from '../../domain/model/schemas';
import { getPanelLayout, type PanelSide } from '../../domain/panelLayout/layout';
import { colors } from '../theme/colors';
import { radius } from '../theme/metrics';

const WIDTH = 58;
const PADDING = 7;
const COLUMN_GAP = 4;
const CORNER_STROKE_WIDTH = 2;
const BAR_WIDTH = (WIDTH - 2 * PADDING - COLUMN_GAP) / 2;

export interface ThumbnailBar {
  readonly side: PanelSide;
  /** In rows; a half-size breaker has a fractional value. */
  readonly rowOffset: number;
  readonly rowSpan: number;
  readonly color: string;
}

interface ThumbnailDrawingProps {
  readonly bars: readonly ThumbnailBar[];
  readonly rowCount: number;
  readonly height: number;
}

export function ThumbnailDrawing({ bars, rowCount, height }: ThumbnailDrawingProps): JSX.Element {
  const rowHeight = (height - 2 * PADDING) / rowCount;
  const rowGap = Math.min(rowHeight * 0.28, 3);

  function getBarPath({ side, rowOffset, rowSpan }: ThumbnailBar): string {
    const left = (side === 'left' ? PADDING : PADDING + BAR_WIDTH + COLUMN_GAP) + CORNER_STROKE_WIDTH / 2;
    const top = PADDING + rowOffset * rowHeight + (rowGap + CORNER_STROKE_WIDTH) / 2;
    const innerWidth = BAR_WIDTH - CORNER_STROKE_WIDTH;
    const innerHeight = Math.max(rowSpan * rowHeight - rowGap - CORNER_STROKE_WIDTH, 0);
    return `M${left} ${top}h${innerWidth}v${innerHeight}h${-innerWidth}z`;
  }

  return (
    <Svg width={WIDTH} height={height} aria-hidden>
      <Rect width={WIDTH} height={height} rx={radius.control} fill={colors.surfaceEdge} />
      {[...groupByKey(bars, (bar) => bar.color)].map(([color, colorBars]) => (
        // One path for each color draws much faster than one shape for each bar. The stroke rounds the corners.
        <Path
          key={color}
          d={colorBars.map(getBarPath).join('')}
          fill={color}
          stroke={color}
          strokeWidth={CORNER_STROKE_WIDTH}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}

interface PanelThumbnailProps {
  readonly panel: Panel;
  readonly breakers: readonly Breaker[];
  /** Returns undefined for a breaker that is not highlighted. */
  readonly getBreakerColor: (breaker: Breaker) => string | undefined;
}

/** A miniature of the whole panel, as the user sees it on the wall. */
export function PanelThumbnail({ panel, breakers, getBreakerColor }: PanelThumbnailProps): JSX.Element {
  const { rowCount, slotCells, breakerCells } = getPanelLayout(panel, breakers);
  const slotBars = slotCells.map(({ side, rowIndex }) => ({
    side,
    rowOffset: rowIndex,
    rowSpan: 1,
    color: colors.track,
  }));
  const breakerBars = breakerCells.flatMap(({ breaker, side, spans }) => {
    const color = getBreakerColor(breaker);
    return color
      ? spans.map((span) => ({
          side,
          rowOffset: span.halfRowIndex / 2,
          rowSpan: span.halfRowCount / 2,
          color,
        }))
      : [];
  });
  const height = 2 * PADDING + Math.min(rowCount * 10, Math.max(76, rowCount * 3));
  return <ThumbnailDrawing bars={[...slotBars, ...breakerBars]} rowCount={rowCount} height={height} />;
}
