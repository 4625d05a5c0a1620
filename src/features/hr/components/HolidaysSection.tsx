import { useTranslation } from 'react-i18next';
import { MenuRow, QueryView, RowGroup, Section, Text } from '@/ui';
import { usePublicHolidays } from '../api';
import { formatDay } from '../format';

export function HolidaysSection() {
  const { t } = useTranslation();
  const query = usePublicHolidays();
  return (
    <Section title={t('hr.workingWeek.holidays')}>
      <Text variant="secondary" color="muted">
        {t('hr.workingWeek.holidaysHint')}
      </Text>
      <QueryView query={query} skeletonRowCount={2}>
        {holidays =>
          holidays.length === 0 ? (
            <Text>{t('common.none')}</Text>
          ) : (
            <RowGroup>
              {holidays.map(({ date, name }) => (
                <MenuRow key={date} label={name} value={formatDay(date)} />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Section>
  );
}
