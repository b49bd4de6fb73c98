import { getFeedGraph } from '../../domain/feedGraph/buildFeedGraph';
import { COLLECTION_NAME_BY_RECORD_TYPE, type ProjectDocument } from '../../domain/model/document';
import type { Device, Panel } from '../../domain/model/schemas';
import { RECORD_TYPE_NAMES } from '../text/entityText';
import { formatCount, formatNameList } from '../text/quantityText';
import type { ImportPlan } from './planImport';

const COUNTED_TYPES = ['panel', 'breaker', 'floor', 'room', 'device'] as const;

export interface ImportSummary {
  /** "2 panels and 12 breakers", or empty when nothing is added. */
  readonly addedText: string;
  /** The number of recorded breakers and devices that change. */
  readonly updatedCount: number;
  /** The panels that gain or change a breaker, or that feed a changed device. */
  readonly panels: readonly Panel[];
  readonly devices: readonly Device[];
}

/** Relies on an import keeping the identity of each unchanged record, and removing none. */
export function summarizeImport(destination: ProjectDocument, result: ProjectDocument): ImportSummary {
  const recorded = getFeedGraph(destination);
  const graph = getFeedGraph(result);
  const breakers = result.breakers.filter((breaker) => recorded.breakersById.get(breaker.id) !== breaker);
  const devices = result.devices.filter((device) => recorded.devicesById.get(device.id) !== device);
  const deviceBreakers = devices.map(({ circuitId }) =>
    graph.breakersById.get(graph.circuitsById.get(circuitId ?? '')?.breakerId ?? ''),
  );
  const panelIds = new Set([...breakers, ...deviceBreakers].map((breaker) => breaker?.panelId));
  const addedTexts = COUNTED_TYPES.flatMap((type) => {
    const collectionName = COLLECTION_NAME_BY_RECORD_TYPE[type];
    const count = result[collectionName].length - destination[collectionName].length;
    return count > 0 ? formatCount(count, RECORD_TYPE_NAMES[type].singular) : [];
  });
  return {
    addedText: formatNameList(addedTexts),
    updatedCount: [...breakers, ...devices].filter(({ id }) => recorded.nodesByItemId.has(id)).length,
    panels: result.panels.filter(({ id }) => panelIds.has(id) || !recorded.panelsById.has(id)),
    devices,
  };
}

/** Returns the headline of the preview and the sentence under it. */
export function describePlan(
  plan: ImportPlan,
  { addedText, updatedCount }: ImportSummary,
): { title: string; message: string } {
  const waitingRows = new Set(
    plan.reports
      .filter(({ issue }) => issue.code === 'awaiting_answer')
      .map(({ source }) => source.rowNumber),
  );
  const waitingText = `${formatCount(waitingRows.size, 'row is', 'rows are')} waiting for your answer.`;
  const updatedText = `Updates ${formatCount(updatedCount, 'recorded item')}`;
  if (plan.importedRowNumbers.size > 0) {
    const hasRejectedRows = plan.reports.some(
      ({ outcome, issue }) => outcome === 'rejected' && issue.code !== 'awaiting_answer',
    );
    const sentences = [
      addedText && updatedCount > 0 && `${updatedText}.`,
      hasRejectedRows && 'Part of the sheet is left out; see Not imported.',
      waitingRows.size > 0 ? waitingText : 'Nothing is saved until you import.',
    ];
    return {
      title: addedText ? `Adds ${addedText}` : updatedText,
      message: sentences.filter(Boolean).join(' '),
    };
  }
  if (waitingRows.size > 0)
    return { title: 'This sheet can be read in more than one way', message: waitingText };
  if (
    plan.reports.some(
      ({ issue }) => issue.code === 'already_recorded' || issue.code === 'differs_from_record',
    )
  ) {
    return { title: 'Nothing new to add', message: 'This project already has these breakers or devices.' };
  }
  return {
    title: 'No breakers or devices found',
    message: 'A row needs a breaker number or a device name. Open Columns to say which column holds it.',
  };
}
