import Plus from 'lucide-react-native/icons/plus';
import type { JSX } from 'react';

import { listDownstreamItems } from '../../../domain/feedGraph/queries';
import { findWiredItem } from '../../../domain/model/projectIndex';
import { formatCount } from '../../../formats/text/quantityText';
import { RowGroup } from '../../components/Card';
import { EntityRow } from '../../components/EntityRow';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { useFeedGraph } from '../../hooks/storeHooks';
import { useAppNavigator } from '../../navigation/routes';
import { useOpenEntity } from '../../navigation/useOpenEntity';
import { colors } from '../../theme/colors';

const MAX_LISTED_COUNT = 12;

export function CircuitMembers({ circuitId }: { readonly circuitId: string }): JSX.Element {
  const graph = useFeedGraph();
  const navigator = useAppNavigator();
  const openEntity = useOpenEntity();
  const members = listDownstreamItems(graph, circuitId).filter(({ id }) => findWiredItem(graph, id));
  return (
    <>
      <SectionHeading title="On this circuit" />
      <RowGroup>
        {members.slice(0, MAX_LISTED_COUNT).map((member) => (
          <EntityRow key={member.id} entity={member} onPress={() => openEntity(member)} />
        ))}
        {members.length > MAX_LISTED_COUNT && (
          <ListRow
            title={`See all ${formatCount(members.length, 'item')}`}
            titleColor="link"
            onPress={() =>
              navigator.navigate('ItemTrace', {
                item: { type: 'circuit', id: circuitId },
                direction: 'downstream',
              })
            }
          />
        )}
        <ListRow
          title="Add device"
          titleColor="link"
          icon={Plus}
          iconColor={colors.link}
          trailing={null}
          onPress={() => navigator.navigate('DeviceEditor', { circuitId })}
        />
      </RowGroup>
    </>
  );
}
