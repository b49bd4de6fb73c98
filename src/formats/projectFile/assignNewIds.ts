import type { ProjectDocument } from '../../domain/model/document';
import type { WiredItem } from '../../domain/model/schemas';

/** Replaces every ID. A file's IDs need to be unique only within one record type. */
export function assignNewIds(document: ProjectDocument, createId: () => string): ProjectDocument {
  const projectId = createId();
  const newIds = new Map<string, string>();

  function mapId(type: string, oldId: string): string {
    const key = `${type}:${oldId}`;
    const newId = newIds.get(key) ?? createId();
    newIds.set(key, newId);
    return newId;
  }
  function mapOptionalId(type: string, oldId: string | null): string | null {
    return oldId === null ? null : mapId(type, oldId);
  }
  function mapHistoryId(type: string, oldId: string): string {
    return oldId === '' ? '' : mapId(type, oldId);
  }
  function mapWiredItem<Item extends WiredItem>(type: string, item: Item): Item {
    return {
      ...item,
      id: mapId(type, item.id),
      roomId: mapId('room', item.roomId),
      circuitId: mapOptionalId('circuit', item.circuitId),
      additionalCircuitIds: item.additionalCircuitIds.map((id) => mapId('circuit', id)),
    };
  }

  return {
    project: { ...document.project, id: projectId },
    floors: document.floors.map((floor) => ({ ...floor, id: mapId('floor', floor.id), projectId })),
    rooms: document.rooms.map((room) => ({
      ...room,
      id: mapId('room', room.id),
      floorId: mapId('floor', room.floorId),
    })),
    panels: document.panels.map((panel) => ({
      ...panel,
      id: mapId('panel', panel.id),
      projectId,
      location: mapOptionalId('room', panel.location),
      fedFromBreakerId: mapOptionalId('breaker', panel.fedFromBreakerId),
      fedFromPanelId: mapOptionalId('panel', panel.fedFromPanelId),
    })),
    breakers: document.breakers.map((breaker) => ({
      ...breaker,
      id: mapId('breaker', breaker.id),
      panelId: mapId('panel', breaker.panelId),
    })),
    circuits: document.circuits.map((circuit) => ({
      ...circuit,
      id: mapId('circuit', circuit.id),
      projectId,
      breakerId: mapOptionalId('breaker', circuit.breakerId),
      sharedNeutralCircuitId: mapOptionalId('circuit', circuit.sharedNeutralCircuitId),
    })),
    devices: document.devices.map((device) => ({
      ...mapWiredItem('device', device),
      controllingSwitchIds: device.controllingSwitchIds.map((id) => mapId('device', id)),
      // A test cannot be finished in a copy of the project, which has no record of what is turned off.
      pendingInterrupterIds: [],
    })),
    junctionBoxes: document.junctionBoxes.map((box) => mapWiredItem('junction', box)),
    connections: document.connections.map((connection) => ({
      ...connection,
      id: mapId('connection', connection.id),
      projectId,
      fromId: mapId(connection.fromType, connection.fromId),
      toId: mapId(connection.toType, connection.toId),
    })),
    troubleshootSessions: document.troubleshootSessions.map((session) => ({
      ...session,
      id: mapId('session', session.id),
      projectId,
      targetId: mapHistoryId(session.targetType, session.targetId),
    })),
    troubleshootSteps: document.troubleshootSteps.map((step) => ({
      ...step,
      id: mapId('step', step.id),
      sessionId: mapId('session', step.sessionId),
      refId: mapHistoryId(step.refType, step.refId),
    })),
  };
}
