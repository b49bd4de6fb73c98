import type { Hazard } from '../../domain/model/troubleshootSchemas';
import type { RecordedHazard } from '../../domain/troubleshooting/recordedHazards';
import { formatNameList } from '../text/quantityText';

export interface HazardText {
  readonly condition: string;
  /** The action to take, as a heading. */
  readonly action: string;
  readonly advice: string;
}

export const HAZARD_TEXTS: Record<Hazard, HazardText> = {
  emergency: {
    condition: 'Smoke, flame, continuing sparks, a fallen wire, or someone shocked',
    action: 'Keep away and call emergency services',
    advice: 'Get everyone clear. Never touch someone who is still in contact with the power.',
  },
  burning: {
    condition: 'A burning smell, a warm or scorched plate, or crackling',
    action: 'Call an electrician now',
    advice:
      'Turn the breaker off, but only if the panel is dry and cool. If the smell persists, call emergency services.',
  },
  panel_damage: {
    condition: 'The panel is hot, buzzing or wet',
    action: 'Do not touch the panel',
    advice: 'Keep clear of it and call an electrician or your utility.',
  },
  open_neutral: {
    condition: 'Lights brighten, several circuits dim together, or a tap or appliance tingles',
    action: 'Call your utility’s emergency line',
    advice:
      'This may be an open neutral, which can make metal live. Turn the main off only if the panel is dry and cool and nothing tingles.',
  },
  shared_neutral: {
    condition: 'Unplugging one thing affects another',
    action: 'Turn both breakers off',
    advice: 'A neutral wire shared by two circuits may be loose. Leave both off and call an electrician.',
  },
  recent_work: {
    condition: 'It began right after wiring work',
    action: 'Leave it off and do not reset it',
    advice:
      'Have an electrician check the work. If an outlet was replaced, its tab may be joining two feeds.',
  },
  live_when_off: {
    condition: 'It is still live with its breaker off',
    action: 'Open nothing',
    advice: 'Something else is feeding it. Call an electrician.',
  },
  lost_leg: {
    condition: 'Half the house is out, or it comes back when the dryer runs',
    action: 'Call your utility',
    advice: 'One of the two supply legs to the house may be lost.',
  },
};

const NO_RESET_ADVICE = 'Call an electrician, and do not experiment with resets.';

function formatQuotedNames(records: readonly { name: string }[]): string {
  return formatNameList(records.map(({ name }) => `'${name}'`));
}

export function describeRecordedHazard(hazard: RecordedHazard): Omit<HazardText, 'action'> {
  switch (hazard.code) {
    case 'shared_neutral':
      return {
        condition: `Circuits ${formatQuotedNames(hazard.circuits)} share a neutral`,
        advice: 'Flicker there can mean that it is loose. Turn both breakers off and call an electrician.',
      };
    case 'aluminum_branch':
      return {
        condition: `Aluminum wire is recorded on ${formatQuotedNames(hazard.circuits)}`,
        advice: NO_RESET_ADVICE,
      };
    case 'suspect_panel':
      return {
        condition: `A Federal Pacific or Zinsco panel is recorded: ${formatQuotedNames(hazard.panels)}`,
        advice: NO_RESET_ADVICE,
      };
    case 'backfeed':
      return {
        condition: 'This breaker is a solar, battery or generator supply',
        advice: 'It can be live from both sides. Do not reset it; call the installer or an electrician.',
      };
  }
}
