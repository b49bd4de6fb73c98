import MiniSearch, { type SearchOptions } from 'minisearch';

const MIN_FUZZY_TERM_LENGTH = 4;
/** Two swapped letters are two edits. */
const MAX_EDIT_DISTANCE = 2;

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

/** Returns the matching IDs, best first, at the smallest edit distance at which anything matches. */
export function searchTextIndex<Entry>(index: MiniSearch<Entry>, query: string): string[] {
  for (let editDistance = 0; editDistance <= MAX_EDIT_DISTANCE; editDistance += 1) {
    const fuzzy = (term: string): number =>
      isWord(term) && term.length >= MIN_FUZZY_TERM_LENGTH ? editDistance : 0;
    const results = index.search(query, { fuzzy });
    if (results.length > 0) return results.map((result) => String(result.id));
  }
  return [];
}
