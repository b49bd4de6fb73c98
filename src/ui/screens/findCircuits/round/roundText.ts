import type { FeedGraph } from '../../../../domain/feedGraph/feedNode';
import { formatBreakerBadge } from '../../../../formats/text/breakerText';
import { formatBreakerLocation } from '../../../../formats/text/circuitTestText';
import { describeEntity } from '../../../../formats/text/entityText';
import { joinDetails } from '../../../../formats/text/quantityText';

/** The wording that differs between the test of a breaker and that of a GFCI outlet. */
export interface RoundText {
  readonly checkTitle: string;
  readonly location: string;
  readonly startLabel: string;
  readonly markTitle: string;
  readonly markInstruction: string;
  readonly restoreInstruction: string;
  readonly restoredLabel: string;
  readonly emptyResultAdvice: string;
}

export function getRoundText(graph: FeedGraph, interrupterId: string): RoundText {
  const breaker = graph.breakersById.get(interrupterId);
  if (breaker) {
    const badge = formatBreakerBadge(graph, breaker);
    return {
      checkTitle: joinDetails(`Breaker ${badge}`, breaker.label),
      location: `${formatBreakerLocation(graph, breaker)}.`,
      startLabel: `They work · Test ${badge}`,
      markTitle: `Turn off breaker ${badge}`,
      markInstruction: 'Tap everything that lost power, then turn it back on.',
      restoreInstruction: `Turn breaker ${badge} back on`,
      restoredLabel: `${badge} is back on`,
      emptyResultAdvice:
        'It may feed something out of sight: the attic, outdoors, a doorbell or smoke alarms.',
    };
  }
  const { name, location } = describeEntity(graph, { type: 'device', id: interrupterId });
  return {
    checkTitle: name,
    location: `GFCI outlet, ${location}.`,
    startLabel: 'They work · Test it',
    markTitle: `Press TEST on ${name}`,
    markInstruction: 'Tap everything else that lost power, then press RESET.',
    restoreInstruction: `Press RESET on ${name}`,
    restoredLabel: 'It is reset',
    emptyResultAdvice:
      'It may protect only itself. If its own sockets kept power after TEST, have an electrician look at it.',
  };
}
