import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectUnitsLabel } from '../../../app/selectors';
import type { FeedGraph, TraceDirection } from '../../../domain/feedGraph/feedNode';
import type { TraceRow } from '../../../domain/feedGraph/trace';
import { getMainSpecification } from '../../../domain/model/mainSpecification';
import { describeEntity, formatWire } from '../../../formats/text/entityText';
import { LOOP_MESSAGE, TWO_BREAKERS_MESSAGE } from '../../../formats/text/findingText';
import { formatAmps, joinDetails } from '../../../formats/text/quantityText';
import { AppText } from '../../components/AppText';
import { getEntityRowProps } from '../../components/EntityRow';
import { ListRow } from '../../components/ListRow';
import { useAppSelector, useFeedGraph } from '../../hooks/storeHooks';
import { useOpenEntity } from '../../navigation/useOpenEntity';
import { colors } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { MAX_INDENT_LEVEL, type TreeRow } from './treeLayout';

const INDENT_WIDTH = 12;
const LINE_WIDTH = 2;
const LINE_INSET = 4;
const ROW_GAP = spacing.sm;

function getRatingText(graph: FeedGraph, itemId: string, unitsLabel: string): string | undefined {
  const breaker = graph.breakersById.get(itemId);
  if (breaker) return formatAmps(breaker.amps, unitsLabel);
  const circuit = graph.circuitsById.get(itemId);
  if (circuit) return formatWire(circuit);
  const panel = graph.panelsById.get(itemId);
  const mainAmps = panel && getMainSpecification(graph, panel).mainAmps;
  return mainAmps ? `${formatAmps(mainAmps, unitsLabel)} main` : undefined;
}

function getLinkText(
  graph: FeedGraph,
  { depth, parentItem, connection }: TraceRow,
  direction: TraceDirection,
): string {
  const parentName = depth >= MAX_INDENT_LEVEL && parentItem && describeEntity(graph, parentItem).name;
  const isLineSide =
    connection?.sourceTerminal === 'line' && graph.devicesById.get(connection.fromId)?.type === 'gfci_outlet';
  return joinDetails(
    parentName && `${direction === 'upstream' ? 'feeds' : 'from'} ${parentName}`,
    isLineSide && 'line side of the GFCI',
    connection?.wireNote,
  );
}

function getLineOffset(level: number): number {
  return (level - 1) * INDENT_WIDTH + LINE_INSET;
}

interface TraceTreeRowProps extends TreeRow {
  readonly direction: TraceDirection;
  readonly lineColor: string;
}

export function TraceTreeRow({
  row,
  indentLevel,
  continuingLevels,
  direction,
  lineColor,
}: TraceTreeRowProps): JSX.Element {
  const graph = useFeedGraph();
  const unitsLabel = useAppSelector(selectUnitsLabel);
  const openEntity = useOpenEntity();
  const rowProps = getEntityRowProps(graph, row.item);
  const subtitle = joinDetails(
    rowProps.subtitle,
    getRatingText(graph, row.item.id, unitsLabel),
    getLinkText(graph, row, direction),
  );
  const warnings = [row.hasLoop && LOOP_MESSAGE, row.hasTwoBreakers && TWO_BREAKERS_MESSAGE].filter(
    (warning) => warning !== false,
  );
  return (
    <View testID="trace-row" style={{ paddingLeft: indentLevel * INDENT_WIDTH, paddingTop: ROW_GAP }}>
      {continuingLevels.map((level) => (
        <View key={level} style={[styles.line, { left: getLineOffset(level), backgroundColor: lineColor }]} />
      ))}
      {indentLevel > 0 && (
        <View style={[styles.elbow, { left: getLineOffset(indentLevel), borderColor: lineColor }]} />
      )}
      <View style={[styles.card, indentLevel === 0 && { borderColor: lineColor }]}>
        <ListRow
          {...rowProps}
          subtitle={subtitle}
          accessibilityLabel={`${rowProps.title}, ${subtitle}`}
          accessory={row.item.type === 'breaker' ? rowProps.accessory : null}
          onPress={() => openEntity(row.item)}
        />
        {warnings.map((warning) => (
          <AppText key={warning} variant="captionStrong" color="warning" style={styles.warning}>
            {warning}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  line: { position: 'absolute', top: 0, bottom: 0, width: LINE_WIDTH },
  elbow: {
    position: 'absolute',
    top: 0,
    width: INDENT_WIDTH - LINE_INSET,
    height: ROW_GAP + 30,
    borderLeftWidth: LINE_WIDTH,
    borderBottomWidth: LINE_WIDTH,
    borderBottomLeftRadius: 6,
  },
  warning: { paddingLeft: 48, paddingRight: spacing.lg, paddingBottom: spacing.sm },
});
