import { appendToGroup, groupByKey } from '../../../domain/collections';
import { MAX_SLOT_COUNT, MIN_SLOT_COUNT } from '../../../domain/model/limits';
import { getNumberedName } from '../../../domain/model/recordDefaults';
import { createPanel } from '../../../domain/model/recordFactories';
import { slotCountSchema, type Panel } from '../../../domain/model/schemas';
import { MAX_PANEL_COUNT } from '../limits';
import { getNameKey, getUniqueNamesByPanelId } from '../panelNames';
import type { RowIssue } from '../RowLog';
import { quoteText } from '../scheduleText';
import type { ImportContext } from './ImportContext';
import type { SlotAddress } from './slotAddresses';

type NumberingScheme = Panel['numberingScheme'];
export type PanelResolution = { panel: Panel } | { issue: RowIssue };

const NEW_PANEL = 'new';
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
  for (const { entry, position } of addresses) {
    if (position.kind !== 'slots' || position.side) continue;
    const [first, second] = position.poles;
    if (second?.number === first.number + 1) sequentialBalance += 1;
    else if (second?.number === first.number + 2) sequentialBalance -= 1;
    else if (entry.sideIndex === 0 && first.number % 2 === 0) sequentialBalance += 1;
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

/** A bare prefix goes first, because a breaker's badge starts with the initial of its panel. */
function getNewPanelName(sheetName: string, { draft }: ImportContext): string {
  const isBarePrefix = /^\S{1,3}$/.test(sheetName);
  const name = isBarePrefix ? `${sheetName.toUpperCase()} panel` : sheetName || 'Main Panel';
  const panels = [...draft.panels.values()];
  const isTaken = panels.some((panel) => getNameKey(panel.name) === getNameKey(name));
  return isTaken ? getNumberedName(sheetName ? name : 'Panel', panels) : name;
}

function addPanel(sheetName: string, addresses: readonly SlotAddress[], context: ImportContext): Panel {
  const { decisions, draft } = context;
  const name = getNewPanelName(sheetName, context);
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
function confirmRecordedNumbering(
  panel: Panel,
  addresses: readonly SlotAddress[],
  { decisions }: ImportContext,
): PanelResolution {
  const isConsistent = (findImpliedScheme(addresses) ?? panel.numberingScheme) === panel.numberingScheme;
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

/** Returns a recorded panel's ID, `NEW_PANEL`, or "first" for the first panel in the sheet. */
function chooseTarget(sheetName: string, isFirst: boolean, context: ImportContext): string | undefined {
  const recordedNames = [...getUniqueNamesByPanelId(context.draft.recorded.panels)];
  if (isFirst && recordedNames.length === 0) return NEW_PANEL;
  const nameKey = getNameKey(sheetName);
  const matchingId = recordedNames.find(([, name]) => getNameKey(name) === nameKey)?.[0];
  return context.decisions.inferOrAsk(
    {
      id: `panel:${nameKey}`,
      topic: 'wiring',
      title: sheetName ? `Which panel is ${quoteText(sheetName)}?` : 'Which panel does this sheet describe?',
      options: [
        ...recordedNames.map(([id, name]) => ({ value: id, label: name })),
        { value: NEW_PANEL, label: isFirst ? 'A new panel' : 'A separate, new panel' },
        ...(isFirst ? [] : [{ value: 'first', label: 'The same panel as the first rows' }]),
      ],
    },
    recordedNames.length === 0 ? NEW_PANEL : matchingId,
    true,
  );
}

/** Matches or adds a panel for each panel name in `addresses`. The result is keyed by `getNameKey`. */
export function resolvePanels(
  addresses: readonly SlotAddress[],
  context: ImportContext,
): Map<string, PanelResolution> {
  const addressesByNameKey = groupByKey(addresses, ({ panelName, position }) =>
    position.kind === 'unknown' || position.kind === 'invalid' ? null : getNameKey(panelName),
  );
  const resolutions = new Map<string, PanelResolution>();
  const nameKeysByTarget = new Map<string, string[]>();
  let firstTarget: string | undefined;
  for (const [panelIndex, [nameKey, [address]]] of [...addressesByNameKey].entries()) {
    if (panelIndex >= MAX_PANEL_COUNT) {
      resolutions.set(nameKey, { issue: { code: 'too_many_panels' } });
      continue;
    }
    const choice = chooseTarget(address?.panelName ?? '', panelIndex === 0, context);
    const ownTarget = choice === NEW_PANEL ? `${NEW_PANEL}:${nameKey}` : choice;
    const target = choice === 'first' ? firstTarget : ownTarget;
    if (panelIndex === 0) firstTarget = target;
    if (target) appendToGroup(nameKeysByTarget, target, nameKey);
    else resolutions.set(nameKey, { issue: { code: 'awaiting_answer' } });
  }
  for (const [target, nameKeys] of nameKeysByTarget) {
    const panelAddresses = nameKeys.flatMap((nameKey) => addressesByNameKey.get(nameKey) ?? []);
    const recordedPanel = context.draft.recorded.panelsById.get(target);
    const resolution = recordedPanel
      ? confirmRecordedNumbering(recordedPanel, panelAddresses, context)
      : { panel: addPanel(panelAddresses[0]?.panelName ?? '', panelAddresses, context) };
    for (const nameKey of nameKeys) resolutions.set(nameKey, resolution);
  }
  return resolutions;
}
