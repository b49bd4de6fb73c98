export function BreakerListScreen(): null {
  return null;
}
