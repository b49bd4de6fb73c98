import type { ComponentProps, JSX, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { layoutStyles } from '../../theme/layoutStyles';
import { spacing } from '../../theme/metrics';

type ButtonProps = ComponentProps<typeof ActionButton>;

export function ActionRow({ children }: PropsWithChildren): JSX.Element {
  return <View style={styles.row}>{children}</View>;
}

interface ActionPairProps {
  readonly secondary: ButtonProps;
  readonly primary: ButtonProps;
  /** Gives two answers to one question the same width and tone, so that neither is suggested. */
  readonly isNeutral?: boolean;
}

export function ActionPair({ secondary, primary, isNeutral }: ActionPairProps): JSX.Element {
  return (
    <ActionRow>
      <ActionButton
        tone={isNeutral ? 'primary' : 'neutral'}
        style={isNeutral && layoutStyles.fill}
        {...secondary}
      />
      <ActionButton tone="primary" style={layoutStyles.fill} {...primary} />
    </ActionRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
});
