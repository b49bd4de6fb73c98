import { indexById } from '../model/projectIndex';
import type { Circuit, Project, Room } from '../model/schemas';
import { acceptEdit, rejectEdit, updateWhere, upsertRecord, type DocumentEdit } from './editResult';

export function updateProject(
  changes: Partial<Pick<Project, 'name' | 'addressLabel' | 'notes' | 'setupStep'>>,
): DocumentEdit {
  return (document) => acceptEdit({ ...document, project: { ...document.project, ...changes } });
}

/** Swaps a floor with its neighbor in map order, and renumbers all floors. */
export function moveFloor(floorId: string, offset: -1 | 1): DocumentEdit {
  return (document) => {
    const floors = [...document.floors].sort((first, second) => first.order - second.order);
    const floorIndex = floors.findIndex(({ id }) => id === floorId);
    if (floorIndex === -1) return rejectEdit({ code: 'record_not_found' });
    floors.splice(Math.max(floorIndex + offset, 0), 0, ...floors.splice(floorIndex, 1));
    return acceptEdit({
      ...document,
      floors: floors.map((floor, order) => (floor.order === order ? floor : { ...floor, order })),
    });
  };
}

export function saveRoom(room: Room): DocumentEdit {
  return (document) =>
    document.floors.some(({ id }) => id === room.floorId)
      ? acceptEdit(upsertRecord(document, 'rooms', room))
      : rejectEdit({ code: 'record_not_found' });
}

/** `removedPartnerId` is a shared-neutral partner that the user unlinked; the link may be stored on it. */
export function saveCircuit(circuit: Circuit, removedPartnerId: string | null): DocumentEdit {
  return (document) => {
    const isBreakerMissing =
      circuit.breakerId !== null && !indexById(document.breakers).has(circuit.breakerId);
    const isPartnerMissing =
      circuit.sharedNeutralCircuitId !== null &&
      !indexById(document.circuits).has(circuit.sharedNeutralCircuitId);
    if (isBreakerMissing || isPartnerMissing) return rejectEdit({ code: 'record_not_found' });
    const circuits = updateWhere(
      document.circuits,
      (other) => other.id === removedPartnerId && other.sharedNeutralCircuitId === circuit.id,
      () => ({ sharedNeutralCircuitId: null }),
    );
    return acceptEdit(upsertRecord({ ...document, circuits }, 'circuits', circuit));
  };
}
