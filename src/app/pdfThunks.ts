import type { ProjectDocument } from '../domain/model/document';
import type { PdfContext, PdfDocument } from '../formats/pdf/base/pageShell';
import { createPdfRequest } from '../formats/pdf/base/pdfRequest';
import type { ExportedFile } from '../platform/AppServices';
import { selectDocument, selectSettings } from './selectors';
import type { AppThunk } from './store';

export type PdfLayout = (document: ProjectDocument, context: PdfContext) => PdfDocument;

/** Writes a PDF of the open project, after any pending edit. Rejects when rendering fails. */
export function writePdfFile(layOutPdf: PdfLayout): AppThunk<ExportedFile> {
  return async (_, getState, { services, enqueue }) => {
    // Rendering can take seconds, so it runs outside the write queue.
    const state = await enqueue(async () => getState());
    const document = selectDocument(state);
    const context = {
      project: document.project,
      settings: selectSettings(state),
      createdAt: services.getCurrentTime(),
    };
    return services.pdfRenderer.renderPdf(createPdfRequest(layOutPdf(document, context)));
  };
}
