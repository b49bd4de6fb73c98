import type { LucideIcon } from 'lucide-react-native';
import { useEffect, type JSX, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { getBreakerSequence } from '../../../domain/circuitIdentification/breakerSequence';
import type { FeedGraph } from '../../../domain/feedGraph/feedNode';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DEVICE_ICONS } from '../../components/icons';
import { PanelThumbnail } from '../../components/PanelThumbnail';
import { colors, type ColorName } from '../../theme/colors';
import { layoutStyles } from '../../theme/layoutStyles';
import { radius, spacing } from '../../theme/metrics';

export function IconPicture({
  icon: Icon,
  color = 'accent',
}: {
  readonly icon: LucideIcon;
  readonly color?: ColorName;
}): JSX.Element {
  return (
    <View style={styles.iconPicture}>
      <Icon size={28} color={colors[color]} strokeWidth={1.8} />
    </View>
  );
}

/** Shows a breaker in its panel, with the finished breakers in gray, or the icon of a GFCI outlet. */
export function InterrupterPicture({
  graph,
  interrupterId,
}: {
  readonly graph: FeedGraph;
  readonly interrupterId: string;
}): JSX.Element {
  const panel = graph.panelsById.get(graph.breakersById.get(interrupterId)?.panelId ?? '');
  if (!panel) return <IconPicture icon={DEVICE_ICONS.gfci_outlet} />;
  const { doneIds } = getBreakerSequence(graph);
  return (
    <PanelThumbnail
      panel={panel}
      breakers={graph.breakersByPanelId.get(panel.id) ?? []}
      getBreakerColor={({ id }) => {
        if (id === interrupterId) return colors.accent;
        return doneIds.has(id) ? colors.border : undefined;
      }}
    />
  );
}

interface InstructionCardProps {
  readonly picture: ReactNode;
  readonly title: string;
  /** Empty and false lines are omitted. */
  readonly lines: readonly (string | false | undefined)[];
}

/** What to do in the current step. Steps replace each other without navigation, so the title is announced. */
export function InstructionCard({ picture, title, lines }: InstructionCardProps): JSX.Element {
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <Card style={styles.card}>
      {picture}
      <View style={[layoutStyles.fill, layoutStyles.tightStack]}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="caption" style={styles.lines}>
          {lines.filter(Boolean).join('\n')}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: spacing.md, gap: spacing.md },
  lines: { fontSize: 15, lineHeight: 20 },
  iconPicture: {
    width: 58,
    height: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceEdge,
  },
});
