import type { JSX } from 'react';

import type { FeedGraph } from '../../../domain/feedGraph/feedNode';
import type { Device } from '../../../domain/model/schemas';
import { describeSharedNeutral, formatDeviceNames } from '../../../formats/text/circuitTestText';
import { Notice } from '../../components/Notice';

interface InterrupterWarningsProps {
  readonly graph: FeedGraph;
  readonly interrupterId: string;
  readonly criticalLoads: readonly Device[];
}

/** What the user must know before turning off one breaker or GFCI outlet. */
export function InterrupterWarnings({
  graph,
  interrupterId,
  criticalLoads,
}: InterrupterWarningsProps): JSX.Element {
  const sharedNeutral = describeSharedNeutral(graph, interrupterId);
  return (
    <>
      {criticalLoads.length > 0 && (
        <Notice
          tone="danger"
          message={`${formatDeviceNames(criticalLoads)} must stay on`}
          detail="This test can cut its power. Go on only if it has a backup or can be off for now."
        />
      )}
      {sharedNeutral && <Notice tone="warning" {...sharedNeutral} />}
    </>
  );
}
