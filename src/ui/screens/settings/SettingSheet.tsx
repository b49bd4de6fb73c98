import { useState, type JSX } from 'react';
import type { TextInputProps } from 'react-native';

import { updateSettings } from '../../../app/projectThunks';
import { selectSettings } from '../../../app/selectors';
import { settingsSchema } from '../../../domain/model/settings';
import { ActionButton } from '../../components/ActionButton';
import { TextField } from '../../components/TextField';
import { Sheet } from '../../dialogs/Sheet';
import { parseWholeNumber } from '../../editors/form/FormFields';
import { FORM_SAVE_FAILURE_MESSAGE } from '../../hooks/describeCommitFailure';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';

export interface TypedSetting {
  readonly key: 'unitsLabel' | 'defaultSlotCount' | 'preparerName';
  readonly label: string;
  readonly explanation: string;
  readonly invalidMessage: string;
  readonly inputProps: TextInputProps;
}

export function SettingSheet({
  setting,
  onClose,
}: {
  readonly setting: TypedSetting;
  readonly onClose: () => void;
}): JSX.Element {
  const dispatch = useAppDispatch();
  const savedValue = useAppSelector((state) => selectSettings(state)[setting.key]);
  const [text, setText] = useState(String(savedValue));
  const [error, setError] = useState<string>();

  async function saveSetting(): Promise<void> {
    const parsed = settingsSchema.shape[setting.key].safeParse(
      typeof savedValue === 'number' ? parseWholeNumber(text) : text.trim(),
    );
    if (!parsed.success) return setError(setting.invalidMessage);
    const { status } = await dispatch(updateSettings({ [setting.key]: parsed.data }));
    return status === 'saved' ? onClose() : setError(FORM_SAVE_FAILURE_MESSAGE);
  }

  return (
    <Sheet
      title={setting.label}
      message={setting.explanation}
      footer={
        <>
          <ActionButton label="Save" tone="primary" onPress={saveSetting} />
          <ActionButton label="Cancel" onPress={onClose} />
        </>
      }
    >
      <TextField
        {...setting.inputProps}
        label={setting.label}
        isLabelHidden
        autoFocus
        selectTextOnFocus
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveSetting}
        error={error}
      />
    </Sheet>
  );
}
