import { removeDuplicates } from '../collections';
import { getFeedGraph } from '../feedGraph/buildFeedGraph';
import { canFeedPanel } from '../feedGraph/queries';
import type { EntityRef, ProjectDocument } from '../model/document';
import type { Connection, Panel, WiredItem } from '../model/schemas';
import { getOwnedBreakerIds, listDependents } from './dependents';
import {
  acceptEdit,
  rejectEdit,
  removeWhere,
  updateWhere,
  type DocumentEdit,
  type EditResult,
} from './editResult';

function replaceId(ids: string[], oldId: string, newId: string | null): string[] {
  return removeDuplicates(ids.flatMap((id) => (id === oldId ? (newId ?? []) : id)));
}

function reassignRoom(document: ProjectDocument, roomId: string, newRoomId: string): ProjectDocument {
  const isInRoom = (item: WiredItem): boolean => item.roomId === roomId;
  return {
    ...document,
    devices: updateWhere(document.devices, isInRoom, () => ({ roomId: newRoomId })),
    junctionBoxes: updateWhere(document.junctionBoxes, isInRoom, () => ({ roomId: newRoomId })),
    panels: updateWhere(
      document.panels,
      (panel) => panel.location === roomId,
      () => ({ location: newRoomId }),
    ),
  };
}

function reassignCircuit(document: ProjectDocument, oldId: string, newId: string | null): ProjectDocument {
  const isMember = (item: WiredItem): boolean =>
    item.circuitId === oldId || item.additionalCircuitIds.includes(oldId);
  function getChanges(item: WiredItem): Pick<WiredItem, 'circuitId' | 'additionalCircuitIds'> {
    const circuitId = item.circuitId === oldId ? newId : item.circuitId;
    const additionalCircuitIds = replaceId(item.additionalCircuitIds, oldId, newId).filter(
      (id) => id !== circuitId,
    );
    return { circuitId, additionalCircuitIds };
  }
  return {
    ...document,
    devices: updateWhere(document.devices, isMember, getChanges),
    junctionBoxes: updateWhere(document.junctionBoxes, isMember, getChanges),
    circuits: updateWhere(
      document.circuits,
      (circuit) => circuit.sharedNeutralCircuitId === oldId,
      (circuit) => ({ sharedNeutralCircuitId: circuit.id === newId ? null : newId }),
    ),
  };
}

/** Moves the connections that leave `sourceIds` to `replacement`, dropping self-connections and duplicates. */
function reassignConnections(
  connections: Connection[],
  sourceIds: ReadonlySet<string>,
  replacement: EntityRef | null,
): Connection[] {
  const isMoved = (connection: Connection): boolean => sourceIds.has(connection.fromId);
  const fromType = replacement?.type;
  if (!replacement || (fromType !== 'breaker' && fromType !== 'device' && fromType !== 'junction')) {
    return removeWhere(connections, isMoved);
  }
  const fedIds = new Set(
    connections.filter(({ fromId }) => fromId === replacement.id).map(({ toId }) => toId),
  );
  const isRedundant = (each: Connection): boolean =>
    isMoved(each) && (each.toId === replacement.id || fedIds.has(each.toId));
  return updateWhere(removeWhere(connections, isRedundant), isMoved, () => ({
    fromType,
    fromId: replacement.id,
  }));
}

function reassignWiredItem(
  document: ProjectDocument,
  itemId: string,
  replacement: EntityRef | null,
): ProjectDocument {
  const newSwitch = document.devices.find(({ id, type }) => id === replacement?.id && type === 'switch');
  return {
    ...document,
    connections: reassignConnections(document.connections, new Set([itemId]), replacement),
    devices: updateWhere(
      document.devices,
      (device) => device.controllingSwitchIds.includes(itemId),
      (device) => ({
        controllingSwitchIds: replaceId(device.controllingSwitchIds, itemId, newSwitch?.id ?? null).filter(
          (id) => id !== device.id,
        ),
      }),
    ),
  };
}

function reassignBreakers(
  document: ProjectDocument,
  entity: EntityRef,
  replacement: EntityRef | null,
): EditResult {
  const graph = getFeedGraph(document);
  const newBreaker = graph.breakersById.get(replacement?.id ?? '');
  const cyclicPanel = listDependents(document, entity).find(
    ({ type, id }) => type === 'panel' && newBreaker && !canFeedPanel(graph, newBreaker.panelId, id),
  );
  if (cyclicPanel) return rejectEdit({ code: 'panel_feed_cycle', panelId: cyclicPanel.id });

  const breakerIds = getOwnedBreakerIds(document, entity);
  const breakerId = newBreaker?.id ?? null;
  const isFed = (panel: Panel): boolean =>
    breakerIds.has(panel.fedFromBreakerId ?? '') || panel.fedFromPanelId === entity.id;
  return acceptEdit({
    ...document,
    circuits: updateWhere(
      document.circuits,
      (circuit) => breakerIds.has(circuit.breakerId ?? ''),
      () => ({ breakerId }),
    ),
    panels: updateWhere(document.panels, isFed, () => ({
      fedFromBreakerId: breakerId,
      fedFromPanelId: null,
    })),
    connections: reassignConnections(document.connections, breakerIds, replacement),
  });
}

/**
 * Points everything that refers to `entity` at `replacement`; null clears the references.
 * A floor or room requires a replacement. The replacement for a panel is a breaker.
 */
export function reassignDependents(entity: EntityRef, replacement: EntityRef | null): DocumentEdit {
  return (document) => {
    switch (entity.type) {
      case 'floor': {
        if (!replacement) return rejectEdit({ code: 'record_not_found' });
        const rooms = updateWhere(
          document.rooms,
          (room) => room.floorId === entity.id,
          () => ({ floorId: replacement.id }),
        );
        return acceptEdit({ ...document, rooms });
      }
      case 'room':
        if (!replacement) return rejectEdit({ code: 'record_not_found' });
        return acceptEdit(reassignRoom(document, entity.id, replacement.id));
      case 'circuit':
        return acceptEdit(reassignCircuit(document, entity.id, replacement?.id ?? null));
      case 'device':
      case 'junction':
        return acceptEdit(reassignWiredItem(document, entity.id, replacement));
      case 'panel':
      case 'breaker':
        return reassignBreakers(document, entity, replacement);
      case 'connection':
        return acceptEdit(document);
    }
  };
}
