import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type JSX,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useServices } from '../hooks/useServices';
import { colors } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';

/** Resolves to the value passed to `close`, or to undefined when the dialog is dismissed. */
export type ShowDialog = <Result>(
  render: (close: (result?: Result) => void) => ReactNode,
) => Promise<Result | undefined>;

interface OpenDialog {
  readonly key: number;
  readonly content: ReactNode;
  readonly dismiss: () => void;
}

const FADE_IN = FadeIn.duration(120);
const ShowDialogContext = createContext<ShowDialog | null>(null);

function DialogLayer({
  dialog,
  isTopmost,
}: {
  readonly dialog: OpenDialog;
  readonly isTopmost: boolean;
}): JSX.Element {
  const { interceptBackButton } = useServices();
  useEffect(() => interceptBackButton(dialog.dismiss), [interceptBackButton, dialog]);
  return (
    <Animated.View
      entering={FADE_IN}
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={dialog.dismiss}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.content}>
        {dialog.content}
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/**
 * Draws dialogs as ordinary views above the navigator. A native modal would hide toasts, and on iOS it
 * blocks a share sheet or a second modal that opens while it closes.
 */
export function DialogHost({ children }: PropsWithChildren): JSX.Element {
  const [dialogs, setDialogs] = useState<readonly OpenDialog[]>([]);
  const nextKeyRef = useRef(0);

  const showDialog = useCallback<ShowDialog>(
    (render) =>
      new Promise((resolve) => {
        const key = nextKeyRef.current++;
        function close(result?: Parameters<typeof resolve>[0]): void {
          setDialogs((current) => current.filter((dialog) => dialog.key !== key));
          resolve(result);
        }
        Keyboard.dismiss();
        const dialog = { key, content: render(close), dismiss: () => close() };
        setDialogs((current) => [...current, dialog]);
      }),
    [],
  );

  return (
    <ShowDialogContext value={showDialog}>
      <View aria-hidden={dialogs.length > 0} collapsable={false} style={layoutStyles.fill}>
        {children}
      </View>
      {dialogs.map((dialog) => (
        <DialogLayer key={dialog.key} dialog={dialog} isTopmost={dialog === dialogs.at(-1)} />
      ))}
    </ShowDialogContext>
  );
}

/** The returned function is stable. A dialog can use the store and the services, but not navigation. */
export function useShowDialog(): ShowDialog {
  const showDialog = useContext(ShowDialogContext);
  if (!showDialog) throw new Error('useShowDialog requires a DialogHost ancestor');
  return showDialog;
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  content: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
});
