import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type JSX } from 'react';

import type { EntityType } from '../../domain/model/document';
import { listEntityRefs } from '../../domain/model/entityLists';
import { RECORD_TYPE_NAMES } from '../../formats/text/entityText';
import { capitalizeText, formatCount } from '../../formats/text/quantityText';
import { ActionButton } from '../components/ActionButton';
import { EmptyMessage } from '../components/EmptyMessage';
import { EntityList } from '../components/EntityList';
import { ENTITY_ICONS } from '../components/icons';
import { ScreenFrame } from '../components/ScreenFrame';
import { useFeedGraph } from '../hooks/storeHooks';
import type { RootScreenProps } from '../navigation/routes';
import { useAddEntity } from '../navigation/useAddEntity';

const EMPTY_MESSAGES: Record<EntityType, string> = {
  floor: 'Floors group the rooms on the map.',
  room: 'Rooms hold the outlets, lights and switches.',
  panel: 'A panel is the metal box that holds the breakers.',
  breaker: 'Each breaker belongs to a panel.',
  circuit: 'A circuit links a breaker to everything that it feeds.',
  device: 'Devices are outlets, switches, lights and appliances.',
  junction: 'A junction box joins wires behind a blank cover.',
  connection: 'Open a device and fill in “Gets power from” to record one.',
};

export function EntityListScreen({ route, navigation }: RootScreenProps<'EntityList'>): JSX.Element {
  const { type } = route.params;
  const graph = useFeedGraph();
  const addEntity = useAddEntity();
  const entities = useMemo(() => listEntityRefs(graph, type), [graph, type]);
  const { singular, plural } = RECORD_TYPE_NAMES[type];
  return (
    <ScreenFrame
      title={capitalizeText(plural)}
      subtitle={formatCount(entities.length, singular, plural)}
      footer={
        type === 'connection' ? (
          <ActionButton
            label="Choose a device to connect"
            onPress={() => navigation.push('EntityList', { type: 'device' })}
          />
        ) : (
          <ActionButton
            label={`Add ${singular}`}
            tone="primary"
            icon={Plus}
            onPress={() => addEntity(type)}
          />
        )
      }
    >
      <EntityList
        entities={entities}
        ListEmptyComponent={
          <EmptyMessage icon={ENTITY_ICONS[type]} title={`No ${plural} yet`} message={EMPTY_MESSAGES[type]} />
        }
      />
    </ScreenFrame>
  );
}
