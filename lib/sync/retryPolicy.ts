import { ApiError } from '@/lib/api/ApiError';

const FIRST_RETRY_DELAY_MS = 1000;
// With the other device's 5 s poll, this delivers an edit within 10 s of the network's return.
const MAX_OFFLINE_RETRY_DELAY_MS = 4000;
// These requests do reach the server, which may be failing because it is overloaded.
const MAX_FAILED_RETRY_DELAY_MS = 30_000;

/** Whether the server was not reached. A captive portal's reply counts; a gateway's 5xx or a refused request does not. */
export function isOfflineError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  const isCaptivePortal = error.code === 'invalidResponse' && (error.status === 200 || error.status === 511);
  return error.code === 'network' || error.code === 'timeout' || isCaptivePortal;
}

export function isUnauthorizedError(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'unauthorized';
}

/** Returns the delay after `failureCount` consecutive failures, the last being `error`: capped exponential, with jitter. */
export function calculateRetryDelayMs(error: unknown, failureCount: number): number {
  const maxDelayMs = isOfflineError(error) ? MAX_OFFLINE_RETRY_DELAY_MS : MAX_FAILED_RETRY_DELAY_MS;
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
  const retryAfterMs = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
  return Math.max(backoffMs * (0.5 + Math.random() / 2), retryAfterMs);
}
