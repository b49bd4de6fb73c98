import type { Breaker, Panel } from '../../../domain/model/schemas';
import { getBreakerNumber } from '../../../domain/panelLayout/numbering';
import {
  findPoleCount,
  joinLines,
  parseAmps,
  parseBreakerRole,
  parseBreakerType,
  parsePoleCount,
} from '../cellValues';
import type { RowIssue, RowOutcome } from '../RowLog';
import { quoteText } from '../scheduleText';
import { EntryReader } from './EntryReader';
import type { ImportContext } from './ImportContext';
import type { LocatedEntry } from './locateEntries';
import type { Placement } from './ProjectDraft';

/** What the sheet states about one breaker. An undefined field is not stated. */
export interface BreakerRow {
  /** More than one after rows have been combined. */
  readonly readers: readonly [EntryReader, ...EntryReader[]];
  readonly panel: Panel;
  readonly placement: Placement;
  /** Not yet shortened to the length of a label. */
  readonly description: string;
  readonly amps: number | undefined;
  readonly type: Breaker['type'] | undefined;
  readonly role: Breaker['role'] | undefined;
  readonly poleCount: Breaker['poles'] | undefined;
}

export function readBreakerRow({ entry, panel, placement, isMain }: LocatedEntry): BreakerRow {
  const reader = new EntryReader(entry);
  // A "Type" column mixes protection with poles, shape and use: "GFCI", "2 pole", "Tandem", "Spare".
  const typeText = reader.getText('breakerType');
  const statesShape = findPoleCount(typeText) || /tandem|twin|quad|half|slim/i.test(typeText);
  const typeRole = parseBreakerRole(typeText);
  const type =
    statesShape || typeRole ? parseBreakerType(typeText) : reader.readValue('breakerType', parseBreakerType);
  const poleCount =
    reader.readValue('poles', parsePoleCount) ?? findPoleCount(`${typeText} ${reader.getText('amps')}`);
  return {
    readers: [reader],
    panel,
    placement: placement.slot === null && poleCount ? { ...placement, poles: poleCount } : placement,
    description: joinLines(reader.getText('label')),
    amps: reader.readValue('amps', parseAmps),
    type: isMain ? 'main' : type,
    role: reader.readValue('role', parseBreakerRole) ?? typeRole,
    poleCount,
  };
}

export function getRowNumberText({ panel, placement }: BreakerRow): string {
  return getBreakerNumber(panel, placement) ?? '';
}

/** Returns "breaker 14 ‘Kitchen’ in Main Panel". */
export function formatBreakerReference(panel: Panel, breaker: Placement & Pick<Breaker, 'label'>): string {
  const parts = ['breaker', getBreakerNumber(panel, breaker), breaker.label && quoteText(breaker.label)];
  return `${parts.filter(Boolean).join(' ')} in ${panel.name}`;
}

export function hasSamePlacement(first: Placement, second: Placement): boolean {
  return (
    first.slot === second.slot && first.slotPosition === second.slotPosition && first.poles === second.poles
  );
}

export function reportRow(
  row: BreakerRow,
  outcome: RowOutcome,
  issue: RowIssue,
  { rowLog }: ImportContext,
): undefined {
  for (const { entry } of row.readers) rowLog.addReport(entry, outcome, issue);
}
