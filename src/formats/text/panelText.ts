import { getMainSpecification } from '../../domain/model/mainSpecification';
import type { ProjectIndex } from '../../domain/model/projectIndex';
import type { Breaker, Panel } from '../../domain/model/schemas';
import { getBreakerNumber } from '../../domain/panelLayout/numbering';
import { formatBreakerWithPanel } from './breakerText';
import { capitalizeText, formatAmps, formatCount, joinDetails } from './quantityText';

/** Returns "Slot 5", "Slot 7a" or "Slots 1/3", or "Unplaced" without a slot. */
export function formatSlotName(panel: Panel, spec: Pick<Breaker, 'slot' | 'slotPosition' | 'poles'>): string {
  const breakerNumber = getBreakerNumber(panel, spec);
  return breakerNumber === null ? 'Unplaced' : `${spec.poles === 2 ? 'Slots' : 'Slot'} ${breakerNumber}`;
}

/** Returns "200 A · 30 slots · Garage", with the unrecorded parts omitted. */
export function formatPanelSummary(index: ProjectIndex, panel: Panel, unitsLabel: string): string {
  const { mainAmps } = getMainSpecification(index, panel);
  return joinDetails(
    mainAmps !== null && formatAmps(mainAmps, unitsLabel),
    formatCount(panel.slotCount, 'slot'),
    index.roomsById.get(panel.location ?? '')?.name,
  );
}

/** Returns "Breaker 30/32, Main Panel" or "Lugs of Outdoor main", or null when neither field is set. */
export function formatPanelFeed(index: ProjectIndex, panel: Panel): string | null {
  const feeder = index.breakersById.get(panel.fedFromBreakerId ?? '');
  if (feeder) return capitalizeText(formatBreakerWithPanel(index, feeder));
  const sourcePanel = index.panelsById.get(panel.fedFromPanelId ?? '');
  return sourcePanel ? `Lugs of ${sourcePanel.name}` : null;
}

/** Returns the warning for a breaker that is rated above the panel's bus, or undefined when it is not. */
export function describeBusOverrating(
  amps: number | null,
  busAmps: number | null,
  unitsLabel: string,
): string | undefined {
  const isOverrated = amps !== null && busAmps !== null && amps > busAmps;
  return isOverrated
    ? `${formatAmps(amps, unitsLabel)} is more than the panel’s bus rating of ${formatAmps(busAmps, unitsLabel)}`
    : undefined;
}
