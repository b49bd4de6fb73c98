import { appendToGroup, groupByKey } from '../../../domain/collections';
import { MAX_PANEL_COUNT } from '../limits';
import { getNameKey, getUniqueNamesByPanelId } from '../panelNames';
import { quoteText } from '../scheduleText';
import type { ImportContext } from './ImportContext';
import { addPanel, confirmRecordedNumbering, type PanelResolution } from './panelNumbering';
import type { SlotAddress } from './slotAddresses';

const NEW_PANEL = 'new';
const FIRST_PANEL = 'first';
const NO_PANEL = 'exclude';

/** True when the panel's name is only a few letters before the breaker number, as in "W1". */
function hasShortPrefix({ entry, panelName }: SlotAddress): boolean {
  return !entry.values.panel && /^\S{1,3}$/.test(panelName);
}

/** A prefix goes first, because a breaker's badge starts with the initial of its panel. */
function getProposedName(address: SlotAddress): string {
  return hasShortPrefix(address) ? `${address.panelName.toUpperCase()} panel` : address.panelName;
}

/** Puts the likely main panel first. */
function getSortRank({ panelName }: SlotAddress): number {
  if (panelName === '') return 0;
  return /\bmain\b/i.test(panelName) ? 1 : 2;
}

/** Returns a recorded panel's ID, `NEW_PANEL`, or `FIRST_PANEL`. */
function chooseTarget(
  address: SlotAddress,
  firstAddress: SlotAddress,
  context: ImportContext,
): string | undefined {
  const { entry, panelName } = address;
  const isFirst = address === firstAddress;
  const recordedNames = [...getUniqueNamesByPanelId(context.draft.recorded.panels)];
  if (isFirst && recordedNames.length === 0) return NEW_PANEL;
  const nameKeys = [panelName, getProposedName(address)].map(getNameKey);
  const matchingId = recordedNames.find(([, name]) => nameKeys.includes(getNameKey(name)))?.[0];
  // A longer word before a number, as in "maybe 4", need not name a panel.
  const isSurelyPanel = Boolean(entry.values.panel) || hasShortPrefix(address);
  const firstName = firstAddress.panelName ? quoteText(firstAddress.panelName) : 'the plain numbers';
  return context.decisions.inferOrAsk(
    {
      id: `panel:${getNameKey(panelName)}`,
      topic: 'wiring',
      title: panelName ? `Which panel is ${quoteText(panelName)}?` : 'Which panel does this sheet describe?',
      options: [
        ...recordedNames.map(([id, name]) => ({ value: id, label: name })),
        { value: NEW_PANEL, label: isFirst ? 'A new panel' : 'A separate, new panel' },
        ...(isFirst ? [] : [{ value: FIRST_PANEL, label: `The same panel as ${firstName}` }]),
        { value: NO_PANEL, label: 'Not sure: leave these breakers out' },
      ],
    },
    recordedNames.length === 0 && isSurelyPanel ? NEW_PANEL : matchingId,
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
  // The first address of each name stands for it.
  const leadAddresses = [...addressesByNameKey.values()]
    .flatMap((group) => group.slice(0, 1))
    .sort((first, second) => getSortRank(first) - getSortRank(second));
  const resolutions = new Map<string, PanelResolution>();
  const leadsByTarget = new Map<string, [SlotAddress, ...SlotAddress[]]>();
  let firstTarget: string | undefined;
  for (const [panelIndex, address] of leadAddresses.entries()) {
    const nameKey = getNameKey(address.panelName);
    if (panelIndex >= MAX_PANEL_COUNT) {
      resolutions.set(nameKey, { issue: { code: 'too_many_panels' } });
      continue;
    }
    const choice = chooseTarget(address, leadAddresses[0] ?? address, context);
    const ownTarget = choice === NEW_PANEL ? `${NEW_PANEL}:${nameKey}` : choice;
    const target = choice === FIRST_PANEL ? firstTarget : ownTarget;
    if (panelIndex === 0) firstTarget = target;
    if (target && target !== NO_PANEL) appendToGroup(leadsByTarget, target, address);
    else resolutions.set(nameKey, { issue: { code: target ? 'excluded_by_answer' : 'awaiting_answer' } });
  }
  for (const [target, leads] of leadsByTarget) {
    const nameKeys = leads.map(({ panelName }) => getNameKey(panelName));
    const panelAddresses = nameKeys.flatMap((nameKey) => addressesByNameKey.get(nameKey) ?? []);
    const recordedPanel = context.draft.recorded.panelsById.get(target);
    const resolution = recordedPanel
      ? confirmRecordedNumbering(recordedPanel, panelAddresses, context)
      : { panel: addPanel(getProposedName(leads[0]), panelAddresses, context) };
    for (const nameKey of nameKeys) resolutions.set(nameKey, resolution);
  }
  return resolutions;
}
