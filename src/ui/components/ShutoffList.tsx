import { useMemo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { getItemNodes, type FeedGraph } from '../../domain/feedGraph/feedNode';
import { getShutoffList, type ShutoffEntry } from '../../domain/feedGraph/shutoffList';
import type { ItemRef } from '../../domain/model/document';
import {
  describeShutoffEntry,
  PANEL_SHUTOFF_CAVEAT,
  TEST_BEFORE_TOUCHING,
} from '../../formats/text/shutoffText';
import { useFeedGraph } from '../hooks/storeHooks';
import { colors } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Card } from './Card';
import { PanelThumbnail } from './PanelThumbnail';

interface ShutoffRowProps {
  readonly graph: FeedGraph;
  readonly entry: ShutoffEntry;
  readonly itemId: string;
}

function ShutoffRow({ graph, entry, itemId }: ShutoffRowProps): JSX.Element {
  const { title, position, sentences, criticalLoadWarning } = describeShutoffEntry(graph, entry, itemId);
  const breaker = entry.kind === 'breaker' ? entry.breaker : undefined;
  const panel = graph.panelsById.get(breaker?.panelId ?? '');
  return (
    <View accessible style={layoutStyles.row}>
      {breaker && panel && position !== null && (
        <PanelThumbnail panel={panel} breakers={[breaker]} getBreakerColor={() => colors.accent} />
      )}
      <View style={layoutStyles.fill}>
        <AppText variant="heading" color={entry.kind === 'unknown' ? 'warning' : 'text'}>
          {title}
        </AppText>
        {position !== null && <AppText variant="label">{position}</AppText>}
        {sentences.length > 0 && <AppText variant="caption">{sentences.join(' ')}</AppText>}
        {criticalLoadWarning !== null && (
          <AppText variant="captionStrong" color="dangerText">
            {criticalLoadWarning}
          </AppText>
        )}
        {graph.devicesById.has(itemId) && entry.kind === 'breaker' && (
          <AppText variant="caption" color={entry.isVerified ? 'success' : 'textSecondary'}>
            {entry.isVerified ? 'Tested with this breaker' : 'Recorded, not tested'}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** Shows what to turn off before working on `item`, according to the record. */
export function ShutoffList({ item: { type, id } }: { readonly item: ItemRef }): JSX.Element {
  const graph = useFeedGraph();
  const entries = useMemo(() => getShutoffList(graph, { type, id }), [graph, type, id]);
  const isPanel = getItemNodes(graph, id)[0]?.item.type === 'panel';
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="strong" color="accent">
        {entries.length > 1 ? `To turn it off, all ${entries.length} of these` : 'To turn it off'}
      </AppText>
      {entries.map((entry, entryIndex) => (
        <ShutoffRow key={entryIndex} graph={graph} entry={entry} itemId={id} />
      ))}
      {isPanel && (
        <AppText variant="caption" color="warning">
          {PANEL_SHUTOFF_CAVEAT}
        </AppText>
      )}
      <AppText variant="strong">{TEST_BEFORE_TOUCHING}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, borderWidth: 1, borderColor: colors.accentBorder },
});
