import { commitEdit } from '../../../app/editThunks';
import { selectDocument } from '../../../app/selectors';
import { combineEdits, type DocumentEdit } from '../../../domain/edits/editResult';
import { saveWiredItem, shareBoxCircuits } from '../../../domain/edits/wiredItemEdits';
import { findWiredItem, getProjectIndex } from '../../../domain/model/projectIndex';
import { isDevice, type Connection, type WiredItem } from '../../../domain/model/schemas';
import { useDialogs } from '../../dialogs/useDialogs';
import { useAppStore } from '../../hooks/storeHooks';
import { useCircuitMove } from '../../hooks/useCircuitMove';
import { useServices } from '../../hooks/useServices';
import type { SaveOutcome } from '../form/useEditorForm';

/** Returns a function that asks what a changed circuit means for related items, then saves in one write. */
export function useSaveWiredItem(): (item: WiredItem, sources: Connection[]) => Promise<SaveOutcome> {
  const store = useAppStore();
  const { createId, getCurrentTime } = useServices();
  const { confirm, pickEntities } = useDialogs();
  const chooseCircuitMove = useCircuitMove();

  async function chooseBoxMateIds(item: WiredItem): Promise<string[]> {
    const roomDevices = selectDocument(store.getState()).devices.filter(
      ({ id, roomId }) => roomId === item.roomId && id !== item.id,
    );
    if (!isDevice(item) || roomDevices.length === 0) return [];
    const hasBoxMates = await confirm({
      title: 'Are other devices in this box?',
      message: 'Record the same circuits on them, so that each one lists every breaker to turn off.',
      confirmLabel: 'Choose devices',
      cancelLabel: 'Only this one',
    });
    const entities = roomDevices.map(({ id }) => ({ type: 'device', id }) as const);
    const result = hasBoxMates
      ? await pickEntities({ title: 'In the same box', entities, isMultiple: true })
      : undefined;
    return result?.status === 'picked' ? result.entities.map(({ id }) => id) : [];
  }

  return async (item, sources) => {
    const document = selectDocument(store.getState());
    const savedItem = findWiredItem(getProjectIndex(document), item.id);
    const additionalCircuitIds = item.additionalCircuitIds.filter((id) => id !== item.circuitId);
    // A saved item first takes the form's other changes, and then moves to its new circuit.
    const saveInPlace = saveWiredItem(
      { ...item, additionalCircuitIds, circuitId: (savedItem ?? item).circuitId },
      sources,
    );
    const edits: DocumentEdit[] = [saveInPlace];

    if (savedItem && savedItem.circuitId !== item.circuitId) {
      const preview = saveInPlace(document, { createId, timestamp: getCurrentTime().toISOString() });
      if (preview.status === 'rejected') return preview;
      const move = await chooseCircuitMove(preview.document, [item.id], item.circuitId);
      if (!move) return { status: 'canceled' };
      edits.push(move);
    }
    if (additionalCircuitIds.some((id) => !savedItem?.additionalCircuitIds.includes(id))) {
      const boxMateIds = await chooseBoxMateIds(item);
      if (boxMateIds.length > 0) edits.push(shareBoxCircuits([item.id, ...boxMateIds]));
    }
    return store.dispatch(commitEdit(combineEdits(...edits), `Saved ${item.name}`));
  };
}
