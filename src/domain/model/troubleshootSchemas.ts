import { z } from 'zod';

import { idSchema, optionalTextSchema, timestampSchema } from './schemas';

export const SYMPTOMS = ['room_dead', 'device_dead', 'breaker_trips', 'flickering'] as const;

/** `targetId` and `refId` may name a deleted record: history never blocks a delete. */
export const troubleshootSessionSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  symptom: z.enum(SYMPTOMS),
  targetType: z.string(),
  targetId: z.string(),
  startedAt: timestampSchema,
  status: z.enum(['open', 'resolved', 'abandoned']),
  acknowledgedSafety: z.boolean(),
});

export const troubleshootStepSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  order: z.int(),
  text: z.string(),
  refType: z.string(),
  refId: z.string(),
  result: z.enum(['pending', 'pass', 'fail', 'skip']),
  powerObservation: z.enum(['energized', 'deenergized', 'unknown']).default('unknown'),
  note: optionalTextSchema,
});

export type TroubleshootSession = z.infer<typeof troubleshootSessionSchema>;
export type TroubleshootStep = z.infer<typeof troubleshootStepSchema>;
export type Symptom = TroubleshootSession['symptom'];
