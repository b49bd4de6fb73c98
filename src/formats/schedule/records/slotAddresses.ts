import type { PanelSide } from '../../../domain/panelLayout/layout';
import type { DecisionLog } from '../DecisionLog';
import { getNameKey } from '../panelNames';
import type { RowIssue } from '../RowLog';
import {
  hasAmbiguousPrefix,
  parseSlotNotation,
  type PoleNotations,
  type SlotNotation,
} from '../slotNotation';
import type { Entry } from '../table/readEntries';
import {
  askAboutDates,
  askAboutMissingPanel,
  askAboutNumberedPrefix,
  askAboutRepeatedNumbers,
  askAboutSidePrefix,
  askAboutSideSuffix,
  inferMissingSlot,
} from './notationQuestions';

export type WrittenPosition =
  | { kind: 'unknown' | 'main' | 'unplaced' }
  /** With `side`, each number counts rows from the top of that side. Without, it is a printed number. */
  | { kind: 'slots'; poles: PoleNotations; side: PanelSide | null }
  | { kind: 'invalid'; issue: RowIssue };

/** Where the sheet puts an entry, before its panel's numbering is known. */
export interface SlotAddress {
  readonly entry: Entry;
  /** Empty when the sheet names no panel. */
  readonly panelName: string;
  readonly position: WrittenPosition;
}

interface ParsedEntry {
  readonly entry: Entry;
  readonly notation: SlotNotation;
}

const AWAITING_ANSWER: WrittenPosition = { kind: 'invalid', issue: { code: 'awaiting_answer' } };
const SIDE_PREFIX_PAIRS = [
  ['a', 'b'],
  ['l', 'r'],
  ['left', 'right'],
] as const;

function getSlotText(entry: Entry): string {
  return entry.values.slot ?? '';
}

/** An empty cell under a filled one can be the lower part of a merged cell. */
function fillMissingSlots(entries: readonly Entry[], decisions: DecisionLog): Entry[] {
  const previousValuesBySide = new Map<number | null, Entry['values']>();
  return entries.map((entry) => {
    const previous = previousValuesBySide.get(entry.sideIndex);
    if (entry.values.slot) previousValuesBySide.set(entry.sideIndex, entry.values);
    if (entry.values.slot || !previous || inferMissingSlot(decisions) === 'unknown') return entry;
    const panel = entry.values.panel || previous.panel;
    return { ...entry, values: { ...entry.values, slot: previous.slot, panel } };
  });
}

/** Returns the two prefixes of a sheet whose every prefix can name a side of one panel. */
function findSidePrefixes(parsedEntries: readonly ParsedEntry[]): readonly [string, string] | undefined {
  const prefixes = new Set(
    parsedEntries.flatMap(({ notation }) => (notation.kind === 'slots' ? getNameKey(notation.prefix) : [])),
  );
  return SIDE_PREFIX_PAIRS.find(
    (pair) =>
      [...prefixes].every((prefix) => prefix === '' || pair.some((side) => side === prefix)) &&
      (!prefixes.has('') || pair.every((side) => prefixes.has(side))),
  );
}

/** True when a row of a two-sided schedule has the same number on both sides. */
function hasRepeatedNumbers(parsedEntries: readonly ParsedEntry[]): boolean {
  const isRepeat = (parsed: ParsedEntry, index: number): boolean => {
    const previous = parsedEntries[index - 1];
    return (
      parsed.entry.sideIndex === 1 &&
      parsed.notation.kind === 'slots' &&
      previous?.entry.rowNumber === parsed.entry.rowNumber &&
      getSlotText(previous.entry) === getSlotText(parsed.entry)
    );
  };
  return parsedEntries.some(isRepeat);
}

function replaceSuffixes(poles: PoleNotations, left: 'upper' | 'lower' | null): PoleNotations {
  const right = left && (left === 'upper' ? 'lower' : 'upper');
  const replaceSuffix = ({ number, suffix }: PoleNotations[0]): PoleNotations[0] => ({
    number,
    suffix: suffix === 'l' ? left : suffix === 'r' ? right : suffix,
  });
  return poles[1] ? [replaceSuffix(poles[0]), replaceSuffix(poles[1])] : [replaceSuffix(poles[0])];
}

function joinPanelName(panelCell: string, prefix: string): string {
  const isRedundant = getNameKey(panelCell).startsWith(getNameKey(prefix));
  if (isRedundant) return panelCell;
  return panelCell ? `${panelCell} ${prefix}` : prefix;
}

/** Applies the readings that hold for the whole sheet, and asks for each when it is first needed. */
class AddressReader {
  private readonly sidePrefixes: readonly [string, string] | undefined;
  private readonly areSidesNumberedAlike: boolean;
  private readonly exampleTexts = new Map<string, string>();
  private previousPanelName = '';

  constructor(
    parsedEntries: readonly ParsedEntry[],
    private readonly decisions: DecisionLog,
  ) {
    this.sidePrefixes = findSidePrefixes(parsedEntries);
    this.areSidesNumberedAlike = hasRepeatedNumbers(parsedEntries);
  }

  readAddress({ entry, notation }: ParsedEntry): SlotAddress {
    const text = getSlotText(entry);
    const { prefix, position } = this.readPosition(entry, notation, text);
    const panelCell = (entry.values.panel ?? '').replace(/\s+/g, ' ');
    if (panelCell) this.previousPanelName = panelCell;
    const hasBreaker = position.kind !== 'unknown' && position.kind !== 'invalid';
    if (panelCell || prefix || !hasBreaker || !this.previousPanelName) {
      return { entry, panelName: joinPanelName(panelCell, prefix), position };
    }
    const reading = askAboutMissingPanel(this.decisions);
    const panelName = reading === 'above' ? this.previousPanelName : '';
    return { entry, panelName, position: reading ? position : AWAITING_ANSWER };
  }

  /** Returns the first `text` of its kind, so that a question keeps one example. */
  private getExample(kind: string, text: string): string {
    if (!this.exampleTexts.has(kind)) this.exampleTexts.set(kind, text);
    return this.exampleTexts.get(kind) ?? text;
  }

  private readPosition(
    entry: Entry,
    notation: SlotNotation,
    text: string,
  ): { prefix: string; position: WrittenPosition } {
    if (!('poles' in notation)) {
      const { kind } = notation;
      const issue: RowIssue = { code: 'slot_unreadable', text };
      return { prefix: '', position: kind === 'unreadable' ? { kind: 'invalid', issue } : { kind } };
    }
    const { kind, prefix, poles } = notation;
    if (kind === 'date') return { prefix, position: this.readDate(poles, text) };
    if (poles.some(({ suffix }) => suffix === 'l' || suffix === 'r')) {
      return { prefix, position: this.readSideSuffix(poles, text) };
    }
    if (prefix && this.sidePrefixes) {
      const [left, right] = this.sidePrefixes;
      const reading = askAboutSidePrefix(this.decisions, left, right);
      if (reading === undefined) return { prefix, position: AWAITING_ANSWER };
      if (reading === 'panels') return { prefix, position: { kind, poles, side: null } };
      const isLeft = (getNameKey(prefix) === left) === (reading === 'rows');
      const side = reading === 'printed' ? null : isLeft ? 'left' : 'right';
      return { prefix: '', position: { kind, poles, side } };
    }
    if (!this.areSidesNumberedAlike) return { prefix, position: { kind, poles, side: null } };
    const reading = askAboutRepeatedNumbers(this.decisions);
    const side = reading === 'printed' ? null : entry.sideIndex === 0 ? 'left' : 'right';
    return { prefix, position: reading ? { kind, poles, side } : AWAITING_ANSWER };
  }

  private readDate(poles: PoleNotations, text: string): WrittenPosition {
    const numbers = poles.map(({ number }) => number);
    const distance = Math.max(...numbers) - Math.min(...numbers);
    const rejection: WrittenPosition = { kind: 'invalid', issue: { code: 'slot_is_date', text } };
    if (distance !== 1 && distance !== 2) return rejection;
    const reading = askAboutDates(
      this.decisions,
      this.getExample('date', text),
      this.getExample('dateNumbers', numbers.join('/')),
    );
    if (reading === undefined) return AWAITING_ANSWER;
    return reading === 'twoPole' ? { kind: 'slots', poles, side: null } : rejection;
  }

  private readSideSuffix(poles: PoleNotations, text: string): WrittenPosition {
    const reading = askAboutSideSuffix(this.decisions, this.getExample('suffix', String(poles[0].number)));
    if (reading === undefined) return AWAITING_ANSWER;
    if (reading === 'halves' || reading === 'reversedHalves') {
      const leftHalf = reading === 'halves' ? 'upper' : 'lower';
      return { kind: 'slots', poles: replaceSuffixes(poles, leftHalf), side: null };
    }
    const hasSuffix = (letter: 'l' | 'r'): boolean => poles.some(({ suffix }) => suffix === letter);
    if (hasSuffix('l') && hasSuffix('r'))
      return { kind: 'invalid', issue: { code: 'slots_span_columns', text } };
    const side = reading === 'printed' ? null : hasSuffix('l') ? 'left' : 'right';
    return { kind: 'slots', poles: replaceSuffixes(poles, null), side };
  }
}

/** Returns one address for each entry, in the same order. */
export function readSlotAddresses(entries: readonly Entry[], decisions: DecisionLog): SlotAddress[] {
  const filledEntries = fillMissingSlots(entries, decisions);
  const ambiguousText = filledEntries.map(getSlotText).find(hasAmbiguousPrefix);
  const prefixReading = ambiguousText ? askAboutNumberedPrefix(decisions, ambiguousText) : 'twoPole';
  if (prefixReading === undefined) {
    return filledEntries.map((entry) => ({ entry, panelName: '', position: AWAITING_ANSWER }));
  }
  // A device list names each breaker many times.
  const notationsByText = new Map<string, SlotNotation>();
  const parsedEntries = filledEntries.map((entry) => {
    const text = getSlotText(entry);
    const notation = notationsByText.get(text) ?? parseSlotNotation(text, prefixReading === 'panel');
    notationsByText.set(text, notation);
    return { entry, notation };
  });
  const reader = new AddressReader(parsedEntries, decisions);
  return parsedEntries.map((parsed) => reader.readAddress(parsed));
}
