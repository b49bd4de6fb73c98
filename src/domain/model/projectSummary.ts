import { z } from 'zod';

import { getFeedGraph } from '../feedGraph/buildFeedGraph';
import { countMappedDevices } from '../feedGraph/queries';
import { getPanelLayout } from '../panelLayout/layout';
import type { ProjectDocument } from './document';
import type { ProjectIndex } from './projectIndex';
import { projectSchema } from './schemas';

export const THUMBNAIL_ROW_COUNT = 6;

/** What a project card shows. It is stored in the index, so the list reads no document. */
export const projectSummarySchema = projectSchema
  .pick({ id: true, name: true, addressLabel: true, setupStep: true, updatedAt: true })
  .extend({
    deviceCount: z.int(),
    mappedDeviceCount: z.int(),
    /** Circuit colors of the top rows of the main panel, in reading order. */
    thumbnailColors: z.array(z.string().nullable()),
  });

export type ProjectSummary = z.infer<typeof projectSummarySchema>;

function getThumbnailColors(index: ProjectIndex): (string | null)[] {
  const colors = new Array<string | null>(THUMBNAIL_ROW_COUNT * 2).fill(null);
  const panel = index.panels.find(({ kind }) => kind === 'main') ?? index.panels[0];
  if (!panel) return colors;
  for (const { breaker, side, spans } of getPanelLayout(panel, index.breakersByPanelId.get(panel.id) ?? [])
    .breakerCells) {
    const firstRowIndex = Math.floor(spans[0].halfRowIndex / 2);
    const endRowIndex = Math.min(firstRowIndex + breaker.poles, THUMBNAIL_ROW_COUNT);
    for (let rowIndex = firstRowIndex; rowIndex < endRowIndex; rowIndex += 1) {
      colors[rowIndex * 2 + (side === 'left' ? 0 : 1)] =
        index.circuitsByBreakerId.get(breaker.id)?.[0]?.color ?? null;
    }
  }
  return colors;
}

export function summarizeProject(document: ProjectDocument): ProjectSummary {
  const graph = getFeedGraph(document);
  const { id, name, addressLabel, setupStep, updatedAt } = document.project;
  return {
    id,
    name,
    addressLabel,
    setupStep,
    updatedAt,
    deviceCount: graph.devices.length,
    mappedDeviceCount: countMappedDevices(graph),
    thumbnailColors: getThumbnailColors(graph),
  };
}
