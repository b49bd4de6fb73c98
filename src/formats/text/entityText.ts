import { getBreakerLabel } from '../../domain/feedGraph/breakerLabel';
import type { FeedGraph } from '../../domain/feedGraph/feedNode';
import type { EntityRef, RecordType } from '../../domain/model/document';
import { findWiredItem } from '../../domain/model/projectIndex';
import { DEVICE_TYPE_NAMES } from '../../domain/model/recordDefaults';
import type { Circuit } from '../../domain/model/schemas';
import { formatBreakerName } from './breakerText';
import { capitalizeText, joinDetails } from './quantityText';

export const RECORD_TYPE_NAMES: Record<RecordType, { singular: string; plural: string }> = {
  floor: { singular: 'floor', plural: 'floors' },
  room: { singular: 'room', plural: 'rooms' },
  panel: { singular: 'panel', plural: 'panels' },
  breaker: { singular: 'breaker', plural: 'breakers' },
  circuit: { singular: 'circuit', plural: 'circuits' },
  device: { singular: 'device', plural: 'devices' },
  junction: { singular: 'junction box', plural: 'junction boxes' },
  connection: { singular: 'connection', plural: 'connections' },
  session: { singular: 'troubleshooting session', plural: 'troubleshooting sessions' },
  step: { singular: 'troubleshooting step', plural: 'troubleshooting steps' },
};

export interface EntityText {
  readonly name: string;
  readonly typeName: string;
  /** The room, floor or panel that holds the entity. Empty when it has none. */
  readonly location: string;
}

/** Returns "12 AWG copper", with the unrecorded parts omitted. */
export function formatWire({ wireGauge, wireMaterial }: Circuit): string {
  return [wireGauge && `${wireGauge} AWG`, wireMaterial].filter(Boolean).join(' ');
}

function findNameAndLocation(
  graph: FeedGraph,
  { type, id }: EntityRef,
): Omit<EntityText, 'typeName'> | undefined {
  const getRoomName = (roomId: string | null): string => graph.roomsById.get(roomId ?? '')?.name ?? '';
  const getPanelName = (panelId = ''): string => graph.panelsById.get(panelId)?.name ?? '';
  switch (type) {
    case 'floor': {
      const floor = graph.floorsById.get(id);
      return floor && { name: floor.name, location: '' };
    }
    case 'room': {
      const room = graph.roomsById.get(id);
      return room && { name: room.name, location: graph.floorsById.get(room.floorId)?.name ?? '' };
    }
    case 'panel': {
      const panel = graph.panelsById.get(id);
      return panel && { name: panel.name, location: getRoomName(panel.location) };
    }
    case 'breaker': {
      const breaker = graph.breakersById.get(id);
      if (!breaker) return undefined;
      const label = breaker.type !== 'main' && breaker.slot !== null && getBreakerLabel(graph, breaker);
      const name = joinDetails(capitalizeText(formatBreakerName(graph, breaker)), label);
      return { name, location: getPanelName(breaker.panelId) };
    }
    case 'circuit': {
      const circuit = graph.circuitsById.get(id);
      const panelId = graph.breakersById.get(circuit?.breakerId ?? '')?.panelId;
      return circuit && { name: circuit.name, location: getPanelName(panelId) };
    }
    case 'device':
    case 'junction': {
      const item = findWiredItem(graph, id);
      return item && { name: item.name, location: getRoomName(item.roomId) };
    }
    case 'connection': {
      const connection = graph.connections.find((each) => each.id === id);
      if (!connection) return undefined;
      const source = describeEntity(graph, { type: connection.fromType, id: connection.fromId });
      const target = describeEntity(graph, { type: connection.toType, id: connection.toId });
      return { name: `${source.name} → ${target.name}`, location: target.location };
    }
  }
}

export function describeEntity(graph: FeedGraph, entity: EntityRef): EntityText {
  const device = graph.devicesById.get(entity.id);
  const typeName = device
    ? DEVICE_TYPE_NAMES[device.type]
    : capitalizeText(RECORD_TYPE_NAMES[entity.type].singular);
  return { typeName, ...(findNameAndLocation(graph, entity) ?? { name: 'Deleted item', location: '' }) };
}
