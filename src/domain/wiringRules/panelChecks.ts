import { groupByKey } from '../collections';
import { deriveBreakerLabel } from '../feedGraph/breakerLabel';
import type { FeedGraph } from '../feedGraph/feedNode';
import { listFeedingBreakers } from '../feedGraph/queries';
import { getMainSpecification } from '../model/mainSpecification';
import type { Breaker, Panel } from '../model/schemas';
import type { Finding } from './finding';

const GENERIC_LABEL_PATTERN = /^(lights?|plugs?|misc\.?|miscellaneous)$/;

/** Returns null when the rating is not recorded, and Infinity for the utility's supply. */
function getFeederAmps(graph: FeedGraph, panel: Panel): number | null {
  const [feeder] = listFeedingBreakers(graph, panel.id);
  if (feeder) return feeder.amps;
  const sourcePanel = graph.panelsById.get(panel.fedFromPanelId ?? '');
  if (sourcePanel) return getMainSpecification(graph, sourcePanel).mainAmps;
  return panel.kind === 'main' ? Infinity : null;
}

export function checkPanelProtection(graph: FeedGraph, panel: Panel): Finding[] {
  const { busAmps } = panel;
  const feederAmps = getFeederAmps(graph, panel);
  const main = getMainSpecification(graph, panel);
  const mainAmps = main.hasMainBreaker === false ? Infinity : main.mainAmps;
  if (busAmps === null || feederAmps === null || mainAmps === null) return [];
  const protectionAmps = Math.min(feederAmps, mainAmps);
  if (protectionAmps === Infinity || protectionAmps <= busAmps) return [];
  const breakerIds = listFeedingBreakers(graph, panel.id).map(({ id }) => id);
  return [
    {
      code: 'panel_not_protected',
      protectionAmps,
      busAmps,
      item: { type: 'panel', id: panel.id },
      breakerIds,
    },
  ];
}

function normalizeLabel(breaker: Breaker): string {
  return breaker.label.trim().toLowerCase();
}

export function checkDirectory(graph: FeedGraph, panel: Panel): Finding[] {
  const breakers = (graph.breakersByPanelId.get(panel.id) ?? []).filter(
    ({ role, type }) => role !== 'spare' && type !== 'main',
  );
  const breakersByLabel = groupByKey(breakers, normalizeLabel);

  function findReason(breaker: Breaker): 'blank' | 'generic' | 'duplicate' | undefined {
    const label = normalizeLabel(breaker);
    if (label === '') return deriveBreakerLabel(graph, breaker) === '' ? 'blank' : undefined;
    if (GENERIC_LABEL_PATTERN.test(label)) return 'generic';
    return breakersByLabel.get(label)?.length === 1 ? undefined : 'duplicate';
  }

  return breakers.flatMap((breaker): Finding[] => {
    const reason = findReason(breaker);
    return reason
      ? [
          {
            code: 'unclear_label',
            reason,
            item: { type: 'breaker', id: breaker.id },
            breakerIds: [breaker.id],
          },
        ]
      : [];
  });
}
