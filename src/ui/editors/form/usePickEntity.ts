import { useEffect, useEffectEvent, useState } from 'react';

import { selectFeedGraph } from '../../../app/selectors';
import type { EntityRef } from '../../../domain/model/document';
import { hasEntity, listEntityRefs } from '../../../domain/model/entityLists';
import { RECORD_TYPE_NAMES } from '../../../formats/text/entityText';
import { useDialogs } from '../../dialogs/useDialogs';
import { useAppSelector, useAppStore } from '../../hooks/storeHooks';
import { useServices } from '../../hooks/useServices';
import { useAppNavigator } from '../../navigation/routes';
import { EDITOR_ROUTES } from '../../navigation/useOpenEntity';

export interface EntityPickerOptions {
  readonly title: string;
  readonly type: keyof typeof EDITOR_ROUTES;
  readonly selectedId: string | null;
  readonly onPick: (id: string | null) => void;
  readonly isSelectable?: (entity: EntityRef) => boolean;
  readonly noneLabel?: string;
  /** Offers "New…", which opens the type's editor and picks the record once it is saved. */
  readonly canCreate?: boolean;
}

export function usePickEntity({
  title,
  type,
  selectedId,
  onPick,
  isSelectable,
  noneLabel,
  canCreate,
}: EntityPickerOptions): () => Promise<void> {
  const store = useAppStore();
  const navigator = useAppNavigator();
  const { createId } = useServices();
  const { pickEntities } = useDialogs();
  const [pendingId, setPendingId] = useState<string>();
  const createdId = useAppSelector((state) =>
    pendingId !== undefined && hasEntity(selectFeedGraph(state), { type, id: pendingId })
      ? pendingId
      : undefined,
  );
  const pickCreated = useEffectEvent(onPick);
  useEffect(() => {
    if (createdId) pickCreated(createdId);
  }, [createdId]);

  return async () => {
    const entities = listEntityRefs(selectFeedGraph(store.getState()), type);
    const result = await pickEntities({
      title,
      entities: isSelectable ? entities.filter(isSelectable) : entities,
      selectedIds: selectedId ? [selectedId] : [],
      noneLabel,
      createLabel: canCreate ? `New ${RECORD_TYPE_NAMES[type].singular}…` : undefined,
    });
    if (result?.status === 'picked') onPick(result.entities[0]?.id ?? null);
    if (result?.status === 'create') {
      const id = createId();
      setPendingId(id);
      navigator.navigate(EDITOR_ROUTES[type], { id });
    }
  };
}
