import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { JSX } from 'react';

import type { FeedGraph } from '../../../domain/feedGraph/feedNode';
import { COLLECTION_NAME_BY_RECORD_TYPE } from '../../../domain/model/document';
import { listRoomItems } from '../../../domain/model/projectIndex';
import { listFindings } from '../../../domain/wiringRules/listFindings';
import { RECORD_TYPE_NAMES } from '../../../formats/text/entityText';
import { formatCount } from '../../../formats/text/quantityText';
import { EntityCounts } from '../../components/EntityCounts';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScreenFrame';
import { SectionHeading } from '../../components/SectionHeading';
import { useFeedGraph } from '../../hooks/storeHooks';
import { useAppNavigator, type AppNavigator } from '../../navigation/routes';
import { UnmappedDevicesNotice } from '../map/UnmappedDevicesNotice';
import { StepIntro } from './StepBody';

const REQUIRED_TYPES = ['floor', 'room', 'panel', 'breaker', 'circuit', 'device'] as const;

interface SetupGap {
  readonly message: string;
  readonly action: { readonly label: string; readonly onPress: () => void };
}

function listSetupGaps(graph: FeedGraph, { navigate }: AppNavigator): SetupGap[] {
  const missingTypeGaps = REQUIRED_TYPES.filter(
    (type) => graph[COLLECTION_NAME_BY_RECORD_TYPE[type]].length === 0,
  ).map((type) => ({
    message: `No ${RECORD_TYPE_NAMES[type].plural} yet`,
    action: { label: 'Add', onPress: () => navigate('EntityList', { type }) },
  }));
  const amperageGaps = graph.panels.flatMap(({ id: panelId, name }) => {
    const unratedCount =
      graph.breakersByPanelId.get(panelId)?.filter(({ amps }) => amps === null).length ?? 0;
    const message = `${formatCount(unratedCount, 'breaker')} in ${name} without amps`;
    return unratedCount > 0
      ? [{ message, action: { label: 'Fill in', onPress: () => navigate('BreakerList', { panelId }) } }]
      : [];
  });
  const emptyRooms =
    graph.devices.length > 0 ? graph.rooms.filter(({ id }) => listRoomItems(graph, id).length === 0) : [];
  const emptyRoomGap = emptyRooms[0] && {
    message: `${formatCount(emptyRooms.length, 'room')} without devices`,
    action: { label: 'Add', onPress: () => navigate('DeviceEditor', { roomId: emptyRooms[0]?.id }) },
  };
  const findingCount = listFindings(graph).length;
  const findingGap = {
    message: `${formatCount(findingCount, 'item')} worth checking`,
    action: { label: 'Review', onPress: () => navigate('Findings') },
  };
  return [
    ...missingTypeGaps,
    ...amperageGaps,
    ...(emptyRoomGap ? [emptyRoomGap] : []),
    ...(findingCount > 0 ? [findingGap] : []),
  ];
}

export function ReviewStep(): JSX.Element {
  const gaps = listSetupGaps(useFeedGraph(), useAppNavigator());
  return (
    <ScrollBody>
      <StepIntro question="How does it look?" hint="You can finish now and fill in the rest at any time." />
      {gaps.length > 0 ? (
        <SectionHeading title="Still missing" />
      ) : (
        <Notice icon={CircleCheck} message="Nothing is missing from the record" />
      )}
      <UnmappedDevicesNotice />
      {gaps.map((gap) => (
        <Notice key={gap.message} {...gap} />
      ))}
      <SectionHeading title="Recorded" />
      <EntityCounts />
    </ScrollBody>
  );
}
