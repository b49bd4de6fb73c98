import { useMemo } from 'react';

import { updateDeenergizedBreakers } from '../../../app/editThunks';
import { removeDuplicates } from '../../../domain/collections';
import { useShowToast } from '../../dialogs/ToastHost';
import { useAppDispatch } from '../../hooks/storeHooks';

/** Each function resolves to true once the list is saved, and shows a failure in a toast. */
export interface DeenergizedList {
  /** Must succeed before the user is told to turn the interrupters off. */
  readonly addInterrupters: (interrupterIds: readonly string[]) => Promise<boolean>;
  /** Call only after the user has said that the interrupters are on. */
  readonly removeInterrupters: (interrupterIds: readonly string[]) => Promise<boolean>;
}

export function useDeenergizedList(): DeenergizedList {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  return useMemo(() => {
    async function saveList(
      update: (ids: readonly string[]) => string[],
      failureMessage: string,
    ): Promise<boolean> {
      const { status } = await dispatch(updateDeenergizedBreakers(update));
      if (status !== 'saved') showToast({ message: failureMessage, isError: true });
      return status === 'saved';
    }
    return {
      addInterrupters: (interrupterIds) =>
        saveList(
          (ids) => removeDuplicates([...ids, ...interrupterIds]),
          'Could not save. Turn nothing off, and try again.',
        ),
      removeInterrupters: (interrupterIds) =>
        saveList(
          (ids) => ids.filter((id) => !interrupterIds.includes(id)),
          'Could not save, so it is still listed as off. Try again.',
        ),
    };
  }, [dispatch, showToast]);
}
