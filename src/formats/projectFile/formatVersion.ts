import { FORMAT_VERSION } from '../../domain/model/document';
import type { ImportError } from './importResult';

/** Accepts the version as a number or as text. */
export function findVersionError(formatVersion: unknown): ImportError | undefined {
  const version = typeof formatVersion === 'string' ? formatVersion : JSON.stringify(formatVersion ?? 'none');
  return version === String(FORMAT_VERSION)
    ? undefined
    : { code: 'unknown_version', version: version.slice(0, 20) };
}
