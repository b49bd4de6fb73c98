import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import type { CommitFailure } from '../../../app/editThunks';
import { selectFeedGraph } from '../../../app/selectors';
import { useDialogs } from '../../dialogs/useDialogs';
import { describeCommitFailure, FORM_SAVE_FAILURE_MESSAGE } from '../../hooks/describeCommitFailure';
import { useAppStore } from '../../hooks/storeHooks';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';

/** `canceled` means that the user declined a question asked during the save. */
export type SaveOutcome = { status: 'saved' | 'canceled' } | CommitFailure;

interface EditorFormOptions<Values extends FieldValues> {
  readonly schema: z.ZodType<Values, FieldValues>;
  readonly defaultValues: Values;
  readonly save: (values: Values) => Promise<SaveOutcome>;
  /** Leaves the editor after a save. The default goes back. */
  readonly onSaved?: () => void;
}

export interface EditorControls {
  readonly submit: () => Promise<void>;
  readonly isSaving: boolean;
  readonly saveError: string | undefined;
  /** Runs `navigate` without asking about unsaved input. */
  readonly leave: (navigate: () => void) => void;
}

/** Validation, a single save for a double tap, the save error, and the question before input is discarded. */
export function useEditorForm<Values extends FieldValues>({
  schema,
  defaultValues,
  save,
  onSaved,
}: EditorFormOptions<Values>): EditorControls & { readonly form: UseFormReturn<Values> } {
  const navigation = useNavigation();
  const store = useAppStore();
  const { confirm } = useDialogs();
  const { isRunning, run } = useExclusiveAction();
  const [saveError, setSaveError] = useState<string>();
  const [exit, setExit] = useState<{ navigate: () => void }>();
  const form = useForm<Values>({
    resolver: zodResolver(schema) as Resolver<Values>,
    defaultValues: defaultValues as DefaultValues<Values>,
    // A screen above the editor can change its record. Untouched fields follow, so that Save does not revert them.
    values: defaultValues,
    resetOptions: { keepDirtyValues: true },
  });
  // Reading `dirtyFields` subscribes to it, which `keepDirtyValues` requires.
  const { isDirty, dirtyFields } = form.formState;
  const hasUnsavedInput = isDirty && Object.keys(dirtyFields).length > 0;

  usePreventRemove(hasUnsavedInput && !exit, async ({ data }) => {
    const shouldDiscard = await confirm({
      title: 'Discard your changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });
  // Navigation waits for the render in which the removal guard is off.
  useEffect(() => {
    exit?.navigate();
  }, [exit]);

  function leave(navigate: () => void): void {
    setExit({ navigate });
  }

  async function saveValues(values: Values): Promise<void> {
    const outcome = await save(values);
    switch (outcome.status) {
      case 'saved':
        return leave(onSaved ?? (() => navigation.isFocused() && navigation.goBack()));
      case 'canceled':
        return undefined;
      default:
        return setSaveError(
          describeCommitFailure(selectFeedGraph(store.getState()), outcome, FORM_SAVE_FAILURE_MESSAGE),
        );
    }
  }

  function submit(): Promise<void> {
    setSaveError(undefined);
    return run(form.handleSubmit(saveValues, () => setSaveError('Check the fields marked in red')));
  }

  return { form, submit, isSaving: isRunning || exit !== undefined, saveError, leave };
}
