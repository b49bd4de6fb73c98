import MiniSearch, { type SearchOptions } from 'minisearch';

const MIN_FUZZY_TERM_LENGTH = 4;

/** Splits on punctuation and spaces, after removing apostrophes so that "kids" finds "kid's". */
function tokenizeText(text: string): string[] {
  return text.replace(/['’]/g, '').split(/[\s!-/:-@[-`{-~·‘“”–—]+/);
}

function normalizeTerm(term: string): string {
  return term
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** A term with a digit must match exactly: breaker 1 is neither breaker 14 nor a typo for breaker 7. */
function isWord(term: string): boolean {
  return !/\d/.test(term);
}

/** Two swapped letters are two edits, so longer words allow two. */
function getMaxEditDistance(term: string): number {
  if (!isWord(term) || term.length < MIN_FUZZY_TERM_LENGTH) return 0;
  return term.length > 5 ? 2 : 1;
}

/** Returns an index whose searches ignore case and accents, and accept prefixes and typos. */
export function createTextIndex<Entry extends { id: string }>(
  entries: readonly Entry[],
  boostByField: Record<Exclude<keyof Entry, 'id'>, number>,
  overrides: SearchOptions = {},
): MiniSearch<Entry> {
  const searchOptions: SearchOptions = {
    boost: boostByField,
    combineWith: 'AND',
    prefix: isWord,
    fuzzy: getMaxEditDistance,
    ...overrides,
  };
  const index = new MiniSearch<Entry>({
    fields: Object.keys(boostByField),
    tokenize: tokenizeText,
    processTerm: normalizeTerm,
    searchOptions,
  });
  index.addAll(entries);
  return index;
}

/** Returns the matching IDs, best first. Typos are considered only when nothing matches as typed. */
export function searchTextIndex<Entry>(index: MiniSearch<Entry>, query: string): string[] {
  const exactResults = index.search(query, { fuzzy: false });
  return (exactResults.length > 0 ? exactResults : index.search(query)).map((result) => String(result.id));
}
