export type SlotSuffix = 'upper' | 'lower' | 'l' | 'r';

export interface PoleNotation {
  readonly number: number;
  readonly suffix: SlotSuffix | null;
}

export type PoleNotations = readonly [PoleNotation] | readonly [PoleNotation, PoleNotation];

export type SlotNotation =
  | { kind: 'unknown' | 'main' | 'unplaced' | 'unreadable' }
  /** `poles` holds the day and the month. Both lists are in ascending order. */
  | { kind: 'slots' | 'date'; prefix: string; poles: PoleNotations };

const MAX_NOTATION_LENGTH = 48;
const UNKNOWN_PATTERN = /^(?:[?\-–—]*|n\/?a|none|unknown|tbd|not sure)$/i;
const NOUN_PATTERN = /^(?:(?:circuits?|ckt|cct|breakers?|bkr|cb|slots?|spaces?|no)(?![a-z])\.? ?)?#? ?/i;
const SUFFIXES = new Map<string, SlotSuffix>([
  ...['a', 't', 'u', 'top', 'upper'].map((text) => [text, 'upper'] as const),
  ...['b', 'bot', 'bottom', 'lower'].map((text) => [text, 'lower'] as const),
  ...['l', 'left'].map((text) => [text, 'l'] as const),
  ...['r', 'right'].map((text) => [text, 'r'] as const),
]);
const POLE = `(\\d{1,3})(?:[ -]?\\(?(${[...SUFFIXES.keys()].join('|')})\\)?)?`;
const POLES_PATTERN = new RegExp(`^${POLE}(?:(?: ?[/+&,;\\\\-] ?| and | )#?${POLE})?$`, 'i');
const QUAD_PATTERN = /^(\d+) ?[/+&,-] ?(\d+) \(?(inner|outer)\)?$/i;
const PREFIX_PATTERN = /^(\p{L}[\p{L} -]*?)[ .:#-]*(?=\d)/u;
const NUMBERED_PREFIX_PATTERN = /^(\p{L}[\p{L} #-]*\d+) ?[:-] ?(?=\d)/u;

const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH = `(${MONTH_NAMES.join('|')})(?:uary|ruary|ch|il|e|y|ust|t|tember|ober|ember)?\\.?`;
const YEAR = '(?:,?[ /-]\\d{2,4})?';
/** Each pattern captures the day and the month, in either order. */
const DATE_PATTERNS = [
  new RegExp(`^(\\d{1,2})\\.?[ /-]?${MONTH}${YEAR}$`),
  new RegExp(`^${MONTH}[ /-](\\d{1,2})${YEAR}$`),
  /^\d{4}[/.-](\d{1,2})[/.-](\d{1,2})(?:[ t][\d:. apmz]+)?$/,
  /^(\d{1,2})[/.-](\d{1,2})[/.-](?:\d{4}|[2-9]\d)(?: [\d: apm]+)?$/,
  /^(\d{2})\.(\d{2})\.$/,
];
/** A spreadsheet stores a date as a count of days from this time. */
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const MS_PER_DAY = 86_400_000;

export function isUnknownValue(text: string): boolean {
  return UNKNOWN_PATTERN.test(text);
}

/** True for "P1-3", which is either panel P1, breaker 3 or panel P, breaker 1/3. */
export function hasAmbiguousPrefix(text: string): boolean {
  return /^\p{L}{1,12}\d+-\d/u.test(text) && !NOUN_PATTERN.exec(text)?.[0];
}

function findDateNumbers(text: string): number[] | undefined {
  if (/^[45]\d{4}$/.test(text)) {
    const date = new Date(SERIAL_EPOCH_MS + Number(text) * MS_PER_DAY);
    return [date.getUTCMonth() + 1, date.getUTCDate()];
  }
  return DATE_PATTERNS.find((pattern) => pattern.test(text))
    ?.exec(text)
    ?.slice(1)
    .map((part) => MONTH_NAMES.indexOf(part) + 1 || Number(part));
}

function createPole(digits: string | number, suffixText = ''): PoleNotation {
  return { number: Number(digits), suffix: SUFFIXES.get(suffixText.toLowerCase()) ?? null };
}

function sortPoles(first: PoleNotation, second: PoleNotation): PoleNotations {
  return first.number <= second.number ? [first, second] : [second, first];
}

function parsePoles(text: string): PoleNotations | undefined {
  const [, firstSlot = '', secondSlot = '', quadPart] = QUAD_PATTERN.exec(text) ?? [];
  if (quadPart) {
    const isInner = quadPart.toLowerCase() === 'inner';
    return sortPoles(createPole(firstSlot, isInner ? 'b' : 'a'), createPole(secondSlot, isInner ? 'a' : 'b'));
  }
  const [, firstDigits, firstSuffix, secondDigits, secondSuffix] = POLES_PATTERN.exec(text) ?? [];
  if (!firstDigits) return undefined;
  const first = createPole(firstDigits, firstSuffix);
  return secondDigits ? sortPoles(first, createPole(secondDigits, secondSuffix)) : [first];
}

/** Parses a breaker number as people write it. `isPrefixNumbered` selects "P1" as the prefix of "P1-3". */
export function parseSlotNotation(cell: string, isPrefixNumbered = false): SlotNotation {
  const trimmedCell = cell.normalize('NFKC').replace(/\s+/g, ' ').trim();
  if (isUnknownValue(trimmedCell)) return { kind: 'unknown' };
  if (trimmedCell.length > MAX_NOTATION_LENGTH) return { kind: 'unreadable' };
  if (/^main(?: breaker| disconnect)?$/i.test(trimmedCell)) return { kind: 'main' };
  if (/^(?:no slot|unplaced)$/i.test(trimmedCell)) return { kind: 'unplaced' };

  const [day, month] = findDateNumbers(trimmedCell.toLowerCase()) ?? [];
  if (day && month) return { kind: 'date', prefix: '', poles: sortPoles(createPole(day), createPole(month)) };

  const text = trimmedCell
    .replace(/[–—−]/g, '-')
    .replace(NOUN_PATTERN, '')
    .replace(/(?:[.,]0+|\.)$/, '');
  const canBeNumbered = isPrefixNumbered || text.includes(':');
  const [prefixText = '', prefix = ''] =
    (canBeNumbered ? NUMBERED_PREFIX_PATTERN.exec(text) : null) ?? PREFIX_PATTERN.exec(text) ?? [];
  const remainder = text.slice(prefixText.length);
  // The prefix holds no regular expression syntax. It can precede the second pole too: "W2/W4".
  const poles = parsePoles(
    prefix ? remainder.replace(new RegExp(`([/+&,; -])${prefix}[ .:#-]*(?=\\d)`, 'i'), '$1') : remainder,
  );
  return poles?.every(({ number }) => number > 0) ? { kind: 'slots', prefix, poles } : { kind: 'unreadable' };
}
