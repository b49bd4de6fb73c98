import type { JSX } from 'react';

import { hasEntity } from '../../../domain/model/entityLists';
import { RowGroup } from '../../components/Card';
import { EntityRow } from '../../components/EntityRow';
import { ScreenFrame, ScrollBody } from '../../components/ScreenFrame';
import { useFeedGraph } from '../../hooks/storeHooks';
import type { RootScreenProps } from '../../navigation/routes';
import { HazardButton } from './HazardButton';
import { SymptomTiles } from './SymptomTiles';

export function TroubleshootStartScreen({
  navigation,
  route,
}: RootScreenProps<'TroubleshootStart'>): JSX.Element {
  const graph = useFeedGraph();
  const { target } = route.params;
  const origin = target && hasEntity(graph, target) ? target : undefined;
  return (
    <ScreenFrame title="Troubleshoot" footer={<HazardButton />}>
      <ScrollBody>
        {origin && (
          <RowGroup>
            <EntityRow entity={origin} />
          </RowGroup>
        )}
        <SymptomTiles
          origin={origin}
          onStarted={(sessionId) => navigation.replace('TroubleshootSession', { sessionId })}
        />
      </ScrollBody>
    </ScreenFrame>
  );
}
