import { useState, type JSX, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/metrics';
import { fonts } from '../theme/typography';
import { AppText } from './AppText';

export interface TextFieldProps extends TextInputProps {
  readonly label: string;
  /** Leaves the label to screen readers, for a field whose purpose is clear from its placeholder. */
  readonly isLabelHidden?: boolean;
  readonly error?: string;
  readonly ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): JSX.Element {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={layoutStyles.tightStack}>
      {!isLabelHidden && <AppText variant="caption">{label}</AppText>}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.link}
        keyboardAppearance="dark"
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
      {error ? (
        <AppText role="alert" variant="caption" color="dangerText">
          {error}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 17,
  },
  multiline: { minHeight: 76, maxHeight: 200, paddingTop: spacing.md, textAlignVertical: 'top' },
  focused: { borderColor: colors.link },
  invalid: { borderColor: colors.dangerText },
});
