import { getFeedGraph } from '../feedGraph/buildFeedGraph';
import type { FeedGraph } from '../feedGraph/feedNode';
import type { ProjectDocument } from '../model/document';
import { findMainBreaker, getProjectIndex } from '../model/projectIndex';
import { createBreaker } from '../model/recordFactories';
import type { Breaker, Panel } from '../model/schemas';
import { checkBreaker } from '../panelLayout/placement';
import { listVacancies } from '../panelLayout/vacancies';
import {
  acceptEdit,
  rejectEdit,
  removeWhere,
  updateWhere,
  upsertRecord,
  type DocumentEdit,
} from './editResult';
import { createBreakerCircuit } from './quickAdd';

export type BreakerChanges = Partial<Omit<Breaker, 'id' | 'panelId'>>;

/** Keeps `mainAmps` and `hasMainBreaker` in step with the main breaker's record. */
function syncPanelWithMain(
  document: ProjectDocument,
  panel: Panel,
  previous: Breaker | undefined,
  next: Breaker,
): ProjectDocument {
  const wasMain = previous?.type === 'main';
  if (next.type !== 'main') {
    return wasMain
      ? upsertRecord(document, 'panels', { ...panel, mainAmps: null, hasMainBreaker: null })
      : document;
  }
  if (wasMain && previous.amps === next.amps) return document;
  const mainAmps = wasMain ? next.amps : (next.amps ?? panel.mainAmps);
  return upsertRecord(document, 'panels', { ...panel, mainAmps, hasMainBreaker: true });
}

/** Adds `breaker`, or replaces the breaker that has its ID. */
export function saveBreaker(breaker: Breaker): DocumentEdit {
  return (document) => {
    const index = getProjectIndex(document);
    const panel = index.panelsById.get(breaker.panelId);
    if (!panel) return rejectEdit({ code: 'record_not_found' });

    const previous = index.breakersById.get(breaker.id);
    const isNewMain = breaker.type === 'main' && previous?.type !== 'main';
    if (isNewMain && findMainBreaker(index, panel.id)) {
      return rejectEdit({ code: 'duplicate_main_breaker', panelId: panel.id });
    }
    const placement = checkBreaker(panel, index.breakersByPanelId.get(panel.id) ?? [], breaker);
    if (placement.status !== 'valid') {
      return rejectEdit({ code: 'invalid_placement', panelId: panel.id, placement });
    }
    return acceptEdit(
      syncPanelWithMain(upsertRecord(document, 'breakers', breaker), panel, previous, breaker),
    );
  };
}

/** Merges `changes` into the latest record. A `slot` of null moves the breaker to the tray. */
export function updateBreaker(breakerId: string, changes: BreakerChanges): DocumentEdit {
  return (document, context) => {
    const breaker = document.breakers.find(({ id }) => id === breakerId);
    if (!breaker) return rejectEdit({ code: 'record_not_found' });
    return saveBreaker({ ...breaker, ...changes })(document, context);
  };
}

/** Writes only the `fields` that differ from `snapshot`, so that an unchanged breaker keeps its identity. */
export function updateChangedFields(snapshot: Breaker, fields: BreakerChanges): DocumentEdit {
  const changes = Object.entries(fields).filter(([name, value]) => snapshot[name as keyof Breaker] !== value);
  return changes.length === 0 ? acceptEdit : updateBreaker(snapshot.id, Object.fromEntries(changes));
}

/** Differences instead of a list, so that a circuit linked elsewhere while the form is open stays linked. */
export interface CircuitChanges {
  readonly linkedCircuitIds: readonly string[];
  readonly unlinkedCircuitIds: readonly string[];
  readonly shouldCreateCircuit: boolean;
}

export function updateBreakerCircuits(breakerId: string, changes: CircuitChanges): DocumentEdit {
  return (document, { createId }) => {
    const breaker = document.breakers.find(({ id }) => id === breakerId);
    if (!breaker) return rejectEdit({ code: 'record_not_found' });
    const afterUnlinking = updateWhere(
      document.circuits,
      (circuit) => circuit.breakerId === breakerId && changes.unlinkedCircuitIds.includes(circuit.id),
      () => ({ breakerId: null }),
    );
    const circuits = updateWhere(
      afterUnlinking,
      (circuit) => changes.linkedCircuitIds.includes(circuit.id),
      () => ({ breakerId }),
    );
    const next = { ...document, circuits };
    if (!changes.shouldCreateCircuit) return acceptEdit(next);
    return acceptEdit(upsertRecord(next, 'circuits', createBreakerCircuit(next, breaker, createId())));
  };
}

/** Adds a one-pole breaker with no label and no amperage to each empty slot and empty half-slot. */
export function fillEmptySlots(panelId: string): DocumentEdit {
  return (document, { createId }) => {
    const index = getProjectIndex(document);
    const panel = index.panelsById.get(panelId);
    if (!panel) return rejectEdit({ code: 'record_not_found' });
    const newBreakers = listVacancies(panel, index.breakersByPanelId.get(panelId) ?? []).map((vacancy) =>
      createBreaker({ id: createId(), panelId, ...vacancy }),
    );
    if (newBreakers.length === 0) return acceptEdit(document);
    return acceptEdit({ ...document, breakers: [...document.breakers, ...newBreakers] });
  };
}

/** True for a breaker that records nothing beyond what `fillEmptySlots` gives it, and feeds nothing. */
export function isBlankBreaker(graph: FeedGraph, breaker: Breaker): boolean {
  const hasText = breaker.label !== '' || breaker.notes !== '';
  const hasSpecification = breaker.amps !== null || breaker.poles !== 1 || breaker.type !== 'standard';
  const hasStatus = breaker.role !== 'branch' || breaker.state !== 'unknown';
  const hasLoad =
    graph.circuitsByBreakerId.has(breaker.id) ||
    graph.connectionsBySourceId.has(breaker.id) ||
    graph.panels.some((panel) => panel.fedFromBreakerId === breaker.id);
  return !hasText && !hasSpecification && !hasStatus && !hasLoad;
}

export function removeBlankBreakers(panelId: string): DocumentEdit {
  return (document) => {
    const graph = getFeedGraph(document);
    const isRemoved = (breaker: Breaker): boolean =>
      breaker.panelId === panelId && isBlankBreaker(graph, breaker);
    return acceptEdit({ ...document, breakers: removeWhere(document.breakers, isRemoved) });
  };
}
