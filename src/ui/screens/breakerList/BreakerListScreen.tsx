import Grid2x2Plus from 'lucide-react-native/icons/grid-2x2-plus';
import type { JSX } from 'react';

import { fillEmptySlots } from '../../../domain/edits/breakerEdits';
import { sortBreakers } from '../../../domain/panelLayout/numbering';
import { listVacancies } from '../../../domain/panelLayout/vacancies';
import { formatCount } from '../../../formats/text/quantityText';
import { ActionButton } from '../../components/ActionButton';
import { EmptyMessage } from '../../components/EmptyMessage';
import { ENTITY_ICONS } from '../../components/icons';
import { ScreenFrame, ScrollBody } from '../../components/ScreenFrame';
import { useFeedGraph } from '../../hooks/storeHooks';
import { useCommitEdit } from '../../hooks/useCommitEdit';
import type { RootScreenProps } from '../../navigation/routes';
import { MissingPanel } from '../panelDetail/MissingPanel';
import { BreakerListForm } from './BreakerListForm';

export function BreakerListScreen({ route }: RootScreenProps<'BreakerList'>): JSX.Element {
  const graph = useFeedGraph();
  const commit = useCommitEdit();
  const panel = graph.panelsById.get(route.params.panelId);
  if (!panel) return <MissingPanel />;

  const breakers = sortBreakers(panel, graph.breakersByPanelId.get(panel.id) ?? []);
  const vacancyCount = listVacancies(panel, breakers).length;
  const hasBranchBreakers = breakers.some(({ type }) => type !== 'main');
  const fillButton = vacancyCount > 0 && (
    <ActionButton
      label="Fill empty slots"
      icon={Grid2x2Plus}
      tone={hasBranchBreakers ? 'neutral' : 'primary'}
      onPress={() => commit(fillEmptySlots(panel.id), `Added ${formatCount(vacancyCount, 'breaker')}`)}
    />
  );

  if (hasBranchBreakers || vacancyCount === 0) {
    return (
      <BreakerListForm
        key={breakers.length}
        panel={panel}
        initialBreakers={breakers}
        pristineFooter={fillButton}
      />
    );
  }
  return (
    <ScreenFrame title="Label breakers" subtitle={panel.name} footer={fillButton}>
      <ScrollBody isCentered>
        <EmptyMessage
          icon={ENTITY_ICONS.breaker}
          title="No breakers yet"
          message={`Put a breaker in each of the ${panel.slotCount} slots, then label them all in one list.`}
        />
      </ScrollBody>
    </ScreenFrame>
  );
}
