import { groupByKey } from '../../../domain/collections';
import { listFeedingBreakers } from '../../../domain/feedGraph/queries';
import { MAX_BREAKER_LABEL_LENGTH } from '../../../domain/model/limits';
import type { Breaker } from '../../../domain/model/schemas';
import { isBlankLabel, parseBreakerRole } from '../cellValues';
import type { DecisionOption } from '../DecisionLog';
import { getNameKey, getUniqueNamesByPanelId } from '../panelNames';
import { quoteText, shortenText } from '../scheduleText';
import { parseSlotNotation } from '../slotNotation';
import type { Entry } from '../table/readEntries';
import { getRowNumberText, readBreakerRow, reportRow, type BreakerRow } from './breakerRows';
import { combineRows } from './combineRows';
import type { ImportContext } from './ImportContext';
import { locateEntries, type LocatedEntry } from './locateEntries';
import { addOrUpdateBreaker, type StatedFields } from './mergeBreaker';
import { resolveFeeds } from './resolveFeeds';

type BreakerUse = Breaker['role'] | 'main' | 'blank';

const USE_OPTIONS: readonly DecisionOption<BreakerUse>[] = [
  { value: 'branch', label: 'An ordinary breaker' },
  { value: 'spare', label: 'A spare breaker' },
  { value: 'backfeed', label: 'A solar, battery or generator supply' },
  { value: 'main', label: 'The main breaker' },
  { value: 'blank', label: 'An empty slot' },
];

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

/** False when `row` names a fed panel that does not exist, or that is recorded with another feed. */
function canApplyFedPanels(row: BreakerRow, { draft }: ImportContext): boolean {
  const recordedNames = getUniqueNamesByPanelId(draft.recorded.panels);
  const occupants = draft.listOccupants(row.panel.id, row.placement);
  return listLines(row, 'fedPanels').every((fedName) => {
    const panel = [...draft.panels.values()].find(
      ({ id, name }) => getNameKey(recordedNames.get(id) ?? name) === getNameKey(fedName),
    );
    if (!panel || !recordedNames.has(panel.id)) return panel !== undefined;
    return (
      row.placement.slot === null ||
      listFeedingBreakers(draft.recorded, panel.id).some((feeder) => occupants.includes(feeder))
    );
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
  if (!canApplyFedPanels(row, context)) row.readers[0].reportUnusedValue('fedPanels');
  const breaker = addOrUpdateBreaker(row, getStatedFields(row, use), unmatchedBreakers, context);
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
