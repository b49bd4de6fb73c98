import Papa from 'papaparse';

import { unescapeCell } from '../cellEscaping';
import type { DecisionLog, DecisionSpec } from '../DecisionLog';
import { MAX_COLUMN_COUNT, MAX_ROW_COUNT, MAX_TEXT_LENGTH } from '../limits';
import type { RowSource } from '../RowLog';
import { countHeadings } from './headings';

export type TableError =
  | { code: 'workbook' | 'undecodable' | 'empty' | 'too_large' }
  | { code: 'unbalanced_quotes'; rowNumber: number };

export type ParsedRows = { status: 'parsed'; rows: RowSource[] } | { status: 'rejected'; error: TableError };

/** The number of leading rows that are searched for the delimiter and the headings. */
export const SAMPLE_ROW_COUNT = 40;
const SAMPLE_LENGTH = 20_000;

/** On a tie the earlier delimiter wins, because a label is most likely to hold a comma. */
const DELIMITER_DECISION: DecisionSpec = {
  id: 'delimiter',
  topic: 'fileLayout',
  title: 'Cells are separated by',
  options: [
    { value: '\t', label: 'Tabs' },
    { value: '|', label: 'Vertical bars' },
    { value: ';', label: 'Semicolons' },
    { value: ',', label: 'Commas' },
  ],
};

/** A ZIP archive (.xlsx, .ods, .numbers), a compound file (.xls), or a spreadsheet saved as markup. */
const WORKBOOK_PATTERN = /^(?:PK\u0003\u0004|\uFFFD+\u0011.{0,3}\u001a|\s{0,9}<(?:\?xml|html|!doctype))/i;
const MARKDOWN_RULE_PATTERN = /^[ |:]*-[ :-]*\|[ |:-]*$/m;
const CODE_FENCE_PATTERN = /^```\w*$/gm;

function findTextError(text: string): TableError | undefined {
  if (WORKBOOK_PATTERN.test(text)) return { code: 'workbook' };
  if (text.length > MAX_TEXT_LENGTH) return { code: 'too_large' };
  return text.includes('\uFFFD') || text.includes('\u0000') ? { code: 'undecodable' } : undefined;
}

/** A spreadsheet can pad a file with thousands of rows that hold only delimiters. */
function removeTrailingEmptyRows(text: string): string {
  let endIndex = text.length;
  while (endIndex > 0 && ',;\t \n'.includes(text.charAt(endIndex - 1))) endIndex -= 1;
  const newlineIndex = text.indexOf('\n', endIndex);
  return newlineIndex === -1 ? text : text.slice(0, newlineIndex);
}

function removeMarkdown(text: string): string {
  return text
    .split('\n')
    .map((line) => (/^[ |:-]*$/.test(line) ? '' : line.trim().replace(/^\||\|$|\*\*/g, '')))
    .join('\n');
}

function cleanCell(cell: string): string {
  const text = cell
    .replace(/<br ?\/?>/gi, '\n')
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/[\u00A0\u202F]/g, ' ')
    .trim();
  // ="1/3" is how other programs stop a spreadsheet from converting a cell.
  return unescapeCell(/^="([^"]*)"$/.exec(text)?.[1] ?? text).trim();
}

function splitCells(text: string, delimiter: string, maxRowCount: number): Papa.ParseResult<string[]> {
  // The parser takes a quotation mark as an opening one only directly after the delimiter.
  const paddedQuotePattern = new RegExp(`(^|[${delimiter}])[ \u00A0]*("[^"]*(?:""[^"]*)*")`, 'gm');
  return Papa.parse<string[]>(text.replace(paddedQuotePattern, '$1$2'), {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
  });
}

/** Ranks by recognized headings, then by the number of rows that the delimiter splits. */
function scoreDelimiter(sample: string, delimiter: string): number {
  const rows = splitCells(sample, delimiter, SAMPLE_ROW_COUNT).data.map((cells) => cells.map(cleanCell));
  const headingCount = Math.max(0, ...rows.map(countHeadings));
  return headingCount * SAMPLE_ROW_COUNT + rows.filter((cells) => cells.length > 1).length;
}

function guessDelimiter(text: string): string {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  return DELIMITER_DECISION.options
    .map(({ value }) => ({ value, score: scoreDelimiter(sample, value) }))
    .reduce((best, candidate) => (candidate.score > best.score ? candidate : best)).value;
}

/** Returns the rows that are not empty, with trimmed cells. */
export function parseRows(sourceText: string, decisions: DecisionLog): ParsedRows {
  const textError = findTextError(sourceText);
  if (textError) return { status: 'rejected', error: textError };

  const normalizedText = sourceText
    .replace(/^\uFEFF/, '')
    .replace(/\r{1,2}\n|\r/g, '\n')
    .replace(CODE_FENCE_PATTERN, '');
  const isMarkdown = MARKDOWN_RULE_PATTERN.test(normalizedText.slice(0, SAMPLE_LENGTH));
  const text = removeTrailingEmptyRows(isMarkdown ? removeMarkdown(normalizedText) : normalizedText);
  const delimiter = decisions.inferValue(DELIMITER_DECISION, guessDelimiter(text));
  const { data, errors } = splitCells(text, delimiter, MAX_ROW_COUNT + 1);
  if (data.length > MAX_ROW_COUNT || data.some((cells) => cells.slice(MAX_COLUMN_COUNT).some(Boolean))) {
    return { status: 'rejected', error: { code: 'too_large' } };
  }
  const quoteError = errors.find(({ type }) => type === 'Quotes');
  if (quoteError) {
    return { status: 'rejected', error: { code: 'unbalanced_quotes', rowNumber: (quoteError.row ?? 0) + 1 } };
  }

  const rows = data
    .map((cells, rowIndex) => ({
      rowNumber: rowIndex + 1,
      cells: cells.slice(0, MAX_COLUMN_COUNT).map((cell) => cell && cleanCell(cell)),
    }))
    .filter(({ cells }) => cells.some(Boolean));
  return rows.length > 0 ? { status: 'parsed', rows } : { status: 'rejected', error: { code: 'empty' } };
}
