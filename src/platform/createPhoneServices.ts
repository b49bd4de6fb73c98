import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { AsyncStorageProjectStore } from '../storage/AsyncStorageProjectStore';
import { AsyncStorageSettingsStore } from '../storage/AsyncStorageSettingsStore';
import type { AppServices } from './AppServices';
import { interceptBackButton, keepScreenAwake, playHaptic } from './deviceControls';
import { expoExportCache, expoFilePicker } from './expoFiles';
import { createExpoPdfRenderer } from './expoPdfRenderer';
import { expoShareSheet } from './expoShareSheet';

export function createPhoneServices(): AppServices {
  return {
    projectStore: new AsyncStorageProjectStore(AsyncStorage),
    settingsStore: new AsyncStorageSettingsStore(AsyncStorage),
    exportCache: expoExportCache,
    filePicker: expoFilePicker,
    pdfRenderer: createExpoPdfRenderer(),
    shareSheet: expoShareSheet,
    playHaptic,
    keepScreenAwake,
    interceptBackButton,
    createId: randomUUID,
    getCurrentTime: () => new Date(),
  };
}
