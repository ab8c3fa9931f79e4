import { ApiError } from '@/lib/api/ApiError';
import { calculateRetryDelayMs } from '@/lib/sync/retryPolicy';

it.each([
  ['network', 1, 1000],
  ['network', 2, 2000],
  ['network', 5000, 4000],
  ['internalError', 4, 8000],
  ['internalError', 5000, 30_000],
] as const)('after %s failure %i, waits between half and all of %i ms', (code, failureCount, maxDelayMs) => {
  const delayMs = calculateRetryDelayMs(new ApiError(code), failureCount);

  expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
  expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
});

it('waits as long as Retry-After requires', () => {
  expect(calculateRetryDelayMs(new ApiError('rateLimited', { retryAfterSeconds: 42 }), 1)).toBe(42_000);
});
