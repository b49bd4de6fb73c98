import type { DeviceType } from './schemas';

export const COMMON_FLOOR_NAMES = ['Basement', 'Main floor', 'Upstairs', 'Attic', 'Outside'];

export const COMMON_ROOM_NAMES = [
  'Kitchen',
  'Living room',
  'Dining room',
  'Bedroom',
  'Bathroom',
  'Hall',
  'Laundry',
  'Garage',
  'Office',
  'Utility room',
  'Porch',
  'Outside',
];

export const COMMON_DEVICE_NAMES: Record<DeviceType, readonly string[]> = {
  outlet: ['By the door', 'Window wall', 'Counter', 'Behind the TV', 'Bedside', 'Desk'],
  gfci_outlet: ['Counter GFCI', 'Vanity GFCI', 'Garage GFCI', 'Outdoor GFCI'],
  switch: ['By the door', 'Top of stairs', 'Bottom of stairs', 'Dimmer'],
  light: ['Ceiling light', 'Ceiling fan', 'Closet light', 'Wall light', 'Under cabinet'],
  appliance: ['Fridge', 'Range', 'Dishwasher', 'Microwave', 'Washer', 'Dryer', 'Furnace', 'Water heater'],
  other: ['Smoke alarm', 'Exhaust fan', 'Doorbell', 'Thermostat'],
};
