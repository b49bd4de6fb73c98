import Plus from 'lucide-react-native/icons/plus';
import type { JSX } from 'react';
import { View } from 'react-native';

import { ActionButton } from '../../components/ActionButton';
import { EmptyMessage } from '../../components/EmptyMessage';
import { ENTITY_ICONS } from '../../components/icons';
import { FooterBar, ScrollBody } from '../../components/ScreenFrame';
import { VirtualList } from '../../components/VirtualList';
import { useFeedGraph } from '../../hooks/storeHooks';
import { useAppNavigator } from '../../navigation/routes';
import { layoutStyles } from '../../theme/layoutStyles';
import { PanelCard } from './PanelCard';

export function PanelsTab(): JSX.Element {
  const navigator = useAppNavigator();
  const { panels } = useFeedGraph();
  return (
    <View style={layoutStyles.fill}>
      {panels.length === 0 ? (
        <ScrollBody isCentered>
          <EmptyMessage
            icon={ENTITY_ICONS.panel}
            title="No panels yet"
            message="Add the panel that holds your breakers, then lay it out like the one on the wall."
          />
        </ScrollBody>
      ) : (
        <VirtualList
          data={panels}
          keyExtractor={(panel) => panel.id}
          renderItem={({ item }) => <PanelCard panel={item} />}
        />
      )}
      <FooterBar>
        <ActionButton
          label="Add panel"
          icon={Plus}
          tone="primary"
          onPress={() => navigator.navigate('PanelEditor', {})}
        />
      </FooterBar>
    </View>
  );
}
