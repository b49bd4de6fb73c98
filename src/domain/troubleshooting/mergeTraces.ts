import { appendToGroup, collectReachable } from '../collections';
import { isWiredNode, listSourceNodes, type FeedEdge, type FeedNode } from '../feedGraph/feedNode';
import type { ItemRef } from '../model/document';

export interface TracedItem {
  readonly item: ItemRef;
  /** The edges by which the traces continue upstream from this item. */
  readonly incomingEdges: readonly FeedEdge[];
}

/** Kahn's algorithm. When only a cycle remains, it continues at the first unsorted item of `nodesByItem`. */
function sortTopologically(nodesByItem: ReadonlyMap<ItemRef, readonly FeedNode[]>): ItemRef[] {
  const listSourceItems = (item: ItemRef): ItemRef[] =>
    (nodesByItem.get(item) ?? [])
      .flatMap(listSourceNodes)
      .map((node) => node.item)
      .filter((source) => nodesByItem.has(source));
  const items = [...nodesByItem.keys()];
  const fedCounts = new Map<ItemRef, number>();
  for (const source of items.flatMap(listSourceItems))
    fedCounts.set(source, (fedCounts.get(source) ?? 0) + 1);

  const sortedItems = new Set<ItemRef>();
  function drainQueue(queue: ItemRef[]): void {
    for (const item of queue) {
      if (sortedItems.has(item)) continue;
      sortedItems.add(item);
      for (const source of listSourceItems(item)) {
        const fedCount = (fedCounts.get(source) ?? 0) - 1;
        fedCounts.set(source, fedCount);
        if (fedCount === 0) queue.push(source);
      }
    }
  }
  drainQueue(items.filter((item) => !fedCounts.has(item)));
  for (const item of items) drainQueue([item]);
  return [...sortedItems];
}

/**
 * Returns the items of `startNodes` and all items upstream of them, without `excludedId`. Each item
 * appears once, after everything that it feeds.
 */
export function mergeTraces(startNodes: readonly FeedNode[], excludedId: string | null): TracedItem[] {
  const nodes = [...collectReachable(startNodes, listSourceNodes)].filter(
    ({ item }) => item.id !== excludedId,
  );
  const nodesByItem = new Map<ItemRef, FeedNode[]>();
  // Devices and boxes go first, so that a loop among them is sorted before the panel that feeds it.
  for (const node of [...nodes.filter(isWiredNode), ...nodes.filter((each) => !isWiredNode(each))]) {
    appendToGroup(nodesByItem, node.item, node);
  }
  return sortTopologically(nodesByItem).map((item) => ({
    item,
    incomingEdges: (nodesByItem.get(item) ?? []).flatMap((node) => node.incomingEdges),
  }));
}
