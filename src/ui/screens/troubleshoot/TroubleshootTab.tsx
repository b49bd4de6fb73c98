export function TroubleshootTab(): null {
  return null;
}
