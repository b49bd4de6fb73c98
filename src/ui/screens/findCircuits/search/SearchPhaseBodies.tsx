import Power from 'lucide-react-native/icons/power';
import PowerOff from 'lucide-react-native/icons/power-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';

import { listBreakerCriticalLoads } from '../../../../domain/circuitIdentification/breakerSafety';
import type { SearchRound } from '../../../../domain/circuitIdentification/breakerSearch';
import type { FeedGraph } from '../../../../domain/feedGraph/feedNode';
import { listFedPanels } from '../../../../domain/feedGraph/queries';
import type { Device } from '../../../../domain/model/schemas';
import { formatInterrupterName } from '../../../../formats/text/circuitTestText';
import { formatNameList } from '../../../../formats/text/quantityText';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DEVICE_ICONS } from '../../../components/icons';
import { Notice } from '../../../components/Notice';
import { IconPicture, InstructionCard } from '../InstructionCard';
import { InterrupterCards } from '../InterrupterCards';
import { InterrupterWarnings } from '../InterrupterWarnings';
import type { RestorePhase } from './useBreakerSearch';

interface PhaseProps {
  readonly graph: FeedGraph;
  readonly device: Device;
}

function formatBreakerGroup(graph: FeedGraph, breakerIds: readonly string[]): string {
  const [firstId = ''] = breakerIds;
  return breakerIds.length === 1
    ? formatInterrupterName(graph, firstId)
    : `these ${breakerIds.length} breakers`;
}

export function CheckPhaseBody({ graph, device }: PhaseProps): JSX.Element {
  return (
    <>
      <InstructionCard
        picture={<IconPicture icon={DEVICE_ICONS[device.type]} />}
        title={`Does ${device.name} have power now?`}
        lines={[graph.roomsById.get(device.roomId)?.name]}
      />
      <Card>
        <AppText>
          Switch it on, or plug something in. A radio turned up loud can be heard from the panel.
        </AppText>
        <AppText variant="caption">
          Look over the panel first. A breaker that is already off or tripped stays that way, even when a
          round lists it.
        </AppText>
      </Card>
    </>
  );
}

export function WarningPhaseBody({
  graph,
  round,
}: PhaseProps & { readonly round: SearchRound }): JSX.Element {
  const [breakerId = ''] = round.breakerIds;
  const fedPanelNames = formatNameList(listFedPanels(graph, breakerId).map(({ name }) => name));
  return (
    <>
      <InstructionCard
        picture={<IconPicture icon={TriangleAlert} color="warning" />}
        title={`Next: ${formatBreakerGroup(graph, round.breakerIds)}`}
        lines={['Turn nothing off yet.']}
      />
      {round.kind === 'feeder' && (
        <Notice
          tone="warning"
          message={`This turns off all of ${fedPanelNames}`}
          detail="It shows which panel to search. If you skip it, the breakers there join the search."
        />
      )}
      {round.kind !== 'half' && (
        <InterrupterWarnings
          graph={graph}
          interrupterId={breakerId}
          criticalLoads={listBreakerCriticalLoads(graph, breakerId)}
        />
      )}
      <InterrupterCards interrupterIds={round.breakerIds} color="accent" />
    </>
  );
}

export function QuestionPhaseBody({
  graph,
  round,
  isAlreadyOff,
}: PhaseProps & { readonly round: SearchRound; readonly isAlreadyOff: boolean }): JSX.Element {
  const group = formatBreakerGroup(graph, round.breakerIds);
  return (
    <>
      <InstructionCard
        picture={<IconPicture icon={PowerOff} />}
        title={isAlreadyOff ? `Keep ${group} off` : `Turn off ${group}`}
        lines={[
          round.kind === 'confirmation' ? 'This one alone, to be sure.' : 'Leave the others as they are.',
        ]}
      />
      <InterrupterCards interrupterIds={round.breakerIds} color="accent" />
    </>
  );
}

export function RestorePhaseBody({
  graph,
  device,
  phase,
}: PhaseProps & { readonly phase: RestorePhase }): JSX.Element {
  return (
    <>
      <InstructionCard
        picture={<IconPicture icon={Power} color="success" />}
        title={`Turn ${formatBreakerGroup(graph, phase.breakerIds)} back on`}
        lines={[phase.expectsPower ? `Then look at ${device.name} again.` : 'Leave the others as they are.']}
      />
      <InterrupterCards interrupterIds={phase.breakerIds} color="success" />
    </>
  );
}
