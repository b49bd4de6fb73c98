export function TroubleshootSessionScreen(): null {
  return null;
}
