import type { Circuit, DeviceType, RoomCategory } from './schemas';

/** Stored in `Circuit.color`, so these values are data and not part of the theme. */
export const CIRCUIT_COLORS = [
  '#e3b341',
  '#f0935a',
  '#ff8a80',
  '#f08cbc',
  '#a9adf0',
  '#6cb6ec',
  '#52c7bd',
  '#a9c23f',
] as const;

export function getCircuitColor(circuitIndex: number): string {
  return CIRCUIT_COLORS[circuitIndex % CIRCUIT_COLORS.length] ?? CIRCUIT_COLORS[0];
}

export function getNextCircuitColor(circuits: readonly Circuit[]): string {
  return getCircuitColor(circuits.length);
}

/** The display name of each device type, and the stem of a new device's default name. */
export const DEVICE_TYPE_NAMES: Record<DeviceType, string> = {
  outlet: 'Outlet',
  gfci_outlet: 'GFCI outlet',
  switch: 'Switch',
  light: 'Light',
  appliance: 'Appliance',
  other: 'Device',
};

/** Returns "`stem` n" for the lowest n that no record in `siblings` uses. */
export function getNumberedName(stem: string, siblings: readonly { name: string }[]): string {
  const usedNames = new Set(siblings.map((sibling) => sibling.name));
  let suffix = 1;
  while (usedNames.has(`${stem} ${suffix}`)) suffix += 1;
  return `${stem} ${suffix}`;
}

/** Returns `name`, or "`name` 2" and so on when a record in `siblings` has it. */
export function getUniqueName(name: string, siblings: readonly { name: string }[]): string {
  return siblings.some((sibling) => sibling.name === name)
    ? getNumberedName(name, [...siblings, { name: `${name} 1` }])
    : name;
}

export function isNumberedName(stem: string, name: string): boolean {
  return name.startsWith(stem) && /^ \d+$/.test(name.slice(stem.length));
}

const CATEGORY_PATTERNS: readonly (readonly [RoomCategory, RegExp])[] = [
  ['bathroom', /\b(bath|bathroom|ensuite|powder room|washroom)\b/i],
  ['kitchen', /\b(kitchen|kitchenette)\b/i],
  ['garage', /\bgarage\b/i],
  ['laundry', /\blaundry\b/i],
  ['basement', /\b(basement|cellar|crawl ?space)\b/i],
  ['outdoors', /\b(outside|outdoors?|porch|deck|patio|yard|balcony)\b/i],
];

export function suggestRoomCategory(roomName: string): RoomCategory | null {
  return CATEGORY_PATTERNS.find(([, pattern]) => pattern.test(roomName))?.[0] ?? null;
}
