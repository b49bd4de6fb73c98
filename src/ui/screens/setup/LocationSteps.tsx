import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type JSX } from 'react';
import { View } from 'react-native';

import type { DocumentEdit } from '../../../domain/edits/editResult';
import { addFloor, addRoom } from '../../../domain/edits/quickAdd';
import { COMMON_FLOOR_NAMES, COMMON_ROOM_NAMES } from '../../../domain/model/commonNames';
import { listEntityRefs } from '../../../domain/model/entityLists';
import { ActionButton } from '../../components/ActionButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextButton } from '../../components/TextButton';
import { useFeedGraph } from '../../hooks/storeHooks';
import { useCommitEdit } from '../../hooks/useCommitEdit';
import { useAppNavigator } from '../../navigation/routes';
import { layoutStyles } from '../../theme/layoutStyles';
import { StepBody } from './StepBody';

interface NameSuggestionsProps {
  readonly names: readonly string[];
  readonly existingRecords: readonly { name: string }[];
  readonly createEdit: (name: string) => DocumentEdit;
}

function NameSuggestions({ names, existingRecords, createEdit }: NameSuggestionsProps): JSX.Element {
  const commit = useCommitEdit();
  return (
    <View style={layoutStyles.wrap}>
      {names.map((name) => {
        const isAdded = existingRecords.some((record) => record.name === name);
        return (
          <TextButton
            key={name}
            label={name}
            accessibilityLabel={`Add ${isAdded ? 'another ' : ''}${name}`}
            icon={isAdded ? Check : Plus}
            color={isAdded ? 'success' : 'link'}
            isOutlined
            onPress={() => commit(createEdit(name), `Added ${name}`)}
          />
        );
      })}
    </View>
  );
}

export function FloorsStep(): JSX.Element {
  const graph = useFeedGraph();
  const navigator = useAppNavigator();
  return (
    <StepBody
      question="Which floors are there?"
      hint="Tap each one that the home has."
      entities={listEntityRefs(graph, 'floor')}
    >
      <NameSuggestions names={COMMON_FLOOR_NAMES} existingRecords={graph.floors} createEdit={addFloor} />
      <ActionButton label="Add floor" icon={Plus} onPress={() => navigator.navigate('FloorEditor', {})} />
    </StepBody>
  );
}

export function RoomsStep(): JSX.Element {
  const graph = useFeedGraph();
  const navigator = useAppNavigator();
  const [chosenFloorId, setChosenFloorId] = useState('');
  const floor = graph.floorsById.get(chosenFloorId) ?? graph.sortedFloors[0];
  if (!floor) {
    return (
      <StepBody
        question="Which rooms are there?"
        hint="Rooms belong to a floor, so add one first."
        entities={[]}
      >
        <NameSuggestions names={COMMON_FLOOR_NAMES} existingRecords={[]} createEdit={addFloor} />
        <ActionButton label="Add room" icon={Plus} onPress={() => navigator.navigate('RoomEditor', {})} />
      </StepBody>
    );
  }
  const rooms = graph.roomsByFloorId.get(floor.id) ?? [];
  return (
    <StepBody
      question="Which rooms are there?"
      hint="Include the garage, attic and outside. Tap twice for two bedrooms."
      entities={rooms.map(({ id }) => ({ type: 'room', id }))}
    >
      <SegmentedControl
        label="Floor"
        isLabelHidden
        choices={graph.sortedFloors.map(({ id, name }) => ({ value: id, label: name }))}
        value={floor.id}
        onChange={setChosenFloorId}
      />
      <NameSuggestions
        names={COMMON_ROOM_NAMES}
        existingRecords={rooms}
        createEdit={(name) => addRoom(floor.id, name)}
      />
      <ActionButton
        label="Add room"
        icon={Plus}
        onPress={() => navigator.navigate('RoomEditor', { floorId: floor.id })}
      />
    </StepBody>
  );
}
