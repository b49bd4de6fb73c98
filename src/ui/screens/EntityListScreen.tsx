export function EntityListScreen(): null {
  return null;
}
