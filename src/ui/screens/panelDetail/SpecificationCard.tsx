import { memo, type JSX } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { selectUnitsLabel } from '../../../app/selectors';
import { getMainSpecification } from '../../../domain/model/mainSpecification';
import type { FeedGraph } from '../../../domain/feedGraph/feedNode';
import type { Panel } from '../../../domain/model/schemas';
import { describeEntity } from '../../../formats/text/entityText';
import { formatPanelFeed } from '../../../formats/text/panelText';
import { formatAmps } from '../../../formats/text/quantityText';
import { AppText } from '../../components/AppText';
import { useAppSelector, useFeedGraph } from '../../hooks/storeHooks';
import { useAppNavigator } from '../../navigation/routes';
import { colors } from '../../theme/colors';
import { layoutStyles } from '../../theme/layoutStyles';
import { FIXED_LAYOUT_FONT_SCALE, radius, spacing } from '../../theme/metrics';

/** In dp, at a font scale of 1. */
const MIN_THREE_COLUMN_WIDTH = 296;
const UNRECORDED_TEXT = 'Not recorded';

/** A null or empty value is unrecorded. */
function listFields(
  graph: FeedGraph,
  panel: Panel,
  unitsLabel: string,
): { name: string; value: string | null | undefined }[] {
  const { hasMainBreaker, mainAmps } = getMainSpecification(graph, panel);
  const formatRating = (amps: number | null): string | null =>
    amps === null ? null : formatAmps(amps, unitsLabel);
  const connectedSources = (graph.connectionsByTargetId.get(panel.id) ?? []).map(
    ({ fromType, fromId }) => describeEntity(graph, { type: fromType, id: fromId }).name,
  );
  const feeds = [formatPanelFeed(graph, panel), ...connectedSources].filter(Boolean).join('; ');
  return [
    { name: 'Main rating', value: hasMainBreaker === false ? 'No main' : formatRating(mainAmps) },
    { name: 'Bus rating', value: formatRating(panel.busAmps) },
    { name: 'Slots', value: String(panel.slotCount) },
    { name: 'Manufacturer', value: `${panel.manufacturer} ${panel.model}`.trim() },
    { name: 'Location', value: graph.roomsById.get(panel.location ?? '')?.name },
    { name: 'Fed from', value: feeds || (panel.kind === 'main' ? 'Utility' : null) },
  ];
}

/** The panel's rating plate. It opens the panel editor. */
export const SpecificationCard = memo(function SpecificationCard({
  panel,
}: {
  readonly panel: Panel;
}): JSX.Element {
  const navigator = useAppNavigator();
  const fields = listFields(useFeedGraph(), panel, useAppSelector(selectUnitsLabel));
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const hasThreeColumns =
    windowWidth >= MIN_THREE_COLUMN_WIDTH * Math.min(fontScale, FIXED_LAYOUT_FONT_SCALE);
  const width = hasThreeColumns ? '33.33%' : '50%';
  const spokenFields = fields.map(({ name, value }) => `${name} ${value || UNRECORDED_TEXT}`);
  return (
    <Pressable
      role="button"
      aria-label={['Specification', ...spokenFields].join(', ')}
      accessibilityHint="Edits the panel"
      onPress={() => navigator.navigate('PanelEditor', { id: panel.id })}
      style={({ pressed }) => [styles.card, pressed && layoutStyles.pressed]}
    >
      {fields.map(({ name, value }) => (
        <View key={name} style={[styles.field, { width }]}>
          <AppText variant="caption" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE} style={styles.name}>
            {name}
          </AppText>
          <AppText
            variant={value ? 'captionStrong' : 'caption'}
            numberOfLines={3}
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          >
            {value || UNRECORDED_TEXT}
          </AppText>
        </View>
      ))}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 6,
    paddingVertical: 10,
    paddingLeft: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  field: { paddingRight: spacing.sm },
  name: { fontSize: 13, lineHeight: 16 },
});
