import type { JSX } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { BreakerCell } from '../../../../domain/panelLayout/layout';
import { colors } from '../../../theme/colors';
import { layoutStyles } from '../../../theme/layoutStyles';
import { panelColors, panelShadows } from '../../../theme/panelColors';
import type { BreakerAppearance } from '../breakerAppearance';
import { DragSource } from '../drag/DragSource';
import { getFrameHalfRowIndex, getSpanRectangle, MODULE_RADIUS, type PanelGeometry } from '../panelGeometry';
import { getMoveActionProps, type SlotActions } from '../useSlotActions';
import { BreakerModule } from './BreakerModule';

const TIE_WIDTH = 4;

interface PlacedBreakerProps {
  readonly cell: BreakerCell;
  readonly appearance: BreakerAppearance;
  readonly geometry: PanelGeometry;
  readonly actions: SlotActions;
  readonly isHighlighted: boolean;
}

export function PlacedBreaker({
  cell,
  appearance,
  geometry,
  actions,
  isHighlighted,
}: PlacedBreakerProps): JSX.Element {
  const { breaker, side, spans } = cell;
  return (
    <>
      {spans.map((span, spanIndex) => {
        const rectangle = getSpanRectangle(geometry, side, span);
        return (
          <DragSource
            key={spanIndex}
            breaker={breaker}
            side={side}
            halfRowIndex={getFrameHalfRowIndex(breaker, cell)}
          >
            <Pressable
              role="button"
              aria-label={appearance.spokenLabel}
              aria-hidden={spanIndex > 0}
              testID={span.halfRowCount === 1 ? 'half-slot' : undefined}
              aria-selected={isHighlighted || undefined}
              {...getMoveActionProps(actions, breaker)}
              onPress={() => actions.openBreaker(breaker)}
              style={({ pressed }) => [styles.part, rectangle, pressed && layoutStyles.pressed]}
            >
              <BreakerModule
                appearance={appearance}
                geometry={geometry}
                side={side}
                halfRowCount={span.halfRowCount}
                height={rectangle.height}
              />
              {isHighlighted && <View style={[StyleSheet.absoluteFill, styles.highlight]} />}
            </Pressable>
          </DragSource>
        );
      })}
      {spans.length > 1 && <OuterTie cell={cell} geometry={geometry} />}
    </>
  );
}

/** The bar that joins the two outer handles of a quad, around the inner pair. */
function OuterTie({ cell, geometry }: Pick<PlacedBreakerProps, 'cell' | 'geometry'>): JSX.Element {
  const { halfRowIndex } = cell.spans[0];
  const frame = getSpanRectangle(geometry, cell.side, { halfRowIndex, halfRowCount: 4 });
  const inset = geometry.rowHeight / 6;
  const left = cell.side === 'left' ? frame.left + frame.width - TIE_WIDTH - 2 : frame.left + 2;
  return <View style={[styles.tie, { left, top: frame.top + inset, height: frame.height - 2 * inset }]} />;
}

const styles = StyleSheet.create({
  part: { position: 'absolute' },
  highlight: { margin: -2, borderWidth: 3, borderColor: colors.link, borderRadius: MODULE_RADIUS + 2 },
  tie: {
    position: 'absolute',
    zIndex: 1,
    width: TIE_WIDTH,
    borderRadius: TIE_WIDTH / 2,
    backgroundColor: panelColors.handleEdge,
    boxShadow: panelShadows.handle,
    pointerEvents: 'none',
  },
});
