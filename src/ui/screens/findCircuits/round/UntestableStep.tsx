import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { JSX } from 'react';

import { getExclusionReason } from '../../../../domain/circuitIdentification/breakerSafety';
import { findFirstPanelBreaker } from '../../../../domain/circuitIdentification/breakerSequence';
import { listFedPanels } from '../../../../domain/feedGraph/queries';
import { EXCLUSION_MESSAGES, formatInterrupterName } from '../../../../formats/text/circuitTestText';
import { capitalizeText, formatNameList } from '../../../../formats/text/quantityText';
import { ActionButton } from '../../../components/ActionButton';
import { EmptyMessage } from '../../../components/EmptyMessage';
import { ENTITY_ICONS } from '../../../components/icons';
import { ScrollBody } from '../../../components/ScreenFrame';
import { useFeedGraph } from '../../../hooks/storeHooks';
import { useOpenEntity } from '../../../navigation/useOpenEntity';
import { TestFrame } from '../TestFrame';

interface UntestableStepProps {
  readonly interrupterId: string;
  readonly onSelectInterrupter: (interrupterId: string) => void;
  readonly onShowMenu: () => void;
}

/** Explains why a breaker gets no round of its own. A feeder leads into its panel instead. */
export function UntestableStep({
  interrupterId,
  onSelectInterrupter,
  onShowMenu,
}: UntestableStepProps): JSX.Element {
  const graph = useFeedGraph();
  const openEntity = useOpenEntity();
  const breaker = graph.breakersById.get(interrupterId);
  const reason = breaker && getExclusionReason(graph, breaker);
  const fedPanels = listFedPanels(graph, interrupterId);
  const fedPanelNames = formatNameList(fedPanels.map(({ name }) => name));
  return (
    <TestFrame footer={<ActionButton label="Choose another test" onPress={onShowMenu} />}>
      <ScrollBody isCentered>
        {fedPanels.length > 0 ? (
          <EmptyMessage
            icon={ENTITY_ICONS.panel}
            title={`${capitalizeText(formatInterrupterName(graph, interrupterId))} feeds ${fedPanelNames}`}
            message="Turning it off would cut everything in that panel. Leave it on, and test the breakers there."
          >
            {fedPanels.map(({ id, name }) => {
              const firstBreaker = findFirstPanelBreaker(graph, id);
              return (
                <ActionButton
                  key={id}
                  tone="primary"
                  label={`${firstBreaker ? 'Test' : 'Open'} ${name}`}
                  onPress={() =>
                    firstBreaker ? onSelectInterrupter(firstBreaker.id) : openEntity({ type: 'panel', id })
                  }
                />
              );
            })}
          </EmptyMessage>
        ) : (
          <EmptyMessage
            icon={ShieldAlert}
            title={reason ? 'No test for this breaker' : 'Nothing to test'}
            message={reason ? EXCLUSION_MESSAGES[reason] : 'That breaker or GFCI is no longer in this home.'}
          />
        )}
      </ScrollBody>
    </TestFrame>
  );
}
