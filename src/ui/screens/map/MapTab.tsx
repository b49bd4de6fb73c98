import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo, useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemRef } from '../../../domain/model/document';
import { ActionButton } from '../../components/ActionButton';
import { EmptyMessage } from '../../components/EmptyMessage';
import { ENTITY_ICONS } from '../../components/icons';
import { ScrollBody } from '../../components/ScreenFrame';
import { TextButton } from '../../components/TextButton';
import { VirtualList } from '../../components/VirtualList';
import { useFeedGraph } from '../../hooks/storeHooks';
import { useAppNavigator } from '../../navigation/routes';
import { useOpenEntity } from '../../navigation/useOpenEntity';
import { layoutStyles } from '../../theme/layoutStyles';
import { FloorHeading } from './FloorHeading';
import { MapFooter } from './MapFooter';
import { getMapRows } from './mapRows';
import { RoomCard } from './RoomCard';
import { SelectionBar } from './SelectionBar';
import { UnmappedDevicesNotice } from './UnmappedDevicesNotice';
import { useQuickAdd } from './useQuickAdd';

export function MapTab(): JSX.Element {
  const graph = useFeedGraph();
  const navigator = useAppNavigator();
  const openEntity = useOpenEntity();
  const showQuickAdd = useQuickAdd();
  const rows = useMemo(() => getMapRows(graph), [graph]);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);

  const exitSelection = useCallback(() => setSelectedIds(null), []);
  const openTrace = useCallback((item: ItemRef) => navigator.navigate('ItemTrace', { item }), [navigator]);
  const toggleItem = useCallback(({ id }: ItemRef) => {
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(id)) nextIds.add(id);
      return nextIds;
    });
  }, []);

  if (rows.length === 0) {
    return (
      <ScrollBody isCentered>
        <EmptyMessage
          icon={ENTITY_ICONS.floor}
          title="Nothing on the map yet"
          message="Start with a floor, then add its rooms and what is in them."
        >
          <ActionButton
            label="Add floor"
            tone="primary"
            icon={Plus}
            onPress={() => navigator.navigate('FloorEditor', {})}
          />
        </EmptyMessage>
      </ScrollBody>
    );
  }

  const hasItems = graph.devices.length + graph.junctionBoxes.length > 0;
  return (
    <>
      <VirtualList
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.kind}
        renderItem={({ item: row }) =>
          row.kind === 'floor' ? (
            <FloorHeading floor={row.floor} hasRooms={row.hasRooms} />
          ) : (
            <RoomCard
              row={row}
              selectedIds={selectedIds}
              onOpen={openEntity}
              onToggle={toggleItem}
              onTrace={openTrace}
              onAdd={showQuickAdd}
            />
          )
        }
        ListHeaderComponent={
          <>
            <UnmappedDevicesNotice />
            {hasItems && (
              <View style={[layoutStyles.wrap, styles.tools]}>
                <TextButton
                  label="Worth checking"
                  icon={ClipboardCheck}
                  onPress={() => navigator.navigate('Findings')}
                />
                <TextButton
                  label="Select"
                  icon={ListChecks}
                  onPress={() => setSelectedIds(selectedIds ? null : new Set())}
                />
              </View>
            )}
          </>
        }
        ListFooterComponent={<MapFooter />}
      />
      {selectedIds && <SelectionBar selectedIds={selectedIds} onExit={exitSelection} />}
    </>
  );
}

const styles = StyleSheet.create({
  tools: { justifyContent: 'space-between' },
});
