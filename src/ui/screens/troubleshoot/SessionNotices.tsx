import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { JSX } from 'react';

import { findSharedPanel } from '../../../domain/troubleshooting/diagnoseSession';
import type { SessionStep, SessionView } from '../../../domain/troubleshooting/sessionView';
import { formatDate } from '../../../formats/text/dateText';
import { formatNameList } from '../../../formats/text/quantityText';
import { HAZARD_TEXTS } from '../../../formats/troubleshooting/hazardText';
import { formatStatus } from '../../../formats/troubleshooting/sessionText';
import { Notice } from '../../components/Notice';
import { RecordedHazardNotices } from './HazardList';

const MAX_NAME_COUNT = 4;

interface SessionNoticesProps {
  readonly view: SessionView;
  /** True while the session is open and has no conclusion. */
  readonly isSearching: boolean;
  readonly onSelectStep: (step: SessionStep) => void;
}

/** The outcome of the session, and the notices that apply to all of its steps. */
export function SessionNotices({ view, isSearching, onSelectStep }: SessionNoticesProps): JSX.Element {
  const { session, affectedDevices } = view;
  const hazardText = session.hazard && HAZARD_TEXTS[session.hazard];
  const unmappedNames = affectedDevices
    .filter(({ source, isStep }) => !source && !isStep)
    .map(({ name }) => name);
  const isPartlyMapped = unmappedNames.length > 0 && unmappedNames.length < affectedDevices.length;
  const panelStep = isSearching && session.affectedCircuitCount > 1 ? findSharedPanel(view) : undefined;
  return (
    <>
      {session.status !== 'open' && (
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
      {panelStep && (
        <Notice
          message={`${session.affectedCircuitCount} circuits are affected`}
          detail="That points to the panel."
          action={{ label: 'Check it first', onPress: () => onSelectStep(panelStep) }}
        />
      )}
      {isPartlyMapped && (
        <Notice
          message={`No circuit was recorded for ${formatNameList(unmappedNames, MAX_NAME_COUNT)}`}
          detail="Another breaker or GFCI may be involved."
        />
      )}
    </>
  );
}
