import { useState, type JSX } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { CheckRow } from '../../components/CheckRow';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl, type Choice } from '../../components/SegmentedControl';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { useDialogs } from '../../dialogs/useDialogs';

export interface FieldProps<Values extends FieldValues> {
  readonly control: Control<Values>;
  readonly name: FieldPath<Values>;
  readonly label: string;
}

type InputFieldProps<Values extends FieldValues> = FieldProps<Values> &
  TextFieldProps & {
    /** Shown while the schema rejects the value. */
    readonly invalidMessage?: string;
  };

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  invalidMessage,
  ...inputProps
}: InputFieldProps<Values>): JSX.Element {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...inputProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error && invalidMessage}
    />
  );
}

/** Returns null for blank text, and NaN, which every schema rejects, for text that is not a whole number. */
export function parseWholeNumber(text: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  return /^(\d+|\d{1,3}(,\d{3})+)$/.test(trimmedText) ? Number(trimmedText.replace(/,/g, '')) : NaN;
}

/** Edits a `number | null` field. */
export function FormNumberField<Values extends FieldValues>({
  control,
  name,
  invalidMessage,
  ...inputProps
}: InputFieldProps<Values>): JSX.Element {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [typedText, setTypedText] = useState('');
  const isTypedValue = Object.is(parseWholeNumber(typedText), value);

  function changeText(text: string): void {
    setTypedText(text);
    onChange(parseWholeNumber(text));
  }

  return (
    <TextField
      inputMode="numeric"
      {...inputProps}
      ref={ref}
      value={isTypedValue ? typedText : String(value ?? '')}
      onChangeText={changeText}
      onBlur={onBlur}
      error={fieldState.error && invalidMessage}
    />
  );
}

export function FormCheckRow<Values extends FieldValues>({
  control,
  name,
  label,
  detail,
}: FieldProps<Values> & { readonly detail?: string }): JSX.Element {
  const { field } = useController({ control, name });
  return (
    <CheckRow
      title={label}
      subtitle={detail}
      accessibilityLabel={label}
      isChecked={field.value}
      onChange={field.onChange}
    />
  );
}

type ChoiceFieldProps<Values extends FieldValues> = FieldProps<Values> & {
  readonly choices: readonly Choice<unknown>[];
};

export function FormSegments<Values extends FieldValues>({
  control,
  name,
  label,
  choices,
}: ChoiceFieldProps<Values>): JSX.Element {
  const { field } = useController({ control, name });
  return <SegmentedControl label={label} choices={choices} value={field.value} onChange={field.onChange} />;
}

/** A value row that opens a menu of `choices`. */
export function FormChoiceRow<Values extends FieldValues>({
  control,
  name,
  label,
  choices,
}: ChoiceFieldProps<Values>): JSX.Element {
  const { field } = useController({ control, name });
  const { chooseItem } = useDialogs();

  async function chooseValue(): Promise<void> {
    const items = choices.map((choice) => ({ ...choice, isSelected: choice.value === field.value }));
    const value = await chooseItem({ title: label, items });
    if (value === undefined) return;
    field.onBlur();
    field.onChange(value);
  }

  return (
    <ListRow
      title={label}
      value={choices.find((choice) => choice.value === field.value)?.label}
      onPress={chooseValue}
    />
  );
}
