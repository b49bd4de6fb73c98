import Crosshair from 'lucide-react-native/icons/crosshair';
import Info from 'lucide-react-native/icons/info';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { listResetOutcomes, type Conclusion } from '../../../domain/troubleshooting/diagnoseSession';
import { updateStep } from '../../../domain/troubleshooting/sessionEdits';
import type { SessionView } from '../../../domain/troubleshooting/sessionView';
import { describeConclusion, RESET_OUTCOME_NAMES } from '../../../formats/troubleshooting/conclusionText';
import { describeItemChange } from '../../../formats/troubleshooting/sessionText';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useFeedGraph } from '../../hooks/storeHooks';
import { colors } from '../../theme/colors';
import { layoutStyles } from '../../theme/layoutStyles';
import { DeviceLists } from './DeviceLists';
import { OptionChips } from './OptionChips';
import type { SessionEditor } from './useSessionEditor';

const CAVEAT_CODES: readonly Conclusion['code'][] = ['unchecked_steps', 'unknown_breaker', 'map_conflict'];

interface ConclusionCardProps {
  readonly view: SessionView;
  readonly conclusion: Conclusion;
  readonly editor: SessionEditor;
}

export function ConclusionCard({ view, conclusion, editor }: ConclusionCardProps): JSX.Element {
  const graph = useFeedGraph();
  const { label, title, advice, deviceLists = [] } = describeConclusion(graph, view, conclusion);
  const step = 'step' in conclusion ? conclusion.step : undefined;
  const outcomes = step && view.session.status === 'open' ? listResetOutcomes(view, step) : [];
  const changeText = step && describeItemChange(graph, step);
  const isCaveat = CAVEAT_CODES.includes(conclusion.code);
  const Icon = isCaveat ? Info : Crosshair;
  return (
    <Card style={!isCaveat && styles.highlighted}>
      <View accessible role="alert" style={layoutStyles.tightStack}>
        <View style={layoutStyles.wrap}>
          <Icon size={18} color={colors.warning} />
          <AppText variant="captionStrong" color="warning">
            {label}
          </AppText>
        </View>
        <AppText variant={isCaveat ? 'heading' : 'title'}>{title}</AppText>
        {changeText ? <AppText variant="caption">{changeText}</AppText> : null}
        <AppText>{advice}</AppText>
      </View>
      <DeviceLists lists={deviceLists} />
      {step && outcomes.length > 0 && (
        <OptionChips
          question="What happened after the reset?"
          choices={outcomes.map((value) => ({ value, label: RESET_OUTCOME_NAMES[value] }))}
          value={step.resetOutcome}
          onChange={(resetOutcome) => editor.save(updateStep(step.id, { resetOutcome }))}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  highlighted: { borderWidth: 1, borderColor: colors.warning },
});
