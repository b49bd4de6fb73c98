import { generateHome } from '../../../dev/generateHome';
import { createEmptyDocument, type ProjectDocument } from '../../../src/domain/model/document';
import { loadMapleStreet } from '../../support/fixtures';

const LONG_SUFFIX = ' on the far north side behind the old built-in bookcase';
const LONG_NOTES = 'Rewired during the extension; the old cable is capped behind the blank plate. '.repeat(5);

function createLongTextHome(): ProjectDocument {
  const home = loadMapleStreet();
  const lengthenName = <Value extends { name: string }>(record: Value) => ({
    ...record,
    name: record.name + LONG_SUFFIX,
    notes: LONG_NOTES,
  });
  return {
    ...home,
    project: {
      ...lengthenName(home.project),
      addressLabel: 'Unit 1204, 18 Maple Street, Upper Saint Bartholomew-on-the-Lake',
    },
    floors: home.floors.map(lengthenName),
    rooms: home.rooms.map(lengthenName),
    panels: home.panels.map(lengthenName),
    breakers: home.breakers.map((breaker) => ({
      ...breaker,
      label: (breaker.label + LONG_SUFFIX).slice(0, 40),
    })),
    circuits: home.circuits.map(lengthenName),
    devices: home.devices.map(lengthenName),
    junctionBoxes: home.junctionBoxes.map(lengthenName),
  };
}

/** In `long`, every name starts with its name in `usual`. */
export const HOMES = {
  none: () => [],
  empty: () => [createEmptyDocument({ ...loadMapleStreet().project, name: 'Lake cabin' })],
  usual: () => [loadMapleStreet()],
  crowded: () => [generateHome(10, 7)],
  clients: () => Array.from({ length: 12 }, (_, seed) => generateHome(1, seed + 1)),
  long: () => [createLongTextHome()],
} satisfies Record<string, () => ProjectDocument[]>;

export type HomeName = keyof typeof HOMES;
