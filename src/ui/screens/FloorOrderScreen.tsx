export function FloorOrderScreen(): null {
  return null;
}
