import Cable from 'lucide-react-native/icons/cable';
import Grid2x2Plus from 'lucide-react-native/icons/grid-2x2-plus';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import type { JSX } from 'react';

import { selectDocument } from '../../../app/selectors';
import { fillEmptySlots } from '../../../domain/edits/breakerEdits';
import { addCircuitForEachBreaker, listBreakersWithoutCircuit } from '../../../domain/edits/quickAdd';
import { listEntityRefs } from '../../../domain/model/entityLists';
import type { Panel } from '../../../domain/model/schemas';
import { formatCount, joinDetails } from '../../../formats/text/quantityText';
import { ActionButton } from '../../components/ActionButton';
import { RowGroup } from '../../components/Card';
import { ENTITY_ICONS } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { useAppSelector, useFeedGraph } from '../../hooks/storeHooks';
import { useCommitEdit } from '../../hooks/useCommitEdit';
import { useAppNavigator } from '../../navigation/routes';
import { useAddEntity } from '../../navigation/useAddEntity';
import { colors } from '../../theme/colors';
import { StepBody } from './StepBody';

export function PanelsStep(): JSX.Element {
  const graph = useFeedGraph();
  const addEntity = useAddEntity();
  return (
    <StepBody
      question="Where are the breakers?"
      hint="Add the main panel, then any sub-panels. You only need to open the door, never the cover."
      entities={listEntityRefs(graph, 'panel')}
    >
      <ActionButton label="Add panel" icon={Plus} onPress={() => addEntity('panel')} />
    </StepBody>
  );
}

function PanelShortcuts({ panel }: { readonly panel: Panel }): JSX.Element {
  const navigator = useAppNavigator();
  const commit = useCommitEdit();
  const breakerCount = useFeedGraph().breakersByPanelId.get(panel.id)?.length ?? 0;
  return (
    <RowGroup>
      <ListRow
        title={panel.name}
        subtitle={joinDetails(formatCount(breakerCount, 'breaker'), formatCount(panel.slotCount, 'slot'))}
        icon={ENTITY_ICONS.panel}
        onPress={() => navigator.navigate('PanelDetail', { panelId: panel.id })}
      />
      <ListRow
        title="Fill empty slots"
        accessibilityLabel={`Fill empty slots of ${panel.name}`}
        titleColor="link"
        icon={Grid2x2Plus}
        iconColor={colors.link}
        trailing={null}
        onPress={() =>
          commit(fillEmptySlots(panel.id), `Filled the empty slots of ${panel.name}`, { hasUndoToast: true })
        }
      />
      <ListRow
        title="Type labels and amps"
        accessibilityLabel={`Type labels and amps of ${panel.name}`}
        titleColor="link"
        icon={Tags}
        iconColor={colors.link}
        onPress={() => navigator.navigate('BreakerList', { panelId: panel.id })}
      />
    </RowGroup>
  );
}

export function BreakersStep(): JSX.Element {
  const graph = useFeedGraph();
  const addEntity = useAddEntity();
  const hasPanel = graph.panels.length > 0;
  return (
    <StepBody
      question="What is in each panel?"
      hint={
        hasPanel
          ? 'Add any two-pole breakers first, then fill the other slots at once.'
          : 'Breakers belong to a panel, so add one first.'
      }
      entities={listEntityRefs(graph, 'breaker')}
    >
      {graph.panels.map((panel) => (
        <PanelShortcuts key={panel.id} panel={panel} />
      ))}
      <ActionButton
        label={hasPanel ? 'Add breaker' : 'Add panel'}
        icon={Plus}
        onPress={() => addEntity('breaker')}
      />
    </StepBody>
  );
}

export function CircuitsStep(): JSX.Element {
  const graph = useFeedGraph();
  const addEntity = useAddEntity();
  const commit = useCommitEdit();
  const unlinkedCount = useAppSelector((state) => listBreakersWithoutCircuit(selectDocument(state)).length);
  return (
    <StepBody
      question="Which circuits are there?"
      hint="A circuit is everything that one breaker feeds. Most breakers have exactly one."
      entities={listEntityRefs(graph, 'circuit')}
    >
      {unlinkedCount > 0 && (
        <ActionButton
          label="Create one for each breaker"
          icon={Cable}
          tone="selected"
          onPress={() =>
            commit(addCircuitForEachBreaker(), `Created ${formatCount(unlinkedCount, 'circuit')}`, {
              hasUndoToast: true,
            })
          }
        />
      )}
      <ActionButton label="Add circuit" icon={Plus} onPress={() => addEntity('circuit')} />
    </StepBody>
  );
}
