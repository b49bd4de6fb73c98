import Footprints from 'lucide-react-native/icons/footprints';
import Route from 'lucide-react-native/icons/route';
import Wrench from 'lucide-react-native/icons/wrench';
import type { JSX } from 'react';

import { listDownstreamDevices, listFedPanels } from '../../../domain/feedGraph/queries';
import type { Breaker } from '../../../domain/model/schemas';
import { formatCount } from '../../../formats/text/quantityText';
import { RowGroup } from '../../components/Card';
import { ENTITY_ICONS } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { useFeedGraph } from '../../hooks/storeHooks';
import { useAppNavigator } from '../../navigation/routes';
import { useIsAbovePanelDetail } from '../panel/useIsAbovePanelDetail';

/** The screens that start from a saved breaker. */
export function BreakerLinks({ breaker }: { readonly breaker: Breaker }): JSX.Element {
  const navigator = useAppNavigator();
  const graph = useFeedGraph();
  const isAbovePanelDetail = useIsAbovePanelDetail(breaker.panelId);
  const item = { type: 'breaker', id: breaker.id } as const;
  const isSupply = breaker.type === 'main' || breaker.role === 'backfeed';
  return (
    <RowGroup>
      <ListRow
        title="What this feeds"
        icon={Route}
        value={formatCount(listDownstreamDevices(graph, breaker.id).length, 'device')}
        onPress={() => navigator.navigate('ItemTrace', { item, direction: 'downstream' })}
      />
      {listFedPanels(graph, breaker.id).map((panel) => (
        <ListRow
          key={panel.id}
          title="Sub-panel"
          icon={ENTITY_ICONS.panel}
          value={panel.name}
          onPress={() => navigator.navigate('PanelDetail', { panelId: panel.id })}
        />
      ))}
      {!isSupply && (
        <ListRow
          title="Find what is on this breaker"
          icon={Footprints}
          onPress={() => navigator.navigate('FindCircuits', { breakerId: breaker.id })}
        />
      )}
      <ListRow
        title="Troubleshoot"
        icon={Wrench}
        onPress={() => navigator.navigate('TroubleshootStart', { target: item })}
      />
      {!isAbovePanelDetail && (
        <ListRow
          title="Show in the panel"
          icon={ENTITY_ICONS.panel}
          onPress={() =>
            navigator.navigate('PanelDetail', { panelId: breaker.panelId, highlightedBreakerId: breaker.id })
          }
        />
      )}
    </RowGroup>
  );
}
