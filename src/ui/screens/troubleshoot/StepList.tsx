import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { JSX } from 'react';

import type { SessionStep } from '../../../domain/troubleshooting/sessionView';
import { formatCount } from '../../../formats/text/quantityText';
import { TextButton } from '../../components/TextButton';

/** The expanded step holds a text field, so the list is not virtualized; this bounds its size instead. */
const MAX_NEIGHBOR_COUNT = 20;

interface StepListProps {
  readonly steps: readonly SessionStep[];
  /** The step whose neighbors are rendered. The default is the first step. */
  readonly centerStep: SessionStep | undefined;
  readonly onSelect: (step: SessionStep) => void;
  readonly renderStep: (step: SessionStep) => JSX.Element;
}

export function StepList({ steps, centerStep, onSelect, renderStep }: StepListProps): JSX.Element {
  const centerIndex = centerStep ? steps.indexOf(centerStep) : 0;
  const startIndex = Math.max(centerIndex - MAX_NEIGHBOR_COUNT, 0);
  const endIndex = centerIndex + MAX_NEIGHBOR_COUNT + 1;
  const earlierStep = steps[startIndex - 1];
  const laterStep = steps[endIndex];
  return (
    <>
      {earlierStep && (
        <TextButton
          label={formatCount(startIndex, 'earlier step')}
          icon={ChevronUp}
          onPress={() => onSelect(earlierStep)}
        />
      )}
      {steps.slice(startIndex, endIndex).map(renderStep)}
      {laterStep && (
        <TextButton
          label={formatCount(steps.length - endIndex, 'later step')}
          icon={ChevronDown}
          onPress={() => onSelect(laterStep)}
        />
      )}
    </>
  );
}
