import type { Lender } from './Lender';

/** The date `dayOffset` days from today in the institution's timezone. */
export function getLocalDate(lender: Lender, dayOffset: number) {
  const { utcOffsetMinutes } = lender.admin.session.user.institution;
  const milliseconds = Date.now() + (utcOffsetMinutes + dayOffset * 24 * 60) * 60_000;
  return new Date(milliseconds).toISOString().slice(0, 10);
}
