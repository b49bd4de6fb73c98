import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { expoExportCache, expoFilePicker } from '../../src/platform/expoFiles';

jest.mock('expo-document-picker');

describe('expoExportCache', () => {
  it('replaces an earlier export of the same name', async () => {
    await expoExportCache.writeTextFile('Home.csv', 'first', 'text/csv');
    const { uri } = await expoExportCache.writeTextFile('Home.csv', 'second', 'text/csv');
    expect(await new File(uri).text()).toBe('second');
  });

  it('deletes exports on clear', async () => {
    const { uri } = await expoExportCache.writeTextFile('Home.csv', 'text', 'text/csv');
    await expoExportCache.clear();
    expect(new File(uri).exists).toBe(false);
  });
});

describe('expoFilePicker', () => {
  it('resolves to null on cancel', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    expect(await expoFilePicker.pickFile()).toBeNull();
  });

  it('takes the size from the cached copy when the picker reports none', async () => {
    const cachedCopy = new File(Paths.cache, 'picked');
    cachedCopy.create();
    cachedCopy.write('12345');
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri: cachedCopy.uri, name: 'home.json', lastModified: 0 }],
    });
    expect(await expoFilePicker.pickFile()).toMatchObject({ name: 'home.json', byteCount: 5 });
  });

  it('passes a rejection on', async () => {
    jest.mocked(getDocumentAsync).mockRejectedValue(new Error('Picking is in progress'));
    await expect(expoFilePicker.pickFile()).rejects.toThrow('in progress');
  });
});
