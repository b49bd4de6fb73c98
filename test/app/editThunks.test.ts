import { commitEdit, undoEdit, updateDeenergizedBreakers } from '../../src/app/editThunks';
import { openProject } from '../../src/app/projectThunks';
import { selectDeenergizedBreakerIds, selectDocument, selectLastUndoEntry } from '../../src/app/selectors';
import { updateProject } from '../../src/domain/edits/homeEdits';
import { addFloor } from '../../src/domain/edits/quickAdd';
import type { ProjectDocument } from '../../src/domain/model/document';
import { HomeBuilder } from '../support/HomeBuilder';
import { startStore } from '../support/startStore';
import { createStoredBackend, readAllDocuments } from '../support/storedBackend';

async function openFirstOfTwoProjects() {
  const backend = await createStoredBackend(['A', 'B'].map((id) => new HomeBuilder({ id }).build()));
  const { dispatch, getState } = await startStore(backend);
  await dispatch(openProject('A'));
  return {
    backend,
    dispatch,
    getState,
    commitFloor: (name: string) => dispatch(commitEdit(addFloor(name), `Added ${name}`)),
    async listStoredFloorNames(projectId: string) {
      const documents = (await readAllDocuments(backend)) as ProjectDocument[];
      return documents.find(({ project }) => project.id === projectId)!.floors.map(({ name }) => name);
    },
  };
}

it('applies edits in quick succession to the latest document', async () => {
  const { commitFloor, listStoredFloorNames } = await openFirstOfTwoProjects();
  await Promise.all(['1', '2', '3'].map(commitFloor));
  expect(await listStoredFloorNames('A')).toEqual(['Main floor', '1', '2', '3']);
});

it('leaves the state unchanged when the write fails', async () => {
  const { backend, commitFloor, getState } = await openFirstOfTwoProjects();
  const expectedState = getState();
  backend.injectFault({ kind: 'fail', writeIndex: 0 });
  await commitFloor('Attic');
  expect(getState()).toBe(expectedState);
});

it('keeps the identity of unchanged records', async () => {
  const { commitFloor, getState } = await openFirstOfTwoProjects();
  const { rooms } = selectDocument(getState());
  await commitFloor('Attic');
  expect(selectDocument(getState()).rooms).toBe(rooms);
});

it('finishes a pending write in its own project when another is opened', async () => {
  const { commitFloor, dispatch, listStoredFloorNames } = await openFirstOfTwoProjects();
  await Promise.all([commitFloor('Attic'), dispatch(openProject('B'))]);
  expect([await listStoredFloorNames('A'), await listStoredFloorNames('B')]).toEqual([
    ['Main floor', 'Attic'],
    ['Main floor'],
  ]);
});

it('fails an edit that is queued behind a project switch', async () => {
  const { commitFloor, dispatch } = await openFirstOfTwoProjects();
  const [, result] = await Promise.all([dispatch(openProject('B')), commitFloor('Attic')]);
  expect(result).toEqual({ status: 'failed' });
});

describe('undo', () => {
  it('stores the entities from before the last edit', async () => {
    const { commitFloor, dispatch, listStoredFloorNames } = await openFirstOfTwoProjects();
    await commitFloor('1');
    await commitFloor('2');
    await dispatch(undoEdit());
    expect(await listStoredFloorNames('A')).toEqual(['Main floor', '1']);
  });

  it('keeps setup progress and the de-energized breakers', async () => {
    const { commitFloor, dispatch, getState } = await openFirstOfTwoProjects();
    await commitFloor('Attic');
    await dispatch(commitEdit(updateProject({ setupStep: 3 }), 'Changed the setup step'));
    await dispatch(updateDeenergizedBreakers(() => ['b1']));
    await dispatch(undoEdit());
    expect(selectDocument(getState())).toMatchObject({
      project: { setupStep: 3 },
      floors: [{ name: 'Main floor' }],
    });
    expect(selectDeenergizedBreakerIds(getState())).toEqual(['b1']);
  });

  it('does not undo a later edit in place of the expected one', async () => {
    const { commitFloor, dispatch, getState } = await openFirstOfTwoProjects();
    await commitFloor('1');
    const firstEntry = selectLastUndoEntry(getState());
    await commitFloor('2');
    expect(await dispatch(undoEdit(firstEntry))).toEqual({ status: 'nothing_to_undo' });
  });

  it('does not reach into another project', async () => {
    const { commitFloor, dispatch } = await openFirstOfTwoProjects();
    await commitFloor('Attic');
    await dispatch(openProject('B'));
    expect(await dispatch(undoEdit())).toEqual({ status: 'nothing_to_undo' });
  });
});
