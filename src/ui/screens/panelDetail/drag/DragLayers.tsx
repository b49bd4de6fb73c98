import type { JSX } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Breaker, Panel } from '../../../../domain/model/schemas';
import { getBreakerBounds } from '../../../../domain/panelLayout/layout';
import type { SlotPlacement } from '../../../../domain/panelLayout/vacancies';
import { useFeedGraph } from '../../../hooks/storeHooks';
import { colors } from '../../../theme/colors';
import { panelColors, panelShadows } from '../../../theme/panelColors';
import { getBreakerAppearance } from '../breakerAppearance';
import { BreakerModule } from '../drawing/BreakerModule';
import { getFrameHalfRowIndex, getSpanRectangle, MODULE_RADIUS, type PanelGeometry } from '../panelGeometry';
import type { DragSession } from './dragWorklets';
import type { DragState } from './useBreakerDrag';

const LIFT_ROTATION_DEGREES = -2.5;
const LIFT_SCALE = 0.03;
/** Keeps an edge of the highlighted target visible beside the lifted breaker. */
const LIFT_OFFSET = 8;

interface DragLayerProps {
  readonly panel: Panel;
  readonly session: DragSession;
  readonly drag: DragState;
}

interface PlacementOutlineProps {
  readonly panel: Panel;
  readonly geometry: PanelGeometry;
  readonly spec: Pick<Breaker, 'poles'> & SlotPlacement;
  readonly style: StyleProp<ViewStyle>;
}

function PlacementOutline({ panel, geometry, spec, style }: PlacementOutlineProps): JSX.Element[] {
  const { side, spans } = getBreakerBounds(panel, spec, spec.slot);
  return spans.map((span) => (
    <View key={span.halfRowIndex} style={[styles.outline, getSpanRectangle(geometry, side, span), style]} />
  ));
}

/** Lies over the grid. It covers the slots that the breaker has left and highlights its target. */
export function DropHighlight({ panel, session: { geometry }, drag }: DragLayerProps): JSX.Element {
  const { breaker, candidate } = drag;
  return (
    <View style={[StyleSheet.absoluteFill, styles.highlightLayer]}>
      {breaker.slot !== null && (
        <PlacementOutline
          panel={panel}
          geometry={geometry}
          spec={{ ...breaker, slot: breaker.slot }}
          style={styles.source}
        />
      )}
      {candidate && (
        <PlacementOutline
          panel={panel}
          geometry={geometry}
          spec={{ poles: breaker.poles, ...candidate.placement }}
          style={candidate.isValid ? styles.validTarget : styles.invalidTarget}
        />
      )}
    </View>
  );
}

/** The breaker under the finger. It is drawn after the tray, which would otherwise cover it. */
export function LiftedBreaker({ panel, session: { values, geometry }, drag }: DragLayerProps): JSX.Element {
  const { breaker, candidate } = drag;
  const appearance = getBreakerAppearance(useFeedGraph(), breaker);
  const { slot, slotPosition } = candidate?.placement ?? breaker;
  const bounds = getBreakerBounds(panel, { poles: breaker.poles, slotPosition }, slot ?? 1);
  const frameTop = (getFrameHalfRowIndex(breaker, bounds) * geometry.rowHeight) / 2;
  const { frameX, frameY, scrollOffset, liftProgress } = values;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: frameX.get() + LIFT_OFFSET * liftProgress.get() },
      { translateY: frameY.get() - scrollOffset.get() - LIFT_OFFSET * liftProgress.get() },
      { rotate: `${LIFT_ROTATION_DEGREES * liftProgress.get()}deg` },
      { scale: 1 + LIFT_SCALE * liftProgress.get() },
    ],
  }));
  const frameSize = { width: geometry.columnWidth, height: breaker.poles * geometry.rowHeight };

  return (
    <Animated.View testID="lifted-breaker" aria-hidden style={[styles.frame, frameSize, animatedStyle]}>
      {bounds.spans.map((span, spanIndex) => {
        const { top, width, height } = getSpanRectangle(geometry, bounds.side, span);
        return (
          <View key={spanIndex} style={[styles.liftedPart, { top: top - frameTop, width }]}>
            <BreakerModule
              appearance={appearance}
              geometry={geometry}
              side={bounds.side}
              halfRowCount={span.halfRowCount}
              height={height}
            />
            {candidate && (
              <View
                style={[styles.ring, { borderColor: candidate.isValid ? colors.success : colors.danger }]}
              />
            )}
          </View>
        );
      })}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  highlightLayer: { overflow: 'hidden', pointerEvents: 'none' },
  outline: { position: 'absolute', borderWidth: 2, borderRadius: MODULE_RADIUS },
  source: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    backgroundColor: panelColors.well,
  },
  validTarget: { borderColor: colors.success, backgroundColor: panelColors.validTarget },
  invalidTarget: {
    borderStyle: 'dashed',
    borderColor: colors.dangerText,
    backgroundColor: panelColors.invalidTarget,
  },
  /** Repeats the target's color, because the breaker covers most of the target. */
  ring: {
    position: 'absolute',
    top: -2,
    right: -2,
    bottom: -2,
    left: -2,
    borderWidth: 3,
    borderRadius: MODULE_RADIUS + 2,
  },
  frame: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  liftedPart: { position: 'absolute', borderRadius: MODULE_RADIUS, boxShadow: panelShadows.lifted },
});
