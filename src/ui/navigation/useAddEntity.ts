import { selectFeedGraph } from '../../app/selectors';
import type { EntityType } from '../../domain/model/document';
import { useDialogs } from '../dialogs/useDialogs';
import { useAppStore } from '../hooks/storeHooks';
import { useAppNavigator } from './routes';
import { EDITOR_ROUTES } from './useOpenEntity';

/** Returns a function that opens the editor for a new entity. A breaker needs a panel first. */
export function useAddEntity(): (type: Exclude<EntityType, 'connection'>) => Promise<void> {
  const store = useAppStore();
  const navigator = useAppNavigator();
  const { chooseItem } = useDialogs();
  return async (type) => {
    if (type !== 'breaker') return navigator.navigate(EDITOR_ROUTES[type], {});
    const { panels } = selectFeedGraph(store.getState());
    if (panels.length === 0) return navigator.navigate('PanelEditor', {});
    const items = panels.map(({ id, name }) => ({ label: name, value: id }));
    const panelId = panels.length === 1 ? panels[0]?.id : await chooseItem({ title: 'Which panel?', items });
    if (panelId) navigator.navigate('BreakerEditor', { panelId });
  };
}
