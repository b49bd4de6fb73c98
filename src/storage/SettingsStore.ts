import type { Settings } from '../domain/model/settings';
import type { WriteResult } from './ProjectStore';

export interface SettingsStore {
  /** Returns the defaults when nothing valid is stored, and null when the read fails. */
  load(): Promise<Settings | null>;
  save(settings: Settings): Promise<WriteResult>;
}
