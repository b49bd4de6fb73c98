import type { FeedGraph } from '../../domain/feedGraph/feedNode';
import {
  listAffectedDevices,
  type ShutoffEntry,
  type ShutoffReason,
} from '../../domain/feedGraph/shutoffList';
import type { Device } from '../../domain/model/schemas';
import { formatBreakerPosition, formatBreakerWithPanel } from './breakerText';
import { capitalizeText, formatCount, formatNameList } from './quantityText';

export const TEST_BEFORE_TOUCHING = 'Test before touching.';
export const PANEL_SHUTOFF_CAVEAT =
  'The incoming wires, part of a split-bus panel, and anything on a solar, battery or generator breaker can stay live with the main off.';

const MAX_NAMED_DEVICE_COUNT = 3;

const REASON_TEXTS: Record<ShutoffReason, string | null> = {
  feeds_item: null,
  same_box: 'Another circuit in the same box.',
  connected_wiring: 'Joined to it by recorded wiring.',
  shared_neutral: 'Shares a neutral wire with it.',
  backfeed: 'Solar, battery or generator supply.',
};

export interface ShutoffText {
  readonly title: string;
  readonly position: string | null;
  readonly sentences: string[];
  readonly criticalLoadWarning: string | null;
}

function describeOtherDevices(
  devices: readonly Device[],
): Pick<ShutoffText, 'sentences' | 'criticalLoadWarning'> {
  const names = formatNameList(
    devices.map(({ name }) => name),
    MAX_NAMED_DEVICE_COUNT,
  );
  const criticalNames = devices.filter((device) => device.isCriticalLoad).map(({ name }) => name);
  return {
    sentences:
      devices.length > 0 ? [`Also turns off ${formatCount(devices.length, 'other device')}: ${names}.`] : [],
    criticalLoadWarning: criticalNames.length > 0 ? `Must stay on: ${formatNameList(criticalNames)}` : null,
  };
}

export function describeShutoffEntry(graph: FeedGraph, entry: ShutoffEntry, itemId: string): ShutoffText {
  const otherDevices = listAffectedDevices(graph, entry, itemId);
  if (entry.kind === 'panel_main') {
    return {
      title: `Main breaker, ${entry.panel.name}`,
      position: null,
      ...describeOtherDevices(otherDevices),
    };
  }
  const reasonText = REASON_TEXTS[entry.reason];
  const reasons = reasonText ? [reasonText] : [];
  if (entry.kind === 'unknown') {
    const gapText = entry.circuit
      ? `The circuit ${entry.circuit.name} has no breaker yet.`
      : 'What feeds it has not been recorded.';
    return {
      title: 'Breaker unknown',
      position: null,
      sentences: [...reasons, gapText],
      criticalLoadWarning: null,
    };
  }
  const { sentences, criticalLoadWarning } = describeOtherDevices(otherDevices);
  const position = formatBreakerPosition(graph, entry.breaker);
  return {
    title: capitalizeText(formatBreakerWithPanel(graph, entry.breaker)),
    position: position && capitalizeText(position),
    sentences: [...reasons, ...sentences],
    criticalLoadWarning,
  };
}
