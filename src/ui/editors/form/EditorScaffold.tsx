import Trash2 from 'lucide-react-native/icons/trash-2';
import type { JSX, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EntityRef } from '../../../domain/model/document';
import { RECORD_TYPE_NAMES } from '../../../formats/text/entityText';
import { ActionButton } from '../../components/ActionButton';
import { Notice } from '../../components/Notice';
import { ScreenFrame, ScrollBody } from '../../components/ScreenFrame';
import { TextButton } from '../../components/TextButton';
import { useAppNavigator } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { useDeleteEntity } from '../deletion/useDeleteEntity';
import type { EditorControls } from './useEditorForm';

interface EditorScaffoldProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly actions?: ReactNode;
  readonly editor: EditorControls;
  /** The saved entity, for which the scaffold offers Delete. */
  readonly entity?: EntityRef;
  /** Leaves the editor after a delete. The default goes back. */
  readonly onDeleted?: () => void;
}

export function EditorScaffold({
  editor,
  entity,
  onDeleted,
  children,
  ...headerProps
}: PropsWithChildren<EditorScaffoldProps>): JSX.Element {
  const navigator = useAppNavigator();
  const requestDelete = useDeleteEntity();

  async function deleteAndLeave(target: EntityRef): Promise<void> {
    if (await requestDelete(target)) editor.leave(onDeleted ?? (() => navigator.goBack()));
  }

  return (
    <ScreenFrame
      {...headerProps}
      footer={
        <>
          {editor.saveError !== undefined && <Notice tone="danger" message={editor.saveError} />}
          <ActionButton label="Save" tone="primary" isBusy={editor.isSaving} onPress={editor.submit} />
        </>
      }
    >
      <ScrollBody>
        {children}
        {entity && (
          <View style={styles.deleteRow}>
            <TextButton
              label={`Delete ${RECORD_TYPE_NAMES[entity.type].singular}`}
              icon={Trash2}
              color="dangerText"
              onPress={() => deleteAndLeave(entity)}
            />
          </View>
        )}
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  deleteRow: { alignItems: 'flex-start', marginTop: spacing.sm },
});
