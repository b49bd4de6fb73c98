import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SessionStep, SessionView } from '../../../domain/troubleshooting/sessionView';
import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { layoutStyles } from '../../theme/layoutStyles';
import { SCREEN_PADDING, spacing } from '../../theme/metrics';

interface SessionProgressProps {
  readonly view: SessionView;
  readonly expandedStep: SessionStep | undefined;
}

export function SessionProgress({ view, expandedStep }: SessionProgressProps): JSX.Element {
  const steps = view.steps.filter((step) => !step.isTargetCheck);
  const markedCount = steps.filter((step) => step.result !== 'pending').length;
  const position = expandedStep?.isTargetCheck ? 'Before step 1' : `Step ${expandedStep?.stepNumber}`;
  return (
    <View style={[layoutStyles.row, styles.progress]}>
      <ProgressBar fraction={markedCount / Math.max(steps.length, 1)} label="Steps marked" />
      <AppText variant="caption" style={layoutStyles.shrink}>
        {expandedStep ? `${position} of ${steps.length}` : `${markedCount} of ${steps.length} marked`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
