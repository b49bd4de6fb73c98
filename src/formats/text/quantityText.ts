const numberFormat = new Intl.NumberFormat('en-US');
const ORDINAL_SUFFIXES = ['th', 'st', 'nd', 'rd'];

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** Returns "1 device" or "3 devices". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** An unrecorded amperage reads "? A" and is never guessed. */
export function formatAmps(amps: number | null, unitsLabel: string): string {
  return `${amps ?? '?'} ${unitsLabel}`;
}

export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${isTeen ? 'th' : (ORDINAL_SUFFIXES[value % 10] ?? 'th')}`;
}

/** Returns "A, B and C", or "A, B and 2 more" beyond `maxCount` names. */
export function formatNameList(names: readonly string[], maxCount = Infinity): string {
  const parts =
    names.length > maxCount
      ? [...names.slice(0, maxCount), `${formatNumber(names.length - maxCount)} more`]
      : names;
  return parts.length < 2 ? parts.join('') : `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatWatts(watts: number): string {
  return `${formatNumber(watts)} W`;
}
