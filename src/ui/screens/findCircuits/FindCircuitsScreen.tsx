export function FindCircuitsScreen(): null {
  return null;
}
