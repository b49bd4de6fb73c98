import { getFeedGraph } from '../../domain/feedGraph/buildFeedGraph';
import { COLLECTION_NAME_BY_RECORD_TYPE, type ProjectDocument } from '../../domain/model/document';
import type { Device, Panel } from '../../domain/model/schemas';
import { RECORD_TYPE_NAMES } from '../text/entityText';
import { formatCount, formatNameList } from '../text/quantityText';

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
