import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { commitEdit } from '../../../app/editThunks';
import { selectFeedGraph } from '../../../app/selectors';
import { combineEdits, type DocumentEdit } from '../../../domain/edits/editResult';
import { updateStep } from '../../../domain/troubleshooting/sessionEdits';
import type { SessionStep } from '../../../domain/troubleshooting/sessionView';
import { useDialogs } from '../../dialogs/useDialogs';
import { describeCommitFailure, FORM_SAVE_FAILURE_MESSAGE } from '../../hooks/describeCommitFailure';
import { useAppStore } from '../../hooks/storeHooks';

export interface SessionEditor {
  readonly getNote: (step: SessionStep) => string;
  readonly setNote: (step: SessionStep, note: string) => void;
  /** Saves the typed notes and `edits` in one write. Resolves to true when nothing is left unsaved. */
  readonly save: (...edits: DocumentEdit[]) => Promise<boolean>;
  readonly saveError: string | undefined;
}

/** Holds typed notes until a write succeeds, and saves them before the screen is removed. */
export function useSessionEditor(steps: readonly SessionStep[]): SessionEditor {
  const store = useAppStore();
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const [draftsByStepId, setDraftsByStepId] = useState<Record<string, string>>({});
  const [saveError, setSaveError] = useState<string>();
  const getNote = (step: SessionStep): string => draftsByStepId[step.id] ?? step.note;
  const noteEdits = steps
    .filter((step) => getNote(step) !== step.note)
    .map((step) => updateStep(step.id, { note: getNote(step) }));

  async function save(...edits: DocumentEdit[]): Promise<boolean> {
    if (noteEdits.length + edits.length === 0) return true;
    const result = await store.dispatch(
      commitEdit(combineEdits(...noteEdits, ...edits), 'Updated troubleshooting'),
    );
    const isSaved = result.status === 'saved';
    const graph = selectFeedGraph(store.getState());
    setSaveError(isSaved ? undefined : describeCommitFailure(graph, result, FORM_SAVE_FAILURE_MESSAGE));
    return isSaved;
  }

  function confirmDiscard(): Promise<boolean> {
    return confirm({
      title: 'Discard your note?',
      message: 'It could not be saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(noteEdits.length > 0, async ({ data }) => {
    if ((await save()) || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    getNote,
    setNote: (step, note) => setDraftsByStepId((drafts) => ({ ...drafts, [step.id]: note })),
    save,
    saveError,
  };
}
