import type { JSX } from 'react';

import type { FeedGraph } from '../../domain/feedGraph/feedNode';
import type { EntityRef } from '../../domain/model/document';
import { describeEntity } from '../../formats/text/entityText';
import { joinDetails } from '../../formats/text/quantityText';
import { useFeedGraph } from '../hooks/storeHooks';
import { colors } from '../theme/colors';
import { getVisibleIconColor } from '../theme/contrast';
import { BreakerBadges, formatSpokenBadges, getBreakerBadges } from './BreakerBadges';
import { getEntityIcon } from './icons';
import { ListRow, type ListRowProps } from './ListRow';

/** Returns the row content for `entity`: its icon, name, type, location and breakers. */
export function getEntityRowProps(graph: FeedGraph, entity: EntityRef): ListRowProps {
  const { name, typeName, location } = describeEntity(graph, entity);
  const badges = getBreakerBadges(graph, entity);
  const spokenBadges = entity.type === 'breaker' ? '' : formatSpokenBadges(badges);
  return {
    title: name,
    subtitle: joinDetails(typeName, location),
    icon: getEntityIcon(graph, entity),
    iconColor: badges[0] && entity.type !== 'panel' ? getVisibleIconColor(badges[0].color) : colors.accent,
    accessory: <BreakerBadges badges={badges} />,
    accessibilityLabel: [name, typeName, location, spokenBadges].filter(Boolean).join(', '),
  };
}

export function EntityRow({
  entity,
  ...overrides
}: { readonly entity: EntityRef } & Partial<ListRowProps>): JSX.Element {
  const graph = useFeedGraph();
  return <ListRow {...getEntityRowProps(graph, entity)} {...overrides} />;
}
