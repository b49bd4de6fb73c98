import { useState, type JSX } from 'react';
import { View } from 'react-native';

import { listExpectedDevices } from '../../../../domain/circuitIdentification/likelyRooms';
import { isDeviceMarked, listMarkedDevices } from '../../../../domain/circuitIdentification/pendingTest';
import { listContradictedDeviceIds } from '../../../../domain/circuitIdentification/recordGfciTest';
import type { FeedGraph } from '../../../../domain/feedGraph/feedNode';
import type { Device } from '../../../../domain/model/schemas';
import { formatDeviceNames } from '../../../../formats/text/circuitTestText';
import { ActionButton } from '../../../components/ActionButton';
import { RowGroup } from '../../../components/Card';
import { CheckRow } from '../../../components/CheckRow';
import { DEVICE_ICONS } from '../../../components/icons';
import { Notice } from '../../../components/Notice';
import { VirtualList } from '../../../components/VirtualList';
import { layoutStyles } from '../../../theme/layoutStyles';
import { InstructionCard, InterrupterPicture } from '../InstructionCard';
import { useGraphSnapshot } from '../useGraphSnapshot';
import { RoundFrame } from './RoundFrame';
import { getRoundText } from './roundText';

function getRecordLabel(restoredCount: number, markedCount: number): string {
  if (markedCount === 0) return 'Continue';
  if (restoredCount === 0) return 'None came back';
  if (restoredCount < markedCount) return `Record ${restoredCount} of ${markedCount}`;
  return markedCount === 1 ? 'It came back' : `All ${markedCount} came back`;
}

/** Points out where the marks disagree with what is recorded. */
function DiscrepancyNotice({
  graph,
  interrupterId,
  markedDevices,
}: {
  readonly graph: FeedGraph;
  readonly interrupterId: string;
  readonly markedDevices: readonly Device[];
}): JSX.Element | null {
  const isBreaker = graph.breakersById.has(interrupterId);
  const markedIds = markedDevices.map(({ id }) => id);
  const devices = isBreaker
    ? listExpectedDevices(graph, interrupterId).filter((device) => !isDeviceMarked(device, interrupterId))
    : listContradictedDeviceIds(graph, interrupterId, markedIds).flatMap(
        (id) => graph.devicesById.get(id) ?? [],
      );
  if (devices.length === 0) return null;
  return isBreaker ? (
    <Notice
      message={`Recorded on this breaker but not tapped: ${formatDeviceNames(devices)}`}
      detail="That record stays as it is. If the power stayed on there, it is wrong: look for the right breaker."
    />
  ) : (
    <Notice
      tone="warning"
      message={`Recorded as feeding this GFCI: ${formatDeviceNames(devices)}`}
      detail="TEST should not affect that. The recorded order is kept; check “Gets power from” on the GFCI."
    />
  );
}

interface ConfirmStepProps {
  readonly interrupterId: string;
  readonly onRecord: (restoredDeviceIds: string[]) => void;
  readonly onRepeat: () => void;
}

/** The step after the interrupter is on again. Only a device whose power has returned is recorded. */
export function ConfirmStep({ interrupterId, onRecord, onRepeat }: ConfirmStepProps): JSX.Element {
  const graph = useGraphSnapshot();
  const [deadIds, setDeadIds] = useState<readonly string[]>([]);
  const markedDevices = listMarkedDevices(graph, interrupterId);
  const restoredIds = markedDevices.map(({ id }) => id).filter((id) => !deadIds.includes(id));
  const hasMarks = markedDevices.length > 0;

  function renderDevice({ id, name, type, roomId }: Device): JSX.Element {
    const isRestored = !deadIds.includes(id);
    const roomName = graph.roomsById.get(roomId)?.name;
    return (
      <View style={layoutStyles.listItem}>
        <RowGroup>
          <CheckRow
            title={name}
            subtitle={`${roomName} · ${isRestored ? 'has power again' : 'still dead, not recorded'}`}
            accessibilityLabel={`${name}, ${roomName}, has power again`}
            titleColor={isRestored ? undefined : 'warning'}
            icon={DEVICE_ICONS[type]}
            isChecked={isRestored}
            onChange={() => setDeadIds(isRestored ? [...deadIds, id] : deadIds.filter((each) => each !== id))}
          />
        </RowGroup>
      </View>
    );
  }

  return (
    <RoundFrame
      interrupterId={interrupterId}
      footer={
        <>
          {/* Not in the bottom row, where a double tap on the previous step's button would land. */}
          <ActionButton
            tone="primary"
            label={getRecordLabel(restoredIds.length, markedDevices.length)}
            onPress={() => onRecord(restoredIds)}
          />
          <ActionButton label="Test it again" onPress={onRepeat} />
        </>
      }
    >
      <VirtualList
        data={markedDevices}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => renderDevice(item)}
        ListHeaderComponentStyle={layoutStyles.listItem}
        ListHeaderComponent={
          <InstructionCard
            picture={<InterrupterPicture graph={graph} interrupterId={interrupterId} />}
            title={hasMarks ? 'Did they come back on?' : 'Nothing lost power'}
            lines={[
              hasMarks
                ? 'Check each one, and untick any that is still dead.'
                : getRoundText(graph, interrupterId).emptyResultAdvice,
            ]}
          />
        }
        ListFooterComponent={
          <View style={layoutStyles.stack}>
            {deadIds.length > 0 && (
              <Notice
                tone="warning"
                message="Still dead?"
                detail="Press RESET on the GFCI outlets nearby. If that does not help, use Troubleshoot."
              />
            )}
            <DiscrepancyNotice graph={graph} interrupterId={interrupterId} markedDevices={markedDevices} />
          </View>
        }
      />
    </RoundFrame>
  );
}
