import { serializeAllProjects } from '../../../app/exportThunks';
import { createFileName } from '../../../formats/fileName';
import { BACKUP_FILE_EXTENSION, MAX_BACKUP_FILE_BYTES } from '../../../formats/projectFile/backupFile';
import { formatSortableDate } from '../../../formats/text/dateText';
import { formatMegabytes } from '../../../formats/text/importText';
import { formatCount, formatNameList } from '../../../formats/text/quantityText';
import { useDialogs } from '../../dialogs/useDialogs';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useFileSharing } from '../../hooks/useFileSharing';
import { useServices } from '../../hooks/useServices';

export function useBackup(): { readonly isBackingUp: boolean; readonly backUpProjects: () => Promise<void> } {
  const dispatch = useAppDispatch();
  const { exportCache, getCurrentTime } = useServices();
  const { confirm, showMessage } = useDialogs();
  const { shareFile } = useFileSharing();
  const { isRunning, run } = useExclusiveAction();

  function confirmSkippedProjects(skippedNames: readonly string[], projectCount: number): Promise<boolean> {
    return confirm({
      title: `${formatCount(skippedNames.length, 'project')} cannot be read`,
      message: `The backup will not include ${formatNameList(skippedNames)}. Open each from the Projects list to export it as it is.`,
      confirmLabel: `Back up ${formatCount(projectCount, 'project')}`,
    });
  }

  async function backUpProjects(): Promise<void> {
    const backup = await dispatch(serializeAllProjects());
    if (backup.status === 'too_large') {
      return showMessage({
        title: 'Too much for one backup',
        message: `A backup holds up to ${formatMegabytes(MAX_BACKUP_FILE_BYTES)}. Export the largest projects one by one and delete them, then try again.`,
      });
    }
    if (
      backup.skippedNames.length > 0 &&
      !(await confirmSkippedProjects(backup.skippedNames, backup.projectCount))
    )
      return;
    const fileName = createFileName(
      `Busbar backup ${formatSortableDate(getCurrentTime())}`,
      BACKUP_FILE_EXTENSION,
    );
    return shareFile('backup', () => exportCache.writeTextFile(fileName, backup.text, 'application/json'));
  }

  return { isBackingUp: isRunning, backUpProjects: () => run(backUpProjects) };
}
