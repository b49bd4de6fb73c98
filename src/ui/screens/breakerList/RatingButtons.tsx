import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectUnitsLabel } from '../../../app/selectors';
import { formatAmps } from '../../../formats/text/quantityText';
import { AppText } from '../../components/AppText';
import { RaisedPressable } from '../../components/RaisedPressable';
import { COMMON_BREAKER_AMPS } from '../../editors/breaker/breakerForm';
import { useAppSelector } from '../../hooks/storeHooks';
import { layoutStyles } from '../../theme/layoutStyles';
import { FIXED_LAYOUT_FONT_SCALE, spacing } from '../../theme/metrics';

/** As many as fit beside Save in a window of 320 dp. */
const BUTTON_COUNT = 4;

export function RatingButtons({ onRate }: { readonly onRate: (amps: number) => void }): JSX.Element {
  const unitsLabel = useAppSelector(selectUnitsLabel);
  return (
    <View style={styles.buttons}>
      {COMMON_BREAKER_AMPS.slice(0, BUTTON_COUNT).map((amps) => (
        <RaisedPressable
          key={amps}
          aria-label={`${amps} amps, then next breaker`}
          onPress={() => onRate(amps)}
          style={layoutStyles.fill}
        >
          <AppText
            variant="strong"
            numberOfLines={2}
            maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
            style={layoutStyles.centeredText}
          >
            {formatAmps(amps, unitsLabel)}
          </AppText>
        </RaisedPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flex: 1, flexDirection: 'row', alignSelf: 'stretch', gap: spacing.xs },
});
