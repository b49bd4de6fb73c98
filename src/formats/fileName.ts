/** At most four UTF-8 bytes each, which leaves room for the extension within a 255-byte file name. */
const MAX_STEM_CODE_POINT_COUNT = 56;
const DEFAULT_STEM = 'Busbar project';

function sanitizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[^\p{L}\p{M}\p{N} _-]+/gu, ' ')
    .replace(/ +/g, ' ')
    .replace(/^[ -]+/, '')
    .trim();
}

/** Returns "`title` - `suffix``extension`" with only letters, digits, spaces, hyphens and underscores in the stem. */
export function createFileName(title: string, extension: `.${string}`, suffix = ''): string {
  const safeSuffix = [...sanitizeText(suffix)].slice(0, MAX_STEM_CODE_POINT_COUNT / 2);
  const safeTitle = [...sanitizeText(title)].slice(0, MAX_STEM_CODE_POINT_COUNT - safeSuffix.length);
  const parts = [safeTitle.join('').trim() || DEFAULT_STEM, safeSuffix.join('').trim()];
  return parts.filter(Boolean).join(' - ') + extension;
}
