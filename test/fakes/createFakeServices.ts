import type { ProjectDocument } from '../../src/domain/model/document';
import { DEFAULT_SETTINGS, type Settings } from '../../src/domain/model/settings';
import type { AppServices, ExportedFile, PickedFile } from '../../src/platform/AppServices';
import { createIdGenerator, CURRENT_TIME } from '../support/testContext';
import { InMemoryProjectStore } from './InMemoryProjectStore';

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new Uint8Array(Buffer.from(content)) : content;
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}

export function createFakeServices(
  documents: readonly ProjectDocument[] = [],
  settings: Partial<Settings> = {},
) {
  let storedSettings = { ...DEFAULT_SETTINGS, ...settings };
  /** Text by URI. A PDF's text is its HTML. */
  const cachedFiles = new Map<string, string>();
  const sharedFiles: (ExportedFile & { text: string })[] = [];
  const backButtonHandlers: (() => void)[] = [];

  async function writeTextFile(name: string, text: string, mimeType: ExportedFile['mimeType']) {
    const uri = `file:///cache/${name}`;
    cachedFiles.set(uri, text);
    return { uri, name, mimeType };
  }

  const releaseKeepAwake = jest.fn();
  const services = {
    projectStore: new InMemoryProjectStore(documents),
    settingsStore: {
      load: jest.fn(async (): Promise<Settings | null> => storedSettings),
      save: jest.fn(async (next: Settings): Promise<{ status: 'saved' | 'failed' }> => {
        storedSettings = next;
        return { status: 'saved' };
      }),
    },
    exportCache: { writeTextFile: jest.fn(writeTextFile), clear: jest.fn(async () => cachedFiles.clear()) },
    filePicker: { pickFile: jest.fn(async (): Promise<PickedFile | null> => null) },
    pdfRenderer: {
      renderPdf: jest.fn(({ html, fileName }) => writeTextFile(fileName, html, 'application/pdf')),
    },
    shareSheet: {
      shareFile: jest.fn(async (file: ExportedFile) => {
        sharedFiles.push({ ...file, text: cachedFiles.get(file.uri)! });
      }),
    },
    playHaptic: jest.fn(),
    keepScreenAwake: jest.fn(() => releaseKeepAwake),
    interceptBackButton: (onPress: () => void) => {
      backButtonHandlers.push(onPress);
      return () => void backButtonHandlers.splice(backButtonHandlers.indexOf(onPress), 1);
    },
    createId: createIdGenerator('new'),
    getCurrentTime: () => CURRENT_TIME,
  } satisfies AppServices;

  return {
    ...services,
    cachedFiles,
    sharedFiles,
    releaseKeepAwake,
    pressBackButton: () => backButtonHandlers.at(-1)?.(),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
