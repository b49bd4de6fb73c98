import CircleCheck from 'lucide-react-native/icons/circle-check';
import Power from 'lucide-react-native/icons/power';
import type { JSX } from 'react';

import { selectProgressText } from '../../../app/circuitTestSelectors';
import { selectDeenergizedBreakerIds } from '../../../app/selectors';
import { canTestInterrupter } from '../../../domain/circuitIdentification/breakerSafety';
import { listPendingInterrupterIds } from '../../../domain/circuitIdentification/pendingTest';
import { formatDeviceNames, formatInterrupterName } from '../../../formats/text/circuitTestText';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScreenFrame';
import { SectionHeading } from '../../components/SectionHeading';
import { UndoButton } from '../../components/UndoButton';
import { useAppSelector, useFeedGraph } from '../../hooks/storeHooks';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { ActionPair } from './ActionPair';
import { IconPicture, InstructionCard } from './InstructionCard';
import { InterrupterCards } from './InterrupterCards';
import { PendingTestNotices } from './PendingTestNotices';
import type { RoundPhase } from './round/InterrupterRound';
import { SAFETY_TOPICS } from './safetyTopics';
import { TestFrame } from './TestFrame';
import { useDeenergizedList } from './useDeenergizedList';

interface ClosingStepProps {
  readonly onResumeRound: (interrupterId: string, phase: RoundPhase) => void;
  readonly onRepeatRound: (interrupterId: string) => void;
  readonly onShowMenu: () => void;
  readonly onExit: () => void;
}

function RestoreList({
  interrupterIds,
  onResumeRound,
  onExit,
}: ClosingStepProps & { readonly interrupterIds: readonly string[] }): JSX.Element {
  const graph = useFeedGraph();
  const { run } = useExclusiveAction();
  const { removeInterrupters } = useDeenergizedList();
  const isSingle = interrupterIds.length === 1;
  // Marks are valid only while their interrupter is the only one that is off.
  const resumableId = listPendingInterrupterIds(graph).find(
    (id) => isSingle && id === interrupterIds[0] && canTestInterrupter(graph, id),
  );

  async function confirmRestored(): Promise<void> {
    if ((await removeInterrupters(interrupterIds)) && resumableId) onResumeRound(resumableId, 'confirm');
  }

  return (
    <TestFrame
      footer={
        <ActionPair
          secondary={{ label: 'Later', onPress: onExit }}
          primary={{
            label: isSingle ? 'It is back on' : 'All are back on',
            onPress: () => run(confirmRestored),
          }}
        />
      }
    >
      <ScrollBody>
        <InstructionCard
          picture={<IconPicture icon={Power} color="warning" />}
          title={isSingle ? 'Turn this back on' : 'Turn these back on'}
          lines={['Turned off for a test. First make sure that nobody has started work on the wiring.']}
        />
        <InterrupterCards interrupterIds={interrupterIds} color="warning" />
        {resumableId && (
          <Notice
            message={`Not finished with ${formatInterrupterName(graph, resumableId)}?`}
            detail="Your taps are saved."
            action={{ label: 'Keep testing', onPress: () => onResumeRound(resumableId, 'mark') }}
          />
        )}
      </ScrollBody>
    </TestFrame>
  );
}

function FinalChecks({ onRepeatRound, onShowMenu, onExit }: ClosingStepProps): JSX.Element {
  const criticalLoads = useFeedGraph().devices.filter((device) => device.isCriticalLoad);
  const progressText = useAppSelector(selectProgressText);
  return (
    <TestFrame
      subtitle={progressText}
      actions={<UndoButton />}
      footer={
        <ActionPair
          secondary={{ label: 'Another test', onPress: onShowMenu }}
          primary={{ label: 'Done', onPress: onExit }}
        />
      }
    >
      <ScrollBody>
        <InstructionCard
          picture={<IconPicture icon={CircleCheck} color="success" />}
          title="Nothing is left to turn back on"
          lines={['Some things do not start again by themselves.']}
        />
        <PendingTestNotices onRepeat={onRepeatRound} />
        {criticalLoads.length > 0 && (
          <Notice tone="warning" message={`Check the power to ${formatDeviceNames(criticalLoads)}`} />
        )}
        <SectionHeading title="Before you go" />
        <RowGroup>
          {SAFETY_TOPICS.map(({ icon, title, afterTest }) => (
            <ListRow key={title} icon={icon} title={title} subtitle={afterTest} />
          ))}
        </RowGroup>
      </ScrollBody>
    </TestFrame>
  );
}

/** The end of every procedure, and the first step whenever something is still off. */
export function ClosingStep(props: ClosingStepProps): JSX.Element {
  const interrupterIds = useAppSelector(selectDeenergizedBreakerIds);
  return interrupterIds.length > 0 ? (
    <RestoreList {...props} interrupterIds={interrupterIds} />
  ) : (
    <FinalChecks {...props} />
  );
}
