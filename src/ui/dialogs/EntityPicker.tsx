import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getSearchIndex } from '../../app/getSearchIndex';
import type { EntityRef } from '../../domain/model/document';
import { filterEntities } from '../../domain/search/projectSearch';
import { ActionButton } from '../components/ActionButton';
import { AppText } from '../components/AppText';
import { RowGroup } from '../components/Card';
import { CheckRow } from '../components/CheckRow';
import { getEntityRowProps } from '../components/EntityRow';
import { HeaderBar } from '../components/HeaderBar';
import { IconButton } from '../components/IconButton';
import { ListRow } from '../components/ListRow';
import { FooterBar } from '../components/ScreenFrame';
import { SearchField } from '../components/SearchField';
import { VirtualList } from '../components/VirtualList';
import { useFeedGraph } from '../hooks/storeHooks';
import { colors } from '../theme/colors';
import { layoutStyles } from '../theme/layoutStyles';
import { SCREEN_PADDING, spacing } from '../theme/metrics';

export interface PickerRequest {
  readonly title: string;
  /** In display order. */
  readonly entities: readonly EntityRef[];
  readonly selectedIds?: readonly string[];
  readonly isMultiple?: boolean;
  /** Adds a row that picks nothing, such as "No circuit". */
  readonly noneLabel?: string;
  /** Adds a button that resolves to `create`, such as "New circuit…". */
  readonly createLabel?: string;
}

/** `entities` is empty when the user picks the `noneLabel` row. */
export type PickerResult = { status: 'picked'; entities: EntityRef[] } | { status: 'create' };

interface EntityPickerProps extends PickerRequest {
  readonly onClose: (result?: PickerResult) => void;
}

export function EntityPicker({
  title,
  entities,
  selectedIds = [],
  isMultiple,
  noneLabel,
  createLabel,
  onClose,
}: EntityPickerProps): JSX.Element {
  const insets = useSafeAreaInsets();
  const graph = useFeedGraph();
  const [query, setQuery] = useState('');
  const [checkedIds, setCheckedIds] = useState(selectedIds);
  const visibleEntities = useMemo(
    () => (query.trim() === '' ? entities : filterEntities(getSearchIndex(graph), entities, query)),
    [graph, entities, query],
  );

  function renderRow(entity: EntityRef): JSX.Element {
    const rowProps = getEntityRowProps(graph, entity);
    const isChecked = checkedIds.includes(entity.id);
    if (isMultiple) {
      const nextIds = isChecked ? checkedIds.filter((id) => id !== entity.id) : [...checkedIds, entity.id];
      return <CheckRow {...rowProps} isChecked={isChecked} onChange={() => setCheckedIds(nextIds)} />;
    }
    return (
      <ListRow
        {...rowProps}
        trailing={isChecked ? <Check size={20} color={colors.accent} /> : null}
        onPress={() => onClose({ status: 'picked', entities: [entity] })}
      />
    );
  }

  function pickChecked(): void {
    onClose({ status: 'picked', entities: entities.filter(({ id }) => checkedIds.includes(id)) });
  }

  return (
    <View role="dialog" style={[styles.picker, { paddingBottom: insets.bottom }]}>
      <HeaderBar title={title} leading={<IconButton icon={X} label="Close" onPress={() => onClose()} />} />
      <View style={styles.search}>
        <SearchField label="Search" query={query} onChange={setQuery} />
      </View>
      <VirtualList
        data={visibleEntities}
        keyExtractor={(entity) => entity.id}
        renderItem={({ item }) => (
          <View style={layoutStyles.listItem}>
            <RowGroup>{renderRow(item)}</RowGroup>
          </View>
        )}
        ListHeaderComponentStyle={noneLabel ? layoutStyles.listItem : undefined}
        ListHeaderComponent={
          noneLabel ? (
            <RowGroup>
              <ListRow
                title={noneLabel}
                icon={Ban}
                iconColor={colors.textSecondary}
                trailing={null}
                onPress={() => onClose({ status: 'picked', entities: [] })}
              />
            </RowGroup>
          ) : null
        }
        ListEmptyComponent={
          <AppText color="textSecondary" style={styles.emptyText}>
            {entities.length === 0
              ? 'There is nothing to choose from yet.'
              : 'Nothing matches. Try fewer letters.'}
          </AppText>
        }
      />
      {(createLabel !== undefined || isMultiple) && (
        <FooterBar>
          {createLabel !== undefined && (
            <ActionButton label={createLabel} icon={Plus} onPress={() => onClose({ status: 'create' })} />
          )}
          {isMultiple && <ActionButton label="Done" tone="primary" onPress={pickChecked} />}
        </FooterBar>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, backgroundColor: colors.background },
  search: { paddingHorizontal: SCREEN_PADDING, paddingTop: SCREEN_PADDING },
  emptyText: { paddingVertical: spacing.xl, textAlign: 'center' },
});
