import type { JSX } from 'react';

import { COLLECTION_NAME_BY_RECORD_TYPE, ENTITY_TYPES } from '../../domain/model/document';
import { RECORD_TYPE_NAMES } from '../../formats/text/entityText';
import { capitalizeText, formatNumber } from '../../formats/text/quantityText';
import { useFeedGraph } from '../hooks/storeHooks';
import { useAppNavigator } from '../navigation/routes';
import { RowGroup } from './Card';
import { ENTITY_ICONS } from './icons';
import { ListRow } from './ListRow';

/** The count of every entity type. Each row opens that type's list. */
export function EntityCounts(): JSX.Element {
  const graph = useFeedGraph();
  const navigator = useAppNavigator();
  return (
    <RowGroup>
      {ENTITY_TYPES.map((type) => (
        <ListRow
          key={type}
          title={capitalizeText(RECORD_TYPE_NAMES[type].plural)}
          value={formatNumber(graph[COLLECTION_NAME_BY_RECORD_TYPE[type]].length)}
          icon={ENTITY_ICONS[type]}
          onPress={() => navigator.navigate('EntityList', { type })}
        />
      ))}
    </RowGroup>
  );
}
