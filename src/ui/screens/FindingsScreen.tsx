export function FindingsScreen(): null {
  return null;
}
