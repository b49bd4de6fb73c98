import type { RowLog, RowIssue } from '../RowLog';
import { isUnknownValue } from '../slotNotation';
import { COLUMN_MEANING_NAMES, type ColumnMeaning } from '../table/headings';
import type { Entry } from '../table/readEntries';

function getFieldName(meaning: ColumnMeaning): string {
  return COLUMN_MEANING_NAMES[meaning].toLowerCase();
}

/** Reads the values of one entry, and collects the notes and caveats of the record that it becomes. */
export class EntryReader {
  readonly notes: string[];
  private readonly caveats: RowIssue[] = [];

  constructor(readonly entry: Entry) {
    this.notes = [...entry.notes];
  }

  getText(meaning: ColumnMeaning): string {
    return this.entry.values[meaning] ?? '';
  }

  /** Returns undefined for an unknown value, and for an unreadable one, which is kept in the notes. */
  readValue<Value>(meaning: ColumnMeaning, parse: (text: string) => Value | undefined): Value | undefined {
    const text = this.getText(meaning);
    if (isUnknownValue(text)) return undefined;
    const value = parse(text.normalize('NFKC'));
    if (value === undefined) {
      this.keepInNotes(meaning);
      this.addCaveat({ code: 'value_unreadable', fieldName: getFieldName(meaning), text });
    }
    return value;
  }

  /** Keeps a value in the notes because another row or the project has a different one for the record. */
  reportUnusedValue(meaning: ColumnMeaning): void {
    this.keepInNotes(meaning);
    this.addCaveat({
      code: 'value_conflicts',
      fieldName: getFieldName(meaning),
      text: this.getText(meaning),
    });
  }

  keepInNotes(meaning: ColumnMeaning): void {
    const text = this.getText(meaning);
    if (!isUnknownValue(text))
      this.notes.push(`${COLUMN_MEANING_NAMES[meaning]} in the spreadsheet: ${text}`);
  }

  addCaveat(issue: RowIssue): void {
    this.caveats.push(issue);
  }

  /** Logs the entry as imported, with its caveats. */
  logImport(rowLog: RowLog): void {
    rowLog.markImported(this.entry);
    for (const issue of this.caveats) rowLog.addReport(this.entry, 'partial', issue);
  }
}

/** Appends each of `additions` that `notes` does not hold yet. */
export function mergeNotes(notes: string, additions: readonly string[]): string {
  return additions.reduce((merged, addition) => {
    if (`\n${merged}\n`.includes(`\n${addition}\n`)) return merged;
    return merged ? `${merged}\n${addition}` : addition;
  }, notes);
}
