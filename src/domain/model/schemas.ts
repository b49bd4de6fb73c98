import { z } from 'zod';

import {
  MAX_ADDRESS_LENGTH,
  MAX_BREAKER_AMPS,
  MAX_BREAKER_LABEL_LENGTH,
  MAX_PROJECT_NAME_LENGTH,
  MAX_SLOT_COUNT,
  MIN_BREAKER_AMPS,
  MIN_SLOT_COUNT,
} from './limits';

/** `Project.setupStep` indexes this list; the index after the last step means complete. */
export const SETUP_STEPS = [
  'floors',
  'rooms',
  'panels',
  'breakers',
  'circuits',
  'devices',
  'review',
] as const;
export const SETUP_COMPLETE_INDEX = SETUP_STEPS.length;

export const ROOM_CATEGORIES = [
  'bathroom',
  'kitchen',
  'garage',
  'laundry',
  'basement',
  'outdoors',
  'other',
] as const;
export const BREAKER_TYPES = ['standard', 'gfci', 'afci', 'dual', 'main'] as const;
const BREAKER_STATES = ['unknown', 'on', 'off', 'tripped'] as const;
export const BREAKER_ROLES = ['branch', 'spare', 'backfeed'] as const;
export const SLOT_POSITIONS = ['full', 'upper', 'lower', 'inner', 'outer'] as const;
const NUMBERING_SCHEMES = ['odd_even', 'column_sequential'] as const;
export const DEVICE_TYPES = ['outlet', 'gfci_outlet', 'switch', 'light', 'appliance', 'other'] as const;
export const WIRE_GAUGES = [
  '14',
  '12',
  '10',
  '8',
  '6',
  '4',
  '3',
  '2',
  '1',
  '1/0',
  '2/0',
  '3/0',
  '4/0',
] as const;
const WIRE_MATERIALS = ['copper', 'aluminum'] as const;
const LOAD_TYPES = ['general', 'motor', 'cooking', 'continuous'] as const;

export const idSchema = z.string().min(1);
export const timestampSchema = z.iso.datetime({ offset: true, local: true });
export const optionalTextSchema = z.string().default('');
const optionalIdSchema = idSchema.nullable().default(null);
const idListSchema = z.array(idSchema).default(() => []);
const panelAmpsSchema = z.int().positive().nullable().default(null);

export const slotCountSchema = z.int().min(MIN_SLOT_COUNT).max(MAX_SLOT_COUNT).multipleOf(2);

export const projectSchema = z.object({
  id: idSchema,
  name: z.string().min(1).max(MAX_PROJECT_NAME_LENGTH),
  addressLabel: z.string().max(MAX_ADDRESS_LENGTH).default(''),
  notes: optionalTextSchema,
  setupStep: z.int().min(0).max(SETUP_COMPLETE_INDEX),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const floorSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  name: z.string(),
  order: z.int(),
});

export const roomSchema = z.object({
  id: idSchema,
  floorId: idSchema,
  name: z.string(),
  category: z.enum(ROOM_CATEGORIES).nullable().default(null),
  notes: optionalTextSchema,
});

export const panelSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  name: z.string(),
  kind: z.enum(['main', 'sub']),
  /** ID of the room that holds the panel. */
  location: optionalIdSchema,
  mainAmps: panelAmpsSchema,
  busAmps: panelAmpsSchema,
  slotCount: slotCountSchema,
  manufacturer: optionalTextSchema,
  model: optionalTextSchema,
  fedFromBreakerId: optionalIdSchema,
  /** Feed-through lugs. Mutually exclusive with `fedFromBreakerId`. */
  fedFromPanelId: optionalIdSchema,
  numberingScheme: z.enum(NUMBERING_SCHEMES).default('odd_even'),
  isInverted: z.boolean().default(false),
  /** Null means not recorded. */
  hasMainBreaker: z.boolean().nullable().default(null),
  notes: optionalTextSchema,
});

export const breakerSchema = z.object({
  id: idSchema,
  panelId: idSchema,
  /** Slot of the first pole, always in odd/even numbering. Null means unplaced. */
  slot: z.int().nullable().default(null),
  slotPosition: z.enum(SLOT_POSITIONS).default('full'),
  poles: z.literal([1, 2]),
  amps: z.int().min(MIN_BREAKER_AMPS).max(MAX_BREAKER_AMPS).nullable().default(null),
  type: z.enum(BREAKER_TYPES),
  role: z.enum(BREAKER_ROLES).default('branch'),
  label: z.string().max(MAX_BREAKER_LABEL_LENGTH).default(''),
  notes: optionalTextSchema,
  /** Entered by the user. It is never evidence that a circuit is de-energized. */
  state: z.enum(BREAKER_STATES).default('unknown'),
});

export const circuitSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  name: z.string(),
  color: z.string().regex(/^#(?:[0-9a-f]{3}|[0-9a-f]{6})$/i),
  breakerId: optionalIdSchema,
  wireGauge: z.enum(WIRE_GAUGES).nullable().default(null),
  wireMaterial: z.enum(WIRE_MATERIALS).nullable().default(null),
  loadType: z.enum(LOAD_TYPES).default('general'),
  /** Stored on either circuit of the pair and read in both directions. */
  sharedNeutralCircuitId: optionalIdSchema,
  notes: optionalTextSchema,
});

export const junctionBoxSchema = z.object({
  id: idSchema,
  roomId: idSchema,
  name: z.string(),
  circuitId: optionalIdSchema,
  /** Other circuits in the same box, or the other half of a split outlet. */
  additionalCircuitIds: idListSchema,
  notes: optionalTextSchema,
});

export const deviceSchema = junctionBoxSchema.extend({
  type: z.enum(DEVICE_TYPES),
  controllingSwitchIds: idListSchema,
  loadWatts: z.number().nonnegative().nullable().default(null),
  isCriticalLoad: z.boolean().default(false),
  /** When a test saw the device lose and regain power with the breaker of `circuitId`. */
  circuitVerifiedAt: timestampSchema.nullable().default(null),
  /** The breakers or GFCI outlets with which an unfinished test saw the device lose power. Not a feed. */
  pendingInterrupterIds: idListSchema,
});

export const connectionSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  fromType: z.enum(['breaker', 'device', 'junction']),
  fromId: idSchema,
  toType: z.enum(['device', 'junction', 'panel']),
  toId: idSchema,
  /** Applies when the source is a GFCI outlet, which protects only its `load` terminals. */
  sourceTerminal: z.enum(['load', 'line']).default('load'),
  wireNote: optionalTextSchema,
});

export type Project = z.infer<typeof projectSchema>;
export type Floor = z.infer<typeof floorSchema>;
export type Room = z.infer<typeof roomSchema>;
export type Panel = z.infer<typeof panelSchema>;
export type Breaker = z.infer<typeof breakerSchema>;
export type Circuit = z.infer<typeof circuitSchema>;
export type Device = z.infer<typeof deviceSchema>;
export type JunctionBox = z.infer<typeof junctionBoxSchema>;
export type Connection = z.infer<typeof connectionSchema>;

/** A record that is located in a room and belongs to circuits. */
export type WiredItem = Device | JunctionBox;
export type DeviceType = Device['type'];
export type RoomCategory = (typeof ROOM_CATEGORIES)[number];
export type SetupStep = (typeof SETUP_STEPS)[number];
export type SlotPosition = Breaker['slotPosition'];

export function isDevice(item: WiredItem): item is Device {
  return 'type' in item;
}
