import type { EntityRef } from '../model/document';
import { getDeletionIds, listDependents } from './dependents';
import { acceptEdit, rejectEdit, removeWhere, updateWhere, type DocumentEdit } from './editResult';

/** Deletes `entity` with its incoming connections and, for a panel or breaker, its breakers and empty circuits. */
export function deleteEntity(entity: EntityRef): DocumentEdit {
  return (document) => {
    const dependents = listDependents(document, entity);
    if (dependents.length > 0) return rejectEdit({ code: 'record_in_use', dependents });

    const deletionIds = getDeletionIds(document, entity);
    const isDeleted = ({ id }: { id: string }): boolean => deletionIds.has(id);
    const deletedMain = document.breakers.find((breaker) => breaker.type === 'main' && isDeleted(breaker));
    return acceptEdit({
      ...document,
      floors: removeWhere(document.floors, isDeleted),
      rooms: removeWhere(document.rooms, isDeleted),
      panels: updateWhere(
        removeWhere(document.panels, isDeleted),
        (panel) => panel.id === deletedMain?.panelId,
        () => ({ mainAmps: null, hasMainBreaker: null }),
      ),
      breakers: removeWhere(document.breakers, isDeleted),
      circuits: updateWhere(
        removeWhere(document.circuits, isDeleted),
        (circuit) => deletionIds.has(circuit.sharedNeutralCircuitId ?? ''),
        () => ({ sharedNeutralCircuitId: null }),
      ),
      devices: removeWhere(document.devices, isDeleted),
      junctionBoxes: removeWhere(document.junctionBoxes, isDeleted),
      connections: removeWhere(document.connections, (each) => isDeleted(each) || deletionIds.has(each.toId)),
    });
  };
}
