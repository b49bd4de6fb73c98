import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber, joinDetails } from '../../../formats/text/quantityText';
import type { DeviceList } from '../../../formats/troubleshooting/stepGuidance';
import { AppText } from '../../components/AppText';
import { DEVICE_ICONS } from '../../components/icons';
import { TextButton } from '../../components/TextButton';
import { useFeedGraph } from '../../hooks/storeHooks';
import { colors } from '../../theme/colors';
import { layoutStyles } from '../../theme/layoutStyles';
import { radius, spacing } from '../../theme/metrics';

const PAGE_SIZE = 12;

function DeviceListBox({ title, devices }: DeviceList): JSX.Element {
  const { roomsById } = useFeedGraph();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <View style={styles.box}>
      <AppText variant="captionStrong" color="accent">
        {title}
      </AppText>
      {devices.slice(0, visibleCount).map(({ id, name, type, roomId, loadWatts }) => {
        const Icon = DEVICE_ICONS[type];
        return (
          <View key={id} accessible style={layoutStyles.row}>
            <View>
              <Icon size={18} color={colors.textSecondary} />
            </View>
            <AppText variant="label" style={layoutStyles.fill}>
              {name}
              <AppText variant="caption">
                {` · ${joinDetails(roomsById.get(roomId)?.name, loadWatts !== null && `${formatNumber(loadWatts)} W`)}`}
              </AppText>
            </AppText>
          </View>
        );
      })}
      {devices.length > visibleCount && (
        <TextButton
          label={`Show more (${formatNumber(devices.length - visibleCount)} left)`}
          onPress={() => setVisibleCount(2 * visibleCount)}
        />
      )}
    </View>
  );
}

export function DeviceLists({ lists }: { readonly lists: readonly DeviceList[] }): JSX.Element {
  return (
    <>
      {lists.map((list) => (
        <DeviceListBox key={list.title} {...list} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
});
