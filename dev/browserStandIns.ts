import { Dimensions } from 'react-native';

import type { AppServices, ExportedFile, PickedFile } from '../src/platform/AppServices';

function createBlobUri(content: string, type: string): string {
  return URL.createObjectURL(new Blob([content], { type }));
}

function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file
          ? {
              name: file.name,
              byteCount: file.size,
              readBytes: async () => new Uint8Array(await file.arrayBuffer()),
            }
          : null,
      );
    };
    input.click();
  });
}

function downloadFile({ uri, name }: ExportedFile): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

/** A browser cannot write a PDF, so `uri` holds its HTML and the print dialog converts it. */
function printHtml({ uri }: ExportedFile): void {
  const frame = Object.assign(document.createElement('iframe'), { src: uri, hidden: true });
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

function interceptEscapeKey(onPress: () => void): () => void {
  const handleKey = (event: KeyboardEvent): void => (event.key === 'Escape' ? onPress() : undefined);
  document.addEventListener('keyup', handleKey);
  return () => document.removeEventListener('keyup', handleKey);
}

/** Replacements for the services that need a phone. AsyncStorage itself runs on localStorage. */
export function createBrowserStandIns(): Partial<AppServices> {
  return {
    exportCache: {
      writeTextFile: async (name, text, mimeType) => ({ uri: createBlobUri(text, mimeType), name, mimeType }),
      clear: async () => undefined,
    },
    filePicker: { pickFile },
    pdfRenderer: {
      renderPdf: async ({ html, fileName }) => ({
        uri: createBlobUri(html, 'text/html'),
        name: fileName,
        mimeType: 'application/pdf',
      }),
    },
    shareSheet: {
      shareFile: async (file) => (file.mimeType === 'application/pdf' ? printHtml(file) : downloadFile(file)),
    },
    playHaptic: () => undefined,
    keepScreenAwake: () => () => undefined,
    interceptBackButton: interceptEscapeKey,
  };
}

/** A browser always reports a font scale of 1. `?fontScale=2` selects the layouts for large text. */
export function applyFontScaleParameter(): void {
  const fontScale = Number(new URLSearchParams(location.search).get('fontScale') ?? 1);
  Object.assign(Dimensions.get('window'), { fontScale });
}
