import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Plus from 'lucide-react-native/icons/plus';
import type { JSX } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { EntityCounts } from '../../components/EntityCounts';
import { SectionHeading } from '../../components/SectionHeading';
import { useFeedGraph } from '../../hooks/storeHooks';
import { useAppNavigator } from '../../navigation/routes';
import { layoutStyles } from '../../theme/layoutStyles';

export function MapFooter(): JSX.Element {
  const navigator = useAppNavigator();
  const canReorder = useFeedGraph().floors.length > 1;
  return (
    <View style={layoutStyles.stack}>
      <View style={layoutStyles.wrap}>
        <ActionButton
          label="Add floor"
          icon={Plus}
          onPress={() => navigator.navigate('FloorEditor', {})}
          style={layoutStyles.grow}
        />
        {canReorder && (
          <ActionButton
            label="Reorder floors"
            icon={ArrowUpDown}
            onPress={() => navigator.navigate('FloorOrder')}
            style={layoutStyles.grow}
          />
        )}
      </View>
      <SectionHeading title="In this home" />
      <EntityCounts />
    </View>
  );
}
