import { createToastHook, ToastProvider } from '@gluestack-ui/toast';
import { OverlayProvider } from '@gluestack-ui/overlay';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type JSX,
  type PropsWithChildren,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { ToastCard, type ToastContent } from './ToastCard';

const TOAST_ID = 'toast';
const TOAST_DURATION_MS = 5000;

type ShowToast = (content: ToastContent) => void;

const ShowToastContext = createContext<ShowToast | null>(null);
const useLibraryToast = createToastHook(View, null);

/**
 * Shows one toast at a time, and closes it by replacing its content. With the library's own timer or exit
 * animation, a toast that is closing would also remove the next one.
 */
function ToastPresenter({ children }: PropsWithChildren): JSX.Element {
  const { show } = useLibraryToast();
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  const showToast = useCallback<ShowToast>(
    (content) => {
      function closeToast(): void {
        show({ id: TOAST_ID, duration: null, render: () => null });
      }
      clearTimeout(timerRef.current);
      timerRef.current = setTimeout(closeToast, TOAST_DURATION_MS);
      show({ id: TOAST_ID, duration: null, render: () => <ToastCard {...content} onClose={closeToast} /> });
      AccessibilityInfo.announceForAccessibility(content.message);
    },
    [show],
  );

  return <ShowToastContext value={showToast}>{children}</ShowToastContext>;
}

export function ToastHost({ children }: PropsWithChildren): JSX.Element {
  return (
    <OverlayProvider>
      <ToastProvider>
        <ToastPresenter>{children}</ToastPresenter>
      </ToastProvider>
    </OverlayProvider>
  );
}

/** The returned function is stable. */
export function useShowToast(): ShowToast {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useShowToast requires a ToastHost ancestor');
  return showToast;
}
