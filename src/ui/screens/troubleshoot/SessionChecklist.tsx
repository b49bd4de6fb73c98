import Share2 from 'lucide-react-native/icons/share-2';
import {
  useEffect,
  useMemo,
  useRef,
  useState,
  type ComponentRef,
  type JSX,
  type PropsWithChildren,
} from 'react';
import { ActivityIndicator, Keyboard, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { writePdfFile } from '../../../app/pdfThunks';
import type { DocumentEdit } from '../../../domain/edits/editResult';
import { diagnoseSession } from '../../../domain/troubleshooting/diagnoseSession';
import { markStep } from '../../../domain/troubleshooting/sessionEdits';
import {
  findNextStep,
  type SessionStep,
  type SessionView,
} from '../../../domain/troubleshooting/sessionView';
import { layOutSessionPdf } from '../../../formats/pdf/sessionPdf';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useFileSharing } from '../../hooks/useFileSharing';
import { colors } from '../../theme/colors';
import { layoutStyles } from '../../theme/layoutStyles';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { ConclusionCard } from './ConclusionCard';
import { EndSessionButton } from './EndSessionButton';
import { HazardButton } from './HazardButton';
import { SessionActions } from './SessionActions';
import { SessionNotices } from './SessionNotices';
import { SessionProgress } from './SessionProgress';
import { StepCard } from './StepCard';
import { StepList } from './StepList';
import { StepRow } from './StepRow';
import type { HazardContext } from './useHazardDialogs';
import type { SessionEditor } from './useSessionEditor';

/** Leaves the previous step visible above the expanded step. */
const EXPANDED_STEP_OFFSET = 72;
/** Keeps the note field and the result buttons above the keyboard and the footer. */
const FOCUSED_NOTE_OFFSET = 160;

interface SessionChecklistProps {
  readonly title: string;
  readonly subtitle: string;
  readonly view: SessionView;
  readonly hazardContext: HazardContext;
  readonly editor: SessionEditor;
}

/** Ignores later layouts, so that a growing note does not scroll the list. */
function FirstLayoutReporter({
  onFirstLayout,
  children,
}: PropsWithChildren<{ readonly onFirstLayout: (y: number) => void }>): JSX.Element {
  const hasReportedRef = useRef(false);
  function reportLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (!hasReportedRef.current) onFirstLayout(nativeEvent.layout.y);
    hasReportedRef.current = true;
  }
  return <View onLayout={reportLayout}>{children}</View>;
}

export function SessionChecklist({
  view,
  hazardContext,
  editor,
  ...titles
}: SessionChecklistProps): JSX.Element {
  const { session, steps } = view;
  const dispatch = useAppDispatch();
  const { activeKey, shareFile } = useFileSharing();
  const { run } = useExclusiveAction();
  const scrollRef = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const [selectedStepId, setSelectedStepId] = useState<string>();
  const diagnosis = useMemo(() => diagnoseSession(view), [view]);

  const isSearching = session.status === 'open' && !diagnosis.faultStep && !diagnosis.isConcluded;
  const expandedStep =
    steps.find(({ id }) => id === selectedStepId) ?? (isSearching ? findNextStep(steps) : undefined);
  const hasExpandedStep = expandedStep !== undefined;
  useEffect(() => {
    if (!hasExpandedStep) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [hasExpandedStep, session.status]);

  function saveAndAdvance(edit: DocumentEdit): Promise<void> {
    Keyboard.dismiss();
    return run(async () => {
      if (await editor.save(edit)) setSelectedStepId(undefined);
    });
  }

  async function sharePdf(): Promise<void> {
    if (!(await editor.save())) return;
    await shareFile(session.id, () =>
      dispatch(writePdfFile((document, context) => layOutSessionPdf(document, context, session.id))),
    );
  }

  function selectStep(step: SessionStep): void {
    setSelectedStepId(step.id);
    editor.save();
  }

  function scrollToStep(y: number): void {
    // The notices above the first step include hazard warnings, so they stay in view.
    const offset = expandedStep === steps[0] ? 0 : Math.max(y - EXPANDED_STEP_OFFSET, 0);
    scrollRef.current?.scrollTo({ y: offset, animated: false });
  }

  function renderStep(step: SessionStep): JSX.Element {
    if (step !== expandedStep) return <StepRow key={step.id} step={step} onPress={() => selectStep(step)} />;
    return (
      <FirstLayoutReporter key={step.id} onFirstLayout={scrollToStep}>
        <StepCard
          view={view}
          step={step}
          editor={editor}
          onMark={(result) => saveAndAdvance(markStep(step.id, result))}
        />
      </FirstLayoutReporter>
    );
  }

  return (
    <ScreenFrame
      {...titles}
      actions={
        activeKey === null ? (
          <IconButton icon={Share2} label="Share as PDF" onPress={sharePdf} />
        ) : (
          <ActivityIndicator aria-label="Preparing the PDF" color={colors.accent} style={styles.spinner} />
        )
      }
      footer={
        <>
          {editor.saveError !== undefined && <Notice tone="danger" message={editor.saveError} />}
          <SessionActions
            session={session}
            diagnosis={diagnosis}
            onEdit={saveAndAdvance}
            onShare={sharePdf}
          />
          <HazardButton context={session.status === 'open' ? hazardContext : undefined} />
        </>
      }
    >
      {session.status === 'open' && <SessionProgress view={view} expandedStep={expandedStep} />}
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={FOCUSED_NOTE_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layoutStyles.screenPadding, styles.content]}
      >
        <SessionNotices view={view} isSearching={isSearching} onSelectStep={selectStep} />
        {diagnosis.conclusions.map((conclusion, conclusionIndex) => (
          <ConclusionCard key={conclusionIndex} view={view} conclusion={conclusion} editor={editor} />
        ))}
        <StepList
          steps={steps}
          centerStep={expandedStep ?? diagnosis.faultStep}
          onSelect={selectStep}
          renderStep={renderStep}
        />
        <EndSessionButton session={session} editor={editor} />
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingTop: spacing.sm },
  spinner: { width: MIN_TOUCH_SIZE },
});
