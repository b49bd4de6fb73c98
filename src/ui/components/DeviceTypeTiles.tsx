import type { JSX } from 'react';

import { DEVICE_TYPE_NAMES } from '../../domain/model/recordDefaults';
import { DEVICE_TYPES, type DeviceType } from '../../domain/model/schemas';
import { DEVICE_ICONS } from './icons';
import { Tile, TileGrid } from './Tile';

interface DeviceTypeTilesProps {
  /** Makes the tiles a radio group. Without it, each tile is a button that adds a device. */
  readonly selectedType?: DeviceType;
  readonly onPress: (type: DeviceType) => void;
}

export function DeviceTypeTiles({ selectedType, onPress }: DeviceTypeTilesProps): JSX.Element {
  return (
    <TileGrid>
      {DEVICE_TYPES.map((type) => {
        const label = type === 'other' ? 'Other' : DEVICE_TYPE_NAMES[type];
        return (
          <Tile
            key={type}
            role={selectedType ? 'radio' : 'button'}
            label={label}
            accessibilityLabel={selectedType ? label : `Add ${label}`}
            icon={DEVICE_ICONS[type]}
            isSelected={type === selectedType}
            onPress={() => onPress(type)}
          />
        );
      })}
    </TileGrid>
  );
}
