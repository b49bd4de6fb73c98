import { selectDocument, selectFeedGraph } from '../../app/selectors';
import { addBreakerCircuit, listBreakersWithoutCircuit } from '../../domain/edits/quickAdd';
import type { EntityRef } from '../../domain/model/document';
import { listEntityRefs } from '../../domain/model/entityLists';
import { useDialogs } from '../dialogs/useDialogs';
import { useAppStore } from './storeHooks';
import { useCommitEdit } from './useCommitEdit';
import { useServices } from './useServices';

/**
 * Returns a function that resolves to a circuit ID, to null for "Not known", or to undefined when the user
 * cancels. The picker also lists each breaker that has no circuit, and creates one when it is picked.
 */
export function usePickCircuit(): (selectedId: string | null) => Promise<string | null | undefined> {
  const store = useAppStore();
  const commit = useCommitEdit();
  const { createId } = useServices();
  const { pickEntities } = useDialogs();

  return async (selectedId) => {
    const graph = selectFeedGraph(store.getState());
    const unlinkedIds = new Set(
      listBreakersWithoutCircuit(selectDocument(store.getState())).map(({ id }) => id),
    );
    const entities: EntityRef[] = listEntityRefs(graph, 'circuit', 'breaker').filter(
      ({ type, id }) => type === 'circuit' || unlinkedIds.has(id),
    );
    const result = await pickEntities({
      title: 'Circuit',
      entities,
      selectedIds: selectedId ? [selectedId] : [],
      noneLabel: 'Not known',
    });
    if (result?.status !== 'picked') return undefined;

    const pickedId = result.entities[0]?.id ?? null;
    const breaker = graph.breakersById.get(pickedId ?? '');
    if (!breaker) return pickedId;
    const circuitId = createId();
    return (await commit(addBreakerCircuit(breaker, circuitId), 'Added a circuit')) ? circuitId : undefined;
  };
}
