import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FeedGraph, Supply } from '../../domain/feedGraph/feedNode';
import { listSupplies } from '../../domain/feedGraph/queries';
import type { EntityRef } from '../../domain/model/document';
import { formatBreakerBadge, formatBreakerWithPanel } from '../../formats/text/breakerText';
import { colors } from '../theme/colors';
import { getReadableTextColor } from '../theme/contrast';
import { radius, spacing } from '../theme/metrics';
import { fonts } from '../theme/typography';
import { AppText } from './AppText';

const MAX_VISIBLE_BADGE_COUNT = 2;

export interface BreakerBadge {
  readonly text: string;
  /** The circuit's color, when there is a circuit. */
  readonly color: string | undefined;
  readonly isKnown: boolean;
  readonly spokenText: string;
}

function createBadge(graph: FeedGraph, { circuitId, breakerId }: Supply): BreakerBadge {
  const breaker = graph.breakersById.get(breakerId ?? '');
  const circuit =
    graph.circuitsById.get(circuitId ?? '') ?? graph.circuitsByBreakerId.get(breakerId ?? '')?.[0];
  if (!breaker) return { text: '?', color: circuit?.color, isKnown: false, spokenText: 'breaker unknown' };
  return {
    text: formatBreakerBadge(graph, breaker),
    color: circuit?.color,
    isKnown: true,
    spokenText: formatBreakerWithPanel(graph, breaker),
  };
}

function listBadgeSupplies(graph: FeedGraph, { type, id }: EntityRef): Supply[] {
  if (type === 'breaker') return [{ circuitId: null, breakerId: id }];
  const supplies = listSupplies(graph, id);
  const lacksOwnSupply = type !== 'panel' && graph.nodesByItemId.get(id)?.[0].supplies.length === 0;
  return lacksOwnSupply ? [{ circuitId: null, breakerId: null }, ...supplies] : supplies;
}

/** Returns a badge for each breaker of `entity`, its own first. A floor, room or connection has none. */
export function getBreakerBadges(graph: FeedGraph, entity: EntityRef): BreakerBadge[] {
  const badges = listBadgeSupplies(graph, entity).map((supply) => createBadge(graph, supply));
  return badges.filter(
    (badge, badgeIndex) => badges.findIndex(({ text }) => text === badge.text) === badgeIndex,
  );
}

export function formatSpokenBadges(badges: readonly BreakerBadge[]): string {
  return badges.map((badge) => badge.spokenText).join(' and ');
}

export function BreakerBadges({ badges }: { readonly badges: readonly BreakerBadge[] }): JSX.Element | null {
  if (badges.length === 0) return null;
  const hiddenCount = badges.length - MAX_VISIBLE_BADGE_COUNT;
  return (
    <View style={styles.badges}>
      {badges.slice(0, MAX_VISIBLE_BADGE_COUNT).map(({ text, color = colors.textSecondary, isKnown }) => (
        <View
          key={text}
          style={[
            styles.badge,
            { borderColor: color },
            isKnown ? { backgroundColor: color } : styles.unknown,
          ]}
        >
          <AppText
            variant="captionStrong"
            style={[styles.text, { color: isKnown ? getReadableTextColor(color) : colors.textSecondary }]}
          >
            {text}
          </AppText>
        </View>
      ))}
      {hiddenCount > 0 && <AppText variant="captionStrong">+{hiddenCount}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  badge: {
    minWidth: 26,
    paddingHorizontal: spacing.xs,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radius.badge,
  },
  unknown: { borderStyle: 'dashed' },
  text: { fontFamily: fonts.bold, textAlign: 'center' },
});
