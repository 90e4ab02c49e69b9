import { i18n, t } from '.';

// The server sends times on the wedding's clock. Reading them as UTC keeps the phone's own zone out of it.
const asUtc = (wallClock: string) => new Date(`${wallClock}:00Z`);
const format = (wallClock: string, pattern: string) =>
  i18n.strftime(asUtc(wallClock), pattern, { utc: true });

/** "Sat 14 Dec, 7:30 PM" */
export const formatDateTime = (wallClock: string) => format(wallClock, t('formats.dateTime'));
export const formatDate = (date: string) => format(`${date}T00:00`, t('formats.date'));
export const formatTime = (time: string) => format(`2000-01-01T${time}`, t('formats.time'));

export const dateOf = (wallClock: string) => wallClock.slice(0, 10);
export const timeOf = (wallClock: string) => wallClock.slice(11);

/** The end's date is left out when it is the start's. */
export const formatSpan = (start: string, end: string) =>
  t('formats.span', {
    start: formatDateTime(start),
    end: dateOf(end) === dateOf(start) ? formatTime(timeOf(end)) : formatDateTime(end),
  });

export function formatAge(since: number, now: number) {
  const minutes = Math.max(0, Math.floor((now - since) / 60_000));
  if (minutes < 60) return t('formats.minutes', { count: minutes });
  const hours = Math.floor(minutes / 60);
  return hours < 48
    ? t('formats.hours', { count: hours })
    : t('formats.days', { count: Math.floor(hours / 24) });
}
