import { useFocusEffect } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectProject } from '../../../app/selectors';
import { updateProject } from '../../../domain/edits/homeEdits';
import { SETUP_COMPLETE_INDEX, SETUP_STEPS, type SetupStep } from '../../../domain/model/schemas';
import { getSetupStepName } from '../../../formats/text/setupText';
import { ActionButton } from '../../components/ActionButton';
import { IconButton } from '../../components/IconButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { TextButton } from '../../components/TextButton';
import { useAppSelector } from '../../hooks/storeHooks';
import { useCommitEdit } from '../../hooks/useCommitEdit';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../navigation/routes';
import { colors } from '../../theme/colors';
import { layoutStyles } from '../../theme/layoutStyles';
import { SCREEN_PADDING, spacing } from '../../theme/metrics';
import { FloorsStep, RoomsStep } from './LocationSteps';
import { BreakersStep, CircuitsStep, PanelsStep } from './PanelSteps';
import { DevicesStep } from './DevicesStep';
import { ReviewStep } from './ReviewStep';

const STEP_COMPONENTS: Record<SetupStep, () => JSX.Element> = {
  floors: FloorsStep,
  rooms: RoomsStep,
  panels: PanelsStep,
  breakers: BreakersStep,
  circuits: CircuitsStep,
  devices: DevicesStep,
  review: ReviewStep,
};

function StepProgress({ stepIndex }: { readonly stepIndex: number }): JSX.Element {
  return (
    <View aria-hidden style={styles.progress}>
      {SETUP_STEPS.map((step, segmentIndex) => (
        <View key={step} style={[styles.segment, segmentIndex <= stepIndex && styles.reachedSegment]} />
      ))}
    </View>
  );
}

export function SetupScreen({ navigation }: RootScreenProps<'Setup'>): JSX.Element {
  const project = useAppSelector(selectProject);
  const commit = useCommitEdit();
  const { interceptBackButton } = useServices();
  const stepIndex = Math.min(project.setupStep, SETUP_COMPLETE_INDEX - 1);
  const StepComponent = STEP_COMPONENTS[SETUP_STEPS[stepIndex] ?? 'review'];
  const nextStepName = getSetupStepName(stepIndex + 1);

  const goToStep = useCallback(
    (setupStep: number) => commit(updateProject({ setupStep }), 'Changed the setup step'),
    [commit],
  );
  const exitSetup = useCallback(() => navigation.popTo('ProjectHome'), [navigation]);
  const goBack = useCallback(
    () => (stepIndex > 0 ? goToStep(stepIndex - 1) : exitSetup()),
    [stepIndex, goToStep, exitSetup],
  );
  useFocusEffect(useCallback(() => interceptBackButton(goBack), [interceptBackButton, goBack]));

  async function finishSetup(): Promise<void> {
    if (await goToStep(SETUP_COMPLETE_INDEX)) exitSetup();
  }

  return (
    <ScreenFrame
      title={`Set up ${project.name}`}
      subtitle={`Step ${stepIndex + 1} of ${SETUP_STEPS.length} · ${getSetupStepName(stepIndex)}`}
      leading={
        <IconButton icon={ChevronLeft} label={stepIndex > 0 ? 'Previous step' : 'Back'} onPress={goBack} />
      }
      actions={
        <View style={styles.laterButton}>
          <TextButton label="Later" onPress={exitSetup} />
        </View>
      }
      headerExtension={<StepProgress stepIndex={stepIndex} />}
      footer={
        nextStepName ? (
          <View style={layoutStyles.row}>
            <ActionButton label="Skip" onPress={() => goToStep(stepIndex + 1)} />
            <ActionButton
              label={`Next: ${nextStepName}`}
              tone="primary"
              onPress={() => goToStep(stepIndex + 1)}
              style={layoutStyles.fill}
            />
          </View>
        ) : (
          <ActionButton label="Finish" tone="primary" onPress={finishSetup} />
        )
      }
    >
      <StepComponent />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: spacing.md,
  },
  laterButton: { paddingRight: spacing.xs },
  segment: { flex: 1, height: 5, borderRadius: 3, backgroundColor: colors.track },
  reachedSegment: { backgroundColor: colors.accent },
});
