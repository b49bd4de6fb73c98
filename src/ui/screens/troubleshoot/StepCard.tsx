import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useMemo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StepKind, StepResult } from '../../../domain/model/troubleshootSchemas';
import { canObservePower, listMapConflicts } from '../../../domain/troubleshooting/powerObservations';
import { updateStep } from '../../../domain/troubleshooting/sessionEdits';
import type { SessionStep, SessionView } from '../../../domain/troubleshooting/sessionView';
import { isOutageSymptom } from '../../../domain/troubleshooting/symptoms';
import { describeConclusion } from '../../../formats/troubleshooting/conclusionText';
import { RESULT_NAMES } from '../../../formats/troubleshooting/sessionText';
import { getStepGuidance } from '../../../formats/troubleshooting/stepGuidance';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { TextField } from '../../components/TextField';
import { useFeedGraph } from '../../hooks/storeHooks';
import { colors } from '../../theme/colors';
import { layoutStyles } from '../../theme/layoutStyles';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';
import { DeviceLists } from './DeviceLists';
import { LinkCircuitButton } from './LinkCircuitButton';
import { OptionChips } from './OptionChips';
import { StepHeading } from './StepHeading';
import type { SessionEditor } from './useSessionEditor';

const POWER_CHOICES = [
  { value: 'energized', label: 'It works' },
  { value: 'deenergized', label: 'No power here either' },
] as const;

const POWER_QUESTIONS: Partial<Record<StepKind, string>> = {
  circuit: 'Does anything else on this circuit work?',
  panel: 'Does any other circuit in this panel work?',
};

interface StepCardProps {
  readonly view: SessionView;
  readonly step: SessionStep;
  readonly editor: SessionEditor;
  readonly onMark: (result: StepResult) => void;
}

function StepControls({ view, step, editor, onMark }: StepCardProps): JSX.Element {
  const graph = useFeedGraph();
  const conflict = listMapConflicts(view).find(
    ({ workingStep, deadStep }) => step === workingStep || step === deadStep,
  );
  const conflictText = conflict && describeConclusion(graph, view, conflict);
  return (
    <>
      {isOutageSymptom(view.session.symptom) && canObservePower(step) && (
        <OptionChips
          question={POWER_QUESTIONS[step.kind] ?? 'Does it work? No power is not a Fail.'}
          choices={POWER_CHOICES}
          value={step.powerObservation}
          onChange={(value) => editor.save(updateStep(step.id, { powerObservation: value ?? 'unknown' }))}
        />
      )}
      {conflictText && <Notice tone="warning" message={conflictText.label} detail={conflictText.title} />}
      <TextField
        label="Note"
        isLabelHidden
        placeholder="Add a note"
        multiline
        value={editor.getNote(step)}
        onChangeText={(note) => editor.setNote(step, note)}
        onBlur={() => editor.save()}
        style={styles.note}
      />
      <View style={layoutStyles.wrap}>
        <ActionButton
          label="Pass"
          tone="success"
          icon={Check}
          onPress={() => onMark('pass')}
          style={styles.wideButton}
        />
        <ActionButton
          label="Fail"
          tone="danger"
          icon={X}
          onPress={() => onMark('fail')}
          style={styles.wideButton}
        />
        <ActionButton label="Skip" onPress={() => onMark('skip')} style={styles.button} />
      </View>
    </>
  );
}

/** An expanded step. It is read-only once the session has ended. */
export function StepCard(props: StepCardProps): JSX.Element {
  const { view, step, editor } = props;
  const graph = useFeedGraph();
  const { instruction, pass, fail, warnings, deviceLists, hints } = useMemo(
    () => getStepGuidance(graph, view, step),
    [graph, view, step],
  );
  const isOpen = view.session.status === 'open';
  return (
    <Card style={styles.card}>
      <StepHeading step={step} />
      {isOpen && step.kind === 'link_circuit' && <LinkCircuitButton session={view.session} editor={editor} />}
      {warnings.map((warning) => (
        <Notice key={warning} tone="danger" message={warning} />
      ))}
      <AppText>{instruction}</AppText>
      <DeviceLists lists={deviceLists} />
      {hints.length > 0 && <AppText variant="caption">{hints.join(' ')}</AppText>}
      <View style={layoutStyles.tightStack}>
        <AppText variant="caption">
          <AppText variant="captionStrong" color="success">
            {'Pass: '}
          </AppText>
          {pass}
        </AppText>
        <AppText variant="caption">
          <AppText variant="captionStrong" color="dangerText">
            {'Fail: '}
          </AppText>
          {fail}
        </AppText>
      </View>
      {(step.result !== 'pending' || !isOpen) && (
        <AppText variant="strong">Result: {RESULT_NAMES[step.result]}</AppText>
      )}
      {isOpen ? <StepControls {...props} /> : step.note !== '' && <AppText>{step.note}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.accent },
  note: { minHeight: MIN_TOUCH_SIZE },
  wideButton: { flexGrow: 4 },
  button: { flexGrow: 1 },
});
