export function TroubleshootStartScreen(): null {
  return null;
}
