import { Children, Fragment, isValidElement, type JSX, type PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors } from '../theme/colors';
import { radius, spacing } from '../theme/metrics';

export function Card({
  children,
  style,
}: PropsWithChildren<{ readonly style?: StyleProp<ViewStyle> }>): JSX.Element {
  return <View style={[styles.surface, styles.card, style]}>{children}</View>;
}

/** A card of rows with a divider between each pair. */
export function RowGroup({ children }: PropsWithChildren): JSX.Element {
  return (
    <View style={styles.surface}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { backgroundColor: colors.surface, borderRadius: radius.card },
  card: { padding: spacing.lg, gap: spacing.md },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.divider },
});
