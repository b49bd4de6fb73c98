import Plus from 'lucide-react-native/icons/plus';
import { memo, type JSX } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { FeedGraph } from '../../../../domain/feedGraph/feedNode';
import type { Panel } from '../../../../domain/model/schemas';
import { getBreakerBounds, getPanelLayout } from '../../../../domain/panelLayout/layout';
import { listVacancies } from '../../../../domain/panelLayout/vacancies';
import { formatSlotName } from '../../../../formats/text/panelText';
import { panelColors } from '../../../theme/panelColors';
import { getBreakerAppearance } from '../breakerAppearance';
import { getSpanRectangle, MODULE_RADIUS, type PanelGeometry } from '../panelGeometry';
import type { SlotActions } from '../useSlotActions';
import { PlacedBreaker } from './PlacedBreaker';
import { SlotRows } from './SlotRows';

interface SlotGridProps {
  readonly graph: FeedGraph;
  readonly panel: Panel;
  readonly geometry: PanelGeometry;
  readonly actions: SlotActions;
  readonly highlightedBreakerId: string | undefined;
}

/** The drawn grid, with a control laid over each breaker and each vacancy. */
export const SlotGrid = memo(function SlotGrid({
  graph,
  panel,
  geometry,
  actions,
  highlightedBreakerId,
}: SlotGridProps): JSX.Element {
  const breakers = graph.breakersByPanelId.get(panel.id) ?? [];
  const breakerControls = getPanelLayout(panel, breakers).breakerCells.map((cell) => ({
    bounds: cell,
    element: (
      <PlacedBreaker
        key={cell.breaker.id}
        cell={cell}
        appearance={getBreakerAppearance(graph, cell.breaker)}
        geometry={geometry}
        actions={actions}
        isHighlighted={cell.breaker.id === highlightedBreakerId}
      />
    ),
  }));
  const vacancyControls = listVacancies(panel, breakers).map((vacancy) => {
    const spec = { ...vacancy, poles: 1 } as const;
    const bounds = getBreakerBounds(panel, spec, vacancy.slot);
    const rectangle = getSpanRectangle(geometry, bounds.side, bounds.spans[0]);
    const element = (
      <Pressable
        key={`vacancy-${vacancy.slot}`}
        role="button"
        aria-label={`${formatSlotName(panel, spec)}, empty`}
        testID={vacancy.slotPosition === 'full' ? undefined : 'half-slot'}
        onPress={() => actions.showSlotMenu(vacancy.slot)}
        style={({ pressed }) => [
          styles.vacancy,
          rectangle,
          vacancy.slotPosition !== 'full' && styles.halfVacancy,
          pressed && styles.pressedVacancy,
        ]}
      >
        {vacancy.slotPosition !== 'full' && <Plus size={16} color={panelColors.wellIcon} />}
      </Pressable>
    );
    return { bounds, element };
  });
  // A screen reader follows the order of the children.
  const controls = [...breakerControls, ...vacancyControls].sort(
    ({ bounds: first }, { bounds: second }) =>
      first.spans[0].halfRowIndex - second.spans[0].halfRowIndex ||
      Number(first.side === 'right') - Number(second.side === 'right'),
  );

  return (
    <View>
      <SlotRows panel={panel} geometry={geometry} />
      {controls.map(({ element }) => element)}
    </View>
  );
});

const styles = StyleSheet.create({
  vacancy: { position: 'absolute', borderRadius: MODULE_RADIUS },
  halfVacancy: { alignItems: 'center', justifyContent: 'center', backgroundColor: panelColors.well },
  pressedVacancy: { backgroundColor: panelColors.validTarget },
});
