import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  listBreakerCriticalLoads,
  listGfciCriticalLoads,
  listTestableBreakers,
} from '../../../../domain/circuitIdentification/breakerSafety';
import { listExpectedDevices } from '../../../../domain/circuitIdentification/likelyRooms';
import { formatDeviceNames } from '../../../../formats/text/circuitTestText';
import { formatCount } from '../../../../formats/text/quantityText';
import { AppText } from '../../../components/AppText';
import { Card, RowGroup } from '../../../components/Card';
import { EntityRow } from '../../../components/EntityRow';
import { ScrollBody } from '../../../components/ScreenFrame';
import { SectionHeading } from '../../../components/SectionHeading';
import { TextButton } from '../../../components/TextButton';
import { UndoButton } from '../../../components/UndoButton';
import { useDialogs } from '../../../dialogs/useDialogs';
import { useFeedGraph } from '../../../hooks/storeHooks';
import { spacing } from '../../../theme/metrics';
import { ActionPair } from '../ActionPair';
import { InstructionCard, InterrupterPicture } from '../InstructionCard';
import { InterrupterWarnings } from '../InterrupterWarnings';
import { PendingTestNotices } from '../PendingTestNotices';
import { RoundFrame } from './RoundFrame';
import { getRoundText } from './roundText';

const MAX_LISTED_DEVICE_COUNT = 12;

interface CheckStepProps {
  readonly interrupterId: string;
  readonly onStart: () => void;
  readonly onSkip: () => void;
  readonly onStop: () => void;
  readonly onSelectInterrupter: (interrupterId: string) => void;
}

/** The step before anything is turned off: the warnings, and the check that the devices have power. */
export function CheckStep({
  interrupterId,
  onStart,
  onSkip,
  onStop,
  onSelectInterrupter,
}: CheckStepProps): JSX.Element {
  const graph = useFeedGraph();
  const { confirm, pickEntities } = useDialogs();
  const text = getRoundText(graph, interrupterId);
  const gfci = graph.devicesById.get(interrupterId);
  const criticalLoads = gfci
    ? listGfciCriticalLoads(graph, gfci)
    : listBreakerCriticalLoads(graph, interrupterId);
  const expectedDevices = listExpectedDevices(graph, interrupterId);
  const hiddenCount = expectedDevices.length - MAX_LISTED_DEVICE_COUNT;

  async function startTest(): Promise<void> {
    const isConfirmed =
      criticalLoads.length === 0 ||
      (await confirm({
        title: `Cut the power to ${formatDeviceNames(criticalLoads)}?`,
        message: 'Keep the test short, and check afterwards that it is running again.',
        confirmLabel: 'It can lose power now',
        isDestructive: true,
      }));
    if (isConfirmed) onStart();
  }

  async function pickBreaker(): Promise<void> {
    const result = await pickEntities({
      title: 'Which breaker?',
      entities: listTestableBreakers(graph).map(({ id }) => ({ type: 'breaker', id })),
      selectedIds: [interrupterId],
    });
    if (result?.status === 'picked' && result.entities[0]) onSelectInterrupter(result.entities[0].id);
  }

  return (
    <RoundFrame
      interrupterId={interrupterId}
      actions={
        <>
          <UndoButton />
          <View style={styles.finish}>
            <TextButton label="Finish" onPress={onStop} />
          </View>
        </>
      }
      footer={
        <ActionPair
          secondary={{ label: 'Skip', onPress: onSkip }}
          primary={{ label: text.startLabel, onPress: startTest }}
        />
      }
    >
      <ScrollBody>
        <InstructionCard
          picture={<InterrupterPicture graph={graph} interrupterId={interrupterId} />}
          title={text.checkTitle}
          lines={[text.location]}
        />
        <InterrupterWarnings graph={graph} interrupterId={interrupterId} criticalLoads={criticalLoads} />
        <PendingTestNotices excludedId={interrupterId} onRepeat={onSelectInterrupter} />
        <SectionHeading title="First, check that things work" />
        <Card>
          <AppText>
            Switch the lights on and try the outlets with a lamp. What is dead already will not count.
          </AppText>
          {!gfci && (
            <AppText variant="caption">
              If this breaker is already off or tripped, leave it that way and skip it.
            </AppText>
          )}
        </Card>
        {expectedDevices.length > 0 && (
          <>
            <SectionHeading title={gfci ? 'On the same breaker' : 'Recorded on it so far'} />
            <RowGroup>
              {expectedDevices.slice(0, MAX_LISTED_DEVICE_COUNT).map(({ id }) => (
                <EntityRow key={id} entity={{ type: 'device', id }} />
              ))}
            </RowGroup>
            {hiddenCount > 0 && <AppText variant="caption">And {formatCount(hiddenCount, 'other')}.</AppText>}
          </>
        )}
        {!gfci && <TextButton label="Choose another breaker" onPress={pickBreaker} />}
      </ScrollBody>
    </RoundFrame>
  );
}

const styles = StyleSheet.create({
  finish: { paddingRight: spacing.sm },
});
