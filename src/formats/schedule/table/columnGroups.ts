import { groupByKey } from '../../../domain/collections';
import type { DecisionLog } from '../DecisionLog';
import { getNameKey } from '../panelNames';
import { filterColumns, type Column } from './columnMeanings';
import type { ColumnMeaning } from './headings';

/** A single column with one of these meanings applies to both sides. */
const SHARED_MEANINGS: readonly ColumnMeaning[] = ['slot', 'panel', 'slotCount', 'numbering'];

/** Gives the first of two like columns to the first side, and places any other by its position. */
function splitColumns(columns: readonly Column[]): [Column[], Column[]] {
  const likeColumnGroups = groupByKey(columns, ({ meaning, heading }) =>
    meaning === 'notes' ? `notes:${getNameKey(heading)}` : meaning,
  );
  const pairs = [...likeColumnGroups.values()].filter((group) => group.length === 2);
  const secondSideIndex = Math.min(...pairs.map(([, second]) => second?.index ?? Infinity));
  const sides: [Column[], Column[]] = [[], []];
  for (const column of columns) {
    const pair = pairs.find((each) => each.includes(column));
    const isShared = !pair && SHARED_MEANINGS.includes(column.meaning);
    const isOnSecondSide = pair ? pair[1] === column : column.index >= secondSideIndex;
    if (isShared || !isOnSecondSide) sides[0].push(column);
    if (isShared || isOnSecondSide) sides[1].push(column);
  }
  return sides;
}

/** One number between two labels, as in "Left, Slot, Right", can count the rows of both sides. */
function resolveSharedNumber(columns: readonly Column[], decisions: DecisionLog): Column[][] {
  const labelKeys = filterColumns(columns, 'label').map(({ heading }) =>
    getNameKey(heading.replace(/left|right/i, '')),
  );
  if (labelKeys.length !== 2 || labelKeys[0] !== labelKeys[1]) return [[...columns]];
  const answer = decisions.askQuestion({
    id: 'sharedNumber',
    topic: 'fileLayout',
    title: 'Each row has one number and two labels. How many breakers is that?',
    options: [
      { value: 'two', label: 'Two: one on each side of the panel' },
      { value: 'one', label: 'One: keep the second label as a note' },
    ],
  });
  if (answer === undefined) return [];
  return answer === 'two' ? splitColumns(columns) : [[...columns]];
}

/** Returns the columns of each record in a row: one group, or two for a two-sided schedule. */
export function resolveColumnGroups(columns: readonly Column[], decisions: DecisionLog): Column[][] {
  const [firstSlot, secondSlot, thirdSlot] = filterColumns(columns, 'slot');
  if (!firstSlot || thirdSlot) return [[...columns]];
  if (!secondSlot) return resolveSharedNumber(columns, decisions);
  const [first, second] = splitColumns(columns);
  const getIndexes = (side: Column[]): number[] =>
    side.filter(({ meaning }) => meaning === 'slot' || meaning === 'label').map(({ index }) => index);
  const areSidesApart = Math.max(...getIndexes(first)) < Math.min(...getIndexes(second));
  const pairing = decisions.inferOrAsk(
    {
      id: 'twoSided',
      topic: 'fileLayout',
      title: 'Each row holds two breakers. Which label is whose?',
      options: [
        { value: 'inOrder', label: 'The first label goes with the first number' },
        { value: 'swapped', label: 'The first label goes with the second number' },
      ],
    },
    areSidesApart ? 'inOrder' : undefined,
    areSidesApart,
  );
  if (pairing === undefined) return [];
  if (pairing === 'inOrder') return [first, second];
  return [
    first.map((column) => (column === firstSlot ? secondSlot : column)),
    second.map((column) => (column === secondSlot ? firstSlot : column)),
  ];
}
