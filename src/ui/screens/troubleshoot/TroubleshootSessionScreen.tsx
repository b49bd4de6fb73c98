import History from 'lucide-react-native/icons/history';
import { useMemo, type JSX } from 'react';

import { acknowledgeSafety, reportHazard } from '../../../domain/troubleshooting/sessionEdits';
import { getSessionView, type SessionView } from '../../../domain/troubleshooting/sessionView';
import { joinDetails } from '../../../formats/text/quantityText';
import { describeTarget, SYMPTOM_NAMES } from '../../../formats/troubleshooting/sessionText';
import { ActionButton } from '../../components/ActionButton';
import { EmptyMessage } from '../../components/EmptyMessage';
import { ScreenFrame, ScrollBody } from '../../components/ScreenFrame';
import { useAppSelector, useFeedGraph } from '../../hooks/storeHooks';
import { useCommitEdit } from '../../hooks/useCommitEdit';
import type { RootScreenProps } from '../../navigation/routes';
import { SafetyGate } from './SafetyGate';
import { SessionChecklist } from './SessionChecklist';
import type { HazardContext } from './useHazardDialogs';
import { useSessionEditor } from './useSessionEditor';

function SessionStages({ view }: { readonly view: SessionView }): JSX.Element {
  const { session } = view;
  const editor = useSessionEditor(view.steps);
  const commitEdit = useCommitEdit();
  const { name, location } = describeTarget(useFeedGraph(), session);
  const titles = { title: SYMPTOM_NAMES[session.symptom], subtitle: joinDetails(name, location) };
  const hazardContext: HazardContext = {
    view,
    onStop: (hazard) => commitEdit(reportHazard(session.id, hazard), 'Reported a hazard'),
  };

  if (session.status === 'open' && !session.acknowledgedSafety) {
    return (
      <SafetyGate
        {...titles}
        hazardContext={hazardContext}
        onAcknowledge={() => commitEdit(acknowledgeSafety(session.id), 'Acknowledged the safety notice')}
      />
    );
  }
  return <SessionChecklist {...titles} view={view} hazardContext={hazardContext} editor={editor} />;
}

export function TroubleshootSessionScreen({
  navigation,
  route,
}: RootScreenProps<'TroubleshootSession'>): JSX.Element {
  const graph = useFeedGraph();
  const { troubleshootSessions, troubleshootSteps } = useAppSelector((state) => state.troubleshoot);
  const session = troubleshootSessions.find(({ id }) => id === route.params.sessionId);
  const view = useMemo(
    () => session && getSessionView(graph, session, troubleshootSteps),
    [graph, session, troubleshootSteps],
  );
  if (view) return <SessionStages key={view.session.id} view={view} />;
  return (
    <ScreenFrame title="Troubleshoot">
      <ScrollBody isCentered>
        <EmptyMessage
          icon={History}
          title="Session deleted"
          message="It is no longer in this project’s history."
        >
          <ActionButton label="Go back" onPress={() => navigation.goBack()} />
        </EmptyMessage>
      </ScrollBody>
    </ScreenFrame>
  );
}
