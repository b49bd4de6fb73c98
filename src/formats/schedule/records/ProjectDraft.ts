import { appendToGroup } from '../../../domain/collections';
import { createBreakerCircuit } from '../../../domain/edits/quickAdd';
import { getFeedGraph } from '../../../domain/feedGraph/buildFeedGraph';
import type { FeedGraph } from '../../../domain/feedGraph/feedNode';
import type { ProjectDocument } from '../../../domain/model/document';
import { getNextCircuitColor } from '../../../domain/model/recordDefaults';
import { createCircuit } from '../../../domain/model/recordFactories';
import type { Breaker, Circuit, Device, Floor, Panel, Room } from '../../../domain/model/schemas';
import { getHalfSlotKey, getOccupiedHalfSlots } from '../../../domain/panelLayout/occupancy';
import { getNameKey } from '../panelNames';

export type Placement = Pick<Breaker, 'slot' | 'slotPosition' | 'poles'>;

function keepIdentity<Value>(original: Value[], values: Iterable<Value>): Value[] {
  const next = [...values];
  const isUnchanged =
    next.length === original.length && next.every((value, index) => value === original[index]);
  return isUnchanged ? original : next;
}

function listOccupancyKeys(panelId: string, placement: Placement): string[] {
  if (placement.slot === null) return [];
  return getOccupiedHalfSlots(placement, placement.slot).map((half) => `${panelId}:${getHalfSlotKey(half)}`);
}

function getCircuitKey(breakerId: string | null, name: string): string {
  return `${breakerId}:${getNameKey(name)}`;
}

/** A mutable copy of the destination, so that adding a record takes constant time. Maps are keyed by ID. */
export class ProjectDraft {
  /** The destination before the import. */
  readonly recorded: FeedGraph;
  readonly projectId: string;
  readonly floors: Map<string, Floor>;
  readonly rooms: Map<string, Room>;
  readonly panels: Map<string, Panel>;
  readonly devices: Map<string, Device>;
  private readonly breakers = new Map<string, Breaker>();
  private readonly breakerIdsByPanelId = new Map<string, string[]>();
  private readonly breakerIdsByOccupancyKey = new Map<string, string>();
  private readonly circuits: Circuit[] = [];
  private readonly circuitsByKey = new Map<string, Circuit>();
  private readonly circuitsByBreakerId = new Map<string | null, Circuit[]>();

  constructor(
    private readonly destination: ProjectDocument,
    readonly createId: () => string,
  ) {
    this.recorded = getFeedGraph(destination);
    this.projectId = destination.project.id;
    this.floors = new Map(this.recorded.floorsById);
    this.rooms = new Map(this.recorded.roomsById);
    this.panels = new Map(this.recorded.panelsById);
    this.devices = new Map(this.recorded.devicesById);
    for (const breaker of destination.breakers) this.putBreaker(breaker);
    for (const circuit of destination.circuits) this.addCircuit(circuit);
  }

  /** Adds `breaker`, or replaces the one with its ID and placement. */
  putBreaker(breaker: Breaker): Breaker {
    if (!this.breakers.has(breaker.id)) appendToGroup(this.breakerIdsByPanelId, breaker.panelId, breaker.id);
    this.breakers.set(breaker.id, breaker);
    for (const key of listOccupancyKeys(breaker.panelId, breaker)) {
      this.breakerIdsByOccupancyKey.set(key, breaker.id);
    }
    return breaker;
  }

  getBreaker(breakerId: string | null | undefined): Breaker | undefined {
    return this.breakers.get(breakerId ?? '');
  }

  listBreakers(panelId: string): Breaker[] {
    return (this.breakerIdsByPanelId.get(panelId) ?? []).flatMap((id) => this.getBreaker(id) ?? []);
  }

  /** Returns the breaker in each half-slot of `placement`, or undefined for a free one. */
  listOccupants(panelId: string, placement: Placement): (Breaker | undefined)[] {
    return listOccupancyKeys(panelId, placement).map((key) =>
      this.getBreaker(this.breakerIdsByOccupancyKey.get(key)),
    );
  }

  listCircuits(breakerId: string | null): readonly Circuit[] {
    return this.circuitsByBreakerId.get(breakerId) ?? [];
  }

  findCircuit(breakerId: string | null, name: string): Circuit | undefined {
    return this.circuitsByKey.get(getCircuitKey(breakerId, name));
  }

  /** Returns the circuit `name` on `breakerId`, which is added when absent. */
  ensureNamedCircuit(breakerId: string | null, name: string): Circuit {
    return (
      this.findCircuit(breakerId, name) ??
      this.addCircuit(
        createCircuit({
          id: this.createId(),
          projectId: this.projectId,
          name,
          color: getNextCircuitColor(this.circuits),
          breakerId,
        }),
      )
    );
  }

  /** Returns the first circuit on `breaker`, which is added when absent. */
  ensureCircuit(breaker: Breaker): Circuit {
    const [circuit] = this.listCircuits(breaker.id);
    if (circuit) return circuit;
    const document = { ...this.destination, panels: [...this.panels.values()], circuits: this.circuits };
    return this.addCircuit(createBreakerCircuit(document, breaker, this.createId()));
  }

  buildDocument(): ProjectDocument {
    const { floors, rooms, panels, breakers, circuits, devices } = this.destination;
    return {
      ...this.destination,
      floors: keepIdentity(floors, this.floors.values()),
      rooms: keepIdentity(rooms, this.rooms.values()),
      panels: keepIdentity(panels, this.panels.values()),
      breakers: keepIdentity(breakers, this.breakers.values()),
      circuits: keepIdentity(circuits, this.circuits),
      devices: keepIdentity(devices, this.devices.values()),
    };
  }

  private addCircuit(circuit: Circuit): Circuit {
    this.circuits.push(circuit);
    this.circuitsByKey.set(getCircuitKey(circuit.breakerId, circuit.name), circuit);
    appendToGroup(this.circuitsByBreakerId, circuit.breakerId, circuit);
    return circuit;
  }
}
