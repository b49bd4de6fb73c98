import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useMemo, type JSX } from 'react';
import { View } from 'react-native';

import { getFeedGraph } from '../../../domain/feedGraph/buildFeedGraph';
import type { ProjectDocument } from '../../../domain/model/document';
import type { Decision } from '../../../formats/schedule/DecisionLog';
import { describePlan, summarizeImport } from '../../../formats/schedule/importSummary';
import { listOpenQuestions, type ImportPlan } from '../../../formats/schedule/planImport';
import { formatCount } from '../../../formats/text/quantityText';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ScreenFrame } from '../../components/ScreenFrame';
import { SectionHeading } from '../../components/SectionHeading';
import type { HeaderBarProps } from '../../components/HeaderBar';
import { layoutStyles } from '../../theme/layoutStyles';
import { DestinationFields } from './DestinationFields';
import { PreviewList } from './PreviewList';
import { listPreviewSections } from './previewSections';
import { useChooseOption } from './useChooseOption';
import type { ScheduleForm } from './useScheduleForm';

const MAX_VISIBLE_QUESTION_COUNT = 5;

interface PlanReviewProps {
  readonly plan: ImportPlan;
  readonly destination: ProjectDocument;
  readonly editor: ScheduleForm;
  readonly isDestinationFixed: boolean;
  readonly headerProps: Omit<HeaderBarProps, 'leading'>;
}

export function PlanReview({
  plan,
  destination,
  editor,
  isDestinationFixed,
  headerProps,
}: PlanReviewProps): JSX.Element {
  const chooseOption = useChooseOption();
  const summary = useMemo(() => summarizeImport(destination, plan.document), [destination, plan]);
  const sections = useMemo(() => listPreviewSections(plan, summary), [plan, summary]);
  const questions = listOpenQuestions(plan);
  const [firstQuestion] = questions;
  const { title, message } = describePlan(plan, summary);

  async function openDecision(decision: Decision): Promise<void> {
    const value = await chooseOption(decision);
    if (value !== undefined) editor.setAnswer(decision.id, value);
  }

  const header = (
    <View style={layoutStyles.stack}>
      <View style={layoutStyles.tightStack}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
      </View>
      <DestinationFields editor={editor} isFixed={isDestinationFixed} />
      {firstQuestion && (
        <>
          <SectionHeading title={`${formatCount(questions.length, 'question')} for you`} />
          <RowGroup>
            {questions.slice(0, MAX_VISIBLE_QUESTION_COUNT).map((question) => (
              <ListRow
                key={question.id}
                title={question.title}
                icon={CircleQuestionMark}
                onPress={() => openDecision(question)}
              />
            ))}
          </RowGroup>
        </>
      )}
      <SectionHeading title={firstQuestion ? 'Preview so far' : 'Preview'} />
    </View>
  );
  const footer = firstQuestion ? (
    <ActionButton
      label={`Answer ${formatCount(questions.length, 'question')}`}
      tone="primary"
      onPress={() => openDecision(firstQuestion)}
    />
  ) : (
    <>
      {editor.saveError !== undefined && <Notice tone="danger" message={editor.saveError} />}
      <ActionButton
        label="Import"
        tone="primary"
        isBusy={editor.isSaving}
        isDisabled={plan.importedRowNumbers.size === 0}
        onPress={editor.submit}
      />
    </>
  );
  return (
    <ScreenFrame {...headerProps} footer={footer}>
      <PreviewList
        header={header}
        sections={sections}
        graph={getFeedGraph(plan.document)}
        onOpenDecision={openDecision}
      />
    </ScreenFrame>
  );
}
