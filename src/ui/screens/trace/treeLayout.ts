import type { TraceRow } from '../../../domain/feedGraph/trace';

/** Deeper rows stay at this level and name their parent instead. */
export const MAX_INDENT_LEVEL = 6;

export interface TreeRow {
  readonly row: TraceRow;
  readonly indentLevel: number;
  /** The indent levels whose vertical line continues past this row to a later one. */
  readonly continuingLevels: readonly number[];
}

export function layOutTree(rows: readonly TraceRow[]): TreeRow[] {
  const treeRows: TreeRow[] = [];
  let laterLevels: number[] = [];
  for (const row of [...rows].reverse()) {
    const indentLevel = Math.min(row.depth, MAX_INDENT_LEVEL);
    treeRows.push({
      row,
      indentLevel,
      continuingLevels: laterLevels.filter((level) => level <= indentLevel),
    });
    laterLevels = [...laterLevels.filter((level) => level < indentLevel), indentLevel];
  }
  return treeRows.reverse();
}
