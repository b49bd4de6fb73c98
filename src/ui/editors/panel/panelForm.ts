import { z } from 'zod';

import { deleteEntity } from '../../../domain/edits/deleteEntity';
import { combineEdits, type DocumentEdit } from '../../../domain/edits/editResult';
import { savePanel } from '../../../domain/edits/panelEdits';
import { getMainSpecification } from '../../../domain/model/mainSpecification';
import type { ProjectIndex } from '../../../domain/model/projectIndex';
import { panelSchema, type Breaker, type Panel } from '../../../domain/model/schemas';
import { getBreakerNumber } from '../../../domain/panelLayout/numbering';
import { listRenumberedBreakers } from '../../../domain/panelLayout/panelChanges';
import { formatCount } from '../../../formats/text/quantityText';
import { requiredNameSchema } from '../form/formSchemas';

export const panelFormSchema = panelSchema.omit({ id: true, projectId: true }).extend({
  name: requiredNameSchema,
  manufacturer: z.string().trim(),
  model: z.string().trim(),
  removedConnectionIds: z.array(z.string()),
});

export type PanelFormValues = z.infer<typeof panelFormSchema>;

export function getPanelFormValues(index: ProjectIndex, panel: Panel): PanelFormValues {
  return { ...panel, ...getMainSpecification(index, panel), removedConnectionIds: [] };
}

export function createPanelEdit(
  panel: Panel,
  { removedConnectionIds, ...fields }: PanelFormValues,
): DocumentEdit {
  return combineEdits(
    ...removedConnectionIds.map((id) => deleteEntity({ type: 'connection', id })),
    savePanel({ ...panel, ...fields }),
  );
}

/** Returns the warning for an edit that changes printed numbers, or undefined when it changes none. */
export function describeRenumbering(
  panel: Panel,
  values: PanelFormValues,
  panelBreakers: readonly Breaker[],
): string | undefined {
  const breakers = listRenumberedBreakers(panel, values, panelBreakers);
  const [example] = breakers;
  if (!example) return undefined;
  const exampleText = `breaker ${getBreakerNumber(panel, example)} becomes ${getBreakerNumber(values, example)}`;
  return `This renumbers ${formatCount(breakers.length, 'breaker')}: ${exampleText}. Reprint the door card and any labels afterwards.`;
}
