import { getFeedGraph } from '../../src/domain/feedGraph/buildFeedGraph';
import type { ProjectDocument } from '../../src/domain/model/document';
import type { StepResult, Symptom } from '../../src/domain/model/troubleshootSchemas';
import { diagnoseSession } from '../../src/domain/troubleshooting/diagnoseSession';
import { updateStep, type StepChanges } from '../../src/domain/troubleshooting/sessionEdits';
import { getSessionView } from '../../src/domain/troubleshooting/sessionView';
import { describeConclusion } from '../../src/formats/troubleshooting/conclusionText';
import { startSession } from '../../src/formats/troubleshooting/startSession';
import { getStepGuidance } from '../../src/formats/troubleshooting/stepGuidance';
import { HomeBuilder } from './HomeBuilder';
import { getEditedDocument } from './testContext';

export const SESSION_ID = 'session';

/** Returns a home in which breaker "b14" and circuit "c14" feed GFCI → A → B → Target. */
export function createChainHome() {
  return new HomeBuilder()
    .addBranch(14, { label: 'Kitchen counter' })
    .addDevice('GFCI', { type: 'gfci_outlet', circuitId: 'c14' })
    .addDevice('A', { circuitId: 'c14' })
    .addDevice('B', { circuitId: 'c14' })
    .addDevice('Target', { circuitId: 'c14' })
    .addConnection('GFCI', 'A')
    .addConnection('A', 'B')
    .addConnection('B', 'Target');
}

/** Drives the last session of a document. A step is addressed by the ID of its item. */
export class SessionDriver {
  constructor(public document: ProjectDocument) {}

  static start(
    home: HomeBuilder | ProjectDocument,
    symptom: Symptom,
    targetId: string,
    deviceIds?: string[],
  ) {
    const document = home instanceof HomeBuilder ? home.build() : home;
    const { roomsById, breakersById } = getFeedGraph(document);
    const type = roomsById.has(targetId) ? 'room' : breakersById.has(targetId) ? 'breaker' : 'device';
    const edit = startSession(SESSION_ID, { symptom, target: { type, id: targetId }, deviceIds });
    return new SessionDriver(getEditedDocument(document, edit));
  }

  getView() {
    const { troubleshootSessions, troubleshootSteps } = this.document;
    return getSessionView(getFeedGraph(this.document), troubleshootSessions.at(-1)!, troubleshootSteps);
  }

  getStep(itemId: string) {
    const step = this.getView().steps.find(({ refId }) => refId === itemId);
    if (!step) throw new Error(`No step has refId "${itemId}"`);
    return step;
  }

  listNumberedSteps() {
    return this.getView().steps.filter((step) => step.stepNumber !== null);
  }

  listNumberedItemIds() {
    return this.listNumberedSteps().map((step) => step.refId);
  }

  updateStep(itemId: string, changes: StepChanges) {
    this.document = getEditedDocument(this.document, updateStep(this.getStep(itemId).id, changes));
    return this;
  }

  markAll(result: StepResult) {
    const troubleshootSteps = this.document.troubleshootSteps.map((step) => ({ ...step, result }));
    this.document = { ...this.document, troubleshootSteps };
    return this;
  }

  getDiagnosis() {
    return diagnoseSession(this.getView());
  }

  listConclusionCodes() {
    return this.getDiagnosis().conclusions.map(({ code }) => code);
  }

  listConclusionTexts() {
    const view = this.getView();
    return diagnoseSession(view).conclusions.map((each) =>
      describeConclusion(getFeedGraph(this.document), view, each),
    );
  }

  getGuidance(itemId: string) {
    return getStepGuidance(getFeedGraph(this.document), this.getView(), this.getStep(itemId));
  }
}

export function listDeviceNames(lists: readonly { devices: readonly { name: string }[] }[] = []) {
  return lists.map(({ devices }) => devices.map(({ name }) => name));
}
