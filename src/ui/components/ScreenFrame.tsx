import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { JSX, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';
import { SCREEN_PADDING, spacing } from '../theme/metrics';
import { HeaderBar, type HeaderBarProps } from './HeaderBar';
import { IconButton } from './IconButton';

/** Keeps the focused field above the footer, which moves up with the keyboard. */
const FOCUSED_FIELD_OFFSET = 112;

interface ScreenFrameProps extends Omit<HeaderBarProps, 'leading'> {
  /** Replaces the back button. */
  readonly leading?: ReactNode;
  /** The main actions, kept at the bottom and above the keyboard. */
  readonly footer?: ReactNode;
}

export function ScreenFrame({
  leading,
  footer,
  children,
  ...headerProps
}: PropsWithChildren<ScreenFrameProps>): JSX.Element {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom }]}>
      <HeaderBar
        {...headerProps}
        leading={
          leading ?? <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
        }
      />
      <View style={layoutStyles.fill}>{children}</View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <FooterBar>{footer}</FooterBar>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

export function FooterBar({ children }: PropsWithChildren): JSX.Element {
  return <View style={styles.footer}>{children}</View>;
}

/** The padded, scrolling body of a screen or tab. */
export function ScrollBody({
  isCentered,
  children,
}: PropsWithChildren<{ readonly isCentered?: boolean }>): JSX.Element {
  return (
    <KeyboardAwareScrollView
      bottomOffset={FOCUSED_FIELD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layoutStyles.screenPadding, layoutStyles.stack, isCentered && styles.centered]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  centered: { flexGrow: 1, justifyContent: 'center' },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
  },
});
