import type { JSX } from 'react';
import { useController, type Control } from 'react-hook-form';

import { listEntityRefs } from '../../../domain/model/entityLists';
import { formatBreakerWithPanel } from '../../../formats/text/breakerText';
import { formatNameList } from '../../../formats/text/quantityText';
import { ListRow } from '../../components/ListRow';
import { useDialogs } from '../../dialogs/useDialogs';
import { useFeedGraph } from '../../hooks/storeHooks';
import type { BreakerFormValues } from './breakerForm';

const MAX_LISTED_NAME_COUNT = 3;

interface CircuitRowProps {
  readonly control: Control<BreakerFormValues>;
  readonly breakerId: string;
}

/** Shows the circuits whose `breakerId` is this breaker, as they will be after the save. */
export function CircuitRow({ control, breakerId }: CircuitRowProps): JSX.Element {
  const graph = useFeedGraph();
  const { confirm, pickEntities } = useDialogs();
  const { field } = useController({ control, name: 'circuitChanges' });
  const { linkedCircuitIds, unlinkedCircuitIds, shouldCreateCircuit } = field.value;
  const savedIds = (graph.circuitsByBreakerId.get(breakerId) ?? []).map(({ id }) => id);
  const circuits = graph.circuits.filter(
    (circuit) =>
      linkedCircuitIds.includes(circuit.id) ||
      (circuit.breakerId === breakerId && !unlinkedCircuitIds.includes(circuit.id)),
  );

  /** Resolves to true at once when none of `circuitIds` is recorded on another breaker. */
  async function confirmMove(circuitIds: string[]): Promise<boolean> {
    const sentences = circuitIds.flatMap((id) => {
      const circuit = graph.circuitsById.get(id);
      const breaker = graph.breakersById.get(circuit?.breakerId ?? '');
      return circuit && breaker ? `${circuit.name} is on ${formatBreakerWithPanel(graph, breaker)}.` : [];
    });
    if (sentences.length === 0) return true;
    return confirm({ title: 'Move to this breaker?', message: sentences.join(' '), confirmLabel: 'Move' });
  }

  async function pickCircuits(): Promise<void> {
    const result = await pickEntities({
      title: 'Circuit',
      entities: listEntityRefs(graph, 'circuit'),
      selectedIds: circuits.map(({ id }) => id),
      isMultiple: true,
      noneLabel: 'No circuit',
      createLabel: 'New circuit for this breaker',
    });
    if (!result) return;
    if (result.status === 'create') return field.onChange({ ...field.value, shouldCreateCircuit: true });
    const pickedIds = result.entities.map(({ id }) => id);
    const addedIds = pickedIds.filter((id) => !savedIds.includes(id));
    if (!(await confirmMove(addedIds.filter((id) => !linkedCircuitIds.includes(id))))) return;
    field.onChange({
      linkedCircuitIds: addedIds,
      unlinkedCircuitIds: savedIds.filter((id) => !pickedIds.includes(id)),
      shouldCreateCircuit: false,
    });
  }

  const names = [...circuits.map(({ name }) => name), ...(shouldCreateCircuit ? ['New circuit'] : [])];
  return (
    <ListRow
      title="Circuit"
      value={formatNameList(names, MAX_LISTED_NAME_COUNT) || 'None'}
      onPress={pickCircuits}
    />
  );
}
