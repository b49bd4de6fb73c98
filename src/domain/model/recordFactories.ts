import type { z } from 'zod';

import {
  breakerSchema,
  circuitSchema,
  connectionSchema,
  deviceSchema,
  junctionBoxSchema,
  panelSchema,
  roomSchema,
  type Breaker,
  type Circuit,
  type Connection,
  type Device,
  type JunctionBox,
  type Panel,
  type Room,
} from './schemas';

// Each factory fills in the schema's defaults and throws on an invalid field.

export function createRoom(fields: z.input<typeof roomSchema>): Room {
  return roomSchema.parse(fields);
}

export function createPanel(fields: z.input<typeof panelSchema>): Panel {
  return panelSchema.parse(fields);
}

export function createBreaker(fields: Pick<Breaker, 'id' | 'panelId'> & Partial<Breaker>): Breaker {
  return breakerSchema.parse({ poles: 1, type: 'standard', ...fields });
}

export function createCircuit(fields: z.input<typeof circuitSchema>): Circuit {
  return circuitSchema.parse(fields);
}

export function createDevice(fields: z.input<typeof deviceSchema>): Device {
  return deviceSchema.parse(fields);
}

export function createJunctionBox(fields: z.input<typeof junctionBoxSchema>): JunctionBox {
  return junctionBoxSchema.parse(fields);
}

export function createConnection(fields: z.input<typeof connectionSchema>): Connection {
  return connectionSchema.parse(fields);
}
