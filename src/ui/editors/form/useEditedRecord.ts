import { useState } from 'react';

import { selectDocument } from '../../../app/selectors';
import type { CollectionName, ProjectDocument } from '../../../domain/model/document';
import { useAppSelector, useAppStore } from '../../hooks/storeHooks';
import { useServices } from '../../hooks/useServices';

interface EditedRecord<Value> {
  /** The saved record. A new or deleted one is the record with which the editor opened. */
  readonly record: Value;
  readonly isNew: boolean;
}

export function useEditedRecord<Name extends CollectionName>(
  collectionName: Name,
  id: string | undefined,
  createRecord: (id: string, document: ProjectDocument) => ProjectDocument[Name][number],
): EditedRecord<ProjectDocument[Name][number]> {
  const store = useAppStore();
  const { createId } = useServices();
  const [editedRecord] = useState(() => {
    const document = selectDocument(store.getState());
    const records: readonly ProjectDocument[Name][number][] = document[collectionName];
    const record = records.find((each) => each.id === id);
    return record
      ? { record, isNew: false }
      : { record: createRecord(id ?? createId(), document), isNew: true };
  });
  const savedRecords: readonly ProjectDocument[Name][number][] = useAppSelector(
    (state) => selectDocument(state)[collectionName],
  );
  const savedRecord = savedRecords.find((each) => each.id === editedRecord.record.id);
  return savedRecord && !editedRecord.isNew ? { record: savedRecord, isNew: false } : editedRecord;
}
