import ListChecks from 'lucide-react-native/icons/list-checks';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectDeenergizedBreakerIds, selectProject } from '../../../app/selectors';
import { getSetupStepName } from '../../../formats/text/setupText';
import { Notice } from '../../components/Notice';
import { useAppSelector } from '../../hooks/storeHooks';
import { useAppNavigator } from '../../navigation/routes';
import { SCREEN_PADDING, spacing } from '../../theme/metrics';
import { DeenergizedBanner } from '../findCircuits/DeenergizedBanner';

/** The notices that stay visible on every tab. */
export function ProjectBanners(): JSX.Element | null {
  const navigator = useAppNavigator();
  const stepName = useAppSelector((state) => getSetupStepName(selectProject(state).setupStep));
  const hasDeenergizedBreakers = useAppSelector((state) => selectDeenergizedBreakerIds(state).length > 0);
  if (!stepName && !hasDeenergizedBreakers) return null;
  return (
    <View style={styles.banners}>
      <DeenergizedBanner />
      {stepName && (
        <Notice
          icon={ListChecks}
          message={`Next step: ${stepName}`}
          action={{ label: 'Resume setup', onPress: () => navigator.navigate('Setup') }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING, paddingTop: spacing.md },
});
