import { z } from 'zod';

import { slotCountSchema } from './schemas';

export const MAX_UNITS_LABEL_LENGTH = 8;
export const MAX_PREPARER_NAME_LENGTH = 80;

export const settingsSchema = z.object({
  unitsLabel: z.string().min(1).max(MAX_UNITS_LABEL_LENGTH).default('A'),
  defaultSlotCount: slotCountSchema.default(30),
  paperSize: z.enum(['letter', 'a4']).default('letter'),
  preparerName: z.string().max(MAX_PREPARER_NAME_LENGTH).default(''),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
