import { createEmptyDocument, type ProjectDocument } from '../src/domain/model/document';
import { COMMON_DEVICE_NAMES, COMMON_FLOOR_NAMES, COMMON_ROOM_NAMES } from '../src/domain/model/commonNames';
import { getCircuitColor, suggestRoomCategory } from '../src/domain/model/recordDefaults';
import {
  createBreaker,
  createCircuit,
  createConnection,
  createDevice,
  createJunctionBox,
  createPanel,
  createRoom,
} from '../src/domain/model/recordFactories';
import { DEVICE_TYPES, SETUP_COMPLETE_INDEX, type Breaker, type Circuit } from '../src/domain/model/schemas';
import { troubleshootSessionSchema, troubleshootStepSchema } from '../src/domain/model/troubleshootSchemas';
import { getWiredItemRef } from '../src/domain/model/projectIndex';
import { createRandom, type Random } from './random';

const USUAL_COUNTS = {
  floors: 3,
  rooms: 18,
  panels: 2,
  circuits: 55,
  devices: 250,
  junctionBoxes: 30,
  connections: 200,
  sessions: 10,
};
const BREAKERS_PER_PANEL = 30;
const STEPS_PER_SESSION = 5;
const TIMESTAMP = '2027-01-04T12:00:00.000Z';

function getRepeatedName(names: readonly string[], index: number): string {
  const repetition = Math.floor(index / names.length);
  return `${names[index % names.length]}${repetition > 0 ? ` ${repetition + 1}` : ''}`;
}

function addRooms(home: ProjectDocument, scale: number, random: Random): void {
  for (let order = 0; order < USUAL_COUNTS.floors * scale; order += 1) {
    home.floors.push({
      id: random.createId(),
      projectId: home.project.id,
      name: getRepeatedName(COMMON_FLOOR_NAMES, order),
      order,
    });
  }
  for (let roomIndex = 0; roomIndex < USUAL_COUNTS.rooms * scale; roomIndex += 1) {
    const name = getRepeatedName(COMMON_ROOM_NAMES, roomIndex);
    home.rooms.push(
      createRoom({
        id: random.createId(),
        floorId: random.pick(home.floors).id,
        name,
        category: suggestRoomCategory(name),
      }),
    );
  }
}

/** Returns the breakers that feed no panel. Sub-panels are fed from the breakers of the main panel. */
function addPanels(home: ProjectDocument, scale: number, random: Random): Breaker[] {
  const branchBreakers: Breaker[] = [];
  for (let panelIndex = 0; panelIndex < USUAL_COUNTS.panels * scale; panelIndex += 1) {
    const feeder = branchBreakers.shift();
    const panel = createPanel({
      id: random.createId(),
      projectId: home.project.id,
      name: feeder ? `Sub-panel ${panelIndex}` : 'Main Panel',
      kind: feeder ? 'sub' : 'main',
      location: random.pick(home.rooms).id,
      busAmps: 200,
      slotCount: 40,
      fedFromBreakerId: feeder?.id,
    });
    home.panels.push(panel);
    for (let slot = 1; slot <= BREAKERS_PER_PANEL; slot += 1) {
      const label = `${random.pick(home.rooms).name} ${random.pick(['outlets', 'lights'])}`;
      const type = random.pick(['standard', 'standard', 'afci', 'gfci'] as const);
      const breaker = createBreaker({
        id: random.createId(),
        panelId: panel.id,
        slot,
        amps: random.pick([15, 20]),
        label,
        type,
      });
      home.breakers.push(breaker);
      branchBreakers.push(breaker);
    }
  }
  return branchBreakers;
}

function addWiredItems(home: ProjectDocument, scale: number, random: Random): void {
  const lastItemByCircuit = new Map<Circuit, ReturnType<typeof getWiredItemRef>>();
  for (
    let itemIndex = 0;
    itemIndex < (USUAL_COUNTS.devices + USUAL_COUNTS.junctionBoxes) * scale;
    itemIndex += 1
  ) {
    const circuit = random.pick(home.circuits);
    const fields = { id: random.createId(), roomId: random.pick(home.rooms).id, circuitId: circuit.id };
    const isBox = itemIndex < USUAL_COUNTS.junctionBoxes * scale;
    if (isBox) {
      home.junctionBoxes.push(createJunctionBox({ ...fields, name: `Box ${itemIndex + 1}` }));
    } else {
      const type = random.pick(['outlet', 'outlet', 'light', ...DEVICE_TYPES] as const);
      const name = random.pick(COMMON_DEVICE_NAMES[type]);
      const circuitVerifiedAt = random.pick([TIMESTAMP, null]);
      home.devices.push(
        createDevice({
          ...fields,
          type,
          name,
          circuitVerifiedAt,
          loadWatts: random.pick([null, null, 60, 900]),
        }),
      );
    }
    const target = { type: isBox ? 'junction' : 'device', id: fields.id } as const;
    const source = lastItemByCircuit.get(circuit);
    lastItemByCircuit.set(circuit, target);
    if (source && home.connections.length < USUAL_COUNTS.connections * scale) {
      const ends = { fromType: source.type, fromId: source.id, toType: target.type, toId: target.id };
      home.connections.push(createConnection({ id: random.createId(), projectId: home.project.id, ...ends }));
    }
  }
}

function addSessions(home: ProjectDocument, scale: number, random: Random): void {
  for (let sessionIndex = 0; sessionIndex < USUAL_COUNTS.sessions * scale; sessionIndex += 1) {
    const session = troubleshootSessionSchema.parse({
      id: random.createId(),
      projectId: home.project.id,
      symptom: 'device_dead',
      targetType: 'device',
      targetId: random.pick(home.devices).id,
      startedAt: TIMESTAMP,
      status: 'resolved',
      acknowledgedSafety: true,
    });
    home.troubleshootSessions.push(session);
    for (let order = 1; order <= STEPS_PER_SESSION; order += 1) {
      const { id: refId, name } = random.pick(home.devices);
      const fields = {
        id: random.createId(),
        sessionId: session.id,
        order,
        text: `Check ‘${name}’`,
        refType: 'device',
        refId,
        result: 'pass',
      };
      home.troubleshootSteps.push(troubleshootStepSchema.parse(fields));
    }
  }
}

/** Returns a home with `scale` times the record counts of a usual home. The same seed gives the same home. */
export function generateHome(scale: number, seed: number): ProjectDocument {
  const random = createRandom(seed);
  const projectId = random.createId();
  const home = createEmptyDocument({
    id: projectId,
    name: `Generated home ${seed}`,
    addressLabel: `${seed % 1000} Example Road`,
    notes: '',
    setupStep: SETUP_COMPLETE_INDEX,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
  });
  addRooms(home, scale, random);
  home.circuits = addPanels(home, scale, random)
    .slice(0, USUAL_COUNTS.circuits * scale)
    .map(({ id: breakerId, label }, circuitIndex) =>
      createCircuit({
        id: random.createId(),
        projectId,
        name: label,
        color: getCircuitColor(circuitIndex),
        breakerId,
        wireGauge: '12',
        wireMaterial: 'copper',
      }),
    );
  addWiredItems(home, scale, random);
  addSessions(home, scale, random);
  return home;
}
