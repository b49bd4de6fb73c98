import { useCallback } from 'react';

import type { UndoEntry } from '../../app/actions';
import { commitEdit, undoEdit } from '../../app/editThunks';
import { selectFeedGraph } from '../../app/selectors';
import type { DocumentEdit } from '../../domain/edits/editResult';
import { useShowToast } from '../dialogs/ToastHost';
import { describeCommitFailure } from './describeCommitFailure';
import { useAppStore } from './storeHooks';

/** Returns a stable function that undoes the last edit and reports the outcome in a toast. */
export function useUndoEdit(): (expectedEntry?: UndoEntry) => Promise<void> {
  const store = useAppStore();
  const showToast = useShowToast();
  return useCallback(
    async (expectedEntry) => {
      const result = await store.dispatch(undoEdit(expectedEntry));
      if (result.status === 'undone') showToast({ message: `Undone: ${result.description}` });
      else if (result.status === 'nothing_to_undo')
        showToast({ message: 'A later change has to be undone first' });
      else
        showToast({
          message: describeCommitFailure(selectFeedGraph(store.getState()), result),
          isError: true,
        });
    },
    [store, showToast],
  );
}

/** Resolves to true when the edit was saved. `description` is in the past tense: "Moved Dryer". */
export type CommitEdit = (
  edit: DocumentEdit,
  description: string,
  options?: { hasUndoToast: boolean },
) => Promise<boolean>;

/** Returns a stable function that commits an edit made outside a form, and shows any failure in a toast. */
export function useCommitEdit(): CommitEdit {
  const store = useAppStore();
  const showToast = useShowToast();
  const undo = useUndoEdit();
  return useCallback(
    async (edit, description, options) => {
      const result = await store.dispatch(commitEdit(edit, description));
      if (result.status !== 'saved') {
        showToast({
          message: describeCommitFailure(selectFeedGraph(store.getState()), result),
          isError: true,
        });
        return false;
      }
      if (options?.hasUndoToast && result.undoEntry) {
        showToast({ message: description, action: { label: 'Undo', onPress: () => undo(result.undoEntry) } });
      }
      return true;
    },
    [store, showToast, undo],
  );
}
