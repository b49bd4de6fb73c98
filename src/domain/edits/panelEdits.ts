import { getFeedGraph } from '../feedGraph/buildFeedGraph';
import type { FeedGraph } from '../feedGraph/feedNode';
import { canFeedPanel } from '../feedGraph/queries';
import type { ProjectDocument } from '../model/document';
import { findMainBreaker, getProjectIndex } from '../model/projectIndex';
import { getNumberedName } from '../model/recordDefaults';
import { createBreaker, createPanel } from '../model/recordFactories';
import { breakerSchema, type Panel } from '../model/schemas';
import { findBreakerBeyondSlotCount } from '../panelLayout/panelChanges';
import { deleteEntity } from './deleteEntity';
import {
  acceptEdit,
  combineEdits,
  rejectEdit,
  upsertRecord,
  type DocumentEdit,
  type RuleViolation,
} from './editResult';

/** Returns "Main Panel" for a project's first panel, and a numbered sub-panel after that. */
export function createDefaultPanel(document: ProjectDocument, id: string, slotCount: number): Panel {
  const isFirst = document.panels.length === 0;
  return createPanel({
    id,
    projectId: document.project.id,
    name: isFirst ? 'Main Panel' : getNumberedName('Sub-panel', document.panels),
    kind: isFirst ? 'main' : 'sub',
    slotCount,
  });
}

function findFeedViolation(graph: FeedGraph, panel: Panel): RuleViolation | undefined {
  const previous = graph.panelsById.get(panel.id);
  const sourceId = panel.fedFromBreakerId ?? panel.fedFromPanelId;
  if (sourceId === null || sourceId === (previous?.fedFromBreakerId ?? previous?.fedFromPanelId)) {
    return undefined;
  }
  const sourcePanelId = graph.breakersById.get(sourceId)?.panelId ?? sourceId;
  if (!graph.panelsById.has(sourcePanelId)) return { code: 'record_not_found' };
  return canFeedPanel(graph, sourcePanelId, panel.id)
    ? undefined
    : { code: 'panel_feed_cycle', panelId: panel.id };
}

/** Adds, updates or deletes the record of the main breaker, so that it agrees with `panel`. */
function syncMainWithPanel(panel: Panel): DocumentEdit {
  return (document, context) => {
    const main = findMainBreaker(getProjectIndex(document), panel.id);
    const hasMain = panel.hasMainBreaker ?? panel.mainAmps !== null;
    if (!hasMain) {
      return main ? deleteEntity({ type: 'breaker', id: main.id })(document, context) : acceptEdit(document);
    }
    // A rating outside the range of `Breaker.amps` is stored on the panel only.
    const amps = breakerSchema.shape.amps.safeParse(panel.mainAmps).data ?? null;
    if (main?.amps === amps) return acceptEdit(document);
    const record =
      main ?? createBreaker({ id: context.createId(), panelId: panel.id, type: 'main', poles: 2 });
    return acceptEdit(upsertRecord(document, 'breakers', { ...record, amps }));
  };
}

function writePanel(panel: Panel): DocumentEdit {
  return (document) => {
    const panelBreakers = document.breakers.filter(({ panelId }) => panelId === panel.id);
    const breaker = findBreakerBeyondSlotCount(panelBreakers, panel.slotCount);
    if (breaker)
      return rejectEdit({ code: 'slot_count_too_small', panelId: panel.id, breakerId: breaker.id });
    const violation = findFeedViolation(getFeedGraph(document), panel);
    if (violation) return rejectEdit(violation);
    const fedFromPanelId = panel.fedFromBreakerId === null ? panel.fedFromPanelId : null;
    return acceptEdit(upsertRecord(document, 'panels', { ...panel, fedFromPanelId }));
  };
}

/** Adds `panel`, or replaces the panel that has its ID, together with its main breaker. */
export function savePanel(panel: Panel): DocumentEdit {
  return combineEdits(syncMainWithPanel(panel), writePanel(panel));
}
