import { isCommonRating } from '../cellValues';
import type { DecisionLog, DecisionOption } from '../DecisionLog';
import { getNameKey } from '../panelNames';
import type { RowSource } from '../RowLog';
import { shortenText } from '../scheduleText';
import { isUnknownValue, parseSlotNotation } from '../slotNotation';
import {
  COLUMN_MEANING_NAMES,
  findHeadingMeaning,
  isGenericNumberHeading,
  type ColumnMeaning,
} from './headings';

export interface Column {
  readonly index: number;
  readonly heading: string;
  /** The heading, or "Column 3" without one. */
  readonly name: string;
  /** The first values, without those that mean "unknown". */
  readonly samples: readonly string[];
  meaning: ColumnMeaning;
}

const SAMPLE_COUNT = 100;
const MAX_NAME_LENGTH = 40;
const MEANING_OPTIONS = Object.entries(COLUMN_MEANING_NAMES).map(
  ([value, label]) => ({ value, label }) as DecisionOption<ColumnMeaning>,
);

function isMostly({ samples }: Column, predicate: (text: string) => boolean): boolean {
  return samples.filter(predicate).length * 2 > samples.length;
}

function holdsSlots(column: Column): boolean {
  return isMostly(column, (text) => parseSlotNotation(text).kind !== 'unreadable');
}

function holdsRatings({ samples }: Column): boolean {
  return samples.length > 0 && samples.filter(isCommonRating).length >= samples.length * 0.8;
}

function holdsNumbers(column: Column): boolean {
  return isMostly(column, (text) => /^[\d., ]+(?:k?w|k?va|a)?$/i.test(text));
}

export function filterColumns(columns: readonly Column[], meaning: ColumnMeaning): Column[] {
  return columns.filter((column) => column.meaning === meaning);
}

/** A two-sided schedule has two breaker number columns and repeats another column. */
function isTwoSided(columns: readonly Column[]): boolean {
  const countColumns = (meaning: ColumnMeaning): number => filterColumns(columns, meaning).length;
  return (
    countColumns('slot') === 2 &&
    (['label', 'room', 'device'] as const).some((meaning) => countColumns(meaning) > 1)
  );
}

function createColumns(headings: readonly string[], rows: readonly RowSource[]): Column[] {
  const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), headings.length);
  return Array.from({ length: columnCount }, (_, index) => {
    const heading = headings[index] ?? '';
    const values = rows.map(({ cells }) => cells[index] ?? '').filter((text) => text && text !== heading);
    const column: Column = {
      index,
      heading,
      name: shortenText(heading, MAX_NAME_LENGTH) || `Column ${index + 1}`,
      samples: values.slice(0, SAMPLE_COUNT).filter((text) => !isUnknownValue(text)),
      meaning: findHeadingMeaning(heading) ?? 'notes',
    };
    return heading || values.length > 0 ? [column] : [];
  }).flat();
}

/** "Breaker" can also head the amperage, "Circuit" a description, and "Load" a number of watts. */
function correctByContent(columns: readonly Column[]): void {
  for (const column of filterColumns(columns, 'label')) {
    if (holdsNumbers(column) && !/label|name|desc/i.test(column.heading)) column.meaning = 'notes';
  }
  // Without one of its number columns, a two-sided schedule would put one side's labels on the other's slots.
  if (isTwoSided(columns)) return;
  for (const column of filterColumns(columns, 'slot').reverse()) {
    const otherColumns = filterColumns(columns, 'slot').filter((other) => other !== column);
    if (!otherColumns.some((other) => holdsSlots(other) && !holdsRatings(other))) continue;
    if (holdsRatings(column) && filterColumns(columns, 'amps').length < otherColumns.length) {
      column.meaning = 'amps';
    } else if (column.samples.length > 0 && !holdsSlots(column)) {
      column.meaning = filterColumns(columns, 'label').length > 0 ? 'circuitName' : 'label';
    }
  }
}

/** Gives a meaning to the columns whose heading has none. Returns the likely breaker number columns. */
function inferFromContent(columns: readonly Column[]): Column[] {
  const unknownColumns = columns.filter(
    ({ heading, samples }) => !findHeadingMeaning(heading) && samples.length > 0,
  );
  const hasAny = (...meanings: ColumnMeaning[]): boolean =>
    columns.some(({ meaning }) => meanings.includes(meaning));
  const isHeadless = columns.every(({ heading }) => !heading);
  const textColumns = unknownColumns.filter((column) => !holdsSlots(column) && !holdsNumbers(column));
  const slotColumns = unknownColumns.filter((column) => holdsSlots(column) && !holdsRatings(column));
  if (isHeadless) for (const column of unknownColumns.filter(holdsRatings)) column.meaning = 'amps';
  if (!hasAny('label', 'device')) {
    const sideCount = hasAny('slot') ? filterColumns(columns, 'slot').length : slotColumns.length;
    for (const column of textColumns.slice(0, Math.max(sideCount, 1))) column.meaning = 'label';
  }
  return slotColumns;
}

function hasRepeatedSlots(columns: readonly Column[], rows: readonly RowSource[]): boolean {
  const keyColumns = [...filterColumns(columns, 'slot'), ...filterColumns(columns, 'panel')];
  const keys = rows
    .map(({ cells }) => getNameKey(keyColumns.map(({ index }) => cells[index]).join()))
    .filter((key) => /\d/.test(key));
  return new Set(keys).size < keys.length * 0.8;
}

/** Decides between a list of devices and a list of breakers, which use the same words differently. */
function correctByListKind(columns: readonly Column[], rows: readonly RowSource[]): void {
  const [device] = filterColumns(columns, 'device');
  const [label] = filterColumns(columns, 'label');
  const [room] = filterColumns(columns, 'room');
  const hasRepeats = hasRepeatedSlots(columns, rows);
  const isDeviceList = !isTwoSided(columns) && (device ? room || hasRepeats : room && label && hasRepeats);
  if (!isDeviceList) {
    const labelColumns = label ? [] : filterColumns(columns, device ? 'device' : 'room');
    for (const column of filterColumns(columns, 'device')) column.meaning = 'notes';
    for (const column of labelColumns) column.meaning = 'label';
    return;
  }
  if (label && !device) label.meaning = 'device';
  for (const column of columns) {
    if (/breaker|circuit/i.test(column.heading)) continue;
    const isRowId = column.meaning === 'slot' && isGenericNumberHeading(column.heading);
    const isCurrentDraw = column.meaning === 'amps' && !holdsRatings(column);
    if (isRowId || isCurrentDraw || column.meaning === 'label') column.meaning = 'notes';
    if (column.meaning === 'breakerType') column.meaning = 'deviceType';
  }
}

function formatSamples({ samples }: Column): string {
  return shortenText([...new Set(samples)].slice(0, 3).join(' · '), 60) || 'Empty';
}

/** Asks unless the headings identify the breaker numbers. Returns false while the question is open. */
function confirmSlotColumn(
  columns: readonly Column[],
  likelyColumns: readonly Column[],
  decisions: DecisionLog,
): boolean {
  const headedColumns = filterColumns(columns, 'slot');
  // "20A" is both a rating and the upper half of slot 20.
  const isCertain = headedColumns.length === 1 && !headedColumns.some(holdsRatings);
  if (isCertain || isTwoSided(columns)) return true;
  const candidates = headedColumns.length > 0 ? headedColumns : likelyColumns;
  if (candidates.length === 0) return true;
  const answer = decisions.askQuestion({
    id: 'slotColumn',
    topic: 'fileLayout',
    title: 'Which column holds the breaker numbers?',
    options: [
      ...candidates.map((column) => ({
        value: String(column.index),
        label: column.name,
        detail: formatSamples(column),
      })),
      ...(candidates.length === 2 ? [{ value: 'both', label: 'Both: one for each side of the panel' }] : []),
      { value: 'none', label: 'None of these' },
    ],
  });
  for (const column of candidates) {
    column.meaning = answer === 'both' || answer === String(column.index) ? 'slot' : 'notes';
  }
  return answer !== undefined;
}

/** Returns the columns that hold anything, or undefined while the breaker number column is in question. */
export function resolveColumns(
  headings: readonly string[],
  rows: readonly RowSource[],
  decisions: DecisionLog,
): Column[] | undefined {
  const columns = createColumns(headings, rows);
  correctByContent(columns);
  const likelySlotColumns = inferFromContent(columns);
  correctByListKind(columns, rows);
  if (!confirmSlotColumn(columns, likelySlotColumns, decisions)) return undefined;
  for (const column of columns) {
    column.meaning = decisions.inferValue(
      {
        id: `column:${column.index}:${column.heading}`,
        topic: 'column',
        title: column.name,
        detail: formatSamples(column),
        options: MEANING_OPTIONS,
      },
      column.meaning,
    );
  }
  return columns;
}
