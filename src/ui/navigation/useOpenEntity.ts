import { useCallback } from 'react';

import { selectFeedGraph } from '../../app/selectors';
import type { EntityRef } from '../../domain/model/document';
import { useAppStore } from '../hooks/storeHooks';
import { useAppNavigator } from './routes';

export const EDITOR_ROUTES = {
  floor: 'FloorEditor',
  room: 'RoomEditor',
  panel: 'PanelEditor',
  breaker: 'BreakerEditor',
  circuit: 'CircuitEditor',
  device: 'DeviceEditor',
  junction: 'JunctionBoxEditor',
} as const;

/** Returns a stable function that opens an entity's screen. A connection opens the item that it feeds. */
export function useOpenEntity(): (entity: EntityRef) => void {
  const navigator = useAppNavigator();
  const store = useAppStore();
  return useCallback(
    (entity) => {
      const connection = selectFeedGraph(store.getState()).connections.find(({ id }) => id === entity.id);
      const { type, id } = connection ? { type: connection.toType, id: connection.toId } : entity;
      if (type === 'panel' && !connection) navigator.navigate('PanelDetail', { panelId: id });
      else if (type !== 'connection') navigator.navigate(EDITOR_ROUTES[type], { id });
    },
    [navigator, store],
  );
}
