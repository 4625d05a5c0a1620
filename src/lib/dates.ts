/** A date is `YYYY-MM-DD`, a month `YYYY-MM`, and an instant an ISO timestamp with an offset. */
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';
import { useSession } from '@/api/session';

export interface DateRange {
  from: string;
  to: string;
}

const MILLISECONDS_PER_MINUTE = 60_000;

function getUtcOffsetMilliseconds(): number {
  const minutes = useSession.getState().user?.institution.utcOffsetMinutes ?? 0;
  return minutes * MILLISECONDS_PER_MINUTE;
}

/** `YYYY-MM-DDTHH:mm` in the institution's timezone, whatever the phone's is. */
function toLocalTimestamp(instant: string): string {
  const shifted = new Date(parseISO(instant).getTime() + getUtcOffsetMilliseconds());
  return shifted.toISOString().slice(0, 16);
}

export function toLocalDate(instant: string): string {
  return toLocalTimestamp(instant).slice(0, 10);
}

export function getToday(): string {
  return toLocalDate(new Date().toISOString());
}

/** The instant to record for a date that a user picked: now for today, otherwise local noon. */
export function toInstant(date: string): string {
  const noon = new Date(parseISO(`${date}T12:00:00Z`).getTime() - getUtcOffsetMilliseconds());
  return (date === getToday() ? new Date() : noon).toISOString();
}

export function toDateString(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function shiftDate(date: string, dayCount: number): string {
  return toDateString(addDays(parseISO(date), dayCount));
}

export function toMonth(date: string): string {
  return date.slice(0, 7);
}

export function shiftMonth(month: string, monthCount: number): string {
  return toMonth(toDateString(addMonths(parseISO(month), monthCount)));
}

export function getMonthRange(month: string): DateRange {
  return { from: `${month}-01`, to: toDateString(endOfMonth(parseISO(month))) };
}

function getMonthName(date: string): string {
  return t('common.months', { returnObjects: true })[parseISO(date).getMonth()] ?? '';
}

/** `Sep` */
export function formatShortMonth(date: string): string {
  return getMonthName(date).slice(0, 3);
}

/** `September 2026` */
export function formatMonth(month: string): string {
  return `${getMonthName(month)} ${month.slice(0, 4)}`;
}

/** `Saturday` */
export function formatWeekday(date: string): string {
  return t('common.weekdays', { returnObjects: true })[parseISO(date).getDay()] ?? '';
}

/** `26 Sep` */
export function formatShortDate(date: string): string {
  return `${parseISO(date).getDate()}\u00a0${formatShortMonth(date)}`;
}

/** `26 Sep 2026` */
export function formatDate(date: string): string {
  return `${formatShortDate(date)}\u00a0${date.slice(0, 4)}`;
}

/** `Today`, `Yesterday`, `Tomorrow` or `26 Sep 2026` */
export function formatRelativeDate(date: string): string {
  const today = getToday();
  const namesByDate = {
    [shiftDate(today, -1)]: t('common.yesterday'),
    [today]: t('common.today'),
    [shiftDate(today, 1)]: t('common.tomorrow'),
  };
  return namesByDate[date] ?? formatDate(date);
}

/** `14:05` */
export function formatTime(instant: string): string {
  return toLocalTimestamp(instant).slice(11);
}

/** `Today, 14:05` or `26 Sep 2026, 14:05` */
export function formatInstant(instant: string): string {
  return `${formatRelativeDate(toLocalDate(instant))}, ${formatTime(instant)}`;
}
