import { MAX_SLOT_COUNT, MIN_SLOT_COUNT } from '../../../domain/model/limits';
import { getUniqueName } from '../../../domain/model/recordDefaults';
import { createPanel } from '../../../domain/model/recordFactories';
import { slotCountSchema, type Panel } from '../../../domain/model/schemas';
import type { RowIssue } from '../RowLog';
import type { ImportContext } from './ImportContext';
import type { SlotAddress } from './slotAddresses';

type NumberingScheme = Panel['numberingScheme'];
export type PanelResolution = { panel: Panel } | { issue: RowIssue };

const SCHEME_OPTIONS = [
  { value: 'odd_even', label: 'Odd and even', detail: '1, 3, 5 down one side and 2, 4, 6 down the other' },
  { value: 'column_sequential', label: 'Down each column', detail: '1, 2, 3 down one side, then the other' },
] as const;

function findStatedValue(addresses: readonly SlotAddress[], meaning: 'numbering' | 'slotCount'): string {
  return addresses.find(({ entry }) => entry.values[meaning])?.entry.values[meaning] ?? '';
}

/** Returns the scheme that the sheet states, or that its two-pole numbers or its two sides imply. */
function findImpliedScheme(addresses: readonly SlotAddress[]): NumberingScheme | undefined {
  const statedText = findStatedValue(addresses, 'numbering');
  if (/column|sequential/i.test(statedText)) return 'column_sequential';
  if (/odd/i.test(statedText)) return 'odd_even';
  let sequentialBalance = 0;
  const paritiesBySide = new Map<number, number>();
  for (const { entry, position } of addresses) {
    if (position.kind !== 'slots' || position.side) continue;
    const [first, second] = position.poles;
    if (second?.number === first.number + 1) sequentialBalance += 1;
    else if (second?.number === first.number + 2) sequentialBalance -= 1;
    if (entry.sideIndex === null) continue;
    const parity = first.number % 2;
    if (paritiesBySide.get(entry.sideIndex) === 1 - parity) sequentialBalance += 1;
    paritiesBySide.set(entry.sideIndex, parity);
  }
  if (sequentialBalance === 0) return undefined;
  return sequentialBalance > 0 ? 'column_sequential' : 'odd_even';
}

/** Ignores a number that no panel can hold. */
function getRequiredSlotCount(addresses: readonly SlotAddress[]): number {
  let slotCount = MIN_SLOT_COUNT;
  for (const { position } of addresses) {
    if (position.kind !== 'slots') continue;
    const { number } = position.poles[1] ?? position.poles[0];
    const lastSlot = position.side ? number * 2 : number + (number % 2);
    if (lastSlot <= MAX_SLOT_COUNT) slotCount = Math.max(slotCount, lastSlot);
  }
  return slotCount;
}

/** The count is asked for when the position of a numbered breaker depends on it. */
function resolveSlotCount(
  name: string,
  addresses: readonly SlotAddress[],
  affectsPositions: boolean,
  { decisions, settings }: ImportContext,
): number {
  const requiredCount = getRequiredSlotCount(addresses);
  const statedCount = slotCountSchema
    .min(requiredCount)
    .safeParse(Number(findStatedValue(addresses, 'slotCount'))).data;
  const defaultCount = statedCount ?? Math.max(requiredCount, settings.defaultSlotCount);
  const isCertain = statedCount !== undefined || !affectsPositions;
  const options = Array.from({ length: (MAX_SLOT_COUNT - requiredCount) / 2 + 1 }, (_, index) => {
    const value = String(requiredCount + index * 2);
    return { value, label: value };
  });
  const answer = decisions.inferOrAsk(
    {
      id: `slotCount:${name}`,
      topic: 'wiring',
      title: `How many slots does ${name} have?`,
      detail: 'Count both sides, empty slots included.',
      options,
    },
    isCertain ? String(defaultCount) : undefined,
    isCertain,
  );
  return answer ? Number(answer) : defaultCount;
}

/** Adds a panel with the numbering, orientation and size that the user confirms. */
export function addPanel(
  proposedName: string,
  addresses: readonly SlotAddress[],
  context: ImportContext,
): Panel {
  const { decisions, draft } = context;
  const name = getUniqueName(proposedName || (draft.panels.size === 0 ? 'Main Panel' : 'New panel'), [
    ...draft.panels.values(),
  ]);
  const impliedScheme = findImpliedScheme(addresses) ?? 'odd_even';
  const numberingScheme =
    decisions.askQuestion(
      {
        id: `numbering:${name}`,
        topic: 'wiring',
        title: `How is ${name} numbered?`,
        options: SCHEME_OPTIONS,
      },
      impliedScheme,
    ) ?? impliedScheme;
  const firstSlotPosition = decisions.inferValue<'top' | 'bottom'>(
    {
      id: `orientation:${name}`,
      topic: 'wiring',
      title: `Where is slot 1 in ${name}?`,
      options: [
        { value: 'top', label: 'Top left' },
        { value: 'bottom', label: 'Bottom right', detail: 'The panel is mounted upside down' },
      ],
    },
    /upside|inverted/i.test(findStatedValue(addresses, 'numbering')) ? 'bottom' : 'top',
  );
  const isInverted = firstSlotPosition === 'bottom';
  const slotCount = resolveSlotCount(name, addresses, isInverted || numberingScheme !== 'odd_even', context);
  const panel = createPanel({
    id: draft.createId(),
    projectId: draft.projectId,
    name,
    kind: 'sub',
    slotCount,
    numberingScheme,
    isInverted,
  });
  draft.panels.set(panel.id, panel);
  return panel;
}

/** A recorded panel is never renumbered. A sheet that implies another numbering needs confirmation. */
export function confirmRecordedNumbering(
  panel: Panel,
  addresses: readonly SlotAddress[],
  { decisions }: ImportContext,
): PanelResolution {
  const statedCount = Number(findStatedValue(addresses, 'slotCount')) || panel.slotCount;
  const isConsistent =
    (findImpliedScheme(addresses) ?? panel.numberingScheme) === panel.numberingScheme &&
    (panel.numberingScheme === 'odd_even' || statedCount === panel.slotCount);
  const scheme = SCHEME_OPTIONS[panel.numberingScheme === 'odd_even' ? 0 : 1];
  const answer = decisions.inferOrAsk(
    {
      id: `recordedNumbering:${panel.id}`,
      topic: 'wiring',
      title: `Does the sheet number ${panel.name} as this project does?`,
      detail: `The project has ${scheme.detail}.${isConsistent ? '' : ' The sheet seems to differ.'}`,
      options: [
        { value: 'same', label: 'Yes, the numbers are the same' },
        { value: 'exclude', label: 'No, leave these breakers out' },
      ],
    },
    isConsistent ? 'same' : undefined,
    isConsistent,
  );
  return answer === 'same'
    ? { panel }
    : { issue: { code: answer ? 'excluded_by_answer' : 'awaiting_answer' } };
}
