import { z } from 'zod';

import { saveBreaker, updateBreakerCircuits } from '../../../domain/edits/breakerEdits';
import { combineEdits, type DocumentEdit } from '../../../domain/edits/editResult';
import { MAX_BREAKER_AMPS, MAX_BREAKER_LABEL_LENGTH, MIN_BREAKER_AMPS } from '../../../domain/model/limits';
import { breakerSchema, type Breaker } from '../../../domain/model/schemas';

export const COMMON_BREAKER_AMPS = [15, 20, 30, 40, 50, 60];
export const COMMON_MAIN_AMPS = [60, 100, 125, 150, 200];
export const INVALID_AMPS_MESSAGE = `Enter ${MIN_BREAKER_AMPS} to ${MAX_BREAKER_AMPS}`;
export const INVALID_LABEL_MESSAGE = `Use up to ${MAX_BREAKER_LABEL_LENGTH} characters`;

export const breakerFormSchema = breakerSchema.omit({ id: true, panelId: true }).extend({
  label: z.string().trim().pipe(breakerSchema.shape.label.unwrap()),
  circuitChanges: z.object({
    linkedCircuitIds: z.array(z.string()),
    unlinkedCircuitIds: z.array(z.string()),
    shouldCreateCircuit: z.boolean(),
  }),
});

export type BreakerFormValues = z.infer<typeof breakerFormSchema>;

export function getBreakerFormValues(breaker: Breaker): BreakerFormValues {
  const circuitChanges = { linkedCircuitIds: [], unlinkedCircuitIds: [], shouldCreateCircuit: false };
  return { ...breaker, circuitChanges };
}

export function createBreakerEdit(
  breaker: Breaker,
  { circuitChanges, ...fields }: BreakerFormValues,
): DocumentEdit {
  return combineEdits(
    saveBreaker({ ...breaker, ...fields }),
    updateBreakerCircuits(breaker.id, circuitChanges),
  );
}
