import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { JSX } from 'react';
import { View } from 'react-native';

import type { SessionStep, SessionView } from '../../../domain/troubleshooting/sessionView';
import { formatDate } from '../../../formats/text/dateText';
import { formatNameList } from '../../../formats/text/quantityText';
import { HAZARD_TEXTS } from '../../../formats/troubleshooting/hazardText';
import { formatStatus } from '../../../formats/troubleshooting/sessionText';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { layoutStyles } from '../../theme/layoutStyles';
import { RecordedHazardNotices } from './HazardList';

const MAX_NAME_COUNT = 4;

interface SessionSummaryProps {
  readonly view: SessionView;
  readonly expandedStep: SessionStep | undefined;
}

function SessionProgress({ view, expandedStep }: SessionSummaryProps): JSX.Element {
  const steps = view.steps.filter((step) => !step.isTargetCheck);
  const markedCount = steps.filter((step) => step.result !== 'pending').length;
  const position = expandedStep?.isTargetCheck ? 'Before step 1' : `Step ${expandedStep?.stepNumber}`;
  return (
    <View style={layoutStyles.row}>
      <ProgressBar fraction={markedCount / Math.max(steps.length, 1)} label="Steps marked" />
      <AppText variant="caption" style={layoutStyles.shrink}>
        {expandedStep ? `${position} of ${steps.length}` : `${markedCount} of ${steps.length} marked`}
      </AppText>
    </View>
  );
}

/** The progress or outcome of the session, and the notices that apply to all of its steps. */
export function SessionSummary({ view, expandedStep }: SessionSummaryProps): JSX.Element {
  const { session, affectedDevices } = view;
  const hazardText = session.hazard && HAZARD_TEXTS[session.hazard];
  const unmappedNames = affectedDevices
    .filter(({ source, isStep }) => !source && !isStep)
    .map(({ name }) => name);
  const isPartlyMapped = unmappedNames.length > 0 && unmappedNames.length < affectedDevices.length;
  return (
    <>
      {session.status === 'open' ? (
        <SessionProgress view={view} expandedStep={expandedStep} />
      ) : (
        <Notice
          icon={session.status === 'resolved' ? CircleCheck : undefined}
          message={formatStatus(session)}
          detail={`Started ${formatDate(session.startedAt)}`}
        />
      )}
      {hazardText && (
        <Notice
          tone="danger"
          message={hazardText.action}
          detail={`${hazardText.condition}. ${hazardText.advice}`}
        />
      )}
      <RecordedHazardNotices view={view} />
      {isPartlyMapped && (
        <Notice
          message={`No circuit was recorded for ${formatNameList(unmappedNames, MAX_NAME_COUNT)}`}
          detail="Another breaker or GFCI may be involved."
        />
      )}
    </>
  );
}
