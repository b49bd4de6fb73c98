import Eraser from 'lucide-react-native/icons/eraser';
import Grid2x2Plus from 'lucide-react-native/icons/grid-2x2-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import Tags from 'lucide-react-native/icons/tags';

import { fillEmptySlots, isBlankBreaker, removeBlankBreakers } from '../../../domain/edits/breakerEdits';
import type { Panel } from '../../../domain/model/schemas';
import { listVacancies } from '../../../domain/panelLayout/vacancies';
import { formatCount } from '../../../formats/text/quantityText';
import { useDialogs } from '../../dialogs/useDialogs';
import { useFeedGraph } from '../../hooks/storeHooks';
import { useCommitEdit } from '../../hooks/useCommitEdit';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useAppNavigator } from '../../navigation/routes';

export interface PanelActions {
  readonly hasBranchBreakers: boolean;
  /** Fills the empty slots, then opens the list in which the new breakers are labeled. */
  readonly fillAndLabel: () => void;
  readonly openBreakerList: () => void;
  readonly showMenu: () => void;
}

export function usePanelActions(panel: Panel): PanelActions {
  const navigator = useAppNavigator();
  const graph = useFeedGraph();
  const commit = useCommitEdit();
  const { showActionMenu } = useDialogs();
  const { run } = useExclusiveAction();
  const breakers = graph.breakersByPanelId.get(panel.id) ?? [];
  const vacancyCount = listVacancies(panel, breakers).length;

  function openBreakerList(): void {
    navigator.navigate('BreakerList', { panelId: panel.id });
  }

  function fillAndLabel(): void {
    run(async () => {
      const description = `Added ${formatCount(vacancyCount, 'breaker')}`;
      if (await commit(fillEmptySlots(panel.id), description)) openBreakerList();
    });
  }

  function showMenu(): void {
    const blankCount = breakers.filter((breaker) => isBlankBreaker(graph, breaker)).length;
    const blankText = formatCount(blankCount, 'blank breaker');
    showActionMenu({
      title: panel.name,
      items: [
        {
          label: 'Edit panel',
          icon: Pencil,
          value: () => navigator.navigate('PanelEditor', { id: panel.id }),
        },
        breakers.length > 0 && { label: 'Label all breakers', icon: Tags, value: openBreakerList },
        vacancyCount > 0 && {
          label: 'Fill empty slots',
          detail: `Adds ${formatCount(vacancyCount, 'breaker')} to label`,
          icon: Grid2x2Plus,
          value: fillAndLabel,
        },
        blankCount > 0 && {
          label: `Remove ${blankText}`,
          detail: 'For slots that are really empty',
          icon: Eraser,
          value: () => commit(removeBlankBreakers(panel.id), `Removed ${blankText}`, { hasUndoToast: true }),
        },
        {
          label: 'Trace this panel',
          icon: Route,
          value: () =>
            navigator.navigate('ItemTrace', {
              item: { type: 'panel', id: panel.id },
              direction: 'downstream',
            }),
        },
      ],
    });
  }

  const hasBranchBreakers = breakers.some(({ type }) => type !== 'main');
  return { hasBranchBreakers, fillAndLabel, openBreakerList, showMenu };
}
