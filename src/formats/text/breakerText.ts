import { groupByKey, memoizeByIdentity, removeDuplicates } from '../../domain/collections';
import type { ProjectIndex } from '../../domain/model/projectIndex';
import type { Breaker, Panel, SlotPosition } from '../../domain/model/schemas';
import { getBreakerPosition } from '../../domain/panelLayout/layout';
import { getBreakerNumber } from '../../domain/panelLayout/numbering';
import { formatOrdinal } from './quantityText';

export const BREAKER_TYPE_NAMES: Record<Breaker['type'], string> = {
  standard: 'Standard',
  gfci: 'GFCI',
  afci: 'AFCI',
  dual: 'GFCI + AFCI',
  main: 'Main',
};

const MAX_INITIAL_COUNT = 3;

const POSITION_SUFFIXES: Record<SlotPosition, string> = {
  full: '',
  upper: ', upper half',
  lower: ', lower half',
  inner: ', inner pair',
  outer: ', outer pair',
};

export function findBreakerNumber(index: ProjectIndex, breaker: Breaker): string | null {
  const panel = index.panelsById.get(breaker.panelId);
  return panel ? getBreakerNumber(panel, breaker) : null;
}

/** Returns "breaker 14", "main breaker" or "unplaced breaker ‘Porch’". */
export function formatBreakerName(index: ProjectIndex, breaker: Breaker): string {
  if (breaker.type === 'main') return 'main breaker';
  const breakerNumber = findBreakerNumber(index, breaker);
  if (breakerNumber) return `breaker ${breakerNumber}`;
  return breaker.label ? `unplaced breaker ‘${breaker.label}’` : 'unplaced breaker';
}

/** Returns "breaker 14, Main Panel". */
export function formatBreakerWithPanel(index: ProjectIndex, breaker: Breaker): string {
  return `${formatBreakerName(index, breaker)}, ${index.panelsById.get(breaker.panelId)?.name ?? ''}`;
}

/** Returns "right side, 7th from the top", or null for a breaker without a slot. */
export function formatBreakerPosition(index: ProjectIndex, breaker: Breaker): string | null {
  const panel = index.panelsById.get(breaker.panelId);
  const position = panel && getBreakerPosition(panel, breaker);
  if (!position) return null;
  const firstRow = formatOrdinal(position.rowNumber);
  const rows = breaker.poles === 2 ? `${firstRow} and ${formatOrdinal(position.rowNumber + 1)}` : firstRow;
  return `${position.side} side, ${rows} from the top${POSITION_SUFFIXES[position.visiblePosition]}`;
}

/** Returns the abbreviations of a panel's name from shortest to longest: "S", "SP2", "Sub", "Sub-panel 2". */
function listAbbreviations({ name }: Panel): string[] {
  const words = name.match(/\p{L}+|\p{N}+/gu) ?? ['P'];
  const initials = words.map((word) => (/\d/.test(word) ? word : ([...word][0]?.toUpperCase() ?? '')));
  return [
    initials[0] ?? '',
    initials.slice(0, MAX_INITIAL_COUNT).join(''),
    [...(words[0] ?? '')].slice(0, MAX_INITIAL_COUNT + 1).join(''),
    name,
  ];
}

/** Gives each panel, except a sole main panel, the shortest abbreviation that fits no other panel. */
const getPrefixesByPanelId = memoizeByIdentity((panels: Panel[]) => {
  const hasSoleMain = panels.filter(({ kind }) => kind === 'main').length === 1;
  const prefixedPanels =
    panels.length === 1 ? [] : panels.filter(({ kind }) => kind === 'sub' || !hasSoleMain);
  const usesByAbbreviation = groupByKey(
    prefixedPanels.flatMap((panel) => removeDuplicates(listAbbreviations(panel))),
    (text) => text,
  );
  return new Map(
    prefixedPanels.map((panel) => {
      const uniqueText = listAbbreviations(panel).find((text) => usesByAbbreviation.get(text)?.length === 1);
      const prefix =
        uniqueText ??
        `${panel.name} (${panels.filter(({ name }) => name === panel.name).indexOf(panel) + 1})`;
      return [panel.id, /^\p{L}$/u.test(prefix) ? prefix : `${prefix}-`];
    }),
  );
});

/** Returns the text that precedes the breaker numbers of `panelId` in short form, such as "G". */
export function getPanelPrefix(index: ProjectIndex, panelId: string): string {
  return getPrefixesByPanelId(index.panels).get(panelId) ?? '';
}

/** Returns the short form that identifies a breaker in the whole project: "14", "G1", "Main" or "No slot". */
export function formatBreakerBadge(index: ProjectIndex, breaker: Breaker): string {
  const prefix = getPanelPrefix(index, breaker.panelId);
  if (breaker.type === 'main') return `${prefix} Main`.trim();
  const breakerNumber = findBreakerNumber(index, breaker);
  return breakerNumber ? prefix + breakerNumber : 'No slot';
}
