import Link from 'lucide-react-native/icons/link';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { JSX } from 'react';

import { hasEntity } from '../../../domain/model/entityLists';
import type { TroubleshootSession } from '../../../domain/model/troubleshootSchemas';
import { planSession } from '../../../domain/troubleshooting/planSession';
import { updateSession } from '../../../domain/troubleshooting/sessionEdits';
import type { SessionTarget } from '../../../domain/troubleshooting/symptoms';
import { ActionButton } from '../../components/ActionButton';
import { useFeedGraph } from '../../hooks/storeHooks';
import { useAppNavigator } from '../../navigation/routes';
import type { SessionEditor } from './useSessionEditor';

interface LinkCircuitButtonProps {
  readonly session: TroubleshootSession;
  readonly editor: SessionEditor;
}

/** Leads to recording a circuit for the target, and then to a new session with the full trace. */
export function LinkCircuitButton({ session, editor }: LinkCircuitButtonProps): JSX.Element | null {
  const graph = useFeedGraph();
  const navigator = useAppNavigator();
  const target: SessionTarget = {
    type: session.targetType === 'room' ? 'room' : 'device',
    id: session.targetId,
  };
  if (!hasEntity(graph, target)) return null;

  async function restartSession(): Promise<void> {
    const isSaved = await editor.save(updateSession(session.id, { status: 'abandoned' }));
    if (isSaved) navigator.replace('TroubleshootStart', { target });
  }

  const roomDevices = graph.devicesByRoomId.get(target.id) ?? [];
  const affectedNames = session.affectedDevices.map(({ name }) => name);
  const deviceIds =
    target.type === 'device'
      ? [target.id]
      : roomDevices
          .filter(({ name }) => affectedNames.length === 0 || affectedNames.includes(name))
          .map(({ id }) => id);
  const { steps } = planSession(graph, { symptom: session.symptom, target, deviceIds });
  if (steps[0]?.kind !== 'link_circuit') {
    return (
      <ActionButton
        label="Start again with its circuit"
        tone="primary"
        icon={RotateCcw}
        onPress={restartSession}
      />
    );
  }
  const editorParams = deviceIds[0] ? { id: deviceIds[0] } : { roomId: target.id };
  return (
    <ActionButton
      label="Link a circuit"
      tone="primary"
      icon={Link}
      onPress={() => navigator.navigate('DeviceEditor', editorParams)}
    />
  );
}
