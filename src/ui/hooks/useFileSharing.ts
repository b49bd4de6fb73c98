import { useState } from 'react';

import type { ExportedFile } from '../../platform/AppServices';
import { useDialogs } from '../dialogs/useDialogs';
import { useExclusiveAction } from './useExclusiveAction';
import { useServices } from './useServices';

export interface FileSharing {
  /** The `key` of the export that is being prepared or shared, or null. */
  readonly activeKey: string | null;
  /** Creates a file and opens the share sheet. A failure of either step shows a dialog that offers a retry. */
  readonly shareFile: (key: string, createFile: () => Promise<ExportedFile>) => Promise<void>;
}

/** Lets the busy state render before synchronous serialization blocks the JavaScript thread. */
function waitForNextFrame(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => resolve()));
}

export function useFileSharing(): FileSharing {
  const { shareSheet } = useServices();
  const { confirm } = useDialogs();
  const { isRunning, run } = useExclusiveAction();
  const [lastKey, setLastKey] = useState<string | null>(null);

  async function retryOnFailure<Result>(
    task: () => Promise<Result>,
    title: string,
    message: string,
  ): Promise<Result | undefined> {
    try {
      return await task();
    } catch {
      const shouldRetry = await confirm({ title, message, confirmLabel: 'Try again', cancelLabel: 'Close' });
      return shouldRetry ? retryOnFailure(task, title, message) : undefined;
    }
  }

  function shareFile(key: string, createFile: () => Promise<ExportedFile>): Promise<void> {
    return run(async () => {
      setLastKey(key);
      await waitForNextFrame();
      const file = await retryOnFailure(
        createFile,
        'Could not create the file',
        'Check that the phone has free space. Your projects are unchanged.',
      );
      if (!file) return;
      await retryOnFailure(
        () => shareSheet.shareFile(file),
        'Could not open sharing',
        `“${file.name}” is ready and has been kept.`,
      );
    });
  }

  return { activeKey: isRunning ? lastKey : null, shareFile };
}
