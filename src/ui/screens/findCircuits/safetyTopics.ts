import type { LucideIcon } from 'lucide-react-native';
import Droplets from 'lucide-react-native/icons/droplets';
import Flame from 'lucide-react-native/icons/flame';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Monitor from 'lucide-react-native/icons/monitor';

interface SafetyTopic {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly beforeTest: string;
  readonly afterTest: string;
}

export const SAFETY_TOPICS: readonly SafetyTopic[] = [
  {
    icon: HeartPulse,
    title: 'Medical equipment',
    beforeTest: 'Oxygen, a ventilator, a stair lift? Do not start unless it has a backup.',
    afterTest: 'Check that it is running and charging.',
  },
  {
    icon: Droplets,
    title: 'Pumps',
    beforeTest: 'A sump, well or sewage pump? Wait for dry weather.',
    afterTest: 'Check that they run, and that their GFCI has not tripped.',
  },
  {
    icon: Flame,
    title: 'Heating, cooling and freezers',
    beforeTest: 'Turn the thermostat off first, and keep freezers shut.',
    afterTest: 'Turn the thermostat on again, and listen for the fridge and freezer.',
  },
  {
    icon: Monitor,
    title: 'Computers and alarms',
    beforeTest: 'Save your work, shut them down and tell everyone at home.',
    afterTest: 'Start them again, and set the clocks and timers.',
  },
];
