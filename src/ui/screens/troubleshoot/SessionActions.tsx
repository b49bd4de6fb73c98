import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DocumentEdit } from '../../../domain/edits/editResult';
import type { TroubleshootSession } from '../../../domain/model/troubleshootSchemas';
import type { Diagnosis } from '../../../domain/troubleshooting/diagnoseSession';
import { resumeSession, updateSession, updateStep } from '../../../domain/troubleshooting/sessionEdits';
import { ActionButton } from '../../components/ActionButton';
import { layoutStyles } from '../../theme/layoutStyles';

interface SessionActionsProps {
  readonly session: TroubleshootSession;
  readonly diagnosis: Diagnosis;
  readonly onEdit: (edit: DocumentEdit) => void;
  readonly onShare: () => void;
}

/** The main actions for the state of the session. There are none while steps remain and none has failed. */
export function SessionActions({
  session,
  diagnosis: { faultStep, isConcluded },
  onEdit,
  onShare,
}: SessionActionsProps): JSX.Element | null {
  const shareButton = (
    <ActionButton label="Share PDF" tone="primary" onPress={onShare} style={styles.button} />
  );
  if (session.status !== 'open') {
    return (
      <View style={layoutStyles.wrap}>
        <ActionButton label="Continue" onPress={() => onEdit(resumeSession(session))} style={styles.button} />
        {shareButton}
      </View>
    );
  }
  if (!faultStep && !isConcluded) return null;
  return (
    <View style={layoutStyles.wrap}>
      {faultStep && (
        <ActionButton
          label="Still not working"
          onPress={() => onEdit(updateStep(faultStep.id, { hasSymptomPersisted: true }))}
          style={styles.button}
        />
      )}
      <ActionButton
        label="Mark resolved"
        tone={faultStep ? 'primary' : 'neutral'}
        onPress={() => onEdit(updateSession(session.id, { status: 'resolved' }))}
        style={styles.button}
      />
      {!faultStep && shareButton}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexBasis: 120, alignSelf: 'stretch' },
});
