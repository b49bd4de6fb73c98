import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../domain/model/settings';
import { parseJson } from '../formats/json';
import type { WriteResult } from './ProjectStore';
import type { SettingsStore } from './SettingsStore';
import { serializePadded, type StorageBackend } from './StorageBackend';
import { SETTINGS_KEY } from './storageKeys';

export class AsyncStorageSettingsStore implements SettingsStore {
  constructor(private readonly backend: StorageBackend) {}

  async load(): Promise<Settings | null> {
    try {
      const text = await this.backend.getItem(SETTINGS_KEY);
      return settingsSchema.safeParse(parseJson(text ?? '')).data ?? DEFAULT_SETTINGS;
    } catch {
      return null;
    }
  }

  async save(settings: Settings): Promise<WriteResult> {
    try {
      await this.backend.setItem(SETTINGS_KEY, serializePadded(settings));
      return { status: 'saved' };
    } catch {
      return { status: 'failed' };
    }
  }
}
