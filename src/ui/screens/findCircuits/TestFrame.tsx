import PowerOff from 'lucide-react-native/icons/power-off';
import type { JSX, PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { selectDeenergizedBreakerIds, selectFeedGraph } from '../../../app/selectors';
import type { RootState } from '../../../app/store';
import { formatInterrupterNames } from '../../../formats/text/circuitTestText';
import { capitalizeText } from '../../../formats/text/quantityText';
import { AppText } from '../../components/AppText';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useDialogs } from '../../dialogs/useDialogs';
import { useAppSelector } from '../../hooks/storeHooks';
import { colors } from '../../theme/colors';
import { layoutStyles } from '../../theme/layoutStyles';
import { FIXED_LAYOUT_FONT_SCALE, MIN_TOUCH_SIZE, SCREEN_PADDING, spacing } from '../../theme/metrics';

function selectDeenergizedNames(state: RootState): string {
  return formatInterrupterNames(selectFeedGraph(state), selectDeenergizedBreakerIds(state));
}

function DeenergizedStrip(): JSX.Element | null {
  const names = useAppSelector(selectDeenergizedNames);
  const { showMessage } = useDialogs();
  if (names === '') return null;
  return (
    <Pressable
      role="button"
      aria-label={`Off now: ${names}`}
      onPress={() => showMessage({ title: 'Off now', message: `${capitalizeText(names)}.` })}
      style={({ pressed }) => [layoutStyles.row, styles.strip, pressed && layoutStyles.pressed]}
    >
      <PowerOff size={18} color={colors.warning} />
      <AppText
        variant="captionStrong"
        color="warning"
        numberOfLines={3}
        maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
        style={layoutStyles.fill}
      >
        Off now: {names}
      </AppText>
    </Pressable>
  );
}

interface TestFrameProps {
  readonly subtitle?: string;
  readonly actions?: ReactNode;
  readonly footer?: ReactNode;
}

/** The frame of every step, with the list of what is off pinned under the title. */
export function TestFrame(props: PropsWithChildren<TestFrameProps>): JSX.Element {
  return <ScreenFrame title="Find circuits" headerExtension={<DeenergizedStrip />} {...props} />;
}

const styles = StyleSheet.create({
  strip: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SCREEN_PADDING,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surfaceEdge,
  },
});
