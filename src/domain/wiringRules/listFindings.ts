import { memoizeByIdentity } from '../collections';
import type { FeedGraph } from '../feedGraph/feedNode';
import { checkLoad, checkSharedNeutral, checkWireSize } from './circuitChecks';
import type { Finding } from './finding';
import { checkGfciProtection } from './gfciCheck';
import { listMapGaps } from './mapGaps';
import { checkDirectory, checkPanelProtection } from './panelChecks';

export type { Finding } from './finding';

/** Returns everything that is worth checking, most serious first. Unrecorded input gives no finding. */
export const listFindings = memoizeByIdentity((graph: FeedGraph): Finding[] => [
  ...graph.circuits.flatMap((circuit) => checkWireSize(graph, circuit)),
  ...graph.panels.flatMap((panel) => checkPanelProtection(graph, panel)),
  ...graph.circuits.flatMap((circuit) => checkSharedNeutral(graph, circuit)),
  ...graph.circuits.flatMap((circuit) => checkLoad(graph, circuit)),
  ...checkGfciProtection(graph),
  ...graph.panels.flatMap((panel) => checkDirectory(graph, panel)),
  ...listMapGaps(graph),
]);
