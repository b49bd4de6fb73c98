import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import type { JSX } from 'react';

import {
  discardPendingTest,
  listMarkedDevices,
  listPendingInterrupterIds,
} from '../../../domain/circuitIdentification/pendingTest';
import { formatInterrupterName } from '../../../formats/text/circuitTestText';
import { formatCount } from '../../../formats/text/quantityText';
import { Notice } from '../../components/Notice';
import { useDialogs } from '../../dialogs/useDialogs';
import { useFeedGraph } from '../../hooks/storeHooks';
import { useCommitEdit } from '../../hooks/useCommitEdit';

interface PendingTestNoticesProps {
  /** The interrupter whose test is on screen. */
  readonly excludedId?: string;
  readonly onRepeat: (interrupterId: string) => void;
}

/** One notice for each test that has marks and was not recorded, after a restart or an undo. */
export function PendingTestNotices({ excludedId, onRepeat }: PendingTestNoticesProps): JSX.Element {
  const graph = useFeedGraph();
  const commitEdit = useCommitEdit();
  const { showActionMenu } = useDialogs();

  function showOptions(interrupterId: string): Promise<void> {
    const name = formatInterrupterName(graph, interrupterId);
    const discardTest = (): Promise<boolean> =>
      commitEdit(discardPendingTest(interrupterId), `Discarded the test of ${name}`, { hasUndoToast: true });
    return showActionMenu({
      title: `Unfinished test of ${name}`,
      message: 'A device is recorded only once you have seen its power go off and come back.',
      items: [
        graph.nodesByItemId.has(interrupterId) && {
          label: 'Test it again',
          detail: 'Your taps are kept',
          icon: RotateCcw,
          value: () => onRepeat(interrupterId),
        },
        { label: 'Discard the taps', icon: Trash, isDestructive: true, value: discardTest },
      ],
    });
  }

  return (
    <>
      {listPendingInterrupterIds(graph)
        .filter((id) => id !== excludedId)
        .map((id) => (
          <Notice
            key={id}
            message={`Unfinished test of ${formatInterrupterName(graph, id)}`}
            detail={`${formatCount(listMarkedDevices(graph, id).length, 'device')} tapped, not recorded`}
            action={{ label: 'Review', onPress: () => showOptions(id) }}
          />
        ))}
    </>
  );
}
