import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FeedGraph } from '../../../domain/feedGraph/feedNode';
import type { Device } from '../../../domain/model/schemas';
import type { Decision } from '../../../formats/schedule/DecisionLog';
import { describeRowIssue, shortenText } from '../../../formats/schedule/scheduleText';
import { describeEntity } from '../../../formats/text/entityText';
import { formatNumber, joinDetails } from '../../../formats/text/quantityText';
import { AppText } from '../../components/AppText';
import { BreakerBadges, formatSpokenBadges, getBreakerBadges } from '../../components/BreakerBadges';
import { DEVICE_ICONS } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { spacing } from '../../theme/metrics';
import type { SectionItem } from './previewSections';

const MAX_SOURCE_LENGTH = 200;

function DecisionRow({
  decision,
  onPress,
}: {
  readonly decision: Decision;
  readonly onPress: () => void;
}): JSX.Element {
  const { topic, title, detail, options, value } = decision;
  const chosenLabel = options.find((option) => option.value === value)?.label;
  if (topic === 'column' || topic === 'deviceType') {
    return <ListRow title={title} subtitle={detail} value={chosenLabel} onPress={onPress} />;
  }
  return <ListRow title={title} subtitle={chosenLabel} onPress={onPress} />;
}

function ReportRow({ source, issues }: Extract<SectionItem, { kind: 'report' }>): JSX.Element {
  return (
    <View accessible style={styles.report}>
      <AppText variant="label">
        <AppText variant="strong" color="accent">
          Row {source.rowNumber}
        </AppText>
        {`  ${shortenText(joinDetails(...source.cells), MAX_SOURCE_LENGTH)}`}
      </AppText>
      <AppText variant="caption">{issues.map(describeRowIssue).join(' ')}</AppText>
    </View>
  );
}

function DeviceRow({ graph, device }: { readonly graph: FeedGraph; readonly device: Device }): JSX.Element {
  const entity = { type: 'device', id: device.id } as const;
  const { name, typeName, location } = describeEntity(graph, entity);
  const badges = getBreakerBadges(graph, entity);
  const subtitle = joinDetails(
    typeName,
    location,
    device.loadWatts !== null && `${formatNumber(device.loadWatts)} W`,
  );
  return (
    <View accessible aria-label={`${name}, ${subtitle}, ${formatSpokenBadges(badges)}`}>
      <ListRow
        title={name}
        subtitle={subtitle}
        icon={DEVICE_ICONS[device.type]}
        accessory={<BreakerBadges badges={badges} />}
      />
    </View>
  );
}

interface SectionRowProps {
  readonly item: Exclude<SectionItem, { kind: 'panel' }>;
  /** The destination as it will be. */
  readonly graph: FeedGraph;
  readonly onOpenDecision: (decision: Decision) => void;
}

export function SectionRow({ item, graph, onOpenDecision }: SectionRowProps): JSX.Element {
  switch (item.kind) {
    case 'decision':
      return <DecisionRow decision={item.decision} onPress={() => onOpenDecision(item.decision)} />;
    case 'report':
      return <ReportRow {...item} />;
    case 'device':
      return <DeviceRow graph={graph} device={item.device} />;
  }
}

const styles = StyleSheet.create({
  report: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
