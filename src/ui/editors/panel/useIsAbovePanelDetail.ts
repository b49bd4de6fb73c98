import { useRoute } from '@react-navigation/native';

import { useAppNavigator } from '../../navigation/routes';

/** True when going back from the current screen shows the Panel detail of `panelId`. */
export function useIsAbovePanelDetail(panelId: string): boolean {
  const { routes } = useAppNavigator().getState();
  const { key } = useRoute();
  const previous = routes[routes.findIndex((route) => route.key === key) - 1];
  if (previous?.name !== 'PanelDetail' || !previous.params) return false;
  return 'panelId' in previous.params && previous.params.panelId === panelId;
}
