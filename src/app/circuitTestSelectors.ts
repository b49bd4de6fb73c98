import { getBreakerSequence } from '../domain/circuitIdentification/breakerSequence';
import { isDeviceMarked, listMarkedDevices } from '../domain/circuitIdentification/pendingTest';
import { getProjectIndex } from '../domain/model/projectIndex';
import type { Device } from '../domain/model/schemas';
import { formatCount } from '../formats/text/quantityText';
import { selectFeedGraph } from './selectors';
import type { RootState } from './store';

// Each selector returns a primitive or one record, so a mark re-renders only the components that show it.

export function selectDevice(state: RootState, deviceId: string): Device | undefined {
  return getProjectIndex(state.entities).devicesById.get(deviceId);
}

export function selectIsDeviceMarked(state: RootState, interrupterId: string, deviceId: string): boolean {
  const device = selectDevice(state, deviceId);
  return device !== undefined && isDeviceMarked(device, interrupterId);
}

export function selectMarkedDeviceCount(state: RootState, interrupterId: string): number {
  return listMarkedDevices(state.entities, interrupterId).length;
}

export function selectProgressText(state: RootState): string {
  const { breakers, doneIds } = getBreakerSequence(selectFeedGraph(state));
  return `${doneIds.size} of ${formatCount(breakers.length, 'breaker')} done`;
}
