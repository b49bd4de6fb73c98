import { printToFileAsync } from 'expo-print';

import { createExpoPdfRenderer, PDF_TIMEOUT_MS } from '../../src/platform/expoPdfRenderer';

const mockMoveFile = jest.fn();

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ move: (target: { uri: string }) => mockMoveFile(uri, target.uri) })),
}));
jest.mock('../../src/platform/expoFiles', () => ({
  prepareExportFile: (name: string) => ({ uri: `file:///cache/exports/${name}` }),
}));

const REQUEST = { html: '<p>Map</p>', fileName: 'Home.pdf', pageSize: { width: 595, height: 842 } };
const PRINTED_URI = 'file:///cache/Print/0b5e.pdf';
const printToFile = jest.mocked(printToFileAsync);

function makeNextPrintHang() {
  printToFile.mockReturnValueOnce(new Promise(() => undefined));
}

beforeEach(() => {
  printToFile.mockReset().mockResolvedValue({ uri: PRINTED_URI, numberOfPages: 1 });
  mockMoveFile.mockReset();
});

it('prints at the paper size, without native margins or the system font scale', async () => {
  await createExpoPdfRenderer().renderPdf(REQUEST);

  expect(printToFile).toHaveBeenCalledWith({ html: '<p>Map</p>', width: 595, height: 842, textZoom: 100 });
});

it('moves the output to the requested file name', async () => {
  const file = await createExpoPdfRenderer().renderPdf(REQUEST);

  expect(mockMoveFile).toHaveBeenCalledWith(PRINTED_URI, 'file:///cache/exports/Home.pdf');
  expect(file).toEqual({
    uri: 'file:///cache/exports/Home.pdf',
    name: 'Home.pdf',
    mimeType: 'application/pdf',
  });
});

it('rejects when printing rejects', async () => {
  printToFile.mockRejectedValueOnce(new Error('PdfNotRenderedException'));

  await expect(createExpoPdfRenderer().renderPdf(REQUEST)).rejects.toThrow('PdfNotRenderedException');
});

it('rejects when the move fails', async () => {
  mockMoveFile.mockRejectedValueOnce(new Error('No space left'));

  await expect(createExpoPdfRenderer().renderPdf(REQUEST)).rejects.toThrow('No space left');
});

it('rejects when printing exceeds the timeout', async () => {
  makeNextPrintHang();
  const error = createExpoPdfRenderer().renderPdf(REQUEST).catch(String);

  await jest.advanceTimersByTimeAsync(PDF_TIMEOUT_MS);

  expect(await error).toContain(`exceeded ${PDF_TIMEOUT_MS} ms`);
});

it('rejects a second call while the first is running, without printing again', async () => {
  makeNextPrintHang();
  const renderer = createExpoPdfRenderer();
  renderer.renderPdf(REQUEST).catch(String);

  await expect(renderer.renderPdf(REQUEST)).rejects.toThrow('another call is running');
  expect(printToFile).toHaveBeenCalledTimes(1);
});

it('accepts a new call after a timeout', async () => {
  makeNextPrintHang();
  const renderer = createExpoPdfRenderer();
  renderer.renderPdf(REQUEST).catch(String);
  await jest.advanceTimersByTimeAsync(PDF_TIMEOUT_MS);

  await expect(renderer.renderPdf(REQUEST)).resolves.toMatchObject({ name: 'Home.pdf' });
});
