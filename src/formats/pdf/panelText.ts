import { getBreakerLabel, listBranchDevices, listServedRoomNames } from '../../domain/feedGraph/breakerLabel';
import type { FeedGraph } from '../../domain/feedGraph/feedNode';
import { listFedPanels, listFeedingBreakers } from '../../domain/feedGraph/queries';
import { getMainSpecification } from '../../domain/model/mainSpecification';
import { listSharedNeutralPartners } from '../../domain/model/projectIndex';
import type { Breaker, Circuit, Panel } from '../../domain/model/schemas';
import { BREAKER_TYPE_NAMES, formatBreakerBadge, formatBreakerWithPanel } from '../text/breakerText';
import { capitalizeText, formatAmps, formatNameList, joinDetails } from '../text/quantityText';

export const NOT_RECORDED = 'Not recorded';
export const PANEL_KIND_NAMES: Record<Panel['kind'], string> = { main: 'Main panel', sub: 'Sub-panel' };

export interface BreakerSummary {
  readonly label: string;
  /** The breaker's type, and what to know before switching it. */
  readonly remarks: string;
  /** `remarks`, followed by the rooms served. */
  readonly detail: string;
}

/** Returns "Shares a neutral with 12", or an empty string. */
export function formatSharedNeutral(graph: FeedGraph, circuits: readonly Circuit[]): string {
  const partnerNames = circuits
    .flatMap((circuit) => listSharedNeutralPartners(graph, circuit))
    .filter((partner) => !circuits.includes(partner))
    .map((partner) => {
      const breaker = graph.breakersById.get(partner.breakerId ?? '');
      return breaker?.slot ? formatBreakerBadge(graph, breaker) : partner.name;
    });
  return partnerNames.length > 0 ? `Shares a neutral with ${formatNameList(partnerNames)}` : '';
}

export function summarizeBreaker(graph: FeedGraph, breaker: Breaker): BreakerSummary {
  const label = getBreakerLabel(graph, breaker) || 'No label';
  const isMain = breaker.type === 'main';
  const fedPanelNames = listFedPanels(graph, breaker.id).map((panel) => panel.name);
  const remarks = joinDetails(
    ...[
      breaker.type !== 'standard' && BREAKER_TYPE_NAMES[breaker.type],
      breaker.role === 'spare' && 'Spare',
      breaker.role === 'backfeed' && 'Solar, battery or generator supply',
      fedPanelNames.length > 0 && `Feeds panel: ${formatNameList(fedPanelNames)}`,
      !isMain &&
        listBranchDevices(graph, breaker.id).some((device) => device.isCriticalLoad) &&
        'Must stay on',
      formatSharedNeutral(graph, graph.circuitsByBreakerId.get(breaker.id) ?? []),
    ].filter((remark) => remark !== label),
  );
  const rooms = isMain ? '' : listServedRoomNames(graph, breaker.id).join(', ');
  return { label, remarks, detail: joinDetails(remarks, rooms !== label && rooms) };
}

/** Returns the mains that are drawn above the grid, including one that only the panel's fields record. */
export function listSlotlessMains(graph: FeedGraph, panel: Panel): { label: string; amps: number | null }[] {
  const mains = (graph.breakersByPanelId.get(panel.id) ?? []).filter((breaker) => breaker.type === 'main');
  if (mains.length === 0) {
    return (panel.hasMainBreaker ?? panel.mainAmps !== null) ? [{ label: 'MAIN', amps: panel.mainAmps }] : [];
  }
  return mains
    .filter((breaker) => breaker.slot === null)
    .map(({ label, amps }) => ({
      label: joinDetails('MAIN', label.toUpperCase() !== 'MAIN' && label),
      amps: amps ?? panel.mainAmps,
    }));
}

export function formatMainRating(graph: FeedGraph, panel: Panel, unitsLabel: string): string {
  const { hasMainBreaker, mainAmps } = getMainSpecification(graph, panel);
  if (hasMainBreaker === false) return 'No main breaker';
  return mainAmps === null ? NOT_RECORDED : formatAmps(mainAmps, unitsLabel);
}

export function formatPanelFeed(graph: FeedGraph, panel: Panel): string {
  const lugPanel = graph.panelsById.get(panel.fedFromPanelId ?? '');
  const sources = [
    ...listFeedingBreakers(graph, panel.id).map((breaker) =>
      capitalizeText(formatBreakerWithPanel(graph, breaker)),
    ),
    ...(lugPanel ? [`${lugPanel.name}, feed-through lugs`] : []),
  ];
  return sources.join('; ') || (panel.kind === 'main' ? 'Utility service' : NOT_RECORDED);
}
