import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type JSX } from 'react';

import { listFeedingBreakers } from '../../../../domain/feedGraph/queries';
import type { Device } from '../../../../domain/model/schemas';
import { joinDetails } from '../../../../formats/text/quantityText';
import { ActionButton } from '../../../components/ActionButton';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { ScrollBody } from '../../../components/ScreenFrame';
import { useDialogs } from '../../../dialogs/useDialogs';
import { useFeedGraph } from '../../../hooks/storeHooks';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useAppNavigator } from '../../../navigation/routes';
import { layoutStyles } from '../../../theme/layoutStyles';
import { ActionPair } from '../ActionPair';
import { TestFrame } from '../TestFrame';
import { useRecordTest } from '../useRecordTest';
import { CheckPhaseBody, QuestionPhaseBody, RestorePhaseBody, WarningPhaseBody } from './SearchPhaseBodies';
import { SearchResultBody } from './SearchResultBody';
import { useBreakerSearch, type RestorePhase, type SearchPhase } from './useBreakerSearch';

function getFoundBreakerId(phase: SearchPhase): string | undefined {
  if (phase.name === 'restore' && phase.nextState.status === 'found') return phase.nextState.breakerId;
  return phase.name === 'result' && phase.result.status === 'found' ? phase.result.breakerId : undefined;
}

function FooterQuestion({ text }: { readonly text: string }): JSX.Element {
  return (
    <AppText variant="heading" numberOfLines={3} style={layoutStyles.centeredText}>
      {text}
    </AppText>
  );
}

interface DeviceSearchProps {
  readonly device: Device;
  readonly onRestart: () => void;
  readonly onFinish: () => void;
}

/** The binary search for the breaker of one device. */
export function DeviceSearch({ device, onRestart, onFinish }: DeviceSearchProps): JSX.Element {
  const graph = useFeedGraph();
  const navigator = useAppNavigator();
  const { confirm } = useDialogs();
  const { run } = useExclusiveAction();
  const flow = useBreakerSearch(graph);
  const { phase } = flow;
  const foundBreakerId = getFoundBreakerId(phase);
  const { recordTest } = useRecordTest(foundBreakerId ?? '');
  const [isSaved, setIsSaved] = useState(false);
  // The save can be undone from its toast, so the graph has to agree.
  const isRecorded = isSaved && listFeedingBreakers(graph, device.id).some(({ id }) => id === foundBreakerId);

  async function recordDevice(): Promise<void> {
    setIsSaved(await recordTest([device.id]));
  }

  async function confirmRestored(restorePhase: RestorePhase): Promise<void> {
    if ((await flow.confirmRestored(restorePhase, true)) && foundBreakerId) await recordDevice();
  }

  async function offerTroubleshooting(): Promise<void> {
    const isAccepted = await confirm({
      title: 'It needs power for this test',
      message: 'What is already dead cannot show which breaker turns it off. Find the cause first.',
      confirmLabel: 'Troubleshoot',
    });
    if (isAccepted) navigator.navigate('TroubleshootStart', { target: { type: 'device', id: device.id } });
  }

  function renderBody(): JSX.Element {
    const props = { graph, device };
    switch (phase.name) {
      case 'check':
        return <CheckPhaseBody {...props} />;
      case 'warning':
        return <WarningPhaseBody {...props} round={phase.search.round} />;
      case 'question':
        return <QuestionPhaseBody {...props} round={phase.search.round} isAlreadyOff={phase.isAlreadyOff} />;
      case 'restore':
        return <RestorePhaseBody {...props} phase={phase} />;
      case 'result':
        return <SearchResultBody {...props} result={phase.result} isRecorded={isRecorded} />;
    }
  }

  function renderFooter(): JSX.Element {
    switch (phase.name) {
      case 'check':
        return (
          <ActionPair
            secondary={{ label: 'It is dead', onPress: offerTroubleshooting }}
            primary={{ label: 'It has power', onPress: () => run(flow.startSearch) }}
          />
        );
      case 'warning': {
        const { search } = phase;
        // The bottom row, where a double tap on the previous answer would land, never cuts the power.
        return (
          <>
            <ActionButton
              tone="primary"
              label="It can lose power now"
              onPress={() => run(() => flow.startRound(search))}
            />
            {search.round.kind !== 'half' && (
              <ActionButton
                label="Skip this breaker"
                onPress={() => run(() => flow.answerRound(search, 'skipped'))}
              />
            )}
          </>
        );
      }
      case 'question': {
        const { search } = phase;
        return (
          <>
            <FooterQuestion text={`Does ${device.name} have power?`} />
            <ActionPair
              isNeutral
              secondary={{
                label: 'No power',
                onPress: () => run(() => flow.answerRound(search, 'deenergized')),
              }}
              primary={{
                label: 'Has power',
                onPress: () => run(() => flow.answerRound(search, 'energized')),
              }}
            />
          </>
        );
      }
      case 'restore': {
        const onRestored = (): Promise<void> => run(() => confirmRestored(phase));
        // The bottom row, where a double tap on the previous answer would land, never clears the list.
        return (
          <>
            {phase.expectsPower ? (
              <>
                <FooterQuestion text="Back on? Did the power return?" />
                <ActionPair
                  isNeutral
                  secondary={{
                    label: 'Still dead',
                    onPress: () => run(() => flow.confirmRestored(phase, false)),
                  }}
                  primary={{ label: 'It came back', onPress: onRestored }}
                />
              </>
            ) : (
              <ActionButton
                tone="primary"
                label={phase.breakerIds.length === 1 ? 'It is back on' : 'They are back on'}
                onPress={onRestored}
              />
            )}
            <ActionButton label="Change my answer" onPress={() => run(flow.undoAnswer)} />
          </>
        );
      }
      case 'result':
        if (isRecorded) return <ActionButton tone="primary" label="Finish" onPress={onFinish} />;
        return (
          <ActionPair
            secondary={{ label: 'Finish', onPress: onFinish }}
            primary={
              foundBreakerId
                ? { label: 'Record it', onPress: () => run(recordDevice) }
                : { label: 'Start again', onPress: onRestart }
            }
          />
        );
    }
  }

  const isInRound = phase.name === 'warning' || phase.name === 'question';
  const roundNumber = flow.answerCount + Number(isInRound);
  return (
    <TestFrame
      subtitle={joinDetails(
        roundNumber > 0 && phase.name !== 'result' && `Round ${roundNumber}`,
        device.name,
      )}
      actions={
        <IconButton
          icon={Undo2}
          label="Undo last answer"
          isDisabled={flow.answerCount === 0 || phase.name === 'result'}
          onPress={() => run(flow.undoAnswer)}
        />
      }
      footer={renderFooter()}
    >
      <ScrollBody key={`${phase.name}/${flow.answerCount}`}>{renderBody()}</ScrollBody>
    </TestFrame>
  );
}
