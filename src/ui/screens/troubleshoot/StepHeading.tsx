import type { LucideIcon } from 'lucide-react-native';
import Link from 'lucide-react-native/icons/link';
import type { JSX } from 'react';
import { View } from 'react-native';

import { findWiredItem } from '../../../domain/model/projectIndex';
import type { StepKind } from '../../../domain/model/troubleshootSchemas';
import type { SessionStep } from '../../../domain/troubleshooting/sessionView';
import { formatBreakerPosition } from '../../../formats/text/breakerText';
import { capitalizeText, joinDetails } from '../../../formats/text/quantityText';
import { describeItemChange } from '../../../formats/troubleshooting/sessionText';
import { AppText } from '../../components/AppText';
import { DEVICE_ICONS, ENTITY_ICONS } from '../../components/icons';
import { PanelThumbnail } from '../../components/PanelThumbnail';
import { useFeedGraph } from '../../hooks/storeHooks';
import { colors } from '../../theme/colors';
import { layoutStyles } from '../../theme/layoutStyles';

const STEP_ICONS: Record<StepKind, LucideIcon> = {
  ...ENTITY_ICONS,
  ...DEVICE_ICONS,
  gfci: DEVICE_ICONS.gfci_outlet,
  feeder: ENTITY_ICONS.breaker,
  link_circuit: Link,
};

/** The step's text, and where to find its item. */
export function StepHeading({ step }: { readonly step: SessionStep }): JSX.Element {
  const graph = useFeedGraph();
  const breaker = graph.breakersById.get(step.refId);
  const panel = graph.panelsById.get(breaker?.panelId ?? '');
  const position = breaker && formatBreakerPosition(graph, breaker);
  const location = joinDetails(step.itemLocation, findWiredItem(graph, step.refId)?.notes);
  const changeText = describeItemChange(graph, step);
  const Icon = STEP_ICONS[step.kind];
  return (
    <View style={layoutStyles.row}>
      {breaker && panel && position ? (
        <PanelThumbnail panel={panel} breakers={[breaker]} getBreakerColor={() => colors.accent} />
      ) : (
        <View>
          <Icon size={26} color={colors.accent} />
        </View>
      )}
      <View style={layoutStyles.fill}>
        <AppText role="heading" variant="heading">
          {step.text}
        </AppText>
        {location !== '' && (
          <AppText variant="caption" numberOfLines={3}>
            {location}
          </AppText>
        )}
        {position ? (
          <AppText variant="captionStrong" color="accent">
            {capitalizeText(position)}
          </AppText>
        ) : null}
        {changeText !== null && (
          <AppText variant="captionStrong" color="warning">
            {changeText}
          </AppText>
        )}
      </View>
    </View>
  );
}
