import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { groupByKey } from '../../../../domain/collections';
import type { Panel } from '../../../../domain/model/schemas';
import { getPanelLayout, type SlotCell } from '../../../../domain/panelLayout/layout';
import { panelColors } from '../../../theme/panelColors';
import { fonts } from '../../../theme/typography';
import { BUS_BAR_WIDTH, getSpanRectangle, MODULE_RADIUS, type PanelGeometry } from '../panelGeometry';

const STAB_WIDTH = 12;
const STAB_HEIGHT = 5;
const NUMBER_FONT_SIZE = 13;

interface SlotWellProps {
  readonly cell: SlotCell;
  readonly geometry: PanelGeometry;
}

/** An empty slot: the recess, the stabs onto which a breaker clips, and the printed number. */
function SlotWell({ cell: { side, printedNumber }, geometry }: SlotWellProps): JSX.Element {
  const { left, top, width, height } = getSpanRectangle(geometry, side, { halfRowIndex: 0, halfRowCount: 2 });
  const centerY = geometry.rowHeight / 2;
  const isLeft = side === 'left';
  return (
    <G>
      <Rect x={left} y={top} width={width} height={height} rx={MODULE_RADIUS} fill={panelColors.wellEdge} />
      <Rect
        x={left}
        y={top + 2}
        width={width}
        height={height - 2}
        rx={MODULE_RADIUS}
        fill={panelColors.well}
      />
      {[0.3, 0.7].map((heightFraction) => (
        <Rect
          key={heightFraction}
          x={isLeft ? left + width - STAB_WIDTH : left}
          y={heightFraction * geometry.rowHeight - STAB_HEIGHT / 2}
          width={STAB_WIDTH}
          height={STAB_HEIGHT}
          rx={1.5}
          fill={panelColors.busStab}
        />
      ))}
      <Path
        d={`M${left + width / 2 - 5} ${centerY}h10m-5 -5v10`}
        stroke={panelColors.wellIcon}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <SvgText
        x={isLeft ? geometry.gutterWidth / 2 : geometry.enclosureWidth - geometry.gutterWidth / 2}
        y={centerY + NUMBER_FONT_SIZE * 0.35}
        textAnchor="middle"
        fontFamily={fonts.semiBold}
        fontSize={NUMBER_FONT_SIZE}
        fill={panelColors.slotNumber}
      >
        {printedNumber}
      </SvgText>
    </G>
  );
}

interface SlotRowsProps {
  readonly panel: Panel;
  readonly geometry: PanelGeometry;
}

/**
 * The empty grid. Each row is its own drawing, because Android renders an SVG into one bitmap and
 * 42 rows would exceed the maximum texture size.
 */
export const SlotRows = memo(function SlotRows({ panel, geometry }: SlotRowsProps): JSX.Element {
  const { enclosureWidth, rowHeight, rowCount } = geometry;
  const cellsByRowIndex = groupByKey(getPanelLayout(panel, []).slotCells, (cell) => cell.rowIndex);
  const busLeft = (enclosureWidth - BUS_BAR_WIDTH) / 2;
  return (
    <View aria-hidden style={styles.rows}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Svg key={rowIndex} width={enclosureWidth} height={rowHeight}>
          <Rect x={busLeft} width={BUS_BAR_WIDTH} height={rowHeight} fill={panelColors.busBar} />
          <Rect x={busLeft} width={1} height={rowHeight} fill={panelColors.busBarShine} />
          {cellsByRowIndex.get(rowIndex)?.map((cell) => (
            <SlotWell key={cell.slot} cell={cell} geometry={geometry} />
          ))}
        </Svg>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  rows: { pointerEvents: 'none' },
});
