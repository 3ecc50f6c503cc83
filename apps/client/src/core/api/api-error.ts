export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
    /** Zero when no reply came, so that it is not known whether a write was made. */
    readonly status = 0,
    readonly fields: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function codeOf(error: unknown): string | undefined {
  return error instanceof ApiError ? error.code : undefined;
}

export function isUnanswered(error: unknown): boolean {
  return error instanceof ApiError && error.status === 0;
}
