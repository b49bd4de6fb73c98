export function MapTab(): null {
  return null;
}
