export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_PROJECT_FILE_BYTES = 64 * BYTES_PER_MEGABYTE;
/** Lower than the file limit by the space that export adds: `Breaker.circuitId` and `exportedAt`. */
export const MAX_STORED_DOCUMENT_BYTES = 61 * BYTES_PER_MEGABYTE;
export const MAX_RECORD_COUNT = 50_000;
/** Keeps the project index, which is one storage value, readable on Android. */
export const MAX_PROJECT_COUNT = 1_000;

export const MAX_PROJECT_NAME_LENGTH = 80;
export const MAX_ADDRESS_LENGTH = 120;
export const MAX_BREAKER_LABEL_LENGTH = 40;
export const MIN_BREAKER_AMPS = 10;
export const MAX_BREAKER_AMPS = 400;
export const MIN_SLOT_COUNT = 2;
export const MAX_SLOT_COUNT = 84;
