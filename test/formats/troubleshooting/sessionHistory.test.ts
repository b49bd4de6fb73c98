import { getFeedGraph } from '../../../src/domain/feedGraph/buildFeedGraph';
import { createEmptyEntities, type ProjectDocument } from '../../../src/domain/model/document';
import { deleteSession } from '../../../src/domain/troubleshooting/sessionEdits';
import { serializeProjectFile } from '../../../src/formats/projectFile/exportProjectFile';
import { importProjectFile } from '../../../src/formats/projectFile/importProjectFile';
import { describeItemChange, describeTarget } from '../../../src/formats/troubleshooting/sessionText';
import { createChainHome, SESSION_ID, SessionDriver } from '../../support/SessionDriver';
import { createIdGenerator, CURRENT_TIME, getEditedDocument } from '../../support/testContext';

function createFinishedSession() {
  return SessionDriver.start(createChainHome(), 'device_dead', 'Target')
    .markAll('pass')
    .updateStep('A', { powerObservation: 'energized' })
    .updateStep('B', { powerObservation: 'deenergized', note: 'Loose plate' });
}

function importFile(file: unknown) {
  const result = importProjectFile(file, createIdGenerator('imported'));
  if (result.status === 'rejected') throw new Error(`Import rejected: ${JSON.stringify(result.error)}`);
  return result.document;
}

const exportFile = (document: ProjectDocument) => JSON.parse(serializeProjectFile(document, CURRENT_TIME));
const deleteEntities = (document: ProjectDocument) => ({ ...document, ...createEmptyEntities() });
const renameDevices = (document: ProjectDocument) => ({
  ...document,
  devices: document.devices.map((device) => ({ ...device, name: 'Renamed' })),
});

function getSessionTexts(session: SessionDriver) {
  const view = session.getView();
  return {
    target: describeTarget(getFeedGraph(session.document), view.session),
    steps: view.steps.map(({ stepNumber, text, result, note }) => [stepNumber, text, result, note]),
    conclusions: session.listConclusionTexts(),
  };
}

it.each([
  ['its items are renamed', renameDevices],
  ['its items are deleted', deleteEntities],
  ['an export and import', (document: ProjectDocument) => importFile(exportFile(document))],
  [
    'a delete, export and import',
    (document: ProjectDocument) => importFile(exportFile(deleteEntities(document))),
  ],
])('keeps the steps and diagnosis of a session after %s', (_, changeDocument) => {
  const session = createFinishedSession();

  expect(getSessionTexts(new SessionDriver(changeDocument(session.document)))).toEqual(
    getSessionTexts(session),
  );
});

it.each([
  [renameDevices, "Now recorded as outlet 'Renamed' (Kitchen)."],
  [deleteEntities, 'It has since been deleted from this project.'],
  [(document: ProjectDocument) => document, null],
])('describes change %# to the item of a step', (changeDocument, expectedText) => {
  const session = new SessionDriver(changeDocument(createFinishedSession().document));

  expect(describeItemChange(getFeedGraph(session.document), session.getStep('A'))).toBe(expectedText);
});

it('finds no change in any step after an import', () => {
  const session = new SessionDriver(importFile(exportFile(createFinishedSession().document)));

  const changes = session
    .getView()
    .steps.map((step) => describeItemChange(getFeedGraph(session.document), step));

  expect(new Set(changes)).toEqual(new Set([null]));
});

it('removes the steps of a deleted session', () => {
  const document = getEditedDocument(createFinishedSession().document, deleteSession(SESSION_ID));

  expect(document).toMatchObject({ troubleshootSessions: [], troubleshootSteps: [] });
});

describe('an imported session without a snapshot', () => {
  function importSession(breakerResult: string) {
    const step = { sessionId: 's', note: '' };
    const document = importFile({
      ...exportFile(createChainHome().build()),
      troubleshootSessions: [
        {
          id: 's',
          projectId: 'project',
          symptom: 'device_dead',
          targetType: 'device',
          targetId: 'A',
          startedAt: CURRENT_TIME.toISOString(),
          status: 'open',
          acknowledgedSafety: true,
        },
      ],
      troubleshootSteps: [
        {
          ...step,
          id: '2',
          order: 1,
          text: 'Check breaker 14',
          refType: 'breaker',
          refId: 'b14',
          result: breakerResult,
        },
        {
          ...step,
          id: '1',
          order: 0,
          text: 'Check the GFCI',
          refType: 'device',
          refId: 'GFCI',
          result: 'pass',
        },
      ],
    });
    return new SessionDriver(document);
  }

  it('numbers its steps by order and takes their kinds from the record', () => {
    expect(importSession('pending').getView().steps).toMatchObject([
      { stepNumber: 1, kind: 'gfci' },
      { stepNumber: 2, kind: 'breaker' },
    ]);
  });

  it.each([
    ['fail', 'Breaker 14'],
    ['pass', "From breaker 14 to 'A'"],
  ])('is diagnosed when its last result is %s', (result, expectedTitle) => {
    expect(importSession(result).listConclusionTexts()).toMatchObject([{ title: expectedTitle }]);
  });
});
