import type { JSX } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { selectUnitsLabel } from '../../../app/selectors';
import type { FeedGraph } from '../../../domain/feedGraph/feedNode';
import type { Panel } from '../../../domain/model/schemas';
import { getPanelLayout, type PanelLayout } from '../../../domain/panelLayout/layout';
import { formatBreakerName, formatBreakerWithPanel } from '../../../formats/text/breakerText';
import { capitalizeText, formatAmps, formatCount, joinDetails } from '../../../formats/text/quantityText';
import { AppText } from '../../components/AppText';
import { useAppSelector } from '../../hooks/storeHooks';
import { layoutStyles } from '../../theme/layoutStyles';
import { radius, SCREEN_PADDING, spacing } from '../../theme/metrics';
import { panelColors } from '../../theme/panelColors';
import { getBreakerAppearance } from '../panelDetail/breakerAppearance';
import { BreakerModule } from '../panelDetail/drawing/BreakerModule';
import { SlotRows } from '../panelDetail/drawing/SlotRows';
import { getPanelGeometry, getSpanRectangle } from '../panelDetail/panelGeometry';

/** Returns the number of rows down to the lowest breaker, and at least one. */
function countUsedRows({ breakerCells }: PanelLayout): number {
  const spans = breakerCells.flatMap((cell) => cell.spans);
  return Math.max(1, ...spans.map((span) => Math.ceil((span.halfRowIndex + span.halfRowCount) / 2)));
}

/** A read-only drawing of `panel`, without the empty rows at its bottom. */
export function PanelPreview({
  graph,
  panel,
}: {
  readonly graph: FeedGraph;
  readonly panel: Panel;
}): JSX.Element {
  const { width, fontScale } = useWindowDimensions();
  const unitsLabel = useAppSelector(selectUnitsLabel);
  const breakers = graph.breakersByPanelId.get(panel.id) ?? [];
  const layout = getPanelLayout(panel, breakers);
  const fullGeometry = getPanelGeometry(panel, width, fontScale);
  const inset = Math.max(SCREEN_PADDING - fullGeometry.enclosureLeft, 0);
  const geometry = {
    ...fullGeometry,
    enclosureWidth: fullGeometry.enclosureWidth - 2 * inset,
    columnWidth: fullGeometry.columnWidth - inset,
    rowCount: countUsedRows(layout),
  };
  const hiddenRowCount = layout.rowCount - geometry.rowCount;
  const feeder = graph.breakersById.get(panel.fedFromBreakerId ?? '');
  const captions = [
    joinDetails(
      formatCount(panel.slotCount, 'slot'),
      hiddenRowCount > 0 && `${formatCount(hiddenRowCount, 'more empty row')} below`,
    ),
    ...(feeder ? [`Fed from ${formatBreakerWithPanel(graph, feeder)}`] : []),
    ...breakers
      .filter(({ slot }) => slot === null)
      .map((breaker) =>
        joinDetails(capitalizeText(formatBreakerName(graph, breaker)), formatAmps(breaker.amps, unitsLabel)),
      ),
  ];
  return (
    <View style={[styles.enclosure, { width: geometry.enclosureWidth }]}>
      <View>
        <SlotRows panel={panel} geometry={geometry} />
        {layout.breakerCells.flatMap(({ breaker, side, spans }) => {
          const appearance = getBreakerAppearance(graph, breaker);
          return spans.map((span, spanIndex) => {
            const rectangle = getSpanRectangle(geometry, side, span);
            return (
              <View
                key={`${breaker.id}:${spanIndex}`}
                accessible
                role="img"
                aria-label={appearance.spokenLabel}
                aria-hidden={spanIndex > 0}
                style={[styles.breaker, rectangle]}
              >
                <BreakerModule
                  appearance={appearance}
                  geometry={geometry}
                  side={side}
                  halfRowCount={span.halfRowCount}
                  height={rectangle.height}
                />
              </View>
            );
          });
        })}
      </View>
      <AppText variant="caption" color="text" style={[layoutStyles.centeredText, styles.captions]}>
        {captions.join('\n')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  enclosure: {
    alignSelf: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: panelColors.enclosure,
  },
  breaker: { position: 'absolute' },
  captions: { paddingHorizontal: spacing.md },
});
