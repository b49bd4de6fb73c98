import Papa from 'papaparse';

import { serializeBreakerCsv, serializeDeviceCsv } from '../../../src/formats/schedule/exportCsv';
import { HomeBuilder } from '../../support/HomeBuilder';

function parseRecords(csv: string) {
  return Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
}

describe('serializeBreakerCsv', () => {
  it('starts with a byte-order mark', () => {
    expect(serializeBreakerCsv(new HomeBuilder().buildGraph())).toMatch(/^\uFEFFPanel,Breaker,/);
  });

  it('writes a two-pole number in a form that is not a date', () => {
    const graph = new HomeBuilder().addBranch(1, { poles: 2 }).buildGraph();
    expect(parseRecords(serializeBreakerCsv(graph))[0]?.Breaker).toBe('1+3');
  });

  it.each(['=1+1', '+1', '-2', '@SUM(A1)', ' =1', '=1\n+1', '1/2', '007'])('marks %j as text', (label) => {
    const graph = new HomeBuilder().addBranch(1, { label }).buildGraph();
    expect(parseRecords(serializeBreakerCsv(graph))[0]?.Label).toBe(`'${label}`);
  });

  it('distinguishes two panels that share a name', () => {
    const graph = new HomeBuilder()
      .addPanel('second', { name: 'Main Panel' })
      .addBranch(1)
      .addBreaker('other', { panelId: 'second', slot: 1 })
      .buildGraph();
    expect(parseRecords(serializeBreakerCsv(graph)).map((record) => record.Panel)).toEqual([
      'Main Panel',
      'Main Panel (2)',
    ]);
  });
});

describe('serializeDeviceCsv', () => {
  it('lists an additional circuit apart from the breaker of the device', () => {
    const graph = new HomeBuilder()
      .addBranch(1)
      .addBranch(3)
      .addDevice('Split outlet', { circuitId: 'c3', additionalCircuitIds: ['c1'] })
      .buildGraph();
    expect(parseRecords(serializeDeviceCsv(graph))[0]).toMatchObject({
      Breaker: '3',
      'Other breakers': 'Main Panel: 1',
    });
  });

  it('leaves the breaker empty when only an additional circuit is known', () => {
    const graph = new HomeBuilder()
      .addBranch(1)
      .addDevice('Switch', { additionalCircuitIds: ['c1'] })
      .buildGraph();
    expect(parseRecords(serializeDeviceCsv(graph))[0]?.Breaker).toBe('');
  });
});
