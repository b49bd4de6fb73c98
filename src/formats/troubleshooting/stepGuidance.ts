import type { FeedGraph } from '../../domain/feedGraph/feedNode';
import { listDownstreamDevices } from '../../domain/feedGraph/queries';
import type { Device } from '../../domain/model/schemas';
import {
  hasUntestedTarget,
  listCriticalLoads,
  listGfcis,
  listOtherGfcis,
} from '../../domain/troubleshooting/relatedDevices';
import { includesReset, type SessionStep, type SessionView } from '../../domain/troubleshooting/sessionView';
import { isOutageSymptom } from '../../domain/troubleshooting/symptoms';
import { getCircuitLoad } from '../../domain/wiringRules/circuitLoad';
import { formatNameList, formatNumber } from '../text/quantityText';
import { getCheckText, getLookOnlyText, type CheckText } from './checkTexts';
import { formatDeviceWithRoom } from './sessionText';

export interface DeviceList {
  readonly title: string;
  readonly devices: readonly Device[];
}

export interface StepGuidance extends CheckText {
  /** To be read before the instruction. */
  readonly warnings: readonly string[];
  readonly deviceLists: readonly DeviceList[];
  readonly hints: readonly string[];
}

export function omitEmptyLists(...lists: DeviceList[]): DeviceList[] {
  return lists.filter(({ devices }) => devices.length > 0);
}

export function listGfciCandidates(graph: FeedGraph, view: SessionView, step: SessionStep): DeviceList[] {
  if (step.kind === 'link_circuit')
    return omitEmptyLists({ title: 'GFCIs in this home', devices: listGfcis(graph) });
  const { onCircuit, withoutCircuit } = listOtherGfcis(graph, view, step.refId);
  return omitEmptyLists(
    { title: 'GFCIs on this circuit', devices: onCircuit },
    { title: 'GFCIs with no circuit recorded', devices: withoutCircuit },
  );
}

function listStepDevices(graph: FeedGraph, view: SessionView, step: SessionStep): DeviceList[] {
  if (step.kind !== 'circuit' && step.kind !== 'link_circuit') return [];
  if (isOutageSymptom(view.session.symptom)) return listGfciCandidates(graph, view, step);
  return omitEmptyLists({ title: 'On this circuit', devices: listDownstreamDevices(graph, step.refId) });
}

function listWarnings(graph: FeedGraph, view: SessionView, step: SessionStep): string[] {
  const { session, steps, isResetAllowed } = view;
  const hasReset = isResetAllowed && includesReset(session.symptom, step);
  const hasUnplugging =
    session.symptom === 'breaker_trips' && step.kind !== 'panel' && step.kind !== 'junction';
  const warnings: string[] = [];
  const criticalLoads = hasReset || hasUnplugging ? listCriticalLoads(graph, step) : [];
  if (criticalLoads.length > 0) {
    const names = formatNameList(criticalLoads.map((device) => formatDeviceWithRoom(graph, device)));
    warnings.push(`Must stay on: ${names}. This step may cut its power, so arrange a backup first.`);
  }
  if (hasReset && steps.some((other) => other.id !== step.id && other.result === 'fail')) {
    warnings.push(
      'Another check failed. If it found damage, heat or water, or tripped again, do not reset this.',
    );
  }
  return warnings;
}

function listHints(graph: FeedGraph, view: SessionView, step: SessionStep): string[] {
  const { symptom } = view.session;
  const circuit = graph.circuitsById.get(step.refId);
  const hints: string[] = [];
  if (circuit && symptom === 'breaker_trips') {
    const { totalWatts, capacityWatts } = getCircuitLoad(graph, circuit);
    const capacityText =
      capacityWatts === null ? '' : `, against a limit of ${formatNumber(capacityWatts)} W`;
    hints.push(
      totalWatts > 0
        ? `Recorded load: ${formatNumber(totalWatts)} W if all run at once${capacityText}.`
        : 'No load is recorded on this circuit. Heaters, kettles and hair dryers draw the most.',
    );
  }
  if (circuit?.breakerId === null) hints.push('No breaker is recorded for this circuit.');
  if (step.kind === 'breaker' && hasUntestedTarget(graph, view, step.refId)) {
    hints.push(
      'This breaker is recorded but not tested, so another may serve it. Look for any tripped handle.',
    );
  }
  return hints;
}

/** Lists and warnings come from the current record, because the user acts on them now. */
export function getStepGuidance(graph: FeedGraph, view: SessionView, step: SessionStep): StepGuidance {
  const { symptom } = view.session;
  const isLookOnly = !view.isResetAllowed && includesReset(symptom, step);
  return {
    ...(isLookOnly ? getLookOnlyText(step.kind) : getCheckText(symptom, step.kind, step.isTargetCheck)),
    warnings: listWarnings(graph, view, step),
    deviceLists: listStepDevices(graph, view, step),
    hints: listHints(graph, view, step),
  };
}
