import Check from 'lucide-react-native/icons/check';
import type { JSX } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { CIRCUIT_COLORS } from '../../../domain/model/recordDefaults';
import { AppText } from '../../components/AppText';
import { colors } from '../../theme/colors';
import { layoutStyles } from '../../theme/layoutStyles';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';

/** In the order of `CIRCUIT_COLORS`. */
const COLOR_NAMES = ['Yellow', 'Orange', 'Red', 'Pink', 'Violet', 'Blue', 'Teal', 'Green'];

export function ColorPicker({
  value,
  onChange,
}: {
  readonly value: string;
  readonly onChange: (color: string) => void;
}): JSX.Element {
  return (
    <View>
      <AppText variant="caption">Color on the map</AppText>
      <View role="radiogroup" aria-label="Color on the map" style={styles.swatches}>
        {CIRCUIT_COLORS.map((color, colorIndex) => (
          <Pressable
            key={color}
            role="radio"
            aria-label={COLOR_NAMES[colorIndex]}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={({ pressed }) => [styles.cell, pressed && layoutStyles.pressed]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === value && <Check size={20} color={colors.textOnLight} />}
            </View>
          </Pressable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
  cell: { width: '25%', height: MIN_TOUCH_SIZE, padding: spacing.xs },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
