export function ScheduleImportScreen(): null {
  return null;
}
