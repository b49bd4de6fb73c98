import { z } from 'zod';

import {
  breakerSchema,
  circuitSchema,
  connectionSchema,
  deviceSchema,
  floorSchema,
  junctionBoxSchema,
  panelSchema,
  projectSchema,
  roomSchema,
  type Project,
} from './schemas';
import { troubleshootSessionSchema, troubleshootStepSchema } from './troubleshootSchemas';

export const FORMAT_VERSION = 1;

export const projectDocumentSchema = z.object({
  project: projectSchema,
  floors: z.array(floorSchema),
  rooms: z.array(roomSchema),
  panels: z.array(panelSchema),
  breakers: z.array(breakerSchema),
  circuits: z.array(circuitSchema),
  devices: z.array(deviceSchema),
  junctionBoxes: z.array(junctionBoxSchema),
  connections: z.array(connectionSchema),
  troubleshootSessions: z.array(troubleshootSessionSchema).default(() => []),
  troubleshootSteps: z.array(troubleshootStepSchema).default(() => []),
});

/** Immutable. IDs are unique across all collections. */
export type ProjectDocument = z.infer<typeof projectDocumentSchema>;

export const COLLECTION_NAME_BY_RECORD_TYPE = {
  floor: 'floors',
  room: 'rooms',
  panel: 'panels',
  breaker: 'breakers',
  circuit: 'circuits',
  device: 'devices',
  junction: 'junctionBoxes',
  connection: 'connections',
  session: 'troubleshootSessions',
  step: 'troubleshootSteps',
} as const;

export type RecordType = keyof typeof COLLECTION_NAME_BY_RECORD_TYPE;
export type CollectionName = (typeof COLLECTION_NAME_BY_RECORD_TYPE)[RecordType];
/** The record types that describe the home, as opposed to troubleshooting history. */
export type EntityType = Exclude<RecordType, 'session' | 'step'>;
/** The entity types that are nodes of the feed graph. */
export type ItemType = 'panel' | 'breaker' | 'circuit' | 'device' | 'junction';

export interface RecordRef<Type extends RecordType = RecordType> {
  readonly type: Type;
  readonly id: string;
}
export type EntityRef = RecordRef<EntityType>;
export type ItemRef = RecordRef<ItemType>;

export type ProjectEntities = Omit<ProjectDocument, 'project' | 'troubleshootSessions' | 'troubleshootSteps'>;

export const RECORD_TYPES = Object.keys(COLLECTION_NAME_BY_RECORD_TYPE) as RecordType[];
export const ENTITY_TYPES = RECORD_TYPES.filter((type) => type !== 'session' && type !== 'step');
export const COLLECTION_NAMES: CollectionName[] = Object.values(COLLECTION_NAME_BY_RECORD_TYPE);

export function createEmptyEntities(): ProjectEntities {
  return {
    floors: [],
    rooms: [],
    panels: [],
    breakers: [],
    circuits: [],
    devices: [],
    junctionBoxes: [],
    connections: [],
  };
}

const ENTITY_COLLECTION_NAMES = Object.keys(createEmptyEntities()) as (keyof ProjectEntities)[];

export function createEmptyDocument(project: Project): ProjectDocument {
  return { project, ...createEmptyEntities(), troubleshootSessions: [], troubleshootSteps: [] };
}

export function pickEntities(source: ProjectEntities): ProjectEntities {
  const { floors, rooms, panels, breakers, circuits, devices, junctionBoxes, connections } = source;
  return { floors, rooms, panels, breakers, circuits, devices, junctionBoxes, connections };
}

/** Compares collections by identity. */
export function hasSameEntities(first: ProjectEntities, second: ProjectEntities): boolean {
  return ENTITY_COLLECTION_NAMES.every((name) => first[name] === second[name]);
}

/** Also accepts a document that has not been validated. */
export function countRecords(document: Partial<Record<CollectionName, unknown>>): number {
  return COLLECTION_NAMES.reduce((recordCount, name) => {
    const records = document[name];
    return recordCount + (Array.isArray(records) ? records.length : 0);
  }, 0);
}
