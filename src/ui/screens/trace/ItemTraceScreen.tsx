export function ItemTraceScreen(): null {
  return null;
}
