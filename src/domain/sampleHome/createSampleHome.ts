import type { EditContext } from '../edits/editResult';
import { createBreakerCircuit, createTopFloor } from '../edits/quickAdd';
import { createEmptyDocument, type ProjectDocument } from '../model/document';
import { suggestRoomCategory } from '../model/recordDefaults';
import {
  createBreaker,
  createConnection,
  createDevice,
  createPanel,
  createRoom,
} from '../model/recordFactories';
import { SETUP_COMPLETE_INDEX, type Device, type Panel } from '../model/schemas';
import {
  GARAGE_PANEL_CIRCUITS,
  MAIN_PANEL_CIRCUITS,
  SAMPLE_ROOM_NAMES_BY_FLOOR,
  UNMAPPED_DEVICES,
  type SampleCircuit,
  type SampleDevice,
  type SampleRoomName,
} from './sampleHomeData';

/** Returns an invented home that shows the app's features. */
export function createSampleHome({ createId, timestamp }: EditContext): ProjectDocument {
  const projectId = createId();
  const home = createEmptyDocument({
    id: projectId,
    name: 'Sample home',
    addressLabel: 'An example to explore or delete',
    notes: '',
    setupStep: SETUP_COMPLETE_INDEX,
    createdAt: timestamp,
    updatedAt: timestamp,
  });
  const getRoomId = (name: SampleRoomName): string => home.rooms.find((room) => room.name === name)?.id ?? '';

  function addPanel(fields: Pick<Panel, 'name' | 'kind' | 'slotCount'> & Partial<Panel>): string {
    const panel = createPanel({ id: createId(), projectId, ...fields });
    home.panels.push(panel);
    return panel.id;
  }

  function addDevice({ room, ...fields }: SampleDevice, circuitId: string | null): Device {
    const device = createDevice({ id: createId(), roomId: getRoomId(room), circuitId, ...fields });
    home.devices.push(device);
    return device;
  }

  function addCircuit(
    panelId: string,
    { wireGauge, loadType = 'general', isChain, ...sample }: SampleCircuit,
  ): void {
    const breaker = createBreaker({ id: createId(), panelId, ...sample.breaker });
    const circuit = createBreakerCircuit(home, breaker, createId());
    home.breakers.push(breaker);
    home.circuits.push({ ...circuit, wireGauge, wireMaterial: 'copper', loadType });
    const devices = sample.devices.map((device) => addDevice(device, circuit.id));
    for (const [deviceIndex, { id: toId }] of devices.entries()) {
      const fromId = devices[deviceIndex - 1]?.id;
      if (isChain && fromId)
        home.connections.push(
          createConnection({ id: createId(), projectId, fromType: 'device', fromId, toType: 'device', toId }),
        );
    }
  }

  for (const [floorName, roomNames] of Object.entries(SAMPLE_ROOM_NAMES_BY_FLOOR)) {
    const floor = createTopFloor(home, createId(), floorName);
    home.floors.push(floor);
    for (const name of roomNames)
      home.rooms.push(
        createRoom({ id: createId(), floorId: floor.id, name, category: suggestRoomCategory(name) }),
      );
  }

  const mainPanelId = addPanel({
    name: 'Main Panel',
    kind: 'main',
    slotCount: 24,
    location: getRoomId('Utility room'),
    mainAmps: 200,
    busAmps: 200,
    hasMainBreaker: true,
  });
  const feeder = createBreaker({
    id: createId(),
    panelId: mainPanelId,
    label: 'Garage panel',
    slot: 6,
    poles: 2,
    amps: 60,
  });
  home.breakers.push(
    createBreaker({ id: createId(), panelId: mainPanelId, label: 'Main', type: 'main', poles: 2, amps: 200 }),
    feeder,
  );
  const garagePanelId = addPanel({
    name: 'Garage',
    kind: 'sub',
    slotCount: 8,
    location: getRoomId('Garage'),
    busAmps: 100,
    hasMainBreaker: false,
    fedFromBreakerId: feeder.id,
  });

  for (const circuit of MAIN_PANEL_CIRCUITS) addCircuit(mainPanelId, circuit);
  for (const circuit of GARAGE_PANEL_CIRCUITS) addCircuit(garagePanelId, circuit);
  for (const device of UNMAPPED_DEVICES) addDevice(device, null);
  return home;
}
