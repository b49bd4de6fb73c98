import { collectReachable, isDefined, removeDuplicates } from '../collections';
import { getFeedGraph } from '../feedGraph/buildFeedGraph';
import { getItemNodes, isWiredNode, listTargetNodes, type FeedGraph } from '../feedGraph/feedNode';
import { findEffectiveCircuit } from '../feedGraph/queries';
import type { ProjectDocument } from '../model/document';
import { findWiredItem, getProjectIndex } from '../model/projectIndex';
import { isDevice, type Connection, type Device, type WiredItem } from '../model/schemas';
import {
  acceptEdit,
  rejectEdit,
  removeWhere,
  updateWhere,
  upsertRecord,
  type DocumentEdit,
} from './editResult';

type WiredItemChanges = Partial<Pick<WiredItem, 'roomId' | 'circuitId' | 'additionalCircuitIds'>>;

function updateWiredItems(
  document: ProjectDocument,
  itemIds: Iterable<string>,
  getChanges: (item: WiredItem) => WiredItemChanges,
): ProjectDocument {
  const ids = new Set(itemIds);
  const isSelected = (item: WiredItem): boolean => ids.has(item.id);
  return {
    ...document,
    devices: updateWhere<Device>(document.devices, isSelected, getChanges),
    junctionBoxes: updateWhere(document.junctionBoxes, isSelected, getChanges),
  };
}

function hasMissingReference(
  document: ProjectDocument,
  item: WiredItem,
  sources: readonly Connection[],
): boolean {
  const index = getProjectIndex(document);
  return (
    !index.roomsById.has(item.roomId) ||
    [item.circuitId, ...item.additionalCircuitIds].some((id) => id !== null && !index.circuitsById.has(id)) ||
    (isDevice(item) && item.controllingSwitchIds.some((id) => !index.devicesById.has(id))) ||
    sources.some(({ fromId }) => !index.breakersById.has(fromId) && !findWiredItem(index, fromId))
  );
}

/** Creates or replaces a device or junction box, and replaces its incoming connections with `sources`. */
export function saveWiredItem(item: WiredItem, sources: readonly Connection[]): DocumentEdit {
  return (document) => {
    if (hasMissingReference(document, item, sources)) return rejectEdit({ code: 'record_not_found' });
    const next = isDevice(item)
      ? upsertRecord(document, 'devices', item)
      : upsertRecord(document, 'junctionBoxes', item);
    const savedSources = document.connections.filter(({ toId }) => toId === item.id);
    if (JSON.stringify(savedSources) === JSON.stringify(sources)) return acceptEdit(next);
    return acceptEdit({
      ...next,
      connections: [...document.connections.filter(({ toId }) => toId !== item.id), ...sources],
    });
  };
}

export function moveItemsToRoom(itemIds: readonly string[], roomId: string): DocumentEdit {
  return (document) => acceptEdit(updateWiredItems(document, itemIds, () => ({ roomId })));
}

/** Returns the devices and junction boxes that get power through `itemId`, on its own circuit. */
export function listFedItemIds(graph: FeedGraph, itemId: string): string[] {
  const nodes = collectReachable(getItemNodes(graph, itemId).slice(0, 1), (node) =>
    listTargetNodes(node).filter(
      (target) =>
        isWiredNode(target) &&
        target.circuitId === node.circuitId &&
        target === getItemNodes(graph, target.item.id)[0],
    ),
  );
  return [...nodes].map((node) => node.item.id).filter((id) => id !== itemId);
}

/** Returns the connections that would join `itemIds` to another circuit once they are on `circuitId`. */
export function listSeveredConnections(
  document: ProjectDocument,
  itemIds: readonly string[],
  circuitId: string | null,
): Connection[] {
  if (circuitId === null) return [];
  const graph = getFeedGraph(document);
  const movedIds = new Set(itemIds.filter((id) => findEffectiveCircuit(graph, id)?.id !== circuitId));

  function listNextCircuitIds(itemId: string): string[] {
    const [ownId, ...additionalIds] = getItemNodes(graph, itemId).map((node) => node.circuitId);
    return [movedIds.has(itemId) ? circuitId : ownId, ...additionalIds].filter(isDefined);
  }

  return document.connections.filter(({ fromType, fromId, toType, toId }) => {
    if (toType === 'panel' || (!movedIds.has(fromId) && !movedIds.has(toId))) return false;
    const targetIds = listNextCircuitIds(toId);
    if (fromType === 'breaker')
      return !targetIds.some((id) => (graph.circuitsById.get(id)?.breakerId ?? fromId) === fromId);
    const sourceIds = listNextCircuitIds(fromId);
    return sourceIds.length > 0 && targetIds.length > 0 && !sourceIds.some((id) => targetIds.includes(id));
  });
}

/** Sets the circuit and leaves every connection as it is. */
export function setItemsCircuit(itemIds: readonly string[], circuitId: string | null): DocumentEdit {
  return (document) => {
    if (circuitId !== null && !document.circuits.some(({ id }) => id === circuitId))
      return rejectEdit({ code: 'record_not_found' });
    return acceptEdit(
      updateWiredItems(document, itemIds, (item) => ({
        circuitId,
        additionalCircuitIds: item.additionalCircuitIds.filter((id) => id !== circuitId),
      })),
    );
  };
}

/** Sets the circuit and removes the severed connections. An item that is left behind keeps the circuit that it inherited. */
export function moveItemsToCircuit(itemIds: readonly string[], circuitId: string | null): DocumentEdit {
  return (document, context) => {
    const graph = getFeedGraph(document);
    const severedConnections = new Set(listSeveredConnections(document, itemIds, circuitId));
    const orphanIds = [...severedConnections]
      .map(({ toId }) => toId)
      .filter((id) => getItemNodes(graph, id)[0]?.isCircuitInherited);
    const next = updateWiredItems(document, orphanIds, ({ id }) => ({
      circuitId: findEffectiveCircuit(graph, id)?.id ?? null,
    }));
    const connections = removeWhere(document.connections, (connection) => severedConnections.has(connection));
    return setItemsCircuit(itemIds, circuitId)({ ...next, connections }, context);
  };
}

/** Records on each of `itemIds`, which share one box, the circuits of all of them. */
export function shareBoxCircuits(itemIds: readonly string[]): DocumentEdit {
  return (document) => {
    const graph = getFeedGraph(document);
    const circuitIds = removeDuplicates(
      itemIds.flatMap((id) => getItemNodes(graph, id)).map((node) => node.circuitId),
    ).filter(isDefined);
    return acceptEdit(
      updateWiredItems(document, itemIds, (item) => ({
        additionalCircuitIds: circuitIds.filter((id) => id !== findEffectiveCircuit(graph, item.id)?.id),
      })),
    );
  };
}
