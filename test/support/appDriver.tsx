import { act, fireEvent, render, screen } from '@testing-library/react-native';

import type { ProjectDocument } from '../../src/domain/model/document';
import type { AppServices } from '../../src/platform/AppServices';
import { App } from '../../src/ui/App';
import { createFakeServices } from '../fakes/createFakeServices';

type Name = string | RegExp;

/** Lets pending writes, navigation and animation frames finish. */
export async function flushUpdates(durationMs = 50) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function launchApp<Services extends AppServices>(services: Services) {
  render(<App services={services} />);
  await flushUpdates();
  return services;
}

/** Starts the app again on the same storage. */
export async function restartApp(services: AppServices) {
  screen.unmount();
  await launchApp(services);
}

export async function pressControl(role: string, name: Name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

export async function enterText(label: Name, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export function openProject(name: string) {
  return pressButton(new RegExp(`^${name}, .*Edited`));
}

/** Launches the app with `document` stored, and opens its Project home. */
export async function launchProject(document: ProjectDocument) {
  const services = await launchApp(createFakeServices([document]));
  await openProject(document.project.name);
  return { services, getStoredDocument: () => services.projectStore.listDocuments()[0]! };
}
