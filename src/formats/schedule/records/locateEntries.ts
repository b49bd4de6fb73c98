import { memoizeByIdentity } from '../../../domain/collections';
import type { Panel, SlotPosition } from '../../../domain/model/schemas';
import { getPanelLayout, type PanelSide } from '../../../domain/panelLayout/layout';
import { getStoredSlot } from '../../../domain/panelLayout/numbering';
import { getNameKey } from '../panelNames';
import type { RowIssue } from '../RowLog';
import type { PoleNotation, PoleNotations } from '../slotNotation';
import type { Entry } from '../table/readEntries';
import type { ImportContext } from './ImportContext';
import type { Placement } from './ProjectDraft';
import { resolvePanels } from './resolvePanels';
import { readSlotAddresses } from './slotAddresses';

export interface LocatedEntry {
  readonly entry: Entry;
  readonly panel: Panel;
  readonly placement: Placement;
  readonly isMain: boolean;
}

export type EntryLocation = LocatedEntry | { readonly entry: Entry; readonly issue: RowIssue };

/** Keyed by the suffixes of the poles, in slot order. */
const POSITIONS_BY_SUFFIXES: Partial<Record<string, SlotPosition>> = {
  none: 'full',
  upper: 'upper',
  lower: 'lower',
  'none,none': 'full',
  'lower,upper': 'inner',
  'upper,lower': 'outer',
};

const getSlotCells = memoizeByIdentity((panel: Panel) => getPanelLayout(panel, []).slotCells);

function findStoredSlot(panel: Panel, { number }: PoleNotation, side: PanelSide | null): number | undefined {
  if (!side) return number <= panel.slotCount ? getStoredSlot(panel, number) : undefined;
  return getSlotCells(panel).find((cell) => cell.side === side && cell.rowIndex === number - 1)?.slot;
}

function resolvePlacement(
  panel: Panel,
  poles: PoleNotations,
  side: PanelSide | null,
  text: string,
): Placement | RowIssue {
  const slots = poles.flatMap((pole) => findStoredSlot(panel, pole, side) ?? []);
  if (slots.length < poles.length) return { code: 'slot_out_of_range', slotCount: panel.slotCount };
  const slot = Math.min(...slots);
  const [first, second] = poles;
  if (second && Math.max(...slots) !== slot + 2) {
    const spansColumns = panel.numberingScheme === 'column_sequential' && second.number === first.number + 1;
    return { code: spansColumns ? 'slots_span_columns' : 'slots_not_adjacent', text };
  }
  const slotPosition = POSITIONS_BY_SUFFIXES[poles.map(({ suffix }) => suffix ?? 'none').join()];
  return slotPosition ? { slot, slotPosition, poles: poles.length } : { code: 'slot_unreadable', text };
}

/** Returns the panel and stored slot of each entry, in the same order. Adds the panels that are new. */
export function locateEntries(entries: readonly Entry[], context: ImportContext): EntryLocation[] {
  const addresses = readSlotAddresses(entries, context.decisions);
  const resolutions = resolvePanels(addresses, context);
  return addresses.map(({ entry, panelName, position }): EntryLocation => {
    if (position.kind === 'invalid') return { entry, issue: position.issue };
    const resolution = resolutions.get(getNameKey(panelName));
    if (position.kind === 'unknown' || !resolution) return { entry, issue: { code: 'slot_missing' } };
    if ('issue' in resolution) return { entry, issue: resolution.issue };
    const { panel } = resolution;
    if (position.kind !== 'slots') {
      const isMain = position.kind === 'main';
      return { entry, panel, isMain, placement: { slot: null, slotPosition: 'full', poles: isMain ? 2 : 1 } };
    }
    const placement = resolvePlacement(panel, position.poles, position.side, entry.values.slot ?? '');
    return 'code' in placement ? { entry, issue: placement } : { entry, panel, placement, isMain: false };
  });
}
