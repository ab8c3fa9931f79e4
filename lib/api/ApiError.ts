import type { ServerErrorCode } from './types';

/** `invalidResponse` is a reply that did not come from our server, such as a captive portal's or a proxy's. */
export type ApiErrorCode = ServerErrorCode | 'timeout' | 'network' | 'invalidResponse';

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The HTTP status, or null if no reply arrived. */
  readonly status: number | null;
  readonly retryAfterSeconds: number | null;

  constructor(code: ApiErrorCode, details: { message?: string; status?: number; retryAfterSeconds?: number } = {}) {
    super(details.message ?? `API request failed with code ${code}`);
    this.name = 'ApiError';
    this.code = code;
    this.status = details.status ?? null;
    this.retryAfterSeconds = details.retryAfterSeconds ?? null;
  }
}
