import type { FlashListRef } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useEffect, useMemo, useRef, useState, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FeedGraph } from '../../../domain/feedGraph/feedNode';
import type { Decision } from '../../../formats/schedule/DecisionLog';
import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { VirtualList } from '../../components/VirtualList';
import { colors } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { PanelPreview } from './PanelPreview';
import type { PreviewSection, SectionItem } from './previewSections';
import { SectionRow } from './SectionRow';

interface ListEntry {
  readonly key: string;
  readonly section: PreviewSection;
  /** Undefined for the summary row of the section. */
  readonly item: SectionItem | undefined;
  readonly isLast: boolean;
}

interface PreviewListProps {
  readonly header: JSX.Element;
  readonly sections: readonly PreviewSection[];
  readonly graph: FeedGraph;
  readonly onOpenDecision: (decision: Decision) => void;
}

function listEntries(sections: readonly PreviewSection[], openKey: string | null | undefined): ListEntry[] {
  return sections.flatMap((section) =>
    [undefined, ...(section.key === openKey ? section.items : [])].map((item, index, items) => ({
      key: `${section.key}:${index}`,
      section,
      item,
      isLast: index === items.length - 1,
    })),
  );
}

/** Summary rows, of which one at a time is open. Until the user picks one, that is the first panel. */
export function PreviewList({ header, sections, graph, onOpenDecision }: PreviewListProps): JSX.Element {
  const [chosenKey, setChosenKey] = useState<string | null>();
  const defaultSection =
    sections.find(({ items }) => items[0]?.kind === 'panel') ?? sections.find(({ isWarning }) => isWarning);
  const openKey = chosenKey === undefined ? defaultSection?.key : chosenKey;
  const entries = useMemo(() => listEntries(sections, openKey), [sections, openKey]);
  const listRef = useRef<FlashListRef<ListEntry>>(null);

  // Closing a long section above the chosen one would otherwise move the chosen one out of view.
  const chosenIndex = sections.findIndex(({ key }) => key === chosenKey);
  useEffect(() => {
    if (chosenIndex !== -1) listRef.current?.scrollToIndex({ index: chosenIndex });
  }, [chosenIndex]);

  function renderEntry({ section, item, isLast }: ListEntry): JSX.Element {
    if (item?.kind === 'panel') return <PanelPreview graph={graph} panel={item.panel} />;
    if (item) {
      return (
        <View style={[styles.surface, isLast && styles.lastRow]}>
          <View style={styles.divider} />
          <SectionRow item={item} graph={graph} onOpenDecision={onOpenDecision} />
        </View>
      );
    }
    const isOpen = section.key === openKey;
    const Chevron = isOpen ? ChevronUp : ChevronDown;
    const isCardEnd = isLast || section.items[0]?.kind === 'panel';
    return (
      <View style={[styles.surface, styles.firstRow, isCardEnd && styles.lastRow]}>
        <ListRow
          title={section.title}
          icon={section.icon}
          iconColor={section.isWarning ? colors.warning : undefined}
          accessory={
            <AppText color={section.isWarning ? 'warning' : 'textSecondary'}>{section.summary}</AppText>
          }
          accessibilityLabel={[section.title, section.summary].filter(Boolean).join(', ')}
          aria-expanded={isOpen}
          trailing={<Chevron size={18} color={colors.accent} />}
          onPress={() => setChosenKey(isOpen ? null : section.key)}
        />
      </View>
    );
  }

  return (
    <VirtualList
      ref={listRef}
      data={entries}
      keyExtractor={({ key }) => key}
      getItemType={({ item }) => item?.kind ?? 'summary'}
      ListHeaderComponent={header}
      renderItem={({ item }) => renderEntry(item)}
    />
  );
}

const styles = StyleSheet.create({
  surface: { backgroundColor: colors.surface },
  firstRow: { marginTop: spacing.sm, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastRow: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
  divider: { height: 1, marginHorizontal: spacing.lg, backgroundColor: colors.divider },
});
