import type { FlashListProps } from '@shopify/flash-list';
import type { JSX } from 'react';
import { View } from 'react-native';

import type { EntityRef } from '../../domain/model/document';
import { useOpenEntity } from '../navigation/useOpenEntity';
import { layoutStyles } from '../theme/layoutStyles';
import { RowGroup } from './Card';
import { EntityRow } from './EntityRow';
import { VirtualList } from './VirtualList';

interface EntityListProps extends Pick<
  FlashListProps<EntityRef>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent'
> {
  readonly entities: readonly EntityRef[];
}

/** A list in which each row opens its entity. */
export function EntityList({ entities, ...listProps }: EntityListProps): JSX.Element {
  const openEntity = useOpenEntity();
  return (
    <VirtualList
      {...listProps}
      data={entities}
      keyExtractor={(entity) => entity.id}
      renderItem={({ item: entity }) => (
        <View style={layoutStyles.listItem}>
          <RowGroup>
            <EntityRow entity={entity} onPress={() => openEntity(entity)} />
          </RowGroup>
        </View>
      )}
    />
  );
}
