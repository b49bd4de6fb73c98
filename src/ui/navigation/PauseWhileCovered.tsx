import { useIsFocused } from '@react-navigation/native';
import type { JSX, PropsWithChildren } from 'react';

import { IsScreenVisibleContext } from '../hooks/storeHooks';

/** Wraps a screen that stays mounted under the others, to pause its `useVisibleSelector` hooks. */
export function PauseWhileCovered({ children }: PropsWithChildren): JSX.Element {
  return <IsScreenVisibleContext value={useIsFocused()}>{children}</IsScreenVisibleContext>;
}
