import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PanelSide } from '../../../../domain/panelLayout/layout';
import { AppText } from '../../../components/AppText';
import { layoutStyles } from '../../../theme/layoutStyles';
import { panelColors, panelShadows } from '../../../theme/panelColors';
import { fonts } from '../../../theme/typography';
import type { BreakerAppearance } from '../breakerAppearance';
import { MAX_LABEL_FONT_SCALE, MODULE_RADIUS, type PanelGeometry } from '../panelGeometry';
import { BreakerMechanism } from './BreakerMechanism';

const MAX_STRIPE_COLOR_COUNT = 4;

interface BreakerModuleProps {
  readonly appearance: BreakerAppearance;
  readonly geometry: PanelGeometry;
  readonly side: PanelSide;
  readonly halfRowCount: number;
  readonly height: number;
}

function LabelCard({
  appearance: { breaker, label, caption, hasFinding },
  geometry,
  halfRowCount,
}: Pick<BreakerModuleProps, 'appearance' | 'geometry' | 'halfRowCount'>): JSX.Element {
  const isHalfSize = halfRowCount === 1;
  const hasCaptionLine = !isHalfSize && caption !== undefined;
  const marker = hasFinding && <TriangleAlert size={12} strokeWidth={2.6} color={panelColors.cardWarning} />;
  const labelLineCount = halfRowCount === 2 && !hasCaptionLine ? 3 : halfRowCount;
  return (
    <View style={[styles.card, (label === '' || breaker.role === 'spare') && styles.blankCard]}>
      <View style={styles.line}>
        <AppText
          numberOfLines={labelLineCount}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={[
            styles.label,
            { fontSize: geometry.labelFontSize },
            breaker.label === '' && styles.derivedLabel,
          ]}
        >
          {isHalfSize && breaker.state === 'tripped' && 'Tripped: '}
          {label || 'No label'}
        </AppText>
        {!hasCaptionLine && marker}
      </View>
      {hasCaptionLine && (
        <View style={styles.line}>
          <AppText
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
            style={[styles.caption, { color: caption.color }]}
          >
            {caption.text}
          </AppText>
          {marker}
        </View>
      )}
    </View>
  );
}

/** One contiguous part of a breaker, with its label card on the outside and its handle at the bus bar. */
export function BreakerModule({
  appearance,
  geometry,
  side,
  halfRowCount,
  height,
}: BreakerModuleProps): JSX.Element {
  const { breaker, circuitColors } = appearance;
  const stripeColors =
    circuitColors.length > 0 ? circuitColors.slice(0, MAX_STRIPE_COLOR_COUNT) : [panelColors.noCircuit];
  return (
    <View style={[styles.module, { height }, side === 'right' && styles.mirrored]}>
      <LabelCard appearance={appearance} geometry={geometry} halfRowCount={halfRowCount} />
      <View style={styles.stripe}>
        {stripeColors.map((color, colorIndex) => (
          <View key={colorIndex} style={[layoutStyles.fill, { backgroundColor: color }]} />
        ))}
      </View>
      <BreakerMechanism
        breaker={breaker}
        poleCount={halfRowCount === 1 ? 1 : breaker.poles}
        side={side}
        width={geometry.mechanismWidth}
        height={height}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  module: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: MODULE_RADIUS,
    backgroundColor: panelColors.casing,
    boxShadow: panelShadows.casing,
  },
  mirrored: { flexDirection: 'row-reverse' },
  card: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: 7,
    paddingRight: 4,
    backgroundColor: panelColors.card,
  },
  blankCard: { backgroundColor: panelColors.blankCard },
  line: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  label: { flex: 1, fontFamily: fonts.semiBold, lineHeight: 15, color: panelColors.cardText },
  derivedLabel: { fontFamily: fonts.medium, color: panelColors.cardCaption },
  caption: { flex: 1, fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 14 },
  stripe: { width: 5 },
});
