import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { JSX } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { Floor } from '../../../domain/model/schemas';
import { AppText } from '../../components/AppText';
import { TextButton } from '../../components/TextButton';
import { useAppNavigator } from '../../navigation/routes';
import { colors } from '../../theme/colors';
import { layoutStyles } from '../../theme/layoutStyles';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';

export function FloorHeading({
  floor,
  hasRooms,
}: {
  readonly floor: Floor;
  readonly hasRooms: boolean;
}): JSX.Element {
  const navigator = useAppNavigator();
  return (
    <View style={styles.heading}>
      <View style={layoutStyles.row}>
        <Pressable
          role="button"
          aria-label={`Edit floor ${floor.name}`}
          onPress={() => navigator.navigate('FloorEditor', { id: floor.id })}
          style={({ pressed }) => [styles.titleButton, pressed && layoutStyles.pressed]}
        >
          <AppText variant="strong" color="accent" numberOfLines={2} style={layoutStyles.shrink}>
            {floor.name}
          </AppText>
          <View>
            <Pencil size={14} color={colors.textSecondary} />
          </View>
        </Pressable>
        <TextButton
          label="Room"
          icon={Plus}
          accessibilityLabel={`Add room to ${floor.name}`}
          onPress={() => navigator.navigate('RoomEditor', { floorId: floor.id })}
        />
      </View>
      {!hasRooms && (
        <AppText variant="caption" style={layoutStyles.listItem}>
          No rooms on this floor yet.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: spacing.xs },
  titleButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
  },
});
