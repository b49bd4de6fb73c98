import Footprints from 'lucide-react-native/icons/footprints';
import type { JSX } from 'react';

import { listUnmappedDevices } from '../../../domain/feedGraph/queries';
import { formatCount } from '../../../formats/text/quantityText';
import { Notice } from '../../components/Notice';
import { useFeedGraph } from '../../hooks/storeHooks';
import { useAppNavigator } from '../../navigation/routes';

export function UnmappedDevicesNotice(): JSX.Element | null {
  const navigator = useAppNavigator();
  const unmappedCount = listUnmappedDevices(useFeedGraph()).length;
  if (unmappedCount === 0) return null;
  return (
    <Notice
      icon={Footprints}
      message={`${formatCount(unmappedCount, 'device has', 'devices have')} no breaker yet`}
      action={{
        label: unmappedCount === 1 ? 'Find it' : 'Find them',
        onPress: () => navigator.navigate('FindCircuits', {}),
      }}
    />
  );
}
