import PowerOff from 'lucide-react-native/icons/power-off';
import type { JSX } from 'react';

import { selectDeenergizedBreakerIds, selectFeedGraph } from '../../../app/selectors';
import { formatInterrupterNames } from '../../../formats/text/circuitTestText';
import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigator } from '../../navigation/routes';

const MAX_LISTED_NAME_COUNT = 6;

/** Find circuits opens on its list of what to turn back on whenever anything is off. */
export function DeenergizedBanner(): JSX.Element | null {
  const navigator = useAppNavigator();
  const names = useAppSelector((state) =>
    formatInterrupterNames(selectFeedGraph(state), selectDeenergizedBreakerIds(state), MAX_LISTED_NAME_COUNT),
  );
  if (names === '') return null;
  return (
    <Notice
      tone="danger"
      icon={PowerOff}
      message={`Still off: ${names}`}
      action={{ label: 'Turn back on', onPress: () => navigator.navigate('FindCircuits', {}) }}
    />
  );
}
