export function DeviceEditor(): null {
  return null;
}
