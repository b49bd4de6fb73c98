import {
  parseAmps,
  parseBreakerType,
  parseDeviceType,
  parseWatts,
} from '../../../src/formats/schedule/cellValues';

describe('parseAmps', () => {
  it.each(['20', '20A', '20 a', '20 amps', '20-Amp', '20,0', '20.00', '20A 2P', '2P/20A', '20 (240V)'])(
    'reads %j',
    (text) => {
      expect(parseAmps(text)).toBe(20);
    },
  );

  it.each(['15/20', '20.5', '5', '2000', 'about 20', '20?'])('does not guess at %j', (text) => {
    expect(parseAmps(text)).toBeUndefined();
  });
});

describe('parseWatts', () => {
  it.each([
    '1200',
    '1,200',
    '1.200',
    '1 200',
    '1200 W',
    '1,200.00',
    '1.200,00',
    '1.2 kW',
    '1,2kW',
    '1.200 kW',
  ])('reads %j', (text) => {
    expect(parseWatts(text)).toBe(1200);
  });

  it('reads an ambiguous mark as decimal on request', () => {
    expect(parseWatts('1,200', true)).toBe(1.2);
  });

  it.each(['#N/A', '-5', '12 A', '100-200', '1,20,0'])('does not guess at %j', (text) => {
    expect(parseWatts(text)).toBeUndefined();
  });
});

it.each([
  ['GFI', 'gfci'],
  ['Ground fault', 'gfci'],
  ['CAFCI', 'afci'],
  ['AFCI/GFCI', 'dual'],
  ['Dual function', 'dual'],
])('parseBreakerType reads %j as %s', (text, expected) => {
  expect(parseBreakerType(text)).toBe(expected);
});

it.each([
  ['Light switch', 'switch'],
  ['Fridge outlet', 'outlet'],
  ['Vanity GFCI', 'gfci_outlet'],
  ['GFCI-protected outlet', 'outlet'],
  ['Outlet after GFCI', 'outlet'],
  ['Light over the outlet', 'light'],
  ['Outlet by the switch', 'outlet'],
])('parseDeviceType reads %j as %s', (text, expected) => {
  expect(parseDeviceType(text)).toBe(expected);
});
