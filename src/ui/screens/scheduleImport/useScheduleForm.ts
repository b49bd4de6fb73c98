import { useMemo, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import type { UndoEntry } from '../../../app/actions';
import { commitEdit } from '../../../app/editThunks';
import { createProjectWithEdit } from '../../../app/scheduleThunks';
import { selectFeedGraph, selectSettings } from '../../../app/selectors';
import { MAX_PROJECT_NAME_LENGTH } from '../../../domain/model/limits';
import { projectSchema } from '../../../domain/model/schemas';
import type { Settings } from '../../../domain/model/settings';
import { importSchedule, type ImportRequest } from '../../../formats/schedule/planImport';
import { shortenText } from '../../../formats/schedule/scheduleText';
import { capitalizeText } from '../../../formats/text/quantityText';
import { useShowToast } from '../../dialogs/ToastHost';
import { requiredNameSchema } from '../../editors/form/formSchemas';
import { useEditorForm } from '../../editors/form/useEditorForm';
import { useAppSelector, useAppStore } from '../../hooks/storeHooks';
import { useUndoEdit } from '../../hooks/useCommitEdit';
import { useAppNavigator, type RootStackParams } from '../../navigation/routes';

const DEFAULT_PROJECT_NAME = 'My home';
const EDIT_DESCRIPTION = 'Imported a spreadsheet';

const scheduleFormSchema = z.object({
  pastedText: z.string(),
  /** When false, the destination is the open project. */
  isNewProject: z.boolean(),
  projectName: requiredNameSchema.pipe(projectSchema.shape.name),
  answers: z.array(z.object({ decisionId: z.string(), value: z.string() })),
});

type ScheduleFormValues = z.infer<typeof scheduleFormSchema>;

export interface ScheduleForm extends ReturnType<typeof useEditorForm<ScheduleFormValues>> {
  readonly request: ImportRequest;
  readonly isNewProject: boolean;
  readonly setAnswer: (decisionId: string, value: string) => void;
}

function getDefaultProjectName(fileName = ''): string {
  const stem = fileName
    .replace(/\.\w{1,5}$| - (?:breakers|devices)(?=\.)/gi, '')
    .replace(/[_-]+/g, ' ')
    .trim();
  return capitalizeText(shortenText(stem, MAX_PROJECT_NAME_LENGTH - 1)) || DEFAULT_PROJECT_NAME;
}

function createRequest(
  text: string,
  answers: ScheduleFormValues['answers'],
  settings: Settings,
): ImportRequest {
  return { text, settings, answers: new Map(answers.map(({ decisionId, value }) => [decisionId, value])) };
}

/** Holds the user's input, and writes the import on submit. `fileText` takes the place of pasted text. */
export function useScheduleForm({
  text: fileText,
  fileName,
  projectId,
}: RootStackParams['ScheduleImport']): ScheduleForm {
  const store = useAppStore();
  const navigator = useAppNavigator();
  const showToast = useShowToast();
  const undo = useUndoEdit();
  const settings = useAppSelector(selectSettings);
  const undoEntryRef = useRef<UndoEntry>(undefined);

  const editor = useEditorForm({
    schema: scheduleFormSchema,
    defaultValues: {
      pastedText: '',
      isNewProject: projectId === undefined,
      projectName: getDefaultProjectName(fileName),
      answers: [],
    },
    async save(values: ScheduleFormValues) {
      const edit = importSchedule(createRequest(fileText ?? values.pastedText, values.answers, settings));
      const result = await store.dispatch(
        values.isNewProject
          ? createProjectWithEdit(values.projectName, edit, EDIT_DESCRIPTION)
          : commitEdit(edit, EDIT_DESCRIPTION),
      );
      if (result.status === 'saved') undoEntryRef.current = result.undoEntry;
      return result;
    },
    onSaved() {
      const undoEntry = undoEntryRef.current;
      const hasDevices = selectFeedGraph(store.getState()).devices.length > 0;
      navigator.popTo('ProjectHome', { screen: hasDevices ? 'Map' : 'Panels' });
      showToast({
        message: EDIT_DESCRIPTION,
        action: undoEntry && { label: 'Undo', onPress: () => undo(undoEntry) },
      });
    },
  });
  const { control, getValues, setValue } = editor.form;
  const pastedText = useWatch({ control, name: 'pastedText' });
  const isNewProject = useWatch({ control, name: 'isNewProject' });
  const answers = useWatch({ control, name: 'answers' });
  const request = useMemo(
    () => createRequest(fileText ?? pastedText, answers, settings),
    [fileText, pastedText, answers, settings],
  );

  function setAnswer(decisionId: string, value: string): void {
    const otherAnswers = getValues('answers').filter((answer) => answer.decisionId !== decisionId);
    setValue('answers', [...otherAnswers, { decisionId, value }], { shouldDirty: true });
  }

  return { ...editor, request, isNewProject, setAnswer };
}
