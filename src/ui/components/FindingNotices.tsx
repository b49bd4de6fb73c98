import type { JSX } from 'react';

import { selectUnitsLabel } from '../../app/selectors';
import type { Finding } from '../../domain/wiringRules/finding';
import { listFindings } from '../../domain/wiringRules/listFindings';
import { describeFinding } from '../../formats/text/findingText';
import { useAppSelector, useFeedGraph } from '../hooks/storeHooks';
import { Notice } from './Notice';

/** Shows the findings whose subject is `itemId`, or which mark it as their breaker. */
export function FindingNotices({ itemId }: { readonly itemId: string }): JSX.Element {
  const graph = useFeedGraph();
  const unitsLabel = useAppSelector(selectUnitsLabel);
  const isRelevant = ({ item, breakerIds }: Finding): boolean =>
    item.id === itemId || breakerIds.includes(itemId);
  return (
    <>
      {listFindings(graph)
        .filter(isRelevant)
        .map((finding, findingIndex) => {
          const { title, detail } = describeFinding(graph, finding, unitsLabel);
          return (
            <Notice key={findingIndex} tone="warning" message={`Worth checking: ${title}`} detail={detail} />
          );
        })}
    </>
  );
}
