import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { SYMPTOMS } from '../../../domain/model/troubleshootSchemas';
import type { SessionTarget } from '../../../domain/troubleshooting/symptoms';
import { SYMPTOM_NAMES } from '../../../formats/troubleshooting/sessionText';
import { AppText } from '../../components/AppText';
import { RaisedPressable } from '../../components/RaisedPressable';
import { colors } from '../../theme/colors';
import { layoutStyles } from '../../theme/layoutStyles';
import { spacing } from '../../theme/metrics';
import { SYMPTOM_ICONS } from './symptomIcons';
import { useStartSession } from './useStartSession';

interface SymptomTilesProps {
  /** The item that troubleshooting was opened from. */
  readonly origin?: SessionTarget;
  readonly onStarted: (sessionId: string) => void;
}

export function SymptomTiles({ origin, onStarted }: SymptomTilesProps): JSX.Element {
  const startSession = useStartSession(origin, onStarted);
  return (
    <View style={layoutStyles.stack}>
      <View style={layoutStyles.tightStack}>
        <AppText role="heading" variant="display">
          What is wrong?
        </AppText>
        <AppText color="textSecondary">Follow your wiring to the cause, one check at a time.</AppText>
      </View>
      <View style={styles.grid}>
        {SYMPTOMS.map((symptom) => {
          const Icon = SYMPTOM_ICONS[symptom];
          return (
            <RaisedPressable
              key={symptom}
              aria-label={SYMPTOM_NAMES[symptom]}
              onPress={() => startSession(symptom)}
              style={styles.tile}
              faceStyle={styles.face}
            >
              <Icon size={28} color={colors.accent} />
              <AppText variant="strong" style={layoutStyles.centeredText} maxFontSizeMultiplier={1.6}>
                {SYMPTOM_NAMES[symptom]}
              </AppText>
            </RaisedPressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: '40%' },
  face: { minHeight: 96, gap: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
});
