import type { JSX } from 'react';

import { HAZARDS, type Hazard } from '../../../domain/model/troubleshootSchemas';
import type { SessionView } from '../../../domain/troubleshooting/sessionView';
import { describeRecordedHazard, HAZARD_TEXTS } from '../../../formats/troubleshooting/hazardText';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';

export function RecordedHazardNotices({ view }: { readonly view: SessionView }): JSX.Element {
  return (
    <>
      {view.recordedHazards.map(describeRecordedHazard).map(({ condition, advice }) => (
        <Notice key={condition} tone="danger" message={condition} detail={advice} />
      ))}
    </>
  );
}

interface HazardListProps {
  readonly view?: SessionView;
  readonly onSelect: (hazard: Hazard) => void;
}

export function HazardList({ view, onSelect }: HazardListProps): JSX.Element {
  return (
    <>
      {view && <RecordedHazardNotices view={view} />}
      <RowGroup>
        {HAZARDS.map((hazard) => (
          <ListRow key={hazard} title={HAZARD_TEXTS[hazard].condition} onPress={() => onSelect(hazard)} />
        ))}
      </RowGroup>
    </>
  );
}
