import { groupByKey, removeDuplicates } from '../../../domain/collections';
import { findEffectiveCircuit, listFeedingBreakers } from '../../../domain/feedGraph/queries';
import { DEVICE_TYPE_NAMES } from '../../../domain/model/recordDefaults';
import { createDevice } from '../../../domain/model/recordFactories';
import { DEVICE_TYPES, type Breaker, type Device, type DeviceType } from '../../../domain/model/schemas';
import { formatBreakerWithPanel } from '../../text/breakerText';
import { formatNumber } from '../../text/quantityText';
import { hasAmbiguousMark, joinLines, parseBoolean, parseDeviceType, parseWatts } from '../cellValues';
import { getNameKey } from '../panelNames';
import { quoteText, shortenText } from '../scheduleText';
import type { Entry } from '../table/readEntries';
import { matchDeviceBreakers, type BreakerMatch } from './deviceBreakers';
import { EntryReader, mergeNotes } from './EntryReader';
import type { ImportContext } from './ImportContext';
import { resolveFeeds } from './resolveFeeds';
import { RoomResolver } from './RoomResolver';

/** What the sheet states about one device. */
interface DeviceRow {
  readonly reader: EntryReader;
  readonly roomId: string;
  readonly name: string;
  readonly breaker: Breaker | undefined;
  readonly otherBreakers: readonly Breaker[];
  readonly type: DeviceType | undefined;
  /** Used when neither the row nor the name gives a type. */
  readonly defaultType: DeviceType;
  readonly loadWatts: number | undefined;
  readonly isCriticalLoad: boolean | undefined;
}

const MAX_TITLE_LENGTH = 80;
const TYPE_OPTIONS = DEVICE_TYPES.map((value) => ({
  value,
  label: value === 'other' ? 'Other' : DEVICE_TYPE_NAMES[value],
}));

/** Returns an entry for each line, "Garage panel: 3" or "12", of the "Other breakers" cell. */
function listOtherBreakerEntries(entry: Entry): Entry[] {
  const lines = entry.values.otherBreakers?.split('\n').filter(Boolean) ?? [];
  return lines.map((line, lineIndex) => {
    const [, panel = entry.values.panel, slot = line] = /^(.+): (.+)$/.exec(line) ?? [];
    return { ...entry, id: `${entry.id}.${lineIndex}`, values: { panel, slot }, notes: [] };
  });
}

function inferDecimalMark(entries: readonly Entry[], { decisions }: ImportContext): boolean {
  const example = entries.map(({ values }) => values.watts ?? '').find(hasAmbiguousMark);
  if (example === undefined) return false;
  const reading = decisions.inferValue<'thousands' | 'decimal'>(
    {
      id: 'decimalMark',
      topic: 'wiring',
      title: `Watts written like ${quoteText(example)}`,
      options: [
        { value: 'thousands', label: `${parseWatts(example)} W` },
        { value: 'decimal', label: `${parseWatts(example, true)} W` },
      ],
    },
    'thousands',
  );
  return reading === 'decimal';
}

function inferType({ name, defaultType }: DeviceRow, { decisions }: ImportContext): DeviceType {
  const title = shortenText(name, MAX_TITLE_LENGTH);
  return decisions.inferValue(
    { id: `deviceType:${getNameKey(name)}`, topic: 'deviceType', title, options: TYPE_OPTIONS },
    parseDeviceType(name) ?? defaultType,
  );
}

/** Reports each breaker that was not matched, and keeps its text in the device's notes. */
function noteBreakerIssues(
  reader: EntryReader,
  match: BreakerMatch,
  otherMatches: readonly BreakerMatch[],
): void {
  if (match.issue && match.issue.code !== 'slot_missing') {
    reader.addCaveat(match.issue);
    if (!match.breaker && match.issue.code !== 'awaiting_answer')
      reader.addCaveat({ code: 'breaker_left_unknown' });
  }
  if (!match.breaker) {
    for (const meaning of ['panel', 'slot', 'label', 'amps', 'poles', 'breakerType'] as const)
      reader.keepInNotes(meaning);
  }
  for (const { issue } of otherMatches) if (issue) reader.addCaveat(issue);
  if (otherMatches.some(({ breaker }) => !breaker)) reader.keepInNotes('otherBreakers');
}

function getCircuitFields(
  row: DeviceRow,
  { draft }: ImportContext,
): Pick<Device, 'circuitId' | 'additionalCircuitIds'> {
  const circuitName = row.reader.getText('circuitName');
  const circuit = circuitName
    ? draft.ensureNamedCircuit(row.breaker?.id ?? null, circuitName)
    : row.breaker && draft.ensureCircuit(row.breaker);
  const otherIds = row.otherBreakers.map((breaker) => draft.ensureCircuit(breaker).id);
  return {
    circuitId: circuit?.id ?? null,
    additionalCircuitIds: removeDuplicates(otherIds).filter((id) => id !== circuit?.id),
  };
}

function addDevice(row: DeviceRow, context: ImportContext): Device {
  const { reader, roomId, name, loadWatts, isCriticalLoad } = row;
  return createDevice({
    id: context.draft.createId(),
    roomId,
    name,
    type: row.type ?? inferType(row, context),
    loadWatts,
    isCriticalLoad,
    notes: mergeNotes('', reader.notes),
    ...getCircuitFields(row, context),
  });
}

/** Returns the recorded fact that `row` contradicts, in the user's words. */
function findContradiction(recorded: Device, row: DeviceRow, { draft }: ImportContext): string | undefined {
  const circuit = findEffectiveCircuit(draft.recorded, recorded.id);
  const breakers = listFeedingBreakers(draft.recorded, recorded.id);
  const statedBreakers = row.breaker ? [row.breaker, ...row.otherBreakers] : row.otherBreakers;
  const isRecorded = ({ id }: Breaker): boolean => breakers.some((breaker) => breaker.id === id);
  if (!statedBreakers.every(isRecorded)) {
    if (breakers[0]) return `it on ${formatBreakerWithPanel(draft.recorded, breakers[0])}`;
    if (circuit) return `it on the circuit ${quoteText(circuit.name)}`;
  }
  if (row.type && row.type !== recorded.type) return `its type as ${DEVICE_TYPE_NAMES[recorded.type]}`;
  if (recorded.loadWatts !== null && (row.loadWatts ?? recorded.loadWatts) !== recorded.loadWatts) {
    return `its load as ${formatNumber(recorded.loadWatts)} W`;
  }
  return undefined;
}

/** Fills the gaps in `recorded`, and never moves it to another breaker. */
function updateDevice(recorded: Device, row: DeviceRow, context: ImportContext): Device | undefined {
  const { decisions, draft, rowLog } = context;
  const { entry, notes: noteLines } = row.reader;
  const recordedText = findContradiction(recorded, row, context);
  const isUnmapped =
    !findEffectiveCircuit(draft.recorded, recorded.id) &&
    listFeedingBreakers(draft.recorded, recorded.id).length === 0;
  const gainsBreaker = isUnmapped && (row.breaker !== undefined || row.otherBreakers.length > 0);
  const loadWatts = row.loadWatts ?? recorded.loadWatts;
  const isCriticalLoad = recorded.isCriticalLoad || row.isCriticalLoad === true;
  const notes = mergeNotes(recorded.notes, noteLines);
  const hasAdditions =
    gainsBreaker ||
    loadWatts !== recorded.loadWatts ||
    isCriticalLoad !== recorded.isCriticalLoad ||
    notes !== recorded.notes;
  if (!recordedText && !hasAdditions) {
    rowLog.addReport(entry, 'skipped', { code: 'already_recorded' });
    return undefined;
  }
  const identity = decisions.inferValue<'same' | 'another'>(
    {
      id: `device:${recorded.id}`,
      topic: 'wiring',
      title: `${quoteText(row.name)} in ${draft.rooms.get(row.roomId)?.name}`,
      options: [
        {
          value: 'same',
          label: `The recorded device: ${recordedText ? 'keep it as it is' : 'fill in its gaps'}`,
        },
        { value: 'another', label: 'Another device: add it' },
      ],
    },
    'same',
  );
  if (identity === 'another') return addDevice(row, context);
  if (recordedText) {
    rowLog.addReport(entry, 'rejected', { code: 'differs_from_record', recordedText });
    return undefined;
  }
  return {
    ...recorded,
    loadWatts,
    isCriticalLoad,
    notes,
    ...(gainsBreaker && getCircuitFields(row, context)),
  };
}

function getDeviceKey(roomId: string, name: string): string {
  return `${roomId}:${getNameKey(name)}`;
}

function getDeviceName({ values }: Entry): string {
  return joinLines(values.device || values.deviceType || '');
}

export function importDevices(
  entries: readonly Entry[],
  deviceHeading: string,
  context: ImportContext,
): void {
  const { draft, rowLog } = context;
  const deviceEntries = entries.filter(getDeviceName);
  const matches = matchDeviceBreakers(
    [...deviceEntries, ...deviceEntries.flatMap(listOtherBreakerEntries)],
    context,
  );
  const isMarkDecimal = inferDecimalMark(deviceEntries, context);
  const defaultType = parseDeviceType(deviceHeading) ?? 'other';
  const roomResolver = new RoomResolver(context);
  const unmatchedDevices = groupByKey(draft.recorded.devices, ({ roomId, name }) =>
    getDeviceKey(roomId, name),
  );

  for (const entry of entries) {
    const match = matches.get(entry.id);
    if (!match) {
      // A row that only names a floor or a room is a heading for the rows under it.
      const nameCount = (['floor', 'room'] as const).filter(
        (meaning) => entry.values[meaning] && roomResolver.readName(entry, meaning),
      ).length;
      if (nameCount === entry.cells.filter(Boolean).length)
        rowLog.addReport(entry, 'skipped', { code: 'title_row' });
      else rowLog.addReport(entry, 'rejected', { code: 'name_missing' });
      continue;
    }
    const reader = match.reader ?? new EntryReader(entry);
    const otherMatches = listOtherBreakerEntries(entry).flatMap(({ id }) => matches.get(id) ?? []);
    noteBreakerIssues(reader, match, otherMatches);
    const row: DeviceRow = {
      reader,
      roomId: roomResolver.resolveRoom(entry).id,
      name: getDeviceName(entry),
      breaker: match.breaker,
      otherBreakers: otherMatches.flatMap(({ breaker }) => breaker ?? []),
      type: reader.readValue('deviceType', parseDeviceType),
      defaultType,
      loadWatts: reader.readValue('watts', (text) => parseWatts(text, isMarkDecimal)),
      isCriticalLoad: reader.readValue('isCritical', parseBoolean),
    };
    const recorded = unmatchedDevices.get(getDeviceKey(row.roomId, row.name))?.shift();
    const device = recorded ? updateDevice(recorded, row, context) : addDevice(row, context);
    if (!device) continue;
    draft.devices.set(device.id, device);
    reader.logImport(rowLog);
  }
  resolveFeeds(new Map(), context);
}
