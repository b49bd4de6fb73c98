import type { ComponentProps, JSX } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { SegmentedControl } from '../../components/SegmentedControl';
import { layoutStyles } from '../../theme/layoutStyles';
import { FormNumberField } from './FormFields';

type PresetNumberFieldProps<Values extends FieldValues> = ComponentProps<typeof FormNumberField<Values>> & {
  readonly presetsLabel: string;
  readonly presets: readonly number[];
};

/** A number field with its most common values one tap away. */
export function PresetNumberField<Values extends FieldValues>({
  presetsLabel,
  presets,
  ...fieldProps
}: PresetNumberFieldProps<Values>): JSX.Element {
  const { field } = useController({ control: fieldProps.control, name: fieldProps.name });
  return (
    <View style={layoutStyles.tightStack}>
      <FormNumberField returnKeyType="done" {...fieldProps} />
      <SegmentedControl<number>
        label={presetsLabel}
        isLabelHidden
        choices={presets.map((value) => ({ value, label: String(value) }))}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}
