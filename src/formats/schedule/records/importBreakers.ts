import { groupByKey } from '../../../domain/collections';
import { MAX_BREAKER_LABEL_LENGTH } from '../../../domain/model/limits';
import { createBreaker } from '../../../domain/model/recordFactories';
import type { Breaker } from '../../../domain/model/schemas';
import { BREAKER_TYPE_NAMES } from '../../text/breakerText';
import { formatAmps } from '../../text/quantityText';
import { isBlankLabel, parseBreakerRole } from '../cellValues';
import type { DecisionOption } from '../DecisionLog';
import { getNameKey } from '../panelNames';
import type { RowIssue, RowOutcome } from '../RowLog';
import { quoteText, shortenText } from '../scheduleText';
import { parseSlotNotation } from '../slotNotation';
import type { Entry } from '../table/readEntries';
import {
  formatBreakerReference,
  getRowNumberText,
  hasSamePlacement,
  readBreakerRow,
  type BreakerRow,
} from './breakerRows';
import { combineRows } from './combineRows';
import { mergeNotes } from './EntryReader';
import type { ImportContext } from './ImportContext';
import { locateEntries, type LocatedEntry } from './locateEntries';
import { resolveFeeds } from './resolveFeeds';

type StatedFields = Partial<Pick<Breaker, 'label' | 'amps' | 'type' | 'role'>>;
type BreakerUse = Breaker['role'] | 'main' | 'blank';

const USE_OPTIONS: readonly DecisionOption<BreakerUse>[] = [
  { value: 'branch', label: 'An ordinary breaker' },
  { value: 'spare', label: 'A spare breaker' },
  { value: 'backfeed', label: 'A solar, battery or generator supply' },
  { value: 'main', label: 'The main breaker' },
  { value: 'blank', label: 'An empty slot' },
];

function reportRow(
  row: BreakerRow,
  outcome: RowOutcome,
  issue: RowIssue,
  { rowLog }: ImportContext,
): undefined {
  for (const { entry } of row.readers) rowLog.addReport(entry, outcome, issue);
}

/** Returns the use that the label of `row` implies, when no column states one. */
function inferUse(row: BreakerRow, { decisions }: ImportContext): BreakerUse | undefined {
  const { description, readers, placement, panel } = row;
  if (row.role || row.type === 'main') return undefined;
  const isEmpty = !description && !row.amps && !row.type && !row.poleCount && !readers[0].notes.length;
  if (isEmpty && placement.poles === 1) return 'blank';
  const isMainLabel = parseSlotNotation(description).kind === 'main';
  const use = isBlankLabel(description) ? 'blank' : isMainLabel ? 'main' : parseBreakerRole(description);
  if (use === undefined) return undefined;
  const title = `${quoteText(description)} in slot ${getRowNumberText(row) || '?'} of ${panel.name}`;
  return decisions.inferValue(
    { id: `use:${readers[0].entry.id}`, topic: 'wiring', title, options: USE_OPTIONS },
    use,
  );
}

function getStatedFields(row: BreakerRow, use: Exclude<BreakerUse, 'blank'> | undefined): StatedFields {
  const label = shortenText(row.description, MAX_BREAKER_LABEL_LENGTH);
  if (label !== row.description) {
    row.readers[0].notes.unshift(row.description);
    row.readers[0].addCaveat({ code: 'label_shortened' });
  }
  const type = use === 'main' ? 'main' : row.type;
  const role = use === 'main' ? undefined : (use ?? row.role);
  return {
    ...(label && { label }),
    ...(row.amps && { amps: row.amps }),
    ...(type && { type }),
    ...(role && { role }),
  };
}

function describeFields({ label, amps, type, role }: StatedFields | Breaker, unitsLabel: string): string {
  const parts = [
    label && quoteText(label),
    amps && formatAmps(amps, unitsLabel),
    type && BREAKER_TYPE_NAMES[type].replace('Standard', 'standard'),
    role !== 'branch' && role,
  ];
  return parts.filter(Boolean).join(', ');
}

/** Fills the gaps in `recorded`. A recorded value is replaced only when the user chooses that. */
function updateBreaker(
  recorded: Breaker,
  row: BreakerRow,
  fields: StatedFields,
  context: ImportContext,
): Breaker | undefined {
  const { label = recorded.label, amps = recorded.amps, type = recorded.type, role = recorded.role } = fields;
  const isSameLabel = getNameKey(label) === getNameKey(recorded.label);
  const isContradicted =
    (recorded.label !== '' && !isSameLabel) ||
    (recorded.amps !== null && amps !== recorded.amps) ||
    type !== recorded.type ||
    role !== recorded.role;
  if (isContradicted) {
    const recordedText = describeFields(recorded, context.settings.unitsLabel);
    const choice = context.decisions.inferValue<'keep' | 'replace'>(
      {
        id: `breakerConflict:${recorded.id}`,
        topic: 'wiring',
        title: `The sheet differs on ${formatBreakerReference(row.panel, recorded)}`,
        options: [
          { value: 'keep', label: 'Keep what is recorded', detail: recordedText },
          {
            value: 'replace',
            label: 'Use the sheet',
            detail: describeFields(fields, context.settings.unitsLabel),
          },
        ],
      },
      'keep',
    );
    if (choice === 'keep')
      return reportRow(row, 'rejected', { code: 'differs_from_record', recordedText }, context);
  }
  const notes = mergeNotes(
    recorded.notes,
    row.readers.flatMap((reader) => reader.notes),
  );
  if (!isContradicted && isSameLabel && amps === recorded.amps && notes === recorded.notes) {
    return reportRow(row, 'skipped', { code: 'already_recorded' }, context);
  }
  return { ...recorded, label, amps, type, role, notes };
}

/** Removes the match from `unmatchedBreakers`, so that two rows never update one breaker. */
function takeRecordedBreaker(
  row: BreakerRow,
  fields: StatedFields,
  unmatchedBreakers: Set<Breaker>,
): Breaker | undefined {
  const match = [...unmatchedBreakers].find((breaker) => {
    if ((breaker.type === 'main') !== (fields.type === 'main')) return false;
    if (row.placement.slot !== null) return hasSamePlacement(breaker, row.placement);
    return (
      breaker.type === 'main' ||
      (breaker.slot === null && getNameKey(breaker.label) === getNameKey(fields.label ?? ''))
    );
  });
  if (match) unmatchedBreakers.delete(match);
  return match;
}

function findObstacle(
  { panel, placement, poleCount }: BreakerRow,
  fields: StatedFields,
  context: ImportContext,
): RowIssue | undefined {
  const { draft, settings } = context;
  if (poleCount === 1 && placement.poles === 2) return { code: 'pole_count_mismatch' };
  if (placement.poles === 2 && (placement.slot ?? 0) + 2 > panel.slotCount) {
    return { code: 'slot_out_of_range', slotCount: panel.slotCount };
  }
  const occupant = draft.listOccupants(panel.id, placement).find(Boolean);
  if (occupant) return { code: 'slot_occupied', breakerName: formatBreakerReference(panel, occupant) };
  if (fields.type !== 'main') return undefined;
  if (draft.listBreakers(panel.id).some(({ type }) => type === 'main')) return { code: 'duplicate_main' };
  if (panel.hasMainBreaker === false) return { code: 'differs_from_record', recordedText: 'no main breaker' };
  if (!panel.mainAmps || !fields.amps || panel.mainAmps === fields.amps) return undefined;
  return {
    code: 'differs_from_record',
    recordedText: `a main of ${formatAmps(panel.mainAmps, settings.unitsLabel)}`,
  };
}

function addBreaker(row: BreakerRow, fields: StatedFields, context: ImportContext): Breaker | undefined {
  const obstacle = findObstacle(row, fields, context);
  if (obstacle) return reportRow(row, 'rejected', obstacle, context);
  const notes = mergeNotes(
    '',
    row.readers.flatMap((reader) => reader.notes),
  );
  return createBreaker({
    id: context.draft.createId(),
    panelId: row.panel.id,
    ...row.placement,
    ...fields,
    notes,
  });
}

/** Returns the breaker that `row` added or changed. */
function importRow(
  row: BreakerRow,
  unmatchedBreakers: Set<Breaker>,
  context: ImportContext,
): Breaker | undefined {
  const { draft, rowLog } = context;
  const use = inferUse(row, context);
  if (use === 'blank') {
    return row.amps
      ? reportRow(row, 'rejected', { code: 'blank_with_amps', slotText: getRowNumberText(row) }, context)
      : reportRow(row, 'skipped', { code: 'empty_slot' }, context);
  }
  const fields = getStatedFields(row, use);
  const recorded = takeRecordedBreaker(row, fields, unmatchedBreakers);
  const breaker = recorded ? updateBreaker(recorded, row, fields, context) : addBreaker(row, fields, context);
  if (!breaker) return undefined;
  if (breaker.type === 'main') {
    draft.panels.set(row.panel.id, {
      ...row.panel,
      hasMainBreaker: true,
      mainAmps: breaker.amps ?? row.panel.mainAmps,
    });
  }
  for (const reader of row.readers) reader.logImport(rowLog);
  return draft.putBreaker(breaker);
}

function listLines(row: BreakerRow, meaning: 'circuitName' | 'fedPanels'): string[] {
  return row.readers.flatMap((reader) => reader.getText(meaning).split('\n')).filter(Boolean);
}

function addCircuits(
  rowsByBreaker: ReadonlyMap<Breaker, BreakerRow>,
  { draft, decisions }: ImportContext,
): void {
  const feederIds = new Set([...draft.panels.values()].map((panel) => panel.fedFromBreakerId));
  for (const [breaker, row] of rowsByBreaker) {
    if (draft.recorded.breakersById.has(breaker.id)) continue;
    for (const name of listLines(row, 'circuitName')) draft.ensureNamedCircuit(breaker.id, name);
    const hasCircuitColumn = row.readers[0].entry.values.circuitName !== undefined;
    if (hasCircuitColumn || breaker.type === 'main' || breaker.role !== 'branch' || feederIds.has(breaker.id))
      continue;
    const choice = decisions.inferValue<'add' | 'omit'>(
      {
        id: 'circuits',
        topic: 'wiring',
        title: 'Circuits',
        options: [
          { value: 'add', label: 'One for each new breaker, named after its label' },
          { value: 'omit', label: 'None for now' },
        ],
      },
      'add',
    );
    if (choice === 'add') draft.ensureCircuit(breaker);
  }
}

export function importBreakers(entries: readonly Entry[], context: ImportContext): void {
  const locatedEntries: LocatedEntry[] = [];
  for (const location of locateEntries(entries, context)) {
    if ('issue' in location) context.rowLog.addReport(location.entry, 'rejected', location.issue);
    else locatedEntries.push(location);
  }
  const rowsByBreaker = new Map<Breaker, BreakerRow>();
  const statedFeeders = new Map<string, Breaker>();
  for (const [panelId, panelRows] of groupByKey(locatedEntries.map(readBreakerRow), (row) => row.panel.id)) {
    const unmatchedBreakers = new Set(context.draft.listBreakers(panelId));
    for (const row of combineRows(panelRows, context)) {
      const breaker = importRow(row, unmatchedBreakers, context);
      if (!breaker) continue;
      rowsByBreaker.set(breaker, row);
      for (const name of listLines(row, 'fedPanels')) statedFeeders.set(getNameKey(name), breaker);
    }
  }
  resolveFeeds(statedFeeders, context);
  addCircuits(rowsByBreaker, context);
}
