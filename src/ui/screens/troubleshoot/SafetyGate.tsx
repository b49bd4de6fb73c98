import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Droplets from 'lucide-react-native/icons/droplets';
import Eye from 'lucide-react-native/icons/eye';
import Zap from 'lucide-react-native/icons/zap';
import { useState, type JSX } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ScreenFrame, ScrollBody } from '../../components/ScreenFrame';
import { layoutStyles } from '../../theme/layoutStyles';
import { HazardButton } from './HazardButton';
import { HazardList } from './HazardList';
import { useHazardDialogs, type HazardContext } from './useHazardDialogs';

const SAFETY_RULES: readonly { icon: LucideIcon; title: string; subtitle: string }[] = [
  {
    icon: Eye,
    title: 'No tools needed',
    subtitle: 'You will only plug, unplug, switch, look, listen and press buttons.',
  },
  {
    icon: Ban,
    title: 'Never open anything',
    subtitle: 'Do not remove a cover, touch a wire or fit a larger breaker.',
  },
  {
    icon: Droplets,
    title: 'Dry hands, dry floor',
    subtitle: 'Reset a breaker once at most, standing to one side of the panel.',
  },
  {
    icon: Zap,
    title: 'Treat everything as live',
    subtitle: 'The steps follow what was recorded, which may be wrong.',
  },
];

interface SafetyGateProps {
  readonly title: string;
  readonly subtitle: string;
  readonly hazardContext: HazardContext;
  readonly onAcknowledge: () => void;
}

function StageHeading({ title, message }: { readonly title: string; readonly message: string }): JSX.Element {
  return (
    <View style={layoutStyles.tightStack}>
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

/** The safety notice, then the hazard conditions. */
export function SafetyGate({ hazardContext, onAcknowledge, ...titles }: SafetyGateProps): JSX.Element {
  const [hasReadNotice, setHasReadNotice] = useState(false);
  const { showHazardAdvice } = useHazardDialogs(hazardContext);

  if (hasReadNotice) {
    return (
      <ScreenFrame key="hazards" {...titles}>
        <ScrollBody>
          <StageHeading title="Is any of this happening?" message="Each of these needs more than a reset." />
          <HazardList view={hazardContext.view} onSelect={showHazardAdvice} />
          {/* Below the list, so that the user passes every condition before continuing. */}
          <ActionButton label="None of these" tone="primary" onPress={onAcknowledge} />
        </ScrollBody>
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      key="notice"
      {...titles}
      footer={
        <>
          <ActionButton label="I understand" tone="primary" onPress={() => setHasReadNotice(true)} />
          <HazardButton context={hazardContext} />
        </>
      }
    >
      <ScrollBody>
        <StageHeading
          title="Safety first"
          message="Electricity can kill or start a fire. If you are unsure at any point, stop and call an electrician."
        />
        <RowGroup>
          {SAFETY_RULES.map((rule) => (
            <ListRow key={rule.title} {...rule} />
          ))}
        </RowGroup>
      </ScrollBody>
    </ScreenFrame>
  );
}
