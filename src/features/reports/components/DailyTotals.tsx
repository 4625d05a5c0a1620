import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '@/api/types';
import { formatDate, formatShortDate, toDateString } from '@/lib/dates';
import { getCurrency } from '@/lib/money';
import { BarChart, Button, Card, RowGroup, Section } from '@/ui';
import { StatementRow } from './StatementRow';

const INITIAL_DAY_COUNT = 5;
const DAYS_PER_PAGE = 31;

interface DailyTotalsProps {
  /** The name of the amounts, such as "Collected". */
  name: string;
  /** Oldest first. Days with no amount are absent. */
  days: Schemas['DaySubtotal'][];
  formatCountLabel: (count: number) => string;
  onDayPress?: (date: string) => void;
}

/** A chart of every day, over a list that starts with the newest. */
export function DailyTotals({ name, days, formatCountLabel, onDayPress }: DailyTotalsProps) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(INITIAL_DAY_COUNT);
  const amountsByDate = new Map(days.map(day => [day.date, day.amount]));
  const dates = listDatesSpanned(days);
  return (
    <Section title={t('reports.byDay')} detail={getCurrency()}>
      {dates.length > 1 && (
        <Card>
          <BarChart
            title={t('reports.byDay')}
            categories={dates.map(formatShortDate)}
            series={[
              {
                name,
                color: 'primary',
                amounts: dates.map(date => amountsByDate.get(date) ?? '0'),
              },
            ]}
          />
        </Card>
      )}
      <RowGroup>
        {days
          .slice(-visibleCount)
          .reverse()
          .map(day => (
            <StatementRow
              key={day.date}
              label={formatDate(day.date)}
              description={formatCountLabel(day.count)}
              amount={day.amount}
              onPress={onDayPress && (() => onDayPress(day.date))}
            />
          ))}
        {days.length > visibleCount && (
          <Button
            variant="plain"
            label={t('common.showMore')}
            onPress={() => setVisibleCount(visibleCount + DAYS_PER_PAGE)}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function listDatesSpanned(days: Schemas['DaySubtotal'][]): string[] {
  const [first, last] = [days[0], days[days.length - 1]];
  return first && last
    ? eachDayOfInterval({ start: parseISO(first.date), end: parseISO(last.date) }).map(toDateString)
    : [];
}
