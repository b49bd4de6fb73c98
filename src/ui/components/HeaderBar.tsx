import type { JSX, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';
import { FIXED_LAYOUT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../theme/metrics';
import { AppText } from './AppText';

export interface HeaderBarProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly leading: ReactNode;
  readonly actions?: ReactNode;
  /** Shown under the title row, such as a stepper. */
  readonly headerExtension?: ReactNode;
  readonly onTitlePress?: () => void;
}

export function HeaderBar({
  title,
  subtitle,
  leading,
  actions,
  headerExtension,
  onTitlePress,
}: HeaderBarProps): JSX.Element {
  const insets = useSafeAreaInsets();
  const titles = (
    <>
      <AppText
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
      >
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
          {subtitle}
        </AppText>
      ) : null}
    </>
  );
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={styles.bar}>
        {leading}
        {onTitlePress ? (
          <Pressable
            role="button"
            onPress={onTitlePress}
            style={({ pressed }) => [styles.titles, pressed && layoutStyles.pressed]}
          >
            {titles}
          </Pressable>
        ) : (
          <View style={styles.titles}>{titles}</View>
        )}
        {actions}
      </View>
      {headerExtension}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.surface },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 60, paddingHorizontal: spacing.xs },
  titles: { flex: 1, justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, paddingRight: spacing.xs },
});
