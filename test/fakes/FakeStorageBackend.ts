import type { StorageBackend } from '../../src/storage/StorageBackend';

const ANDROID_MAX_READABLE_BYTES = 1024 * 1024;
const IOS_INLINE_VALUE_LENGTH = 1024;

/** `fail` rejects one write. `crash` stops at that write, and no later write reaches the disk. */
export interface Fault {
  readonly kind: 'fail' | 'crash';
  readonly writeIndex: number;
}

/** Models the least reliable behavior of AsyncStorage on each platform. */
export class FakeStorageBackend implements StorageBackend {
  readonly readKeys: string[] = [];
  writeCount = 0;
  hasCrashed = false;
  isReadFailing = false;
  /** iOS serves a failed write from its cache until the app restarts. */
  private readonly failedValues = new Map<string, string>();
  private fault: Fault | undefined;

  constructor(readonly values = new Map<string, string>()) {}

  /** `writeIndex` counts from the next write. */
  injectFault({ kind, writeIndex }: Fault) {
    this.fault = { kind, writeIndex: this.writeCount + writeIndex };
  }

  /** Returns a backend that holds what reached the disk. */
  restart() {
    return new FakeStorageBackend(new Map(this.values));
  }

  async getItem(key: string) {
    this.readKeys.push(key);
    const value = this.failedValues.get(key) ?? this.values.get(key) ?? null;
    if (this.isReadFailing) throw new Error(`Injected read failure for key ${key}`);
    if (value !== null && Buffer.byteLength(value) > ANDROID_MAX_READABLE_BYTES)
      throw new Error(`Row too big for key ${key}`);
    return value;
  }

  async setItem(key: string, value: string) {
    const wasRunning = !this.hasCrashed;
    if (!this.startWrite()) {
      this.failedValues.set(key, value);
      if (wasRunning && this.hasCrashed && value.length <= IOS_INLINE_VALUE_LENGTH) this.values.delete(key);
      throw new Error(`Injected write failure for key ${key}`);
    }
    this.failedValues.delete(key);
    // The round trip through UTF-8 destroys half of a surrogate pair, as native storage does.
    this.values.set(key, Buffer.from(value).toString());
  }

  /** Not atomic: each key is one write. */
  async multiRemove(keys: readonly string[]) {
    for (const key of keys) {
      if (!this.startWrite()) throw new Error(`Injected remove failure for key ${key}`);
      this.values.delete(key);
    }
  }

  async getAllKeys() {
    if (this.isReadFailing) throw new Error('Injected read failure for getAllKeys');
    return [...this.values.keys()];
  }

  private startWrite() {
    const isFaulty = this.fault?.writeIndex === this.writeCount;
    this.writeCount += 1;
    if (isFaulty && this.fault?.kind === 'crash') this.hasCrashed = true;
    return !isFaulty && !this.hasCrashed;
  }
}
