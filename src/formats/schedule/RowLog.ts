export type RowIssue =
  | {
      code:
        | 'title_row'
        | 'heading_row'
        | 'above_headings'
        | 'breaker_left_unknown'
        | 'empty_slot'
        | 'duplicate_row'
        | 'already_recorded'
        | 'awaiting_answer'
        | 'excluded_by_answer'
        | 'extra_cells'
        | 'slot_missing'
        | 'name_missing'
        | 'too_many_panels'
        | 'pole_count_mismatch'
        | 'duplicate_main'
        | 'label_shortened';
    }
  | { code: 'slot_unreadable' | 'slot_is_date' | 'slots_not_adjacent' | 'slots_span_columns'; text: string }
  | { code: 'slot_out_of_range'; slotCount: number }
  | { code: 'slot_occupied' | 'breaker_takes_no_devices' | 'one_pole_named'; breakerName: string }
  | { code: 'blank_with_amps'; slotText: string }
  | { code: 'value_unreadable' | 'value_conflicts'; fieldName: string; text: string }
  | { code: 'differs_from_record'; recordedText: string };

export interface RowSource {
  /** One-based, as a spreadsheet numbers its rows. */
  readonly rowNumber: number;
  readonly cells: readonly string[];
}

/** A `skipped` row holds nothing to add, such as a title. A `partial` row is imported with a caveat. */
export type RowOutcome = 'rejected' | 'partial' | 'skipped';

export interface RowReport {
  readonly source: RowSource;
  readonly outcome: RowOutcome;
  readonly issue: RowIssue;
}

/** Records what became of each source row. */
export class RowLog {
  readonly importedRowNumbers = new Set<number>();
  private readonly reports: RowReport[] = [];

  markImported(source: RowSource): void {
    this.importedRowNumbers.add(source.rowNumber);
  }

  addReport(source: RowSource, outcome: RowOutcome, issue: RowIssue): void {
    this.reports.push({ source, outcome, issue });
  }

  /** In row order. */
  listReports(): RowReport[] {
    return [...this.reports].sort((first, second) => first.source.rowNumber - second.source.rowNumber);
  }
}
