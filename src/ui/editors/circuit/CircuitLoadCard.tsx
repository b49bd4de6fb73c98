import type { JSX } from 'react';
import { View } from 'react-native';

import type { Circuit } from '../../../domain/model/schemas';
import { getCircuitLoad } from '../../../domain/wiringRules/circuitLoad';
import { formatWatts } from '../../../formats/text/quantityText';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { useFeedGraph } from '../../hooks/storeHooks';
import { layoutStyles } from '../../theme/layoutStyles';

function describeLoad(circuit: Circuit, totalWatts: number, capacityWatts: number | null): string {
  if (totalWatts === 0) return 'Add watts under a device’s More details to see its load here.';
  if (capacityWatts !== null) return 'If all run at once. Devices without recorded watts are not counted.';
  const isNameplateLoad = circuit.loadType === 'motor' || circuit.loadType === 'cooking';
  return isNameplateLoad
    ? 'This kind of load follows its nameplate, so no limit is shown.'
    : 'Record the breaker and its amperage to compare.';
}

export function CircuitLoadCard({ circuit }: { readonly circuit: Circuit }): JSX.Element {
  const { totalWatts, capacityWatts } = getCircuitLoad(useFeedGraph(), circuit);
  const loadText =
    capacityWatts === null
      ? formatWatts(totalWatts)
      : `${formatWatts(totalWatts)} of ${formatWatts(capacityWatts)}`;
  const isOverloaded = capacityWatts !== null && totalWatts > capacityWatts;
  return (
    <Card>
      <View style={layoutStyles.wrap}>
        <AppText variant="label" style={layoutStyles.grow}>
          Recorded load
        </AppText>
        <AppText variant="strong" color={isOverloaded ? 'warning' : 'text'}>
          {totalWatts === 0 ? 'None yet' : loadText}
        </AppText>
      </View>
      {capacityWatts !== null && (
        <ProgressBar
          fraction={totalWatts / capacityWatts}
          label={`Recorded load, ${loadText}`}
          color={isOverloaded ? 'warning' : 'accent'}
        />
      )}
      <AppText variant="caption">{describeLoad(circuit, totalWatts, capacityWatts)}</AppText>
    </Card>
  );
}
