/** A formula, a date such as "1/3", or digits with a leading zero, after any number of apostrophes. */
export const CONVERTED_CELL_PATTERN = /^'*\s*(?:[=+\-@]|\d+[/.:-]\d[\d/.:-]*$|0\d+$)/;

/** Removes the apostrophe that the export puts before a match of `CONVERTED_CELL_PATTERN`. */
export function unescapeCell(cell: string): string {
  return cell.startsWith("'") && CONVERTED_CELL_PATTERN.test(cell) ? cell.slice(1) : cell;
}
