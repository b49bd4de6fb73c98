import { collectReachable, isDefined, removeDuplicates } from '../collections';
import { getItemNodes, listSourceNodes, type FeedGraph } from '../feedGraph/feedNode';
import { listSharedNeutralPartners } from '../model/projectIndex';
import type { Breaker, Circuit, Panel } from '../model/schemas';
import type { TroubleshootSession, TroubleshootStep } from '../model/troubleshootSchemas';
import { isSuspectPanel } from '../wiringRules/suspectPanel';

export type RecordedHazard =
  | { code: 'shared_neutral'; circuits: Circuit[] }
  | { code: 'aluminum_branch'; circuits: Circuit[] }
  | { code: 'suspect_panel'; panels: Panel[] }
  | { code: 'backfeed'; breakers: Breaker[] };

const MAX_SMALL_BRANCH_AMPS = 20;
const SMALL_BRANCH_GAUGES: readonly Circuit['wireGauge'][] = ['14', '12', '10'];

/** Aluminum feeders are normal. Without an amperage the gauge decides, and without a gauge the poles do. */
function isAluminumBranch(graph: FeedGraph, { wireMaterial, wireGauge, breakerId }: Circuit): boolean {
  if (wireMaterial !== 'aluminum') return false;
  const breaker = graph.breakersById.get(breakerId ?? '');
  if (isDefined(breaker?.amps)) return breaker.amps <= MAX_SMALL_BRANCH_AMPS;
  return wireGauge === null ? breaker?.poles !== 2 : SMALL_BRANCH_GAUGES.includes(wireGauge);
}

/** Returns the hazard conditions that the current record shows at or upstream of the session's items. */
export function listRecordedHazards(
  graph: FeedGraph,
  session: TroubleshootSession,
  steps: readonly TroubleshootStep[],
): RecordedHazard[] {
  const startNodes = [session.targetId, ...steps.map((step) => step.refId)].flatMap((id) =>
    getItemNodes(graph, id),
  );
  const itemIds = [...collectReachable(startNodes, listSourceNodes)].map(({ item }) => item.id);
  const circuits = removeDuplicates(
    itemIds.flatMap((id) => graph.circuitsById.get(id) ?? graph.circuitsByBreakerId.get(id) ?? []),
  );
  const tracedPanels = itemIds.map((id) => graph.panelsById.get(id)).filter(isDefined);

  const sharedCircuits = (session.symptom === 'flickering' ? circuits : []).flatMap((circuit) => {
    const partners = listSharedNeutralPartners(graph, circuit);
    return partners.length > 0 ? [circuit, ...partners] : [];
  });
  const aluminumCircuits = circuits.filter((circuit) => isAluminumBranch(graph, circuit));
  // A trace that reaches no panel could lead to any of them.
  const panels = (tracedPanels.length > 0 ? tracedPanels : graph.panels).filter(isSuspectPanel);
  const breakers = itemIds
    .flatMap((id) => graph.breakersById.get(id) ?? [])
    .filter((breaker) => breaker.role === 'backfeed');

  const hazards: RecordedHazard[] = [];
  if (sharedCircuits.length > 0)
    hazards.push({ code: 'shared_neutral', circuits: removeDuplicates(sharedCircuits) });
  if (aluminumCircuits.length > 0) hazards.push({ code: 'aluminum_branch', circuits: aluminumCircuits });
  if (panels.length > 0) hazards.push({ code: 'suspect_panel', panels });
  if (breakers.length > 0) hazards.push({ code: 'backfeed', breakers });
  return hazards;
}
