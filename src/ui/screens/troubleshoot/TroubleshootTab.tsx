import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useMemo, type JSX } from 'react';
import { View } from 'react-native';

import type { TroubleshootSession } from '../../../domain/model/troubleshootSchemas';
import { formatRecentDate } from '../../../formats/text/dateText';
import { capitalizeText, joinDetails } from '../../../formats/text/quantityText';
import { describeTarget, formatStatus, SYMPTOM_NAMES } from '../../../formats/troubleshooting/sessionText';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { EmptyMessage } from '../../components/EmptyMessage';
import { ListRow } from '../../components/ListRow';
import { FooterBar } from '../../components/ScreenFrame';
import { SectionHeading } from '../../components/SectionHeading';
import { VirtualList } from '../../components/VirtualList';
import { useAppSelector, useFeedGraph } from '../../hooks/storeHooks';
import { useServices } from '../../hooks/useServices';
import { useAppNavigator } from '../../navigation/routes';
import { layoutStyles } from '../../theme/layoutStyles';
import { FIXED_LAYOUT_FONT_SCALE } from '../../theme/metrics';
import { HazardButton } from './HazardButton';
import { SYMPTOM_ICONS } from './symptomIcons';
import { SymptomTiles } from './SymptomTiles';

const STATUS_COLORS = { open: 'accent', resolved: 'success', abandoned: 'textSecondary' } as const;

interface HistoryRowProps {
  readonly session: TroubleshootSession;
  readonly onPress: () => void;
}

function HistoryRow({ session, onPress }: HistoryRowProps): JSX.Element {
  const { name } = describeTarget(useFeedGraph(), session);
  const dateText = capitalizeText(formatRecentDate(session.startedAt, useServices().getCurrentTime()));
  const symptomName = SYMPTOM_NAMES[session.symptom];
  const statusText = formatStatus(session);
  return (
    <View style={layoutStyles.listItem}>
      <RowGroup>
        <ListRow
          title={name}
          subtitle={joinDetails(symptomName, dateText)}
          icon={SYMPTOM_ICONS[session.symptom]}
          trailing={
            <AppText
              variant="captionStrong"
              color={session.hazard ? 'dangerText' : STATUS_COLORS[session.status]}
              maxFontSizeMultiplier={FIXED_LAYOUT_FONT_SCALE}
            >
              {statusText}
            </AppText>
          }
          accessibilityLabel={[name, symptomName, dateText, statusText].join(', ')}
          onPress={onPress}
        />
      </RowGroup>
    </View>
  );
}

export function TroubleshootTab(): JSX.Element {
  const navigator = useAppNavigator();
  const { rooms, breakers } = useFeedGraph();
  const sessions = useAppSelector((state) => state.troubleshoot.troubleshootSessions);
  const newestFirst = useMemo(
    () =>
      [...sessions]
        .reverse()
        .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt)),
    [sessions],
  );
  const hasTargets = rooms.length > 0 || breakers.length > 0;
  const openSession = (sessionId: string): void => navigator.navigate('TroubleshootSession', { sessionId });

  return (
    <View style={layoutStyles.fill}>
      <VirtualList
        data={newestFirst}
        keyExtractor={(session) => session.id}
        renderItem={({ item }) => <HistoryRow session={item} onPress={() => openSession(item.id)} />}
        ListHeaderComponent={
          <View style={[layoutStyles.stack, layoutStyles.listItem]}>
            {hasTargets ? (
              <SymptomTiles onStarted={openSession} />
            ) : (
              <EmptyMessage
                icon={Stethoscope}
                title="Nothing to trace yet"
                message="Troubleshooting follows your map. Add the room and the outlet or light that has the problem."
              >
                <ActionButton
                  label="Set up this home"
                  tone="primary"
                  onPress={() => navigator.navigate('Setup')}
                />
              </EmptyMessage>
            )}
            {(hasTargets || sessions.length > 0) && <SectionHeading title="History" />}
          </View>
        }
        ListEmptyComponent={
          hasTargets ? (
            <AppText color="textSecondary">
              Nothing yet. Each session is saved here, to continue later or share with an electrician.
            </AppText>
          ) : null
        }
      />
      <FooterBar>
        <HazardButton />
      </FooterBar>
    </View>
  );
}
