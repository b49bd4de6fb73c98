import type { FeedGraph } from '../../domain/feedGraph/feedNode';
import type { ResetOutcome, StepKind } from '../../domain/model/troubleshootSchemas';
import type { Conclusion } from '../../domain/troubleshooting/diagnoseSession';
import type { LooseConnection } from '../../domain/troubleshooting/powerObservations';
import { listProtectedDevices } from '../../domain/troubleshooting/relatedDevices';
import {
  includesReset,
  isBreakerStep,
  type SessionStep,
  type SessionView,
} from '../../domain/troubleshooting/sessionView';
import { isOutageSymptom } from '../../domain/troubleshooting/symptoms';
import { capitalizeText, formatCount, formatNameList } from '../text/quantityText';
import { listGfciCandidates, omitEmptyLists, type DeviceList } from './stepGuidance';

export interface ConclusionText {
  /** A short classification, shown above the title. */
  readonly label: string;
  readonly title: string;
  readonly advice: string;
  readonly deviceLists?: readonly DeviceList[];
}

export const RESET_OUTCOME_NAMES: Record<ResetOutcome, string> = {
  held: 'It stays on',
  tripped_loaded: 'It trips again with things plugged in',
  tripped_unloaded: 'It trips with everything unplugged',
  not_latched: 'RESET will not latch',
};

const MAX_NAME_COUNT = 4;
const FAULT_LABEL = 'Likely fault point';
const DAMAGE_ADVICE = 'For damage, heat, noise or water, stop using it and call an electrician.';
const RESET_ADVICE =
  'If the power is back and stays on, you are done. If it trips again, the cause is in what it feeds: do not keep resetting it.';

const OUTAGE_TARGET_ADVICE: Partial<Record<StepKind, string>> = {
  outlet:
    'If the lamp works in both halves, suspect what was plugged in. If in one, the other may be on a switch or a second breaker.',
  light: 'If another bulb works, you are done.',
  appliance: 'If a lamp works in its outlet, the problem is in the device itself.',
};

function getFaultAdvice({ session: { symptom }, isResetAllowed }: SessionView, step: SessionStep): string {
  const { kind, isTargetCheck } = step;
  if (includesReset(symptom, step))
    return isResetAllowed ? RESET_ADVICE : 'Do not reset it. Call an electrician.';
  if (kind === 'junction')
    return 'Do not open it. Turn its breaker off if the panel is dry and cool, and call an electrician now.';
  if (isBreakerStep(step)) return 'Do not touch the panel. Call an electrician now.';
  if (kind === 'panel') {
    return symptom === 'flickering'
      ? 'The supply to the house may be loose. Call your utility’s emergency line.'
      : 'Call an electrician, or your utility if the neighbours are out too. Do not touch a panel that is hot, buzzing or wet.';
  }
  if (symptom === 'breaker_trips') return 'Leave it unplugged and the breaker off, and call an electrician.';
  if (symptom === 'flickering') {
    return kind === 'circuit'
      ? 'A connection that they all share may be loose, anywhere back to the breaker. Turn the circuit off and call an electrician.'
      : `Tighten a loose bulb once it is cool, or fit one that suits the dimmer. ${DAMAGE_ADVICE}`;
  }
  if (kind === 'switch' || kind === 'room') return `If a switch was off, you are done. ${DAMAGE_ADVICE}`;
  return `${(isTargetCheck && OUTAGE_TARGET_ADVICE[kind]) || ''} ${DAMAGE_ADVICE}`.trim();
}

/** The circuit step of an outage checks the circuit's GFCIs, so its Fail is about one of them. */
function formatFaultItem({ session }: SessionView, { kind, itemName }: SessionStep): string {
  if (kind === 'link_circuit') return `what you found for ${itemName}`;
  return kind === 'circuit' && isOutageSymptom(session.symptom) ? `a GFCI on ${itemName}` : itemName;
}

function describeFault(graph: FeedGraph, view: SessionView, step: SessionStep): ConclusionText {
  const isGfciSearch = step.kind === 'circuit' && isOutageSymptom(view.session.symptom);
  return {
    label: FAULT_LABEL,
    title: capitalizeText(formatFaultItem(view, step)),
    advice: getFaultAdvice(view, step),
    deviceLists: isGfciSearch ? listGfciCandidates(graph, view, step) : [],
  };
}

function getUnrepairedAdvice(view: SessionView, step: SessionStep): string {
  if (step.resetOutcome === 'not_latched') {
    return 'It will not latch, and nothing before it was found off. Call an electrician to check it and its supply.';
  }
  if (includesReset(view.session.symptom, step)) {
    return 'It was tripped or off, and the problem remains. If it will not stay on, the cause is in what it feeds. Leave it off and call an electrician.';
  }
  return step.kind === 'panel' || step.kind === 'junction' || isBreakerStep(step)
    ? getFaultAdvice(view, step)
    : 'It failed its check and the problem remains. Stop using it and call an electrician.';
}

function getDownstreamAdvice({ isResetAllowed }: SessionView, { resetOutcome }: SessionStep): string {
  if (resetOutcome === 'tripped_unloaded') {
    return 'It trips with everything unplugged, so suspect the wiring or a fixture that it protects. Leave it off and call an electrician.';
  }
  if (!isResetAllowed) return 'Leave it off and call an electrician.';
  return 'Suspect the last thing that you plugged in, water outdoors, or too much running at once. If it trips with everything unplugged, leave it off and call an electrician.';
}

function describeDownstreamFault(graph: FeedGraph, view: SessionView, step: SessionStep): ConclusionText {
  const { recorded, possible } = listProtectedDevices(graph, step);
  const isLinkStep = step.kind === 'link_circuit';
  return {
    label: FAULT_LABEL,
    title: `A fault or overload downstream of ${isLinkStep ? 'what tripped' : formatFaultItem(view, step)}`,
    advice: getDownstreamAdvice(view, step),
    deviceLists: omitEmptyLists(
      { title: step.kind === 'circuit' ? 'What it may protect' : 'What it protects', devices: recorded },
      { title: 'On its circuit, so it may protect', devices: possible },
    ),
  };
}

function describeLooseConnection({ startStep, innerSteps, deadItems }: LooseConnection): ConclusionText {
  const deadNames = formatNameList(
    deadItems.map((item) =>
      'itemName' in item ? item.itemName : item.name ? `'${item.name}'` : 'the dead item',
    ),
    MAX_NAME_COUNT,
  );
  const startName =
    startStep?.kind === 'circuit' ? `the last working item on ${startStep.itemName}` : startStep?.itemName;
  const innerNames = formatNameList(
    innerSteps.map((step) => step.itemName),
    MAX_NAME_COUNT,
  );
  return {
    label: 'Suspect a loose connection',
    title: startName ? `From ${startName} to ${deadNames}` : `At or before ${deadNames}`,
    advice: `It can be at either end${innerNames && `, at ${innerNames}`}, or in the wiring between. Open nothing, and call an electrician.`,
  };
}

function describeUncheckedSteps(steps: readonly SessionStep[]): ConclusionText {
  const names = steps.map(({ kind, itemName }) =>
    kind === 'link_circuit' ? 'the general checks' : itemName,
  );
  return {
    label: 'Not ruled out',
    title: `${formatCount(steps.length, 'check')} not done`,
    advice: `Still to check: ${formatNameList(names, MAX_NAME_COUNT)}. The cause could be there.`,
  };
}

export function describeConclusion(
  graph: FeedGraph,
  view: SessionView,
  conclusion: Conclusion,
): ConclusionText {
  switch (conclusion.code) {
    case 'fault_point':
      return describeFault(graph, view, conclusion.step);
    case 'downstream_fault':
      return describeDownstreamFault(graph, view, conclusion.step);
    case 'unrepaired_fault':
      return {
        ...describeFault(graph, view, conclusion.step),
        advice: getUnrepairedAdvice(view, conclusion.step),
      };
    case 'loose_connection':
      return describeLooseConnection(conclusion);
    case 'unchecked_steps':
      return describeUncheckedSteps(conclusion.steps);
    case 'map_conflict':
      return {
        label: 'The map is wrong',
        title: `${capitalizeText(conclusion.workingStep.itemName)} works, but is recorded behind dead ${conclusion.deadStep.itemName}`,
        advice:
          'It must get power some other way, perhaps from another breaker. Do not rely on this map until it is corrected.',
      };
    case 'dead_panel':
      return {
        label: 'Suspect the supply',
        title: `The feed to ${conclusion.step.itemName}`,
        advice:
          'Its other circuits are out too. Call your utility if the whole house or the neighbours are out, and otherwise an electrician.',
      };
    case 'several_circuits':
      return {
        label: 'Several circuits are affected',
        title: `This points to ${conclusion.panelStep?.itemName ?? 'the panel'} or its supply`,
        advice:
          'Separate circuits rarely fail together. Call an electrician, or your utility if half the house is out or dims together.',
      };
    case 'unknown_breaker':
      return {
        label: 'Not ruled out',
        title: 'Its breaker is not recorded',
        advice: 'Look in each panel for a tripped or off handle. If there is none, call an electrician.',
      };
    case 'trip_not_reproduced':
      return {
        label: 'No fault found',
        title: 'Suspect an overload, or a fault that comes and goes',
        advice:
          'Run fewer things on it at once. If it trips again, leave it off and have an electrician look for a loose or damaged wire.',
      };
    case 'flicker_not_located':
      return {
        label: 'Suspect a loose connection',
        title: 'Between the breaker and what flickers',
        advice:
          'It can be at either end or in any box on the way, and can overheat. Open nothing, and call an electrician.',
      };
  }
}
