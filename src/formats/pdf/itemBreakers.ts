import type { FeedGraph } from '../../domain/feedGraph/feedNode';
import { getShutoffList, type ShutoffReason } from '../../domain/feedGraph/shutoffList';
import { getWiredItemRef } from '../../domain/model/projectIndex';
import { isDevice, type Room, type WiredItem } from '../../domain/model/schemas';
import { formatBreakerBadge } from '../text/breakerText';
import { formatDate } from '../text/dateText';
import { joinDetails } from '../text/quantityText';

export interface ItemBreaker {
  /** "14", "G1", or "?" when the breaker is unknown. */
  readonly badge: string;
  /** The panel's name, or "Breaker unknown". */
  readonly location: string;
  /** Why a breaker that does not feed the item is listed, and whether it was tested. */
  readonly status: string;
  readonly isVerified: boolean;
}

const REASON_NAMES: Partial<Record<ShutoffReason, string>> = {
  same_box: 'Same box',
  connected_wiring: 'Joined wiring',
  shared_neutral: 'Shared neutral',
};

/** Returns the item's whole shutoff list, so that paper never names fewer breakers than the app. */
export function listItemBreakers(graph: FeedGraph, item: WiredItem): ItemBreaker[] {
  return getShutoffList(graph, getWiredItemRef(item)).map((entry) => {
    const reasonName = entry.kind === 'panel_main' ? undefined : REASON_NAMES[entry.reason];
    if (entry.kind !== 'breaker') {
      return { badge: '?', location: 'Breaker unknown', status: reasonName ?? '', isVerified: false };
    }
    const { breaker, isVerified } = entry;
    const verifiedAt = isVerified && isDevice(item) && item.circuitVerifiedAt;
    return {
      badge: formatBreakerBadge(graph, breaker),
      location: joinDetails(
        graph.panelsById.get(breaker.panelId)?.name,
        breaker.slot === null && breaker.label,
      ),
      status: joinDetails(reasonName, verifiedAt ? `Tested ${formatDate(verifiedAt)}` : 'Not tested'),
      isVerified,
    };
  });
}

/** Returns "Kitchen · Main floor". */
export function formatRoomTitle(graph: FeedGraph, room: Room): string {
  return joinDetails(room.name, graph.floorsById.get(room.floorId)?.name);
}
