import Check from 'lucide-react-native/icons/check';
import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectFeedGraph } from '../../../app/selectors';
import type { ItemRef } from '../../../domain/model/document';
import { getWiredItemRef } from '../../../domain/model/projectIndex';
import { isDevice, type WiredItem } from '../../../domain/model/schemas';
import { AppText } from '../../components/AppText';
import {
  BreakerBadges,
  formatSpokenBadges,
  getBreakerBadges,
  type BreakerBadge,
} from '../../components/BreakerBadges';
import { DEVICE_ICONS, ENTITY_ICONS } from '../../components/icons';
import { RaisedPressable } from '../../components/RaisedPressable';
import { useAppSelector } from '../../hooks/storeHooks';
import { colors } from '../../theme/colors';
import { getVisibleIconColor } from '../../theme/contrast';
import { spacing } from '../../theme/metrics';

const TRACE_ACTIONS = [{ name: 'longpress', label: 'Trace' }];

interface ItemChipProps {
  readonly item: WiredItem;
  /** Undefined outside selection mode. */
  readonly isSelected?: boolean;
  readonly onPress: (item: ItemRef) => void;
  readonly onLongPress: (item: ItemRef) => void;
}

function hasSameBadges(first: readonly BreakerBadge[], second: readonly BreakerBadge[]): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export const ItemChip = memo(function ItemChip({
  item,
  isSelected,
  onPress,
  onLongPress,
}: ItemChipProps): JSX.Element {
  const itemRef = getWiredItemRef(item);
  const badges = useAppSelector((state) => getBreakerBadges(selectFeedGraph(state), itemRef), hasSameBadges);
  const TypeIcon = isDevice(item) ? DEVICE_ICONS[item.type] : ENTITY_ICONS.junction;
  return (
    <RaisedPressable
      tone={isSelected ? 'selected' : 'neutral'}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={`${item.name}, ${formatSpokenBadges(badges)}`}
      accessibilityActions={TRACE_ACTIONS}
      onAccessibilityAction={() => onLongPress(itemRef)}
      onPress={() => onPress(itemRef)}
      onLongPress={() => onLongPress(itemRef)}
      style={styles.chip}
      faceStyle={styles.face}
    >
      <View>
        {isSelected ? (
          <Check size={18} color={colors.textOnLight} />
        ) : (
          <TypeIcon size={18} color={getVisibleIconColor(badges[0]?.color)} />
        )}
      </View>
      <AppText
        variant="label"
        color={isSelected ? 'textOnLight' : 'text'}
        numberOfLines={2}
        style={styles.name}
      >
        {item.name}
      </AppText>
      <BreakerBadges badges={badges} />
    </RaisedPressable>
  );
});

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
  face: { flexDirection: 'row', gap: 6, paddingHorizontal: 10, paddingVertical: spacing.xs },
  name: { flexShrink: 1, fontSize: 15, lineHeight: 19 },
});
