import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { selectUnitsLabel } from '../../../app/selectors';
import type { Panel } from '../../../domain/model/schemas';
import { isUnplaced } from '../../../domain/panelLayout/occupancy';
import { listVacancies } from '../../../domain/panelLayout/vacancies';
import { formatPanelFeed, formatPanelSummary } from '../../../formats/text/panelText';
import { formatCount, joinDetails } from '../../../formats/text/quantityText';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PanelThumbnail } from '../../components/PanelThumbnail';
import { ProgressBar } from '../../components/ProgressBar';
import { useAppSelector, useFeedGraph } from '../../hooks/storeHooks';
import { useAppNavigator } from '../../navigation/routes';
import { colors } from '../../theme/colors';
import { layoutStyles } from '../../theme/layoutStyles';
import { spacing } from '../../theme/metrics';
import { getFlaggedBreakerIds } from '../panelDetail/breakerAppearance';

export function PanelCard({ panel }: { readonly panel: Panel }): JSX.Element {
  const navigator = useAppNavigator();
  const graph = useFeedGraph();
  const unitsLabel = useAppSelector(selectUnitsLabel);
  const breakers = graph.breakersByPanelId.get(panel.id) ?? [];
  const emptySlotCount = listVacancies(panel, breakers).filter(
    ({ slotPosition }) => slotPosition === 'full',
  ).length;
  const usedSlotCount = panel.slotCount - emptySlotCount;
  const unplacedCount = breakers.filter(isUnplaced).length;
  const flaggedCount = breakers.filter(({ id }) => getFlaggedBreakerIds(graph).has(id)).length;

  const summaryText = formatPanelSummary(graph, panel, unitsLabel);
  const feed = formatPanelFeed(graph, panel);
  const feedText = feed && `Fed from: ${feed}`;
  const usageText = joinDetails(
    `${usedSlotCount} of ${panel.slotCount} slots used`,
    unplacedCount > 0 && `${unplacedCount} unplaced`,
  );
  const flaggedText = flaggedCount > 0 && `${formatCount(flaggedCount, 'breaker')} worth checking`;

  return (
    <Pressable
      role="button"
      aria-label={[panel.name, summaryText, feedText, usageText, flaggedText].filter(Boolean).join(', ')}
      onPress={() => navigator.navigate('PanelDetail', { panelId: panel.id })}
      style={({ pressed }) => [styles.container, pressed && layoutStyles.pressed]}
    >
      <Card>
        <View style={layoutStyles.row}>
          <PanelThumbnail
            panel={panel}
            breakers={breakers}
            getBreakerColor={({ id }) =>
              graph.circuitsByBreakerId.get(id)?.[0]?.color ?? colors.textSecondary
            }
          />
          <View style={layoutStyles.fill}>
            <AppText variant="heading" numberOfLines={2}>
              {panel.name}
            </AppText>
            <AppText color="textSecondary" numberOfLines={2}>
              {summaryText}
            </AppText>
            {feedText !== null && (
              <AppText variant="caption" numberOfLines={2}>
                {feedText}
              </AppText>
            )}
            {flaggedText && (
              <View style={styles.flagged}>
                <TriangleAlert size={14} color={colors.warning} />
                <AppText variant="caption" color="warning" style={layoutStyles.shrink}>
                  {flaggedText}
                </AppText>
              </View>
            )}
          </View>
          <ChevronRight size={18} color={colors.accent} />
        </View>
        <View style={layoutStyles.wrap}>
          <ProgressBar fraction={usedSlotCount / panel.slotCount} label={usageText} />
          <AppText variant="caption" style={layoutStyles.shrink}>
            {usageText}
          </AppText>
        </View>
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.md },
  flagged: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
