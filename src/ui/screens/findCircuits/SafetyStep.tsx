import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState, type JSX } from 'react';

import {
  listUnlocatedCriticalLoads,
  setCriticalLoads,
} from '../../../domain/circuitIdentification/breakerSafety';
import { listUnfedSubPanels } from '../../../domain/feedGraph/queries';
import { listEntityRefs } from '../../../domain/model/entityLists';
import { formatDeviceNames } from '../../../formats/text/circuitTestText';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { DEVICE_ICONS } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScreenFrame';
import { SectionHeading } from '../../components/SectionHeading';
import { useDialogs } from '../../dialogs/useDialogs';
import { useFeedGraph } from '../../hooks/storeHooks';
import { useCommitEdit } from '../../hooks/useCommitEdit';
import { useAppNavigator } from '../../navigation/routes';
import { layoutStyles } from '../../theme/layoutStyles';
import { IconPicture, InstructionCard } from './InstructionCard';
import { SAFETY_TOPICS } from './safetyTopics';
import { TestFrame } from './TestFrame';

interface SafetyStepProps {
  /** Receives the critical loads without a known breaker, each of which the user has said may lose power. */
  readonly onConfirm: (acknowledgedLoadIds: readonly string[]) => void;
}

export function SafetyStep({ onConfirm }: SafetyStepProps): JSX.Element {
  const graph = useFeedGraph();
  const navigator = useAppNavigator();
  const commitEdit = useCommitEdit();
  const { pickEntities } = useDialogs();
  const [acknowledgedIds, setAcknowledgedIds] = useState<readonly string[]>([]);
  const criticalLoads = graph.devices.filter((device) => device.isCriticalLoad);
  const unlocatedLoads = listUnlocatedCriticalLoads(graph);
  const openLoads = unlocatedLoads.filter(({ id }) => !acknowledgedIds.includes(id));

  async function pickCriticalLoads(): Promise<void> {
    const result = await pickEntities({
      title: 'What must stay on?',
      entities: listEntityRefs(graph, 'device'),
      selectedIds: criticalLoads.map(({ id }) => id),
      isMultiple: true,
    });
    if (result?.status !== 'picked') return;
    await commitEdit(setCriticalLoads(result.entities.map(({ id }) => id)), 'Changed what must stay on');
  }

  return (
    <TestFrame
      subtitle="Before you start"
      footer={
        <>
          {openLoads.length > 0 && (
            <AppText variant="caption" color="warning" numberOfLines={2} style={layoutStyles.centeredText}>
              First answer for {formatDeviceNames(openLoads)}
            </AppText>
          )}
          <ActionButton
            tone="primary"
            label="It is all taken care of"
            isDisabled={openLoads.length > 0}
            onPress={() => onConfirm(acknowledgedIds)}
          />
        </>
      }
    >
      <ScrollBody>
        <InstructionCard
          picture={<IconPicture icon={ShieldAlert} />}
          title="Can everything lose power?"
          lines={['Until the home is mapped, any breaker could turn off any of these.']}
        />
        {unlocatedLoads.length > 0 && (
          <>
            <SectionHeading title="Must stay on, breaker unknown" />
            <RowGroup>
              {unlocatedLoads.map(({ id, name, type }) => (
                <CheckRow
                  key={id}
                  icon={DEVICE_ICONS[type]}
                  title={name}
                  subtitle="It can lose power, or has a backup"
                  isChecked={acknowledgedIds.includes(id)}
                  onChange={(isChecked) =>
                    setAcknowledgedIds(
                      isChecked ? [...acknowledgedIds, id] : acknowledgedIds.filter((each) => each !== id),
                    )
                  }
                />
              ))}
            </RowGroup>
          </>
        )}
        {listUnfedSubPanels(graph).map(({ id, name }) => (
          <Notice
            key={id}
            tone="warning"
            message={`What feeds ${name}?`}
            detail="Until that is recorded, a test can turn off the whole panel without a warning."
            action={{ label: 'Record it', onPress: () => navigator.navigate('PanelEditor', { id }) }}
          />
        ))}
        <RowGroup>
          {SAFETY_TOPICS.map(({ icon, title, beforeTest }) => (
            <ListRow key={title} icon={icon} title={title} subtitle={beforeTest} />
          ))}
        </RowGroup>
        {graph.devices.length > 0 && (
          <RowGroup>
            <ListRow
              title="Must stay on"
              value={formatDeviceNames(criticalLoads) || 'Nothing marked'}
              onPress={pickCriticalLoads}
            />
          </RowGroup>
        )}
        <AppText variant="caption">
          Touch only the handles, with dry hands, and remove no cover. If the panel is hot, wet or buzzing,
          leave it alone and call an electrician.
        </AppText>
      </ScrollBody>
    </TestFrame>
  );
}
