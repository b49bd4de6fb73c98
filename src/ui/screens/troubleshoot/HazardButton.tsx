import type { JSX } from 'react';

import { Notice } from '../../components/Notice';
import { useHazardDialogs, type HazardContext } from './useHazardDialogs';

export function HazardButton({ context }: { readonly context?: HazardContext }): JSX.Element {
  const { showHazardList } = useHazardDialogs(context);
  return (
    <Notice
      tone="danger"
      message="Burning smell, heat or sparks?"
      action={{ label: 'Stop now', onPress: showHazardList }}
    />
  );
}
