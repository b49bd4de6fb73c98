import type { ProjectDocument } from '../../../src/domain/model/document';
import type { Preview } from '../support/Preview';
import type { HomeName } from './homes';

export type CaptureScreenshot = (name: string) => Promise<void>;

/** A path through the app that starts at the Projects list and runs once for each of its homes. */
export interface Scene {
  readonly name: string;
  readonly homes: readonly HomeName[];
  readonly transformHome?: (document: ProjectDocument) => ProjectDocument;
  readonly run: (preview: Preview, capture: CaptureScreenshot) => Promise<void>;
}
