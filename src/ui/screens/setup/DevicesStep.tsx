import Footprints from 'lucide-react-native/icons/footprints';
import Plus from 'lucide-react-native/icons/plus';
import type { JSX } from 'react';
import { View } from 'react-native';

import { listEntityRefs } from '../../../domain/model/entityLists';
import { listSortedRooms } from '../../../domain/model/projectIndex';
import { ActionButton } from '../../components/ActionButton';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import { useFeedGraph } from '../../hooks/storeHooks';
import { useAppNavigator } from '../../navigation/routes';
import { layoutStyles } from '../../theme/layoutStyles';
import { useQuickAdd } from '../map/useQuickAdd';
import { StepBody } from './StepBody';

export function DevicesStep(): JSX.Element {
  const graph = useFeedGraph();
  const navigator = useAppNavigator();
  const showQuickAdd = useQuickAdd();
  return (
    <StepBody
      question="What is in each room?"
      hint="Tap a room to add its outlets, switches, lights and appliances."
      entities={listEntityRefs(graph, 'device', 'junction')}
    >
      <Notice
        icon={Footprints}
        message="Not sure which breaker?"
        action={{ label: 'Find circuits', onPress: () => navigator.navigate('FindCircuits', {}) }}
      />
      <View style={layoutStyles.wrap}>
        {listSortedRooms(graph).map((room) => (
          <TextButton
            key={room.id}
            label={room.name}
            accessibilityLabel={`Add to ${room.name}`}
            icon={Plus}
            isOutlined
            onPress={() => showQuickAdd(room)}
          />
        ))}
      </View>
      <ActionButton label="Add device" icon={Plus} onPress={() => navigator.navigate('DeviceEditor', {})} />
    </StepBody>
  );
}
