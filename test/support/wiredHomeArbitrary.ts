import * as fc from 'fast-check';

import { HomeBuilder } from './HomeBuilder';

const CIRCUIT_IDS = ['c1', 'c2', 'c3', 'unlinked'];
const DEVICE_IDS = ['d0', 'd1', 'd2', 'd3', 'd4', 'd5'];

const deviceArbitrary = fc.record({
  circuitId: fc.constantFrom(null, ...CIRCUIT_IDS),
  additionalCircuitIds: fc.oneof(
    { weight: 3, arbitrary: fc.constant([]) },
    { weight: 1, arbitrary: fc.subarray(CIRCUIT_IDS, { maxLength: 2 }) },
  ),
  notes: fc.string({ unit: 'binary', maxLength: 8 }),
});
const connectionArbitrary = fc.tuple(
  fc.constantFrom(...DEVICE_IDS, 'b1', 'b2'),
  fc.constantFrom(...DEVICE_IDS),
);

/** Six devices in arbitrary wiring, including loops, crossed circuits and shared boxes. */
export const wiredHomeArbitrary = fc
  .tuple(
    fc.array(deviceArbitrary, { minLength: 6, maxLength: 6 }),
    fc.uniqueArray(connectionArbitrary, { maxLength: 8, selector: String }),
  )
  .map(([devices, connections]) => {
    const home = new HomeBuilder().addBranch(1).addBranch(2).addBranch(3).addCircuit('unlinked');
    devices.forEach((fields, index) =>
      home.addDevice(DEVICE_IDS[index]!, {
        ...fields,
        additionalCircuitIds: [...fields.additionalCircuitIds],
      }),
    );
    for (const [fromId, toId] of connections) home.addConnection(fromId, toId);
    return home.build();
  });
