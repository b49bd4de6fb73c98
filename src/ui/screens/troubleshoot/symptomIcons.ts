import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import LightbulbOff from 'lucide-react-native/icons/lightbulb-off';
import Unplug from 'lucide-react-native/icons/unplug';
import ZapOff from 'lucide-react-native/icons/zap-off';

import type { Symptom } from '../../../domain/model/troubleshootSchemas';

export const SYMPTOM_ICONS: Record<Symptom, LucideIcon> = {
  room_dead: LightbulbOff,
  device_dead: Unplug,
  breaker_trips: ZapOff,
  flickering: Activity,
};
