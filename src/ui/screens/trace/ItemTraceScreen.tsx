import Route from 'lucide-react-native/icons/route';
import type { JSX } from 'react';

import { hasEntity } from '../../../domain/model/entityLists';
import { describeEntity } from '../../../formats/text/entityText';
import { joinDetails } from '../../../formats/text/quantityText';
import { ActionButton } from '../../components/ActionButton';
import { EmptyMessage } from '../../components/EmptyMessage';
import { ScreenFrame, ScrollBody } from '../../components/ScreenFrame';
import { useFeedGraph } from '../../hooks/storeHooks';
import type { RootScreenProps } from '../../navigation/routes';
import { TraceView } from './TraceView';

export function ItemTraceScreen({ route, navigation }: RootScreenProps<'ItemTrace'>): JSX.Element {
  const { item, direction } = route.params;
  const graph = useFeedGraph();
  const { name, location } = describeEntity(graph, item);
  return (
    <ScreenFrame title="Trace" subtitle={joinDetails(name, location)}>
      {hasEntity(graph, item) ? (
        <TraceView item={item} initialDirection={direction} />
      ) : (
        <ScrollBody isCentered>
          <EmptyMessage icon={Route} title="This item was deleted" message="There is nothing left to trace.">
            <ActionButton label="Go back" tone="primary" onPress={() => navigation.goBack()} />
          </EmptyMessage>
        </ScrollBody>
      )}
    </ScreenFrame>
  );
}
