import { collectReachable } from '../../../domain/collections';
import type { Breaker, Panel } from '../../../domain/model/schemas';
import { getBreakerNumber } from '../../../domain/panelLayout/numbering';
import { joinDetails } from '../../text/quantityText';
import { getNameKey } from '../panelNames';
import type { ImportContext } from './ImportContext';
import type { ProjectDraft } from './ProjectDraft';

const FEEDER_LABEL_PATTERN = /panel|\bsub\b|feed/i;

function isAtOrBelow(draft: ProjectDraft, panel: Panel, ancestor: Panel): boolean {
  return collectReachable([panel.id], (panelId) => {
    const { fedFromBreakerId, fedFromPanelId } = draft.panels.get(panelId) ?? {};
    const parentId = draft.getBreaker(fedFromBreakerId)?.panelId ?? fedFromPanelId;
    return parentId ? [parentId] : [];
  }).has(ancestor.id);
}

/** An option's value is not the breaker's ID, which differs in each plan. */
function listFeederOptions(
  draft: ProjectDraft,
  panel: Panel,
  statedFeeder: Breaker | undefined,
): { value: string; label: string; detail: string; breaker: Breaker }[] {
  const canFeed = (breaker: Breaker): boolean =>
    breaker.id === statedFeeder?.id ||
    (breaker.type !== 'main' && (breaker.poles === 2 || FEEDER_LABEL_PATTERN.test(breaker.label)));
  return [...draft.panels.values()]
    .filter((source) => !isAtOrBelow(draft, source, panel))
    .flatMap((source) =>
      draft
        .listBreakers(source.id)
        .filter(canFeed)
        .map((breaker) => {
          const label = joinDetails(getBreakerNumber(source, breaker) ?? 'No slot', breaker.label);
          return { value: `${source.name}:${label}`, label, detail: source.name, breaker };
        }),
    );
}

/** Decides what feeds each new panel. `statedFeeders` is keyed by the `getNameKey` of the fed panel. */
export function resolveFeeds(statedFeeders: ReadonlyMap<string, Breaker>, context: ImportContext): void {
  const { draft, decisions } = context;
  const newPanels = [...draft.panels.values()].filter(({ id }) => !draft.recorded.panelsById.has(id));
  const unfedPanels = newPanels.filter(({ name }) => !statedFeeders.has(getNameKey(name)));
  const mainPanel =
    draft.recorded.panels.length === 0
      ? (unfedPanels.find(({ name }) => /\bmain\b/i.test(name)) ??
        unfedPanels.find(({ name }) => !/\bsub/i.test(name)))
      : undefined;
  // The main panel comes last, so that its options exclude the panels that it feeds.
  for (const panel of [
    ...newPanels.filter((each) => each !== mainPanel),
    ...(mainPanel ? [mainPanel] : []),
  ]) {
    const statedFeeder = statedFeeders.get(getNameKey(panel.name));
    const feederOptions = listFeederOptions(draft, panel, statedFeeder);
    const statedOption = feederOptions.find(({ breaker }) => breaker.id === statedFeeder?.id);
    const likelyOptions = feederOptions.filter(({ breaker }) => FEEDER_LABEL_PATTERN.test(breaker.label));
    const likelyOption = statedOption ?? (likelyOptions.length === 1 ? likelyOptions[0] : undefined);
    const answer = decisions.inferOrAsk(
      {
        id: `feed:${panel.name}`,
        topic: 'wiring',
        title: `Which breaker feeds ${panel.name}?`,
        options: [
          ...feederOptions,
          { value: 'unknown', label: 'Another one, or I don’t know yet' },
          { value: 'main', label: 'None: it is a main panel' },
        ],
      },
      panel === mainPanel ? 'main' : likelyOption?.value,
      panel === mainPanel || statedOption !== undefined,
    );
    const feeder = feederOptions.find(({ value }) => value === answer)?.breaker;
    const kind = answer === 'main' ? 'main' : 'sub';
    draft.panels.set(panel.id, { ...panel, kind, fedFromBreakerId: feeder?.id ?? null });
  }
}
