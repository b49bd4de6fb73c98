import { MAX_BREAKER_LABEL_LENGTH } from '../../domain/model/limits';
import { formatNumber } from '../text/quantityText';
import { MAX_COLUMN_COUNT, MAX_PANEL_COUNT, MAX_ROW_COUNT, MAX_TEXT_LENGTH } from './limits';
import type { RowIssue } from './RowLog';
import type { TableError } from './table/parseRows';

const MAX_QUOTED_LENGTH = 40;
const SAVE_AS_ADVICE = 'In your spreadsheet, choose Save As, then “CSV UTF-8”, and import that file.';

/** Returns `text` on one line and within `maxLength`, cut after a word where there is one. */
export function shortenText(text: string, maxLength: number): string {
  const line = text.replace(/\s+/g, ' ');
  if (line.length <= maxLength) return line;
  const spaceIndex = line.lastIndexOf(' ', maxLength - 1);
  const head = line.slice(0, spaceIndex > maxLength / 2 ? spaceIndex : maxLength - 1);
  return `${head.replace(/[,;\uD800-\uDBFF]$/, '')}…`;
}

export function quoteText(text: string): string {
  return `‘${shortenText(text, MAX_QUOTED_LENGTH)}’`;
}

export function describeTableError(error: TableError): { title: string; message: string } {
  switch (error.code) {
    case 'workbook':
      return { title: 'Save this workbook as CSV first', message: SAVE_AS_ADVICE };
    case 'undecodable':
      return { title: 'This file cannot be read as text', message: SAVE_AS_ADVICE };
    case 'empty':
      return { title: 'There are no rows here', message: 'Check that the right sheet was saved or copied.' };
    case 'too_large':
      return {
        title: 'This sheet is too large',
        message: `One import takes up to ${formatNumber(MAX_ROW_COUNT)} rows, ${MAX_COLUMN_COUNT} columns and ${formatNumber(MAX_TEXT_LENGTH)} characters. Split the sheet and import each part.`,
      };
    case 'unbalanced_quotes':
      return {
        title: `Row ${error.rowNumber} has a stray quotation mark`,
        message: `It hides where the cells end, so remove it. Or save the file again. ${SAVE_AS_ADVICE}`,
      };
  }
}

export function describeRowIssue(issue: RowIssue): string {
  switch (issue.code) {
    case 'title_row':
      return 'A title or a divider.';
    case 'heading_row':
      return 'Column headings.';
    case 'above_headings':
      return 'It is above the column headings.';
    case 'breaker_left_unknown':
      return 'The device gets no breaker from this row.';
    case 'empty_slot':
      return 'An empty slot.';
    case 'duplicate_row':
      return 'Repeats an earlier row.';
    case 'already_recorded':
      return 'Already in this project.';
    case 'awaiting_answer':
      return 'Its breaker depends on a question above.';
    case 'excluded_by_answer':
      return 'You chose to leave its breaker out.';
    case 'extra_cells':
      return 'It has more cells than there are headings, so its values may be in the wrong columns.';
    case 'slot_missing':
      return 'It has no breaker number.';
    case 'name_missing':
      return 'It names no device.';
    case 'too_many_panels':
      return `One import takes up to ${MAX_PANEL_COUNT} panels.`;
    case 'pole_count_mismatch':
      return 'It names two slots but says one pole.';
    case 'duplicate_main':
      return 'This panel already has a main breaker.';
    case 'label_shortened':
      return `A label holds ${MAX_BREAKER_LABEL_LENGTH} characters. The full text is kept in the breaker’s notes.`;
    case 'slot_unreadable':
      return `${quoteText(issue.text)} is not a breaker number. Write it like 7, 7a or 1+3.`;
    case 'slot_is_date':
      return `${quoteText(issue.text)} is a date, probably made from a breaker number. Write it like 1+3.`;
    case 'slots_not_adjacent':
      return `${quoteText(issue.text)} is not one slot above another in this panel’s numbering.`;
    case 'slots_span_columns':
      return `${quoteText(issue.text)} would span both columns of this panel. Check its slot count.`;
    case 'slot_out_of_range':
      return `Its breaker does not fit in a panel of ${issue.slotCount} slots.`;
    case 'slot_occupied':
      return `Its slot overlaps ${issue.breakerName}.`;
    case 'breaker_takes_no_devices':
      return `It names ${issue.breakerName}, which is a main, a spare or a panel’s feed.`;
    case 'one_pole_named':
      return `It names one pole of ${issue.breakerName}, and goes on that breaker.`;
    case 'blank_with_amps':
      return `Slot ${issue.slotText} is marked blank but has an amperage.`;
    case 'value_unreadable':
      return `${quoteText(issue.text)} could not be read as ${issue.fieldName}. It is kept in the notes.`;
    case 'value_conflicts':
      return `${quoteText(issue.text)} is not the ${issue.fieldName} given elsewhere. It is kept in the notes.`;
    case 'differs_from_record':
      return `This project records ${issue.recordedText}, which stays as it is.`;
  }
}
