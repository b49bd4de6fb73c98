import type { JSX } from 'react';

import { selectMarkedDeviceCount } from '../../../../app/circuitTestSelectors';
import { selectFeedGraph } from '../../../../app/selectors';
import { canTestInterrupter } from '../../../../domain/circuitIdentification/breakerSafety';
import { discardPendingTest } from '../../../../domain/circuitIdentification/pendingTest';
import { formatInterrupterName } from '../../../../formats/text/circuitTestText';
import { useDialogs } from '../../../dialogs/useDialogs';
import { useAppSelector, useAppStore } from '../../../hooks/storeHooks';
import { useCommitEdit } from '../../../hooks/useCommitEdit';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useDeenergizedList } from '../useDeenergizedList';
import { useRecordTest } from '../useRecordTest';
import { CheckStep } from './CheckStep';
import { ConfirmStep } from './ConfirmStep';
import { MarkStep } from './MarkStep';
import { getRoundText } from './roundText';
import { UntestableStep } from './UntestableStep';

export type RoundPhase = 'check' | 'mark' | 'confirm';

interface InterrupterRoundProps {
  readonly interrupterId: string;
  readonly phase: RoundPhase;
  readonly onPhaseChange: (phase: RoundPhase) => void;
  /** Called when the round is recorded or skipped, with the interrupter on. */
  readonly onFinish: () => void;
  readonly onStop: () => void;
  readonly onSelectInterrupter: (interrupterId: string) => void;
  readonly onShowMenu: () => void;
}

/** The test of one breaker or GFCI outlet. Each phase begins only after the list of what is off is saved. */
export function InterrupterRound({
  interrupterId,
  phase,
  onPhaseChange,
  onFinish,
  onStop,
  onSelectInterrupter,
  onShowMenu,
}: InterrupterRoundProps): JSX.Element {
  const store = useAppStore();
  const commitEdit = useCommitEdit();
  const { confirm } = useDialogs();
  const { run } = useExclusiveAction();
  const { addInterrupters, removeInterrupters } = useDeenergizedList();
  const { resolveConflict, recordTest } = useRecordTest(interrupterId);
  const canTest = useAppSelector((state) => canTestInterrupter(selectFeedGraph(state), interrupterId));

  async function startMarking(): Promise<void> {
    if (await addInterrupters([interrupterId])) onPhaseChange('mark');
  }

  async function finishMarking(): Promise<void> {
    if (await removeInterrupters([interrupterId])) onPhaseChange('confirm');
  }

  async function skipMarking(): Promise<void> {
    const graph = selectFeedGraph(store.getState());
    const text = getRoundText(graph, interrupterId);
    const isRestored = await confirm({
      title: text.restoreInstruction,
      message: 'Skipping records nothing from this test. Devices that you added stay, without a breaker.',
      confirmLabel: text.restoredLabel,
      cancelLabel: 'Keep testing',
    });
    if (!isRestored || !(await removeInterrupters([interrupterId]))) return;
    if (selectMarkedDeviceCount(store.getState(), interrupterId) > 0) {
      // If this save fails, the marks remain as an unfinished test, which the next step shows.
      await commitEdit(
        discardPendingTest(interrupterId),
        `Skipped ${formatInterrupterName(graph, interrupterId)}`,
      );
    }
    onFinish();
  }

  async function recordDevices(deviceIds: readonly string[]): Promise<void> {
    if (await recordTest(deviceIds)) onFinish();
  }

  if (!canTest) {
    return (
      <UntestableStep
        interrupterId={interrupterId}
        onSelectInterrupter={onSelectInterrupter}
        onShowMenu={onShowMenu}
      />
    );
  }
  switch (phase) {
    case 'check':
      return (
        <CheckStep
          interrupterId={interrupterId}
          onStart={() => run(startMarking)}
          onSkip={onFinish}
          onStop={onStop}
          onSelectInterrupter={onSelectInterrupter}
        />
      );
    case 'mark':
      return (
        <MarkStep
          interrupterId={interrupterId}
          resolveConflict={resolveConflict}
          onRestored={() => run(finishMarking)}
          onSkip={() => run(skipMarking)}
        />
      );
    case 'confirm':
      return (
        <ConfirmStep
          interrupterId={interrupterId}
          onRecord={(deviceIds) => run(() => recordDevices(deviceIds))}
          onRepeat={() => onPhaseChange('check')}
        />
      );
  }
}
