import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Search from 'lucide-react-native/icons/search';
import type { JSX } from 'react';

import { selectFeedGraph, selectProject } from '../../../app/selectors';
import type { RootState } from '../../../app/store';
import { formatCount, joinDetails } from '../../../formats/text/quantityText';
import { IconButton } from '../../components/IconButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useAppSelector } from '../../hooks/storeHooks';
import { ProjectTabBar } from '../../navigation/ProjectTabBar';
import type { ProjectTabParams, RootScreenProps } from '../../navigation/routes';
import { ExportTab } from '../export/ExportTab';
import { MapTab } from '../map/MapTab';
import { PanelsTab } from '../panels/PanelsTab';
import { TraceTab } from '../trace/TraceTab';
import { TroubleshootTab } from '../troubleshoot/TroubleshootTab';
import { ProjectBanners } from './ProjectBanners';
import { useProjectMenu } from './useProjectMenu';

const Tabs = createMaterialTopTabNavigator<ProjectTabParams>();

function selectCountsText(state: RootState): string {
  const { panels, breakers, devices } = selectFeedGraph(state);
  return joinDetails(
    formatCount(panels.length, 'panel'),
    formatCount(breakers.length, 'breaker'),
    formatCount(devices.length, 'device'),
  );
}

export function ProjectHomeScreen({ navigation }: RootScreenProps<'ProjectHome'>): JSX.Element {
  const projectName = useAppSelector((state) => selectProject(state).name);
  const countsText = useAppSelector(selectCountsText);
  const showMenu = useProjectMenu();
  return (
    <ScreenFrame
      title={projectName}
      subtitle={`${countsText} ›`}
      onTitlePress={() => navigation.navigate('ProjectContents')}
      actions={
        <>
          <IconButton icon={Search} label="Search this home" onPress={() => navigation.navigate('Search')} />
          <IconButton icon={EllipsisVertical} label="Project menu" onPress={showMenu} />
        </>
      }
    >
      <Tabs.Navigator
        keyboardDismissMode="none"
        screenOptions={{ lazy: true }}
        tabBar={(props) => (
          <>
            <ProjectTabBar {...props} />
            <ProjectBanners />
          </>
        )}
      >
        <Tabs.Screen name="Map" component={MapTab} />
        <Tabs.Screen name="Panels" component={PanelsTab} />
        <Tabs.Screen name="Trace" component={TraceTab} />
        <Tabs.Screen name="Troubleshoot" component={TroubleshootTab} />
        <Tabs.Screen name="Export" component={ExportTab} />
      </Tabs.Navigator>
    </ScreenFrame>
  );
}
