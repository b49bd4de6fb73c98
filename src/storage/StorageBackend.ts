/** The part of AsyncStorage that the stores use. Only a single `setItem` is atomic on both platforms. */
export interface StorageBackend {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

const IOS_INLINE_VALUE_LENGTH = 1024;

/**
 * Serializes a value that is overwritten in place. iOS deletes the file of a short value before it
 * writes the value to its manifest, and a crash in between loses the key; padding keeps it in a file.
 */
export function serializePadded(value: unknown): string {
  return JSON.stringify(value).padEnd(IOS_INLINE_VALUE_LENGTH + 1);
}
