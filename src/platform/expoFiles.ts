import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { ExportCache, FilePicker } from './AppServices';

const EXPORT_DIRECTORY_NAME = 'exports';
/** Ours, and the directories in which expo-document-picker and expo-print leave copies. */
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'DocumentPicker', 'Print'];

/** Returns a path in the export directory at which no file exists. */
export function prepareExportFile(name: string): File {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (!directory.exists) directory.create();
  const file = new File(directory, name);
  if (file.exists) file.delete();
  return file;
}

export const expoExportCache: ExportCache = {
  async writeTextFile(name, text, mimeType) {
    const file = prepareExportFile(name);
    file.create();
    file.write(text);
    return { uri: file.uri, name, mimeType };
  },

  async clear() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};

export const expoFilePicker: FilePicker = {
  async pickFile() {
    // A JSON file can be reported as application/octet-stream, so the importer judges the content.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },
};
