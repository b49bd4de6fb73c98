export function BreakerEditor(): null {
  return null;
}
