import { removeDuplicates } from '../../domain/collections';
import type { DocumentEdit } from '../../domain/edits/editResult';
import {
  listFedItemIds,
  listSeveredConnections,
  moveItemsToCircuit,
  setItemsCircuit,
} from '../../domain/edits/wiredItemEdits';
import { getFeedGraph } from '../../domain/feedGraph/buildFeedGraph';
import type { ProjectDocument } from '../../domain/model/document';
import { findWiredItem } from '../../domain/model/projectIndex';
import { describeEntity } from '../../formats/text/entityText';
import { formatCount, formatNameList } from '../../formats/text/quantityText';
import { useDialogs } from '../dialogs/useDialogs';

const MAX_NAMED_COUNT = 3;

/** Resolves to undefined when the user cancels. */
type ChooseCircuitMove = (
  document: ProjectDocument,
  itemIds: string[],
  circuitId: string | null,
) => Promise<DocumentEdit | undefined>;

/** Returns a function that builds the edit for a change of circuit, and asks first when connections are affected. */
export function useCircuitMove(): ChooseCircuitMove {
  const { chooseItem } = useDialogs();
  return async (document, itemIds, circuitId) => {
    const severedConnections = listSeveredConnections(document, itemIds, circuitId);
    if (severedConnections.length === 0) return setItemsCircuit(itemIds, circuitId);

    const graph = getFeedGraph(document);
    const fedIds = removeDuplicates(itemIds.flatMap((id) => listFedItemIds(graph, id))).filter(
      (id) => !itemIds.includes(id),
    );
    const fedNames = fedIds.map((id) => findWiredItem(graph, id)?.name ?? '');
    const namedConnections = severedConnections
      .slice(0, MAX_NAMED_COUNT)
      .map(({ id }) => describeEntity(graph, { type: 'connection', id }).name);
    const omittedCount = severedConnections.length - namedConnections.length;
    return chooseItem({
      title: 'What about the wiring?',
      message: `Recorded on the old circuit: ${namedConnections.join('; ')}${omittedCount > 0 ? `; and ${omittedCount} more` : ''}.`,
      items: [
        fedIds.length > 0 && {
          label: `Also move the ${formatCount(fedIds.length, 'item')} fed from here`,
          detail: `${formatNameList(fedNames, MAX_NAMED_COUNT)}. Connections to the old circuit are removed.`,
          value: moveItemsToCircuit([...itemIds, ...fedIds], circuitId),
        },
        {
          label: itemIds.length === 1 ? 'Move only this one' : 'Move only these',
          detail: `Removes ${formatCount(severedConnections.length, 'connection')}.`,
          value: moveItemsToCircuit(itemIds, circuitId),
        },
        {
          label: 'Keep the connections',
          detail: 'Both breakers will be listed to turn off.',
          value: setItemsCircuit(itemIds, circuitId),
        },
      ],
    });
  };
}
