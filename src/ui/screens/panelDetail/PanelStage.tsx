import { useMemo, useRef, type JSX, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedRef, useAnimatedScrollHandler } from 'react-native-reanimated';

import type { Panel } from '../../../domain/model/schemas';
import { getBreakerPosition } from '../../../domain/panelLayout/layout';
import { isUnplaced } from '../../../domain/panelLayout/occupancy';
import { useFeedGraph } from '../../hooks/storeHooks';
import { useAppNavigator } from '../../navigation/routes';
import { radius, spacing } from '../../theme/metrics';
import { panelColors, panelShadows } from '../../theme/panelColors';
import { BreakerTray, TRAY_HEIGHT } from './BreakerTray';
import { DropHighlight, LiftedBreaker } from './drag/DragLayers';
import { DragSessionContext } from './drag/DragSource';
import { useBreakerDrag } from './drag/useBreakerDrag';
import { useEdgeScroll } from './drag/useEdgeScroll';
import { MainBreaker } from './drawing/MainBreaker';
import { SlotGrid } from './drawing/SlotGrid';
import { getPanelGeometry } from './panelGeometry';
import { useSlotActions } from './useSlotActions';

/** How far down the window a highlighted breaker is shown. */
const HIGHLIGHT_WINDOW_FRACTION = 0.3;

interface PanelStageProps {
  readonly panel: Panel;
  readonly highlightedBreakerId: string | undefined;
  /** Scrolls with the enclosure, above it. */
  readonly header: ReactNode;
  readonly emptyTrayContent: ReactNode;
}

/** The scrolling enclosure, the tray, and the drag between them. */
export function PanelStage({
  panel,
  highlightedBreakerId,
  header,
  emptyTrayContent,
}: PanelStageProps): JSX.Element {
  const navigator = useAppNavigator();
  const graph = useFeedGraph();
  const { width, height, fontScale } = useWindowDimensions();
  const geometry = useMemo(() => getPanelGeometry(panel, width, fontScale), [panel, width, fontScale]);
  const actions = useSlotActions(panel);
  const { session, drag } = useBreakerDrag(panel, geometry);
  const { stageOrigin, stageHeight, contentHeight, enclosureTop, trayTop, scrollOffset } = session.values;
  const stageRef = useRef<View>(null);
  const hasRevealedHighlightRef = useRef(false);
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const trackScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  useEdgeScroll(session, scrollRef, drag !== null);

  function measureStage({ nativeEvent }: LayoutChangeEvent): void {
    stageHeight.set(nativeEvent.layout.height);
    stageRef.current?.measure((_x, _y, _width, _height, x, y) => stageOrigin.set({ x, y }));
  }

  function measureEnclosure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    enclosureTop.set(layout.y);
    const breaker = graph.breakersById.get(highlightedBreakerId ?? '');
    const position = breaker && getBreakerPosition(panel, breaker);
    if (!position || hasRevealedHighlightRef.current) return;
    hasRevealedHighlightRef.current = true;
    const breakerTop = layout.y + geometry.gridTopInset + (position.rowNumber - 1) * geometry.rowHeight;
    scrollRef.current?.scrollTo({
      y: Math.max(breakerTop - height * HIGHLIGHT_WINDOW_FRACTION, 0),
      animated: false,
    });
  }

  const mainBreaker = <MainBreaker graph={graph} panel={panel} height={geometry.mainAreaHeight} />;
  const endPadding = panel.isInverted
    ? { paddingTop: geometry.gridTopInset }
    : { paddingBottom: geometry.gridBottomInset };
  return (
    <DragSessionContext value={session}>
      <View ref={stageRef} collapsable={false} onLayout={measureStage} style={styles.stage}>
        <Animated.ScrollView
          ref={scrollRef}
          onScroll={trackScroll}
          scrollEventThrottle={1}
          onContentSizeChange={(_width, measuredHeight) => contentHeight.set(measuredHeight)}
          contentContainerStyle={[styles.content, { paddingHorizontal: geometry.enclosureLeft }]}
        >
          {header}
          <View onLayout={measureEnclosure} style={[styles.enclosure, endPadding]}>
            {!panel.isInverted && mainBreaker}
            <View>
              <SlotGrid
                graph={graph}
                panel={panel}
                geometry={geometry}
                actions={actions}
                highlightedBreakerId={highlightedBreakerId}
              />
              {drag && <DropHighlight panel={panel} session={session} drag={drag} />}
            </View>
            {panel.isInverted && mainBreaker}
          </View>
        </Animated.ScrollView>
        <BreakerTray
          breakers={(graph.breakersByPanelId.get(panel.id) ?? []).filter(isUnplaced)}
          actions={actions}
          drag={drag}
          trayTop={trayTop}
          onAdd={() => navigator.navigate('BreakerEditor', { panelId: panel.id })}
          emptyContent={emptyTrayContent}
        />
        {drag && <LiftedBreaker panel={panel} session={session} drag={drag} />}
      </View>
    </DragSessionContext>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden' },
  content: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: TRAY_HEIGHT + spacing.xl },
  enclosure: {
    borderRadius: radius.card,
    backgroundColor: panelColors.enclosure,
    boxShadow: panelShadows.enclosure,
  },
});
