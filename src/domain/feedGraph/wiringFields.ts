import type { ProjectEntities } from '../model/document';
import type { WiredItem } from '../model/schemas';

function haveSameFields<Value>(
  first: readonly Value[],
  second: readonly Value[],
  isEquivalent: (first: Value, second: Value) => boolean,
): boolean {
  if (first === second) return true;
  return (
    first.length === second.length &&
    first.every((value, index) => value === second[index] || isEquivalent(value, second[index] as Value))
  );
}

function hasSameCircuits(first: WiredItem, second: WiredItem): boolean {
  return (
    first.id === second.id &&
    first.circuitId === second.circuitId &&
    first.additionalCircuitIds.join() === second.additionalCircuitIds.join()
  );
}

/**
 * True when the two differ at most in fields that the graph's nodes and edges do not depend on.
 * A field that `buildFeedGraph` starts to read must be compared here too.
 */
export function hasSameWiring(first: ProjectEntities, second: ProjectEntities): boolean {
  return (
    first.connections === second.connections &&
    haveSameFields(
      first.panels,
      second.panels,
      (a, b) =>
        a.id === b.id && a.fedFromBreakerId === b.fedFromBreakerId && a.fedFromPanelId === b.fedFromPanelId,
    ) &&
    haveSameFields(
      first.breakers,
      second.breakers,
      (a, b) => a.id === b.id && a.panelId === b.panelId && a.type === b.type,
    ) &&
    haveSameFields(first.circuits, second.circuits, (a, b) => a.id === b.id && a.breakerId === b.breakerId) &&
    haveSameFields(first.devices, second.devices, hasSameCircuits) &&
    haveSameFields(first.junctionBoxes, second.junctionBoxes, hasSameCircuits)
  );
}
