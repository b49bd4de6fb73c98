import type { JSX } from 'react';

import { Notice } from '../../components/Notice';
import { useFeedGraph } from '../../hooks/storeHooks';
import { useAppNavigator } from '../../navigation/routes';

/** Links to the records that a breaker test needs and that the home lacks. */
export function MissingRecords(): JSX.Element {
  const { floors, rooms, panels, breakers } = useFeedGraph();
  const { navigate } = useAppNavigator();
  const [firstPanel] = panels;
  return (
    <>
      {!firstPanel && (
        <Notice
          message="No panel yet"
          action={{ label: 'Add a panel', onPress: () => navigate('PanelEditor', {}) }}
        />
      )}
      {firstPanel && breakers.every(({ slot, type }) => slot === null || type === 'main') && (
        <Notice
          message="No breakers in their slots yet"
          action={{
            label: 'Add breakers',
            onPress: () => navigate('PanelDetail', { panelId: firstPanel.id }),
          }}
        />
      )}
      {rooms.length === 0 && (
        <Notice
          message="No rooms yet"
          action={
            floors.length === 0
              ? { label: 'Add a floor', onPress: () => navigate('FloorEditor', {}) }
              : { label: 'Add a room', onPress: () => navigate('RoomEditor', {}) }
          }
        />
      )}
    </>
  );
}
