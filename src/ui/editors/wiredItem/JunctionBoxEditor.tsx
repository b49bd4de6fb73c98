export function JunctionBoxEditor(): null {
  return null;
}
