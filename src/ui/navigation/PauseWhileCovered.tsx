import { useIsFocused } from '@react-navigation/native';
import type { JSX, PropsWithChildren } from 'react';

import { IsScreenVisibleContext } from '../hooks/storeHooks';

/** A screen stays mounted under the next one. This pauses its `useVisibleSelector` hooks meanwhile. */
export function PauseWhileCovered({ children }: PropsWithChildren): JSX.Element {
  return <IsScreenVisibleContext value={useIsFocused()}>{children}</IsScreenVisibleContext>;
}
