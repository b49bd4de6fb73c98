import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import type { JSX } from 'react';

import { getExclusionReason } from '../../../../domain/circuitIdentification/breakerSafety';
import type { FeedGraph } from '../../../../domain/feedGraph/feedNode';
import { listFedPanels } from '../../../../domain/feedGraph/queries';
import type { Device } from '../../../../domain/model/schemas';
import { formatBreakerLocation, formatInterrupterName } from '../../../../formats/text/circuitTestText';
import { formatCount, formatNameList } from '../../../../formats/text/quantityText';
import { TEST_BEFORE_TOUCHING } from '../../../../formats/text/shutoffText';
import { AppText } from '../../../components/AppText';
import { EmptyMessage } from '../../../components/EmptyMessage';
import { Notice } from '../../../components/Notice';
import { ShutoffList } from '../../../components/ShutoffList';
import { IconPicture, InstructionCard, InterrupterPicture } from '../InstructionCard';
import type { SearchResult } from './useBreakerSearch';

const TWO_FEEDS_ADVICE =
  'An answer may have been wrong, or it may be fed by two breakers. If it happens again, open nothing and call an electrician.';

function describeFailure(
  graph: FeedGraph,
  result: Exclude<SearchResult, { status: 'found' }>,
): { title: string; message: string } {
  switch (result.status) {
    case 'not_restored':
      return {
        title: 'The power did not come back',
        message:
          'So the test shows nothing. Push the breaker firmly off, then on, once, and press RESET on the GFCI outlets nearby.',
      };
    case 'unconfirmed':
      return { title: 'The last check did not confirm it', message: TWO_FEEDS_ADVICE };
    case 'not_found': {
      const panelNames = listFedPanels(graph, result.feederId ?? '').map(({ name }) => name);
      return {
        title:
          result.feederId === null
            ? 'No tested breaker turned it off'
            : `It gets power through ${formatNameList(panelNames)}`,
        message: `Its breaker may have been skipped, or be missing from the panel. ${TWO_FEEDS_ADVICE}`,
      };
    }
  }
}

interface SearchResultBodyProps {
  readonly graph: FeedGraph;
  readonly device: Device;
  readonly result: SearchResult;
  readonly isRecorded: boolean;
}

export function SearchResultBody({ graph, device, result, isRecorded }: SearchResultBodyProps): JSX.Element {
  if (result.status === 'found') {
    const breaker = graph.breakersById.get(result.breakerId);
    return (
      <>
        <InstructionCard
          picture={
            isRecorded ? (
              <IconPicture icon={CircleCheck} color="success" />
            ) : (
              <InterrupterPicture graph={graph} interrupterId={result.breakerId} />
            )
          }
          title={`${device.name} is on ${formatInterrupterName(graph, result.breakerId)}`}
          lines={
            isRecorded
              ? ['Recorded.']
              : [breaker && `${formatBreakerLocation(graph, breaker)}.`, 'Not recorded yet.']
          }
        />
        {isRecorded ? (
          <ShutoffList item={{ type: 'device', id: device.id }} />
        ) : (
          <Notice tone="warning" message={TEST_BEFORE_TOUCHING} />
        )}
      </>
    );
  }
  const excludedCount = graph.breakers.filter((breaker) => {
    const reason = getExclusionReason(graph, breaker);
    return reason !== null && breaker.type !== 'main' && breaker.role !== 'backfeed';
  }).length;
  return (
    <>
      <EmptyMessage icon={SearchX} {...describeFailure(graph, result)} />
      <Notice message="Nothing was recorded." />
      {result.status === 'not_found' && excludedCount > 0 && (
        <AppText variant="caption">
          Left out: {formatCount(excludedCount, 'breaker')} without a slot, recorded as off or tripped, or in
          a Federal Pacific or Zinsco panel.
        </AppText>
      )}
    </>
  );
}
