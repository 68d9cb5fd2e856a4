/** An expected failure. Screens show the translated text at `errors.<code>`; `message` is for developers. */
export class AppError<Code extends string = string> extends Error {
  readonly code: Code;
  /** Values that the translated text interpolates, such as a limit. */
  readonly values: Record<string, string | number>;

  constructor(
    code: Code,
    message: string,
    options: { values?: Record<string, string | number>; cause?: unknown } = {},
  ) {
    super(message, { cause: options.cause });
    this.name = 'AppError';
    this.code = code;
    this.values = options.values ?? {};
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}
