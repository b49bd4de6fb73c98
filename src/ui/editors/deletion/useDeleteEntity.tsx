import { selectDocument, selectFeedGraph } from '../../../app/selectors';
import { deleteEntity } from '../../../domain/edits/deleteEntity';
import { getDeletionIds, listDependents } from '../../../domain/edits/dependents';
import { combineEdits, type DocumentEdit } from '../../../domain/edits/editResult';
import { reassignDependents } from '../../../domain/edits/reassignDependents';
import type { EntityRef, EntityType, ProjectDocument } from '../../../domain/model/document';
import { listEntityRefs } from '../../../domain/model/entityLists';
import { describeEntity } from '../../../formats/text/entityText';
import { formatCount, formatNameList } from '../../../formats/text/quantityText';
import { useDialogs } from '../../dialogs/useDialogs';
import { useAppStore } from '../../hooks/storeHooks';
import { useCommitEdit } from '../../hooks/useCommitEdit';
import { DependentsSheet } from './DependentsSheet';

const REPLACEMENT_OPTIONS: Record<EntityType, { types: EntityType[]; noneLabel?: string }> = {
  floor: { types: ['floor'] },
  room: { types: ['room'] },
  circuit: { types: ['circuit'], noneLabel: 'No circuit' },
  device: { types: ['device', 'junction', 'breaker'], noneLabel: 'Remove the links' },
  junction: { types: ['junction', 'device', 'breaker'], noneLabel: 'Remove the links' },
  breaker: { types: ['breaker'], noneLabel: 'No breaker' },
  panel: { types: ['breaker'], noneLabel: 'No breaker' },
  connection: { types: [] },
};

function describeCascade(
  document: ProjectDocument,
  entity: EntityRef,
  hasReassignedCircuits: boolean,
): string {
  const deletionIds = getDeletionIds(document, entity);
  deletionIds.delete(entity.id);
  const breakerCount = document.breakers.filter(({ id }) => deletionIds.has(id)).length;
  const circuitCount = hasReassignedCircuits
    ? 0
    : document.circuits.filter(({ id }) => deletionIds.has(id)).length;
  const parts = [
    breakerCount > 0 && formatCount(breakerCount, 'breaker'),
    circuitCount > 0 && formatCount(circuitCount, 'empty circuit'),
  ];
  const list = formatNameList(parts.filter((part) => part !== false));
  return list && `This also deletes its ${list}.`;
}

/** Returns a function that confirms and deletes an entity, reassigning its dependents in the same write. */
export function useDeleteEntity(): (entity: EntityRef) => Promise<boolean> {
  const store = useAppStore();
  const commit = useCommitEdit();
  const { confirm, pickEntities, showDialog } = useDialogs();

  /** Resolves to the replacement, to null for none, or to undefined when the user cancels. */
  async function chooseReplacement(
    entity: EntityRef,
    dependents: EntityRef[],
  ): Promise<EntityRef | null | undefined> {
    const shouldReassign = await showDialog<boolean>((close) => (
      <DependentsSheet dependents={dependents} onClose={close} />
    ));
    if (!shouldReassign) return undefined;
    const { types, noneLabel } = REPLACEMENT_OPTIONS[entity.type];
    const deletionIds = getDeletionIds(selectDocument(store.getState()), entity);
    const entities = listEntityRefs(selectFeedGraph(store.getState()), ...types).filter(
      ({ id }) => !deletionIds.has(id),
    );
    const result = await pickEntities({ title: 'Reassign all to', entities, noneLabel });
    return result?.status === 'picked' ? (result.entities[0] ?? null) : undefined;
  }

  return async (entity) => {
    const document = selectDocument(store.getState());
    const graph = selectFeedGraph(store.getState());
    const dependents = listDependents(document, entity);
    const edits: DocumentEdit[] = [deleteEntity(entity)];
    const sentences = [describeCascade(document, entity, dependents.length > 0)];
    if (dependents.length > 0) {
      const replacement = await chooseReplacement(entity, dependents);
      if (replacement === undefined) return false;
      edits.unshift(reassignDependents(entity, replacement));
      const itemCount = formatCount(dependents.length, 'item');
      sentences.unshift(
        replacement
          ? `${itemCount} will move to ${describeEntity(graph, replacement).name}.`
          : `${itemCount} will be unlinked.`,
      );
    }
    const { name } = describeEntity(graph, entity);
    const message = sentences.join(' ').trim();
    const isConfirmed = await confirm({
      title: `Delete ${name}?`,
      message,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    return isConfirmed && commit(combineEdits(...edits), `Deleted ${name}`, { hasUndoToast: true });
  };
}
