import type { JSX, PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { FooterBar } from '../components/ScreenFrame';
import { colors } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';
import { radius, SCREEN_PADDING, spacing } from '../theme/metrics';

interface SheetProps {
  readonly title: string;
  readonly message?: string;
  readonly footer: ReactNode;
}

/** The frame of a dialog, anchored to the bottom edge within reach of a thumb. */
export function Sheet({ title, message, footer, children }: PropsWithChildren<SheetProps>): JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="dialog"
      style={[styles.sheet, { marginTop: insets.top + spacing.xl, paddingBottom: insets.bottom }]}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, layoutStyles.stack]}
      >
        <AppText role="heading" variant="title" numberOfLines={4}>
          {title}
        </AppText>
        {message ? <AppText color="textSecondary">{message}</AppText> : null}
        {children}
      </ScrollView>
      <FooterBar>{footer}</FooterBar>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  content: { paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.xl, paddingBottom: spacing.xs },
});
