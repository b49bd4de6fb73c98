import { collectReachable, groupByKey } from '../../domain/collections';
import { removeWhere, updateWhere } from '../../domain/edits/editResult';
import type { ProjectDocument } from '../../domain/model/document';
import { indexById } from '../../domain/model/projectIndex';
import type { Breaker, Panel, WiredItem } from '../../domain/model/schemas';
import { hasValidPosition } from '../../domain/panelLayout/occupancy';
import { checkBreaker } from '../../domain/panelLayout/placement';

export interface RepairResult {
  readonly document: ProjectDocument;
  readonly repairCount: number;
}

/** Nulls each optional reference to one of `missingIds`, and drops the connections that name one. */
export function removeDanglingReferences(
  document: ProjectDocument,
  missingIds: ReadonlySet<string>,
): ProjectDocument {
  if (missingIds.size === 0) return document;
  const isPresent = (id: string): boolean => !missingIds.has(id);
  const keepPresent = (id: string | null): string | null => (id !== null && isPresent(id) ? id : null);
  const repairWiredItem = <Item extends WiredItem>(item: Item): Item => ({
    ...item,
    circuitId: keepPresent(item.circuitId),
    additionalCircuitIds: item.additionalCircuitIds.filter(isPresent),
  });
  return {
    ...document,
    panels: document.panels.map((panel) => ({
      ...panel,
      location: keepPresent(panel.location),
      fedFromBreakerId: keepPresent(panel.fedFromBreakerId),
      fedFromPanelId: keepPresent(panel.fedFromPanelId),
    })),
    circuits: document.circuits.map((circuit) => ({
      ...circuit,
      breakerId: keepPresent(circuit.breakerId),
      sharedNeutralCircuitId: keepPresent(circuit.sharedNeutralCircuitId),
    })),
    devices: document.devices.map((device) => ({
      ...repairWiredItem(device),
      controllingSwitchIds: device.controllingSwitchIds.filter(isPresent),
    })),
    junctionBoxes: document.junctionBoxes.map(repairWiredItem),
    connections: removeWhere(
      document.connections,
      ({ fromId, toId }) => !isPresent(fromId) || !isPresent(toId),
    ),
  };
}

/** Moves each breaker whose slot is out of range or taken by an earlier breaker to the tray. */
export function unplaceMisplacedBreakers(document: ProjectDocument): RepairResult {
  const breakersByPanelId = groupByKey(document.breakers, (breaker) => breaker.panelId);
  const misplacedBreakers = new Set<Breaker>();
  for (const panel of document.panels) {
    const placedBreakers: Breaker[] = [];
    for (const breaker of breakersByPanelId.get(panel.id) ?? []) {
      if (checkBreaker(panel, placedBreakers, breaker).status !== 'valid') misplacedBreakers.add(breaker);
      else if (breaker.slot !== null) placedBreakers.push(breaker);
    }
  }
  const breakers = updateWhere(
    document.breakers,
    (breaker) => misplacedBreakers.has(breaker),
    (breaker) => ({ slot: null, slotPosition: hasValidPosition(breaker) ? breaker.slotPosition : 'full' }),
  );
  return { document: { ...document, breakers }, repairCount: misplacedBreakers.size };
}

/** Clears a feed that closes a cycle, and the feed-through of a panel that also has a feeder breaker. */
export function clearInvalidPanelFeeds(document: ProjectDocument): RepairResult {
  const breakersById = indexById(document.breakers);
  const sourceIdsByPanelId = new Map<string, string[]>();
  const panels = document.panels.map((panel): Panel => {
    const sourceId = breakersById.get(panel.fedFromBreakerId ?? '')?.panelId ?? panel.fedFromPanelId;
    if (sourceId === null) return panel;
    if (collectReachable([sourceId], (id) => sourceIdsByPanelId.get(id) ?? []).has(panel.id)) {
      return { ...panel, fedFromBreakerId: null, fedFromPanelId: null };
    }
    sourceIdsByPanelId.set(panel.id, [sourceId]);
    return panel.fedFromBreakerId && panel.fedFromPanelId ? { ...panel, fedFromPanelId: null } : panel;
  });
  const repairCount = panels.filter((panel, panelIndex) => panel !== document.panels[panelIndex]).length;
  return { document: { ...document, panels }, repairCount };
}
