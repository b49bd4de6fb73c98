import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { JSX } from 'react';

import { selectDocument } from '../../app/selectors';
import { formatNumber } from '../../formats/text/quantityText';
import { AppText } from '../components/AppText';
import { Card, RowGroup } from '../components/Card';
import { EntityCounts } from '../components/EntityCounts';
import { ListRow } from '../components/ListRow';
import { ScreenFrame, ScrollBody } from '../components/ScreenFrame';
import { SectionHeading } from '../components/SectionHeading';
import { useAppSelector } from '../hooks/storeHooks';
import type { RootScreenProps } from '../navigation/routes';

export function ProjectContentsScreen({ navigation }: RootScreenProps<'ProjectContents'>): JSX.Element {
  const { project, troubleshootSessions } = useAppSelector(selectDocument);
  return (
    <ScreenFrame title="Everything in this home" subtitle={project.name}>
      <ScrollBody>
        <EntityCounts />
        <RowGroup>
          <ListRow
            title="Troubleshooting"
            value={formatNumber(troubleshootSessions.length)}
            icon={LifeBuoy}
            onPress={() => navigation.popTo('ProjectHome', { screen: 'Troubleshoot' })}
          />
        </RowGroup>
        {project.notes !== '' && (
          <>
            <SectionHeading title="Site notes" />
            <Card>
              <AppText>{project.notes}</AppText>
            </Card>
          </>
        )}
      </ScrollBody>
    </ScreenFrame>
  );
}
