import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { JSX } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { THUMBNAIL_ROW_COUNT, type ProjectSummary } from '../../../domain/model/projectSummary';
import { formatRecentDate } from '../../../formats/text/dateText';
import { formatCount, formatNumber } from '../../../formats/text/quantityText';
import { SETUP_COMPLETE_INDEX } from '../../../domain/model/schemas';
import { getSetupStepName } from '../../../formats/text/setupText';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ThumbnailDrawing, type ThumbnailBar } from '../../components/PanelThumbnail';
import { ProgressBar } from '../../components/ProgressBar';
import { useServices } from '../../hooks/useServices';
import { colors } from '../../theme/colors';
import { layoutStyles } from '../../theme/layoutStyles';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';

const THUMBNAIL_HEIGHT = 70;

function getThumbnailBars({ thumbnailColors }: ProjectSummary): ThumbnailBar[] {
  return Array.from({ length: THUMBNAIL_ROW_COUNT * 2 }, (_, barIndex) => ({
    side: barIndex % 2 === 0 ? 'left' : 'right',
    rowOffset: Math.floor(barIndex / 2),
    rowSpan: 1,
    color: thumbnailColors[barIndex] ?? colors.track,
  }));
}

function getProgress({ setupStep, deviceCount, mappedDeviceCount }: ProjectSummary): {
  fraction: number;
  text: string;
} {
  const stepName = getSetupStepName(setupStep);
  if (stepName) return { fraction: setupStep / SETUP_COMPLETE_INDEX, text: `Setup stopped at ${stepName}` };
  if (deviceCount === 0) return { fraction: 0, text: 'No devices yet' };
  return {
    fraction: mappedDeviceCount / deviceCount,
    text: `${formatNumber(mappedDeviceCount)} of ${formatCount(deviceCount, 'device')} mapped`,
  };
}

interface ProjectCardProps {
  readonly summary: ProjectSummary;
  readonly onOpen: () => void;
  readonly onShowMenu: () => void;
}

export function ProjectCard({ summary, onOpen, onShowMenu }: ProjectCardProps): JSX.Element {
  const { getCurrentTime } = useServices();
  const progress = getProgress(summary);
  const editedText = `Edited ${formatRecentDate(summary.updatedAt, getCurrentTime())}`;
  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        aria-label={[summary.name, summary.addressLabel, editedText, progress.text]
          .filter(Boolean)
          .join(', ')}
        onPress={onOpen}
        style={({ pressed }) => pressed && layoutStyles.pressed}
      >
        <Card>
          <View style={[layoutStyles.row, styles.heading]}>
            <ThumbnailDrawing
              bars={getThumbnailBars(summary)}
              rowCount={THUMBNAIL_ROW_COUNT}
              height={THUMBNAIL_HEIGHT}
            />
            <View style={layoutStyles.fill}>
              <AppText variant="heading" numberOfLines={2}>
                {summary.name}
              </AppText>
              {summary.addressLabel !== '' && (
                <AppText color="textSecondary" numberOfLines={2}>
                  {summary.addressLabel}
                </AppText>
              )}
              <AppText variant="caption">{editedText}</AppText>
            </View>
          </View>
          <View style={layoutStyles.wrap}>
            <ProgressBar fraction={progress.fraction} label={progress.text} />
            <AppText variant="caption" style={layoutStyles.shrink}>
              {progress.text}
            </AppText>
          </View>
        </Card>
      </Pressable>
      <View style={styles.menuButton}>
        <IconButton
          icon={EllipsisVertical}
          color="textSecondary"
          label={`Options for ${summary.name}`}
          onPress={onShowMenu}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.md },
  heading: { paddingRight: spacing.xxl },
  menuButton: { position: 'absolute', top: spacing.lg + (THUMBNAIL_HEIGHT - MIN_TOUCH_SIZE) / 2, right: 0 },
});
