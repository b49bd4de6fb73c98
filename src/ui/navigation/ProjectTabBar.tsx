import type { MaterialTopTabBarProps } from '@react-navigation/material-top-tabs';
import { useEffect, useRef, type JSX } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { colors } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';
import { FIXED_LAYOUT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../theme/metrics';

/** Sizes each tab to its label, so that all five fit on a 320 dp screen at the default font size. */
export function ProjectTabBar({ state, navigation }: MaterialTopTabBarProps): JSX.Element {
  const scrollViewRef = useRef<ScrollView>(null);
  const isInSecondHalf = state.index >= state.routes.length / 2;
  useEffect(() => {
    if (isInSecondHalf) scrollViewRef.current?.scrollToEnd();
    else scrollViewRef.current?.scrollTo({ x: 0 });
  }, [isInSecondHalf]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}
      >
        {state.routes.map((route, routeIndex) => {
          const isSelected = routeIndex === state.index;
          return (
            <Pressable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={({ pressed }) => [
                styles.tab,
                isSelected && styles.selectedTab,
                pressed && layoutStyles.pressed,
              ]}
            >
              <AppText
                variant="strong"
                color={isSelected ? 'accent' : 'textSecondary'}
                maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
                style={styles.label}
              >
                {route.name}
              </AppText>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.surface },
  tabs: { flexGrow: 1, paddingHorizontal: spacing.sm },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 3,
    borderBottomColor: colors.surface,
  },
  selectedTab: { borderBottomColor: colors.accent },
  label: { fontSize: 15 },
});
