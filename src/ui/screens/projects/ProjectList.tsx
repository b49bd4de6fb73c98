import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectProjectSummaries } from '../../../app/selectors';
import { searchProjects } from '../../../domain/search/projectListSearch';
import { ActionButton } from '../../components/ActionButton';
import { EmptyMessage } from '../../components/EmptyMessage';
import { SearchField } from '../../components/SearchField';
import { SectionHeading } from '../../components/SectionHeading';
import { VirtualList } from '../../components/VirtualList';
import { useVisibleSelector } from '../../hooks/storeHooks';
import { SCREEN_PADDING, spacing } from '../../theme/metrics';
import { ProjectCard } from './ProjectCard';
import { useProjectActions } from './useProjectActions';

export function ProjectList(): JSX.Element {
  const summaries = useVisibleSelector(selectProjectSummaries);
  const { openHome, showMenu } = useProjectActions();
  const [query, setQuery] = useState('');
  const visibleSummaries = useMemo(() => searchProjects(summaries, query), [summaries, query]);
  return (
    <>
      <View style={styles.header}>
        <SearchField label="Search homes" query={query} onChange={setQuery} />
        <SectionHeading title="Your projects" />
      </View>
      <VirtualList
        data={visibleSummaries}
        keyExtractor={(summary) => summary.id}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <ProjectCard summary={item} onOpen={() => openHome(item)} onShowMenu={() => showMenu(item)} />
        )}
        ListEmptyComponent={
          <EmptyMessage icon={SearchX} title="No home matches" message="Search looks at names and addresses.">
            <ActionButton label="Show all projects" onPress={() => setQuery('')} />
          </EmptyMessage>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, padding: SCREEN_PADDING, paddingBottom: spacing.sm },
  list: { paddingHorizontal: SCREEN_PADDING },
});
