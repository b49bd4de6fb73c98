import { z } from 'zod';

import { idSchema, optionalTextSchema, timestampSchema } from './schemas';

export const SYMPTOMS = ['room_dead', 'device_dead', 'breaker_trips', 'flickering'] as const;

/** The hazard conditions that a user can report, most urgent first. */
export const HAZARDS = [
  'emergency',
  'burning',
  'panel_damage',
  'open_neutral',
  'shared_neutral',
  'recent_work',
  'live_when_off',
  'lost_leg',
] as const;

const STEP_KINDS = [
  'outlet',
  'gfci',
  'light',
  'switch',
  'appliance',
  'room',
  'junction',
  'circuit',
  'breaker',
  'feeder',
  'panel',
  'link_circuit',
] as const;

const RESET_OUTCOMES = ['held', 'tripped_loaded', 'tripped_unloaded', 'not_latched'] as const;

/** The `order` of the step that feeds an item. It is not an ID, so it needs no remapping on import. */
const sourceOrderSchema = z.int().nullable().default(null);

/** A device that shows the symptom. */
const affectedDeviceSchema = z.object({
  name: z.string(),
  sourceOrder: sourceOrderSchema,
  /** True when it feeds another affected device, and so has a numbered step. */
  isStep: z.boolean().default(false),
});

/**
 * `targetId` and `refId` may name a deleted record: history never blocks a delete. A session and its
 * steps therefore hold a snapshot of the names and the feed path that the diagnosis reads.
 */
export const troubleshootSessionSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  symptom: z.enum(SYMPTOMS),
  targetType: z.string(),
  targetId: z.string(),
  startedAt: timestampSchema,
  status: z.enum(['open', 'resolved', 'abandoned']),
  acknowledgedSafety: z.boolean(),
  targetName: optionalTextSchema,
  targetLocation: optionalTextSchema,
  affectedDevices: z.array(affectedDeviceSchema).default(() => []),
  /** Circuits on the same breaker count once. */
  affectedCircuitCount: z.int().nonnegative().default(0),
  /** The hazard condition that ended the session. */
  hazard: z.enum(HAZARDS).nullable().default(null),
});

export const troubleshootStepSchema = z.object({
  id: idSchema,
  sessionId: idSchema,
  order: z.int(),
  text: z.string(),
  refType: z.string(),
  refId: z.string(),
  result: z.enum(['pending', 'pass', 'fail', 'skip']),
  powerObservation: z.enum(['energized', 'deenergized', 'unknown']).default('unknown'),
  note: optionalTextSchema,
  /** Null when the step has no snapshot. */
  kind: z.enum(STEP_KINDS).nullable().default(null),
  /** An unnumbered check on the target itself. */
  isTargetCheck: z.boolean().default(false),
  itemName: optionalTextSchema,
  itemLocation: optionalTextSchema,
  sourceOrder: sourceOrderSchema,
  /** True when the item can be energized while its source is not: by a `line` connection or a second feed. */
  canBypassSource: z.boolean().default(false),
  /** What a failed breaker or GFCI did when it was reset. */
  resetOutcome: z.enum(RESET_OUTCOMES).nullable().default(null),
  /** Set on a failed step by "Still not working". */
  hasSymptomPersisted: z.boolean().default(false),
});

export type TroubleshootSession = z.infer<typeof troubleshootSessionSchema>;
export type TroubleshootStep = z.infer<typeof troubleshootStepSchema>;
export type Symptom = TroubleshootSession['symptom'];
export type Hazard = (typeof HAZARDS)[number];
export type StepKind = (typeof STEP_KINDS)[number];
export type StepResult = TroubleshootStep['result'];
export type ResetOutcome = (typeof RESET_OUTCOMES)[number];
