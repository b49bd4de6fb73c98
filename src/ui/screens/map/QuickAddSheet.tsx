import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DocumentEdit } from '../../../domain/edits/editResult';
import { addDevice, addJunctionBox } from '../../../domain/edits/quickAdd';
import { listRoomItems } from '../../../domain/model/projectIndex';
import type { Room } from '../../../domain/model/schemas';
import { formatNameList } from '../../../formats/text/quantityText';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { BreakerBadges, getBreakerBadges } from '../../components/BreakerBadges';
import { RowGroup } from '../../components/Card';
import { DeviceTypeTiles } from '../../components/DeviceTypeTiles';
import { IconButton } from '../../components/IconButton';
import { ENTITY_ICONS } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../dialogs/Sheet';
import { useFeedGraph } from '../../hooks/storeHooks';
import { useCommitEdit, useUndoEdit } from '../../hooks/useCommitEdit';
import { usePickCircuit } from '../../hooks/usePickCircuit';
import { useServices } from '../../hooks/useServices';
import { layoutStyles } from '../../theme/layoutStyles';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';

const MAX_NAMED_COUNT = 3;

interface QuickAddSheetProps {
  readonly room: Room;
  readonly initialCircuitId: string | null;
  readonly onCircuitChange: (circuitId: string | null) => void;
  readonly onClose: () => void;
}

/** Adds one device for each tap, to the circuit that the sheet shows. */
export function QuickAddSheet({
  room,
  initialCircuitId,
  onCircuitChange,
  onClose,
}: QuickAddSheetProps): JSX.Element {
  const graph = useFeedGraph();
  const commit = useCommitEdit();
  const undo = useUndoEdit();
  const pickCircuit = usePickCircuit();
  const { playHaptic } = useServices();
  const [pickedCircuitId, setPickedCircuitId] = useState(initialCircuitId);
  const [existingIds] = useState(() => new Set(listRoomItems(graph, room.id).map(({ id }) => id)));
  const circuit = graph.circuitsById.get(pickedCircuitId ?? '');
  const placement = { roomId: room.id, circuitId: circuit?.id ?? null };
  const addedNames = listRoomItems(graph, room.id)
    .filter(({ id }) => !existingIds.has(id))
    .map(({ name }) => name)
    .reverse();

  async function changeCircuit(): Promise<void> {
    const circuitId = await pickCircuit(placement.circuitId);
    if (circuitId === undefined) return;
    setPickedCircuitId(circuitId);
    onCircuitChange(circuitId);
  }

  async function addItem(edit: DocumentEdit): Promise<void> {
    if (await commit(edit, `Added to ${room.name}`)) playHaptic('selection');
  }

  return (
    <Sheet
      title={`Add to ${room.name}`}
      footer={<ActionButton label="Done" tone="primary" onPress={onClose} />}
    >
      <RowGroup>
        <ListRow
          title="Circuit"
          value={circuit?.name ?? 'Not known'}
          accessory={
            circuit && <BreakerBadges badges={getBreakerBadges(graph, { type: 'circuit', id: circuit.id })} />
          }
          onPress={changeCircuit}
        />
      </RowGroup>
      <DeviceTypeTiles onPress={(type) => addItem(addDevice({ ...placement, type }))} />
      <ActionButton
        label="Junction box"
        accessibilityLabel="Add Junction box"
        icon={ENTITY_ICONS.junction}
        onPress={() => addItem(addJunctionBox(placement))}
      />
      <View style={[layoutStyles.row, styles.status]}>
        <AppText
          variant="caption"
          color={addedNames.length > 0 ? 'success' : 'textSecondary'}
          aria-live="polite"
          numberOfLines={2}
          style={layoutStyles.fill}
        >
          {addedNames.length > 0
            ? `Added ${formatNameList(addedNames, MAX_NAMED_COUNT)}`
            : 'Each tap adds one. Rename them on the map.'}
        </AppText>
        {addedNames.length > 0 && <IconButton icon={Undo2} label="Undo last change" onPress={() => undo()} />}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the tiles from moving under the user's finger.
  status: { minHeight: MIN_TOUCH_SIZE },
});
