import { memoizeByIdentity } from '../../../domain/collections';
import { getBreakerLabel } from '../../../domain/feedGraph/breakerLabel';
import type { FeedGraph } from '../../../domain/feedGraph/feedNode';
import { listFedPanels } from '../../../domain/feedGraph/queries';
import type { Breaker } from '../../../domain/model/schemas';
import { listFindings } from '../../../domain/wiringRules/listFindings';
import { BREAKER_TYPE_NAMES, findBreakerNumber } from '../../../formats/text/breakerText';
import { panelColors } from '../../theme/panelColors';

interface Caption {
  readonly text: string;
  readonly color: string;
}

export interface BreakerAppearance {
  readonly breaker: Breaker;
  /** The user's label, or else the derived one. Empty when there is neither. */
  readonly label: string;
  readonly caption: Caption | undefined;
  readonly circuitColors: readonly string[];
  readonly hasFinding: boolean;
  readonly spokenLabel: string;
}

export const getFlaggedBreakerIds = memoizeByIdentity(
  (graph: FeedGraph) => new Set(listFindings(graph).flatMap((finding) => finding.breakerIds)),
);

/** Most important first. The card has room for the first one, and a screen reader reads them all. */
function listCaptions(graph: FeedGraph, breaker: Breaker, label: string): Caption[] {
  const { cardAlert, cardCaption, cardLink, cardWarning } = panelColors;
  const isMain = breaker.type === 'main';
  const circuitCount = graph.circuitsByBreakerId.get(breaker.id)?.length ?? 0;
  const captions = [
    breaker.state === 'tripped' && { text: 'Tripped', color: cardAlert },
    breaker.role === 'backfeed' && { text: 'Backfeed', color: cardWarning },
    breaker.state === 'off' && { text: 'Marked off', color: cardCaption },
    listFedPanels(graph, breaker.id).length > 0 && { text: 'Sub-panel', color: cardLink },
    breaker.role === 'spare' && { text: 'Spare', color: cardCaption },
    breaker.type !== 'standard' && { text: BREAKER_TYPE_NAMES[breaker.type], color: cardCaption },
    circuitCount > 1 && { text: `${circuitCount} circuits`, color: cardCaption },
    breaker.poles === 2 && circuitCount <= 1 && !isMain && { text: '240 V', color: cardCaption },
  ];
  return captions.filter((caption) => caption !== false).filter(({ text }) => text !== label);
}

function getSpokenName(graph: FeedGraph, breaker: Breaker): string {
  const breakerNumber = findBreakerNumber(graph, breaker);
  if (breakerNumber !== null) return `Breaker ${breakerNumber}`;
  return breaker.type === 'main' ? 'Main breaker' : 'Unplaced breaker';
}

export function formatSpokenAmps(amps: number | null): string {
  return amps === null ? 'amperage not recorded' : `${amps} amps`;
}

export function getBreakerAppearance(graph: FeedGraph, breaker: Breaker): BreakerAppearance {
  const label = getBreakerLabel(graph, breaker);
  const captions = listCaptions(graph, breaker, label);
  const hasFinding = getFlaggedBreakerIds(graph).has(breaker.id);
  const isLabelRedundant = breaker.slot === null && breaker.type === 'main' && label === 'Main';
  const spokenParts = [
    getSpokenName(graph, breaker),
    !isLabelRedundant && (label || 'no label'),
    formatSpokenAmps(breaker.amps),
    ...captions.map(({ text }) => text),
    hasFinding && 'worth checking',
  ];
  return {
    breaker,
    label,
    caption: captions[0],
    circuitColors: (graph.circuitsByBreakerId.get(breaker.id) ?? []).map(({ color }) => color),
    hasFinding,
    spokenLabel: spokenParts.filter(Boolean).join(', '),
  };
}
