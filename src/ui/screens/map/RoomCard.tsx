import Plus from 'lucide-react-native/icons/plus';
import type { JSX } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { selectFeedGraph } from '../../../app/selectors';
import { isDefined } from '../../../domain/collections';
import type { FeedGraph } from '../../../domain/feedGraph/feedNode';
import { findEffectiveCircuit } from '../../../domain/feedGraph/queries';
import type { EntityRef, ItemRef } from '../../../domain/model/document';
import { listRoomItems } from '../../../domain/model/projectIndex';
import type { Room } from '../../../domain/model/schemas';
import { formatCount } from '../../../formats/text/quantityText';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { useAppSelector } from '../../hooks/storeHooks';
import { colors } from '../../theme/colors';
import { layoutStyles } from '../../theme/layoutStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';
import { ItemChip } from './ItemChip';
import type { RoomRow } from './mapRows';

interface RoomCardProps {
  readonly row: RoomRow;
  /** Null outside selection mode. */
  readonly selectedIds: ReadonlySet<string> | null;
  readonly onOpen: (entity: EntityRef) => void;
  readonly onToggle: (item: ItemRef) => void;
  readonly onTrace: (item: ItemRef) => void;
  readonly onAdd: (room: Room) => void;
}

function describeRoom(graph: FeedGraph, roomId: string): string {
  const items = listRoomItems(graph, roomId);
  if (items.length === 0) return 'No devices yet';
  const circuitCount = new Set(items.map(({ id }) => findEffectiveCircuit(graph, id)).filter(isDefined)).size;
  return circuitCount === 0 ? 'No circuits yet' : formatCount(circuitCount, 'circuit');
}

export function RoomCard({
  row: { room, items, isFirstPart, isLastPart },
  selectedIds,
  onOpen,
  onToggle,
  onTrace,
  onAdd,
}: RoomCardProps): JSX.Element {
  const summary = useAppSelector((state) => describeRoom(selectFeedGraph(state), room.id));
  return (
    <View style={[styles.card, isFirstPart && styles.firstPart, isLastPart && styles.lastPart]}>
      {isFirstPart && (
        <View style={styles.header}>
          <Pressable
            role="button"
            aria-label={`Edit room ${room.name}, ${summary}`}
            onPress={() => onOpen({ type: 'room', id: room.id })}
            style={({ pressed }) => [styles.titleButton, pressed && layoutStyles.pressed]}
          >
            <View style={styles.titles}>
              <AppText variant="heading" numberOfLines={2} style={layoutStyles.shrink}>
                {room.name}
              </AppText>
              <AppText variant="caption">{summary}</AppText>
            </View>
          </Pressable>
          <IconButton icon={Plus} color="link" label={`Add to ${room.name}`} onPress={() => onAdd(room)} />
        </View>
      )}
      {items.length > 0 && (
        <View style={[styles.chips, isLastPart && styles.lastChips]}>
          {items.map((item, itemIndex) => (
            // The list recycles this card, and an index key lets it reuse the chips too.
            <ItemChip
              key={itemIndex}
              item={item}
              isSelected={selectedIds?.has(item.id)}
              onPress={selectedIds ? onToggle : onOpen}
              onLongPress={onTrace}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface },
  firstPart: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastPart: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  titleButton: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.sm },
  titles: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingHorizontal: spacing.md, paddingBottom: 6 },
  lastChips: { paddingBottom: spacing.md },
});
