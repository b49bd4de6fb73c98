export function CircuitEditor(): null {
  return null;
}
