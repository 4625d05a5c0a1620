import { formatRelativeDate } from '@/lib/dates';
import { SectionHeader } from './Section';

/** Shown above the first row of each day in a list that is ordered by date. */
export function DayHeader({ date, previousDate }: { date: string; previousDate?: string }) {
  return date === previousDate ? null : <SectionHeader title={formatRelativeDate(date)} />;
}
