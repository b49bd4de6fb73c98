import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Breaker } from '../../../../domain/model/schemas';
import type { PanelSide } from '../../../../domain/panelLayout/layout';
import { AppText } from '../../../components/AppText';
import { panelColors, panelShadows } from '../../../theme/panelColors';
import { fonts } from '../../../theme/typography';

const RECESS_MARGIN = 4;
const HANDLE_MARGIN = 2;
const HANDLE_WIDTH_FRACTION = 0.58;
const MIN_THREE_DIGIT_WIDTH = 28;
/** A pole that is shorter than this is a half-size one. */
const MIN_FULL_POLE_HEIGHT = 40;
/** A handle points at the bus bar when on. An unknown state is drawn as on, never as off. */
const HANDLE_TRAVEL: Record<Breaker['state'], number> = { unknown: 0, on: 0, tripped: 0.5, off: 1 };

interface BreakerMechanismProps {
  readonly breaker: Pick<Breaker, 'amps' | 'state' | 'type'>;
  readonly poleCount: number;
  readonly side: PanelSide;
  readonly width: number;
  readonly height: number;
}

/** The black end of a breaker: a handle for each pole, the tie bar, the amperage and the test button. */
export function BreakerMechanism({
  breaker,
  poleCount,
  side,
  width,
  height,
}: BreakerMechanismProps): JSX.Element {
  const busEdge = side === 'left' ? 'right' : 'left';
  const poleHeight = height / poleCount;
  const isHalfSize = poleHeight < MIN_FULL_POLE_HEIGHT;
  const recessInset = isHalfSize ? 2 : 7;
  const handleInset = recessInset + HANDLE_MARGIN;
  const handleWidth = Math.round(width * HANDLE_WIDTH_FRACTION);
  const maxTravel = width - handleWidth - 2 * (RECESS_MARGIN + HANDLE_MARGIN);
  const handleOffset = RECESS_MARGIN + HANDLE_MARGIN + HANDLE_TRAVEL[breaker.state] * maxTravel;
  const hasTestButton = breaker.type !== 'standard' && breaker.type !== 'main';
  const ampsLabel = String(breaker.amps ?? '?');
  const hasSmallText = isHalfSize || (ampsLabel.length > 2 && handleWidth < MIN_THREE_DIGIT_WIDTH);
  const ampsText = (
    <AppText allowFontScaling={false} style={[styles.amps, hasSmallText && styles.smallAmps]}>
      {ampsLabel}
    </AppText>
  );

  return (
    <View style={{ width, height }}>
      {Array.from({ length: poleCount }, (_, poleIndex) => (
        <View key={poleIndex} style={{ height: poleHeight }}>
          <View
            style={[
              styles.recess,
              { top: recessInset, bottom: recessInset },
              breaker.state === 'tripped' && styles.trippedRecess,
            ]}
          />
          {hasTestButton && poleIndex === 0 && (
            <View
              style={[
                styles.testButton,
                { top: poleHeight / 2 - 5, [breaker.state === 'off' ? busEdge : side]: RECESS_MARGIN + 1 },
              ]}
            />
          )}
          <View
            style={[
              styles.handle,
              { top: handleInset, bottom: handleInset, width: handleWidth, [busEdge]: handleOffset },
            ]}
          >
            {poleCount === 1 && ampsText}
          </View>
        </View>
      ))}
      {poleCount === 2 && (
        <View
          style={[
            styles.handle,
            { top: handleInset + 5, bottom: handleInset + 5, width: handleWidth - 2 },
            { [busEdge]: handleOffset + 1 },
          ]}
        >
          {ampsText}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  recess: {
    position: 'absolute',
    left: RECESS_MARGIN,
    right: RECESS_MARGIN,
    borderRadius: 5,
    backgroundColor: panelColors.recess,
  },
  trippedRecess: { backgroundColor: panelColors.trippedRecess },
  handle: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 4,
    borderTopWidth: 1,
    borderColor: panelColors.handleEdge,
    backgroundColor: panelColors.handle,
    boxShadow: panelShadows.handle,
  },
  testButton: {
    position: 'absolute',
    width: 6,
    height: 10,
    borderRadius: 2,
    backgroundColor: panelColors.testButton,
  },
  amps: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 17 },
  smallAmps: { fontSize: 12, lineHeight: 14 },
});
