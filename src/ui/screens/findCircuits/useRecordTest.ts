import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Split from 'lucide-react-native/icons/split';
import { useMemo } from 'react';

import { selectDocument, selectFeedGraph } from '../../../app/selectors';
import {
  hasCircuitConflict,
  type ConflictResolution,
} from '../../../domain/circuitIdentification/circuitConflicts';
import { recordBreakerTest } from '../../../domain/circuitIdentification/recordBreakerTest';
import { recordGfciTest } from '../../../domain/circuitIdentification/recordGfciTest';
import { listRemovedConnections } from '../../../domain/circuitIdentification/testPreview';
import type { DocumentEdit } from '../../../domain/edits/editResult';
import type { FeedGraph } from '../../../domain/feedGraph/feedNode';
import { findEffectiveCircuit } from '../../../domain/feedGraph/queries';
import { formatInterrupterName, formatRecordedSupply } from '../../../formats/text/circuitTestText';
import { describeEntity } from '../../../formats/text/entityText';
import { formatCount, formatNameList } from '../../../formats/text/quantityText';
import { useDialogs } from '../../dialogs/useDialogs';
import { useAppStore } from '../../hooks/storeHooks';
import { useCommitEdit } from '../../hooks/useCommitEdit';

const MAX_LISTED_CONNECTION_COUNT = 5;

/** Each function resolves to false when the user cancels, and `recordTest` also when the save fails. */
export interface TestRecorder {
  /** Asks whether a device that is recorded elsewhere moves or is on both, and remembers the answer. */
  readonly resolveConflict: (graph: FeedGraph, deviceId: string) => Promise<boolean>;
  /** Asks whatever is still open, and saves the devices that lost and regained power as one edit. */
  readonly recordTest: (deviceIds: readonly string[]) => Promise<boolean>;
}

/** The result is stable for as long as `interrupterId` is. */
export function useRecordTest(interrupterId: string): TestRecorder {
  const store = useAppStore();
  const commitEdit = useCommitEdit();
  const { chooseItem, confirm } = useDialogs();

  return useMemo(() => {
    const resolutions = new Map<string, ConflictResolution>();

    async function resolveConflict(graph: FeedGraph, deviceId: string): Promise<boolean> {
      if (!hasCircuitConflict(graph, interrupterId, deviceId)) return true;
      const recordedName = formatRecordedSupply(graph, deviceId);
      const testedName = graph.breakersById.has(interrupterId)
        ? formatInterrupterName(graph, interrupterId)
        : formatRecordedSupply(graph, interrupterId);
      const resolution = await chooseItem<ConflictResolution>({
        title: `${graph.devicesById.get(deviceId)?.name} is recorded on ${recordedName}`,
        message: 'Try both halves of an outlet: they can be on different breakers.',
        items: [
          {
            value: 'move',
            icon: ArrowRightLeft,
            label: `Move it to ${testedName}`,
            detail: 'All of it lost power',
          },
          {
            value: 'both',
            icon: Split,
            label: 'It is on both',
            detail: 'A split outlet, or two circuits in one box',
          },
        ],
      });
      if (resolution) resolutions.set(deviceId, resolution);
      return resolution !== undefined;
    }

    async function createBreakerEdit(
      graph: FeedGraph,
      deviceIds: readonly string[],
    ): Promise<DocumentEdit | undefined> {
      const result = { interrupterId, deviceIds, resolutions };
      const circuits = graph.circuitsByBreakerId.get(interrupterId) ?? [];
      const newIds = deviceIds.filter((id) => findEffectiveCircuit(graph, id)?.breakerId !== interrupterId);
      if (circuits.length < 2 || newIds.length === 0) return recordBreakerTest(result);
      const circuitId = await chooseItem({
        title: `Which circuit of ${formatInterrupterName(graph, interrupterId)}?`,
        message: `It has several. Choose one for the ${formatCount(newIds.length, 'device')} not on it yet.`,
        items: circuits.map(({ id, name }) => ({ label: name, value: id })),
      });
      return circuitId === undefined ? undefined : recordBreakerTest(result, circuitId);
    }

    async function confirmRemovedConnections(graph: FeedGraph, edit: DocumentEdit): Promise<boolean> {
      const names = listRemovedConnections(selectDocument(store.getState()), edit).map(
        ({ id }) => describeEntity(graph, { type: 'connection', id }).name,
      );
      if (names.length === 0) return true;
      return confirm({
        title: `Remove ${formatCount(names.length, 'connection')}?`,
        message: `${formatNameList(names, MAX_LISTED_CONNECTION_COUNT)} would join two different circuits.`,
        confirmLabel: 'Remove and record',
      });
    }

    async function recordTest(deviceIds: readonly string[]): Promise<boolean> {
      const graph = selectFeedGraph(store.getState());
      for (const deviceId of deviceIds) {
        if (!resolutions.has(deviceId) && !(await resolveConflict(graph, deviceId))) return false;
      }
      const edit = graph.breakersById.has(interrupterId)
        ? await createBreakerEdit(graph, deviceIds)
        : recordGfciTest({ interrupterId, deviceIds, resolutions });
      if (!edit || !(await confirmRemovedConnections(graph, edit))) return false;
      return commitEdit(edit, `Recorded the test of ${formatInterrupterName(graph, interrupterId)}`, {
        hasUndoToast: deviceIds.length > 0,
      });
    }

    return { resolveConflict, recordTest };
  }, [interrupterId, store, commitEdit, chooseItem, confirm]);
}
