import type { LucideIcon } from 'lucide-react-native';
import Box from 'lucide-react-native/icons/box';
import Cable from 'lucide-react-native/icons/cable';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Layers from 'lucide-react-native/icons/layers';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Plug from 'lucide-react-native/icons/plug';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Spline from 'lucide-react-native/icons/spline';
import ToggleLeft from 'lucide-react-native/icons/toggle-left';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import WashingMachine from 'lucide-react-native/icons/washing-machine';

import type { EntityRef, EntityType } from '../../domain/model/document';
import type { ProjectIndex } from '../../domain/model/projectIndex';
import type { DeviceType } from '../../domain/model/schemas';

export const DEVICE_ICONS: Record<DeviceType, LucideIcon> = {
  outlet: Plug,
  gfci_outlet: ShieldCheck,
  switch: ToggleLeft,
  light: Lightbulb,
  appliance: WashingMachine,
  other: Ellipsis,
};

export const ENTITY_ICONS: Record<EntityType, LucideIcon> = {
  floor: Layers,
  room: DoorOpen,
  panel: Server,
  breaker: ToggleRight,
  circuit: Cable,
  device: Plug,
  junction: Box,
  connection: Spline,
};

export function getEntityIcon(index: ProjectIndex, entity: EntityRef): LucideIcon {
  const device = index.devicesById.get(entity.id);
  return device ? DEVICE_ICONS[device.type] : ENTITY_ICONS[entity.type];
}
