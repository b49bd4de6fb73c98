import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type JSX } from 'react';
import { View } from 'react-native';

import { selectDocument, selectFeedGraph } from '../../../app/selectors';
import type { DocumentEdit } from '../../../domain/edits/editResult';
import { moveItemsToRoom } from '../../../domain/edits/wiredItemEdits';
import { listEntityRefs } from '../../../domain/model/entityLists';
import { formatCount } from '../../../formats/text/quantityText';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { FooterBar } from '../../components/ScreenFrame';
import { TextButton } from '../../components/TextButton';
import { useDialogs } from '../../dialogs/useDialogs';
import { useAppStore } from '../../hooks/storeHooks';
import { useCircuitMove } from '../../hooks/useCircuitMove';
import { useCommitEdit } from '../../hooks/useCommitEdit';
import { usePickCircuit } from '../../hooks/usePickCircuit';
import { useServices } from '../../hooks/useServices';
import { layoutStyles } from '../../theme/layoutStyles';

interface SelectionBarProps {
  readonly selectedIds: ReadonlySet<string>;
  /** Must be stable. */
  readonly onExit: () => void;
}

export function SelectionBar({ selectedIds, onExit }: SelectionBarProps): JSX.Element {
  const store = useAppStore();
  const commit = useCommitEdit();
  const pickCircuit = usePickCircuit();
  const chooseCircuitMove = useCircuitMove();
  const { pickEntities } = useDialogs();
  const { interceptBackButton } = useServices();
  useFocusEffect(useCallback(() => interceptBackButton(onExit), [interceptBackButton, onExit]));

  const itemIds = [...selectedIds];
  const countText = formatCount(itemIds.length, 'item');

  async function commitAndExit(edit: DocumentEdit, description: string): Promise<void> {
    if (await commit(edit, description, { hasUndoToast: true })) onExit();
  }

  async function assignCircuit(): Promise<void> {
    const circuitId = await pickCircuit(null);
    if (circuitId === undefined) return;
    const edit = await chooseCircuitMove(selectDocument(store.getState()), itemIds, circuitId);
    if (edit) await commitAndExit(edit, `Changed the circuit of ${countText}`);
  }

  async function assignRoom(): Promise<void> {
    const result = await pickEntities({
      title: 'Move to room',
      entities: listEntityRefs(selectFeedGraph(store.getState()), 'room'),
    });
    const room = result?.status === 'picked' ? result.entities[0] : undefined;
    if (room) await commitAndExit(moveItemsToRoom(itemIds, room.id), `Moved ${countText}`);
  }

  const isEmpty = itemIds.length === 0;
  return (
    <FooterBar>
      <View style={layoutStyles.row}>
        <AppText variant="strong" aria-live="polite" style={layoutStyles.fill}>
          {isEmpty ? 'Tap the items to change' : `${countText} selected`}
        </AppText>
        <TextButton label="Cancel" onPress={onExit} />
      </View>
      <View style={layoutStyles.wrap}>
        <ActionButton
          label="Move to room"
          isDisabled={isEmpty}
          onPress={assignRoom}
          style={layoutStyles.grow}
        />
        <ActionButton
          label="Set circuit"
          tone="primary"
          isDisabled={isEmpty}
          onPress={assignCircuit}
          style={layoutStyles.grow}
        />
      </View>
    </FooterBar>
  );
}
