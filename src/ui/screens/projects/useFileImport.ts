import {
  importFile,
  type ImportedProject,
  type ImportFailure,
  type RestoreReport,
} from '../../../app/importThunks';
import { describeImportError, describeImportWarnings } from '../../../formats/text/importText';
import { formatCount } from '../../../formats/text/quantityText';
import { useShowToast } from '../../dialogs/ToastHost';
import { useDialogs } from '../../dialogs/useDialogs';
import { describeSaveFailure } from '../../hooks/describeCommitFailure';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';
import { useAppNavigator } from '../../navigation/routes';

function describeImportFailure(failure: ImportFailure): string {
  return failure.status === 'rejected'
    ? describeImportError(failure.error)
    : describeSaveFailure(failure, 'Could not save. Check that the phone has free space.');
}

function describeRestore({ importedProjects, failedProjects }: RestoreReport): {
  title: string;
  message: string;
} {
  const failedLines = failedProjects.map(
    ({ name, failure }) => `• ${name}: ${describeImportFailure(failure)}`,
  );
  const importedLines = importedProjects.map(({ summary, warnings }) =>
    [`• ${summary.name}`, ...describeImportWarnings(warnings)].join(' '),
  );
  const sections = [
    failedLines.length > 0 && ['Not restored:', ...failedLines].join('\n'),
    importedLines.length > 0 && ['Restored:', ...importedLines].join('\n'),
  ];
  const totalText = formatCount(importedProjects.length + failedProjects.length, 'project');
  return {
    title:
      failedLines.length > 0
        ? `Restored ${importedProjects.length} of ${totalText}`
        : `Restored ${totalText}`,
    message: sections.filter(Boolean).join('\n\n'),
  };
}

export function useFileImport(): {
  readonly isImporting: boolean;
  readonly pickAndImport: () => Promise<void>;
} {
  const dispatch = useAppDispatch();
  const navigator = useAppNavigator();
  const showToast = useShowToast();
  const { showMessage } = useDialogs();
  const { filePicker } = useServices();
  const { isRunning, run } = useExclusiveAction();

  function reportImport({ summary, warnings }: ImportedProject): void {
    const sentences = describeImportWarnings(warnings);
    if (sentences.length === 0) showToast({ message: `Imported ${summary.name}` });
    else showMessage({ title: `Imported ${summary.name}, with changes`, message: sentences.join('\n\n') });
  }

  function reportFailure(failure: ImportFailure): void {
    showMessage({ title: 'Nothing was imported', message: describeImportFailure(failure) });
  }

  async function pickAndImport(): Promise<void> {
    const file = await filePicker
      .pickFile()
      .catch(() => reportFailure({ status: 'rejected', error: { code: 'read_failed' } }));
    if (!file) return;
    const result = await dispatch(importFile(file));
    if (result.status === 'table')
      navigator.navigate('ScheduleImport', { text: result.text, fileName: file.name });
    else if (result.status === 'imported') reportImport(result);
    else if (result.status === 'restored') showMessage(describeRestore(result));
    else reportFailure(result);
  }

  return { isImporting: isRunning, pickAndImport: () => run(pickAndImport) };
}
