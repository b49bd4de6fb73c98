import { listFeedingBreakers } from '../../../domain/feedGraph/queries';
import { MAX_BREAKER_LABEL_LENGTH } from '../../../domain/model/limits';
import { createBreaker } from '../../../domain/model/recordFactories';
import type { Breaker } from '../../../domain/model/schemas';
import { getNameKey } from '../panelNames';
import type { RowIssue } from '../RowLog';
import { shortenText } from '../scheduleText';
import type { Entry } from '../table/readEntries';
import { formatBreakerReference, hasSamePlacement, readBreakerRow, type BreakerRow } from './breakerRows';
import type { EntryReader } from './EntryReader';
import type { ImportContext } from './ImportContext';
import { locateEntries, type LocatedEntry } from './locateEntries';

export interface BreakerMatch {
  /** Holds what reading the entry's breaker columns added to the notes and caveats. */
  readonly reader?: EntryReader;
  readonly breaker?: Breaker;
  /** With `breaker`, a caveat. Without, the reason that there is none. */
  readonly issue?: RowIssue;
}

/** Two-pole breakers and tandem halves go first, so that "7" is judged against "7/9" or "7a" in any row. */
function getSpecificity({ placement }: LocatedEntry): number {
  return placement.poles * 2 + (placement.slotPosition === 'full' ? 0 : 1);
}

/** An unplaced breaker has no number, so its circuit identifies it. */
function findUnplacedBreaker(row: BreakerRow, { draft }: ImportContext): Breaker | undefined {
  const circuitName = row.readers[0].getText('circuitName');
  return draft
    .listBreakers(row.panel.id)
    .find(({ id, slot }) => slot === null && draft.findCircuit(id, circuitName));
}

function addBreaker(row: BreakerRow, { draft }: ImportContext): Breaker {
  const label = shortenText(row.description, MAX_BREAKER_LABEL_LENGTH);
  const breaker = createBreaker({
    id: draft.createId(),
    panelId: row.panel.id,
    ...row.placement,
    label,
    amps: row.amps ?? null,
    type: row.type ?? 'standard',
    notes: label === row.description ? '' : row.description,
  });
  const circuitName = row.readers[0].getText('circuitName');
  if (circuitName) draft.ensureNamedCircuit(breaker.id, circuitName);
  return draft.putBreaker(breaker);
}

/** A device list never changes a recorded breaker. It only fills the gaps in one that it added. */
function mergeBreakerValues(breaker: Breaker, row: BreakerRow, { draft }: ImportContext): Breaker {
  const [reader] = row.readers;
  const isNew = !draft.recorded.breakersById.has(breaker.id);
  const merged =
    isNew && breaker.amps === null && row.amps ? draft.putBreaker({ ...breaker, amps: row.amps }) : breaker;
  const label = shortenText(row.description, MAX_BREAKER_LABEL_LENGTH);
  if (row.amps && row.amps !== merged.amps) reader.reportUnusedValue('amps');
  if (row.type && row.type !== merged.type) reader.reportUnusedValue('breakerType');
  if (label && getNameKey(label) !== getNameKey(merged.label)) reader.reportUnusedValue('label');
  return merged;
}

function matchBreaker(
  location: LocatedEntry,
  feederIds: ReadonlySet<string>,
  context: ImportContext,
): BreakerMatch {
  const row = readBreakerRow(location);
  const { panel, placement } = row;
  const [reader] = row.readers;
  if (row.type === 'main')
    return { reader, issue: { code: 'breaker_takes_no_devices', breakerName: 'the main' } };
  if (placement.slot === null && !reader.getText('circuitName'))
    return { reader, issue: { code: 'slot_missing' } };
  if (row.poleCount && row.poleCount !== placement.poles) reader.reportUnusedValue('poles');

  const occupants =
    placement.slot === null
      ? [findUnplacedBreaker(row, context)]
      : context.draft.listOccupants(panel.id, placement);
  const occupant = occupants.find(Boolean);
  if (!occupant) return { reader, breaker: addBreaker(row, context) };

  const isExact = placement.slot === null || hasSamePlacement(occupant, placement);
  const isOnePole =
    occupant.poles === 2 &&
    placement.poles === 1 &&
    (occupant.slotPosition === 'full') === (placement.slotPosition === 'full');
  const createIssue = (code: 'slot_occupied' | 'breaker_takes_no_devices' | 'one_pole_named'): RowIssue => ({
    code,
    breakerName: formatBreakerReference(panel, occupant),
  });
  if (!isExact && !isOnePole) return { reader, issue: createIssue('slot_occupied') };
  const isReserved = occupant.type === 'main' || occupant.role === 'spare' || feederIds.has(occupant.id);
  if (isReserved && context.draft.listCircuits(occupant.id).length === 0) {
    return { reader, issue: createIssue('breaker_takes_no_devices') };
  }
  const breaker = mergeBreakerValues(occupant, row, context);
  return { reader, breaker, issue: isExact ? undefined : createIssue('one_pole_named') };
}

/** Matches or adds the breaker that each entry names. The result is keyed by entry ID. */
export function matchDeviceBreakers(
  entries: readonly Entry[],
  context: ImportContext,
): Map<string, BreakerMatch> {
  const { recorded } = context.draft;
  const feederIds = new Set(
    recorded.panels.flatMap(({ id }) => listFeedingBreakers(recorded, id).map((breaker) => breaker.id)),
  );
  const matches = new Map<string, BreakerMatch>();
  const locatedEntries: LocatedEntry[] = [];
  for (const location of locateEntries(entries, context)) {
    if ('issue' in location) matches.set(location.entry.id, { issue: location.issue });
    else locatedEntries.push(location);
  }
  locatedEntries.sort((first, second) => getSpecificity(second) - getSpecificity(first));
  for (const location of locatedEntries)
    matches.set(location.entry.id, matchBreaker(location, feederIds, context));
  return matches;
}
