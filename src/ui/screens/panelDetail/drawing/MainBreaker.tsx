import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { getMainSpecification } from '../../../../domain/model/mainSpecification';
import type { FeedGraph } from '../../../../domain/feedGraph/feedNode';
import { findMainBreaker } from '../../../../domain/model/projectIndex';
import type { Panel } from '../../../../domain/model/schemas';
import { formatSlotName } from '../../../../formats/text/panelText';
import { AppText } from '../../../components/AppText';
import { useAppNavigator } from '../../../navigation/routes';
import { colors } from '../../../theme/colors';
import { layoutStyles } from '../../../theme/layoutStyles';
import { FIXED_LAYOUT_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../../theme/metrics';
import { panelColors, panelShadows } from '../../../theme/panelColors';
import { fonts } from '../../../theme/typography';
import { formatSpokenAmps, getBreakerAppearance } from '../breakerAppearance';
import { BUS_BAR_WIDTH, MODULE_RADIUS } from '../panelGeometry';
import { BreakerMechanism } from './BreakerMechanism';

const MECHANISM_WIDTH = 100;

interface MainBreakerProps {
  readonly graph: FeedGraph;
  readonly panel: Panel;
  readonly height: number;
}

/** The supply end of the bus bar: the main breaker, or a plate that says why none is drawn there. */
export function MainBreaker({ graph, panel, height }: MainBreakerProps): JSX.Element {
  const navigator = useAppNavigator();
  const main = findMainBreaker(graph, panel.id);
  const { hasMainBreaker, mainAmps } = getMainSpecification(graph, panel);
  const appearance = main && getBreakerAppearance(graph, { ...main, amps: mainAmps });

  function getPlateText(): string | undefined {
    if (main && main.slot !== null) return `Main is in ${formatSlotName(panel, main).toLowerCase()}`;
    if (hasMainBreaker) return undefined;
    return hasMainBreaker === false ? 'No main breaker' : 'Main not recorded';
  }

  function openEditor(): void {
    if (main) navigator.navigate('BreakerEditor', { id: main.id });
    else navigator.navigate('PanelEditor', { id: panel.id });
  }

  const plateText = getPlateText();
  return (
    <View style={[styles.area, { height }]}>
      <View style={[styles.busBar, panel.isInverted ? styles.busBarAbove : styles.busBarBelow]} />
      <Pressable
        role="button"
        aria-label={plateText ?? appearance?.spokenLabel ?? `Main breaker, ${formatSpokenAmps(mainAmps)}`}
        onPress={openEditor}
        style={({ pressed }) => [
          styles.plate,
          plateText === undefined ? styles.casing : styles.emptyPlate,
          pressed && layoutStyles.pressed,
        ]}
      >
        {plateText === undefined ? (
          <>
            <View style={layoutStyles.fill}>
              <AppText maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE} style={styles.title}>
                MAIN
              </AppText>
              {appearance?.caption && appearance.caption.text !== 'Main' && (
                <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1}>
                  {appearance.caption.text}
                </AppText>
              )}
            </View>
            {appearance?.hasFinding && <TriangleAlert size={16} color={colors.warning} />}
            <BreakerMechanism
              breaker={{ amps: mainAmps, type: 'main', state: main?.state ?? 'unknown' }}
              poleCount={1}
              side="left"
              width={MECHANISM_WIDTH}
              height={MIN_TOUCH_SIZE}
            />
          </>
        ) : (
          <AppText
            variant="captionStrong"
            color="textSecondary"
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
          >
            {plateText}
          </AppText>
        )}
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { alignItems: 'center', justifyContent: 'center' },
  busBar: { position: 'absolute', width: BUS_BAR_WIDTH, height: '50%', backgroundColor: panelColors.busBar },
  busBarAbove: { top: 0 },
  busBarBelow: { bottom: 0 },
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    width: 208,
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: MODULE_RADIUS,
  },
  casing: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    backgroundColor: panelColors.casing,
    boxShadow: panelShadows.casing,
  },
  emptyPlate: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
    backgroundColor: panelColors.well,
  },
  title: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 19, letterSpacing: 1 },
});
