import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { JSX } from 'react';
import { View } from 'react-native';

import type { TroubleshootSession } from '../../../domain/model/troubleshootSchemas';
import { deleteSession, updateSession } from '../../../domain/troubleshooting/sessionEdits';
import { TextButton } from '../../components/TextButton';
import { useDialogs } from '../../dialogs/useDialogs';
import { useAppNavigator } from '../../navigation/routes';
import { layoutStyles } from '../../theme/layoutStyles';
import type { SessionEditor } from './useSessionEditor';

interface EndSessionButtonProps {
  readonly session: TroubleshootSession;
  readonly editor: SessionEditor;
}

/** Abandons an open session, or deletes one that has ended. */
export function EndSessionButton({ session, editor }: EndSessionButtonProps): JSX.Element {
  const navigator = useAppNavigator();
  const { confirm } = useDialogs();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this session?',
      message: 'Its results and notes are removed from the history. This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await editor.save(deleteSession(session.id)))) navigator.goBack();
  }

  return (
    <View style={layoutStyles.wrap}>
      {session.status === 'open' ? (
        <TextButton
          label="Abandon session"
          icon={CircleSlash}
          color="textSecondary"
          onPress={() => editor.save(updateSession(session.id, { status: 'abandoned' }))}
        />
      ) : (
        <TextButton label="Delete session" icon={Trash2} color="dangerText" onPress={confirmAndDelete} />
      )}
    </View>
  );
}
