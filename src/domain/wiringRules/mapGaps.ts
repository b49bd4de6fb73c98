import { getItemNodes, listTargetNodes, type FeedGraph } from '../feedGraph/feedNode';
import { findLoopNodes } from '../feedGraph/loops';
import { isFedFromTwoBreakers, listFeedingBreakers, listUnfedSubPanels } from '../feedGraph/queries';
import type { ItemRef } from '../model/document';
import { isUnplaced } from '../panelLayout/occupancy';
import type { Finding } from './finding';

export function listMapGaps(graph: FeedGraph): Finding[] {
  const nodes = [...new Set([...graph.nodesByItemId.values()].flat())];
  // The nodes below a junction of two feeds have both too; the junction is where to look.
  const twoFeedNodes = nodes.filter(
    (node) => node.incomingEdges.length > 1 && isFedFromTwoBreakers(graph, node),
  );
  const unfedDevices = graph.devices.filter(({ id }) => getItemNodes(graph, id)[0]?.supplies.length === 0);
  const unfedCircuits = graph.circuits.filter(({ breakerId }) => breakerId === null);
  const listBreakerIds = (item: ItemRef): string[] => listFeedingBreakers(graph, item.id).map(({ id }) => id);

  return [
    ...[...findLoopNodes(nodes, listTargetNodes)].map(({ item }): Finding => ({
      code: 'loop',
      item,
      breakerIds: listBreakerIds(item),
    })),
    ...twoFeedNodes.map(({ item }): Finding => ({
      code: 'two_feeds',
      item,
      breakerIds: listBreakerIds(item),
    })),
    ...listUnfedSubPanels(graph).map(({ id }): Finding => ({
      code: 'unfed_sub_panel',
      item: { type: 'panel', id },
      breakerIds: [],
    })),
    ...graph.breakers.filter(isUnplaced).map(({ id }): Finding => ({
      code: 'unplaced_breaker',
      item: { type: 'breaker', id },
      breakerIds: [],
    })),
    ...unfedCircuits.map(({ id }): Finding => ({
      code: 'circuit_without_breaker',
      item: { type: 'circuit', id },
      breakerIds: [],
    })),
    ...unfedDevices.map(({ id }): Finding => ({
      code: 'device_without_circuit',
      item: { type: 'device', id },
      breakerIds: [],
    })),
  ];
}
