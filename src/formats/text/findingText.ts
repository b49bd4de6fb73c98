import type { FeedGraph } from '../../domain/feedGraph/feedNode';
import type { Finding, FindingCategory } from '../../domain/wiringRules/finding';
import { describeEntity, formatWire } from './entityText';
import { formatAmps, formatWatts } from './quantityText';

export const LOOP_MESSAGE = 'Loop detected';
export const TWO_BREAKERS_MESSAGE = 'Fed from two breakers';

export const FINDING_CATEGORY_NAMES: Record<FindingCategory, string> = {
  wiring: 'Wiring and load',
  information: 'Good to know',
  map_gap: 'Gaps in the map',
};

export interface FindingText {
  readonly title: string;
  /** Full sentences that name the item. */
  readonly detail: string;
}

const UNCLEAR_LABEL_TEXTS = {
  blank: 'has no label, and nothing is mapped to it',
  duplicate: 'has the same label as another breaker in its panel',
  generic: 'has a label that does not say where',
};

export function describeFinding(graph: FeedGraph, finding: Finding, unitsLabel: string): FindingText {
  const { name, location } = describeEntity(graph, finding.item);
  const subject = location ? `${name} (${location})` : name;
  switch (finding.code) {
    case 'breaker_large_for_wire': {
      const circuit = graph.circuitsById.get(finding.item.id);
      return {
        title: 'Breaker is large for its wire',
        detail: `${subject} has a ${formatAmps(finding.amps, unitsLabel)} breaker on ${circuit ? formatWire(circuit) : 'its'} wire, which usually takes ${formatAmps(finding.maxAmps, unitsLabel)} at most. Ask an electrician.`,
      };
    }
    case 'panel_not_protected':
      return {
        title: 'Panel may not be protected',
        detail: `${subject} has a ${formatAmps(finding.busAmps, unitsLabel)} bus, but the smallest breaker that protects it is ${formatAmps(finding.protectionAmps, unitsLabel)}. Ask an electrician.`,
      };
    case 'shared_neutral_on_one_leg':
      return {
        title: 'Shared neutral on one leg',
        detail: `${subject} shares a neutral with ${graph.circuitsById.get(finding.partnerCircuitId)?.name}, and both seem to be on the same leg, which can overload that wire. Ask an electrician.`,
      };
    case 'load_exceeds_breaker':
      return {
        title: 'Recorded load exceeds the breaker',
        detail: `${subject} draws ${formatWatts(finding.totalWatts)} if all run at once. Its breaker allows ${formatWatts(finding.capacityWatts)}${finding.isContinuous ? ' for three hours or more' : ''}.`,
      };
    case 'no_gfci_protection':
      return {
        title: 'No GFCI protection recorded',
        detail: `${subject} is where an outlet usually has a GFCI breaker or outlet ahead of it.`,
      };
    case 'unclear_label':
      return { title: 'Unclear label', detail: `${subject} ${UNCLEAR_LABEL_TEXTS[finding.reason]}.` };
    case 'loop':
      return {
        title: LOOP_MESSAGE,
        detail: `${subject} is recorded as feeding something that also feeds it.`,
      };
    case 'two_feeds':
      return {
        title: TWO_BREAKERS_MESSAGE,
        detail: `${subject} is recorded as getting power from more than one breaker.`,
      };
    case 'device_without_circuit':
      return {
        title: 'No circuit yet',
        detail: `${subject} is not on a circuit, so its breaker is unknown.`,
      };
    case 'circuit_without_breaker':
      return { title: 'No breaker yet', detail: `The circuit ${subject} is not linked to a breaker.` };
    case 'unplaced_breaker':
      return { title: 'Breaker has no slot', detail: `${subject} has not been placed in its panel.` };
    case 'unfed_sub_panel':
      return { title: 'Sub-panel has no feed', detail: `Nothing is recorded as feeding ${subject}.` };
  }
}
