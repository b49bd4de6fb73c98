import type { JSX } from 'react';

import type { FeedGraph } from '../../../domain/feedGraph/feedNode';
import type { EntityRef } from '../../../domain/model/document';
import { describeEntity } from '../../../formats/text/entityText';
import { formatNameList } from '../../../formats/text/quantityText';
import { ListRow } from '../../components/ListRow';
import { useDialogs } from '../../dialogs/useDialogs';
import { useFeedGraph } from '../../hooks/storeHooks';

const MAX_NAMED_COUNT = 2;

interface EntityListRowProps {
  readonly label: string;
  readonly placeholder: string;
  readonly selectedEntities: readonly EntityRef[];
  readonly listCandidates: (graph: FeedGraph) => EntityRef[];
  readonly onPick: (entities: EntityRef[]) => void;
}

/** A value row that picks any number of entities. */
export function EntityListRow({
  label,
  placeholder,
  selectedEntities,
  listCandidates,
  onPick,
}: EntityListRowProps): JSX.Element {
  const graph = useFeedGraph();
  const { pickEntities } = useDialogs();

  async function showPicker(): Promise<void> {
    const selectedIds = selectedEntities.map(({ id }) => id);
    const entities = [
      ...selectedEntities,
      ...listCandidates(graph).filter(({ id }) => !selectedIds.includes(id)),
    ];
    const result = await pickEntities({ title: label, entities, selectedIds, isMultiple: true });
    if (result?.status === 'picked') onPick(result.entities);
  }

  const names = selectedEntities.map((entity) => describeEntity(graph, entity).name);
  return (
    <ListRow
      title={label}
      value={formatNameList(names, MAX_NAMED_COUNT) || placeholder}
      onPress={showPicker}
    />
  );
}
