import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectProgressText } from '../../../app/circuitTestSelectors';
import { getBreakerSequence } from '../../../domain/circuitIdentification/breakerSequence';
import { listUnmappedDevices } from '../../../domain/feedGraph/queries';
import type { Breaker } from '../../../domain/model/schemas';
import { formatInterrupterName } from '../../../formats/text/circuitTestText';
import { formatCount } from '../../../formats/text/quantityText';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { useAppSelector, useFeedGraph } from '../../hooks/storeHooks';
import { spacing } from '../../theme/metrics';
import { InterrupterPicture } from './InstructionCard';

/** How much of the home has been tested. `breaker` is the one with which the sequence continues. */
export function ProgressCard({ breaker }: { readonly breaker: Breaker }): JSX.Element {
  const graph = useFeedGraph();
  const progressText = useAppSelector(selectProgressText);
  const { breakers, doneIds } = getBreakerSequence(graph);
  const unmappedCount = listUnmappedDevices(graph).length;
  return (
    <Card style={styles.card}>
      <InterrupterPicture graph={graph} interrupterId={breaker.id} />
      <View style={styles.content}>
        <AppText variant="title">{progressText}</AppText>
        <View>
          <ProgressBar fraction={doneIds.size / breakers.length} label="Breakers tested" />
        </View>
        <AppText variant="caption">
          {doneIds.has(breaker.id) ? 'All tested' : `Next: ${formatInterrupterName(graph, breaker.id)}`}
          {unmappedCount > 0 && `\n${formatCount(unmappedCount, 'device')} without a breaker`}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  content: { flex: 1, gap: spacing.sm },
});
