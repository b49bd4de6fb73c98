import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { moveFloor } from '../../domain/edits/homeEdits';
import { formatCount } from '../../formats/text/quantityText';
import { ActionButton } from '../components/ActionButton';
import { RowGroup } from '../components/Card';
import { IconButton } from '../components/IconButton';
import { ListRow } from '../components/ListRow';
import { ScreenFrame, ScrollBody } from '../components/ScreenFrame';
import { useFeedGraph } from '../hooks/storeHooks';
import { useCommitEdit } from '../hooks/useCommitEdit';
import type { RootScreenProps } from '../navigation/routes';
import { spacing } from '../theme/metrics';

export function FloorOrderScreen({ navigation }: RootScreenProps<'FloorOrder'>): JSX.Element {
  const { sortedFloors, roomsByFloorId } = useFeedGraph();
  const commit = useCommitEdit();
  return (
    <ScreenFrame
      title="Reorder floors"
      subtitle="As they appear on the map"
      footer={<ActionButton label="Done" tone="primary" onPress={() => navigation.goBack()} />}
    >
      <ScrollBody>
        <RowGroup>
          {sortedFloors.map(({ id, name }, floorIndex) => (
            <ListRow
              key={id}
              title={name}
              subtitle={formatCount(roomsByFloorId.get(id)?.length ?? 0, 'room')}
              accessory={
                <View style={styles.buttons}>
                  <IconButton
                    icon={ArrowUp}
                    color="link"
                    label={`Move ${name} up`}
                    isDisabled={floorIndex === 0}
                    onPress={() => commit(moveFloor(id, -1), `Moved ${name}`)}
                  />
                  <IconButton
                    icon={ArrowDown}
                    color="link"
                    label={`Move ${name} down`}
                    isDisabled={floorIndex === sortedFloors.length - 1}
                    onPress={() => commit(moveFloor(id, 1), `Moved ${name}`)}
                  />
                </View>
              }
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginRight: -spacing.md },
});
