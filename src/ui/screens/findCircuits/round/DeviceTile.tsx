import Plus from 'lucide-react-native/icons/plus';
import { memo, type JSX } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { selectDevice, selectIsDeviceMarked } from '../../../../app/circuitTestSelectors';
import type { FeedGraph } from '../../../../domain/feedGraph/feedNode';
import { AppText } from '../../../components/AppText';
import { BreakerBadges, formatSpokenBadges, getBreakerBadges } from '../../../components/BreakerBadges';
import { DEVICE_ICONS } from '../../../components/icons';
import { Tile } from '../../../components/Tile';
import { useAppSelector } from '../../../hooks/storeHooks';
import { colors } from '../../../theme/colors';
import { layoutStyles } from '../../../theme/layoutStyles';
import { radius, RAISED_EDGE_HEIGHT, spacing } from '../../../theme/metrics';

interface DeviceTileProps {
  /** The graph at the start of the round, which gives the recorded breaker. */
  readonly graph: FeedGraph;
  readonly interrupterId: string;
  readonly deviceId: string;
  readonly onToggle: (deviceId: string) => void;
}

/** Subscribes to its own device only, so that marking one device renders no other tile. */
export const DeviceTile = memo(function DeviceTile({
  graph,
  interrupterId,
  deviceId,
  onToggle,
}: DeviceTileProps): JSX.Element | null {
  const device = useAppSelector((state) => selectDevice(state, deviceId));
  const isMarked = useAppSelector((state) => selectIsDeviceMarked(state, interrupterId, deviceId));
  if (!device) return null;
  const badges = getBreakerBadges(graph, { type: 'device', id: deviceId }).filter(({ isKnown }) => isKnown);
  const recordedText = badges.length > 0 && `recorded on ${formatSpokenBadges(badges)}`;
  const roomName = graph.roomsById.get(device.roomId)?.name;
  return (
    <>
      <Tile
        role="checkbox"
        label={device.name}
        icon={DEVICE_ICONS[device.type]}
        isSelected={isMarked}
        accessibilityLabel={[device.name, roomName, recordedText].filter(Boolean).join(', ')}
        onPress={() => onToggle(deviceId)}
      />
      {badges.length > 0 && (
        <View aria-hidden style={styles.badge}>
          <BreakerBadges badges={badges.slice(0, 1)} />
        </View>
      )}
    </>
  );
});

interface AddTileProps {
  readonly label: string;
  readonly accessibilityLabel: string;
  readonly onPress: () => void;
}

export function AddTile({ label, accessibilityLabel, onPress }: AddTileProps): JSX.Element {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={({ pressed }) => [styles.addTile, pressed && layoutStyles.pressed]}
    >
      <Plus size={22} color={colors.link} />
      <AppText variant="captionStrong" color="link" style={layoutStyles.centeredText}>
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    // Straddles the upper edge of the tile, so that a long number does not cover the icon.
    top: -2,
    left: spacing.sm,
    pointerEvents: 'none',
    transform: [{ scale: 0.8 }],
    transformOrigin: 'top left',
  },
  addTile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 66 + RAISED_EDGE_HEIGHT,
    padding: spacing.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: radius.control,
  },
});
