import { createBreaker } from '../../../domain/model/recordFactories';
import type { Breaker } from '../../../domain/model/schemas';
import { BREAKER_TYPE_NAMES } from '../../text/breakerText';
import { formatAmps } from '../../text/quantityText';
import { getNameKey } from '../panelNames';
import type { RowIssue } from '../RowLog';
import { quoteText } from '../scheduleText';
import { formatBreakerReference, hasSamePlacement, reportRow, type BreakerRow } from './breakerRows';
import { mergeNotes } from './EntryReader';
import type { ImportContext } from './ImportContext';

export type StatedFields = Partial<Pick<Breaker, 'label' | 'amps' | 'type' | 'role'>>;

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

/** Returns the new or changed breaker, or undefined after reporting why `row` changes nothing. */
export function addOrUpdateBreaker(
  row: BreakerRow,
  fields: StatedFields,
  unmatchedBreakers: Set<Breaker>,
  context: ImportContext,
): Breaker | undefined {
  const recorded = takeRecordedBreaker(row, fields, unmatchedBreakers);
  if (!recorded) return addBreaker(row, fields, context);
  const amps = recorded.amps ?? (recorded.type === 'main' ? row.panel.mainAmps : null);
  return updateBreaker({ ...recorded, amps }, row, fields, context);
}
