import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';
import { FIXED_LAYOUT_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '../theme/metrics';
import { AppText } from './AppText';

const TONES = {
  info: { icon: Info, content: 'accent', background: 'accentTint', border: 'accentBorder' },
  warning: { icon: TriangleAlert, content: 'warning', background: 'accentTint', border: 'accentBorder' },
  danger: { icon: TriangleAlert, content: 'dangerText', background: 'dangerTint', border: 'dangerBorder' },
} as const;

interface NoticeProps {
  readonly message: string;
  readonly detail?: string;
  readonly tone?: keyof typeof TONES;
  readonly icon?: LucideIcon;
  /** Makes the whole notice a button. */
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

export function Notice({ message, detail, tone = 'info', icon, action }: NoticeProps): JSX.Element {
  const { content, background, border } = TONES[tone];
  const Icon = icon ?? TONES[tone].icon;
  // A notice with an action is often pinned, where it must leave room for the content.
  const maxFontScale = action && FIXED_LAYOUT_FONT_SCALE;
  const containerStyle = [
    styles.notice,
    { backgroundColor: colors[background], borderColor: colors[border] },
  ];
  const children = (
    <>
      <View>
        <Icon size={20} color={colors[content]} />
      </View>
      <View style={styles.body}>
        <View style={styles.texts}>
          <AppText variant="label" maxFontSizeMultiplier={maxFontScale} style={styles.message}>
            {message}
          </AppText>
          {detail ? <AppText variant="caption">{detail}</AppText> : null}
        </View>
        {action && (
          <AppText
            variant="strong"
            color={content}
            maxFontSizeMultiplier={maxFontScale}
            style={styles.message}
          >
            {action.label}
          </AppText>
        )}
      </View>
    </>
  );
  if (!action) {
    return (
      <View accessible role={tone === 'info' ? undefined : 'alert'} style={containerStyle}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={[message, detail, action.label].filter(Boolean).join(', ')}
      onPress={action.onPress}
      style={({ pressed }) => [containerStyle, pressed && layoutStyles.pressed]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  body: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
  message: { fontSize: 15, lineHeight: 20 },
});
