import { selectFeedGraph } from '../../../app/selectors';
import type { Symptom } from '../../../domain/model/troubleshootSchemas';
import { listTargetCandidates, type SessionTarget } from '../../../domain/troubleshooting/symptoms';
import { startSession } from '../../../formats/troubleshooting/startSession';
import { useDialogs } from '../../dialogs/useDialogs';
import { useAppStore } from '../../hooks/storeHooks';
import { useCommitEdit } from '../../hooks/useCommitEdit';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';

const PICKER_TITLES: Record<Symptom, { target: string; devices: string }> = {
  room_dead: { target: 'Which room is dead?', devices: 'Which ones are dead?' },
  device_dead: { target: 'Which one is dead?', devices: 'Which ones are dead?' },
  breaker_trips: { target: 'What trips or loses power?', devices: 'Which ones lose power?' },
  flickering: { target: 'What flickers?', devices: 'Which ones flicker?' },
};

/** Returns a function that asks for the affected items, saves a new session and calls `onStarted`. */
export function useStartSession(
  origin: SessionTarget | undefined,
  onStarted: (sessionId: string) => void,
): (symptom: Symptom) => Promise<void> {
  const store = useAppStore();
  const commitEdit = useCommitEdit();
  const { createId } = useServices();
  const { pickEntities, showMessage } = useDialogs();
  const { run } = useExclusiveAction();

  async function pickTarget(symptom: Symptom): Promise<SessionTarget | undefined> {
    const candidates = listTargetCandidates(selectFeedGraph(store.getState()), symptom, origin);
    const isImplied = candidates[0] === origin || origin?.type === 'device';
    if (isImplied && candidates.length === 1) return candidates[0];
    const result = await pickEntities({ title: PICKER_TITLES[symptom].target, entities: candidates });
    return candidates.find(({ id }) => result?.status === 'picked' && id === result.entities[0]?.id);
  }

  /** Resolves to undefined when the user cancels. */
  async function pickRoomDeviceIds(symptom: Symptom, roomId: string): Promise<string[] | undefined> {
    const ids = (selectFeedGraph(store.getState()).devicesByRoomId.get(roomId) ?? []).map(({ id }) => id);
    if (ids.length < 2) return ids;
    const result = await pickEntities({
      title: PICKER_TITLES[symptom].devices,
      entities: ids.map((id) => ({ type: 'device', id })),
      selectedIds: symptom === 'room_dead' ? ids : [],
      isMultiple: true,
    });
    if (result?.status !== 'picked') return undefined;
    if (result.entities.length > 0) return result.entities.map(({ id }) => id);
    await showMessage({
      title: 'Choose at least one',
      message: 'The steps follow the wiring of the ones you choose.',
    });
    return pickRoomDeviceIds(symptom, roomId);
  }

  return (symptom) =>
    run(async () => {
      const target = await pickTarget(symptom);
      if (!target) return;
      const deviceIds = target.type === 'room' ? await pickRoomDeviceIds(symptom, target.id) : undefined;
      if (target.type === 'room' && !deviceIds) return;
      const sessionId = createId();
      const edit = startSession(sessionId, { symptom, target, deviceIds });
      if (await commitEdit(edit, 'Started troubleshooting')) onStarted(sessionId);
    });
}
