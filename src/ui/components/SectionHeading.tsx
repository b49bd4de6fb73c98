import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layoutStyles } from '../theme/layoutStyles';
import { spacing } from '../theme/metrics';
import { AppText } from './AppText';

export function SectionHeading({
  title,
  action,
}: {
  readonly title: string;
  readonly action?: ReactNode;
}): JSX.Element {
  return (
    <View style={[layoutStyles.row, !action && styles.heading]}>
      <AppText role="heading" variant="strong" color="accent" numberOfLines={2} style={layoutStyles.fill}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xs },
});
