import { View } from 'react-native';

import type { Decision, DecisionOption } from '../../../formats/schedule/DecisionLog';
import { joinDetails } from '../../../formats/text/quantityText';
import { ActionButton } from '../../components/ActionButton';
import { Sheet } from '../../dialogs/Sheet';
import { useDialogs } from '../../dialogs/useDialogs';
import { layoutStyles } from '../../theme/layoutStyles';

const NUMBER_BUTTON_STYLE = { minWidth: 64 } as const;

/** Returns a function that shows the options of a decision, and resolves to the chosen value. */
export function useChooseOption(): (decision: Decision) => Promise<string | undefined> {
  const { chooseItem, showDialog } = useDialogs();

  function chooseNumber({ title, detail, options, value }: Decision): Promise<string | undefined> {
    return showDialog<string>((close) => (
      <Sheet title={title} message={detail} footer={<ActionButton label="Cancel" onPress={() => close()} />}>
        <View style={layoutStyles.wrap}>
          {options.map((option) => (
            <ActionButton
              key={option.value}
              label={option.label}
              tone={option.value === value ? 'selected' : 'neutral'}
              onPress={() => close(option.value)}
              style={NUMBER_BUTTON_STYLE}
            />
          ))}
        </View>
      </Sheet>
    ));
  }

  return (decision) => {
    const { title, detail, options, status, value } = decision;
    if (options.every(({ label }) => /^\d+$/.test(label))) return chooseNumber(decision);
    const isSuggested = (option: DecisionOption): boolean => status === 'open' && option.value === value;
    const sortedOptions = [...options].sort(
      (first, second) => Number(isSuggested(second)) - Number(isSuggested(first)),
    );
    return chooseItem({
      title,
      message: detail,
      items: sortedOptions.map((option) => ({
        label: option.label,
        value: option.value,
        detail: joinDetails(isSuggested(option) && 'Suggested', option.detail),
        isSelected: status !== 'open' && option.value === value,
      })),
    });
  };
}
