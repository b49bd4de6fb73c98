import { shareAsync } from 'expo-sharing';

import type { ExportMimeType, ShareSheet } from './AppServices';

const UNIFORM_TYPE_IDENTIFIERS: Record<ExportMimeType, string> = {
  'application/json': 'public.json',
  'application/pdf': 'com.adobe.pdf',
  'text/csv': 'public.comma-separated-values-text',
};

export const expoShareSheet: ShareSheet = {
  shareFile: ({ uri, name, mimeType }) =>
    shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType], dialogTitle: name }),
};
