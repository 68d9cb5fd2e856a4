export interface ScryptParameters {
  /** The base-2 logarithm of the cost parameter N. */
  logN: number;
  r: number;
  p: number;
}

/** What new backups use: 32 MB of memory. */
export const SCRYPT_PARAMETERS: ScryptParameters = { logN: 15, r: 8, p: 1 };

/** A file can demand at most 128 MB of memory and eight times the work of `SCRYPT_PARAMETERS`. */
const MAX_PARAMETERS: ScryptParameters = { logN: 17, r: 8, p: 2 };

export function areScryptParametersSupported(parameters: ScryptParameters): boolean {
  return (['logN', 'r', 'p'] as const).every(
    (name) => parameters[name] >= 1 && parameters[name] <= MAX_PARAMETERS[name],
  );
}
