import { fireEvent, screen } from '@testing-library/react-native';

import { createEmptyDocument } from '../../src/domain/model/document';
import { flushUpdates, launchProject, openTab, pressButton, pressControl } from '../support/appDriver';
import { loadMapleStreet } from '../support/fixtures';
import { getHtmlText } from '../support/pdfContext';

async function openExportTab(document = loadMapleStreet()) {
  const { services } = await launchProject(document);
  await openTab('Export');
  return { services, getSharedText: () => getHtmlText(services.sharedFiles.at(-1)!.text) };
}

function createEmptyHome() {
  return createEmptyDocument(loadMapleStreet().project);
}

it('exports the breaker map of the chosen panel', async () => {
  const { services } = await openExportTab();
  await pressButton('Panel, Main Panel');
  await pressButton(/^Garage, 8 slots/);

  await pressButton('Export PDF');

  expect(services.sharedFiles[0]?.name).toBe('Maple Street - Breaker map - Garage.pdf');
});

it('adds the findings to the report only when they are selected', async () => {
  const { getSharedText } = await openExportTab();
  await pressControl('radio', 'Full report');
  await pressButton('Export PDF');
  expect(getSharedText()).not.toContain('Worth checking');

  await pressControl('checkbox', /Worth checking/);
  await pressButton('Export PDF');

  expect(getSharedText()).toContain('Worth checking');
});

it('exports a door card in the chosen size', async () => {
  const { getSharedText } = await openExportTab();
  await pressControl('radio', 'Door card');
  await pressButton(/^Card size/);
  await pressButton(/^4 × 9 in/);

  await pressButton('Export PDF');

  expect(getSharedText()).toContain('The card measures 4 × 9 in');
});

it('pages through the preview of the labels', async () => {
  await openExportTab();
  await pressControl('radio', 'Plate labels');
  await pressButton('Preview plate labels, 2 pages');

  await pressButton('Next page');

  expect(screen.getByRole('img', { name: 'Plate labels, Page 2 of 2' })).toBeOnTheScreen();
});

it.each([
  ['breakers', 'Maple Street - Breakers.csv', 'Kitchen counter'],
  ['devices', 'Maple Street - Devices.csv', 'By the sink'],
])('shares the %s as CSV', async (table, name, expectedCell) => {
  const { services } = await openExportTab();

  await pressButton(new RegExp(`^Export ${table} as CSV`));

  expect(services.sharedFiles).toMatchObject([
    { name, mimeType: 'text/csv', text: expect.stringContaining(expectedCell) },
  ]);
});

it('shows progress and renders once after a double tap', async () => {
  const { services } = await openExportTab();
  services.pdfRenderer.renderPdf.mockReturnValueOnce(new Promise(() => undefined));
  const button = screen.getByRole('button', { name: 'Export PDF' });

  fireEvent.press(button);
  fireEvent.press(button);
  await flushUpdates();

  expect(screen.getByRole('button', { name: 'Preparing the PDF…' })).toBeBusy();
  expect(services.pdfRenderer.renderPdf).toHaveBeenCalledTimes(1);
});

it('offers a retry when rendering fails', async () => {
  const { services } = await openExportTab();
  services.pdfRenderer.renderPdf.mockRejectedValueOnce(new Error('Injected render failure'));
  await pressButton('Export PDF');
  expect(screen.getByText('Could not create the file')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(services.sharedFiles).toHaveLength(1);
});

it('keeps the PDF when sharing fails, and shares the same file on retry', async () => {
  const { services } = await openExportTab();
  services.shareSheet.shareFile.mockRejectedValueOnce(new Error('Injected share failure'));
  await pressButton('Export PDF');
  expect(screen.getByText('Could not open sharing')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(services.sharedFiles).toHaveLength(1);
  expect(services.pdfRenderer.renderPdf).toHaveBeenCalledTimes(1);
});

it('exports the report by default when there are no panels', async () => {
  const { getSharedText } = await openExportTab(createEmptyHome());

  await pressButton('Export PDF');

  expect(getSharedText()).toContain('No panels documented');
});

it('offers to add a panel instead of exporting an empty breaker map', async () => {
  await openExportTab(createEmptyHome());

  await pressControl('radio', 'Breaker map');

  expect(screen.getByText('Add a panel to print its breaker map.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
});
