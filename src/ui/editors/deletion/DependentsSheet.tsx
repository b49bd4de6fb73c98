import type { JSX } from 'react';

import type { EntityRef } from '../../../domain/model/document';
import { formatCount } from '../../../formats/text/quantityText';
import { formatInUseMessage } from '../../../formats/text/violationText';
import { ActionButton } from '../../components/ActionButton';
import { RowGroup } from '../../components/Card';
import { EntityRow } from '../../components/EntityRow';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../dialogs/Sheet';

const MAX_LISTED_COUNT = 40;

interface DependentsSheetProps {
  readonly dependents: readonly EntityRef[];
  readonly onClose: (shouldReassign: boolean) => void;
}

export function DependentsSheet({ dependents, onClose }: DependentsSheetProps): JSX.Element {
  const unlistedCount = dependents.length - MAX_LISTED_COUNT;
  return (
    <Sheet
      title={formatInUseMessage(dependents.length)}
      footer={
        <>
          <ActionButton label="Reassign all…" tone="primary" onPress={() => onClose(true)} />
          <ActionButton label="Cancel" onPress={() => onClose(false)} />
        </>
      }
    >
      <RowGroup>
        {dependents.slice(0, MAX_LISTED_COUNT).map((entity) => (
          <EntityRow key={entity.id} entity={entity} />
        ))}
        {unlistedCount > 0 && (
          <ListRow title={`and ${formatCount(unlistedCount, 'more item')}`} titleColor="textSecondary" />
        )}
      </RowGroup>
    </Sheet>
  );
}
