import { getFeedGraph } from '../../src/domain/feedGraph/buildFeedGraph';
import { createEmptyDocument, type ProjectDocument } from '../../src/domain/model/document';
import { getNextCircuitColor } from '../../src/domain/model/recordDefaults';
import {
  createBreaker,
  createCircuit,
  createConnection,
  createDevice,
  createJunctionBox,
  createPanel,
  createRoom,
} from '../../src/domain/model/recordFactories';
import type {
  Breaker,
  Circuit,
  Connection,
  Device,
  JunctionBox,
  Panel,
  Project,
  Room,
} from '../../src/domain/model/schemas';

const CREATED_AT = '2027-01-04T12:00:00.000Z';

/**
 * Builds a document in which each record's ID is its name. It starts with the floor "Main floor", the
 * room "Kitchen" and the 40-slot panel "Main Panel", which are the defaults for later records.
 */
export class HomeBuilder {
  private readonly document: ProjectDocument;
  private readonly projectId: string;

  constructor(project: Partial<Project> = {}, mainPanel: Partial<Panel> = {}) {
    this.projectId = project.id ?? 'project';
    this.document = createEmptyDocument({
      id: this.projectId,
      name: 'Test home',
      addressLabel: '',
      notes: '',
      setupStep: 7,
      createdAt: CREATED_AT,
      updatedAt: CREATED_AT,
      ...project,
    });
    this.addFloor('Main floor')
      .addRoom('Kitchen')
      .addPanel('Main Panel', { kind: 'main', ...mainPanel });
  }

  addFloor(name: string) {
    this.document.floors.push({
      id: name,
      name,
      projectId: this.projectId,
      order: this.document.floors.length,
    });
    return this;
  }

  addRoom(name: string, fields: Partial<Room> = {}) {
    this.document.rooms.push(createRoom({ id: name, name, floorId: 'Main floor', ...fields }));
    return this;
  }

  addPanel(name: string, fields: Partial<Panel> = {}) {
    this.document.panels.push(
      createPanel({ id: name, name, projectId: this.projectId, kind: 'sub', slotCount: 40, ...fields }),
    );
    return this;
  }

  addBreaker(id: string, fields: Partial<Breaker> = {}) {
    this.document.breakers.push(createBreaker({ id, panelId: 'Main Panel', ...fields }));
    return this;
  }

  addCircuit(name: string, fields: Partial<Circuit> = {}) {
    const color = getNextCircuitColor(this.document.circuits);
    this.document.circuits.push(
      createCircuit({ id: name, name, projectId: this.projectId, color, ...fields }),
    );
    return this;
  }

  /** Adds the breaker "b`slot`" in the main panel, and the circuit "c`slot`" on it. */
  addBranch(slot: number, breaker: Partial<Breaker> = {}, circuit: Partial<Circuit> = {}) {
    return this.addBreaker(`b${slot}`, { slot, amps: 20, ...breaker }).addCircuit(`c${slot}`, {
      breakerId: `b${slot}`,
      ...circuit,
    });
  }

  addDevice(name: string, fields: Partial<Device> = {}) {
    this.document.devices.push(
      createDevice({ id: name, name, roomId: 'Kitchen', type: 'outlet', ...fields }),
    );
    return this;
  }

  addJunctionBox(name: string, fields: Partial<JunctionBox> = {}) {
    this.document.junctionBoxes.push(createJunctionBox({ id: name, name, roomId: 'Kitchen', ...fields }));
    return this;
  }

  addConnection(fromId: string, toId: string, fields: Partial<Connection> = {}) {
    const fromType = this.getItemType(fromId) as Connection['fromType'];
    const toType = this.getItemType(toId) as Connection['toType'];
    this.document.connections.push(
      createConnection({
        id: `${fromId}>${toId}`,
        projectId: this.projectId,
        fromType,
        fromId,
        toType,
        toId,
        ...fields,
      }),
    );
    return this;
  }

  build(): ProjectDocument {
    return JSON.parse(JSON.stringify(this.document));
  }

  buildGraph() {
    return getFeedGraph(this.build());
  }

  private getItemType(id: string) {
    const hasId = (record: { id: string }) => record.id === id;
    if (this.document.breakers.some(hasId)) return 'breaker';
    if (this.document.panels.some(hasId)) return 'panel';
    return this.document.junctionBoxes.some(hasId) ? 'junction' : 'device';
  }
}
