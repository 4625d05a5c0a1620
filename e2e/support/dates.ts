const MILLISECONDS_PER_DAY = 86_400_000;

/** The UTC date `dayCount` days from now, which is negative for a past date. */
export function getDateFromToday(dayCount: number) {
  return new Date(Date.now() + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}
