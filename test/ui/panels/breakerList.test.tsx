import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { enterText, flushUpdates, pressButton } from '../../support/appDriver';
import { HomeBuilder } from '../../support/HomeBuilder';
import { launchPanel } from '../../support/panelDriver';

async function fillPanel() {
  const app = await launchPanel(new HomeBuilder({}, { slotCount: 4 }).build());
  await pressButton('Fill empty slots');
  return app;
}

async function pressReturnKey(label: string) {
  fireEvent(screen.getByLabelText(label), 'submitEditing');
  await flushUpdates();
}

function getLastFocusedLabel() {
  const input = jest.mocked(TextInput.prototype.focus).mock.contexts.at(-1) as TextInput;
  return input.props['aria-label'];
}

it('labels and rates each breaker with its text and one tap', async () => {
  const { getStoredDocument } = await fillPanel();
  const rows = [
    { slot: 1, label: 'Range', amps: 40 },
    { slot: 2, label: 'Hall', amps: 15 },
    { slot: 3, label: 'Fridge', amps: 20 },
    { slot: 4, label: 'Dryer', amps: 30 },
  ];
  for (const { slot, label, amps } of rows) {
    await enterText(`Label of breaker ${slot}`, label);
    await pressButton(`${amps} amps, then next breaker`);
  }
  await pressButton('Save');

  expect(getStoredDocument().breakers).toMatchObject(rows);
});

it('moves from the label to the amperage, then to the next label, with the return key', async () => {
  await fillPanel();
  await pressReturnKey('Label of breaker 1');
  expect(getLastFocusedLabel()).toBe('Amperage of breaker 1');

  await pressReturnKey('Amperage of breaker 1');
  expect(getLastFocusedLabel()).toBe('Label of breaker 2');
});

it('rates the row that has the focus', async () => {
  await fillPanel();
  fireEvent(screen.getByLabelText('Label of breaker 3'), 'focus');
  await pressButton('20 amps, then next breaker');

  expect(screen.getByLabelText('Amperage of breaker 3')).toHaveDisplayValue('20');
});

it('shows the error beside an amperage that is out of range', async () => {
  await fillPanel();
  await enterText('Amperage of breaker 2', '5');
  await pressButton('Save');

  expect(screen.getByText('Enter 10 to 400')).toBeOnTheScreen();
});

it('keeps the typed labels when the write fails', async () => {
  const { services } = await fillPanel();
  await enterText('Label of breaker 1', 'Range');
  services.projectStore.failNextWrite();
  await pressButton('Save');

  expect(screen.getByText('Could not save; changes kept in form')).toBeOnTheScreen();
  expect(screen.getByLabelText('Label of breaker 1')).toHaveDisplayValue('Range');
});
