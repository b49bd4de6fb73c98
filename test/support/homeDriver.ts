import { fireEvent, screen, within } from '@testing-library/react-native';

import { createPickedFile, type FakeServices } from '../fakes/createFakeServices';
import { enterText, flushUpdates, openTab, pressButton } from './appDriver';

export async function importFileContent(services: FakeServices, name: string, content: string | Uint8Array) {
  services.filePicker.pickFile.mockResolvedValueOnce(createPickedFile(name, content));
  await pressButton('Import file');
}

export async function openEntityList(pluralName: string) {
  await pressButton(/devices? ›/);
  await pressButton(new RegExp(`^${pluralName}, `));
}

export async function longPressButton(name: RegExp) {
  fireEvent(screen.getByRole('button', { name }), 'longPress');
  await flushUpdates();
}

export async function startTrace(query: string, rowName: RegExp) {
  await openTab('Trace');
  await pressButton('Choose where to start');
  await enterText('Search', query);
  await pressButton(rowName);
}

/** Returns the name in each row of the visible trace, the start item first. */
export function listTraceNames() {
  return screen.getAllByTestId('trace-row').map((row) => within(row).getAllByText(/./)[0]!.props.children);
}
