import { useRef, useState } from 'react';

export interface ExclusiveAction {
  readonly isRunning: boolean;
  /** Ignores the call while an earlier action is running, so that a double tap acts once. */
  readonly run: (action: () => Promise<unknown>) => Promise<void>;
}

export function useExclusiveAction(): ExclusiveAction {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would admit a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  async function run(action: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, run };
}
