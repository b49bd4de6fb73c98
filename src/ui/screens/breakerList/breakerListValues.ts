import { z } from 'zod';

import { updateChangedFields } from '../../../domain/edits/breakerEdits';
import { combineEdits, type DocumentEdit } from '../../../domain/edits/editResult';
import type { Breaker } from '../../../domain/model/schemas';
import { breakerFormSchema } from '../../editors/breaker/breakerForm';

/** `rows[i]` belongs to the breaker at index i of the list. */
export const breakerListSchema = z.object({
  rows: z.array(breakerFormSchema.pick({ label: true, amps: true })),
});

export type BreakerListValues = z.infer<typeof breakerListSchema>;

export function createBreakerListEdit(
  breakers: readonly Breaker[],
  { rows }: BreakerListValues,
): DocumentEdit {
  return combineEdits(
    ...breakers.map((breaker, rowIndex) => updateChangedFields(breaker, rows[rowIndex] ?? {})),
  );
}
