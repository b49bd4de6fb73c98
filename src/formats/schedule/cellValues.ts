import { MAX_BREAKER_AMPS, MIN_BREAKER_AMPS } from '../../domain/model/limits';
import type { Breaker, DeviceType } from '../../domain/model/schemas';

// Each parser returns undefined for text that it does not understand.

type PatternTable<Value> = readonly (readonly [Value, RegExp])[];

const COMMON_RATINGS = [10, 15, 20, 25, 30, 35, 40, 45, 50, 60, 70, 80, 90, 100, 110, 125, 150, 175, 200];
const AMPS_PATTERN = /^(\d{1,3})(?:[.,]0{1,2})?[ -]?(?:a|amps?|amperes?)?\.?$/i;
const POLE_COUNTS: PatternTable<Breaker['poles']> = [
  [2, /\b(?:(?:2|two|double)[ -]?(?:p|poles?)|double|dp|2[234]0 ?v(?:olts?)?)\b/i],
  [1, /\b(?:(?:1|one|single)[ -]?(?:p|poles?)|single|sp)\b/i],
];
const BREAKER_TYPES: PatternTable<Breaker['type']> = [
  ['dual', /dual(?![ -]?pole)|^df|^(?=.*(?:gf|ground))(?=.*(?:af|arc))/i],
  ['gfci', /gfc?i|ground[ -]?fault|^gf$/i],
  ['afci', /afc?i|arc[ -]?fault|^(?:af|arc)$/i],
  ['main', /^main\b/i],
  ['standard', /^(?:standard|std|normal|regular)\b/i],
];
const BREAKER_ROLES: PatternTable<Breaker['role']> = [
  ['spare', /^\(?(?:spare(?: breaker)?|unused|not used|not in use)\)?$/i],
  ['backfeed', /^(?:back-?feed|solar|pv|generator|battery)(?: (?:pv|inverter|inlet|array|panels))?$/i],
  ['branch', /^branch$/i],
];
/** The first match wins, so "Light switch" is a switch and "Fridge outlet" is an outlet. */
const DEVICE_TYPES: PatternTable<DeviceType> = [
  ['gfci_outlet', /^gfc?i$|^gfc?i\b(?![ -]protected)|\bgfc?i(?: outlet| receptacle)?$/i],
  ['switch', /\b(?:switch(?:es)?|dimmers?)\b/i],
  ['outlet', /\b(?:outlet|receptacle|recept|plug|socket|duplex)s?\b/i],
  ['light', /\b(?:light|lighting|lamp|sconce|chandelier|pendant|fixture)s?\b/i],
  [
    'appliance',
    /\b(?:appliance|dishwasher|washer|dryer|fridge|refrigerator|freezer|range|oven|stove|cooktop|microwave|disposal|furnace|boiler|heater|pump|conditioner|charger)s?\b/i,
  ],
  ['other', /^(?:other|device)$/i],
];

const LOCATION_WORD_PATTERN =
  / (?:above|after|at|behind|below|beside|by|for|from|near|next to|of|over|under) /i;

function findMatch<Value>(table: PatternTable<Value>, text: string): Value | undefined {
  return table.find(([, pattern]) => pattern.test(text))?.[0];
}

export function findPoleCount(text: string): Breaker['poles'] | undefined {
  return findMatch(POLE_COUNTS, text);
}

export function parsePoleCount(text: string): Breaker['poles'] | undefined {
  if (/^[12](?:[.,]0+)?$/.test(text)) return text.startsWith('1') ? 1 : 2;
  return findPoleCount(text);
}

/** Accepts a pole count beside the amperage: "30A 2P". */
export function parseAmps(text: string): number | undefined {
  const ampsText = POLE_COUNTS.reduce((rest, [, pattern]) => rest.replace(pattern, ''), text);
  const amps = Number(AMPS_PATTERN.exec(ampsText.replace(/[()/]|, /g, ' ').trim())?.[1]);
  return amps >= MIN_BREAKER_AMPS && amps <= MAX_BREAKER_AMPS ? amps : undefined;
}

export function isCommonRating(text: string): boolean {
  return COMMON_RATINGS.includes(parseAmps(text) ?? 0);
}

export function parseBreakerType(text: string): Breaker['type'] | undefined {
  return findMatch(BREAKER_TYPES, text);
}

export function parseBreakerRole(text: string): Breaker['role'] | undefined {
  return findMatch(BREAKER_ROLES, text);
}

/** Ignores the words that only say where the device is: "Outlet by the switch" is an outlet. */
export function parseDeviceType(text: string): DeviceType | undefined {
  const [subject = ''] = text.replace(/_/g, ' ').split(LOCATION_WORD_PATTERN);
  return findMatch(DEVICE_TYPES, subject);
}

export function parseBoolean(text: string): boolean | undefined {
  if (/^(?:y|yes|true|x|1|✓)$/i.test(text)) return true;
  return /^(?:n|no|false|0)$/i.test(text) ? false : undefined;
}

/** True for "1,200" and "1.200", where the mark either groups thousands or starts a fraction. */
export function hasAmbiguousMark(text: string): boolean {
  return /^[1-9]\d{0,2}[.,]\d{3} ?(?:w|watts?|va)?$/i.test(text);
}

export function parseWatts(text: string, isMarkDecimal = false): number | undefined {
  const [, digits = '', kiloPrefix] = /^(\d[\d ,.'’]{0,20}?) ?(?:(k)?(?:w|watts?|va))?$/i.exec(text) ?? [];
  const isDecimal = !hasAmbiguousMark(text) || isMarkDecimal;
  if (isDecimal && /^\d+(?:[.,]\d+)?$/.test(digits)) {
    const value = Number(digits.replace(',', '.'));
    return kiloPrefix ? Math.round(value * 1000) : value;
  }
  const [, groups, fraction = '0'] = /^(\d{1,3}(?:\D\d{3})+)(?:[.,](\d\d?))?$/.exec(digits) ?? [];
  return groups && !kiloPrefix ? Number(`${groups.replace(/\D/g, '')}.${fraction}`) : undefined;
}

/** True for a label that says that the slot holds no breaker. */
export function isBlankLabel(text: string): boolean {
  return /^\(?(?:blank|empty|space|open|none|no breaker|n\/a|[-–—]+)\)?$/i.test(text);
}

/** True for a label that only refers to the row above. */
export function isDittoLabel(text: string): boolean {
  return /^(?:["“”〃^↑|]+|''|ditto|same(?: as above)?|see above|cont(?:inued|\.)?)$/i.test(text);
}

/** Joins the lines of a cell: "Bath outlets, Deck outlet". */
export function joinLines(text: string): string {
  return text
    .replace(/\s+/g, (whitespace) => (whitespace.includes('\n') ? '\n' : ' '))
    .replace(/\n(?=(?:and|or|&) )/gi, ' ')
    .replace(/,?\n/g, ', ');
}
