import type { DecisionLog, DecisionSpec } from '../DecisionLog';
import { getNameKey } from '../panelNames';
import type { RowLog, RowSource } from '../RowLog';
import { quoteText, shortenText } from '../scheduleText';
import { parseSlotNotation } from '../slotNotation';
import { resolveColumnGroups } from './columnGroups';
import { filterColumns, resolveColumns, type Column } from './columnMeanings';
import { countHeadings, findHeadingMeaning, type ColumnMeaning } from './headings';
import { SAMPLE_ROW_COUNT } from './parseRows';

type ListKind = 'breakers' | 'devices';

/** One breaker or device as the sheet states it. A row of a two-sided schedule holds two. */
export interface Entry extends RowSource {
  readonly id: string;
  /** Null unless the schedule is two-sided. */
  readonly sideIndex: number | null;
  readonly values: Partial<Record<ColumnMeaning, string>>;
  /** The cells that have no field of their own. */
  readonly notes: readonly string[];
}

const DEVICE_MEANINGS: readonly ColumnMeaning[] = [
  'deviceType',
  'room',
  'floor',
  'watts',
  'isCritical',
  'otherBreakers',
];
const UNUSED_MEANINGS: Record<ListKind, readonly ColumnMeaning[]> = {
  breakers: ['notes', ...DEVICE_MEANINGS],
  devices: ['notes', 'role', 'fedPanels'],
};
const PANEL_TITLE_PATTERN = /\b(?:(?:sub-? ?)?panel|load cent(?:er|re))\b|^\W*sub\W*$/i;
const RULE_CELL_PATTERN = /^[-=_: ]*$/;
const MAX_TITLE_LENGTH = 60;

const EXTRA_CELLS_DECISION: DecisionSpec<'exclude' | 'include'> = {
  id: 'extraCells',
  topic: 'wiring',
  title: 'Rows with more cells than headings',
  detail: 'A comma inside a label can push the cells after it into the wrong columns.',
  options: [
    { value: 'exclude', label: 'Leave them out' },
    { value: 'include', label: 'Import them, with the extra cells as notes' },
  ],
};

function resolveHeadingRow(rows: readonly RowSource[], decisions: DecisionLog): RowSource | undefined {
  const candidates = rows.slice(0, SAMPLE_ROW_COUNT);
  const headingCounts = candidates.map(({ cells }) => countHeadings(cells));
  const bestCount = Math.max(...headingCounts);
  const bestRow = bestCount > 0 ? candidates[headingCounts.indexOf(bestCount)] : undefined;
  const value = decisions.inferValue(
    {
      id: 'headingRow',
      topic: 'fileLayout',
      title: 'Column headings',
      options: [
        { value: 'none', label: 'There are none' },
        ...candidates.map(({ rowNumber, cells }) => ({
          value: String(rowNumber),
          label: `In row ${rowNumber}`,
          detail: shortenText(cells.filter(Boolean).join(' · '), MAX_TITLE_LENGTH),
        })),
      ],
    },
    String(bestRow?.rowNumber ?? 'none'),
  );
  return candidates.find(({ rowNumber }) => String(rowNumber) === value);
}

function createEntry(
  row: RowSource,
  columns: readonly Column[],
  sideIndex: number | null,
  listKind: ListKind,
): Entry {
  const values: Entry['values'] = {};
  const notes: string[] = [];
  for (const { index, heading, meaning } of columns) {
    const text = row.cells[index] ?? '';
    if (meaning === 'ignored') continue;
    if (!UNUSED_MEANINGS[listKind].includes(meaning) && values[meaning] === undefined) values[meaning] = text;
    else if (text)
      notes.push(heading && findHeadingMeaning(heading) !== 'notes' ? `${heading}: ${text}` : text);
  }
  const cells = columns.map(({ index }) => row.cells[index] ?? '');
  return {
    id: `${row.rowNumber}.${sideIndex ?? 0}`,
    rowNumber: row.rowNumber,
    cells,
    sideIndex,
    values,
    notes,
  };
}

function resemblesData({ cells }: RowSource): boolean {
  return cells.filter(Boolean).length > 1 && cells.some((cell) => parseSlotNotation(cell).kind === 'slots');
}

/** Returns the text of a row that only names a panel, such as "Garage panel". */
function findPanelTitle({ cells }: RowSource): string | undefined {
  const [text = '', ...otherTexts] = cells.filter(Boolean);
  const isTitle =
    otherTexts.length === 0 && text.length <= MAX_TITLE_LENGTH && PANEL_TITLE_PATTERN.test(text);
  return isTitle ? text.replace(/^[#= -]+|[:= -]+$/g, '') : undefined;
}

/** Returns the name of the panel that starts at `row`, or undefined when the current panel continues. */
function askAboutSection(
  row: RowSource,
  title: string | undefined,
  decisions: DecisionLog,
): string | undefined {
  const answer = decisions.askQuestion(
    {
      id: `section:${row.rowNumber}`,
      topic: 'wiring',
      title: `Does another panel start at row ${row.rowNumber}?`,
      detail: title ? `That row reads ${quoteText(title)}.` : 'The column headings appear again there.',
      options: [
        { value: 'newPanel', label: 'Yes, another panel' },
        { value: 'samePanel', label: 'No, the same panel' },
      ],
    },
    title ? 'newPanel' : undefined,
  );
  return answer === 'samePanel' ? undefined : (title ?? `Panel from row ${row.rowNumber}`);
}

export interface EntryList {
  readonly listKind: ListKind;
  readonly entries: Entry[];
  /** The heading of the device name column, such as "Outlet". */
  readonly deviceHeading?: string;
}

/** Finds the headings and the column meanings, and reports every row that yields no entry. */
export function readEntries(rows: readonly RowSource[], decisions: DecisionLog, rowLog: RowLog): EntryList {
  const headingRow = resolveHeadingRow(rows, decisions);
  const firstDataIndex = headingRow ? rows.indexOf(headingRow) + 1 : 0;
  for (const row of rows.slice(0, firstDataIndex)) {
    if (row === headingRow) rowLog.addReport(row, 'skipped', { code: 'heading_row' });
    else if (resemblesData(row)) rowLog.addReport(row, 'rejected', { code: 'above_headings' });
    else rowLog.addReport(row, 'skipped', { code: 'title_row' });
  }
  const dataRows = rows.slice(firstDataIndex);
  const headings = headingRow?.cells ?? [];
  const columns = resolveColumns(headings, dataRows, decisions);
  const columnGroups = columns ? resolveColumnGroups(columns, decisions) : [];
  if (!columns || columnGroups.length === 0) {
    for (const row of dataRows) rowLog.addReport(row, 'rejected', { code: 'awaiting_answer' });
    return { listKind: 'breakers', entries: [] };
  }

  const [deviceColumn] = filterColumns(columns, 'device');
  const listKind = deviceColumn ? 'devices' : 'breakers';
  const hasPanelColumn = filterColumns(columns, 'panel').length > 0;
  const headingKeys = headings.map(getNameKey);
  const entries: Entry[] = [];
  let sectionName: string | undefined;
  let sectionStartIndex = 0;
  for (const row of dataRows) {
    if (row.cells.every((cell) => RULE_CELL_PATTERN.test(cell))) {
      rowLog.addReport(row, 'skipped', { code: 'title_row' });
      continue;
    }
    const title = hasPanelColumn ? undefined : findPanelTitle(row);
    const repeatsHeadings =
      headingRow !== undefined &&
      headingKeys.every((key, index) => key === getNameKey(row.cells[index] ?? ''));
    if (title !== undefined || repeatsHeadings) {
      rowLog.addReport(row, 'skipped', { code: repeatsHeadings ? 'heading_row' : 'title_row' });
      if (!hasPanelColumn && (title !== undefined || entries.length > sectionStartIndex)) {
        sectionName = askAboutSection(row, title, decisions) ?? sectionName;
        sectionStartIndex = entries.length;
      }
      continue;
    }
    const hasExtraCells = headingRow !== undefined && row.cells.slice(headings.length).some(Boolean);
    if (hasExtraCells && decisions.inferValue(EXTRA_CELLS_DECISION, 'exclude') === 'exclude') {
      rowLog.addReport(row, 'rejected', { code: 'extra_cells' });
      continue;
    }
    for (const [groupIndex, group] of columnGroups.entries()) {
      const entry = createEntry(row, group, columnGroups.length > 1 ? groupIndex : null, listKind);
      if (sectionName) entry.values.panel = sectionName;
      if (entry.cells.some(Boolean)) entries.push(entry);
    }
  }
  return { listKind, entries, deviceHeading: deviceColumn?.heading };
}
