import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { selectUnitsLabel } from '../../../app/selectors';
import type { Panel } from '../../../domain/model/schemas';
import { formatPanelSummary } from '../../../formats/text/panelText';
import { ActionButton } from '../../components/ActionButton';
import { FindingNotices } from '../../components/FindingNotices';
import { IconButton } from '../../components/IconButton';
import { ScreenFrame } from '../../components/ScreenFrame';
import { UndoButton } from '../../components/UndoButton';
import { useAppSelector, useFeedGraph } from '../../hooks/storeHooks';
import type { RootScreenProps } from '../../navigation/routes';
import { colors } from '../../theme/colors';
import { DeenergizedBanner } from '../findCircuits/DeenergizedBanner';
import { MissingPanel } from './MissingPanel';
import { PanelStage } from './PanelStage';
import { SpecificationCard } from './SpecificationCard';
import { usePanelActions } from './usePanelActions';

interface PanelDetailProps {
  readonly panel: Panel;
  readonly highlightedBreakerId: string | undefined;
}

function PanelDetail({ panel, highlightedBreakerId }: PanelDetailProps): JSX.Element {
  const graph = useFeedGraph();
  const unitsLabel = useAppSelector(selectUnitsLabel);
  const bottomInset = useSafeAreaInsets().bottom;
  const { hasBranchBreakers, fillAndLabel, openBreakerList, showMenu } = usePanelActions(panel);
  return (
    <ScreenFrame
      title={panel.name}
      subtitle={formatPanelSummary(graph, panel, unitsLabel)}
      actions={
        <>
          <UndoButton />
          <IconButton icon={EllipsisVertical} label="Panel menu" onPress={showMenu} />
        </>
      }
    >
      <PanelStage
        panel={panel}
        highlightedBreakerId={highlightedBreakerId}
        header={
          <>
            <DeenergizedBanner />
            <FindingNotices itemId={panel.id} />
            <SpecificationCard panel={panel} />
          </>
        }
        emptyTrayContent={
          hasBranchBreakers ? (
            <ActionButton label="Label all breakers" onPress={openBreakerList} style={styles.trayButton} />
          ) : (
            <ActionButton
              label="Fill empty slots"
              tone="primary"
              onPress={fillAndLabel}
              style={styles.trayButton}
            />
          )
        }
      />
      <View style={[styles.trayExtension, { height: bottomInset, bottom: -bottomInset }]} />
    </ScreenFrame>
  );
}

export function PanelDetailScreen({ route: { params } }: RootScreenProps<'PanelDetail'>): JSX.Element {
  const panel = useFeedGraph().panelsById.get(params.panelId);
  if (!panel) return <MissingPanel />;
  return <PanelDetail key={panel.id} panel={panel} highlightedBreakerId={params.highlightedBreakerId} />;
}

const styles = StyleSheet.create({
  trayButton: { flex: 1 },
  /** Continues the tray's color under the home indicator. */
  trayExtension: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.surface },
});
