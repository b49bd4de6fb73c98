import type { Panel } from '../../src/domain/model/schemas';
import { HomeBuilder } from './HomeBuilder';

/** Returns a label of 40 characters that starts with `prefix`. */
export function createLongLabel(prefix: string) {
  return `${prefix} Upstairs bedroom outlets and ceiling lights`.slice(0, 40).trim().padEnd(40, 's');
}

function listSlots(slotCount: number) {
  return Array.from({ length: slotCount }, (_, index) => index + 1);
}

/** Every slot has a breaker with a 40-character label that serves two rooms. */
export function buildFullPanel(slotCount: number) {
  const home = new HomeBuilder({}, { slotCount, mainAmps: 200 }).addRoom('Dining room');
  for (const slot of listSlots(slotCount)) {
    home
      .addBranch(slot, { label: createLongLabel(`L${slot}`), type: 'afci' })
      .addDevice(`Outlet ${slot}`, { circuitId: `c${slot}` })
      .addDevice(`Light ${slot}`, { circuitId: `c${slot}`, roomId: 'Dining room' });
  }
  return home;
}

/** Every slot has two half-size breakers with 40-character labels. */
export function buildAllTandemPanel(slotCount: number) {
  const home = new HomeBuilder({}, { slotCount, mainAmps: 200 });
  for (const slot of listSlots(slotCount)) {
    for (const slotPosition of ['upper', 'lower'] as const) {
      const id = `${slot}${slotPosition}`;
      home
        .addBreaker(id, { slot, slotPosition, amps: 15, label: createLongLabel(id) })
        .addCircuit(`c${id}`, { breakerId: id })
        .addDevice(`d${id}`, { circuitId: `c${id}` });
    }
  }
  return home;
}

/** The two-pole breakers of the two sides are offset by one row, so every row boundary crosses one. */
export function buildStaggeredPanel() {
  const home = new HomeBuilder({}, { slotCount: 84 });
  for (const slot of listSlots(82).filter((each) => each % 4 <= 1)) {
    home.addBranch(slot, { poles: 2, label: `Heater ${slot}` });
  }
  return home;
}

/** Has a two-pole breaker, a tandem, a half-empty slot, a quad of two pairs and a quad with single poles. */
export function buildMixedPanel(panel: Partial<Panel> = {}) {
  return new HomeBuilder({}, { slotCount: 12, ...panel })
    .addBreaker('range', { slot: 1, poles: 2, amps: 40, label: 'Range' })
    .addBreaker('bedroom', { slot: 5, slotPosition: 'upper', amps: 15, label: 'Bedroom' })
    .addBreaker('office', { slot: 5, slotPosition: 'lower', amps: 20, label: 'Office' })
    .addBreaker('hall', { slot: 7, slotPosition: 'upper', amps: null, label: 'Hall' })
    .addBreaker('dryer', { slot: 2, poles: 2, slotPosition: 'outer', amps: 30, label: 'Dryer' })
    .addBreaker('heater', { slot: 2, poles: 2, slotPosition: 'inner', amps: 25, label: 'Water heater' })
    .addBreaker('attic', { slot: 6, slotPosition: 'upper', amps: 15, label: 'Attic' })
    .addBreaker('pump', { slot: 6, poles: 2, slotPosition: 'inner', amps: 20, label: 'Well pump' })
    .addBreaker('shed', { slot: 8, slotPosition: 'lower', amps: 15, label: 'Shed' });
}
