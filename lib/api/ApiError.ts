interface ApiErrorDetails {
  status: number | null;
  code: string;
  message: string;
  retryAfterMs?: number | null;
}

/** A request that the server refused or that got no response. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** The HTTP status, or null without a response. */
  readonly status: number | null;
  /** The error body's `code`; `network` without a response; `unknown` for any other body. */
  readonly code: string;
  /** The `Retry-After` header. */
  readonly retryAfterMs: number | null;

  constructor({ status, code, message, retryAfterMs = null }: ApiErrorDetails) {
    super(message);
    this.status = status;
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ApiError && error.status !== null && statuses.includes(error.status);
}
