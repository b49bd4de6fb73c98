import {
  COLLECTION_NAME_BY_RECORD_TYPE,
  COLLECTION_NAMES,
  type ProjectDocument,
} from '../../domain/model/document';
import { indexById } from '../../domain/model/projectIndex';
import { listReferences, type Reference } from '../../domain/model/references';
import { assignNewIds } from './assignNewIds';
import type { ImportError, ProjectImportResult } from './importResult';
import { getRecordName, validateProjectFile, type ProjectFile } from './projectFileSchema';
import { clearInvalidPanelFeeds, removeDanglingReferences, unplaceMisplacedBreakers } from './repairDocument';

interface MergedCircuitLinks {
  readonly document: ProjectDocument;
  readonly conflictCount: number;
  readonly danglingCount: number;
}

/** Drops `Breaker.circuitId`: it fills in a missing `Circuit.breakerId`, and loses to one that is set. */
function mergeCircuitLinks(file: ProjectFile): MergedCircuitLinks {
  const circuitsById = indexById(file.circuits);
  const breakersById = indexById(file.breakers);
  let conflictCount = 0;
  let danglingCount = 0;
  const breakers = file.breakers.map(({ circuitId, ...breaker }) => {
    if (circuitId === null) return breaker;
    const circuit = circuitsById.get(circuitId);
    if (!circuit) {
      danglingCount += 1;
    } else if (!breakersById.has(circuit.breakerId ?? '')) {
      if (circuit.breakerId !== null) danglingCount += 1;
      circuitsById.set(circuitId, { ...circuit, breakerId: breaker.id });
    } else if (circuit.breakerId !== breaker.id) {
      conflictCount += 1;
    }
    return breaker;
  });
  return {
    document: { ...file, breakers, circuits: [...circuitsById.values()] },
    conflictCount,
    danglingCount,
  };
}

function listDanglingReferences(document: ProjectDocument): Reference[] {
  const ids = new Set<string>();
  for (const name of COLLECTION_NAMES) for (const record of document[name]) ids.add(record.id);
  return listReferences(document).filter((reference) => !ids.has(reference.target.id));
}

function getMissingParentError(document: ProjectDocument, { source, target }: Reference): ImportError {
  const records: { id: string }[] = document[COLLECTION_NAME_BY_RECORD_TYPE[source.type]];
  const recordIndex = records.findIndex(({ id }) => id === source.id);
  const recordName = getRecordName(records[recordIndex], recordIndex);
  return { code: 'missing_parent', recordType: source.type, recordName, parentType: target.type };
}

/** Converts the parsed JSON of a project file to a new project with new IDs. */
export function importProjectFile(value: unknown, createId: () => string): ProjectImportResult {
  const validation = validateProjectFile(value);
  if (validation.status === 'rejected') return validation;

  const merged = mergeCircuitLinks(validation.file);
  const document = assignNewIds(merged.document, createId);
  const danglingReferences = listDanglingReferences(document);
  const missingParent = danglingReferences.find((reference) => reference.isParent);
  if (missingParent) return { status: 'rejected', error: getMissingParentError(document, missingParent) };

  const missingIds = new Set(danglingReferences.map((reference) => reference.target.id));
  const placement = unplaceMisplacedBreakers(removeDanglingReferences(document, missingIds));
  const feeds = clearInvalidPanelFeeds(placement.document);
  return {
    status: 'parsed',
    document: feeds.document,
    warnings: {
      danglingReferenceCount: danglingReferences.length + merged.danglingCount,
      circuitConflictCount: merged.conflictCount,
      misplacedBreakerCount: placement.repairCount,
      invalidPanelFeedCount: feeds.repairCount,
    },
  };
}
