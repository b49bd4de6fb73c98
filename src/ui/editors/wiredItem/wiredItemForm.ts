import { z } from 'zod';

import { connectionSchema, deviceSchema, junctionBoxSchema } from '../../../domain/model/schemas';
import { requiredNameSchema } from '../form/formSchemas';

const sharedFields = { name: requiredNameSchema, sources: z.array(connectionSchema) };

export const junctionBoxFormSchema = junctionBoxSchema.extend(sharedFields);
export const deviceFormSchema = deviceSchema
  .omit({ circuitVerifiedAt: true, pendingInterrupterIds: true })
  .extend(sharedFields);

/** The fields that the two forms have in common. */
export type WiredItemValues = z.infer<typeof junctionBoxFormSchema>;
export type DeviceValues = z.infer<typeof deviceFormSchema>;
