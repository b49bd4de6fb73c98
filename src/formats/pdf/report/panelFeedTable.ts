import { appendToGroup, collectReachable, isDefined, removeDuplicates } from '../../../domain/collections';
import type { FeedGraph } from '../../../domain/feedGraph/feedNode';
import { listFeedingBreakers } from '../../../domain/feedGraph/queries';
import type { Panel } from '../../../domain/model/schemas';
import { getPanelPrefix } from '../../text/breakerText';
import { joinDetails } from '../../text/quantityText';
import type { Block } from '../base/pagination';
import { createTable, type TableRow } from '../base/table';
import { styleText } from '../base/textBlocks';
import { formatMainRating, formatPanelFeed, PANEL_KIND_NAMES } from '../panelText';

const COLUMNS = [
  { title: 'Panel', weight: 6 },
  { title: 'Main rating', weight: 3 },
  { title: 'Gets power from', weight: 6 },
  { title: 'Feeds', weight: 4 },
];

function listSourcePanelIds(graph: FeedGraph, panel: Panel): string[] {
  const breakerPanelIds = listFeedingBreakers(graph, panel.id).map((breaker) => breaker.panelId);
  return removeDuplicates([...breakerPanelIds, panel.fedFromPanelId].filter(isDefined));
}

/** Lists each panel after the panel that feeds it. */
export function createPanelFeedTable(graph: FeedGraph, unitsLabel: string, width: number): Block[] {
  const fedPanelsById = new Map<string, Panel[]>();
  for (const panel of graph.panels) {
    for (const sourceId of listSourcePanelIds(graph, panel)) appendToGroup(fedPanelsById, sourceId, panel);
  }
  const getFedPanels = (panel: Panel): Panel[] => fedPanelsById.get(panel.id) ?? [];
  const rootPanels = graph.panels.filter((panel) => listSourcePanelIds(graph, panel).length === 0);
  // Panels in a loop are not reachable from a root.
  const sortedPanels = removeDuplicates([...collectReachable(rootPanels, getFedPanels), ...graph.panels]);

  const rows = sortedPanels.map((panel): TableRow => {
    const prefix = getPanelPrefix(graph, panel.id);
    const roomName = graph.roomsById.get(panel.location ?? '')?.name;
    return [
      [
        styleText(panel.name, 'strong'),
        styleText(joinDetails(PANEL_KIND_NAMES[panel.kind], roomName), 'caption'),
        styleText(prefix && `In this report, ${prefix}1 is its breaker 1`, 'caption'),
      ],
      formatMainRating(graph, panel, unitsLabel),
      formatPanelFeed(graph, panel),
      getFedPanels(panel)
        .map(({ name }) => name)
        .join('\n'),
    ];
  });
  return createTable(COLUMNS, [{ rows }], width);
}
