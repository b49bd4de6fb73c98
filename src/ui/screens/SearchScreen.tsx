import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSearchIndex } from '../../app/getSearchIndex';
import { selectProject } from '../../app/selectors';
import { searchEntities } from '../../domain/search/projectSearch';
import { TEST_BEFORE_TOUCHING } from '../../formats/text/shutoffText';
import { ActionButton } from '../components/ActionButton';
import { AppText } from '../components/AppText';
import { EmptyMessage } from '../components/EmptyMessage';
import { EntityList } from '../components/EntityList';
import { ScreenFrame } from '../components/ScreenFrame';
import { SearchField } from '../components/SearchField';
import { useAppSelector, useFeedGraph } from '../hooks/storeHooks';
import type { RootScreenProps } from '../navigation/routes';
import { layoutStyles } from '../theme/layoutStyles';
import { SCREEN_PADDING } from '../theme/metrics';

export function SearchScreen({ navigation }: RootScreenProps<'Search'>): JSX.Element {
  const projectName = useAppSelector((state) => selectProject(state).name);
  const [query, setQuery] = useState('');
  // The index is built after the first paint, while the keyboard opens.
  const isIndexNeeded = useDeferredValue(true, false);
  const graph = useFeedGraph();
  const searchIndex = isIndexNeeded ? getSearchIndex(graph) : null;
  const results = useMemo(
    () => (searchIndex ? searchEntities(searchIndex, query) : []),
    [searchIndex, query],
  );
  return (
    <ScreenFrame title="Search" subtitle={projectName}>
      <View style={styles.field}>
        <SearchField label="Name, room, note or breaker" query={query} onChange={setQuery} autoFocus />
      </View>
      <EntityList
        entities={results}
        ListHeaderComponent={
          results.length > 0 ? (
            <AppText variant="caption" style={layoutStyles.listItem}>
              Breakers as recorded. {TEST_BEFORE_TOUCHING}
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          query.trim() === '' ? (
            <EmptyMessage
              icon={Search}
              title="Which breaker is it on?"
              message="Type “fridge”, “kitchen” or “14”. Each result shows its breaker."
            />
          ) : (
            <EmptyMessage
              icon={SearchX}
              title="Nothing matches"
              message="Try another word, or add it if it is not on the map yet."
            >
              <ActionButton label="Add device" onPress={() => navigation.navigate('DeviceEditor', {})} />
            </EmptyMessage>
          )
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SCREEN_PADDING, paddingTop: SCREEN_PADDING },
});
