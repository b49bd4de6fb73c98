import Undo2 from 'lucide-react-native/icons/undo-2';
import { useCallback, useState, type JSX } from 'react';

import {
  selectDevice,
  selectIsDeviceMarked,
  selectMarkedDeviceCount,
} from '../../../../app/circuitTestSelectors';
import { selectLastUndoEntry } from '../../../../app/selectors';
import { addMarkedDevice, toggleDeviceMark } from '../../../../domain/circuitIdentification/pendingTest';
import type { DeviceType, Room } from '../../../../domain/model/schemas';
import { ActionButton } from '../../../components/ActionButton';
import { IconButton } from '../../../components/IconButton';
import { useAppSelector, useAppStore } from '../../../hooks/storeHooks';
import { useCommitEdit, useUndoEdit } from '../../../hooks/useCommitEdit';
import { useServices } from '../../../hooks/useServices';
import { layoutStyles } from '../../../theme/layoutStyles';
import { ActionRow } from '../ActionPair';
import { InstructionCard, InterrupterPicture } from '../InstructionCard';
import { useGraphSnapshot } from '../useGraphSnapshot';
import type { TestRecorder } from '../useRecordTest';
import { DeviceGrid } from './DeviceGrid';
import { RoundFrame } from './RoundFrame';
import { getRoundText } from './roundText';

/** Undoes only the edits made since it mounted: an earlier one could move the breaker that is off. */
function UndoMarkButton(): JSX.Element {
  const store = useAppStore();
  const undo = useUndoEdit();
  const [initialEntry] = useState(() => selectLastUndoEntry(store.getState()));
  const canUndo = useAppSelector((state) => ![undefined, initialEntry].includes(selectLastUndoEntry(state)));
  return (
    <IconButton
      icon={Undo2}
      label="Undo last tap"
      isDisabled={!canUndo}
      onPress={() => undo(selectLastUndoEntry(store.getState()))}
    />
  );
}

interface RestoredButtonProps {
  readonly interrupterId: string;
  readonly label: string;
  readonly onPress: () => void;
}

function RestoredButton({ interrupterId, label, onPress }: RestoredButtonProps): JSX.Element {
  const markedCount = useAppSelector((state) => selectMarkedDeviceCount(state, interrupterId));
  return (
    <ActionButton
      tone="primary"
      label={`${label} · ${markedCount} found`}
      onPress={onPress}
      style={layoutStyles.fill}
    />
  );
}

interface MarkStepProps extends Pick<TestRecorder, 'resolveConflict'> {
  readonly interrupterId: string;
  readonly onRestored: () => void;
  readonly onSkip: () => void;
}

/** The step while the interrupter is off. It subscribes to nothing that a mark changes. */
export function MarkStep({ interrupterId, resolveConflict, onRestored, onSkip }: MarkStepProps): JSX.Element {
  const graph = useGraphSnapshot();
  const store = useAppStore();
  const commitEdit = useCommitEdit();
  const { playHaptic } = useServices();
  const text = getRoundText(graph, interrupterId);

  const toggleDevice = useCallback(
    async (deviceId: string) => {
      const isMarked = selectIsDeviceMarked(store.getState(), interrupterId, deviceId);
      const description = `Tapped ${selectDevice(store.getState(), deviceId)?.name}`;
      if (!isMarked && !(await resolveConflict(graph, deviceId))) return;
      const isSaved = await commitEdit(toggleDeviceMark(interrupterId, deviceId), description);
      playHaptic(isSaved ? 'selection' : 'error');
    },
    [store, graph, interrupterId, resolveConflict, commitEdit, playHaptic],
  );

  async function addDevice(room: Room, type: DeviceType): Promise<void> {
    const edit = addMarkedDevice(interrupterId, { roomId: room.id, type });
    playHaptic((await commitEdit(edit, `Added a device in ${room.name}`)) ? 'selection' : 'error');
  }

  return (
    <RoundFrame
      interrupterId={interrupterId}
      actions={<UndoMarkButton />}
      footer={
        <ActionRow>
          <ActionButton label="Skip" onPress={onSkip} />
          <RestoredButton interrupterId={interrupterId} label={text.restoredLabel} onPress={onRestored} />
        </ActionRow>
      }
    >
      <DeviceGrid
        graph={graph}
        interrupterId={interrupterId}
        onToggle={toggleDevice}
        onAdd={addDevice}
        header={
          <InstructionCard
            picture={<InterrupterPicture graph={graph} interrupterId={interrupterId} />}
            title={text.markTitle}
            lines={[text.location, text.markInstruction]}
          />
        }
      />
    </RoundFrame>
  );
}
