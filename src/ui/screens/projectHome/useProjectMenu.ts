import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Footprints from 'lucide-react-native/icons/footprints';
import List from 'lucide-react-native/icons/list';
import Pencil from 'lucide-react-native/icons/pencil';
import Table from 'lucide-react-native/icons/table';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { selectFeedGraph, selectLastUndoEntry, selectProject } from '../../../app/selectors';
import { useDialogs } from '../../dialogs/useDialogs';
import { useAppStore } from '../../hooks/storeHooks';
import { useUndoEdit } from '../../hooks/useCommitEdit';
import { useAppNavigator } from '../../navigation/routes';

export function useProjectMenu(): () => Promise<void> {
  const store = useAppStore();
  const { navigate } = useAppNavigator();
  const { showActionMenu } = useDialogs();
  const undo = useUndoEdit();

  return () => {
    const state = store.getState();
    const project = selectProject(state);
    const undoEntry = selectLastUndoEntry(state);
    return showActionMenu({
      title: project.name,
      items: [
        undoEntry !== undefined && {
          label: 'Undo',
          detail: undoEntry.description,
          icon: Undo2,
          value: () => undo(undoEntry),
        },
        { label: 'Find circuits', icon: Footprints, value: () => navigate('FindCircuits', {}) },
        { label: 'Worth checking', icon: ClipboardCheck, value: () => navigate('Findings') },
        { label: 'Everything in this home', icon: List, value: () => navigate('ProjectContents') },
        selectFeedGraph(state).floors.length > 1 && {
          label: 'Reorder floors',
          icon: ArrowUpDown,
          value: () => navigate('FloorOrder'),
        },
        {
          label: 'Add from a spreadsheet',
          icon: Table,
          value: () => navigate('ScheduleImport', { projectId: project.id }),
        },
        { label: 'Edit details', icon: Pencil, value: () => navigate('ProjectEditor', { isNew: false }) },
      ],
    });
  };
}
