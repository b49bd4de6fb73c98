import type { LucideIcon } from 'lucide-react-native';
import Footprints from 'lucide-react-native/icons/footprints';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';

import { listTestableBreakers } from '../../../domain/circuitIdentification/breakerSafety';
import { findNextBreaker, getBreakerSequence } from '../../../domain/circuitIdentification/breakerSequence';
import { hasKnownBreaker } from '../../../domain/feedGraph/queries';
import type { EntityRef } from '../../../domain/model/document';
import { listEntityRefs } from '../../../domain/model/entityLists';
import { isSuspectPanel } from '../../../domain/wiringRules/suspectPanel';
import { EXCLUSION_MESSAGES } from '../../../formats/text/circuitTestText';
import { formatNameList } from '../../../formats/text/quantityText';
import { AppText } from '../../components/AppText';
import { DEVICE_ICONS } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { RaisedPressable } from '../../components/RaisedPressable';
import { ScrollBody } from '../../components/ScreenFrame';
import { SectionHeading } from '../../components/SectionHeading';
import { useDialogs } from '../../dialogs/useDialogs';
import { useFeedGraph } from '../../hooks/storeHooks';
import { colors } from '../../theme/colors';
import { layoutStyles } from '../../theme/layoutStyles';
import { spacing } from '../../theme/metrics';
import { IconPicture } from './InstructionCard';
import { MissingRecords } from './MissingRecords';
import { PendingTestNotices } from './PendingTestNotices';
import { ProgressCard } from './ProgressCard';
import { TestFrame } from './TestFrame';

interface ProcedureButtonProps {
  readonly icon: LucideIcon;
  readonly title: string;
  readonly description: string;
  /** Replaces `description` and disables the button. */
  readonly unavailableReason: string | false;
  readonly onPress: () => void;
}

function ProcedureButton({
  icon,
  title,
  description,
  unavailableReason,
  onPress,
}: ProcedureButtonProps): JSX.Element {
  const isUnavailable = unavailableReason !== false;
  return (
    <RaisedPressable
      aria-label={title}
      accessibilityHint={unavailableReason || description}
      disabled={isUnavailable}
      onPress={onPress}
      style={styles.button}
      faceStyle={[styles.face, isUnavailable && styles.unavailableFace]}
    >
      <IconPicture icon={icon} color={isUnavailable ? 'border' : 'accent'} />
      <View style={[layoutStyles.fill, layoutStyles.tightStack]}>
        <AppText variant="heading" color={isUnavailable ? 'textSecondary' : 'text'}>
          {title}
        </AppText>
        <AppText variant="caption">{unavailableReason || description}</AppText>
      </View>
    </RaisedPressable>
  );
}

interface ProcedureMenuProps {
  /** The device from which the screen was opened. A procedure that applies to it needs no picker. */
  readonly deviceId: string | undefined;
  readonly onStartRound: (interrupterId: string) => void;
  readonly onStartSearch: (deviceId: string) => void;
}

export function ProcedureMenu({ deviceId, onStartRound, onStartSearch }: ProcedureMenuProps): JSX.Element {
  const graph = useFeedGraph();
  const { pickEntities } = useDialogs();
  const { breakers } = getBreakerSequence(graph);
  const firstBreaker = findNextBreaker(graph, []) ?? breakers[0];
  const suspectPanelNames = graph.panels.filter(isSuspectPanel).map(({ name }) => name);
  const device = graph.devicesById.get(deviceId ?? '');
  const isGfci = ({ id }: { id: string }): boolean => graph.devicesById.get(id)?.type === 'gfci_outlet';
  const noBreakerReason = 'There is no breaker that a test can use.';

  async function pickDevice(
    title: string,
    entities: readonly EntityRef[],
    onPick: (deviceId: string) => void,
  ): Promise<void> {
    if (device && entities.some(({ id }) => id === device.id)) return onPick(device.id);
    const result = await pickEntities({ title, entities });
    if (result?.status === 'picked' && result.entities[0]) onPick(result.entities[0].id);
  }

  function pickSearchDevice(): Promise<void> {
    const unmappedFirst = listEntityRefs(graph, 'device').sort(
      (first, second) => Number(hasKnownBreaker(graph, first.id)) - Number(hasKnownBreaker(graph, second.id)),
    );
    return pickDevice('Which outlet or light?', unmappedFirst, onStartSearch);
  }

  return (
    <TestFrame subtitle={device?.name}>
      <ScrollBody>
        {firstBreaker && <ProgressCard breaker={firstBreaker} />}
        <MissingRecords />
        {suspectPanelNames.length > 0 && (
          <Notice
            tone="danger"
            message={`No breaker tests on ${formatNameList(suspectPanelNames)}`}
            detail={EXCLUSION_MESSAGES.suspect_panel}
          />
        )}
        <PendingTestNotices onRepeat={onStartRound} />
        <SectionHeading title="Choose a test" />
        <ProcedureButton
          icon={Footprints}
          title="One breaker at a time"
          description="Turn one off and tap what lost power. Best for mapping the whole home."
          unavailableReason={
            (!firstBreaker && noBreakerReason) || (graph.rooms.length === 0 && 'Add a room first.')
          }
          onPress={() => firstBreaker && onStartRound(firstBreaker.id)}
        />
        <ProcedureButton
          icon={ScanSearch}
          title="Which breaker is this outlet on?"
          description="Turn off half of the breakers each round, until one is left."
          unavailableReason={
            (listTestableBreakers(graph).length === 0 && noBreakerReason) ||
            (graph.devices.length === 0 && 'Add the outlet on the Map first.')
          }
          onPress={pickSearchDevice}
        />
        <ProcedureButton
          icon={DEVICE_ICONS.gfci_outlet}
          title="What does this GFCI protect?"
          description="Press TEST and tap what lost power. No trip to the panel."
          unavailableReason={!graph.devices.some(isGfci) && 'Add a GFCI outlet on the Map first.'}
          onPress={() =>
            pickDevice('Which GFCI?', listEntityRefs(graph, 'device').filter(isGfci), onStartRound)
          }
        />
      </ScrollBody>
    </TestFrame>
  );
}

const styles = StyleSheet.create({
  // A disabled button is not faded, because it holds the reason.
  button: { opacity: 1 },
  unavailableFace: { backgroundColor: colors.surface },
  face: { flexDirection: 'row', gap: spacing.lg, padding: spacing.lg },
});
