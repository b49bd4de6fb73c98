import type { FeedGraph } from '../../domain/feedGraph/feedNode';
import type { EntityRef } from '../../domain/model/document';
import type { Breaker, Device } from '../../domain/model/schemas';
import type {
  StepKind,
  StepResult,
  Symptom,
  TroubleshootSession,
} from '../../domain/model/troubleshootSchemas';
import { getStepKind } from '../../domain/troubleshooting/planSession';
import type { SessionStep } from '../../domain/troubleshooting/sessionView';
import { findBreakerNumber } from '../text/breakerText';
import { describeEntity } from '../text/entityText';

export const SYMPTOM_NAMES: Record<Symptom, string> = {
  room_dead: 'Whole room dead',
  device_dead: 'Outlet or fixture dead',
  breaker_trips: 'Breaker trips',
  flickering: 'Flickering',
};

export const RESULT_NAMES: Record<StepResult, string> = {
  pending: 'Not checked',
  pass: 'Pass',
  fail: 'Fail',
  skip: 'Skipped',
};

const STATUS_NAMES: Record<TroubleshootSession['status'], string> = {
  open: 'Open',
  resolved: 'Resolved',
  abandoned: 'Abandoned',
};

const ITEM_NOUNS: Record<StepKind, string> = {
  outlet: 'outlet',
  gfci: 'GFCI device',
  light: 'light',
  switch: 'switch',
  appliance: 'device',
  room: 'the affected devices in',
  junction: 'junction box',
  circuit: 'circuit',
  breaker: 'breaker',
  feeder: 'breaker',
  panel: 'panel',
  link_circuit: '',
};

export function formatStatus({ status, hazard }: TroubleshootSession): string {
  return status === 'abandoned' && hazard ? 'Stopped' : STATUS_NAMES[status];
}

/** Returns the target's name and location at the start of the session, or else the current ones. */
export function describeTarget(
  graph: FeedGraph,
  session: TroubleshootSession,
): { name: string; location: string } {
  if (session.targetName) return { name: session.targetName, location: session.targetLocation };
  const type = (['room', 'panel', 'breaker', 'circuit'] as const).find((each) => each === session.targetType);
  return describeEntity(graph, { type: type ?? 'device', id: session.targetId });
}

/** Returns "Vanity GFCI (Bathroom)". */
export function formatDeviceWithRoom(graph: FeedGraph, device: Device): string {
  return `${device.name} (${graph.roomsById.get(device.roomId)?.name ?? ''})`;
}

function formatBreakerItem(graph: FeedGraph, breaker: Breaker): string {
  const breakerNumber = findBreakerNumber(graph, breaker);
  const panelName = graph.panelsById.get(breaker.panelId)?.name ?? '';
  const label = breaker.label && `'${breaker.label}'`;
  const parts = breakerNumber
    ? ['breaker', breakerNumber, label, 'in', panelName, 'slot', breakerNumber]
    : ['unplaced breaker', label, 'in', panelName];
  return parts.filter(Boolean).join(' ');
}

/** Returns "outlet 'Island'" or "breaker 14 'Kitchen counter' in Main Panel slot 14". */
export function formatItemName(graph: FeedGraph, item: EntityRef, kind: StepKind): string {
  const breaker = graph.breakersById.get(item.id);
  if (breaker) return formatBreakerItem(graph, breaker);
  return `${ITEM_NOUNS[kind]} '${describeEntity(graph, item).name}'`.trim();
}

/** Returns the room of the item, or of its panel. */
export function formatItemLocation(graph: FeedGraph, item: EntityRef): string {
  const panelId = graph.breakersById.get(item.id)?.panelId;
  if (item.type === 'circuit') return '';
  return describeEntity(graph, panelId ? { type: 'panel', id: panelId } : item).location;
}

export function formatStepTitle(kind: StepKind, itemName: string, isTargetCheck: boolean): string {
  if (kind === 'link_circuit') return `Link a circuit first: nothing is recorded as feeding ${itemName}`;
  return kind === 'gfci' && !isTargetCheck ? `Check upstream ${itemName}` : `Check ${itemName}`;
}

/** Returns the step's item while it is still in the project. */
function findStepItem(graph: FeedGraph, { refId: id }: SessionStep): EntityRef | undefined {
  return graph.roomsById.has(id) ? { type: 'room', id } : graph.nodesByItemId.get(id)?.[0].item;
}

/** Says that the step's item was deleted, renamed or moved after the session started. Null when it was not. */
export function describeItemChange(graph: FeedGraph, step: SessionStep): string | null {
  if (!step.hasSnapshot || step.kind === 'link_circuit') return null;
  const item = findStepItem(graph, step);
  if (!item) return 'It has since been deleted from this project.';
  const name = formatItemName(graph, item, getStepKind(graph, item, ''));
  const location = formatItemLocation(graph, item);
  if (name === step.itemName && location === step.itemLocation) return null;
  return `Now recorded as ${name}${location && ` (${location})`}.`;
}
