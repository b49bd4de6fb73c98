import { applyEdit } from '../domain/edits/applyEdit';
import type { DocumentEdit } from '../domain/edits/editResult';
import { createEmptyDocument, pickEntities } from '../domain/model/document';
import { SETUP_COMPLETE_INDEX } from '../domain/model/schemas';
import { documentCommitted, projectOpened } from './actions';
import type { CommitResult } from './editThunks';
import type { AppThunk } from './store';

/** Stores a new project that holds the result of `edit` in one write, and opens it with `edit` undoable. */
export function createProjectWithEdit(
  name: string,
  edit: DocumentEdit,
  description: string,
): AppThunk<CommitResult> {
  return (dispatch, _, { services, enqueue }) =>
    enqueue(async (): Promise<CommitResult> => {
      const { createId } = services;
      const timestamp = services.getCurrentTime().toISOString();
      const emptyDocument = createEmptyDocument({
        id: createId(),
        name,
        addressLabel: '',
        notes: '',
        setupStep: SETUP_COMPLETE_INDEX,
        createdAt: timestamp,
        updatedAt: timestamp,
      });
      const editResult = applyEdit(emptyDocument, edit, { createId, timestamp });
      if (editResult.status === 'rejected') return editResult;

      const { document } = editResult;
      const saveResult = await services.projectStore.save(document);
      if (saveResult.status !== 'saved') return saveResult;

      const undoEntry = { description, entities: pickEntities(emptyDocument) };
      dispatch(projectOpened({ document, deenergizedBreakerIds: [] }));
      dispatch(documentCommitted({ document, summary: saveResult.summary, undoStack: [undoEntry] }));
      return { status: 'saved', undoEntry };
    });
}
