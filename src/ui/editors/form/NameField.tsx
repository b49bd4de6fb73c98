import type { JSX } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { SuggestionStrip } from '../../components/SuggestionStrip';
import { TextButton } from '../../components/TextButton';
import { FormTextField, type FieldProps } from './FormFields';

interface NameFieldProps<Values extends FieldValues> extends Omit<FieldProps<Values>, 'label'> {
  /** Names that one tap enters. */
  readonly suggestions?: readonly string[];
}

export function NameField<Values extends FieldValues>({
  control,
  name,
  suggestions = [],
}: NameFieldProps<Values>): JSX.Element {
  const { field } = useController({ control, name });
  return (
    <>
      <FormTextField
        control={control}
        name={name}
        label="Name"
        invalidMessage="Enter a name"
        selectTextOnFocus={suggestions.length > 0}
        returnKeyType="done"
      />
      {suggestions.length > 0 && (
        <SuggestionStrip>
          {suggestions.map((suggestion) => (
            <TextButton
              key={suggestion}
              label={suggestion}
              accessibilityLabel={`Name it ${suggestion}`}
              isOutlined
              onPress={() => field.onChange(suggestion)}
            />
          ))}
        </SuggestionStrip>
      )}
    </>
  );
}
