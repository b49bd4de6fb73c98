import type { LucideIcon } from 'lucide-react-native';
import type { JSX } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { RAISED_TONES, RaisedPressable, type RaisedTone } from './RaisedPressable';

interface ActionButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly tone?: RaisedTone;
  readonly icon?: LucideIcon;
  readonly isDisabled?: boolean;
  readonly isBusy?: boolean;
  readonly accessibilityLabel?: string;
  readonly style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  tone = 'neutral',
  icon: Icon,
  isDisabled,
  isBusy,
  accessibilityLabel,
  style,
}: ActionButtonProps): JSX.Element {
  const contentColor = RAISED_TONES[tone].content;
  return (
    <RaisedPressable
      tone={tone}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-label={accessibilityLabel ?? label}
      style={style}
      faceStyle={styles.face}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[contentColor]} />
      ) : (
        Icon && <Icon size={20} color={colors[contentColor]} />
      )}
      <AppText variant="strong" color={contentColor} style={styles.label} maxFontSizeMultiplier={1.6}>
        {label}
      </AppText>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    gap: spacing.sm,
    minWidth: 64,
    minHeight: 50,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1, fontSize: 17, textAlign: 'center' },
});
