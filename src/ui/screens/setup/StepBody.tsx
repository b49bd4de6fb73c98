import type { JSX, PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EntityRef } from '../../../domain/model/document';
import { formatNumber } from '../../../formats/text/quantityText';
import { AppText } from '../../components/AppText';
import { EntityList } from '../../components/EntityList';
import { SectionHeading } from '../../components/SectionHeading';
import { layoutStyles } from '../../theme/layoutStyles';
import { spacing } from '../../theme/metrics';

interface StepIntroProps {
  readonly question: string;
  readonly hint: string;
}

export function StepIntro({ question, hint }: StepIntroProps): JSX.Element {
  return (
    <View style={layoutStyles.tightStack}>
      <AppText role="heading" variant="display">
        {question}
      </AppText>
      <AppText color="textSecondary">{hint}</AppText>
    </View>
  );
}

interface StepBodyProps extends StepIntroProps {
  /** What the step has recorded so far. */
  readonly entities: readonly EntityRef[];
}

/** The controls come before the list, so that they do not move under the user's finger as the list grows. */
export function StepBody({ entities, children, ...intro }: PropsWithChildren<StepBodyProps>): JSX.Element {
  return (
    <EntityList
      entities={entities}
      ListHeaderComponent={
        <View style={[layoutStyles.stack, styles.header]}>
          <StepIntro {...intro} />
          {children}
          {entities.length > 0 && <SectionHeading title={`Added so far: ${formatNumber(entities.length)}`} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
});
