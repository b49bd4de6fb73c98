import { applyEdit } from '../domain/edits/applyEdit';
import { acceptEdit, type DocumentEdit, type RuleViolation } from '../domain/edits/editResult';
import { hasSameEntities } from '../domain/model/document';
import type { SaveResult, WriteResult } from '../storage/ProjectStore';
import { deenergizedBreakersSaved, documentCommitted, type UndoEntry } from './actions';
import { selectDocument, selectLastUndoEntry, selectProject } from './selectors';
import type { AppThunk } from './store';

const MAX_UNDO_ENTRY_COUNT = 50;

export type SaveFailure = Exclude<SaveResult, { status: 'saved' }>;
export type CommitFailure = { status: 'rejected'; violation: RuleViolation } | SaveFailure;
export type CommitResult = { status: 'saved'; undoEntry: UndoEntry | undefined } | CommitFailure;

/** Runs `task` in the queue, unless another project has been opened by the time that its turn comes. */
function enqueueForOpenProject<Result>(task: AppThunk<Result>): AppThunk<Result | { status: 'failed' }> {
  return (dispatch, getState, { enqueue }) => {
    const projectId = selectProject(getState()).id;
    return enqueue(async () =>
      projectId !== '' && selectProject(getState()).id === projectId
        ? dispatch(task)
        : { status: 'failed' as const },
    );
  };
}

/** `getUndoStack` is called only when the edit changes an entity. */
function saveEdit(
  edit: DocumentEdit,
  getUndoStack: (stack: UndoEntry[]) => UndoEntry[],
): AppThunk<CommitResult> {
  return async (dispatch, getState, { services }) => {
    const previous = selectDocument(getState());
    const context = { createId: services.createId, timestamp: services.getCurrentTime().toISOString() };
    const editResult = applyEdit(previous, edit, context);
    if (editResult.status === 'rejected') return editResult;

    const { document } = editResult;
    const saveResult = await services.projectStore.save(document);
    if (saveResult.status !== 'saved') return saveResult;

    const hasEntityChange = !hasSameEntities(previous, document);
    const undoStack = hasEntityChange ? getUndoStack(getState().undoStack) : getState().undoStack;
    dispatch(documentCommitted({ document, summary: saveResult.summary, undoStack }));
    return { status: 'saved', undoEntry: hasEntityChange ? undoStack.at(-1) : undefined };
  };
}

/** Applies `edit` to the latest document, saves it, and only then updates the state. */
export function commitEdit(edit: DocumentEdit, description: string): AppThunk<CommitResult> {
  return enqueueForOpenProject((dispatch, getState) => {
    const { entities } = getState();
    return dispatch(
      saveEdit(edit, (stack) => [...stack, { description, entities }].slice(-MAX_UNDO_ENTRY_COUNT)),
    );
  });
}

export type UndoResult =
  { status: 'undone'; description: string } | { status: 'nothing_to_undo' } | CommitFailure;

/**
 * Restores the entities from before the last edit; history and setup progress stay as they are.
 * With `expectedEntry`, does nothing unless that entry is still the last one.
 */
export function undoEdit(expectedEntry?: UndoEntry): AppThunk<UndoResult> {
  return enqueueForOpenProject<UndoResult>(async (dispatch, getState) => {
    const entry = selectLastUndoEntry(getState());
    if (!entry || (expectedEntry && expectedEntry !== entry)) return { status: 'nothing_to_undo' };
    const restoreEntities: DocumentEdit = (document) => acceptEdit({ ...document, ...entry.entities });
    const result = await dispatch(saveEdit(restoreEntities, (stack) => stack.slice(0, -1)));
    return result.status === 'saved' ? { status: 'undone', description: entry.description } : result;
  });
}

/** Replaces the list of breakers that a test asked the user to turn off with `update(currentIds)`. */
export function updateDeenergizedBreakers(
  update: (breakerIds: readonly string[]) => string[],
): AppThunk<WriteResult> {
  return enqueueForOpenProject(async (dispatch, getState, { services }) => {
    const breakerIds = update(getState().deenergizedBreakerIds);
    const result = await services.projectStore.saveDeenergizedBreakerIds(
      selectProject(getState()).id,
      breakerIds,
    );
    if (result.status === 'saved') dispatch(deenergizedBreakersSaved(breakerIds));
    return result;
  });
}
