import X from 'lucide-react-native/icons/x';
import type { JSX } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { canFeedPanel } from '../../../domain/feedGraph/queries';
import type { EntityRef } from '../../../domain/model/document';
import { describeEntity } from '../../../formats/text/entityText';
import { joinDetails } from '../../../formats/text/quantityText';
import { RowGroup } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useFeedGraph } from '../../hooks/storeHooks';
import { EntityPickerRow, FormEntityRow } from '../form/EntityPickerRow';
import type { PanelFormValues } from './panelForm';

const SET_OPTIONS = { shouldDirty: true };

interface PanelFeedRowsProps {
  readonly form: UseFormReturn<PanelFormValues>;
  readonly panelId: string;
}

/** Where the panel is and what feeds it. The pickers omit every source that would close a cycle. */
export function PanelFeedRows({ form, panelId }: PanelFeedRowsProps): JSX.Element {
  const graph = useFeedGraph();
  const [fedFromBreakerId, fedFromPanelId, removedConnectionIds] = useWatch({
    control: form.control,
    name: ['fedFromBreakerId', 'fedFromPanelId', 'removedConnectionIds'],
  });
  const hasOtherPanels = graph.panels.some(({ id }) => id !== panelId);
  const connections = (graph.connectionsByTargetId.get(panelId) ?? []).filter(
    ({ id }) => !removedConnectionIds.includes(id),
  );

  function isValidSource({ id }: EntityRef): boolean {
    return canFeedPanel(graph, graph.breakersById.get(id)?.panelId ?? id, panelId);
  }

  function setFeed(breakerId: string | null, sourcePanelId: string | null): void {
    form.setValue('fedFromBreakerId', breakerId, SET_OPTIONS);
    form.setValue('fedFromPanelId', sourcePanelId, SET_OPTIONS);
  }

  return (
    <RowGroup>
      <FormEntityRow
        control={form.control}
        name="location"
        label="Location"
        type="room"
        noneLabel="Not recorded"
        canCreate={graph.floors.length > 0}
      />
      {hasOtherPanels && (
        <EntityPickerRow
          label="Fed from breaker"
          type="breaker"
          noneLabel="None"
          selectedId={fedFromBreakerId}
          isSelectable={isValidSource}
          onPick={(id) => setFeed(id, id === null ? fedFromPanelId : null)}
        />
      )}
      {hasOtherPanels && (
        <EntityPickerRow
          label="Or from the feed-through lugs of"
          type="panel"
          noneLabel="None"
          selectedId={fedFromPanelId}
          isSelectable={isValidSource}
          onPick={(id) => setFeed(id === null ? fedFromBreakerId : null, id)}
        />
      )}
      {connections.map(({ id, fromType, fromId, wireNote }) => {
        const { name, location } = describeEntity(graph, { type: fromType, id: fromId });
        return (
          <ListRow
            key={id}
            title={`Gets power from ${name}`}
            subtitle={joinDetails(location, wireNote)}
            accessory={
              <IconButton
                icon={X}
                color="dangerText"
                label={`Remove the connection from ${name}`}
                onPress={() =>
                  form.setValue('removedConnectionIds', [...removedConnectionIds, id], SET_OPTIONS)
                }
              />
            }
          />
        );
      })}
    </RowGroup>
  );
}
