import { useMemo, useState, type JSX, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TraceDirection } from '../../../domain/feedGraph/feedNode';
import { traceItem } from '../../../domain/feedGraph/trace';
import type { ItemRef } from '../../../domain/model/document';
import type { Panel } from '../../../domain/model/schemas';
import { AppText } from '../../components/AppText';
import { getBreakerBadges } from '../../components/BreakerBadges';
import { SegmentedControl } from '../../components/SegmentedControl';
import { ShutoffList } from '../../components/ShutoffList';
import { VirtualList } from '../../components/VirtualList';
import { useFeedGraph } from '../../hooks/storeHooks';
import { getVisibleIconColor } from '../../theme/contrast';
import { layoutStyles } from '../../theme/layoutStyles';
import { spacing } from '../../theme/metrics';
import { TraceTreeRow } from './TraceTreeRow';
import { layOutTree } from './treeLayout';

const DIRECTION_CHOICES = [
  { value: 'upstream', label: 'What feeds this' },
  { value: 'downstream', label: 'What this feeds' },
] as const;

function describeEmptyTrace(direction: TraceDirection, panel: Panel | undefined): string {
  if (direction === 'downstream') return 'Nothing is recorded as getting power from this.';
  return panel?.kind === 'main'
    ? 'A main panel gets its power from the utility.'
    : 'Nothing is recorded as feeding this. Tap it to add its source.';
}

interface TraceViewProps {
  readonly item: ItemRef;
  readonly initialDirection?: TraceDirection;
  /** Shown above the direction control. */
  readonly header?: ReactNode;
}

export function TraceView({ item, initialDirection, header }: TraceViewProps): JSX.Element {
  const graph = useFeedGraph();
  const isSource = item.type === 'panel' || item.type === 'breaker';
  const [direction, setDirection] = useState(initialDirection ?? (isSource ? 'downstream' : 'upstream'));
  const treeRows = useMemo(
    () => layOutTree(traceItem(graph, item.id, direction)),
    [graph, item.id, direction],
  );
  const lineColor = getVisibleIconColor(getBreakerBadges(graph, item)[0]?.color);
  return (
    <VirtualList
      data={treeRows}
      keyExtractor={({ row }) => `${row.item.id}/${row.circuitId}`}
      renderItem={({ item: treeRow }) => (
        <TraceTreeRow {...treeRow} direction={direction} lineColor={lineColor} />
      )}
      ListHeaderComponent={
        <View style={[layoutStyles.stack, styles.header]}>
          {header}
          <SegmentedControl
            label="Direction"
            isLabelHidden
            choices={DIRECTION_CHOICES}
            value={direction}
            onChange={setDirection}
          />
        </View>
      }
      ListFooterComponent={
        <View style={[layoutStyles.stack, styles.footer]}>
          {treeRows.length === 1 && (
            <AppText color="textSecondary" style={layoutStyles.centeredText}>
              {describeEmptyTrace(direction, graph.panelsById.get(treeRows[0]?.row.item.id ?? ''))}
            </AppText>
          )}
          {direction === 'upstream' && <ShutoffList item={item} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs },
  footer: { paddingTop: spacing.lg },
});
