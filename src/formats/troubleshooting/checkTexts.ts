import type { StepKind, Symptom } from '../../domain/model/troubleshootSchemas';

/** Fail always means that the item itself is tripped, off or damaged, and never that it lacks power. */
export interface CheckText {
  readonly instruction: string;
  readonly pass: string;
  readonly fail: string;
}

type CheckTable = Record<StepKind, CheckText>;

const JUNCTION_CHECK: CheckText = {
  instruction: 'From the floor only, look for stains, and notice any smell or buzzing. Do not open it.',
  pass: 'Nothing unusual.',
  fail: 'There are stains, a smell or buzzing.',
};

const UNDAMAGED = {
  pass: 'It looks normal, with or without power.',
  fail: 'It is cracked, loose, wet or scorched.',
};
const BREAKER_RESULTS = {
  pass: 'It was on, and the power did not return.',
  fail: 'It was tripped or off, or this brought the power back.',
};

const OUTAGE_CHECKS: CheckTable = {
  outlet: { ...UNDAMAGED, instruction: 'Look for damage, then try a lamp that you know works.' },
  light: { ...UNDAMAGED, instruction: 'Look for damage, then see whether it turns on.' },
  switch: {
    instruction: 'Look for damage, then flip it and see whether anything that it controls works.',
    pass: 'It was on, and looks and feels normal.',
    fail: 'It was off, or is loose or damaged.',
  },
  appliance: { ...UNDAMAGED, instruction: 'Look at it and its cord for damage, then see whether it runs.' },
  room: {
    instruction: 'Try the wall switches, then look at each dead outlet and light for damage.',
    pass: 'Nothing was switched off or looks damaged.',
    fail: 'A switch was off, or something is damaged.',
  },
  gfci: {
    instruction:
      'Unplug what it protects, then press RESET firmly. If it will not latch, it may have no supply: continue.',
    pass: 'It had not tripped, or will not latch.',
    fail: 'It had tripped, or trips again.',
  },
  junction: JUNCTION_CHECK,
  circuit: {
    instruction:
      'A tripped GFCI can cut the power in another room. Press RESET on each one, and look for unrecorded ones behind storage.',
    pass: 'No GFCI had tripped.',
    fail: 'A GFCI had tripped, or trips again.',
  },
  breaker: {
    ...BREAKER_RESULTS,
    instruction:
      'Push the handle firmly off, then on, once. It can be tripped and still look on. If it is off, first make sure that nobody is working on the circuit.',
  },
  feeder: {
    ...BREAKER_RESULTS,
    instruction:
      'It feeds a whole panel. If other circuits there work, leave it alone. If none do, push it firmly off, then on, once.',
  },
  panel: {
    instruction: 'Do its other circuits work? Is the main on, if it has one? Do the neighbours have power?',
    pass: 'No main is off, and the panel looks normal.',
    fail: 'The main is off or tripped, or the panel is damaged.',
  },
  link_circuit: {
    instruction:
      'You can still look for the cause. Try a lamp and the wall switches, press RESET on every GFCI, then look for a tripped breaker and push it firmly off, then on, once.',
    pass: 'Nothing was tripped or off.',
    fail: 'A GFCI, breaker or switch was tripped or off.',
  },
};

/** The target is known to be dead, so these look for a cause at the target itself. */
const OUTAGE_TARGET_CHECKS: Partial<CheckTable> = {
  outlet: {
    instruction: 'Try a lamp that you know works in both halves, and look for damage.',
    pass: 'It looks normal and the lamp stays dark.',
    fail: 'It is damaged, or the lamp works in either half.',
  },
  light: {
    instruction: 'Switch it off, let it cool, and try a bulb that you know works. Look for damage.',
    pass: 'It looks normal and stays dark.',
    fail: 'The bulb was dead or loose, or it is damaged.',
  },
  appliance: {
    instruction: 'Check its own switch, plug and cord. If it plugs in, try a lamp in the same outlet.',
    pass: 'It looks normal, and a lamp stays dark too.',
    fail: 'It was off or is damaged, or a lamp works there.',
  },
  switch: {
    ...OUTAGE_CHECKS.switch,
    instruction: 'Flip it both ways, and turn a dimmer fully up. Look for damage.',
  },
};

const UNPLUG_CHECK: CheckText = {
  instruction: 'Unplug or switch off whatever is connected here. Look for damage or water.',
  pass: 'It is dry, and it and its cords look normal.',
  fail: 'It or a cord is wet, damaged or scorched.',
};

const TRIP_RESULTS = { pass: 'It stays on.', fail: 'It trips again.' };

const TRIP_CHECKS: CheckTable = {
  outlet: UNPLUG_CHECK,
  light: UNPLUG_CHECK,
  switch: UNPLUG_CHECK,
  appliance: UNPLUG_CHECK,
  room: UNPLUG_CHECK,
  gfci: UNPLUG_CHECK,
  junction: JUNCTION_CHECK,
  circuit: {
    instruction: 'Unplug or switch off everything on this circuit. Look at each for damage or water.',
    pass: 'All of it is dry and looks normal.',
    fail: 'Something is wet, damaged or scorched.',
  },
  breaker: {
    ...TRIP_RESULTS,
    instruction:
      'With everything unplugged, push it firmly off, then on, once. If it holds, add things back one at a time.',
  },
  feeder: {
    instruction:
      'It feeds a whole panel. Leave it alone unless it has tripped too. If it has, unplug what that panel feeds and reset it once.',
    pass: 'It had not tripped, or it stays on.',
    fail: 'It trips again.',
  },
  panel: {
    instruction: 'Without removing the cover, notice any heat or noise, and look for other tripped breakers.',
    pass: 'It is cool and quiet, with no other trips.',
    fail: 'There is heat, noise or another tripped breaker.',
  },
  link_circuit: {
    ...TRIP_RESULTS,
    instruction:
      'You can still look for the cause. Unplug everything that lost power and look for damage or water. Reset the breaker once, then add things back one at a time.',
  },
};

const WARMTH_CHECK: CheckText = {
  instruction:
    'Listen for buzzing, and hold a hand near it for warmth. Check that any dimmer suits its bulbs.',
  pass: 'It is cool and quiet, and the bulbs suit.',
  fail: 'It is warm or noisy, or a bulb is loose or unsuitable.',
};

const LISTEN_CHECK: CheckText = {
  instruction: 'Listen and smell near it. Do not turn it off and on.',
  pass: 'No noise and no smell.',
  fail: 'It buzzes, crackles or smells hot.',
};

const FLICKER_CHECKS: CheckTable = {
  outlet: WARMTH_CHECK,
  light: WARMTH_CHECK,
  switch: WARMTH_CHECK,
  appliance: WARMTH_CHECK,
  room: WARMTH_CHECK,
  gfci: WARMTH_CHECK,
  junction: JUNCTION_CHECK,
  circuit: {
    instruction: 'Turn on other lights and lamps on this circuit. Do they flicker together?',
    pass: 'The others stay steady.',
    fail: 'They flicker together.',
  },
  breaker: LISTEN_CHECK,
  feeder: LISTEN_CHECK,
  panel: {
    instruction: 'Watch lights on other circuits. Do several circuits flicker, or is it worse in wind?',
    pass: 'Other circuits are steady, in wind too.',
    fail: 'Several circuits flicker, or wind makes it worse.',
  },
  link_circuit: {
    ...WARMTH_CHECK,
    instruction: `You can still look for the cause. ${WARMTH_CHECK.instruction} If several rooms flicker together, call your utility.`,
  },
};

const LOOK_ONLY_CHECK: CheckText = {
  instruction: 'Only look at whether it is tripped or off. Do not reset it.',
  pass: 'It looks on.',
  fail: 'It is tripped or off.',
};

const LOOK_AROUND_CHECK: CheckText = {
  instruction: 'Only look for a tripped GFCI or breaker, also behind storage. Do not reset anything.',
  pass: 'Nothing looks tripped.',
  fail: 'Something has tripped.',
};

export function getCheckText(symptom: Symptom, kind: StepKind, isTargetCheck: boolean): CheckText {
  if (symptom === 'breaker_trips') return TRIP_CHECKS[kind];
  if (symptom === 'flickering') return FLICKER_CHECKS[kind];
  return (isTargetCheck ? OUTAGE_TARGET_CHECKS[kind] : undefined) ?? OUTAGE_CHECKS[kind];
}

/** Replaces a check that includes a reset while a hazard forbids one. */
export function getLookOnlyText(kind: StepKind): CheckText {
  return kind === 'circuit' || kind === 'link_circuit' ? LOOK_AROUND_CHECK : LOOK_ONLY_CHECK;
}
