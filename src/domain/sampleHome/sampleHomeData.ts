import type { Breaker, Circuit, Device } from '../model/schemas';

export const SAMPLE_ROOM_NAMES_BY_FLOOR = {
  Basement: ['Utility room', 'Laundry'],
  'Main floor': ['Kitchen', 'Living room', 'Bathroom', 'Garage', 'Deck'],
  Upstairs: ['Bedroom', 'Office'],
} as const;

export type SampleRoomName =
  (typeof SAMPLE_ROOM_NAMES_BY_FLOOR)[keyof typeof SAMPLE_ROOM_NAMES_BY_FLOOR][number];

export interface SampleDevice
  extends Pick<Device, 'name' | 'type'>, Partial<Pick<Device, 'loadWatts' | 'isCriticalLoad'>> {
  readonly room: SampleRoomName;
}

export interface SampleCircuit {
  readonly breaker: Pick<Breaker, 'label' | 'slot' | 'amps'> & Partial<Breaker>;
  readonly wireGauge: Circuit['wireGauge'];
  readonly loadType?: Circuit['loadType'];
  /** When true, each device gets power from the one before it. */
  readonly isChain?: boolean;
  readonly devices: readonly SampleDevice[];
}

export const MAIN_PANEL_CIRCUITS: readonly SampleCircuit[] = [
  {
    breaker: { label: 'Range', slot: 1, poles: 2, amps: 40 },
    wireGauge: '8',
    loadType: 'cooking',
    devices: [{ room: 'Kitchen', name: 'Range', type: 'appliance' }],
  },
  {
    breaker: { label: 'Kitchen lights', slot: 2, amps: 15, type: 'afci' },
    wireGauge: '14',
    isChain: true,
    devices: [
      { room: 'Kitchen', name: 'By the door', type: 'switch' },
      { room: 'Kitchen', name: 'Ceiling lights', type: 'light' },
    ],
  },
  {
    breaker: { label: 'Living room', slot: 4, amps: 15, type: 'afci' },
    wireGauge: '14',
    devices: [
      { room: 'Living room', name: 'Behind the TV', type: 'outlet' },
      { room: 'Living room', name: 'Window wall', type: 'outlet' },
      { room: 'Living room', name: 'Ceiling fan', type: 'light' },
    ],
  },
  {
    breaker: { label: 'Furnace', slot: 5, amps: 15 },
    wireGauge: '14',
    loadType: 'motor',
    devices: [{ room: 'Utility room', name: 'Furnace', type: 'appliance' }],
  },
  {
    breaker: { label: 'Bedroom', slot: 7, slotPosition: 'upper', amps: 15 },
    wireGauge: '14',
    devices: [
      { room: 'Bedroom', name: 'Bedside', type: 'outlet' },
      { room: 'Bedroom', name: 'Ceiling light', type: 'light' },
    ],
  },
  {
    breaker: { label: 'Office', slot: 7, slotPosition: 'lower', amps: 15 },
    wireGauge: '14',
    devices: [{ room: 'Office', name: 'Desk', type: 'outlet', loadWatts: 400 }],
  },
  {
    breaker: { label: 'Fridge', slot: 9, amps: 20 },
    wireGauge: '12',
    devices: [{ room: 'Kitchen', name: 'Fridge', type: 'appliance', loadWatts: 700 }],
  },
  {
    breaker: { label: 'Sump pump', slot: 10, amps: 20, type: 'gfci' },
    wireGauge: '12',
    loadType: 'motor',
    devices: [{ room: 'Utility room', name: 'Sump pump', type: 'appliance', isCriticalLoad: true }],
  },
  {
    breaker: { label: 'Dryer', slot: 11, poles: 2, amps: 30 },
    wireGauge: '10',
    devices: [{ room: 'Laundry', name: 'Dryer', type: 'appliance', loadWatts: 5000 }],
  },
  {
    breaker: { label: 'Bathroom and deck', slot: 12, amps: 20 },
    wireGauge: '12',
    isChain: true,
    devices: [
      { room: 'Bathroom', name: 'Vanity GFCI', type: 'gfci_outlet' },
      { room: 'Deck', name: 'Deck outlet', type: 'outlet' },
    ],
  },
  {
    breaker: { label: 'Kitchen counter', slot: 14, amps: 20 },
    wireGauge: '12',
    isChain: true,
    devices: [
      { room: 'Kitchen', name: 'Kitchen GFCI', type: 'gfci_outlet' },
      { room: 'Kitchen', name: 'By the sink', type: 'outlet', loadWatts: 1500 },
      { room: 'Kitchen', name: 'Island', type: 'outlet', loadWatts: 1100 },
    ],
  },
  {
    breaker: { label: 'Washer', slot: 15, amps: 20, type: 'dual' },
    wireGauge: '12',
    devices: [{ room: 'Laundry', name: 'Washer', type: 'appliance', loadWatts: 1200 }],
  },
];

export const GARAGE_PANEL_CIRCUITS: readonly SampleCircuit[] = [
  {
    breaker: { label: 'Garage outlets', slot: 1, amps: 20 },
    wireGauge: '12',
    isChain: true,
    devices: [
      { room: 'Garage', name: 'Garage GFCI', type: 'gfci_outlet' },
      { room: 'Garage', name: 'Workbench', type: 'outlet' },
    ],
  },
  {
    breaker: { label: 'Car charger', slot: 2, poles: 2, amps: 40 },
    wireGauge: '8',
    loadType: 'continuous',
    devices: [{ room: 'Garage', name: 'Car charger', type: 'appliance', loadWatts: 7200 }],
  },
];

export const UNMAPPED_DEVICES: readonly SampleDevice[] = [
  { room: 'Bathroom', name: 'Mirror light', type: 'light' },
  { room: 'Office', name: 'Ceiling light', type: 'light' },
];
