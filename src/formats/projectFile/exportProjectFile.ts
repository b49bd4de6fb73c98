import { FORMAT_VERSION, type ProjectDocument } from '../../domain/model/document';
import { getProjectIndex } from '../../domain/model/projectIndex';

export const PROJECT_FILE_EXTENSION = '.bbproj.json';

/** Returns the project file's text. `Breaker.circuitId` is derived from `Circuit.breakerId`. */
export function serializeProjectFile(document: ProjectDocument, exportedAt: Date): string {
  const { circuitsByBreakerId } = getProjectIndex(document);
  const text = JSON.stringify({
    formatVersion: FORMAT_VERSION,
    exportedAt: exportedAt.toISOString(),
    ...document,
    breakers: document.breakers.map((breaker) => ({
      ...breaker,
      circuitId: circuitsByBreakerId.get(breaker.id)?.[0]?.id ?? null,
    })),
  });
  // The importer takes a literal U+FFFD as a decoding error, so one in the user's text is escaped.
  return text.replaceAll('\uFFFD', '\\ufffd');
}
