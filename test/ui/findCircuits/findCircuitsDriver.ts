import type { ProjectDocument } from '../../../src/domain/model/document';
import { launchProject, pressButton, pressControl } from '../../support/appDriver';

export const SAFETY_CONFIRMATION = 'It is all taken care of';

export async function openFindCircuits(document: ProjectDocument) {
  const app = await launchProject(document);
  await pressButton('Project menu');
  await pressButton('Find circuits');
  return {
    ...app,
    getStoredDeenergizedIds: () => app.services.projectStore.loadDeenergizedBreakerIds(document.project.id),
  };
}

/** Opens the round of the first breaker, with nothing turned off yet. */
export async function openFirstBreaker(document: ProjectDocument) {
  const app = await openFindCircuits(document);
  await pressButton('One breaker at a time');
  await pressButton(SAFETY_CONFIRMATION);
  return app;
}

export async function turnOffFirstBreaker(document: ProjectDocument) {
  const app = await openFirstBreaker(document);
  await pressButton(/^They work/);
  return app;
}

export function pressDevice(name: string) {
  return pressControl('checkbox', new RegExp(`^${name}, `));
}
