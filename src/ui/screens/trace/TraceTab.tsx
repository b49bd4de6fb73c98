import Route from 'lucide-react-native/icons/route';
import { useState, type JSX } from 'react';

import type { ItemRef } from '../../../domain/model/document';
import { hasEntity, listEntityRefs } from '../../../domain/model/entityLists';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { EmptyMessage } from '../../components/EmptyMessage';
import { EntityRow } from '../../components/EntityRow';
import { ScrollBody } from '../../components/ScreenFrame';
import { useDialogs } from '../../dialogs/useDialogs';
import { useFeedGraph } from '../../hooks/storeHooks';
import { useAppNavigator } from '../../navigation/routes';
import { TraceView } from './TraceView';

export function TraceTab(): JSX.Element {
  const graph = useFeedGraph();
  const navigator = useAppNavigator();
  const { pickEntities } = useDialogs();
  const [item, setItem] = useState<ItemRef>();

  async function pickItem(): Promise<void> {
    const entities = listEntityRefs(graph, 'device', 'junction', 'breaker', 'circuit', 'panel');
    const result = await pickEntities({ title: 'Trace from', entities, selectedIds: item && [item.id] });
    if (result?.status === 'picked') setItem(entities.find(({ id }) => id === result.entities[0]?.id));
  }

  if (item && hasEntity(graph, item)) {
    const changeLabel = (
      <AppText variant="strong" color="link">
        Change
      </AppText>
    );
    const header = (
      <RowGroup>
        <EntityRow
          entity={item}
          subtitle=""
          accessory={null}
          trailing={changeLabel}
          accessibilityLabel="Change the start item"
          onPress={pickItem}
        />
      </RowGroup>
    );
    return <TraceView key={item.id} item={item} header={header} />;
  }

  return (
    <ScrollBody isCentered>
      {graph.nodesByItemId.size > 0 ? (
        <EmptyMessage
          icon={Route}
          title="Follow the power"
          message="Pick an outlet to see its breaker, or a breaker to see what it feeds. You can also press and hold anything on the map."
        >
          <ActionButton label="Choose where to start" tone="primary" onPress={pickItem} />
        </EmptyMessage>
      ) : (
        <EmptyMessage
          icon={Route}
          title="Nothing to trace yet"
          message="Add a panel and some devices, and this shows what feeds what."
        >
          <ActionButton
            label="Add panel"
            tone="primary"
            onPress={() => navigator.navigate('PanelEditor', {})}
          />
        </EmptyMessage>
      )}
    </ScrollBody>
  );
}
