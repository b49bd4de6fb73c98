import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PdfRenderer } from './AppServices';
import { prepareExportFile } from './expoFiles';

export const PDF_TIMEOUT_MS = 120_000;

function rejectOnTimeout<Result>(promise: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`printToFileAsync exceeded ${PDF_TIMEOUT_MS} ms`)),
      PDF_TIMEOUT_MS,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function createExpoPdfRenderer(): PdfRenderer {
  // Concurrent calls to printToFileAsync never settle.
  let isRendering = false;
  return {
    async renderPdf({ html, fileName, pageSize }) {
      if (isRendering) throw new Error(`renderPdf("${fileName}") was called while another call is running`);
      isRendering = true;
      try {
        // Android's WebView otherwise scales text by the system font size.
        const options = { html, ...pageSize, textZoom: 100 };
        const { uri } = await rejectOnTimeout(printToFileAsync(options));
        const file = prepareExportFile(fileName);
        await new File(uri).move(file);
        return { uri: file.uri, name: fileName, mimeType: 'application/pdf' };
      } finally {
        isRendering = false;
      }
    },
  };
}
