import type { ProjectDocument, RecordRef, RecordType } from './document';
import type { WiredItem } from './schemas';

export interface Reference {
  readonly source: RecordRef;
  /** The field of `source` that holds the target's ID. */
  readonly field: string;
  readonly target: RecordRef;
  /** True when the target is the source's parent, without which the source cannot exist. */
  readonly isParent: boolean;
}

/** Lists every reference between records, except `projectId` and those from troubleshooting history. */
export function listReferences(document: ProjectDocument): Reference[] {
  const references: Reference[] = [];

  function addParent(source: RecordRef, field: string, type: RecordType, id: string): void {
    references.push({ source, field, target: { type, id }, isParent: true });
  }
  function addLink(source: RecordRef, field: string, type: RecordType, id: string | null): void {
    if (id !== null) references.push({ source, field, target: { type, id }, isParent: false });
  }
  function addWiredItem(source: RecordRef, item: WiredItem): void {
    addParent(source, 'roomId', 'room', item.roomId);
    addLink(source, 'circuitId', 'circuit', item.circuitId);
    for (const id of item.additionalCircuitIds) addLink(source, 'additionalCircuitIds', 'circuit', id);
  }

  for (const room of document.rooms) {
    addParent({ type: 'room', id: room.id }, 'floorId', 'floor', room.floorId);
  }
  for (const panel of document.panels) {
    const source: RecordRef = { type: 'panel', id: panel.id };
    addLink(source, 'location', 'room', panel.location);
    addLink(source, 'fedFromBreakerId', 'breaker', panel.fedFromBreakerId);
    addLink(source, 'fedFromPanelId', 'panel', panel.fedFromPanelId);
  }
  for (const breaker of document.breakers) {
    addParent({ type: 'breaker', id: breaker.id }, 'panelId', 'panel', breaker.panelId);
  }
  for (const circuit of document.circuits) {
    const source: RecordRef = { type: 'circuit', id: circuit.id };
    addLink(source, 'breakerId', 'breaker', circuit.breakerId);
    addLink(source, 'sharedNeutralCircuitId', 'circuit', circuit.sharedNeutralCircuitId);
  }
  for (const device of document.devices) {
    const source: RecordRef = { type: 'device', id: device.id };
    addWiredItem(source, device);
    for (const id of device.controllingSwitchIds) addLink(source, 'controllingSwitchIds', 'device', id);
  }
  for (const box of document.junctionBoxes) addWiredItem({ type: 'junction', id: box.id }, box);
  for (const connection of document.connections) {
    const source: RecordRef = { type: 'connection', id: connection.id };
    addLink(source, 'fromId', connection.fromType, connection.fromId);
    addLink(source, 'toId', connection.toType, connection.toId);
  }
  for (const step of document.troubleshootSteps) {
    addParent({ type: 'step', id: step.id }, 'sessionId', 'session', step.sessionId);
  }
  return references;
}
