import memoize from 'lodash/memoize';

import { getLocaleTag, translateMessage } from '.';

export const MINUTE_MS = 60_000;

const formatOptions = {
  time: { hour: 'numeric', minute: '2-digit' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  shortDate: { day: 'numeric', month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof formatOptions;

// Constructing an Intl.DateTimeFormat costs far more than using one.
const getDateFormat = memoize(
  (localeTag: string, formatName: FormatName) => new Intl.DateTimeFormat(localeTag, formatOptions[formatName]),
  (localeTag, formatName) => `${localeTag} ${formatName}`,
);

export function formatDate(date: Date, formatName: FormatName): string {
  return getDateFormat(getLocaleTag(), formatName).format(date);
}

function formatDay(date: Date, now: Date): string {
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date.toDateString() === now.toDateString()) return translateMessage('dates.today');
  if (date.toDateString() === yesterday.toDateString()) return translateMessage('dates.yesterday');
  return formatDate(date, date.getFullYear() === now.getFullYear() ? 'dayAndMonth' : 'shortDate');
}

/** Returns "Today 10:42" or "3 Jan 10:42". */
export function formatDayAndTime(date: Date, now: Date): string {
  return `${formatDay(date, now)} ${formatDate(date, 'time')}`;
}

/** Returns "Just now", "2 min ago", "Yesterday" or "3 Jan". */
export function formatRelativeTime(date: Date, now: Date): string {
  const elapsedMinutes = Math.floor((now.getTime() - date.getTime()) / MINUTE_MS);
  if (elapsedMinutes < 1) return translateMessage('dates.justNow');
  if (elapsedMinutes < 60) return translateMessage('dates.minutesAgo', { minutes: elapsedMinutes });
  return formatDay(date, now);
}
