import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

/** Returns "Jan 4, 2027". */
export function formatDate(date: Date | string): string {
  return format(new Date(date), 'MMM d, yyyy');
}

/** Returns "today", "yesterday" or the date. */
export function formatRecentDate(date: Date | string, now: Date): string {
  return ['today', 'yesterday'][differenceInCalendarDays(now, new Date(date))] ?? formatDate(date);
}

/** Returns "2027-01-04", for a file name. */
export function formatSortableDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}
