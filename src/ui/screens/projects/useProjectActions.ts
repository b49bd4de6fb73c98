import Pencil from 'lucide-react-native/icons/pencil';
import Share2 from 'lucide-react-native/icons/share-2';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { writeProjectFile, writeRawProjectFile } from '../../../app/exportThunks';
import { deleteProject, openProject } from '../../../app/projectThunks';
import type { ProjectSummary } from '../../../domain/model/projectSummary';
import type { UnreadableReason } from '../../../formats/projectFile/storedDocument';
import { useShowToast } from '../../dialogs/ToastHost';
import { useDialogs } from '../../dialogs/useDialogs';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useFileSharing } from '../../hooks/useFileSharing';
import { useAppNavigator } from '../../navigation/routes';

const UNREADABLE_MESSAGES: Record<UnreadableReason, string> = {
  corrupt: 'Its saved data is damaged. Busbar will not overwrite it, and you can export it as it is.',
  newer_version:
    'It was saved by a newer version of Busbar. Update the app to open it, or export it as it is.',
};

interface ProjectActions {
  readonly openHome: (summary: ProjectSummary) => Promise<void>;
  readonly showMenu: (summary: ProjectSummary) => Promise<void>;
}

export function useProjectActions(): ProjectActions {
  const dispatch = useAppDispatch();
  const navigator = useAppNavigator();
  const showToast = useShowToast();
  const { confirm, showActionMenu } = useDialogs();
  const { shareFile } = useFileSharing();
  const { run } = useExclusiveAction();

  /** Exclusive, so that a second tap cannot open another project under the first one's screens. */
  function runWithOpenProject({ id, name }: ProjectSummary, action: () => unknown): Promise<void> {
    return run(async () => {
      const result = await dispatch(openProject(id));
      if (result.status === 'loaded') return action();
      if (result.status === 'failed')
        return showToast({ message: `Could not read ${name}. Try again.`, isError: true });
      const shouldExport = await confirm({
        title: `${name} cannot be opened`,
        message: UNREADABLE_MESSAGES[result.reason],
        confirmLabel: 'Export as it is',
        cancelLabel: 'Close',
      });
      return shouldExport && shareFile(id, () => dispatch(writeRawProjectFile(id, name)));
    });
  }

  async function confirmDelete({ id, name }: ProjectSummary): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message:
        'Its rooms, panels, circuits, devices and history are deleted from this phone. This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const { status } = await dispatch(deleteProject(id));
    if (status === 'failed')
      showToast({ message: `Could not delete ${name}. It is unchanged.`, isError: true });
  }

  function showMenu(summary: ProjectSummary): Promise<void> {
    const editDetails = (): void => navigator.navigate('ProjectEditor', { isNew: false });
    const exportFile = (): Promise<void> => shareFile(summary.id, () => dispatch(writeProjectFile()));
    return showActionMenu({
      title: summary.name,
      items: [
        { label: 'Edit details', icon: Pencil, value: () => runWithOpenProject(summary, editDetails) },
        { label: 'Export project file', icon: Share2, value: () => runWithOpenProject(summary, exportFile) },
        { label: 'Delete project', icon: Trash2, isDestructive: true, value: () => confirmDelete(summary) },
      ],
    });
  }

  return {
    openHome: (summary) => runWithOpenProject(summary, () => navigator.navigate('ProjectHome')),
    showMenu,
  };
}
