import { shareAsync } from 'expo-sharing';

import { expoShareSheet } from '../../src/platform/expoShareSheet';

jest.mock('expo-sharing');

const FILE = { uri: 'file:///cache/Home.pdf', name: 'Home.pdf', mimeType: 'application/pdf' } as const;

it('gives both platforms the type of the file', async () => {
  await expoShareSheet.shareFile(FILE);
  expect(shareAsync).toHaveBeenCalledWith(
    FILE.uri,
    expect.objectContaining({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
  );
});

it('rejects when another share is in progress', async () => {
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Another share request is being processed'));
  await expect(expoShareSheet.shareFile(FILE)).rejects.toThrow('Another share');
});
