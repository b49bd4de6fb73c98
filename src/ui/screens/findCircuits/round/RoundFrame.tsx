import type { ComponentProps, JSX } from 'react';

import { selectProgressText } from '../../../../app/circuitTestSelectors';
import { selectFeedGraph } from '../../../../app/selectors';
import { useAppSelector } from '../../../hooks/storeHooks';
import { TestFrame } from '../TestFrame';

export function RoundFrame({
  interrupterId,
  ...frameProps
}: { readonly interrupterId: string } & ComponentProps<typeof TestFrame>): JSX.Element {
  const subtitle = useAppSelector((state) =>
    selectFeedGraph(state).devicesById.has(interrupterId)
      ? 'What does this GFCI protect?'
      : selectProgressText(state),
  );
  return <TestFrame subtitle={subtitle} {...frameProps} />;
}
