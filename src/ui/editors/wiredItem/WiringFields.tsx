import type { JSX } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';

import { selectProject } from '../../../app/selectors';
import type { FeedGraph } from '../../../domain/feedGraph/feedNode';
import { findEffectiveCircuit } from '../../../domain/feedGraph/queries';
import type { EntityRef } from '../../../domain/model/document';
import { listEntityRefs } from '../../../domain/model/entityLists';
import { findWiredItem } from '../../../domain/model/projectIndex';
import { createConnection } from '../../../domain/model/recordFactories';
import type { Connection } from '../../../domain/model/schemas';
import { describeEntity } from '../../../formats/text/entityText';
import { RowGroup } from '../../components/Card';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TextField } from '../../components/TextField';
import { useAppSelector, useFeedGraph } from '../../hooks/storeHooks';
import { useServices } from '../../hooks/useServices';
import { EntityListRow } from '../form/EntityListRow';
import { FormEntityRow } from '../form/EntityPickerRow';
import type { WiredItemValues } from './wiredItemForm';

const TERMINAL_CHOICES = [
  { value: 'load', label: 'Load (protected)' },
  { value: 'line', label: 'Line (not protected)' },
] as const;

/** Lists the item's own circuit and breaker first, then its room. */
function listSourceCandidates(graph: FeedGraph, { id, roomId, circuitId }: WiredItemValues): EntityRef[] {
  const breakerId = graph.circuitsById.get(circuitId ?? '')?.breakerId;
  function getRank(candidate: EntityRef): number {
    if (
      candidate.id === breakerId ||
      (circuitId && findEffectiveCircuit(graph, candidate.id)?.id === circuitId)
    )
      return 0;
    return findWiredItem(graph, candidate.id)?.roomId === roomId ? 1 : 2;
  }
  const candidates = listEntityRefs(graph, 'device', 'junction', 'breaker').filter(
    (candidate) => candidate.id !== id,
  );
  return [0, 1, 2].flatMap((rank) => candidates.filter((candidate) => getRank(candidate) === rank));
}

function SourceFields({
  source,
  onChange,
}: {
  readonly source: Connection;
  readonly onChange: (source: Connection) => void;
}): JSX.Element {
  const graph = useFeedGraph();
  const { name } = describeEntity(graph, { type: source.fromType, id: source.fromId });
  return (
    <>
      <TextField
        label={`Wire from ${name}`}
        placeholder="Such as 12/2, through the attic"
        value={source.wireNote}
        onChangeText={(wireNote) => onChange({ ...source, wireNote })}
      />
      {graph.devicesById.get(source.fromId)?.type === 'gfci_outlet' && (
        <SegmentedControl
          label={`Side of ${name}`}
          choices={TERMINAL_CHOICES}
          value={source.sourceTerminal}
          onChange={(sourceTerminal) => onChange({ ...source, sourceTerminal })}
        />
      )}
    </>
  );
}

/** The room, the circuits and "Gets power from", for a device or junction box form. */
export function WiringFields({ itemType }: { readonly itemType: 'device' | 'junction' }): JSX.Element {
  const graph = useFeedGraph();
  const projectId = useAppSelector((state) => selectProject(state).id);
  const { createId } = useServices();
  const { control, getValues } = useFormContext<WiredItemValues>();
  const { field: sources } = useController({ control, name: 'sources' });
  const { field: additionalCircuitIds } = useController({ control, name: 'additionalCircuitIds' });
  const circuitId = useWatch({ control, name: 'circuitId' });
  const inheritedCircuit = sources.value
    .map(({ fromId }) => findEffectiveCircuit(graph, fromId))
    .find(Boolean);

  function getSourceConnection({ type, id: fromId }: EntityRef): Connection {
    const ends = {
      fromType: type as Connection['fromType'],
      fromId,
      toType: itemType,
      toId: getValues('id'),
    };
    return (
      sources.value.find((source) => source.fromId === fromId) ??
      createConnection({ id: createId(), projectId, ...ends })
    );
  }

  function replaceSource(changedSource: Connection): void {
    sources.onChange(
      sources.value.map((source) => (source.id === changedSource.id ? changedSource : source)),
    );
  }

  return (
    <>
      <RowGroup>
        <FormEntityRow control={control} name="roomId" label="Room" type="room" canCreate />
        <FormEntityRow
          control={control}
          name="circuitId"
          label="Circuit"
          type="circuit"
          noneLabel="Not known"
          placeholder={inheritedCircuit && `${inheritedCircuit.name}, from its source`}
          canCreate
        />
        <EntityListRow
          label="Gets power from"
          placeholder="Not recorded"
          selectedEntities={sources.value.map(({ fromType, fromId }) => ({ type: fromType, id: fromId }))}
          listCandidates={() => listSourceCandidates(graph, getValues())}
          onPick={(entities) => sources.onChange(entities.map(getSourceConnection))}
        />
        <EntityListRow
          label="Other circuits in the box"
          placeholder="None"
          selectedEntities={additionalCircuitIds.value.map((id) => ({ type: 'circuit', id }))}
          listCandidates={() => listEntityRefs(graph, 'circuit').filter(({ id }) => id !== circuitId)}
          onPick={(entities) => additionalCircuitIds.onChange(entities.map(({ id }) => id))}
        />
      </RowGroup>
      {sources.value.map((source) => (
        <SourceFields key={source.id} source={source} onChange={replaceSource} />
      ))}
    </>
  );
}
