export const COLUMN_MEANING_NAMES = {
  slot: 'Breaker number',
  label: 'Breaker label',
  amps: 'Amperage',
  poles: 'Poles',
  breakerType: 'Breaker type',
  role: 'Spare or backfeed',
  panel: 'Panel',
  device: 'Device name',
  deviceType: 'Device type',
  room: 'Room',
  floor: 'Floor',
  watts: 'Watts',
  isCritical: 'Must stay on',
  circuitName: 'Circuit name',
  otherBreakers: 'Other breakers in the box',
  fedPanels: 'Panel that it feeds',
  slotCount: 'Panel slot count',
  numbering: 'Panel numbering',
  notes: 'Notes',
  ignored: 'Leave out',
} as const;

export type ColumnMeaning = keyof typeof COLUMN_MEANING_NAMES;

const BREAKER = '(?:circuit breaker|breaker|circuit|ckt|cct|cir|bkr|brkr|cb|fuse)s?';
const NUMBER = '(?:number|num|no|nr|id)s?';

/** Patterns for a normalized heading. The first match wins. */
const HEADING_PATTERNS = Object.entries({
  slot: `(?:${BREAKER}|(?:${BREAKER} |panel )?(?:slot|space|position|pos)s?)(?: ${NUMBER})?|${NUMBER}|`,
  circuitName: 'circuit name',
  amps: `(?:${BREAKER} |trip )?(?:a|amps?|amperage|amperes?|size|rating|trip|ocpd)(?: rating)?(?: a| amps?)?`,
  poles: `(?:${NUMBER} of |of )?(?:p|poles?)`,
  label: `(?:${BREAKER} |load |area )?(?:label|description|desc|name|serves|served|load|use|usage|purpose|function|controls|feeds|powers|designation)s?|what it [a-z]+|left|right`,
  deviceType: '(?:device|item|fixture|outlet) (?:type|kind)',
  breakerType: `(?:${BREAKER} )?(?:type|kind|protection)`,
  role: 'role',
  panel: `(?:sub ?)?panel(?: name| ${NUMBER})?|board|load center`,
  device: '(?:device|item|fixture|outlet|appliance|equipment|receptacle)s?(?: name| description)?',
  room: '(?:room|location|area)s?(?: name)?',
  floor: 'floor|level|storey|story',
  watts: '(?:load |power )?(?:w|watts?|wattage|va)(?: w)?',
  isCritical: 'must stay on|critical(?: load)?',
  otherBreakers: 'other breakers?',
  fedPanels: 'feeds panel',
  slotCount: 'slot count',
  numbering: '(?:panel )?numbering',
  notes: '(?:note|comment|remark)s?',
} satisfies Partial<Record<ColumnMeaning, string>>).map(
  ([meaning, source]) => [meaning as ColumnMeaning, new RegExp(`^(?:${source})$`)] as const,
);
const MAX_HEADING_LENGTH = 60;
const GENERIC_NUMBER_PATTERN = new RegExp(`^(?:${NUMBER}|pos|position|)$`);

function normalizeHeading(heading: string): string {
  return heading
    .replace(/([a-z])([A-Z][a-z])/g, '$1 $2')
    .toLowerCase()
    .replace(/\(s\)/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

export function findHeadingMeaning(heading: string): ColumnMeaning | undefined {
  if (heading.length > MAX_HEADING_LENGTH) return undefined;
  const text = normalizeHeading(heading);
  if (text === '' && heading !== '#') return undefined;
  if (text === 'panel slots') return 'slotCount';
  const matchHeading = (candidate: string): ColumnMeaning | undefined =>
    HEADING_PATTERNS.find(([, pattern]) => pattern.test(candidate))?.[0];
  const meaning = matchHeading(text);
  // "Left breaker" in a two-sided schedule, and "Room / area" as two names for one thing.
  const shortText = normalizeHeading(heading.split('/')[0] ?? '').replace(
    /^(?:left|right) | (?:left|right)$/,
    '',
  );
  return meaning ?? (shortText ? matchHeading(shortText) : undefined);
}

/** True for a heading such as "#" or "ID", which can also number the rows. */
export function isGenericNumberHeading(heading: string): boolean {
  return GENERIC_NUMBER_PATTERN.test(normalizeHeading(heading));
}

/** Returns the number of headings in `cells`, or 0 when they look like data. */
export function countHeadings(cells: readonly string[]): number {
  const filledCells = cells.filter(Boolean);
  if (filledCells.length < 2 || filledCells.some((cell) => /^\d/.test(cell))) return 0;
  const meanings = filledCells.map(findHeadingMeaning).filter(Boolean);
  const isHeadingRow =
    meanings.includes('slot') || (meanings.length >= 2 && meanings.length * 2 > filledCells.length);
  return isHeadingRow ? meanings.length : 0;
}
