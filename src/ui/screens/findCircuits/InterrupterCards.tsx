import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { groupByKey } from '../../../domain/collections';
import type { FeedGraph } from '../../../domain/feedGraph/feedNode';
import type { Breaker, Panel } from '../../../domain/model/schemas';
import { getBreakerPosition } from '../../../domain/panelLayout/layout';
import { sortBreakers } from '../../../domain/panelLayout/numbering';
import {
  findBreakerNumber,
  formatBreakerName,
  formatBreakerPosition,
} from '../../../formats/text/breakerText';
import { formatInterrupterName } from '../../../formats/text/circuitTestText';
import { describeEntity } from '../../../formats/text/entityText';
import { capitalizeText, joinDetails } from '../../../formats/text/quantityText';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DEVICE_ICONS } from '../../components/icons';
import { PanelThumbnail } from '../../components/PanelThumbnail';
import { useFeedGraph } from '../../hooks/storeHooks';
import { colors, type ColorName } from '../../theme/colors';
import { layoutStyles } from '../../theme/layoutStyles';
import { radius, spacing } from '../../theme/metrics';
import { IconPicture } from './InstructionCard';

/** Beyond this count, a panel's breakers are shown by number only. */
const MAX_DESCRIBED_BREAKER_COUNT = 3;

interface BreakerListProps {
  readonly graph: FeedGraph;
  readonly panel: Panel;
  readonly breakers: readonly Breaker[];
  readonly color: ColorName;
}

function BreakerDescriptions({ graph, breakers, color }: BreakerListProps): JSX.Element[] {
  return breakers.map((breaker) => (
    <View key={breaker.id} accessible>
      <AppText variant="heading" color={color}>
        {joinDetails(
          capitalizeText(formatBreakerName(graph, breaker)),
          breaker.slot !== null && breaker.label,
        )}
      </AppText>
      <AppText variant="caption">{capitalizeText(formatBreakerPosition(graph, breaker) ?? '')}</AppText>
    </View>
  ));
}

function BreakerNumbers({ graph, panel, breakers, color }: BreakerListProps): JSX.Element[] {
  const breakersBySide = groupByKey(breakers, (breaker) => {
    const position = getBreakerPosition(panel, breaker);
    return position ? `${capitalizeText(position.side)} side` : 'No slot';
  });
  return [...breakersBySide].map(([side, sideBreakers]) => (
    <View key={side} accessible style={layoutStyles.tightStack}>
      <AppText variant="caption">{side}</AppText>
      <View style={layoutStyles.wrap}>
        {sideBreakers.map((breaker) => (
          <View key={breaker.id} style={[styles.number, { backgroundColor: colors[color] }]}>
            <AppText variant="heading" color="textOnLight">
              {findBreakerNumber(graph, breaker) ?? (breaker.label || '?')}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  ));
}

function PanelCard(props: BreakerListProps): JSX.Element {
  const { graph, panel, breakers, color } = props;
  const BreakerList = breakers.length > MAX_DESCRIBED_BREAKER_COUNT ? BreakerNumbers : BreakerDescriptions;
  return (
    <Card style={styles.card}>
      <PanelThumbnail
        panel={panel}
        breakers={graph.breakersByPanelId.get(panel.id) ?? []}
        getBreakerColor={(breaker) => (breakers.includes(breaker) ? colors[color] : undefined)}
      />
      <View style={styles.content}>
        <AppText variant="strong" numberOfLines={2}>
          {joinDetails(panel.name, graph.roomsById.get(panel.location ?? '')?.name)}
        </AppText>
        <BreakerList {...props} />
      </View>
    </Card>
  );
}

interface InterrupterCardsProps {
  readonly interrupterIds: readonly string[];
  readonly color: ColorName;
}

/** Shows where the interrupters are: one card for each panel, and one for each GFCI outlet or deleted record. */
export function InterrupterCards({ interrupterIds, color }: InterrupterCardsProps): JSX.Element {
  const graph = useFeedGraph();
  const breakers = interrupterIds.flatMap((id) => graph.breakersById.get(id) ?? []);
  const breakersByPanel = groupByKey(breakers, ({ panelId }) => graph.panelsById.get(panelId) ?? null);
  return (
    <>
      {[...breakersByPanel].map(([panel, panelBreakers]) => (
        <PanelCard
          key={panel.id}
          graph={graph}
          panel={panel}
          breakers={sortBreakers(panel, panelBreakers)}
          color={color}
        />
      ))}
      {interrupterIds
        .filter((id) => !graph.breakersById.has(id))
        .map((id) => (
          <Card key={id} style={styles.card}>
            <IconPicture icon={DEVICE_ICONS.gfci_outlet} color={color} />
            <View accessible style={layoutStyles.fill}>
              <AppText variant="heading" color={color}>
                {capitalizeText(formatInterrupterName(graph, id))}
              </AppText>
              <AppText variant="caption">
                {graph.devicesById.has(id)
                  ? joinDetails(describeEntity(graph, { type: 'device', id }).location, 'Press RESET')
                  : 'Look for one that is off.'}
              </AppText>
            </View>
          </Card>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: spacing.md },
  content: { flex: 1, gap: spacing.sm },
  number: {
    minWidth: 36,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
  },
});
