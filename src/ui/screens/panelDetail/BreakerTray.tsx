import BottomSheet from '@gorhom/bottom-sheet';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Plus from 'lucide-react-native/icons/plus';
import { createContext, memo, useContext, type JSX, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { selectUnitsLabel } from '../../../app/selectors';
import type { Breaker } from '../../../domain/model/schemas';
import { formatAmps } from '../../../formats/text/quantityText';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { RaisedPressable } from '../../components/RaisedPressable';
import { useAppSelector, useFeedGraph } from '../../hooks/storeHooks';
import { colors } from '../../theme/colors';
import { layoutStyles } from '../../theme/layoutStyles';
import { FIXED_LAYOUT_FONT_SCALE, radius, SCREEN_PADDING, spacing } from '../../theme/metrics';
import { panelColors, panelShadows } from '../../theme/panelColors';
import { getBreakerAppearance } from './breakerAppearance';
import { DragSource } from './drag/DragSource';
import type { DragState } from './drag/useBreakerDrag';
import { getMoveActionProps, type SlotActions } from './useSlotActions';

const HEADER_HEIGHT = 54;
const CONTENT_HEIGHT = 66;
export const TRAY_HEIGHT = HEADER_HEIGHT + CONTENT_HEIGHT;
const SNAP_POINTS = [HEADER_HEIGHT, TRAY_HEIGHT];
const DRAGGED_CHIP_OPACITY = 0.3;

interface TrayHeaderContent {
  readonly hint: string;
  readonly onAdd: () => void;
}

/** The sheet passes no props of ours to its handle, and a new handle component would remount it. */
const TrayHeaderContext = createContext<TrayHeaderContent>({ hint: '', onAdd: () => undefined });

function TrayHeader(): JSX.Element {
  const { hint, onAdd } = useContext(TrayHeaderContext);
  return (
    <View style={styles.header}>
      <View style={styles.grabber} />
      <View style={styles.titleRow}>
        <AppText role="heading" variant="strong" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
          Unplaced breakers
        </AppText>
        <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1} style={layoutStyles.fill}>
          {hint}
        </AppText>
        <IconButton icon={Plus} color="link" label="Add an unplaced breaker" onPress={onAdd} />
      </View>
    </View>
  );
}

interface TrayChipProps {
  readonly breaker: Breaker;
  readonly actions: SlotActions;
  readonly isDragged: boolean;
}

const TrayChip = memo(function TrayChip({ breaker, actions, isDragged }: TrayChipProps): JSX.Element {
  const { label, spokenLabel } = getBreakerAppearance(useFeedGraph(), breaker);
  const unitsLabel = useAppSelector(selectUnitsLabel);
  return (
    <DragSource breaker={breaker}>
      <View collapsable={false} style={isDragged && styles.draggedChip}>
        <RaisedPressable
          aria-label={spokenLabel}
          {...getMoveActionProps(actions, breaker)}
          onPress={() => actions.openBreaker(breaker)}
          faceStyle={styles.chipFace}
        >
          <GripVertical size={16} color={colors.textSecondary} />
          <AppText
            variant="strong"
            numberOfLines={1}
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
            style={styles.chipLabel}
          >
            {label || 'No label'}
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}>
            {formatAmps(breaker.amps, unitsLabel)}
          </AppText>
        </RaisedPressable>
      </View>
    </DragSource>
  );
});

interface BreakerTrayProps {
  readonly breakers: readonly Breaker[];
  readonly actions: SlotActions;
  readonly drag: DragState | null;
  /** Receives the position of the tray's top edge. */
  readonly trayTop: SharedValue<number>;
  readonly onAdd: () => void;
  /** Shown in place of the breakers while there are none. */
  readonly emptyContent: ReactNode;
}

export function BreakerTray({
  breakers,
  actions,
  drag,
  trayTop,
  onAdd,
  emptyContent,
}: BreakerTrayProps): JSX.Element {
  const isEmpty = breakers.length === 0;
  const isDropZone = drag !== null && drag.breaker.slot !== null;
  const contentStyle = [styles.content, isDropZone && styles.hiddenContent];
  return (
    <TrayHeaderContext value={{ hint: isEmpty ? 'None' : 'Hold and drag', onAdd }}>
      <BottomSheet
        index={1}
        snapPoints={SNAP_POINTS}
        animatedPosition={trayTop}
        animateOnMount={false}
        enableDynamicSizing={false}
        enableOverDrag={false}
        enableContentPanningGesture={false}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        handleComponent={TrayHeader}
        backgroundComponent={null}
        style={styles.sheet}
      >
        {isEmpty ? (
          <View style={contentStyle}>{emptyContent}</View>
        ) : (
          <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={contentStyle}>
            {breakers.map((breaker) => (
              <TrayChip
                key={breaker.id}
                breaker={breaker}
                actions={actions}
                isDragged={breaker.id === drag?.breaker.id}
              />
            ))}
          </ScrollView>
        )}
        {isDropZone && (
          <View style={[styles.dropZone, drag.isOverTray && styles.activeDropZone]}>
            <AppText
              variant="label"
              color={drag.isOverTray ? 'success' : 'textSecondary'}
              maxFontSizeMultiplier={1}
            >
              Drop here to take it out of its slot
            </AppText>
          </View>
        )}
      </BottomSheet>
    </TrayHeaderContext>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: panelShadows.tray,
  },
  header: { height: HEADER_HEIGHT, paddingLeft: SCREEN_PADDING, paddingRight: spacing.xs },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 7,
    marginBottom: -5,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    height: CONTENT_HEIGHT,
    paddingHorizontal: SCREEN_PADDING,
  },
  hiddenContent: { opacity: 0 },
  chipFace: {
    flexDirection: 'row',
    gap: 6,
    minHeight: 48,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
  chipLabel: { maxWidth: 160 },
  draggedChip: { opacity: DRAGGED_CHIP_OPACITY },
  dropZone: {
    position: 'absolute',
    top: 0,
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    height: CONTENT_HEIGHT - spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: panelColors.well,
    pointerEvents: 'none',
  },
  activeDropZone: { borderStyle: 'solid', borderColor: colors.success },
});
