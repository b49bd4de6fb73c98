import { collectReachable, groupByKey, isDefined } from '../collections';
import type { Breaker, Device } from '../model/schemas';
import { getItemNodes, listTargetNodes, type FeedGraph } from './feedNode';
import { listFedPanels } from './queries';

const MAX_LABEL_PART_COUNT = 3;

/** Returns the devices that `breakerId` feeds without passing through a sub-panel. */
export function listBranchDevices(graph: FeedGraph, breakerId: string): Device[] {
  const nodes = collectReachable(getItemNodes(graph, breakerId), (node) =>
    node.item.type === 'panel' ? [] : listTargetNodes(node),
  );
  return [...new Set([...nodes].map((node) => graph.devicesById.get(node.item.id)))].filter(isDefined);
}

/** Returns the names of the rooms that `breakerId` serves, the room with the most devices first. */
export function listServedRoomNames(graph: FeedGraph, breakerId: string): string[] {
  return groupDevicesByRoom(graph, breakerId).map(({ roomName }) => roomName);
}

function groupDevicesByRoom(graph: FeedGraph, breakerId: string): { roomName: string; devices: Device[] }[] {
  return [...groupByKey(listBranchDevices(graph, breakerId), (device) => device.roomId)]
    .map(([roomId, devices]) => ({ roomName: graph.roomsById.get(roomId)?.name ?? '', devices }))
    .sort((first, second) => second.devices.length - first.devices.length);
}

function describeRoomDevices(roomName: string, devices: readonly Device[]): string {
  if (devices.length === 1 && devices[0]?.type === 'appliance') return devices[0].name;
  if (devices.every(({ type }) => type === 'outlet' || type === 'gfci_outlet')) return `${roomName} outlets`;
  if (devices.every(({ type }) => type === 'light' || type === 'switch')) return `${roomName} lights`;
  return roomName;
}

/** Returns a label such as "Kitchen outlets, Dining room", or an empty string when nothing is mapped. */
export function deriveBreakerLabel(graph: FeedGraph, breaker: Breaker): string {
  if (breaker.type === 'main') return 'Main';
  const parts = [
    ...listFedPanels(graph, breaker.id).map((panel) => panel.name),
    ...groupDevicesByRoom(graph, breaker.id).map(({ roomName, devices }) =>
      describeRoomDevices(roomName, devices),
    ),
  ];
  if (parts.length === 0) return breaker.role === 'spare' ? 'Spare' : '';
  const omittedCount = parts.length - MAX_LABEL_PART_COUNT;
  return parts.slice(0, MAX_LABEL_PART_COUNT).join(', ') + (omittedCount > 0 ? ` +${omittedCount}` : '');
}

/** Returns the user's label, or else the derived one. */
export function getBreakerLabel(graph: FeedGraph, breaker: Breaker): string {
  return breaker.label || deriveBreakerLabel(graph, breaker);
}
