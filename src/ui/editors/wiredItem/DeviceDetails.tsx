import type { JSX } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';

import type { FeedGraph } from '../../../domain/feedGraph/feedNode';
import type { EntityRef } from '../../../domain/model/document';
import { TYPICAL_LOADS } from '../../../domain/wiringRules/typicalLoads';
import { formatCount, formatWatts, joinDetails } from '../../../formats/text/quantityText';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { Disclosure } from '../../components/Disclosure';
import { SuggestionStrip } from '../../components/SuggestionStrip';
import { TextButton } from '../../components/TextButton';
import { EntityListRow } from '../form/EntityListRow';
import { FormCheckRow, FormNumberField } from '../form/FormFields';
import type { DeviceValues } from './wiredItemForm';

export function DeviceDetails({ control }: { readonly control: Control<DeviceValues> }): JSX.Element {
  const [deviceId, roomId, isCriticalLoad] = useWatch({ control, name: ['id', 'roomId', 'isCriticalLoad'] });
  const { field: switchIds } = useController({ control, name: 'controllingSwitchIds' });
  const { field: watts, fieldState: wattsState } = useController({ control, name: 'loadWatts' });

  function listSwitches({ devices }: FeedGraph): EntityRef[] {
    return devices
      .filter(({ id, type }) => type === 'switch' && id !== deviceId)
      .sort((first, second) => Number(second.roomId === roomId) - Number(first.roomId === roomId))
      .map(({ id }) => ({ type: 'device', id }));
  }

  const summary = joinDetails(
    isCriticalLoad && 'Must stay on',
    watts.value ? formatWatts(watts.value) : null,
    switchIds.value.length > 0 && formatCount(switchIds.value.length, 'switch', 'switches'),
  );
  return (
    <Disclosure summary={summary} isForcedOpen={wattsState.invalid}>
      <RowGroup>
        <EntityListRow
          label="Controlled by"
          placeholder="No switch"
          selectedEntities={switchIds.value.map((id) => ({ type: 'device', id }))}
          listCandidates={listSwitches}
          onPick={(entities) => switchIds.onChange(entities.map(({ id }) => id))}
        />
        <FormCheckRow
          control={control}
          name="isCriticalLoad"
          label="Must stay on"
          detail="Medical equipment, a sump pump, a freezer"
        />
      </RowGroup>
      <FormNumberField
        control={control}
        name="loadWatts"
        label="Load in watts"
        placeholder="Not recorded"
        invalidMessage="Enter whole watts, such as 1500"
      />
      <AppText variant="caption">Typical loads. The nameplate has the real figure.</AppText>
      <SuggestionStrip>
        {TYPICAL_LOADS.map((load) => (
          <TextButton
            key={load.name}
            label={`${load.name} ${formatWatts(load.watts)}`}
            isOutlined
            onPress={() => watts.onChange(load.watts)}
          />
        ))}
      </SuggestionStrip>
    </Disclosure>
  );
}
