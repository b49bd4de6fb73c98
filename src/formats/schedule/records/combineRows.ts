import { groupByKey, removeDuplicates } from '../../../domain/collections';
import type { SlotPosition } from '../../../domain/model/schemas';
import { getBreakerNumber } from '../../../domain/panelLayout/numbering';
import { isBlankLabel, isDittoLabel, parseBreakerRole } from '../cellValues';
import { getNameKey } from '../panelNames';
import { quoteText } from '../scheduleText';
import { isUnknownValue } from '../slotNotation';
import { getRowNumberText, type BreakerRow } from './breakerRows';
import type { ImportContext } from './ImportContext';
import type { Placement } from './ProjectDraft';

/** From this rating, an empty row under a breaker is likely to be its second pole. */
const MIN_LIKELY_TWO_POLE_AMPS = 30;
const TWO_POLE_LOAD_PATTERN = /\b(?:dryer|range|oven|cooktop|water heater|heat pump|a\/?c|charger|panel)\b/i;
/** For each one-pole position: the position of a second pole one row down, and that of the pair. */
const PAIRINGS: Partial<Record<SlotPosition, { second: SlotPosition; pair: SlotPosition }>> = {
  full: { second: 'full', pair: 'full' },
  upper: { second: 'lower', pair: 'outer' },
  lower: { second: 'upper', pair: 'inner' },
};

/** Ignores a trailing mark of the pole: "Dryer (L2)", "Dryer cont.". */
function getLoadKey({ description }: BreakerRow): string {
  return getNameKey(description)
    .replace(/\.$/, '')
    .replace(/ \(?(?:l[12]|leg [12ab]|pole [12]|cont(?:inued|\.)?)\)?$/, '');
}

function getPlacementKey({ slot, slotPosition, poles }: Placement): string {
  return `${slot}:${slotPosition}:${poles}`;
}

/** Keeps the first stated value of each field. A differing one stays in the notes. */
function mergeRows(first: BreakerRow, others: readonly BreakerRow[], placement: Placement): BreakerRow {
  const rows = [first, ...others];
  const amps = rows.find((row) => row.amps !== undefined)?.amps;
  const type = rows.find((row) => row.type !== undefined)?.type;
  for (const row of others) {
    const [reader] = row.readers;
    if (row.amps !== undefined && row.amps !== amps) reader.reportUnusedValue('amps');
    if (row.type !== undefined && row.type !== type) reader.reportUnusedValue('breakerType');
  }
  const descriptions = others
    .filter((row) => getLoadKey(row) !== getLoadKey(first) && !isDittoLabel(row.description))
    .map((row) => row.description)
    .filter((description) => !isUnknownValue(description));
  return {
    ...first,
    readers: [...first.readers, ...others.flatMap((row) => row.readers)],
    placement,
    description: removeDuplicates([first.description, ...descriptions].filter(Boolean)).join(', '),
    amps,
    type,
    poleCount: placement.poles,
  };
}

/** `rows` all name the same slot. */
function resolveRepeatedSlot(
  rows: readonly BreakerRow[],
  { decisions, rowLog }: ImportContext,
): BreakerRow[] {
  const [first, second] = rows;
  if (!first || !second) return [...rows];
  const { placement } = first;
  const canBeTandem = rows.length === 2 && placement.poles === 1 && placement.slotPosition === 'full';
  const isTandemStated = /tandem|twin/i.test(first.readers[0].getText('breakerType'));
  const getContent = ({ readers }: BreakerRow): string => getNameKey(readers[0].entry.cells.join());
  const isDuplicate = !isTandemStated && rows.every((row) => getContent(row) === getContent(first));
  const answer = decisions.inferOrAsk<'merge' | 'tandem' | 'first'>(
    {
      id: `repeatedSlot:${first.readers[0].entry.id}`,
      topic: 'wiring',
      title: `Slot ${getRowNumberText(first)} of ${first.panel.name} is in ${rows.length} rows. Why?`,
      detail: `The first two read ${quoteText(first.description)} and ${quoteText(second.description)}.`,
      options: [
        { value: 'merge', label: 'One breaker serves them all' },
        ...(canBeTandem ? [{ value: 'tandem', label: 'A tandem, with its upper half first' } as const] : []),
        { value: 'first', label: 'A mistake: keep only the first row' },
      ],
    },
    isDuplicate ? 'first' : isTandemStated && canBeTandem ? 'tandem' : undefined,
    true,
  );
  if (answer === 'merge')
    return [{ ...mergeRows(first, rows.slice(1), placement), poleCount: first.poleCount }];
  if (answer === 'tandem') {
    return [
      { ...first, placement: { ...placement, slotPosition: 'upper' } },
      { ...second, placement: { ...placement, slotPosition: 'lower' } },
    ];
  }
  for (const { readers } of rows.slice(1)) {
    const code = answer ? 'excluded_by_answer' : 'awaiting_answer';
    if (isDuplicate) rowLog.addReport(readers[0].entry, 'skipped', { code: 'duplicate_row' });
    else rowLog.addReport(readers[0].entry, 'rejected', { code });
  }
  return [first];
}

/** Returns how strongly the sheet says that `row` and `next`, one row down, are one breaker. */
function getPairEvidence(row: BreakerRow, next: BreakerRow | undefined): 'stated' | 'possible' | 'none' {
  const isSameLoad = next !== undefined && getLoadKey(next) === getLoadKey(row);
  const continuesRow = !next || isSameLoad || next.description === '' || isDittoLabel(next.description);
  const hasSameAmps = next?.amps === undefined || row.amps === undefined || next.amps === row.amps;
  if (row.poleCount === 2)
    return continuesRow && hasSameAmps && next?.poleCount !== 1 ? 'stated' : 'possible';
  const { description } = row;
  const namesLoad =
    !isUnknownValue(description) && !isBlankLabel(description) && parseBreakerRole(description) !== 'spare';
  if (!next || !namesLoad || !continuesRow || !hasSameAmps || row.poleCount === 1) return 'none';
  const isLikely =
    next.description !== '' ||
    (row.amps ?? 0) >= MIN_LIKELY_TWO_POLE_AMPS ||
    TWO_POLE_LOAD_PATTERN.test(description);
  return isLikely ? 'possible' : 'none';
}

/** Joins the rows of a two-pole breaker that the sheet lists one slot at a time. */
function combinePoles(rows: readonly BreakerRow[], { decisions }: ImportContext): BreakerRow[] {
  const rowsByPlacement = new Map(rows.map((row) => [getPlacementKey(row.placement), row]));
  const absorbedRows = new Set<BreakerRow>();
  const declinedRows = new Set<BreakerRow>();
  const sortedRows = [...rows].sort(
    (first, second) => (first.placement.slot ?? 0) - (second.placement.slot ?? 0),
  );
  return sortedRows.flatMap((row) => {
    if (absorbedRows.has(row)) return [];
    const { slot, slotPosition, poles } = row.placement;
    const pairing = PAIRINGS[slotPosition];
    if (slot === null || poles === 2 || !pairing) return [row];
    const next = rowsByPlacement.get(
      getPlacementKey({ slot: slot + 2, slotPosition: pairing.second, poles }),
    );
    const evidence = getPairEvidence(row, next);
    if (evidence === 'none' || (declinedRows.has(row) && !next?.description)) return [row];

    const placement: Placement = { slot, slotPosition: pairing.pair, poles: 2 };
    const pairNumber = getBreakerNumber(row.panel, placement);
    const answer = decisions.inferOrAsk(
      {
        id: `twoPole:${row.readers[0].entry.id}:${pairNumber}`,
        topic: 'wiring',
        title: `Is ${row.description ? quoteText(row.description) : pairNumber} one two-pole breaker?`,
        detail: `Slots ${pairNumber} in ${row.panel.name}. A two-pole breaker’s handles are joined.`,
        options: [
          { value: 'twoPole', label: 'Yes, one two-pole breaker' },
          {
            value: 'separate',
            label: next?.description ? 'No, two separate breakers' : 'No, it has one pole',
          },
        ],
      },
      evidence === 'stated' ? 'twoPole' : undefined,
      true,
    );
    if (next) (answer === 'twoPole' ? absorbedRows : declinedRows).add(next);
    return answer === 'twoPole' ? [mergeRows(row, next ? [next] : [], placement)] : [row];
  });
}

/** Returns one row for each breaker. `panelRows` must belong to one panel. */
export function combineRows(panelRows: readonly BreakerRow[], context: ImportContext): BreakerRow[] {
  const rowsByPlacement = groupByKey(panelRows, (row) =>
    row.placement.slot === null ? row.readers[0].entry.id : getPlacementKey(row.placement),
  );
  const rows = [...rowsByPlacement.values()].flatMap((group) => resolveRepeatedSlot(group, context));
  return combinePoles(rows, context);
}
