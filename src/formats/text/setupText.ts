import { SETUP_STEPS } from '../../domain/model/schemas';
import { capitalizeText } from './quantityText';

/** Returns undefined once setup is complete. */
export function getSetupStepName(stepIndex: number): string | undefined {
  const step = SETUP_STEPS[stepIndex];
  return step && capitalizeText(step);
}
