export function DeenergizedBanner(): null {
  return null;
}
