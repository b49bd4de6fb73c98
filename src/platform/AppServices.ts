import type { PdfRequest } from '../formats/pdf/base/pdfRequest';
import type { ProjectStore } from '../storage/ProjectStore';
import type { SettingsStore } from '../storage/SettingsStore';

export type ExportMimeType = 'application/json' | 'application/pdf' | 'text/csv';

export interface ExportedFile {
  readonly uri: string;
  readonly name: string;
  readonly mimeType: ExportMimeType;
}

export interface ExportCache {
  /** Writes UTF-8 text, replacing a file of the same name. Rejects on failure. */
  writeTextFile(name: string, text: string, mimeType: ExportMimeType): Promise<ExportedFile>;
  /** Deletes every exported file and every cached copy of a picked file. Rejects on failure. */
  clear(): Promise<void>;
}

export interface PickedFile {
  readonly name: string;
  readonly byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. Rejects on failure. */
  pickFile(): Promise<PickedFile | null>;
}

export interface PdfRenderer {
  /** Rejects on failure, on timeout, and while another call is running. */
  renderPdf(request: PdfRequest): Promise<ExportedFile>;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, whether or not the user sent the file. Rejects on failure. */
  shareFile(file: ExportedFile): Promise<void>;
}

export type HapticFeedback = 'selection' | 'success' | 'error';

/** Everything that the app needs from the device. */
export interface AppServices {
  readonly projectStore: ProjectStore;
  readonly settingsStore: SettingsStore;
  readonly exportCache: ExportCache;
  readonly filePicker: FilePicker;
  readonly pdfRenderer: PdfRenderer;
  readonly shareSheet: ShareSheet;
  readonly playHaptic: (feedback: HapticFeedback) => void;
  /** Keeps the screen on until the returned function is called. */
  readonly keepScreenAwake: () => () => void;
  /** Handles the Android back button with `onPress` until the returned function is called. */
  readonly interceptBackButton: (onPress: () => void) => () => void;
  readonly createId: () => string;
  readonly getCurrentTime: () => Date;
}
