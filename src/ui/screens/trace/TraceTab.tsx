export function TraceTab(): null {
  return null;
}
