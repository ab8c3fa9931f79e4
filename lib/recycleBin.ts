import clamp from 'lodash/clamp';

const RETENTION_DAYS = 30;
const DAY_MS = 24 * 60 * 60 * 1000;

/** `purgeAt` is null until the server has received the deletion, which is when the retention period starts. */
export function countDaysUntilPurge(purgeAt: string | null, currentTime: number): number {
  if (purgeAt === null) return RETENTION_DAYS;
  return clamp(Math.ceil((Date.parse(purgeAt) - currentTime) / DAY_MS), 0, RETENTION_DAYS);
}
