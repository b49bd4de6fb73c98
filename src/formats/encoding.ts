import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Decodes UTF-8, or UTF-16 after a byte-order mark. An invalid sequence becomes U+FFFD. */
export function decodeText(bytes: Uint8Array): string {
  return legacyHookDecode(bytes, 'utf-8');
}

/** Encodes `text` only when its length alone does not decide the result. */
export function exceedsUtf8Size(text: string, maxByteCount: number): boolean {
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= maxByteCount) return false;
  return new TextEncoder().encode(text).length > maxByteCount;
}
